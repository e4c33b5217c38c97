import * as fc from "fast-check";
import { heightAt, predictTides } from "@/core/tides/engine";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/core/time/span";
import { fitToTable, MAX_ENTRIES, MIN_ENTRIES } from "@/features/editor/match/fitToTable";
import { portFieldsSchema } from "@/features/ports/portRules";
import cases from "../../../fixtures/engine-cases.json";
import { anyHarmonics, anyInstant } from "../../../support/arbitraries";

const sanFrancisco = cases.find(({ station }) => station === "noaa/9414290");

// NOAA's predictions for Monterey (9413450) on 15 January 2014, local time.
const monterey = [
  { type: "low", timeMs: Date.parse("2014-01-15T11:15Z"), height: 0.79 },
  { type: "high", timeMs: Date.parse("2014-01-15T17:16Z"), height: 1.71 },
  { type: "low", timeMs: Date.parse("2014-01-16T00:33Z"), height: -0.12 },
  { type: "high", timeMs: Date.parse("2014-01-16T07:14Z"), height: 1.22 },
];

const withEntry = (index, change) => monterey.with(index, { ...monterey[index], ...change });
const withHeights = (change) => monterey.map((tide) => ({ ...tide, height: change(tide.height) }));
const later = (tide, hours) => ({ ...tide, timeMs: tide.timeMs + hours * HOUR_MS });
const refusal = (entryIndex, text) => ({
  ok: false,
  entryIndex,
  message: expect.stringContaining(text),
});

test("one day's tides turn San Francisco into Monterey", () => {
  const { fit } = fitToTable(sanFrancisco, monterey);

  expect(fit.shiftMinutes).toBeCloseTo(-59, 0);
  expect(fit.scale).toBeCloseTo(0.87, 2);
  expect(fit.harmonics.z0).toBeCloseTo(0.86, 2);
  expect(fit.isScaleDoubtful).toBe(false);
  expect(fit.differences.map(({ before }) => Math.round(before.minutes))).toEqual([52, 63, 47, 74]);
  expect(fit.differences.map(({ after }) => Math.round(after.minutes))).toEqual([-7, 4, -12, 15]);
  expect(fit.differences[3].before.metres).toBeCloseTo(0.24, 2);
  expect(fit.differences[3].after.metres).toBeCloseTo(0.08, 2);
});

test("entries may come in any order, which the differences keep", () => {
  const { fit } = fitToTable(sanFrancisco, monterey);

  expect(fitToTable(sanFrancisco, monterey.toReversed()).fit).toEqual({
    ...fit,
    differences: fit.differences.toReversed(),
  });
});

test("a known shift, scale and Z0 are recovered, and hold a year later", () => {
  const anyChange = fc.record({
    shiftMs: fc.integer({ min: -170 * MINUTE_MS, max: 170 * MINUTE_MS }),
    scale: fc.double({ min: 0.3, max: 4, noNaN: true }),
    z0: fc.double({ min: -2, max: 8, noNaN: true }),
  });
  const anyCount = fc.integer({ min: MIN_ENTRIES, max: MAX_ENTRIES });

  fc.assert(
    fc.property(anyChange, anyInstant, anyCount, ({ shiftMs, scale, z0 }, fromMs, count) => {
      const changed = (height) => z0 + scale * (height - sanFrancisco.z0);
      const { events } = predictTides(sanFrancisco, fromMs, fromMs + 7 * DAY_MS);
      const entries = events.slice(0, count).map(({ type, timeMs, height }) => {
        return { type, timeMs: timeMs + shiftMs, height: changed(height) };
      });
      const { fit } = fitToTable(sanFrancisco, entries);

      const nextYearMs = fromMs + 365 * DAY_MS;
      const expected = changed(heightAt(sanFrancisco, nextYearMs - shiftMs));
      expect(Math.abs(heightAt(fit.harmonics, nextYearMs) - expected)).toBeLessThan(0.01);
    }),
  );
});

test.each([
  ["feet typed as metres", 1 / 0.3048],
  ["metres typed as feet", 0.3048],
])("%s make the scale doubtful", (_, factor) => {
  const entries = withHeights((height) => height * factor);

  expect(fitToTable(sanFrancisco, entries).fit.isScaleDoubtful).toBe(true);
});

describe.each([0, 1, 2, 3])("a slip in entry %i is pointed at", (index) => {
  const tide = monterey[index];
  const isHigh = tide.type === "high";

  test.each([
    ["the wrong type", { type: isHigh ? "low" : "high" }, "within 3 hours of this time"],
    ["five hours out", later(tide, 5), `no ${tide.type} water`],
    ["two hours out", later(tide, 2), "minutes out after the fit"],
    ["a wild height", { height: isHigh ? 0.1 : 7 }, isHigh ? "below the low" : "above the high"],
  ])("%s", (_, change, text) => {
    expect(fitToTable(sanFrancisco, withEntry(index, change))).toEqual(refusal(index, text));
  });
});

