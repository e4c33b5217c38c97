import type { PropsWithChildren } from "react";
import { StyleSheet, View, type AccessibilityActionEvent } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { heightOnCurve } from "@/core/tides/engine";
import { HOUR_MS, isWithin } from "@/core/time/span";
import { useNow } from "../Clock";
import { Tappable } from "../Tappable";
import { Text } from "../Text";
import { RADIUS } from "../theme";
import { usePalette } from "../Themed";
import { NowMarker, PILL_HEIGHT, ReadingMarker } from "./ChartMarker";
import { EDGE_MARGIN } from "./layout/label";
import { PILL_LANE, type ChartLayout, type ChartSubject } from "./layout/layoutChart";
import { useReading } from "./useReading";

const STEP_ACTIONS = [{ name: "increment" }, { name: "decrement" }];
const WAY_BACK_WIDTH = 116;

type Props = Pick<ChartSubject, "tides" | "extent" | "format"> & {
  layout: ChartLayout;
  onRead?: (timeMs: number) => void;
};

/** Reads the curve: at now, under a finger, or hour by hour for a screen reader. */
export function ChartReader(props: PropsWithChildren<Props>) {
  const { layout, tides, extent, format, onRead, children } = props;
  const nowMs = useNow();
  const showsNow = isWithin(tides, nowMs);
  const { reading, progress, gesture, settleAt, clear } = useReading(layout, tides, {
    fades: showsNow && extent === "day",
    onSettle: onRead,
  });

  const when = extent === "week" ? format.dayAndTime : format.time;
  const spokenTides = tides.turns.map(
    (turn) => `${format.turnHeight(turn)} at ${when(turn.timeMs)}.`,
  );

  const markedMs = reading?.timeMs ?? (showsNow ? nowMs : tides.fromMs);
  const text = `${when(markedMs)} · ${format.height(heightOnCurve(tides.curve, markedMs))}`;
  const pointAt = (timeMs: number) => ({
    x: layout.xAt(timeMs),
    y: layout.yAt(heightOnCurve(tides.curve, timeMs)),
  });
  const isOnLeft = layout.xAt(markedMs) < layout.width / 2;
  const wayBackWidth = reading?.isHeld === false ? WAY_BACK_WIDTH : 0;

  const hoursIn = (timeMs: number) => (timeMs - tides.fromMs) / HOUR_MS;
  const stepAnHour = ({ nativeEvent: { actionName } }: AccessibilityActionEvent) => {
    const hours = hoursIn(markedMs);
    const wholeHour = actionName === "increment" ? Math.floor(hours) + 1 : Math.ceil(hours) - 1;
    settleAt(tides.fromMs + wholeHour * HOUR_MS);
  };

  return (
    <>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={["Tide curve.", ...spokenTides].join(" ")}
        aria-valuetext={text}
        aria-valuemin={0}
        aria-valuemax={Math.round(hoursIn(tides.toMs))}
        aria-valuenow={Math.round(hoursIn(markedMs))}
        accessibilityActions={STEP_ACTIONS}
        onAccessibilityAction={stepAnHour}
        style={StyleSheet.absoluteFill}
      >
        {children}
        {showsNow && <NowMarker layout={layout} point={pointAt(nowMs)} isNamed={!reading} />}
        {reading && (
          <ReadingMarker
            layout={layout}
            point={pointAt(markedMs)}
            text={text}
            progress={progress}
            lane={isOnLeft ? [0, layout.width - wayBackWidth] : [wayBackWidth, layout.width]}
          />
        )}
        {/* A layer of its own, since a detector configures its gestures again at each render. */}
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View style={StyleSheet.absoluteFill} />
        </GestureDetector>
      </View>
      {wayBackWidth > 0 && (
        <WayBack
          label={showsNow ? "Back to now" : "Clear"}
          side={isOnLeft ? "right" : "left"}
          onPress={clear}
        />
      )}
    </>
  );
}

type WayBackProps = { label: string; side: "left" | "right"; onPress: () => void };

/** Ends a reading, from the corner that the reading's pill leaves free. */
function WayBack({ label, side, onPress }: WayBackProps) {
  const { card, water } = usePalette();
  return (
    <Tappable label={label} onPress={onPress} style={[styles.wayBack, { [side]: 0 }]}>
      <View style={[styles.face, { backgroundColor: card, borderColor: water }]}>
        <Text variant="label" tone="water" maxScale={1}>
          {label}
        </Text>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  wayBack: {
    // The radius gives it a background, without which Android's gesture handlers see through it.
    borderRadius: 1,
    position: "absolute",
    justifyContent: "flex-start",
    width: WAY_BACK_WIDTH,
    paddingTop: PILL_LANE - PILL_HEIGHT,
    paddingHorizontal: EDGE_MARGIN,
  },
  face: {
    height: PILL_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
});
