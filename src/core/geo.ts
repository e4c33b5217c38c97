/** Degrees north and east. */
export type Position = { lat: number; lon: number };

const EARTH_RADIUS_KM = 6371;
const RADIANS = Math.PI / 180;

export const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIANS;

/** Along the great circle, by the haversine formula. */
export function distanceKm(from: Position, to: Position): number {
  const north = Math.sin(((to.lat - from.lat) * RADIANS) / 2);
  const east = Math.sin(((to.lon - from.lon) * RADIANS) / 2);
  const haversine =
    north * north + Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS) * east * east;
  // Rounding can take opposite points just past 1.
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

/** The direction to set off in: degrees clockwise from true north, from 0 up to 360. */
export function bearingDeg(from: Position, to: Position): number {
  const [fromLat, toLat] = [from.lat * RADIANS, to.lat * RADIANS];
  const lonApart = (to.lon - from.lon) * RADIANS;
  const east = Math.sin(lonApart) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonApart);
  return (Math.atan2(east, north) / RADIANS + 360) % 360;
}

const COMPASS_POINTS = [
  "north",
  "north-east",
  "east",
  "south-east",
  "south",
  "south-west",
  "west",
  "north-west",
];

/** The nearest of the eight points: "south-west". */
export function compassPoint(bearing: number): string {
  const count = COMPASS_POINTS.length;
  return COMPASS_POINTS[Math.round((bearing / 360) * count) % count]!;
}
