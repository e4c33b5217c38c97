import generated from "./catalogue.generated.json";
import type { CatalogueStation, FormerFields, ListedStation, Retirement } from "./station";
import { readListing, readStation, SEPARATOR, type Area } from "./stationRow";

// Home loads this for one look-up, so nothing is indexed: a scan takes Hermes half a millisecond.
const { rows, areas }: { rows: string[]; areas: Area[] } = generated;
const former: Record<string, FormerFields[]> = generated.former;
// The cast restores each one's kind, which JSON widens.
const retired = generated.retired as Record<string, Retirement>;

/** Every station, by name. Each call reads the whole catalogue, so keep the result. */
export function listStations(): ListedStation[] {
  return rows.map((row) => readListing(row, areas));
}

export function findStation(stationId: string): CatalogueStation | undefined {
  const start = stationId + SEPARATOR;
  const row = rows.find((candidate) => candidate.startsWith(start));
  return row ? readStation(row, areas) : undefined;
}

/** Every id that a release has had is either a station's or retired. */
export function findRetirement(stationId: string): Retirement | undefined {
  return Object.hasOwn(retired, stationId) ? retired[stationId] : undefined;
}

/** For a merged id, the fields are compared with those of the station that it was merged into. */
export function formerly(stationId: string): FormerFields[] {
  return Object.hasOwn(former, stationId) ? former[stationId]! : [];
}
