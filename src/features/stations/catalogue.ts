import { createSearch } from "@/features/search/placeSearch";
import generated from "./catalogue.generated.json";
import type { CatalogueStation, FormerFields, ListedStation, Retirement } from "./station";
import { readArea, readListing, readStation, SEPARATOR, type Area } from "./stationRow";

const { rows, areas }: { rows: string[]; areas: Area[] } = generated;
const merged = new Map<string, string>(Object.entries(generated.merged));
const withdrawn = new Map<string, string>(Object.entries(generated.withdrawn));
const former = new Map<string, FormerFields[]>(Object.entries(generated.former));

export const STATION_COUNT = rows.length;

/** Every station, by name. Each call reads the whole catalogue, so keep the result. */
export function listStations(): ListedStation[] {
  return rows.map((row) => readListing(row, areas));
}

export function findStation(stationId: string): CatalogueStation | undefined {
  const start = stationId + SEPARATOR;
  const row = rows.find((candidate) => candidate.startsWith(start));
  return row ? readStation(row, areas) : undefined;
}

/** Every id that a release has had is either a station or retired. */
export function findRetirement(stationId: string): Retirement | undefined {
  const survivorId = merged.get(stationId);
  if (survivorId) return { kind: "merged", stationId: survivorId };

  const reason = withdrawn.get(stationId);
  return reason ? { kind: "withdrawn", reason } : undefined;
}

export function formerly(stationId: string): FormerFields[] {
  return former.get(stationId) ?? [];
}

const placeOf = ({ region, country }: ListedStation) =>
  region ? `${region}, ${country}` : country;
let searchRows: ReturnType<typeof createSearch<string>> | undefined;

/** The best matches by name, region or country, best first. A blank query has none. */
export function searchStations(query: string) {
  searchRows ??= createSearch(rows, (row) => {
    const listed = readListing(row, areas);
    const aliases = [...listed.aliases, readArea(row, areas).codes];
    return { name: listed.name, place: placeOf(listed), aliases };
  });
  return (searchRows(query, 50) ?? []).map((row) => {
    const station = readStation(row, areas);
    const { stationId, name, datum, lat, lon } = station;
    return { stationId, name, place: placeOf(station), datum, lat, lon };
  });
}

export function stationById(stationId: string): CatalogueStation {
  const station = findStation(stationId);
  if (!station) throw new Error(`The catalogue has no station ${stationId}`);
  return station;
}
