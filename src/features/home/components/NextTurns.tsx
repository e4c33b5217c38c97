import { StyleSheet, View } from "react-native";
import { SLIGHT_TURN, TIDE_TONES, type TideFormat } from "@/core/tides/tideFormat";
import { standAround, type Turn } from "@/core/tides/tideSpan";
import { formatDuration, roundToMinute } from "@/core/time/clockText";
import { formatDate } from "@/core/time/plainDate";
import { dateAt } from "@/core/time/portTime";
import type { Port } from "@/features/ports/port";
import { useHasRoughTimes } from "@/features/stations/hooks/useStation";
import { Card, Divider } from "@/ui/Card";
import { useNow } from "@/ui/Clock";
import { Column, fill, onBaseline, Row, Spread, wrap } from "@/ui/Flex";
import { useFits } from "@/ui/Page";
import { Text } from "@/ui/Text";

type Props = { port: Port; turns: Turn[]; format: TideFormat; isTall: boolean };

export function NextTurns({ port, turns, format, isTall }: Props) {
  const sideBySide = useFits(300) && !isTall;
  const isNarrow = !useFits(360) && sideBySide;
  const hasRoughTimes = useHasRoughTimes(port);

  return (
    <View style={[styles.pair, sideBySide && styles.sideBySide]}>
      {turns.map((turn) => (
        <Card
          key={turn.type}
          accessible
          testID={`next-${turn.type}`}
          style={[styles.card, sideBySide && fill, isTall && styles.roomy]}
        >
          <NextTurn turn={turn} isNarrow={isNarrow} format={format} />
          {/* Where one exact minute would mislead, this is the time to plan by. */}
          {hasRoughTimes && (
            <Column gap={5} style={styles.stand}>
              <Divider />
              <Text variant="detail" tone="quiet">
                {`Near ${turn.type}\n`}
                <Text variant="label">{format.times(standAround(port, turn))}</Text>
              </Text>
            </Column>
          )}
        </Card>
      ))}
    </View>
  );
}

function NextTurn({
  turn,
  isNarrow,
  format,
}: {
  turn: Turn;
  isNarrow: boolean;
  format: TideFormat;
}) {
  const nowMs = useNow();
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
        {turn.isSlight && `\n${SLIGHT_TURN}`}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  pair: { gap: 8 },
  sideBySide: { flexDirection: "row" },
  card: { gap: 0, paddingVertical: 10, paddingHorizontal: 12 },
  roomy: { gap: 4, paddingVertical: 18, paddingHorizontal: 18 },
  stacked: { flexDirection: "column", alignItems: "flex-start" },
  top: { columnGap: 4 },
  stand: { marginTop: "auto", paddingTop: 6 },
});
