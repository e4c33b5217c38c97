import {
  bestDaylightLows,
  explainBestLow,
  extremeRanges,
  rangeOf,
} from "@/features/forecast/highlights";
import { solarCove } from "../../support/samples";
import { daysOf, formatAt, seed } from "./days";

const sanFrancisco = seed("san-francisco");
const seattle = seed("seattle");

/** What the curve of the week from `date` says at the instant `now`. */
function bestLowOfWeek(site, date, now) {
  const days = daysOf(site, "week", date);
  return explainBestLow(bestDaylightLows(days, Date.parse(now)), days, formatAt(site));
}

test("a low that has passed gives way to the best still to come", () => {
  expect(bestLowOfWeek(sanFrancisco, "2027-06-08", "2027-06-08T08:00-07:00")).toEqual({
    headline: expect.stringMatching(/^Lowest daylight low: Tue 09:03/),
  });
  expect(bestLowOfWeek(sanFrancisco, "2027-06-08", "2027-06-08T20:00-07:00")).toEqual({
    headline: expect.stringMatching(/^Lowest daylight low to come: Wed 09:54/),
    aside: expect.stringMatching(/Tue 09:03, .*, has passed\.$/),
  });
});

test("a week that is over keeps its best low", () => {
  const { headline } = bestLowOfWeek(sanFrancisco, "2027-06-08", "2027-06-15T00:00-07:00");

  expect(headline).toMatch(/^Lowest daylight low: Tue 09:03/);
});

test("a lower low after dark is explained, and not marked", () => {
  expect(bestLowOfWeek(sanFrancisco, "2027-01-08", "2027-01-08T08:00-08:00")).toEqual({
    headline: expect.stringMatching(/^Lowest daylight low: Thu 10:09/),
    aside: expect.stringMatching(/Fri 18:01, .*, is in the dark\.$/),
  });
});

test("a month's best lows are listed lowest first, and only while they are to come", () => {
  const february = daysOf(sanFrancisco, "month", "2027-02-01");
  const bestAt = (now) => {
    const { title, lows } = bestDaylightLows(february, Date.parse(now), 3);
    return [title, ...lows.map(({ date }) => date.slice(-2))];
  };

  expect(bestAt("2027-01-18")).toEqual(["Lowest daylight lows", "18", "19", "17"]);
  expect(bestAt("2027-02-18T16:00-08:00")).toEqual([
    "Lowest daylight lows to come",
    "19",
    "20",
    "21",
  ]);
  expect(bestAt("2027-02-28T20:00-08:00")).toEqual(["No daylight low to come"]);
});

test("polar night has no daylight low, and in polar day every low is one", () => {
  const bestAt = (lat) => bestLowOfWeek({ ...seattle, lat }, "2027-01-18", "2027-01-01");

  expect(bestAt(80).headline).toBe("No daylight low");
  expect(bestAt(-80)).toEqual({ headline: expect.stringMatching(/ 2[23]:\d\d, −0\.[89]\d m$/) });
});

test("ranges are compared over a week, but not over two days or when they are all the same", () => {
  const { largest, smallest } = extremeRanges(daysOf(seattle, "week", "2027-01-18"));

  expect([largest.date, smallest.date]).toEqual(["2027-01-22", "2027-01-18"]);
  expect(rangeOf(largest)).toBeCloseTo(4.727, 2);
  expect(extremeRanges(daysOf(seattle, "week", "2027-01-18", false))).toEqual({});
  expect(extremeRanges(daysOf(solarCove, "week", "2027-01-18"))).toEqual({});
});
