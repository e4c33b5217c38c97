import type { PropsWithChildren } from "react";
import { StyleSheet, View, type AccessibilityActionEvent } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { heightOnCurve } from "@/core/tides/engine";
import { HOUR_MS, isWithin } from "@/core/time/span";
import { useNow } from "../Clock";
import { ChartMarker } from "./ChartMarker";
import type { ChartLayout, ChartSubject } from "./layout/layoutChart";
import { useScrub } from "./useScrub";

const STEP_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

type Props = Omit<ChartSubject, "level"> & {
  layout: ChartLayout;
  onRead?: (timeMs: number) => void;
};

/** Reads the curve: at now, under a finger, or hour by hour for a screen reader. */
export function ChartReader(props: PropsWithChildren<Props>) {
  const { layout, tides, extent, format, onRead, children } = props;
  const nowMs = useNow();
  const showsNow = isWithin(tides, nowMs);
  const { gesture, readMs, settleAt } = useScrub(layout, tides, {
    fades: showsNow && extent === "day",
    onSettle: onRead,
  });

  const when = extent === "week" ? format.dayAndTime : format.time;
  const spokenTides = tides.turns.map(
    (turn) => `${format.turnHeight(turn)} at ${when(turn.timeMs)}.`,
  );

  const markedMs = readMs ?? (showsNow ? nowMs : tides.fromMs);
  const reading = `${when(markedMs)} · ${format.height(heightOnCurve(tides.curve, markedMs))}`;
  const pointAt = (timeMs: number) => ({
    x: layout.xAt(timeMs),
    y: layout.yAt(heightOnCurve(tides.curve, timeMs)),
  });
  const hoursIn = (timeMs: number) => (timeMs - tides.fromMs) / HOUR_MS;
  const stepAnHour = ({ nativeEvent: { actionName } }: AccessibilityActionEvent) => {
    const hours = hoursIn(markedMs);
    const wholeHour = actionName === "increment" ? Math.floor(hours) + 1 : Math.ceil(hours) - 1;
    settleAt(tides.fromMs + wholeHour * HOUR_MS);
  };

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={["Tide curve.", ...spokenTides].join(" ")}
        aria-valuetext={reading}
        aria-valuemin={0}
        aria-valuemax={Math.round(hoursIn(tides.toMs))}
        aria-valuenow={Math.round(hoursIn(markedMs))}
        accessibilityActions={STEP_ACTIONS}
        onAccessibilityAction={stepAnHour}
        style={StyleSheet.absoluteFill}
      >
        {children}
        {showsNow && (
          <ChartMarker
            testID="now-marker"
            layout={layout}
            {...pointAt(nowMs)}
            text={readMs === undefined ? "Now" : undefined}
          />
        )}
        {readMs !== undefined && (
          <ChartMarker testID="reading" layout={layout} {...pointAt(readMs)} text={reading} />
        )}
      </View>
    </GestureDetector>
  );
}
