import { roundTo } from "@/core/text/numbers";
import { standardOffset } from "@/core/time/zones";
import type { CatalogueStation } from "@/features/stations/station";
import type { Decisions } from "./decisions";
import { isNautical, type Gauge } from "./gauges";
import { nameGauge, type Naming } from "./naming/names";
import { placeOf } from "./places";
import type { StationTide } from "./tide/computeTide";

/** A station on its way into the catalogue, with the record that it came from. */
export type Candidate = CatalogueStation & Naming & { gauge: Gauge };

// Fixed, so that the output doesn't depend on the day of the build.
const OFFSET_YEAR = 2027;

const US_AND_TERRITORIES = ["US", "AS", "GU", "MP", "PR", "VI"];

/** NOAA measures from MLLW everywhere, though other countries' charts don't. */
export function isNoaaAbroad({ stationId, countryCode }: Candidate): boolean {
  return stationId.startsWith("noaa/") && !US_AND_TERRITORIES.includes(countryCode);
}

export function correctGauge(gauge: Gauge, { corrections }: Decisions): Gauge {
  const { latitude, longitude, timezone, region } = { ...gauge, ...corrections[gauge.id] };
  return { ...gauge, latitude, longitude, timezone, region };
}

export function namingOf(gauge: Gauge, { corrections, names }: Decisions): Naming {
  return nameGauge(gauge, corrections[gauge.id]?.name ?? names[gauge.name]);
}

export function toCandidate(gauge: Gauge, tide: StationTide, decisions: Decisions): Candidate {
  const tzOffsetMin = standardOffset(gauge.timezone, OFFSET_YEAR);
  if (tzOffsetMin === null) throw new Error(`${gauge.id} has an unknown zone, ${gauge.timezone}`);

  return {
    stationId: gauge.id,
    ...namingOf(gauge, decisions),
    ...placeOf(gauge),
    lat: roundTo(gauge.latitude, 4),
    lon: roundTo(gauge.longitude, 4),
    timeZone: isNautical(gauge) ? null : gauge.timezone,
    tzOffsetMin,
    ...tide,
    gauge,
  };
}
