import * as fc from "fast-check";
import { getPosition } from "suncalc";
import { sunOver } from "@/core/sky/sun";
import { portDay } from "@/core/time/portTime";
import { DAY_MS, HOUR_MS, isWithin, MINUTE_MS } from "@/core/time/span";
import { anyInstant } from "../../support/arbitraries";

const dayAt = (date, hours) => portDay({ tzOffsetMin: hours * 60, timeZone: null }, date);
const typesOf = ({ events }) => events.map(({ type }) => type);

test("is within 2 minutes of the US Naval Observatory's times for 60°S 150°W", () => {
  const { events } = sunOver({ lat: -60, lon: -150 }, dayAt("2019-01-01", 0));

  expect(typesOf({ events })).toEqual(["sunset", "sunrise"]);
  ["2019-01-01T07:24Z", "2019-01-01T12:43Z"].forEach((time, index) => {
    expect(Math.abs(events[index].timeMs - Date.parse(time))).toBeLessThan(2 * MINUTE_MS);
  });
});

test("polar night is one whole night, and polar day has none", () => {
  const svalbard = { lat: 78.9, lon: 11.9 };
  const { fromMs, toMs } = dayAt("2027-12-21", 1);

  expect(sunOver(svalbard, { fromMs, toMs })).toEqual({ events: [], nights: [{ fromMs, toMs }] });
  expect(sunOver(svalbard, dayAt("2027-06-21", 2))).toEqual({ events: [], nights: [] });
});

test("at midsummer in Reykjavik the sun sets before it rises", () => {
  const sun = sunOver({ lat: 64.15, lon: -21.94 }, dayAt("2027-06-21", 0));

  expect(typesOf(sun)).toEqual(["sunset", "sunrise"]);
  expect(sun.nights).toEqual([{ fromMs: sun.events[0].timeMs, toMs: sun.events[1].timeMs }]);
});

test("beside the date line, a day has its own sunrise and sunset", () => {
  const day = dayAt("2027-01-18", 14);
  const { events } = sunOver({ lat: 1.98, lon: -157.47 }, day);

  expect(events.map(({ timeMs }) => Math.floor((timeMs - day.fromMs) / HOUR_MS))).toEqual([6, 18]);
});

test("anywhere on Earth, it is night exactly when the sun is down", () => {
  const places = fc.record({
    lat: fc.integer({ min: -90, max: 90 }),
    lon: fc.integer({ min: -180, max: 180 }),
  });
  fc.assert(
    fc.property(places, fc.noBias(anyInstant), (place, fromMs) => {
      const { nights } = sunOver(place, { fromMs, toMs: fromMs + 7 * DAY_MS });

      for (let timeMs = fromMs; timeMs < fromMs + 7 * DAY_MS; timeMs += 7 * HOUR_MS) {
        const { altitude } = getPosition(new Date(timeMs), place.lat, place.lon);
        const isNight = nights.some((night) => isWithin(night, timeMs));
        if (Math.abs(altitude) > 1) expect(isNight).toBe(altitude < 0);
      }
    }),
    { numRuns: 500 },
  );
});
