import * as fc from "fast-check";
import { formatPosition } from "@/features/ports/portText";
import { parsePosition } from "@/features/search/parsePosition";

test.each([
  "50.725, -2.935",
  "50.725,-2.935",
  "+50.725 −2.935",
  "(50.725; -2.935)",
  "50,725 -2,935",
  "50,725, -2,935",
  "５０．７２５，－２．９３５",
  "geo:50.725,-2.935",
  "Lat: 50.725, Long: -2.935",
  "50.725N 2.935W",
  "50.725n2.935w",
  "50.725° N, 2.935° W",
  "50,725°N 2,935°W",
  "50.725 north 2.935 west",
  "2.935W 50.725N",
  "N50.725 W2.935",
  "N 50° 43.5' W 002° 56.1'",
  "50°43.5′N 2°56.1′W",
  "50°43'.5N 002°56'.1W",
  "50º43,5'N 2º56,1'W",
  "50-43.5N 002-56.1W",
  "50 43.5, -2 56.1",
  `50°43'30"N 2°56'06"W`,
  "50°43’30”N 2°56.1’W",
  "50 43 30 -2 56 6",
])("%s is off Lyme Regis", (text) => {
  expect(parsePosition(text)).toEqual({
    lat: expect.closeTo(50.725, 6),
    lon: expect.closeTo(-2.935, 6),
  });
});

test.each([
  ["-0 30, -0 15", -0.5, -0.25],
  ["33.9 S 151.3 E", -33.9, 151.3],
  ["50,3", 50, 3],
  ["50.5, -2 30", 50.5, -2.5],
  ["50 30 0, 2", 50.5, 2],
  ["-90 180", -90, 180],
])("%s is %d, %d", (text, lat, lon) => {
  expect(parsePosition(text)).toEqual({ lat, lon });
});

test.each([
  "",
  "50.7",
  "50 43 2",
  "91, 0",
  "0, 181",
  "50 60 N 2 0 W",
  "50N 2S",
  "-50N 2W",
  "50N -2W",
  "50.5 30N 2W",
  "pier 39 4",
  "north west",
  "1e1 2",
])("%p is no position", (text) => {
  expect(parsePosition(text)).toBeUndefined();
});

test("a position reads back as the app writes it", () => {
  const degrees = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });

  fc.assert(
    fc.property(degrees(90), degrees(180), (lat, lon) => {
      expect(parsePosition(formatPosition({ lat, lon }))).toEqual({
        lat: expect.closeTo(lat, 1.9),
        lon: expect.closeTo(lon, 1.9),
      });
    }),
  );
});
