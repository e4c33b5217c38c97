import type { Station as Gauge } from "@neaps/tide-database";
import { createTidePredictor, type Extreme } from "@neaps/tide-predictor";
import type { TableTurn } from "@/core/tides/pairTurns";
import { DAY_MS, type Span } from "@/core/time/span";
import { devDependencies } from "../../../package.json";
import { cached } from "./cache";

/** Six days in every 151, through one 18.6-year cycle of the moon's node. */
const WINDOWS = Array.from({ length: 45 }, (_, index): Span => {
  const fromMs = Date.UTC(2025, 0, 1) + index * 151 * DAY_MS;
  return { fromMs, toMs: fromMs + 6 * DAY_MS };
});

const CURVE_STEP_SECONDS = 100 * 60;

/**
 * Each window's turns by all of a gauge's constituents and their nodal factors. They are half of a
 * build's work, and no rule changes them, so they are kept on disk.
 */
export function sampleTurns(gauge: Gauge, z0: number): TableTurn[][] {
  const predictor = createTidePredictor(gauge.harmonic_constituents);
  const inputs = [devDependencies["@neaps/tide-predictor"], WINDOWS, gauge.harmonic_constituents];
  const windows = cached(inputs, () =>
    WINDOWS.map((window) => predictor.getExtremesPrediction(datesOf(window)).map(toTurn)),
  );
  return windows.map((turns) => turns.map((turn) => ({ ...turn, height: z0 + turn.height })));
}

/** Heights by the full analysis, at even steps through every window. */
export function sampleHeights(gauge: Gauge, z0: number) {
  const predictor = createTidePredictor(gauge.harmonic_constituents);
  return WINDOWS.flatMap((window) =>
    predictor.getTimelinePrediction({ ...datesOf(window), timeFidelity: CURVE_STEP_SECONDS }),
  ).map(({ time, level }) => ({ timeMs: time.getTime(), height: z0 + level }));
}

export function toTurn({ high, time, level }: Extreme): TableTurn {
  return { type: high ? "high" : "low", timeMs: time.getTime(), height: level };
}

function datesOf({ fromMs, toMs }: Span) {
  return { start: new Date(fromMs), end: new Date(toMs) };
}
