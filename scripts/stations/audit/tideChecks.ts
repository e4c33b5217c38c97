import { distanceKm } from "@/core/geo";
import { ASTRONOMY, wrapDegrees } from "@/core/tides/engine";
import { isNoaaAbroad, type Candidate } from "../candidates";
import { isFromTicon } from "../gauges";
import { nearby } from "../nearby";

/** Says how a station's tide differs from another's, if by more than `slack` times the usual. */
type Comparison = (station: Candidate, other: Candidate, slack: number) => string | undefined;

const NEIGHBOUR_KM = 30;
// What two records of one harbour may differ by.
const TOLERANCE = { minutes: 40, rangeShare: 0.25, rangeMetres: 0.3, datumMetres: 0.3 };
// Tides part with distance, so each tolerance is granted again for every stretch of this length.
const SLACK_KM = 5;
// An agency checks its own stations, and sets them close together just where the tide changes
// fastest, as on each side of an inlet.
const AGENCY_SLACK = 3;
// How far a month's lowest tide may stay above a low-water datum.
const LOW_WATER = { metres: 0.45, rangeShare: 0.12 };
// A tide that moves less than this in a month has no time to speak of.
const TIMED_RANGE_M = 0.3;

const compareTime: Comparison = (station, other, slack) => {
  if (Math.min(rangeOf(station), rangeOf(other)) < TIMED_RANGE_M) return undefined;
  const minutes = lagMinutes(station, other);
  if (Math.abs(minutes) <= TOLERANCE.minutes * slack * trustIn(station)) return undefined;
  return `${Math.abs(minutes).toFixed(0)} min ${minutes > 0 ? "after" : "before"}`;
};

const compareRange: Comparison = (station, other, slack) => {
  const [range, otherRange] = [rangeOf(station), rangeOf(other)];
  const usual = TOLERANCE.rangeMetres + TOLERANCE.rangeShare * Math.min(range, otherRange);
  if (Math.abs(range - otherRange) <= usual * slack * trustIn(station)) return undefined;
  return `${range.toFixed(1)} m in a month, against ${otherRange.toFixed(1)} m at`;
};

const compareDatum: Comparison = (station, other, slack) => {
  // Each country charts to a datum of its own.
  if (station.country !== other.country || isNoaaAbroad(station) !== isNoaaAbroad(other))
    return undefined;
  // A datum lies near low water, so a greater tide explains a greater Z0, by up to half its range.
  const explained = (rangeOf(station) - rangeOf(other)) / 2;
  const gap = station.z0 - other.z0;
  const unexplained = Math.abs(gap - explained / 2) - Math.abs(explained / 2);
  if (unexplained <= TOLERANCE.datumMetres * Math.sqrt(slack)) return undefined;
  return `Z0 ${station.z0.toFixed(2)} m, against ${other.z0.toFixed(2)} m at`;
};

const COMPARISONS = Object.entries({ time: compareTime, range: compareRange, datum: compareDatum });

export function tidesAgree(station: Candidate, other: Candidate): boolean {
  return COMPARISONS.every(([, compare]) => !compare(station, other, 1));
}

/** By check, how a station differs from its nearest neighbours, where none of them bears it out. */
export function checkTide(station: Candidate, stations: readonly Candidate[]) {
  const around = nearby(station, stations, NEIGHBOUR_KM);
  const kmTo = (other: Candidate) => distanceKm(station, other);
  const nearest = around.filter((other) => kmTo(other) <= 2 * kmTo(around[0]!) + SLACK_KM);

  const findings: Record<string, string> = {};
  for (const [check, compare] of COMPARISONS) {
    const differences = nearest.map((other) => compare(station, other, 1 + kmTo(other) / SLACK_KM));
    if (nearest[0] && differences.every(Boolean)) {
      const { name } = nearest[0];
      findings[check] = `${differences[0]} ${name}, ${kmTo(nearest[0]).toFixed(1)} km away`;
    }
  }
  return findings;
}

/** A datum that is worked out from the tide, as a chart's need not be, lies near low water. */
export function checkLowWater({ datum, z0, quality }: Candidate): string | undefined {
  const lowest = z0 - quality.monthlyRange / 2;
  const allowed = LOW_WATER.metres + LOW_WATER.rangeShare * quality.monthlyRange;
  if (lowest <= allowed || datum.startsWith("chart datum")) return undefined;
  return `its lowest tides stay about ${lowest.toFixed(1)} m above ${datum}`;
}

/** By the station's greatest constituent. */
function lagMinutes({ constituents }: Candidate, other: Candidate): number {
  const wave = constituents.reduce((best, next) => (next.amplitude > best.amplitude ? next : best));
  const otherPhase = other.constituents.find(({ name }) => name === wave.name)?.phaseDeg ?? 0;
  const lagDeg = wrapDegrees(wave.phaseDeg - otherPhase + 180) - 180;
  return (60 * lagDeg) / ASTRONOMY[wave.name].speedDegPerHour;
}

function rangeOf({ quality }: Candidate): number {
  return quality.monthlyRange;
}

function trustIn({ gauge }: Candidate): number {
  return isFromTicon(gauge) ? 1 : AGENCY_SLACK;
}
