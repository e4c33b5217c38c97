import { useEffect, useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import { isWithin, MINUTE_MS, type Span } from "@/core/time/span";
import { clamp } from "./layout/geometry";
import type { ChartLayout } from "./layout/layoutChart";

const LINGER_MS = 6000;

// A finger that goes this far sideways is reading the curve; this far up or down, it is scrolling.
const SIDEWAYS_POINTS = 6;
const SCROLL_POINTS = 10;

type Options = {
  /** Whether the reading gives way, a while after the finger lifts. */
  fades: boolean;
  onSettle?: (timeMs: number) => void;
};

/** The instant being read on a chart, and the drag and the tap that choose it. */
export function useScrub(layout: ChartLayout, span: Span, { fades, onSettle }: Options) {
  const [reading, setReading] = useState<{ timeMs: number; isHeld: boolean }>();

  const { timeAt, readoutStepMs: stepMs } = layout;
  const snap = (timeMs: number) => {
    const steps = Math.round((timeMs - span.fromMs) / stepMs);
    return clamp(span.fromMs + steps * stepMs, span.fromMs, span.toMs - MINUTE_MS);
  };
  const settleAt = (timeMs: number) => {
    setReading({ timeMs: snap(timeMs), isHeld: false });
    onSettle?.(snap(timeMs));
  };
  const hold = ({ x }: { x: number }) => setReading({ timeMs: snap(timeAt(x)), isHeld: true });

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SIDEWAYS_POINTS, SIDEWAYS_POINTS])
    .failOffsetY([-SCROLL_POINTS, SCROLL_POINTS])
    .onStart(hold)
    .onUpdate(hold)
    .onEnd(({ x }) => settleAt(timeAt(x)));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(SIDEWAYS_POINTS)
    .onEnd(({ x }) => settleAt(timeAt(x)));

  useEffect(() => {
    if (!fades || !reading || reading.isHeld) return;
    const timer = setTimeout(() => setReading(undefined), LINGER_MS);
    return () => clearTimeout(timer);
  }, [fades, reading]);

  const readMs = reading && isWithin(span, reading.timeMs) ? reading.timeMs : undefined;
  return { gesture: Gesture.Race(drag, tap), readMs, settleAt };
}
