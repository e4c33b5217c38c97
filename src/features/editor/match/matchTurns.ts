import { predictTides, type Harmonics, type TideEvent } from "@/core/tides/engine";
import { HOUR_MS, MINUTE_MS } from "@/core/time/span";

/** A high or low from the user's tide table, with its height in metres. */
export type TableEntry = { type: "high" | "low"; timeMs: number; height: number };

/** Prediction minus table. */
export type Difference = { minutes: number; metres: number };

export type Match = { index: number; entry: TableEntry; turn: TideEvent; difference: Difference };

export const REACH_HOURS = 3;

/** Pairs each entry with the nearest predicted turn of its type, leaving out those with none. */
export function matchTurns(harmonics: Harmonics, entries: readonly TableEntry[]): Match[] {
  return entries.flatMap((entry, index) => {
    const turn = nearestTurn(harmonics, entry);
    if (!turn) return [];
    const minutes = (turn.timeMs - entry.timeMs) / MINUTE_MS;
    return { index, entry, turn, difference: { minutes, metres: turn.height - entry.height } };
  });
}

function nearestTurn(harmonics: Harmonics, { type, timeMs }: TableEntry): TideEvent | undefined {
  const reachMs = REACH_HOURS * HOUR_MS;
  const { events } = predictTides(harmonics, timeMs - reachMs, timeMs + reachMs);
  return events
    .filter((event) => event.type === type)
    .sort((first, second) => Math.abs(first.timeMs - timeMs) - Math.abs(second.timeMs - timeMs))[0];
}
