import { useEffect, useRef, useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import { useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { TideSite, TideSpan, Turn } from "@/core/tides/tideSpan";
import { isWithin, MINUTE_MS } from "@/core/time/span";
import { tapLightly } from "../feedback";
import { clamp } from "./layout/geometry";
import type { ChartLayout } from "./layout/layoutChart";

const HOLD_MS = 200;
const LINGER_MS = 30_000;

// Reanimated skips the glide where the phone asks for reduced motion.
const GLIDE = { duration: 140 };

// A finger that goes this far sideways is reading the curve; this far up or down, it is scrolling.
const SIDEWAYS_POINTS = 6;
const SCROLL_POINTS = 10;

// A labelled turn draws in a reading from this many steps away, so that a finger can land on it.
const TURN_PULL_STEPS = 2;

type Reading = { site: TideSite; timeMs: number; isHeld: boolean };

type OnTouch = (touch: { x: number }) => void;

type Options = {
  /** Whether a forgotten reading gives way, so that it can't be taken for now. */
  fades: boolean;
  onSettle?: (timeMs: number) => void;
};

/** The instant being read on a chart, and the hold, the drag and the tap that choose it. */
export function useReading(layout: ChartLayout, tides: TideSpan, { fades, onSettle }: Options) {
  const { site, fromMs, toMs } = tides;
  const { left, width, turns, readingStepMs: stepMs } = layout;
  const [latest, setLatest] = useState<Reading>();
  const reading = latest?.site === site && isWithin(tides, latest.timeMs) ? latest : undefined;
  const progress = useSharedValue(0);

  useTapAtTurns(turns, reading?.isHeld ? reading.timeMs : undefined);
  useEffect(() => {
    if (!fades || !latest || latest.isHeld) return;
    const timer = setTimeout(() => setLatest(undefined), LINGER_MS);
    return () => clearTimeout(timer);
  }, [fades, latest]);

  const instantAt = (share: number) => {
    const elapsedMs = share * (toMs - fromMs);
    const isNear = ({ timeMs }: Turn) =>
      Math.abs(timeMs - fromMs - elapsedMs) < TURN_PULL_STEPS * stepMs;
    const onStepMs = fromMs + Math.round(elapsedMs / stepMs) * stepMs;
    return turns.find(isNear)?.timeMs ?? Math.min(onStepMs, toMs - MINUTE_MS);
  };
  const settleAt = (wantedMs: number) => {
    const timeMs = clamp(wantedMs, fromMs, toMs - 1);
    progress.set(withTiming((timeMs - fromMs) / (toMs - fromMs), GLIDE));
    setLatest({ site, timeMs, isHeld: false });
    onSettle?.(timeMs);
  };
  const hold = (share: number) => setLatest({ site, timeMs: instantAt(share), isHeld: true });
  const release = (share: number) => settleAt(instantAt(share));

  const shareAt = (x: number) => {
    "worklet";
    return clamp((x - left) / (width - left), 0, 1);
  };
  const follow: OnTouch = ({ x }) => {
    "worklet";
    progress.set(shareAt(x));
    scheduleOnRN(hold, shareAt(x));
  };
  const lift: OnTouch = ({ x }) => {
    "worklet";
    scheduleOnRN(release, shareAt(x));
  };

  return {
    reading,
    progress,
    settleAt,
    gesture: readingGesture(follow, lift),
    clear: () => setLatest(undefined),
  };
}

function readingGesture(follow: OnTouch, lift: OnTouch) {
  const pan = () => Gesture.Pan().onStart(follow).onUpdate(follow).onEnd(lift);
  // A pan that waits for a hold fails if the finger moves first, so a drag is a pan of its own.
  return Gesture.Race(
    pan()
      .withTestId("drag")
      .activeOffsetX([-SIDEWAYS_POINTS, SIDEWAYS_POINTS])
      .failOffsetY([-SCROLL_POINTS, SCROLL_POINTS]),
    pan().activateAfterLongPress(HOLD_MS),
    Gesture.Tap().maxDistance(SIDEWAYS_POINTS).onStart(follow).onEnd(lift),
  );
}

/** A light tap whenever the finger reaches a high or a low, or sweeps past one. */
function useTapAtTurns(turns: readonly Turn[], heldMs: number | undefined) {
  const lastHeldMs = useRef(heldMs);

  useEffect(() => {
    const fromMs = lastHeldMs.current;
    lastHeldMs.current = heldMs;
    if (fromMs === undefined || heldMs === undefined) return;
    const isReached = ({ timeMs }: Turn) =>
      timeMs !== fromMs && (timeMs - fromMs) * (timeMs - heldMs) <= 0;
    if (turns.some(isReached)) tapLightly();
  }, [turns, heldMs]);
}
