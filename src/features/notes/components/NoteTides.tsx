import { router } from "expo-router";
import { StyleSheet } from "react-native";
import { predictTides } from "@/core/tides/engine";
import { TIDE_TONES, TURN_NAMES } from "@/core/tides/tideFormat";
import { formatOffsetOver } from "@/core/time/clockText";
import type { PlainDate } from "@/core/time/plainDate";
import { portDay } from "@/core/time/portTime";
import { useActivePort } from "@/features/ports/activePort";
import { useTideFormat } from "@/features/settings/hooks/useSettings";
import { CARD_PADDING } from "@/ui/Card";
import { useDates } from "@/ui/Clock";
import { fill, Row } from "@/ui/Flex";
import { Icon } from "@/ui/Icon";
import { Tappable } from "@/ui/Tappable";
import { Text } from "@/ui/Text";
import { usePalette } from "@/ui/Themed";

/** A day's highs and lows at the active port, which open that day. The tier must allow the date. */
export function NoteTides({ date }: { date: PlainDate }) {
  const port = useActivePort();
  const format = useTideFormat(port);
  const dates = useDates();
  const palette = usePalette();

  const day = portDay(port, date);
  const turns = predictTides(port, day.fromMs, day.toMs).events;
  const spoken = turns.map((turn) => `${format.turnHeight(turn)} at ${format.time(turn.timeMs)}`);

  return (
    <Tappable
      testID="note-tides"
      label={[`Tides on ${dates.long(date)}`, ...spoken].join(", ")}
      onPress={() => router.navigate({ pathname: "/forecast/[date]", params: { date } })}
      style={[styles.strip, { backgroundColor: palette.skyDay }]}
    >
      <Row>
        <Text variant="label" style={fill}>
          {`${dates.withYear(date)} · ${formatOffsetOver(port, day)}`}
        </Text>
        <Icon name="forward" size={20} />
      </Row>
      <Row style={styles.turns}>
        {turns.map(({ type, timeMs, height }) => (
          <Text key={timeMs} variant="label" tone={TIDE_TONES[type]} tabular style={styles.turn}>
            {`${TURN_NAMES[type]}\n${format.time(timeMs)}\n${format.height(height)}`}
          </Text>
        ))}
        {turns.length === 0 && <Text variant="detail">No highs or lows</Text>}
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  strip: { gap: 4, paddingHorizontal: CARD_PADDING, paddingVertical: 10 },
  turns: { flexWrap: "wrap" },
  turn: { flexGrow: 1 },
});
