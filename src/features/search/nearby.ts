import { bearingDeg, distanceKm, KM_PER_DEGREE, type Position } from "@/core/geo";
import type { Course } from "./place";

/** The nearest few places, nearest first, each with the way to it. */
export function findNearest<Place extends Position>(
  places: readonly Place[],
  from: Position,
  count: number,
): { place: Place; course: Course }[] {
  let nearest: { place: Place; km: number }[] = [];
  let limitKm = Infinity;

  for (const place of places) {
    if (!isCloserThan(limitKm, from, place)) continue;
    nearest.push({ place, km: distanceKm(from, place) });
    nearest = nearest.sort((first, second) => first.km - second.km).slice(0, count);
    limitKm = nearest[count - 1]?.km ?? Infinity;
  }
  return nearest.map(({ place, km }) => ({
    place,
    course: { km, bearingDeg: bearingDeg(from, place) },
  }));
}

/** The places that are close to any of some others, which must not be none. */
export function findAround<Place extends Position>(
  places: readonly Place[],
  others: readonly Position[],
  km: number,
): Place[] {
  const centre = others[0]!;
  const spreadKm = Math.max(...others.map((other) => distanceKm(centre, other)));
  return places.filter(
    (place) =>
      isCloserThan(spreadKm + km, centre, place) &&
      others.some((other) => isCloserThan(km, other, place)),
  );
}

// Latitude alone rules out most of the world, with no trigonometry.
function isCloserThan(km: number, from: Position, to: Position): boolean {
  return Math.abs(to.lat - from.lat) * KM_PER_DEGREE < km && distanceKm(from, to) < km;
}
