import { predictTides, type Harmonics } from "@/core/tides/engine";
import {
  differenceBetween,
  partnerAmong,
  REACH_HOURS,
  REACH_MS,
  type Difference,
  type TableTurn,
} from "@/core/tides/pairTurns";
import type { Span } from "@/core/time/span";
import { percentile } from "../../support/percentile";

/** Anything that predicts highs and lows. */
export type Model = (span: Span) => TableTurn[];

export function appModel(harmonics: Harmonics): Model {
  return ({ fromMs, toMs }) => predictTides(harmonics, fromMs, toMs).events;
}

/**
 * A model's miss at each true turn, where each run is some days' turns in order. A turn that the
 * model lacks counts as the whole reach out, and has no height to compare.
 */
export function missesOf(model: Model, runs: readonly TableTurn[][]) {
  const misses = runs
    .filter((run) => run.length > 0)
    .flatMap((run) => {
      const predicted = model(spanAround(run));
      return run.map((turn) => {
        const partner = partnerAmong(predicted, turn);
        return partner && differenceBetween(partner, turn);
      });
    });

  return {
    minutes: misses.map((miss) => miss?.minutes ?? REACH_HOURS * 60),
    metres: misses.flatMap((miss) => miss?.metres ?? []),
  };
}

/** The median size of a model's misses. */
export function typicalError(model: Model, runs: readonly TableTurn[][]): Difference {
  const { minutes, metres } = missesOf(model, runs);
  return {
    minutes: percentile(minutes.map(Math.abs), 50),
    metres: percentile(metres.map(Math.abs), 50),
  };
}

/** Where the partners of a run's turns can lie. */
export function spanAround(run: readonly TableTurn[]): Span {
  return { fromMs: run[0]!.timeMs - REACH_MS, toMs: run.at(-1)!.timeMs + REACH_MS };
}
