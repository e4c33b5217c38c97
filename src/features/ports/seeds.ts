import type { StationQuality } from "@/features/stations/station";
import type { Station } from "./port";
import generated from "./seeds.generated.json";

export type Seed = Station & {
  seedKey: string;
  /** The station's name in the catalogue. */
  gaugeName: string;
  quality: StationQuality;
};

export type Credit = {
  /** A short name, such as "NOAA". */
  source: string;
  licence: string;
  /** The whole notice that the licence asks for. */
  attribution: string;
};

/** The bundled ports, in order. The cast restores the constituents' names, which JSON widens. */
export const SEEDS = generated.seeds as readonly Seed[];

const creditsByPrefix = new Map<string, Credit>(Object.entries(generated.credits));

export const CREDITS: readonly Credit[] = [...creditsByPrefix.values()];

/** A station's id starts with its source, as in "noaa/9414290". */
export function creditFor(stationId: string | null): Credit | undefined {
  return creditsByPrefix.get(stationId?.split("/")[0] ?? "");
}
