import { useEffect, useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import { useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { TideSite, TideSpan, Turn } from "@/core/tides/tideSpan";
import { isWithin, MINUTE_MS, type Span } from "@/core/time/span";
import { tapLightly } from "../feedback";
import { clamp } from "./layout/geometry";
import type { ChartLayout } from "./layout/layoutChart";

const HOLD_MS = 200;
const LINGER_MS = 30_000;

// The marker moves in every frame, but no one can read its words that fast.
const WORDS_EVERY_MS = 50;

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
  const { left, width } = layout;
  const [latest, setLatest] = useState<Reading>();
  const reading = latest?.site === site && isWithin(tides, latest.timeMs) ? latest : undefined;
  const progress = useSharedValue(0);

  useEffect(() => {
    if (!reading?.isHeld) return;
    const timer = setInterval(() => {
      const timeMs = instantAt(progress.get(), layout, tides);
      if (timeMs === reading.timeMs) return;
      if (layout.turns.some((turn) => isReached(turn, reading.timeMs, timeMs))) tapLightly();
      setLatest((current) => (current === reading ? { ...reading, timeMs } : current));
    }, WORDS_EVERY_MS);
    return () => clearInterval(timer);
  }, [reading, progress, layout, tides]);

  useEffect(() => {
    if (!fades || !reading || reading.isHeld) return;
    const timer = setTimeout(() => setLatest(undefined), LINGER_MS);
    return () => clearTimeout(timer);
  }, [fades, reading]);

  const settleAt = (wantedMs: number) => {
    const timeMs = clamp(wantedMs, fromMs, toMs - 1);
    const share = (timeMs - fromMs) / (toMs - fromMs);
    progress.set(withTiming(share, GLIDE));
    setLatest({ site, timeMs, isHeld: false });
    onSettle?.(timeMs);
  };
  const hold = (share: number) =>
    setLatest({ site, timeMs: instantAt(share, layout, tides), isHeld: true });
  const release = (share: number) => settleAt(instantAt(share, layout, tides));

  const follow: OnTouch = ({ x }) => {
    "worklet";
    progress.set(clamp((x - left) / (width - left), 0, 1));
  };
  const press: OnTouch = (touch) => {
    "worklet";
    follow(touch);
    scheduleOnRN(hold, progress.get());
  };
  const lift = () => {
    "worklet";
    scheduleOnRN(release, progress.get());
  };

  const pan = () => Gesture.Pan().onStart(press).onUpdate(follow).onEnd(lift);
  // A pan that waits for a hold fails if the finger moves first, so a drag is a pan of its own.
  const gesture = Gesture.Race(
    pan()
      .activeOffsetX([-SIDEWAYS_POINTS, SIDEWAYS_POINTS])
      .failOffsetY([-SCROLL_POINTS, SCROLL_POINTS]),
    pan().activateAfterLongPress(HOLD_MS),
    Gesture.Tap().maxDistance(SIDEWAYS_POINTS).onStart(follow).onEnd(lift),
  );

  return { reading, progress, gesture, settleAt, clear: () => setLatest(undefined) };
}

/** The round time, or the labelled turn, at a share of the way along the curve. */
function instantAt(share: number, { turns, readingStepMs }: ChartLayout, { fromMs, toMs }: Span) {
  const elapsedMs = share * (toMs - fromMs);
  const isNear = ({ timeMs }: Turn) =>
    Math.abs(timeMs - fromMs - elapsedMs) < TURN_PULL_STEPS * readingStepMs;
  const onStepMs = fromMs + Math.round(elapsedMs / readingStepMs) * readingStepMs;
  return turns.find(isNear)?.timeMs ?? Math.min(onStepMs, toMs - MINUTE_MS);
}

/** Whether a move arrives at a turn or sweeps past it. Leaving one doesn't count. */
function isReached({ timeMs }: Turn, fromMs: number, toMs: number): boolean {
  return timeMs !== fromMs && (timeMs - fromMs) * (timeMs - toMs) <= 0;
}
