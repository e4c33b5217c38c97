import type { Station as Gauge } from "@neaps/tide-database";
import { roundTo } from "@/core/text/numbers";
import { CONSTITUENT_NAMES, type Constituent } from "@/core/tides/engine";
import { roundConstituent } from "@/core/tides/harmonics";
import { standardOffset } from "@/core/time/zones";
import { markEstimated, type Station } from "@/features/ports/port";
import type { StationQuality } from "@/features/stations/station";

export type { Gauge };

type Naming = Pick<Station, "name" | "region" | "country">;

// Fixed, so that the output doesn't depend on the day of the build.
const OFFSET_YEAR = 2026;

const KM_PER_DEGREE = 111.2;

// Their phases follow local clocks, not Greenwich: beside neighbouring gauges, those of South
// Florida's water district run 5 hours early, and California's "cm" gauges 7.
const NETWORKS_ON_LOCAL_TIME = ["sfwmd", "cm"];

// Their longitudes are mistyped, which gives them the wrong zone and the wrong sunrise.
const MISPLACED = [
  "ticon/boat_cove-rbct-nzl-ttw",
  "ticon/fishing_rock-rfrt-nzl-ttw",
  "ticon/owenga-chit-nzl-ttw",
  "ticon/tubuai-113-fra-refmar",
];

/** Whether a gauge has tidal constants of its own that are sound and free to ship. */
export function isUsable(gauge: Gauge): boolean {
  return (
    gauge.kind === "tide" &&
    gauge.type === "reference" &&
    gauge.license.commercial_use &&
    gauge.quality?.accepted !== false &&
    !NETWORKS_ON_LOCAL_TIME.includes(networkOf(gauge)) &&
    !MISPLACED.includes(gauge.id) &&
    meanLevel(gauge) !== null &&
    constituentsOf(gauge).length > 0
  );
}

/** A gauge's record in the app's terms, rounded to the millimetre and a tenth of a degree. */
export function toStation(gauge: Gauge, naming: Naming): Station & { quality: StationQuality } {
  const z0 = meanLevel(gauge);
  const tzOffsetMin = standardOffset(gauge.timezone, OFFSET_YEAR);
  if (z0 === null || !gauge.chart_datum) throw new Error(`${gauge.id} has no known datum`);
  if (tzOffsetMin === null) throw new Error(`${gauge.id} has an unknown zone, ${gauge.timezone}`);

  return {
    stationId: gauge.id,
    ...naming,
    lat: roundTo(gauge.latitude, 4),
    lon: roundTo(gauge.longitude, 4),
    timeZone: isNautical(gauge.timezone) ? null : gauge.timezone,
    tzOffsetMin,
    datum: isFromTicon(gauge) ? markEstimated(gauge.chart_datum) : gauge.chart_datum,
    z0: roundTo(z0, 3),
    constituents: constituentsOf(gauge),
    quality: estimateQuality(gauge),
  };
}

export function isFromTicon({ id }: Gauge): boolean {
  return id.startsWith("ticon/");
}

/** TICON's ids end in the network that kept the record: "ticon/dover-dov-gbr-bodc". */
export function networkOf({ id }: Gauge): string {
  return id.slice(id.lastIndexOf("-") + 1);
}

export function isNautical(timeZone: string): boolean {
  return timeZone.startsWith("Etc/");
}

/** On a flat map, which is near enough for neighbours. */
export function kilometresBetween(first: Gauge, second: Gauge): number {
  const eastward =
    (second.longitude - first.longitude) * Math.cos((first.latitude * Math.PI) / 180);
  return Math.hypot(second.latitude - first.latitude, eastward) * KM_PER_DEGREE;
}

/** Mean sea level above the chart datum. */
function meanLevel({ datums, chart_datum = "" }: Gauge): number | null {
  const { MSL: seaLevel, [chart_datum]: chartDatum } = datums;
  return seaLevel === undefined || chartDatum === undefined ? null : seaLevel - chartDatum;
}

/** From the size of the constituents that the ten leave out, beside the size of the ten. */
function estimateQuality(gauge: Gauge): StationQuality {
  const sizeOf = (waves: { amplitude: number }[]) =>
    Math.hypot(...waves.map((wave) => wave.amplitude));
  const kept = sizeOf(constituentsOf(gauge));
  const leftOut = Math.sqrt(Math.max(0, sizeOf(gauge.harmonic_constituents) ** 2 - kept ** 2));
  const error = {
    minutes: Math.round(40 * Math.atan2(leftOut, kept)),
    metres: roundTo(leftOut / 2, 3),
  };
  return { method: "published", error, monthlyRange: roundTo(3 * kept, 3) };
}

function constituentsOf({ harmonic_constituents: published }: Gauge): Constituent[] {
  return CONSTITUENT_NAMES.map((name) => {
    const { amplitude = 0, phase = 0 } = published.find((row) => row.name === name) ?? {};
    return roundConstituent({ name, amplitude, phaseDeg: phase });
  }).filter(({ amplitude }) => amplitude > 0);
}
