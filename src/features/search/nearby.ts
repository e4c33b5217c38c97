import { bearingDeg, distanceKm, KM_PER_DEGREE, type Position } from "@/core/geo";
import type { Area, Found, Place, StationPlace, TypedPosition } from "./place";

const NEAREST_COUNT = 3;

/** A station this close to a town counts as the town's, and its county's. */
export const LOCAL_KM = 10;

/** The stations that answer for a place: an area's own, or else the nearest. */
export function stationsFor(
  place: Place | TypedPosition,
  stations: readonly StationPlace[],
): Found<StationPlace>[] {
  if (place.kind !== "area") return findNearest(place, stations);
  if (place.stations.length > 0) return place.stations.map(asRow);

  const hub = place.towns.reduce((largest, town) => (town.size > largest.size ? town : largest));
  const local = findByTowns(place, hub, stations);
  return local.length > 0 ? local.map(asRow) : findNearest(hub, stations);
}

const asRow = (place: StationPlace) => ({ place });

function findNearest(from: Position, stations: readonly StationPlace[]) {
  let nearest: { place: StationPlace; km: number }[] = [];
  let limitKm = Infinity;

  for (const place of stations) {
    if (!isCloserThan(limitKm, from, place)) continue;
    nearest.push({ place, km: distanceKm(from, place) });
    nearest = nearest.sort((first, second) => first.km - second.km).slice(0, NEAREST_COUNT);
    limitKm = nearest[NEAREST_COUNT - 1]?.km ?? Infinity;
  }
  return nearest.map(({ place, km }) => ({
    place,
    course: { km, bearingDeg: bearingDeg(from, place) },
  }));
}

function findByTowns({ towns }: Area, hub: Position, stations: readonly StationPlace[]) {
  const reachKm = LOCAL_KM + Math.max(...towns.map((town) => distanceKm(hub, town)));
  return stations
    .filter((station) => isCloserThan(reachKm, hub, station))
    .filter((station) => towns.some((town) => isCloserThan(LOCAL_KM, town, station)));
}

// Latitude alone rules out most of the world, with no trigonometry.
export function isCloserThan(km: number, from: Position, to: Position): boolean {
  return Math.abs(to.lat - from.lat) * KM_PER_DEGREE < km && distanceKm(from, to) < km;
}
