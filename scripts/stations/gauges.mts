import type { Station as Gauge } from "@neaps/tide-database";
import { markEstimated } from "@/ports/datum";
import type { Station } from "@/ports/port";
import { roundTo } from "@/text/numbers";
import { CONSTITUENT_NAMES, wrapDegrees, type Constituent } from "@/tides/engine";
import { standardOffset } from "@/time/zones";

export type Naming = Pick<Station, "name" | "region" | "country">;

// Fixed, so that the output doesn't depend on the day of the build.
const OFFSET_YEAR = 2026;

/** A gauge's record in the app's terms, rounded to the millimetre and a tenth of a degree. */
export function toStation(gauge: Gauge, naming: Naming): Station {
  const z0 = meanLevel(gauge);
  const tzOffsetMin = standardOffset(gauge.timezone, OFFSET_YEAR);
  if (z0 === null || !gauge.chart_datum) throw new Error(`${gauge.id} has no known datum`);
  if (tzOffsetMin === null) throw new Error(`${gauge.id} has an unknown zone, ${gauge.timezone}`);

  return {
    stationId: gauge.id,
    ...naming,
    lat: roundTo(gauge.latitude, 4),
    lon: roundTo(gauge.longitude, 4),
    timeZone: gauge.timezone,
    tzOffsetMin,
    datum: gauge.id.startsWith("ticon/") ? markEstimated(gauge.chart_datum) : gauge.chart_datum,
    z0: roundTo(z0, 3),
    constituents: constituentsOf(gauge),
  };
}

/** Mean sea level above the chart datum. */
function meanLevel({ datums, chart_datum = "" }: Gauge): number | null {
  const { MSL: seaLevel, [chart_datum]: chartDatum } = datums;
  return seaLevel === undefined || chartDatum === undefined ? null : seaLevel - chartDatum;
}

function constituentsOf({ harmonic_constituents: published }: Gauge): Constituent[] {
  return CONSTITUENT_NAMES.map((name) => {
    const { amplitude = 0, phase = 0 } = published.find((row) => row.name === name) ?? {};
    // Rounding can carry a phase up to 360.
    const phaseDeg = roundTo(wrapDegrees(phase), 1) % 360;
    return { name, amplitude: roundTo(amplitude, 3), phaseDeg };
  }).filter(({ amplitude }) => amplitude > 0);
}
