import * as fc from "fast-check";
import { heightAt, predictTides } from "@/core/tides/engine";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/core/time/span";
import { reviewTable } from "@/features/editor/match/doubts";
import { outcomeOf } from "@/features/editor/match/outcome";
import { MAX_TIDES, MIN_TIDES } from "@/features/editor/match/tableForm";
import { findStation } from "@/features/stations/catalogue";
import { anyHarmonics, anyInstant } from "../../../support/arbitraries";
import { monterey, tideTable } from "../../../support/tables";

const sanFrancisco = findStation("noaa/9414290");
const tacoma = findStation("noaa/9446484");

test("one day's tides turn San Francisco into Monterey", () => {
  const { harmonics, laterMs, scale, oddity, trial } = outcomeOf(sanFrancisco, monterey);
  const published = findStation("noaa/9413450");
  const [m2, publishedM2] = [harmonics.constituents[0], published.constituents[0]];

  expect(Math.abs(harmonics.z0 - published.z0)).toBeLessThan(0.02);
  expect(Math.abs(m2.amplitude - publishedM2.amplitude)).toBeLessThan(0.03);
  expect(Math.abs(m2.phaseDeg - publishedM2.phaseDeg)).toBeLessThan(3);
  expect(laterMs.high / HOUR_MS).toBeCloseTo(-1.1, 1);
  expect(scale).toBeCloseTo(0.9, 1);
  expect(oddity).toBeNull();
  expect(Math.round(trial.before.minutes)).toBe(59);
  expect(trial.after.minutes).toBeLessThan(12);
});

test("two tides that differ little don't throw out the day's great low", () => {
  // NOAA's predictions for Seattle (9447130).
  const [low, high, greatLow] = tideTable(
    "low 2014-06-02T03:16-07:00 1.86",
    "high 2014-06-02T07:54-07:00 2.62",
    "low 2014-06-02T14:31-07:00 -0.06",
  );
  const { harmonics } = outcomeOf(tacoma, [low, high]);

  expect(Math.abs(heightAt(harmonics, greatLow.timeMs) - greatLow.height)).toBeLessThan(0.6);
});

test("up a river, the lows are delayed more than the highs, and nothing is doubted", () => {
  // The Port of London Authority's predictions for London Bridge.
  const londonBridge = tideTable(
    "low 2026-09-02T00:03Z 0.67",
    "high 2026-09-02T05:41Z 6.93",
    "low 2026-09-02T12:03Z 0.96",
    "high 2026-09-02T17:48Z 6.97",
  );
  const herneBay = findStation("ticon/herne_bay-hby-gbr-cco");
  const { laterMs, oddity } = outcomeOf(herneBay, londonBridge);

  expect(laterMs.low - laterMs.high).toBeGreaterThan(20 * MINUTE_MS);
  expect(oddity).toBeNull();
  expect(reviewTable(herneBay, londonBridge)).toEqual({ doubts: [], isAtOdds: false });
});

test("too few tides claim no accuracy, and more are asked for until they span some days", () => {
  const weekLater = tideTable("high 2014-01-22T10:30Z 1.40", "low 2014-01-22T16:55Z 0.61");

  expect(outcomeOf(sanFrancisco, monterey.slice(0, 3))).toMatchObject({
    trial: null,
    wants: "wholeDay",
  });
  expect(outcomeOf(sanFrancisco, monterey).wants).toBe("anotherDay");
  expect(outcomeOf(sanFrancisco, [...monterey, ...weekLater]).wants).toBeNull();
});

test.each([
  ["feet typed as metres", "range", ({ height }) => ({ height: height / 0.3048 })],
  ["metres typed as feet", "range", ({ height }) => ({ height: height * 0.3048 })],
  ["UTC typed as local time", "shift", ({ timeMs }) => ({ timeMs: timeMs + 8 * HOUR_MS })],
])("%s makes the %s odd, and no one tide is blamed", (_, oddity, slip) => {
  const tides = monterey.map((tide) => ({ ...tide, ...slip(tide) }));

  expect(outcomeOf(sanFrancisco, tides).oddity).toBe(oddity);
  expect(reviewTable(sanFrancisco, tides).doubts).toEqual([]);
});

test("a known shift, scale and Z0 are recovered, and hold a year later", () => {
  const anyChange = fc.record({
    shiftMs: fc.integer({ min: -170 * MINUTE_MS, max: 170 * MINUTE_MS }),
    scale: fc.double({ min: 0.6, max: 1.6, noNaN: true }),
    z0: fc.double({ min: -2, max: 8, noNaN: true }),
  });
  const anyCount = fc.integer({ min: 8, max: MAX_TIDES });

  fc.assert(
    fc.property(anyChange, anyInstant, anyCount, ({ shiftMs, scale, z0 }, fromMs, count) => {
      const changed = (height) => z0 + scale * (height - sanFrancisco.z0);
      const { events } = predictTides(sanFrancisco, fromMs, fromMs + 7 * DAY_MS);
      const tides = events.slice(0, count).map(({ type, timeMs, height }) => {
        return { type, timeMs: timeMs + shiftMs, height: changed(height) };
      });
      const { harmonics } = outcomeOf(sanFrancisco, tides);

      const nextYearMs = fromMs + 365 * DAY_MS;
      const expected = changed(heightAt(sanFrancisco, nextYearMs - shiftMs));
      expect(Math.abs(heightAt(harmonics, nextYearMs) - expected)).toBeLessThan(0.05);
      expect(reviewTable(sanFrancisco, tides)).toEqual({ doubts: [], isAtOdds: false });
    }),
  );
});

test("any tides at all, in any order, give finite figures", () => {
  const anyTide = fc.record({
    type: fc.constantFrom("high", "low"),
    timeMs: fc.integer({ min: 0, max: 3 * DAY_MS }),
    height: fc.double({ min: -100, max: 100, noNaN: true }),
  });
  const anyTides = fc.array(anyTide, { minLength: MIN_TIDES, maxLength: MAX_TIDES });

  fc.assert(
    fc.property(anyHarmonics, anyTides, (port, tides) => {
      const { harmonics, scale, laterMs } = outcomeOf(port, tides);

      expect(Number.isFinite(heightAt(harmonics, 0) + scale + laterMs.high + laterMs.low)).toBe(
        true,
      );
      expect(reviewTable(port, tides).doubts.length).toBeLessThanOrEqual(tides.length - MIN_TIDES);
    }),
  );
});
