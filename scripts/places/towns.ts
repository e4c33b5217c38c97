import { distanceKm, type Position } from "@/core/geo";
import { foldText } from "@/core/text/foldText";
import { listStations } from "@/features/stations/catalogue";
import { districtOf } from "./districts";
import { indexPositions, traceCoast } from "./nearness";
import { sizeOf } from "./rows";
import { readCities, readPopulations, readZoneAt } from "./sources";
import { ZONES } from "./zones";

const SHORE_KM = 5;
const STATION_KM = 100;
const PEOPLE_PER_SQUARE_KM = 2000;

/** A city this large is listed however far its nearest station is, so that search can say so. */
const LARGE_CITY = 100_000;

const stations = indexPositions(listStations());
const coast = indexPositions(traceCoast());
const populations = indexPositions(readPopulations());

export function chooseTowns() {
  return readCities()
    .map((city) => ({
      name: city.name,
      lat: Number(city.lat),
      lon: Number(city.lng),
      ...districtOf(city),
    }))
    .map((town) => ({ ...town, population: populationOf(town) }))
    .filter((town) => town.population >= LARGE_CITY || stations.hasAnyWithin(STATION_KM, town))
    .filter(isByTheWater)
    .map((town) => ({ ...town, size: sizeOf(town.population), zoneIndex: zoneIndexOf(town) }));
}

// Between the two lists, a town may have been moved a little or renamed.
function populationOf(town: Position & { name: string }): number {
  const name = foldText(town.name);
  const neighbours = populations.within(5, town);
  const same =
    neighbours.find((other) => foldText(other.name) === name) ??
    neighbours.find((other) => distanceKm(town, other) < 0.1);
  return same?.population ?? 0;
}

/** Whether its outskirts are near the coast, or near a station up a river that the map leaves out. */
function isByTheWater(town: Position & { population: number }): boolean {
  const reachKm = SHORE_KM + Math.sqrt(town.population / PEOPLE_PER_SQUARE_KM / Math.PI);
  return coast.hasAnyWithin(reachKm, town) || stations.hasAnyWithin(reachKm, town);
}

function zoneIndexOf(town: Position & { name: string }): number {
  const zone = readZoneAt(town);
  const index = ZONES.findIndex(({ timeZone }) => timeZone === zone);
  if (index < 0) throw new Error(`${town.name} is in ${zone}, which the zone table lacks`);
  return index;
}
