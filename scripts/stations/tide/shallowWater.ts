import type { Station as Gauge } from "@neaps/tide-database";
import type { Harmonics } from "@/core/tides/engine";
import { fitHarmonics } from "@/core/tides/fit";
import type { TableTurn } from "@/core/tides/pairTurns";
import { percentile } from "../../support/percentile";
import { appModel, missesOf, typicalError } from "./errors";
import { sampleHeights } from "./fullAnalysis";

// Published constants can be checked against their source, so a fit has to earn its place.
const WORTHWHILE_MINUTES = 3;
// Where less of the error than this is a steady lead or lag, a fit only chases flat turns.
const STEADY_SHARE_OF_ERROR = 0.4;

// Against 1 for a point on the curve. There are four points to a turn, so the two weigh about the
// same in all. More weight on the slope buys minutes with centimetres.
const TURN_NOISE = { noise: 0.5, slopeNoise: 0.4 };

/**
 * In shallow water, M6 and its kin make the highs or lows early or late all year. The ten take up
 * much of that when fitted to the full turns as well as the curve. Null where it gains too little.
 */
export function refitShallowWater(
  gauge: Gauge,
  published: Harmonics,
  runs: readonly TableTurn[][],
): Harmonics | null {
  const lag = Math.max(steadyLag(published, runs, "high"), steadyLag(published, runs, "low"));
  if (lag <= WORTHWHILE_MINUTES) return null;
  const before = typicalError(appModel(published), runs);
  if (lag < STEADY_SHARE_OF_ERROR * before.minutes) return null;

  const { constituents } = fitHarmonics([
    ...runs.flat().map((turn) => ({ ...turn, ...TURN_NOISE })),
    ...sampleHeights(gauge, published.z0).map((point) => ({ ...point, noise: 1 })),
  ]);
  // Z0 stays the mean sea level that the gauge measured.
  const fitted = { z0: published.z0, constituents };
  const after = typicalError(appModel(fitted), runs);
  return before.minutes - after.minutes > WORTHWHILE_MINUTES ? fitted : null;
}

/** How many minutes early or late a typical turn of one type is. */
function steadyLag(
  harmonics: Harmonics,
  runs: readonly TableTurn[][],
  type: TableTurn["type"],
): number {
  const ofType = runs.map((run) => run.filter((turn) => turn.type === type));
  return Math.abs(percentile(missesOf(appModel(harmonics), ofType).minutes, 50));
}
