import type { Harmonics } from "./constituents";
import { sampleCurve, type TideCurve } from "./curve";
import { parabolaAround } from "./interpolation";

export class TideEvent {
  constructor(
    readonly timeMs: number,
    /** Metres above the datum. */
    readonly height: number,
    readonly type: "high" | "low",
  ) {}

  /** ISO 8601, UTC. Made on request, since it costs as much as the whole prediction. */
  get time(): string {
    return new Date(this.timeMs).toISOString();
  }
}

export type TidePrediction = { curve: TideCurve; events: TideEvent[] };

/** The 6-minute curve over a span, and every high and low in [fromMs, toMs). */
export function predictTides(harmonics: Harmonics, fromMs: number, toMs: number): TidePrediction {
  if (!Number.isFinite(toMs - fromMs) || toMs < fromMs) {
    throw new RangeError(`Tides need a span that runs forwards, not ${fromMs} to ${toMs}`);
  }
  const curve = sampleCurve(harmonics, fromMs, toMs);
  const events = findTurns(curve).filter(({ timeMs }) => timeMs >= fromMs && timeMs < toMs);
  return { curve, events };
}

// A level step counts as falling, so two equal samples astride a turn give one event.
function findTurns(curve: TideCurve): TideEvent[] {
  const { heights } = curve;
  const turns: TideEvent[] = [];
  let height = heights[1]!;
  let wasRising = height > heights[0]!;

  for (let next = 2, count = heights.length; next < count; next++) {
    const nextHeight = heights[next]!;
    const isRising = nextHeight > height;
    if (isRising !== wasRising) turns.push(refineTurn(curve, next - 1, wasRising ? "high" : "low"));
    height = nextHeight;
    wasRising = isRising;
  }
  return turns;
}

/** Moves a turn from its sample to the vertex of the parabola there. */
function refineTurn(curve: TideCurve, index: number, type: TideEvent["type"]): TideEvent {
  const { middle, slope, bend } = parabolaAround(curve.heights, index);
  const steps = -slope / bend;
  const timeMs = curve.startMs + index * curve.stepMs + Math.round(steps * curve.stepMs);
  const height = middle + (slope * steps) / 2;
  return new TideEvent(timeMs, height, type);
}
