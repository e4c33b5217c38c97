import * as fc from "fast-check";
import { getPosition } from "suncalc";
import { lightAt, sunOver } from "@/core/sky/sun";
import { portDay } from "@/core/time/portTime";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/core/time/span";
import { anyInstant } from "../../support/arbitraries";

const dayAt = (date, hours) => portDay({ tzOffsetMin: hours * 60, timeZone: null }, date);
const lightsOf = ({ periods }) => periods.map(({ light }) => light);
const typesOf = ({ events }) => events.map(({ type }) => type);

test("is within 2 minutes of the US Naval Observatory's times for 60°S 150°W", () => {
  const { events } = sunOver({ lat: -60, lon: -150 }, dayAt("2019-01-01", 0));

  expect(typesOf({ events })).toEqual(["sunset", "sunrise"]);
  ["2019-01-01T07:24Z", "2019-01-01T12:43Z"].forEach((time, index) => {
    expect(Math.abs(events[index].timeMs - Date.parse(time))).toBeLessThan(2 * MINUTE_MS);
  });
});

test("an ordinary day has half an hour of twilight at each end", () => {
  const sun = sunOver({ lat: 37.81, lon: -122.47 }, dayAt("2027-01-08", -8));
  const [sunrise, sunset] = sun.events.map(({ timeMs }) => timeMs);

  expect(lightsOf(sun)).toEqual(["dark", "dawn", "day", "dusk", "dark"]);
  expect(lightAt(sun, sunrise - 10 * MINUTE_MS)).toBe("dawn");
  expect(lightAt(sun, sunset + 10 * MINUTE_MS)).toBe("dusk");
  expect(lightAt(sun, sunset + 35 * MINUTE_MS)).toBe("dark");
});

test.each([
  ["Svalbard's winter", 78.9, "2027-12-21", ["dark"]],
  ["Svalbard's summer", 78.9, "2027-06-21", ["day"]],
  ["Tromsø's winter", 69.65, "2027-12-21", ["dark", "dawn", "dusk", "dark"]],
])("in %s the sun neither rises nor sets", (_, lat, date, lights) => {
  const sun = sunOver({ lat, lon: 15 }, dayAt(date, 1));

  expect(sun.events).toEqual([]);
  expect(lightsOf(sun)).toEqual(lights);
});

test("at midsummer in Reykjavik the sun sets before it rises, and it is never dark", () => {
  const sun = sunOver({ lat: 64.15, lon: -21.94 }, dayAt("2027-06-21", 0));

  expect(typesOf(sun)).toEqual(["sunset", "sunrise"]);
  expect(lightsOf(sun)).toEqual(["day", "dusk", "dawn", "day"]);
});

test("beside the date line, a day has its own sunrise and sunset", () => {
  const day = dayAt("2027-01-18", 14);
  const { events } = sunOver({ lat: 1.98, lon: -157.47 }, day);

  expect(events.map(({ timeMs }) => Math.floor((timeMs - day.fromMs) / HOUR_MS))).toEqual([6, 18]);
});

test("anywhere on Earth, the light follows the height of the sun", () => {
  const places = fc.record({
    lat: fc.integer({ min: -90, max: 90 }),
    lon: fc.integer({ min: -180, max: 180 }),
  });
  fc.assert(
    fc.property(places, fc.noBias(anyInstant), (place, fromMs) => {
      const sun = sunOver(place, { fromMs, toMs: fromMs + 7 * DAY_MS });

      for (let timeMs = fromMs; timeMs < fromMs + 7 * DAY_MS; timeMs += 7 * HOUR_MS) {
        const { altitude } = getPosition(new Date(timeMs), place.lat, place.lon);
        const light = lightAt(sun, timeMs);
        if (altitude > 0) expect(light).toBe("day");
        else if (altitude < -6) expect(light).toBe("dark");
        else if (altitude < -1 && altitude > -5) expect(["dawn", "dusk"]).toContain(light);
      }
    }),
    { numRuns: 500 },
  );
});
