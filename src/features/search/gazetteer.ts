import { foldText } from "@/core/text/foldText";
import type { ListedStation } from "@/features/stations/station";
import { nameArea } from "./areaNames";
import type { Area, StationPlace, Town } from "./place";
import generated from "./places.generated.json";
import { readTownRow } from "./townRow";

/** Every station and town, and the counties, regions and countries that hold them. */
export function readGazetteer(listed: readonly ListedStation[]) {
  const areas = new Map<string, Area>();

  // The towns have "Yucatán" where the stations have "Yucatan", so an area is also filed folded.
  function areaAt(countryCode: string, region = "", county = ""): Area {
    const path = `${countryCode}|${region}|${county}`;
    if (!areas.has(path)) {
      const foldedPath = `${countryCode}|${foldText(region)}|${county}`;
      const area = areas.get(foldedPath) ?? createArea(countryCode, region, county);
      areas.set(path, area).set(foldedPath, area);
    }
    return areas.get(path)!;
  }

  function createArea(countryCode: string, region: string, county: string): Area {
    const part = county || region || undefined;
    const within = part ? areaAt(countryCode, county && region) : undefined;
    return { ...nameArea(countryCode, part), kind: "area", within, stations: [], towns: [] };
  }

  function fileTowns(row: string): Town[] {
    const { countryCode, region, regionCode, county, zoneIndex, towns } = readTownRow(row);
    if (regionCode) areaAt(countryCode, region).code = regionCode;

    const within = areaAt(countryCode, region, county);
    const members = towns.map(({ name, lat, lon, size }): Town => {
      return { kind: "town", name, within, countryCode, size, lat, lon, zoneIndex };
    });
    // An area ranks just after its largest town, so that a city comes before its namesake region.
    const size = Math.max(...towns.map((town) => town.size)) - 0.5;
    for (let area: Area | undefined = within; area; area = area.within) {
      area.towns.push(...members);
      area.size = Math.max(area.size, size);
    }
    return members;
  }

  function fileStation(listing: ListedStation): StationPlace {
    const { stationId, name, aliases, region, country, countryCode, lat, lon } = listing;
    const within = areaAt(countryCode, region);
    const kind = "station" as const;
    const station = { kind, name, within, countryCode, size: 0, lat, lon, stationId, aliases };
    within.stations.push(station);
    within.within?.stations.push(station);
    // A country goes by the name on its stations' pages.
    (within.within ?? within).name = country;
    return station;
  }

  const towns = generated.towns.flatMap(fileTowns);
  const stations = listed.map(fileStation);
  return { towns, stations, areas: [...new Set(areas.values())] };
}
