import { StyleSheet } from "react-native";
import { TIDE_TONES, TREND_NAMES, TURN_NAMES, type TideFormat } from "@/core/tides/tideFormat";
import type { TideNow } from "@/core/tides/tideNow";
import { Column, onBaseline, Row, Spread } from "@/ui/Flex";
import { Icon } from "@/ui/Icon";
import { usePageMetrics } from "@/ui/Page";
import { Text } from "@/ui/Text";

type Props = { now: TideNow; format: TideFormat; isTall: boolean };

export function CurrentTide({ now: { height, trend, turning }, format, isTall }: Props) {
  // On the smallest phones the figure gives a little, to keep the trend beside it.
  const figureScale = usePageMetrics().pageWidth < 340 ? 0.76 : 1;

  return (
    <Spread accessible testID="current-tide" style={[styles.tide, isTall && styles.tall]}>
      <Row testID="current-height" gap={6} style={onBaseline}>
        <Text
          variant="display"
          maxScale={figureScale}
          tabular
          style={[styles.height, isTall && styles.tallHeight]}
        >
          {format.heightValue(height)}
        </Text>
        <Text variant="figure" tone="quiet" maxScale={figureScale}>
          {format.unit}
        </Text>
      </Row>
      <Column style={styles.trend}>
        <Row gap={4}>
          <Icon name={trend} size={28} tone={TIDE_TONES[trend]} />
          <Text variant="title" tone={TIDE_TONES[trend]}>
            {TREND_NAMES[trend]}
          </Text>
        </Row>
        {turning && (
          <Text variant="label" tone={TIDE_TONES[turning.type]}>
            {`${TURN_NAMES[turning.type]} water now`}
          </Text>
        )}
      </Column>
    </Spread>
  );
}

const styles = StyleSheet.create({
  tide: { paddingHorizontal: 4 },
  tall: { marginTop: "auto" },
  tallHeight: { fontSize: 84, lineHeight: 90 },
  height: { letterSpacing: -2 },
  trend: { alignItems: "flex-end" },
});
