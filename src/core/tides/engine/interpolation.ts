import type { TideCurve } from "./curve";

/** The parabola through a sample and its two neighbours, with x in steps from that sample. */
export function parabolaAround(heights: Float64Array, index: number) {
  const before = heights[index - 1]!;
  const middle = heights[index]!;
  const after = heights[index + 1]!;
  const slope = (after - before) / 2;
  const bend = after - middle - (middle - before);
  return { middle, slope, bend };
}

/** Reads a height between samples, without going back to the constituents. */
export function heightOnCurve({ startMs, stepMs, heights }: TideCurve, timeMs: number): number {
  const position = (timeMs - startMs) / stepMs;
  const nearest = Math.min(Math.max(Math.round(position), 1), heights.length - 2);
  const { middle, slope, bend } = parabolaAround(heights, nearest);
  const steps = position - nearest;
  return middle + slope * steps + (bend * steps * steps) / 2;
}
