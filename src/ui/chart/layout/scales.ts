import { heightOnCurve, type TideCurve } from "@/core/tides/engine";
import type { Span } from "@/core/time/span";
import type { Interval, Point } from "./geometry";

export type Scale = (value: number) => number;

export function linearScale([from, to]: Interval, [start, end]: Interval): Scale {
  return (value) => start + ((value - from) / (to - from)) * (end - start);
}

// Metres. Below this, a ripple would be drawn as tall as a tide.
const SMALLEST_RANGE = 0.04;

/** The heights that a chart spans, to hold all of these. */
export function heightDomain(heights: readonly number[]): Interval {
  const lowest = Math.min(...heights);
  const highest = Math.max(...heights);
  const padding = Math.max(SMALLEST_RANGE - (highest - lowest), 0) / 2;
  return [lowest - padding, highest + padding];
}

/** Evenly spaced points along the curve, from one end of the span to the other. */
export function traceCurve(
  { curve, fromMs, toMs }: Span & { curve: TideCurve },
  { xAt, yAt }: { xAt: Scale; yAt: Scale },
  segments: number,
): Point[] {
  return Array.from({ length: segments + 1 }, (_, index) => {
    const timeMs = fromMs + ((toMs - fromMs) * index) / segments;
    return { x: xAt(timeMs), y: yAt(heightOnCurve(curve, timeMs)) };
  });
}

/** The area that the curve and its labels share, and how the tide maps onto it. */
export type Plot = {
  width: number;
  /** Where the curve starts: 0, or after a gutter for the heights. */
  left: number;
  top: number;
  bottom: number;
  fontSize: number;
  xAt: Scale;
  yAt: Scale;
  points: Point[];
};
