import type { Station as Gauge } from "@neaps/tide-database";
import { Refusal } from "@/core/failures";
import { roundTo } from "@/core/text/numbers";
import { CONSTITUENT_NAMES, hasTide, predictTides, type Harmonics } from "@/core/tides/engine";
import { roundHarmonics } from "@/core/tides/harmonics";
import type { TableTurn } from "@/core/tides/pairTurns";
import type { StationQuality } from "@/features/stations/station";
import { chartDatum, listedDatum } from "./datum";
import { appModel, typicalError } from "./errors";
import { sampleTurns } from "./fullAnalysis";
import { refitShallowWater } from "./shallowWater";
import { applyOffsets, fitToTurns, inventsTurns, type Offsets } from "./subordinate";

export type StationTide = Harmonics & { datum: string; quality: StationQuality };

const WORST_SUBORDINATE = { minutes: 30, metres: 0.3 };
const SAMPLE_MONTH = [Date.UTC(2027, 0, 1), Date.UTC(2027, 1, 1)] as const;

export function computeTide(gauge: Gauge, asPublished: boolean): StationTide {
  const { datum, z0 } = asPublished ? listedDatum(gauge) : chartDatum(gauge);
  const published = roundHarmonics({ z0, constituents: publishedConstituents(gauge) });
  if (!hasTide(published)) throw new Refusal("It has no tide.");

  // A subordinate station's record holds its reference station's constituents and datums.
  const turns = sampleTurns(gauge, z0);
  if (gauge.offsets) return { datum, ...subordinateTide(turns, gauge.offsets) };

  const fitted = asPublished ? null : refitShallowWater(gauge, published, turns);
  return { datum, ...rate(fitted ?? published, fitted ? "fitted" : "published", turns) };
}

function publishedConstituents({ harmonic_constituents: published }: Gauge) {
  return CONSTITUENT_NAMES.map((name) => {
    const { amplitude = 0, phase = 0 } = published.find((row) => row.name === name) ?? {};
    return { name, amplitude, phaseDeg: phase };
  });
}

function subordinateTide(referenceTurns: TableTurn[][], offsets: Offsets) {
  const turns = referenceTurns.map((run) => run.map((turn) => applyOffsets(turn, offsets)));
  const fitted = rate(fitToTurns(turns), "subordinate", turns);
  const { minutes, metres } = fitted.quality.error;
  const isFarOut = minutes > WORST_SUBORDINATE.minutes || metres > WORST_SUBORDINATE.metres;
  if (isFarOut || inventsTurns(fitted, turns)) {
    throw new Refusal("Ten constituents can't follow NOAA's table for it.");
  }
  return fitted;
}

function rate(harmonics: Harmonics, method: StationQuality["method"], truth: TableTurn[][]) {
  const { minutes, metres } = typicalError(appModel(harmonics), truth);
  const { heights } = predictTides(harmonics, ...SAMPLE_MONTH).curve;
  const quality: StationQuality = {
    method,
    error: { minutes: roundTo(minutes, 1), metres: roundTo(metres, 3) },
    monthlyRange: roundTo(Math.max(...heights) - Math.min(...heights), 3),
  };
  return { ...harmonics, quality };
}
