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
  /** Who made the data, and that it has been changed. */
  attribution: string;
  /** The addresses of the data and of its licence. */
  links: string[];
};

/** The bundled ports, in order. The cast restores the constituents' names, which JSON widens. */
export const SEEDS = generated.seeds as readonly Seed[];

const CHANGES = "Collected and edited by the Neaps tide database, and adapted for Ebbmark.";
const CC_BY = "creativecommons.org/licenses/by/4.0";

const creditsByPrefix = new Map<string, Credit>(
  Object.entries({
    noaa: {
      source: "NOAA",
      licence: "Public domain",
      attribution: `From the US National Oceanic and Atmospheric Administration. ${CHANGES}`,
      links: ["tidesandcurrents.noaa.gov"],
    },
    ticon: {
      source: "TICON-4",
      licence: "CC BY 4.0",
      attribution: `From “TICON-4: Tidal Constants based on GESLA-4 sea-level records”, by M. Hart-Davis, D. Dettmering and F. Seitz, published by SEANOE in 2025. ${CHANGES}`,
      links: ["doi.org/10.17882/109129", CC_BY],
    },
    kartverket: {
      source: "Kartverket",
      licence: "CC BY 4.0",
      attribution: `From the Hydrographic Service of Kartverket, the Norwegian Mapping Authority. ${CHANGES}`,
      links: ["kartverket.no", CC_BY],
    },
  }),
);

export const CREDITS: readonly Credit[] = [...creditsByPrefix.values()];

/** A station's id starts with its source, as in "noaa/9414290". */
export function creditFor(stationId: string | null): Credit | undefined {
  return creditsByPrefix.get(stationId?.split("/")[0] ?? "");
}
