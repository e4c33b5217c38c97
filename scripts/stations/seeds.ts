import type { Credit, Seed } from "@/features/ports/seeds";
import { toStation, type Gauge } from "./gauges";

const BUNDLED = [
  ["san-francisco", "San Francisco", "California", "noaa/9414290"],
  ["boston", "Boston", "Massachusetts", "noaa/8443970"],
  ["seattle", "Seattle", "Washington", "noaa/9447130"],
  ["honolulu", "Honolulu", "Hawaii", "noaa/1612340"],
  ["key-west", "Key West", "Florida", "noaa/8724580"],
  ["pensacola", "Pensacola", "Florida", "noaa/8729840"],
  ["tokyo", "Tokyo", "Japan", "ticon/tokyo-ma15-jpn-jodc_jma"],
  ["gold-coast", "Gold Coast", "Queensland", "ticon/gold_coast_southport-60051-aus-bom"],
] as const;

/** By the prefix of their stations' ids. */
const SOURCES = {
  noaa: { source: "NOAA", licence: "Public domain" },
  ticon: { source: "TICON-4", licence: "CC BY 4.0" },
  kartverket: { source: "Kartverket", licence: "CC BY 4.0" },
};

export function buildSeeds(gauges: readonly Gauge[]): Seed[] {
  return BUNDLED.map(([seedKey, name, region, stationId]) => {
    const gauge = gauges.find(({ id }) => id === stationId);
    if (!gauge) throw new Error(`The database has no usable station ${stationId} for ${name}`);
    return {
      seedKey,
      gaugeName: gauge.name,
      ...toStation(gauge, { name, region, country: gauge.country }),
    };
  });
}

export function buildCredits(gauges: readonly Gauge[]): Record<string, Credit> {
  return Object.fromEntries(
    Object.entries(SOURCES).map(([prefix, source]) => [
      prefix,
      { ...source, attribution: sharedAttribution(gauges, prefix) },
    ]),
  );
}

function sharedAttribution(gauges: readonly Gauge[], prefix: string): string {
  const [attribution, ...others] = new Set(
    gauges.filter(({ id }) => id.startsWith(`${prefix}/`)).map((gauge) => gauge.attribution),
  );
  if (!attribution || others.length > 0) {
    throw new Error(`The ${prefix} stations don't share one attribution`);
  }
  return attribution;
}
