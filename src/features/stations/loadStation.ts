import type { CatalogueStation } from "./station";

export type Catalogue = Pick<
  typeof import("./catalogue"),
  "findStation" | "findRetirement" | "formerly"
>;

/** Thousands of stations, which start-up should not pay to load. */
export function loadCatalogue(): Promise<Catalogue> {
  return import("./catalogue");
}

/** The station with this id, or the one that it has been merged into. */
export function currentStation(catalogue: Catalogue, id: string): CatalogueStation | undefined {
  const retirement = catalogue.findRetirement(id);
  return catalogue.findStation(retirement?.kind === "merged" ? retirement.stationId : id);
}

export async function loadStation(id: string): Promise<CatalogueStation | undefined> {
  return currentStation(await loadCatalogue(), id);
}
