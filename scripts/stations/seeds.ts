import type { Seed } from "@/features/ports/seeds";
import type { CatalogueStation } from "@/features/stations/station";
import type { Gauge } from "./gauges";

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

export function isBundled({ id }: Gauge): boolean {
  return BUNDLED.some(([, , , stationId]) => stationId === id);
}

export function buildSeeds(stations: readonly CatalogueStation[]): Seed[] {
  return BUNDLED.map(([seedKey, name, region, id]) => {
    const station = stations.find(({ stationId }) => stationId === id);
    if (!station) throw new Error(`The catalogue has no station ${id} for ${name}`);

    const { aliases, countryCode, ...fields } = station;
    return { seedKey, ...fields, name, region, gaugeName: station.name };
  });
}
