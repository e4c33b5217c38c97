import type { Station as Gauge } from "@neaps/tide-database";
import { createTidePredictor } from "@neaps/tide-predictor";
import type { Turn } from "@/core/tides/pairTurns";
import { DAY_MS, type Span } from "@/core/time/span";
import { devDependencies } from "../../../package.json";
import { cached } from "./cache";

/** Six days in every 151, through one 18.6-year cycle of the moon's node. */
const WINDOWS = Array.from({ length: 45 }, (_, index): Span => {
  const fromMs = Date.UTC(2025, 0, 1) + index * 151 * DAY_MS;
  return { fromMs, toMs: fromMs + 6 * DAY_MS };
});

const CURVE_STEP_SECONDS = 100 * 60;

/** A gauge's turns by all of its constituents and their nodal factors, about mean sea level. */
export function fullTurns(gauge: Gauge, span: Span): Turn[] {
  return createTidePredictor(gauge.harmonic_constituents)
    .getExtremesPrediction(datesOf(span))
    .map(({ high, time, level }) => ({
      type: high ? "high" : "low",
      timeMs: time.getTime(),
      height: level,
    }));
}

/** The full turns of each window. They are most of a build's work, so they are kept on disk. */
export function sampleTurns(gauge: Gauge, z0: number): Turn[][] {
  const inputs = [devDependencies["@neaps/tide-predictor"], WINDOWS, gauge.harmonic_constituents];
  const windows = cached(inputs, () => WINDOWS.map((window) => fullTurns(gauge, window)));
  return windows.map((turns) => turns.map((turn) => ({ ...turn, height: z0 + turn.height })));
}

/** Heights by the full analysis, at even steps through every window. */
export function sampleHeights(gauge: Gauge, z0: number) {
  const predictor = createTidePredictor(gauge.harmonic_constituents);
  return WINDOWS.flatMap((window) =>
    predictor.getTimelinePrediction({ ...datesOf(window), timeFidelity: CURVE_STEP_SECONDS }),
  ).map(({ time, level }) => ({ timeMs: time.getTime(), height: z0 + level }));
}

function datesOf({ fromMs, toMs }: Span) {
  return { start: new Date(fromMs), end: new Date(toMs) };
}
