import { StyleSheet, View } from "react-native";
import { TIDE_TONES, type TideFormat } from "@/core/tides/tideFormat";
import type { Turn } from "@/core/tides/tideSpan";
import { formatDuration, roundToMinute } from "@/core/time/clockText";
import { formatDate } from "@/core/time/plainDate";
import { dateAt } from "@/core/time/portTime";
import { Card } from "@/ui/Card";
import { fill, onBaseline, Row, Spread, wrap } from "@/ui/Flex";
import { useFits } from "@/ui/Page";
import { Text } from "@/ui/Text";

type Props = { nowMs: number; format: TideFormat };

export function NextTurns({ turns, ...props }: Props & { turns: Turn[] }) {
  const sideBySide = useFits(300);
  const isNarrow = !useFits(360) && sideBySide;

  return (
    <View style={[styles.pair, sideBySide && styles.sideBySide]}>
      {turns.map((turn) => (
        <Card
          key={turn.type}
          accessible
          testID={`next-${turn.type}`}
          style={[styles.card, sideBySide && fill]}
        >
          <NextTurn turn={turn} isNarrow={isNarrow} {...props} />
        </Card>
      ))}
    </View>
  );
}

function NextTurn({ turn, isNarrow, nowMs, format }: Props & { turn: Turn; isNarrow: boolean }) {
  const date = dateAt(format.clock, turn.timeMs);
  const waitMs = roundToMinute(format.clock, turn.timeMs) - nowMs;
  const { digits, period } = format.timeParts(turn.timeMs);
  const otherDay = date !== dateAt(format.clock, nowMs) && formatDate(date, "shortWeekday");

  return (
    <>
      <Spread style={isNarrow ? styles.stacked : styles.top}>
        <Text variant="label" tone={TIDE_TONES[turn.type]}>{`Next ${turn.type}`}</Text>
        <Text variant="label" tabular>
          {format.height(turn.height)}
        </Text>
      </Spread>
      <Row gap={4} style={[onBaseline, wrap]}>
        <Text variant="figure" tabular>
          {digits}
        </Text>
        <Text variant="label">{[period, otherDay].filter(Boolean).join(" ")}</Text>
      </Row>
      <Text variant="detail" tone="quiet" tabular>
        {waitMs > 0 ? `in ${formatDuration(waitMs)}` : "now"}
        {turn.isSlight && " · slight"}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  pair: { gap: 10 },
  sideBySide: { flexDirection: "row" },
  card: { gap: 0, paddingVertical: 10, paddingHorizontal: 12 },
  stacked: { flexDirection: "column", alignItems: "flex-start" },
  top: { columnGap: 4 },
});
