import { nameArea } from "./areaNames";
import { searchNames } from "./findPlaces";
import { parseOffset } from "./offsetText";
import generated from "./places.generated.json";
import { describeWhere } from "./placeText";
import { createSearch, prominenceOf, type Match, type Named } from "./rankedSearch";

/** A zone under the name that it was found by: its main city's, or a town's or a region's. */
export type ZoneMatch = {
  timeZone: string;
  name: string;
  where: string;
  /** Another name for the zone, where that explains the match: "CET" or "America/New_York". */
  alias?: string;
};

const MOST_PLACES = 20;

const zones = generated.zones.map((row) => {
  const [timeZone = "", countryCode = "", size, offset, ...otherNames] = row.split("|");
  const within = nameArea(countryCode);
  const name = timeZone.slice(timeZone.lastIndexOf("/") + 1).replaceAll("_", " ");
  const aliases = [within.name, ...(within.aliases ?? []), ...otherNames, timeZone];
  return {
    timeZone,
    name,
    aliases,
    within,
    countryCode,
    size: Number(size),
    standardOffset: Number(offset),
  };
});

const searchZoneNames = createSearch(zones);

const zonesByCity = zones
  .map((zone) => describe(zone, zone.timeZone))
  .sort((first, second) => (first.name < second.name ? -1 : 1));

/** Zones by name, by place or by standard offset. A blank query lists them all. */
export function searchZones(query: string, homeCountry: string | null): ZoneMatch[] {
  if (query === "") return zonesByCity;
  const offset = parseOffset(query);
  if (offset === undefined) return searchByName(query, homeCountry);

  return zones
    .filter(({ standardOffset }) => standardOffset === offset)
    .sort((first, second) => prominenceOf(second, homeCountry) - prominenceOf(first, homeCountry))
    .map((zone) => describe(zone, zone.timeZone));
}

function searchByName(query: string, homeCountry: string | null): ZoneMatch[] {
  const byZone = searchZoneNames(query, homeCountry);
  const byPlace = searchNames(query, homeCountry);
  const isGuess = byZone.isGuess && byPlace.isGuess;
  const keep = <Item>(result: { matches: Match<Item>[]; isGuess: boolean }) =>
    result.isGuess === isGuess ? result.matches : [];

  const ownRows = keep(byZone).map(({ item, alias, isWhole }) => ({
    ...describe(item, item.timeZone),
    alias: alias === item.within.name ? undefined : alias,
    isWhole,
  }));
  const placeRows = keep(byPlace)
    .slice(0, MOST_PLACES)
    .flatMap(({ item, isWhole }) => {
      if (item.kind === "station") return [];
      const towns = item.kind === "town" ? [item] : item.towns;
      const timeZones = new Set(towns.map(({ zoneIndex }) => zones[zoneIndex]!.timeZone));
      return [...timeZones].map((timeZone) => ({
        ...describe(item, timeZone),
        alias: timeZone,
        isWhole,
      }));
    });

  const listed = new Set<string>();
  return [...ownRows, ...placeRows]
    .sort((first, second) => Number(second.isWhole) - Number(first.isWhole))
    .filter(({ timeZone }) => !listed.has(timeZone) && listed.add(timeZone));
}

function describe(place: Named, timeZone: string): ZoneMatch {
  return { timeZone, name: place.name, where: describeWhere(place) };
}
