import { compassPoint } from "@/core/geo";
import { countOf, formatWhole } from "@/core/text/numbers";
import type { HeightUnit } from "@/core/tides/heights";
import type { Course } from "./place";
import type { Named } from "./rankedSearch";

const KM_PER_MILE = 1.609344;

// A town's position is its middle, to the nearest kilometre, so a shorter course means nothing.
const CLOSE_BY_KM = 1.5;

/** "Dorset, England, United Kingdom", without a county or region named after the place. */
export function describeWhere({ name, within }: Named): string {
  if (!within?.within) return within?.name ?? "";
  return within.name === name ? describeWhere(within) : `${within.name}, ${describeWhere(within)}`;
}

/** "12 km", or "7 miles" for those who measure in feet. */
export function formatDistance(km: number, unit: HeightUnit): string {
  return unit === "ft"
    ? countOf(Math.round(km / KM_PER_MILE), "mile")
    : `${formatWhole(Math.round(km))} km`;
}

export function isCloseBy({ km }: Course): boolean {
  return km < CLOSE_BY_KM;
}

/** "12 km east". */
export function describeCourse(course: Course, unit: HeightUnit): string {
  return isCloseBy(course)
    ? "Close by"
    : `${formatDistance(course.km, unit)} ${compassPoint(course.bearingDeg)}`;
}
