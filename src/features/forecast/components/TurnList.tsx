import { StyleSheet } from "react-native";
import { SLIGHT_TURN, TIDE_TONES, TURN_NAMES, type TideFormat } from "@/core/tides/tideFormat";
import { standAround, type TideDay, type Turn } from "@/core/tides/tideSpan";
import { useActivePort } from "@/features/ports/activePort";
import { useHasRoughTimes } from "@/features/stations/hooks/useStation";
import { CARD_PADDING, CardList } from "@/ui/Card";
import { Row, wrap } from "@/ui/Flex";
import { usePageMetrics } from "@/ui/Page";
import { Text } from "@/ui/Text";
import { offsetIfRepeated } from "../clockChange";
import { LIGHT_WORDS } from "../highlights";

export function TurnList({ day, format }: { day: TideDay; format: TideFormat }) {
  const { textScale } = usePageMetrics();
  const hasRoughTimes = useHasRoughTimes(useActivePort());

  function row(turn: Turn) {
    const { type, timeMs, height, light, isSlight } = turn;
    const remarks = [offsetIfRepeated(day, timeMs), LIGHT_WORDS[light], isSlight && SLIGHT_TURN];
    return (
      <Row key={timeMs} accessible testID="turn" style={[wrap, styles.turn]}>
        <Text variant="strong" tone={TIDE_TONES[type]} style={{ minWidth: 42 * textScale }}>
          {TURN_NAMES[type]}
        </Text>
        <Text variant="heading" tabular>
          {format.time(timeMs)}
        </Text>
        <Text variant="detail" tone="quiet" style={[styles.remarks, { flexBasis: 64 * textScale }]}>
          {remarks.filter(Boolean).join(", ")}
        </Text>
        <Text variant="strong" tabular style={styles.height}>
          {format.height(height)}
        </Text>
        {hasRoughTimes && (
          <Text variant="detail" tabular style={styles.stand}>
            {`Near ${type} ${format.times(standAround(day.site, turn))}`}
          </Text>
        )}
      </Row>
    );
  }

  return (
    <CardList>
      {day.turns.map(row)}
      {day.turns.length === 0 && <Text style={styles.turn}>No high or low falls on this day.</Text>}
    </CardList>
  );
}

const styles = StyleSheet.create({
  turn: { paddingHorizontal: CARD_PADDING, paddingVertical: 10 },
  remarks: { flexGrow: 1 },
  height: { marginLeft: "auto" },
  stand: { width: "100%" },
});
