import { allStations, type Station as Gauge } from "@neaps/tide-database";
import { Refusal } from "@/core/failures";
import { roundTo } from "@/core/text/numbers";
import { CONSTITUENT_NAMES, hasTide, predictTides, type Harmonics } from "@/core/tides/engine";
import { fitHarmonics } from "@/core/tides/fit";
import { roundHarmonics } from "@/core/tides/harmonics";
import type { Turn } from "@/core/tides/pairTurns";
import type { StationQuality } from "@/features/stations/station";
import { chartDatum, listedDatum } from "./datum";
import { appModel, typicalError } from "./errors";
import { sampleHeights, sampleTurns } from "./fullAnalysis";
import { applyOffsets, fitToTurns } from "./subordinate";

type RatedHarmonics = Harmonics & { quality: StationQuality };

export type StationTide = RatedHarmonics & { datum: string };

// Published constants can be checked against their source, so a fit has to earn its place.
const WORTHWHILE_GAIN_MINUTES = 3;
const WORST_SUBORDINATE = { minutes: 30, metres: 0.3 };
const SAMPLE_MONTH = [Date.UTC(2027, 0, 1), Date.UTC(2027, 1, 1)] as const;

/**
 * A gauge's Z0, ten constants and datum, and how good they are. `asPublished` keeps the
 * database's own constants and datum. A gauge that can't be shipped is refused, with the reason.
 */
export function deriveTide(gauge: Gauge, { asPublished = false } = {}): StationTide {
  if (gauge.offsets) return subordinateTide(gauge.offsets);

  const { datum, z0 } = asPublished ? listedDatum(gauge) : chartDatum(gauge);
  const harmonics = roundHarmonics({ z0, constituents: publishedConstituents(gauge) });
  if (!hasTide(harmonics)) throw new Refusal("It has no tide.");

  const turns = sampleTurns(gauge, z0);
  const published = rate(harmonics, "published", turns);
  return { datum, ...(asPublished ? published : refitIfBetter(gauge, published, turns)) };
}

function publishedConstituents({ harmonic_constituents: published }: Gauge) {
  return CONSTITUENT_NAMES.map((name) => {
    const { amplitude = 0, phase = 0 } = published.find((row) => row.name === name) ?? {};
    return { name, amplitude, phaseDeg: phase };
  });
}

/**
 * In shallow water, M6 and its kin move every turn the same way. The ten can take up much of that
 * when they are fitted to the full turns as well as to the curve.
 */
function refitIfBetter(gauge: Gauge, published: RatedHarmonics, turns: Turn[][]): RatedHarmonics {
  const { minutes } = published.quality.error;
  if (minutes <= WORTHWHILE_GAIN_MINUTES) return published;

  const { constituents } = fitHarmonics([
    ...turns.flat().map(({ timeMs, height }) => ({ timeMs, height, noise: 1, isTurn: true })),
    ...sampleHeights(gauge, published.z0).map((point) => ({ ...point, noise: 2, isTurn: false })),
  ]);
  const fitted = rate({ z0: published.z0, constituents }, "fitted", turns);
  return minutes - fitted.quality.error.minutes > WORTHWHILE_GAIN_MINUTES ? fitted : published;
}

function subordinateTide(offsets: NonNullable<Gauge["offsets"]>): StationTide {
  const reference = allStations.find(({ id }) => id === offsets.reference)!;
  const { datum, z0 } = listedDatum(reference);
  const turns = sampleTurns(reference, z0).map((run) =>
    run.map((turn) => applyOffsets(turn, offsets)),
  );

  const fitted = rate(fitToTurns(turns), "subordinate", turns);
  const { minutes, metres } = fitted.quality.error;
  if (minutes > WORST_SUBORDINATE.minutes || metres > WORST_SUBORDINATE.metres) {
    throw new Refusal("Ten constituents can't follow NOAA's table for it.");
  }
  return { datum, ...fitted };
}

function rate(harmonics: Harmonics, method: StationQuality["method"], truth: Turn[][]) {
  const { minutes, metres } = typicalError(appModel(harmonics), truth);
  const { heights } = predictTides(harmonics, ...SAMPLE_MONTH).curve;
  const quality: StationQuality = {
    method,
    error: { minutes: roundTo(minutes, 1), metres: roundTo(metres, 3) },
    monthlyRange: roundTo(Math.max(...heights) - Math.min(...heights), 3),
  };
  return { ...harmonics, quality };
}
