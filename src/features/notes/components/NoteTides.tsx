import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { hasTide, predictTides, type TideEvent } from "@/core/tides/engine";
import { TIDE_TONES, TURN_NAMES } from "@/core/tides/tideFormat";
import { formatOffsetOver, offsetIfRepeated } from "@/core/time/clockText";
import type { PlainDate } from "@/core/time/plainDate";
import { portDay } from "@/core/time/portTime";
import { useTimeColumns } from "@/features/forecast/hooks/useTimeColumns";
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
  const { grid, column, separator } = useTimeColumns("turns");

  const day = portDay(port, date);
  const turns = predictTides(port, day.fromMs, day.toMs).events;
  const heading = `${dates.withYear(date)} · ${hasTide(port) ? formatOffsetOver(port, day) : "No harmonic data"}`;
  const describe = ({ type, timeMs, height }: TideEvent) =>
    [
      TURN_NAMES[type] + separator + format.time(timeMs),
      format.height(height),
      offsetIfRepeated(port, timeMs),
    ]
      .filter(Boolean)
      .join("\n");

  return (
    <Tappable
      testID="note-tides"
      label={[heading, ...turns.map(describe)].join(", ")}
      accessibilityHint="Opens that day"
      onPress={() => router.navigate({ pathname: "/forecast/[date]", params: { date } })}
      style={[styles.strip, { backgroundColor: palette.skyDay }]}
    >
      <Row>
        <Text variant="label" style={fill}>
          {heading}
        </Text>
        <Icon name="forward" size={20} />
      </Row>
      <View style={grid}>
        {turns.map((turn) => (
          <Text key={turn.timeMs} variant="label" tone={TIDE_TONES[turn.type]} style={column}>
            {describe(turn)}
          </Text>
        ))}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  strip: { gap: 4, paddingHorizontal: CARD_PADDING, paddingVertical: 10 },
});
