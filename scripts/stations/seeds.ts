import type { Seed } from "@/features/ports/seeds";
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
