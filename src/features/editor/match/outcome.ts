import { predictTides, type Harmonics } from "@/core/tides/engine";
import {
  differenceBetween,
  partnerAmong,
  predictedPartner,
  REACH_MS,
  type Difference,
  type TableTurn,
} from "@/core/tides/pairTurns";
import { DAY_MS } from "@/core/time/span";
import { without } from "./doubts";
import { fitToTable, FURTHEST_SHIFT_MS, type TableFit } from "./fitToTable";

/** What matching a port to some tides comes to. */
export type Outcome = {
  harmonics: Harmonics;
  /** The new range over the old. */
  scale: number;
  /** How much later the highs and the lows now come. */
  laterMs: Record<TableTurn["type"], number>;
  /** A change that is too large for a nearby harbour. */
  oddity: "shift" | "range" | null;
  /** The mean miss at the tides, unless they are too few to tell. */
  trial: { before: Difference; after: Difference } | null;
  /** What more would help. */
  wants: "wholeDay" | "anotherDay" | null;
};

const LIKELY_SCALE = { least: 0.6, most: 1.6 };
const TIDES_IN_A_DAY = 4;
// Half the way from springs to neaps.
const WIDE_SPREAD_MS = 3.5 * DAY_MS;
const SPRINGS_TO_SPRINGS_MS = 15 * DAY_MS;

export function outcomeOf(port: Harmonics, tides: readonly TableTurn[]): Outcome {
  const fit = fitToTable(port, tides);
  const scale = overallAmplitude(fit.harmonics) / overallAmplitude(port);
  const times = tides.map(({ timeMs }) => timeMs);
  const firstMs = Math.min(...times);
  const isEnough = tides.length >= TIDES_IN_A_DAY;
  const isSpread = Math.max(...times) - firstMs >= WIDE_SPREAD_MS;

  return {
    harmonics: fit.harmonics,
    scale,
    laterMs: delays(port, fit, firstMs),
    oddity: oddityOf(fit.shiftMs, scale),
    trial: isEnough ? trialOf(port, tides) : null,
    wants: isEnough ? (isSpread ? null : "anotherDay") : "wholeDay",
  };
}

function oddityOf(shiftMs: number, scale: number): Outcome["oddity"] {
  if (Math.abs(shiftMs) > REACH_MS) return "shift";
  return scale < LIKELY_SCALE.least || scale > LIKELY_SCALE.most ? "range" : null;
}

/** Averaged from springs to springs. Up a river, the lows are delayed more than the highs. */
function delays(port: Harmonics, { harmonics, shiftMs }: TableFit, fromMs: number) {
  const turnsOf = (tide: Harmonics) =>
    predictTides(tide, fromMs, fromMs + SPRINGS_TO_SPRINGS_MS).events;
  const shifted = turnsOf(port).map((turn) => ({ ...turn, timeMs: turn.timeMs + shiftMs }));
  const matched = turnsOf(harmonics);

  function delayOf(type: TableTurn["type"]) {
    const furtherMs = shifted.flatMap((turn) => {
      const partner = turn.type === type && partnerAmong(matched, turn);
      return partner ? partner.timeMs - turn.timeMs : [];
    });
    return shiftMs + mean(furtherMs);
  }
  return { high: delayOf("high"), low: delayOf("low") };
}

/** A fit flatters the tides that made it, so each is tried on a fit made from the others. */
function trialOf(port: Harmonics, tides: readonly TableTurn[]): Outcome["trial"] {
  const misses = tides.flatMap((tide) => {
    const [before, after] = [port, fitToTable(port, without(tides, tide)).harmonics].map(
      (harmonics) => predictedPartner(harmonics, tide, FURTHEST_SHIFT_MS),
    );
    if (!before || !after) return [];
    return { before: differenceBetween(before, tide), after: differenceBetween(after, tide) };
  });
  const meanMiss = (when: "before" | "after") => ({
    minutes: mean(misses.map((miss) => Math.abs(miss[when].minutes))),
    metres: mean(misses.map((miss) => Math.abs(miss[when].metres))),
  });
  return misses.length > 0 ? { before: meanMiss("before"), after: meanMiss("after") } : null;
}

function overallAmplitude({ constituents }: Harmonics): number {
  return Math.hypot(...constituents.map(({ amplitude }) => amplitude));
}

export function mean(values: readonly number[]): number {
  return values.reduce((total, value) => total + value / values.length, 0);
}
