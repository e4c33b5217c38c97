import { listStations } from "@/features/stations/catalogue";
import { nameArea } from "./areaNames";
import type { Area, StationPlace, Town } from "./place";
import generated from "./places.generated.json";
import { readTownRow } from "./townRow";

/** Every station and town, and the counties, regions and countries that hold them. */
export function readGazetteer() {
  const areas = new Map<string, Area>();

  /** The area at the end of a path down from a country. It is made when first asked for. */
  function areaAt(countryCode: string, region = "", county = ""): Area {
    const key = `${countryCode}|${region}|${county}`;
    if (!areas.has(key)) {
      const part = county || region || undefined;
      const within = part ? areaAt(countryCode, county && region) : undefined;
      areas.set(key, {
        ...nameArea(countryCode, part),
        kind: "area",
        within,
        stations: [],
        towns: [],
      });
    }
    return areas.get(key)!;
  }

  const towns = generated.towns.flatMap((row) => {
    const { countryCode, region, regionCode, county, zoneIndex, towns: facts } = readTownRow(row);
    if (regionCode) areaAt(countryCode, region).code = regionCode;

    const within = areaAt(countryCode, region, county);
    const members = facts.map(({ name, lat, lon, size }): Town => {
      return { kind: "town", name, within, countryCode, size, lat, lon, zoneIndex };
    });
    // An area ranks as its largest town does, so that a city comes before the region named for it.
    const largest = Math.max(...facts.map(({ size }) => size));
    for (let area: Area | undefined = within; area; area = area.within) {
      area.towns.push(...members);
      area.size = Math.max(area.size, largest - 0.5);
    }
    return members;
  });

  const stations = listStations().map(
    ({ stationId, name, aliases, region, countryCode, lat, lon }) => {
      const within = areaAt(countryCode, region);
      const station: StationPlace = {
        kind: "station",
        name,
        within,
        countryCode,
        size: 0,
        lat,
        lon,
        stationId,
        aliases,
      };
      within.stations.push(station);
      within.within?.stations.push(station);
      return station;
    },
  );

  return { towns, stations, areas: [...areas.values()] };
}