test("of two entries on one turn, the one unlike the rest is at fault, or else the later", () => {
  const misdated = later(monterey[1], 0.8);

  expect(fitToTable(sanFrancisco, [misdated, ...monterey])).toEqual(
    refusal(0, "same high water as Tide 3"),
  );
  expect(fitToTable(sanFrancisco, [...monterey, monterey[0]])).toEqual(
    refusal(4, "same low water as Tide 1"),
  );
});

describe("where the tide is strongly mixed", () => {
  const mixed = {
    z0: 2,
    constituents: [
      { name: "M2", amplitude: 0.37, phaseDeg: 0 },
      { name: "K1", amplitude: 0.63, phaseDeg: 45 },
      { name: "O1", amplitude: 0.37, phaseDeg: 45 },
      { name: "S2", amplitude: 0.1, phaseDeg: 0 },
    ],
  };
  const { events } = predictTides(mixed, Date.UTC(2027, 0), Date.UTC(2027, 2));

  test("a high may lie below another day's low", () => {
    const byHeight = events.toSorted((first, second) => first.height - second.height);
    const weakHigh = byHeight.find(({ type }) => type === "high");
    const weakLow = byHeight.findLast(({ type }) => type === "low");
    const { fit } = fitToTable(mixed, [weakHigh, weakLow, byHeight[0], byHeight.at(-1)]);

    expect(weakHigh.height).toBeLessThan(weakLow.height);
    expect(fit.scale).toBe(1);
  });

  test("but never below the low beside it", () => {
    const index = events.findIndex(
      ({ type, height }, at) => type === "high" && height - events[at - 1]?.height < 0.1,
    );
    const [before, low, high, after] = events.slice(index - 2);
    const sunk = { ...high, height: low.height - 0.01 };

    expect(fitToTable(mixed, [before, low, sunk, after])).toEqual(refusal(2, "low of Tide 2"));
  });
});

test.each([
  ["one entry", monterey.slice(0, 1), "2 to 12 tides"],
  ["13 entries", Array(13).fill(monterey[0]), "2 to 12 tides"],
  ["highs alone", [monterey[1], monterey[3]], "one high and one low"],
  ["the wrong clock", monterey.map((tide) => later(tide, -5)), "the table's clock"],
  ["level water", withHeights(() => 1), "don't rise and fall"],
  ["centimetres", withHeights((height) => height * 100), "M2: Amplitude must be 20 m or less"],
  ["a distant datum", withHeights((height) => height + 200), "Z0 must be from"],
])("no single entry is blamed for %s", (_, entries, text) => {
  expect(fitToTable(sanFrancisco, entries)).toEqual(refusal(null, text));
});

test("a port with no tide, or an entry with no time, is refused", () => {
  const still = { z0: 1, constituents: [{ name: "M2", amplitude: 0, phaseDeg: 0 }] };

  expect(fitToTable(still, monterey)).toEqual(refusal(null, "no tide"));
  expect(fitToTable(sanFrancisco, withEntry(2, { timeMs: NaN }))).toEqual(refusal(2, "a time"));
});

test("any rough table gives a valid port within 45 minutes of it, or a refusal", () => {
  const anyError = fc.record({
    hours: fc.double({ min: -1, max: 1, noNaN: true }),
    factor: fc.constantFrom(1, 1, 1, 1.1, 0.001, 30),
  });
  const anyErrors = fc.array(anyError, { minLength: MIN_ENTRIES, maxLength: MAX_ENTRIES });
  const harmonicsRule = portFieldsSchema.pick({ z0: true, constituents: true });

  fc.assert(
    fc.property(anyHarmonics, anyInstant, anyErrors, (harmonics, fromMs, errors) => {
      const { events } = predictTides(harmonics, fromMs, fromMs + 9 * DAY_MS);
      const entries = errors.map(({ hours, factor }, index) => {
        return { ...later(events[index], hours), height: events[index].height * factor };
      });
      const { fit, entryIndex } = fitToTable(harmonics, entries);

      if (!fit) return expect([null, ...entries.keys()]).toContain(entryIndex);
      expect(harmonicsRule.parse(fit.harmonics)).toEqual(fit.harmonics);
      expect(fit.differences.filter(({ after }) => Math.abs(after.minutes) >= 45)).toEqual([]);
    }),
  );
});
