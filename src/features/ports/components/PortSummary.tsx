import { StyleSheet, View } from "react-native";
import { logFailure } from "@/core/failures";
import { hasTide, heightAt, predictTides, trendAt } from "@/core/tides/engine";
import { TIDE_TONES, TURN_NAMES, type TideFormat } from "@/core/tides/tideFormat";
import { LOOK_AHEAD_MS } from "@/core/tides/tideNow";
import { formatOffset } from "@/core/time/clockText";
import { dateAt, offsetAt } from "@/core/time/portTime";
import { useTideFormat } from "@/features/settings/hooks/useSettings";
import { isMisnamed } from "@/features/stations/corrections";
import { useSource } from "@/features/stations/hooks/useStation";
import type { Source } from "@/features/stations/source";
import { CARD_PADDING } from "@/ui/Card";
import { Sparkline } from "@/ui/chart/Sparkline";
import { useNow } from "@/ui/Clock";
import { fill, Row, shrink } from "@/ui/Flex";
import { Icon } from "@/ui/Icon";
import { useFits, usePageMetrics } from "@/ui/Page";
import { Tappable } from "@/ui/Tappable";
import { Text } from "@/ui/Text";
import type { Port } from "../port";

const READING_WIDTH = 84;
const UNREADABLE = "Couldn't work out its tide";

type Props = { port: Port; isActive: boolean; hasMenu: boolean; onActivate: () => void };

/** A port's name, its next turn and its tide now. */
export function PortSummary({ port, isActive, hasMenu, onActivate }: Props) {
  const nowMs = useNow();
  const format = useTideFormat(port);
  const isOneLine = useFits(280);
  const hasRoomForCurve = useFits(hasMenu ? 375 : 345);
  const readingWidth = READING_WIDTH * usePageMetrics().textScale;
  const line = isOneLine && [styles.line, hasRoomForCurve && styles.aroundCurve];
  const reading = isOneLine && [styles.reading, { minWidth: readingWidth }];

  const obstacle = obstacleToTide(port, useSource(port) ?? {});
  const tide = obstacle ? undefined : glanceAt(port, nowMs, format);
  const lack = obstacle ?? UNREADABLE;
  const spoken = tide
    ? `${tide.height}, ${TURN_NAMES[tide.turn]} ${tide.time} ${tide.offset}, ${tide.trend} now`
    : lack;

  return (
    <Tappable
      testID="port"
      label={`${port.name}, ${spoken}${isActive ? ", active" : ""}`}
      onPress={onActivate}
      // The row's long press opens a menu, and must not count as a tap as well.
      onLongPress={hasMenu ? () => {} : undefined}
      style={styles.port}
    >
      <View style={line}>
        <Row gap={5} fill={isOneLine}>
          <Text variant="strong" style={shrink}>
            {port.name}
          </Text>
          {isActive && <Icon name="active" size={20} />}
        </Row>
        {tide && (
          <Row gap={2} style={reading}>
            <Text variant="strong" tabular>
              {tide.height}
            </Text>
            <Icon name={tide.trend} size={18} tone={TIDE_TONES[tide.trend]} />
          </Row>
        )}
      </View>
      <View style={line}>
        <Text variant="detail" tone="quiet" tabular style={isOneLine && fill}>
          {tide && (
            <Text variant="label" tone={TIDE_TONES[tide.turn]}>
              {TURN_NAMES[tide.turn]}{" "}
            </Text>
          )}
          {tide?.time ?? lack}
        </Text>
        {tide && (
          <Text variant="detail" tone="quiet" style={reading}>
            {tide.offset}
          </Text>
        )}
      </View>
      {tide && hasRoomForCurve && (
        <View style={[styles.curve, { right: readingWidth }]}>
          <Sparkline harmonics={port} nowMs={nowMs} />
        </View>
      )}
    </Tappable>
  );
}

/** What a row says in place of a tide that it can't show, or that would mislead under its name. */
function obstacleToTide(port: Port, source: Source): string | undefined {
  if (!hasTide(port)) return "No harmonic data";
  return isMisnamed(port, source) ? "Another harbour's tide. Tap to fix." : undefined;
}

// A damaged port must not break the list, which is the way to edit, delete or leave it.
function glanceAt(port: Port, nowMs: number, format: TideFormat) {
  try {
    const { type, timeMs } = predictTides(port, nowMs, nowMs + LOOK_AHEAD_MS).events[0]!;
    return {
      height: format.height(heightAt(port, nowMs)),
      trend: trendAt(port, nowMs),
      turn: type,
      time: format.timeSeenFrom(dateAt(port, nowMs), timeMs),
      offset: formatOffset(offsetAt(port, timeMs)),
    };
  } catch (error) {
    logFailure(UNREADABLE, error);
    return undefined;
  }
}

const styles = StyleSheet.create({
  port: { padding: CARD_PADDING, paddingRight: 0 },
  line: { flexDirection: "row", alignItems: "flex-end", gap: 6 },
  aroundCurve: { gap: 62 },
  reading: { justifyContent: "flex-end", textAlign: "right" },
  // It spans both lines, in the gap that `aroundCurve` leaves.
  curve: { position: "absolute", bottom: CARD_PADDING + 4, paddingRight: 6 },
});
