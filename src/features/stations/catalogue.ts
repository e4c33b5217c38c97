import type { Station } from "@/features/ports/port";
import { createSearch } from "@/features/search/placeSearch";
import generated from "./catalogue.generated.json";
import { findRow, readHarmonics, readHeading, readPosition, type Area } from "./stationRow";

/** No two stations have both the same name and the same place. */
export type StationMatch = Pick<Station, "stationId" | "name" | "lat" | "lon" | "datum"> & {
  /** "England, United Kingdom". */
  place: string;
};

const MATCH_LIMIT = 50;

const { rows, areas }: { rows: string[]; areas: Area[] } = generated;
const places = areas.map(({ region, country }) => (region ? `${region}, ${country}` : country));

const searchRows = createSearch(rows, (row) => {
  const { name, aliases, areaIndex } = readHeading(row);
  return { name, place: places[areaIndex]!, aliases: [aliases, areas[areaIndex]!.aliases] };
});

export const STATION_COUNT = rows.length;

/** The best matches by name, region or country, best first. A blank query has none. */
export function searchStations(query: string): StationMatch[] {
  return (searchRows(query, MATCH_LIMIT) ?? []).map((row) => {
    const { stationId, name, areaIndex } = readHeading(row);
    const { datum } = areas[areaIndex]!;
    return { stationId, name, place: places[areaIndex]!, datum, ...readPosition(row) };
  });
}

export function stationById(stationId: string): Station {
  const row = findRow(rows, stationId);
  if (!row) throw new Error(`The catalogue has no station ${stationId}`);

  const { name, areaIndex } = readHeading(row);
  const { aliases, ...area } = areas[areaIndex]!;
  return { stationId, name, ...area, ...readPosition(row), ...readHarmonics(row) };
}
