import type { ListedStation } from "@/features/stations/station";
import { readGazetteer } from "./gazetteer";
import { isCloserThan, LOCAL_KM, stationsFor } from "./nearby";
import { parsePosition } from "./parsePosition";
import type { Answer, Found, Opened, Place, Shortlist } from "./place";
import { createSearch } from "./rankedSearch";
import { createZoneSearch } from "./zoneSearch";

const MOST_ROWS = 50;

/** Reads and indexes every town and station, so keep the result. */
export function createFinder(listed: readonly ListedStation[]) {
  const { towns, stations, areas } = readGazetteer(listed);
  const searchNames = createSearch<Place>([...towns, ...stations, ...areas]);
  const open = (place: Opened["place"]) => ({ place, ...shorten(stationsFor(place, stations)) });

  /** Opens the `chosen` match, or else the best one where that hides no rival. */
  function findPlaces(query: string, homeCountry: string | null, chosen?: Place): Answer {
    const position = parsePosition(query);
    if (position) {
      return {
        opened: open({ kind: "position", ...position }),
        others: shorten([]),
        isGuess: false,
      };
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

  let searchZones: ReturnType<typeof createZoneSearch> | undefined;
  const findZones = (query: string, homeCountry: string | null) =>
    (searchZones ??= createZoneSearch(searchNames))(query, homeCountry);

  return { findPlaces, findZones };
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
        isCloserThan(LOCAL_KM, town, place),
    );
  return [...new Set(rows.map((row) => stationRowOf(row) ?? row))];
}
