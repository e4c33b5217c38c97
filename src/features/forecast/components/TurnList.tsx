import { StyleSheet } from "react-native";
import { SLIGHT_TURN, TIDE_TONES, TURN_NAMES, type TideFormat } from "@/core/tides/tideFormat";
import { standAround, type TideDay, type Turn } from "@/core/tides/tideSpan";
import { offsetIfRepeated } from "@/core/time/clockText";
import { useActivePort } from "@/features/ports/activePort";
import { useHasRoughTimes } from "@/features/stations/hooks/useStation";
import { CARD_PADDING, CardList } from "@/ui/Card";
import { Row, wrap } from "@/ui/Flex";
import { useFits, usePageMetrics } from "@/ui/Page";
import { Text } from "@/ui/Text";
import { LIGHT_WORDS } from "../highlights";

export function TurnList({ day, format }: { day: TideDay; format: TideFormat }) {
  const { textScale } = usePageMetrics();
  const hasRoomForLight = useFits(370);
  const hasRoughTimes = useHasRoughTimes(useActivePort());

  function row(turn: Turn) {
    const { type, timeMs, height, light, isSlight } = turn;
    const aside = hasRoomForLight && LIGHT_WORDS[light];
    const remarks = [
      hasRoughTimes && `Near ${type} ${format.times(standAround(day.site, turn))}`,
      offsetIfRepeated(day.site, timeMs),
      !aside && LIGHT_WORDS[light],
      isSlight && SLIGHT_TURN,
    ].filter(Boolean);

    return (
      <Row key={timeMs} accessible testID="turn" style={[wrap, styles.turn]}>
        <Text variant="strong" tone={TIDE_TONES[type]} style={{ minWidth: 42 * textScale }}>
          {TURN_NAMES[type]}
        </Text>
        <Text variant="heading" tabular>
          {format.time(timeMs)}
        </Text>
        {aside && (
          <Text variant="detail" tone="quiet">
            {aside}
          </Text>
        )}
        <Text variant="strong" tabular style={styles.height}>
          {format.height(height)}
        </Text>
        {remarks.length > 0 && (
          <Text variant="detail" tone="quiet" tabular style={styles.remarks}>
            {remarks.join(", ")}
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
  height: { marginLeft: "auto" },
  remarks: { width: "100%" },
});
