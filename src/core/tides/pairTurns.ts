import { HOUR_MS, MINUTE_MS } from "@/core/time/span";
import { predictTides, type Harmonics, type TideEvent } from "./engine";

/** A high or low as a tide table gives it, with its height in metres. */
export type TableTurn = Pick<TideEvent, "type" | "timeMs" | "height">;

export type Difference = { minutes: number; metres: number };

/** Turns further apart than this are taken for different tides. */
export const REACH_HOURS = 3;
export const REACH_MS = REACH_HOURS * HOUR_MS;

/** The nearest candidate of the same type, if one is within reach. */
export function partnerAmong(
  candidates: readonly TableTurn[],
  turn: TableTurn,
  reachMs = REACH_MS,
): TableTurn | undefined {
  const gapMs = ({ timeMs }: TableTurn) => Math.abs(timeMs - turn.timeMs);
  return candidates
    .filter((candidate) => candidate.type === turn.type && gapMs(candidate) <= reachMs)
    .sort((first, second) => gapMs(first) - gapMs(second))[0];
}

/** The same high or low as these constants predict it. */
export function predictedPartner(
  harmonics: Harmonics,
  turn: TableTurn,
  reachMs = REACH_MS,
): TableTurn | undefined {
  const { events } = predictTides(harmonics, turn.timeMs - reachMs, turn.timeMs + reachMs);
  return partnerAmong(events, turn, reachMs);
}

/** How much later and higher the prediction is than the table. */
export function differenceBetween(predicted: TableTurn, table: TableTurn): Difference {
  return {
    minutes: (predicted.timeMs - table.timeMs) / MINUTE_MS,
    metres: predicted.height - table.height,
  };
}
