import * as fc from "fast-check";
import { bearingDeg, compassPoint, distanceKm } from "@/core/geo";

const position = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lon: fc.double({ min: -180, max: 180, noNaN: true }),
});

test.each([
  ["along the equator", { lat: 0, lon: 0 }, { lat: 0, lon: 90 }, 10_008, 90],
  ["to the pole", { lat: 0, lon: 30 }, { lat: 90, lon: 0 }, 10_008, 0],
  ["east over the date line", { lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 }, 111, 90],
  ["west over the date line", { lat: 0, lon: -179.5 }, { lat: 0, lon: 179.5 }, 111, 270],
  ["over the pole", { lat: -89, lon: 0 }, { lat: -89, lon: 180 }, 222, 180],
  ["where a degree east is half as long", { lat: 60, lon: 0 }, { lat: 60, lon: 1 }, 56, 90],
])("distance and bearing %s", (_, from, to, km, bearing) => {
  expect(distanceKm(from, to)).toBeCloseTo(km, 0);
  expect(bearingDeg(from, to)).toBeCloseTo(bearing, 0);
});

test("no detour is shorter than the direct way, and every bearing is on the compass", () => {
  fc.assert(
    fc.property(position, position, position, (from, via, to) => {
      const detour = distanceKm(from, via) + distanceKm(via, to);
      expect(distanceKm(from, to)).toBeLessThanOrEqual(detour + 0.001);
      expect(bearingDeg(from, to)).toBeGreaterThanOrEqual(0);
      expect(bearingDeg(from, to)).toBeLessThan(360);
    }),
  );
});

test.each([
  [0, "north"],
  [22, "north"],
  [23, "north-east"],
  [180, "south"],
  [300, "north-west"],
  [359, "north"],
])("%d° is %s", (bearing, point) => {
  expect(compassPoint(bearing)).toBe(point);
});
