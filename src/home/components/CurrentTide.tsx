import { StyleSheet } from "react-native";
import { aboveDatum } from "@/ports/datum";
import { TIDE_TONES, TREND_NAMES, TURN_NAMES, type TideFormat } from "@/tides/tideFormat";
import type { TideNow } from "@/tides/tideNow";
import { Column, Row, Spread } from "@/ui/Flex";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";

type Props = { now: TideNow; datum: string | null; format: TideFormat };

export function CurrentTide({ now: { height, trend, turning }, datum, format }: Props) {
  return (
    <Column accessible testID="current-tide" style={styles.tide}>
      <Spread>
        <Text testID="current-height" variant="display" tabular style={styles.height}>
          {format.heightValue(height)}
          <Text inline variant="figure" tone="quiet" maxScale={1} style={styles.unit}>
            {` ${format.unit}`}
          </Text>
        </Text>
        <Row gap={4}>
          <Icon name={trend} size={28} tone={TIDE_TONES[trend]} />
          <Text variant="title" tone={TIDE_TONES[trend]}>
            {TREND_NAMES[trend]}
          </Text>
        </Row>
      </Spread>
      <Spread style={styles.notes}>
        <Text variant="detail" tone="quiet">
          {aboveDatum(datum)}
        </Text>
        {turning && (
          <Text variant="label" tone={TIDE_TONES[turning.type]}>
            {`${TURN_NAMES[turning.type]} water now`}
          </Text>
        )}
      </Spread>
    </Column>
  );
}

const styles = StyleSheet.create({
  tide: { paddingHorizontal: 4, paddingTop: 2 },
  height: { letterSpacing: -2 },
  unit: { letterSpacing: 0 },
  notes: { marginVertical: -4 },
});
