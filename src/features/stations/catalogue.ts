import generated from "./catalogue.generated.json";
import type { CatalogueStation, FormerFields, ListedStation, Retirement } from "./station";
import { readId, readListing, readStation, type Area } from "./stationRow";

const { rows, areas }: { rows: string[]; areas: Area[] } = generated;
const former = new Map<string, FormerFields[]>(Object.entries(generated.former));
// The cast restores each one's kind, which JSON widens.
const retired = new Map(Object.entries(generated.retired as Record<string, Retirement>));

const rowsById = new Map<string, string>();
for (const row of rows) rowsById.set(readId(row), row);

export const STATION_COUNT = rows.length;

/** Every station, by name. Each call reads the whole catalogue, so keep the result. */
export function listStations(): ListedStation[] {
  return rows.map((row) => readListing(row, areas));
}

export function findStation(stationId: string): CatalogueStation | undefined {
  const row = rowsById.get(stationId);
  return row ? readStation(row, areas) : undefined;
}

/** Every id that a release has had is either a station's or retired. */
export function findRetirement(stationId: string): Retirement | undefined {
  return retired.get(stationId);
}

/** For a merged id, the fields are compared with those of the station that it was merged into. */
export function formerly(stationId: string): FormerFields[] {
  return former.get(stationId) ?? [];
}
