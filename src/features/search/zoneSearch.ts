import { nameArea } from "./areaNames";
import { parseOffset } from "./offsetText";
import type { Place } from "./place";
import generated from "./places.generated.json";
import { describeWhere } from "./placeText";
import { createSearch, prominenceOf, type Named, type Search } from "./rankedSearch";

/** A zone under the name that it was found by: its main city's, or a town's or a region's. */
export type ZoneMatch = {
  timeZone: string;
  name: string;
  where: string;
  /** Another name for the zone, where that explains the match: "CET" or "America/New_York". */
  alias?: string;
};

const MOST_PLACES = 20;

/** Finds zones by name, by place or by standard offset. A blank query lists them all, by city. */
export function createZoneSearch(searchPlaces: Search<Place>) {
  const zones = generated.zones.map(readZoneRow);
  const searchZones = createSearch(zones);

  function zonesIn(place: Place): string[] {
    if (place.kind === "station") return [];
    const towns = place.kind === "town" ? [place] : place.towns;
    return [...new Set(towns.map(({ zoneIndex }) => zones[zoneIndex]!.timeZone))];
  }

  function findByName(query: string, homeCountry: string | null): ZoneMatch[] {
    const byZone = searchZones(query, homeCountry);
    const ownRows = byZone.matches.map(({ item, alias, isWhole }) => ({
      ...describe(item),
      alias: alias === item.within.name ? undefined : alias,
      isWhole,
    }));
    const byPlace = searchPlaces(query, homeCountry);
    const placeRows = byPlace.matches.slice(0, MOST_PLACES).flatMap(({ item, isWhole }) =>
      zonesIn(item).map((timeZone) => ({
        ...describe({ ...item, timeZone }),
        alias: timeZone,
        isWhole,
      })),
    );

    // Guesses count only where neither search has anything better.
    const isGuess = byZone.isGuess && byPlace.isGuess;
    const listed = new Set<string>();
    return [
      ...(byZone.isGuess === isGuess ? ownRows : []),
      ...(byPlace.isGuess === isGuess ? placeRows : []),
    ]
      .sort((first, second) => Number(second.isWhole) - Number(first.isWhole))
      .filter(({ timeZone }) => !listed.has(timeZone) && listed.add(timeZone));
  }

  return (query: string, homeCountry: string | null): ZoneMatch[] => {
    if (query === "")
      return zones.map(describe).sort((first, second) => (first.name < second.name ? -1 : 1));

    const offset = parseOffset(query);
    if (offset === undefined) return findByName(query, homeCountry);
    return zones
      .filter(({ standardOffset }) => standardOffset === offset)
      .sort((first, second) => prominenceOf(second, homeCountry) - prominenceOf(first, homeCountry))
      .map(describe);
  };
}

// "America/New_York|US|32|-300|Eastern Time|EST|EDT".
function readZoneRow(row: string) {
  const [timeZone = "", countryCode = "", size, offset, ...otherNames] = row.split("|");
  const within = nameArea(countryCode);
  return {
    timeZone,
    name: timeZone.slice(timeZone.lastIndexOf("/") + 1).replaceAll("_", " "),
    aliases: [within.name, ...(within.aliases ?? []), ...otherNames, timeZone],
    within,
    countryCode,
    size: Number(size),
    standardOffset: Number(offset),
  };
}

function describe(place: Named & { timeZone: string }): ZoneMatch {
  return { timeZone: place.timeZone, name: place.name, where: describeWhere(place) };
}
