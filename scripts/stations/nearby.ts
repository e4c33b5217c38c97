import { distanceKm, KM_PER_DEGREE, type Position } from "@/core/geo";

/** The other places within a distance, nearest first. */
export function nearby<Place extends Position>(
  centre: Position,
  places: readonly Place[],
  km: number,
): Place[] {
  const degrees = km / KM_PER_DEGREE;
  return places
    .filter((place) => Math.abs(place.lat - centre.lat) <= degrees)
    .filter((place) => place !== centre && distanceKm(centre, place) <= km)
    .sort((first, second) => distanceKm(centre, first) - distanceKm(centre, second));
}
