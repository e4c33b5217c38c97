import { distanceKm } from "@/core/geo";
import { readGazetteer } from "./gazetteer";
import { findAround, findNearest } from "./nearby";
import { parsePosition } from "./parsePosition";
import type { Found, Place, StationPlace, TypedPosition } from "./place";
import { createSearch } from "./rankedSearch";

// This module reads every station and town as it loads, so screens import it only when it's needed.
export { findStation, STATION_COUNT } from "@/features/stations/catalogue";

const MOST_ROWS = 50;
const NEAREST_COUNT = 3;

/** A station this close to a town counts as the town's, and its county's. */
const LOCAL_KM = 10;

/** The first rows of a list, and how many there are in all. */
export type Shortlist<Kind extends Place = Place> = { rows: Found<Kind>[]; total: number };

/** A town, an area or a position, with its stations. */
export type Opened = Shortlist<StationPlace> & { place: Place | TypedPosition };

type Answer = {
  opened: Opened | undefined;
  others: Shortlist;
  /** Nothing matched as typed, and these are one typo away. */
  isGuess: boolean;
};

const { towns, stations, areas } = readGazetteer();

export const searchNames = createSearch([...towns, ...stations, ...areas]);

/** Opens the `chosen` match, or else the best one where that hides no rival. */
export function findPlaces(query: string, homeCountry: string | null, chosen?: Place): Answer {
  const position = parsePosition(query);
  if (position) {
    return { opened: open({ kind: "position", ...position }), others: shorten([]), isGuess: false };
  }

  const { matches, isGuess } = searchNames(query, homeCountry);
  const best = matches[0]?.item;
  // An area's long list would push a namesake out of sight.
  const opensBest = best?.kind === "town" || (best?.kind === "area" && !matches[1]?.isWhole);
  const place = chosen ?? (opensBest ? best : undefined);
  const opened = place && open(place);

  const shown = new Set([place, ...(opened?.rows ?? []).map((row) => row.place)]);
  const others = matches.filter(({ item }) => !shown.has(item));
  const rows = preferStations(
    others.slice(0, MOST_ROWS).map(({ item, alias }) => ({ place: item, alias })),
  );
  const total = rows.length + Math.max(others.length - MOST_ROWS, 0);
  return { opened, others: { rows, total }, isGuess };
}

function open(place: Place | TypedPosition): Opened {
  return { place, ...shorten(stationsFor(place)) };
}

function stationsFor(place: Place | TypedPosition): Found<StationPlace>[] {
  if (place.kind !== "area") return findNearest(stations, place, NEAREST_COUNT);

  const local =
    place.stations.length > 0 ? place.stations : findAround(stations, place.towns, LOCAL_KM);
  if (local.length > 0) return local.map((station) => ({ place: station }));
  return stationsFor(
    place.towns.reduce((largest, town) => (town.size > largest.size ? town : largest)),
  );
}

function shorten<Kind extends Place>(rows: Found<Kind>[]): Shortlist<Kind> {
  return { rows: rows.slice(0, MOST_ROWS), total: rows.length };
}

/** Where a town has a station of its own name, the station alone is listed, in the town's rank. */
function preferStations(rows: Found[]): Found[] {
  const stationRowOf = ({ place: town }: Found) =>
    rows.find(
      ({ place }) =>
        town.kind === "town" &&
        place.kind === "station" &&
        place.name === town.name &&
        distanceKm(town, place) < LOCAL_KM,
    );
  return [...new Set(rows.map((row) => stationRowOf(row) ?? row))];
}
