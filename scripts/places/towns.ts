import { distanceKm, type Position } from "@/core/geo";
import { foldText } from "@/core/text/foldText";
import { listStations } from "@/features/stations/catalogue";
import { districtOf } from "./districts";
import { indexPositions, traceCoast } from "./nearness";
import { sizeOf } from "./rows";
import { readCensus, readCities, readZoneAt, type City } from "./sources";
import { ZONES } from "./zones";

const SHORE_KM = 5;
const STATION_KM = 100;
const PEOPLE_PER_SQUARE_KM = 2000;

/** A city this large is listed however far its nearest station is, so that search can say so. */
const LARGE_CITY = 50_000;

/** There is room only for the villages that are on the shore, and that a station serves well. */
const VILLAGE = { people: 1000, shoreKm: 2, stationKm: 50 };

// "Marseille 04" or "Ct 0012".
const NUMBERED_WARD = / \d+$/;

const stations = indexPositions(listStations());
const coast = indexPositions(traceCoast());

export function chooseTowns() {
  const census = readCensus();
  const findInCensus = findingTwinsIn(census);
  const towns = readCities()
    .filter(({ name }) => !NUMBERED_WARD.test(name))
    .map((city) => ({ ...city, population: findInCensus(city)?.population ?? 0 }))
    .filter((town) => town.population >= LARGE_CITY || stations.hasAnyWithin(STATION_KM, town))
    .filter(isByTheWater);

  const findInTowns = findingTwinsIn(towns);
  const villages = census.filter(
    (village) =>
      village.population > 0 &&
      village.population < VILLAGE.people &&
      stations.hasAnyWithin(VILLAGE.stationKm, village) &&
      coast.hasAnyWithin(VILLAGE.shoreKm, village) &&
      !findInTowns(village),
  );

  return [...towns, ...villages].map((town) => ({
    ...town,
    ...districtOf(town),
    size: sizeOf(town.population),
    zoneIndex: zoneIndexOf(town),
  }));
}

/** Finds a town in the other list, where it may have been moved a little or renamed. */
function findingTwinsIn<Listed extends City>(list: Listed[]) {
  const index = indexPositions(list);
  return (town: City) => {
    const name = foldText(town.name);
    const neighbours = index.within(5, town);
    return (
      neighbours.find((other) => foldText(other.name) === name) ??
      neighbours.find((other) => distanceKm(town, other) < 0.1)
    );
  };
}

/** Whether its outskirts are near the coast, or near a station up a river that the map leaves out. */
function isByTheWater(town: Position & { population: number }): boolean {
  const reachKm = SHORE_KM + Math.sqrt(town.population / PEOPLE_PER_SQUARE_KM / Math.PI);
  return coast.hasAnyWithin(reachKm, town) || stations.hasAnyWithin(reachKm, town);
}

function zoneIndexOf(town: City): number {
  const zone = readZoneAt(town);
  const index = ZONES.findIndex(({ timeZone }) => timeZone === zone);
  if (index < 0) throw new Error(`${town.name} is in ${zone}, which the zone table lacks`);
  return index;
}
