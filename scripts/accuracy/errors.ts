import type { Harmonics } from "@/core/tides/engine";
import type { TableEntry } from "@/features/editor/match/fitToTable";
import { matchTurns } from "@/features/editor/match/matchTurns";
import { percentile } from "../support/percentile";

/** How far out the prediction is at each official turn that it can be paired with. */
export function turnErrors(harmonics: Harmonics, official: readonly TableEntry[]) {
  const differences = matchTurns(harmonics, official).map(({ difference }) => difference);
  return {
    minutes: differences.map(({ minutes }) => Math.abs(minutes)),
    centimetres: differences.map(({ metres }) => Math.abs(metres) * 100),
  };
}

/** The median and the 95th percentile, as "7.8 / 21.6". */
export function formatSpread(errors: readonly number[]): string {
  return [50, 95].map((percent) => percentile(errors, percent).toFixed(1)).join(" / ");
}
