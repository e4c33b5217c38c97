import type { Station as Gauge } from "@neaps/tide-database";
import { isSlightTurn, predictTides, type Harmonics } from "@/core/tides/engine";
import { fitHarmonics, type Reading } from "@/core/tides/fit";
import type { TableTurn } from "@/core/tides/pairTurns";
import { MINUTE_MS } from "@/core/time/span";
import { spanAround } from "./errors";

export type Offsets = NonNullable<Gauge["offsets"]>;

// Turns alone can't tell M4 from Z0. NOAA gives nothing between them, so a half cosine stands in
// there, and is trusted less.
const SHARES_OF_A_LEG = [0.25, 0.5, 0.75];
const BETWEEN_TURNS_NOISE = 1 / 0.3;

const MOST_TURNS_PER_TRUE_TURN = 1.1;

/** NOAA's method: each high or low of the reference station, moved in time and in height. */
export function applyOffsets({ type, timeMs, height }: TableTurn, offsets: Offsets): TableTurn {
  const change = offsets.height[type];
  return {
    type,
    timeMs: timeMs + offsets.time[type] * MINUTE_MS,
    height: offsets.height.type === "ratio" ? height * change : height + change,
  };
}

/** Constants for a place where only the highs and lows are known. */
export function fitToTurns(runs: readonly TableTurn[][]): Harmonics {
  return fitHarmonics(
    runs.flatMap((run) => [
      ...run.map(({ timeMs, height }) => ({ timeMs, height, noise: 1, slopeNoise: 1 })),
      ...run.slice(1).flatMap((turn, index) => readingsBetween(run[index]!, turn)),
    ]),
  );
}

/** A very lopsided tide needs so much M4 that highs and lows appear which the table lacks. */
export function inventsTurns(harmonics: Harmonics, runs: readonly TableTurn[][]): boolean {
  const clearTurns = runs.map(spanAround).flatMap(({ fromMs, toMs }) => {
    const { events } = predictTides(harmonics, fromMs, toMs);
    return events.filter((_, index) => !isSlightTurn(events, index));
  });
  return clearTurns.length > MOST_TURNS_PER_TRUE_TURN * runs.flat().length;
}

function readingsBetween(start: TableTurn, end: TableTurn): Reading[] {
  return SHARES_OF_A_LEG.map((share) => ({
    timeMs: start.timeMs + share * (end.timeMs - start.timeMs),
    height: start.height + ((end.height - start.height) * (1 - Math.cos(Math.PI * share))) / 2,
    noise: BETWEEN_TURNS_NOISE,
  }));
}
