import { StyleSheet } from "react-native";
import { TIDE_TONES, TREND_NAMES, TURN_NAMES, type TideFormat } from "@/core/tides/tideFormat";
import type { TideNow } from "@/core/tides/tideNow";
import { aboveDatum } from "@/features/ports/port";
import { Column, onBaseline, Row, shrink, Spread } from "@/ui/Flex";
import { Icon } from "@/ui/Icon";
import { usePageMetrics } from "@/ui/Page";
import { Text } from "@/ui/Text";

type Props = { now: TideNow; datum: string | null; format: TideFormat };

export function CurrentTide({ now: { height, trend, turning }, datum, format }: Props) {
  // On the smallest phones the figure gives a little, to keep the trend beside it.
  const figureScale = usePageMetrics().pageWidth < 360 ? 0.76 : 1;

  return (
    <Spread accessible testID="current-tide" style={styles.tide}>
      <Column style={shrink}>
        <Row testID="current-height" gap={6} style={onBaseline}>
          <Text variant="display" maxScale={figureScale} tabular style={styles.height}>
            {format.heightValue(height)}
          </Text>
          <Text variant="figure" tone="quiet" maxScale={figureScale}>
            {format.unit}
          </Text>
        </Row>
        <Text variant="detail" tone="quiet" style={styles.datum}>
          {aboveDatum(datum)}
        </Text>
      </Column>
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
  tide: { paddingHorizontal: 4, paddingTop: 2 },
  height: { letterSpacing: -2 },
  datum: { marginTop: -4, marginBottom: -2 },
  trend: { alignItems: "flex-end", paddingBottom: 8 },
});
