import type { TableTurn } from "@/core/tides/pairTurns";
import { DAY_MS } from "@/core/time/span";
import { mean } from "@/features/editor/match/outcome";
import { missesOf, type Model } from "../stations/tide/errors";
import { groupsOf } from "../support/groupsOf";
import { percentile } from "../support/percentile";

type TypicalError = { minutes: number; centimetres: number };

/** How far out a model is at each official turn, and how high it reads on average. */
export function turnErrors(model: Model, official: readonly TableTurn[]) {
  const weeks = groupsOf(official, ({ timeMs }) => Math.floor(timeMs / (7 * DAY_MS)));
  const { minutes, metres } = missesOf(model, [...weeks.values()]);
  return {
    minutes: minutes.map(Math.abs),
    centimetres: metres.map((miss) => Math.abs(miss) * 100),
    biasCentimetres: mean(metres) * 100,
  };
}

export function medianError(errors: Record<keyof TypicalError, number[]>): TypicalError {
  return {
    minutes: percentile(errors.minutes, 50),
    centimetres: percentile(errors.centimetres, 50),
  };
}

/** The median of some places' or some fits' own errors. */
export function medianOver(errors: readonly TypicalError[]): TypicalError {
  return medianError({
    minutes: errors.map(({ minutes }) => minutes),
    centimetres: errors.map(({ centimetres }) => centimetres).filter(Number.isFinite),
  });
}

export function isWithinTarget(error: TypicalError, target: TypicalError): boolean {
  return error.minutes <= target.minutes && error.centimetres <= target.centimetres;
}

/** "7.8 min, 5.0 cm". A height that couldn't be compared is NaN, and is left off. */
export function formatError({ minutes, centimetres }: TypicalError): string {
  const height = Number.isNaN(centimetres) ? "" : `, ${centimetres.toFixed(1)} cm`;
  return `${minutes.toFixed(1)} min${height}`;
}

/** The median and the 95th percentile, as "7.8 / 21.6". */
export function formatSpread(errors: readonly number[]): string {
  return [50, 95].map((percent) => percentile(errors, percent).toFixed(1)).join(" / ");
}
