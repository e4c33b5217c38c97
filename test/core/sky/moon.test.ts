import * as fc from "fast-check";
import { litPath, moonAt, moonOfDay } from "@/core/sky/moon";
import { anyInstant } from "../../support/arbitraries";

test.each([
  ["2024-01-25T18:00Z", "Full moon", true],
  ["1999-12-22T17:31Z", "Full moon", true],
  ["2027-01-06T12:00Z", "New moon", false],
  ["2027-01-15T20:00Z", "First quarter", true],
  ["2027-01-29T11:00Z", "Last quarter", false],
])("at %s the moon is %s", (time, phaseName, waxing) => {
  expect(moonAt(Date.parse(time))).toMatchObject({ phaseName, waxing });
});

test("the age is never negative, before the formula's epoch either", () => {
  expect(moonAt(Date.parse("1999-12-22T17:31Z")).ageDays).toBeCloseTo(14.66, 2);
});

test("today's moon is the one in the sky now, and another day's is its midday's", () => {
  const day = { fromMs: Date.parse("2027-01-18"), toMs: Date.parse("2027-01-19") };
  const evening = Date.parse("2027-01-18T23:00Z");

  expect(moonOfDay(day, evening)).toEqual(moonAt(evening));
  expect(moonOfDay(day, day.toMs)).toEqual(moonAt(Date.parse("2027-01-18T12:00Z")));
});

test("the glyph's lit area is the illumination, on the right when waxing", () => {
  fc.assert(
    fc.property(anyInstant.map(moonAt), (moon) => {
      const [, limb, terminator] = litPath(moon, 100)
        .split("A")
        .map((arc) => arc.split(" ").map(parseFloat));
      const bulge = limb[4] === terminator[4] ? terminator[0] : -terminator[0];

      expect((1 + bulge / 100) / 2).toBeCloseTo(moon.illumination, 3);
      // The limb runs from the top, so clockwise is down the right side.
      expect(limb[4] === 1).toBe(moon.waxing);
    }),
  );
});
