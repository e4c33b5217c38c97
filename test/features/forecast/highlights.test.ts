import { mostExtreme } from "@/core/tides/engine";
import { createTideFormat } from "@/core/tides/tideFormat";
import { tidesOn } from "@/core/tides/tideSpan";
import { dayFacts } from "@/features/forecast/dayFacts";
import { findHighlights, rangeOf } from "@/features/forecast/highlights";
import { SEEDS } from "@/features/ports/seeds";
import { forecastDates } from "@/features/pro/limits";
import cases from "../../fixtures/engine-cases.json";
import { solarCove } from "../../support/samples";

const seattle = SEEDS.find(({ seedKey }) => seedKey === "seattle");
const daysAt = (site, isPro = true) =>
  forecastDates("2027-01-18", isPro).open.map((date) => tidesOn(site, date));

function caseWith(turnCount) {
  const port = {
    ...solarCove,
    ...cases.find(({ events }) => events.length === turnCount),
    level: null,
  };
  return { port, day: tidesOn(port, port.date) };
}

test("Seattle's best daylight low in winter is not its lowest, which is in the dark", () => {
  const days = daysAt(seattle);
  const { lowestDaylightLow, largestRange, smallestRange } = findHighlights(days);

  expect(
    mostExtreme(
      days.flatMap(({ turns }) => turns),
      "low",
    ).isDark,
  ).toBe(true);
  expect(lowestDaylightLow).toMatchObject({
    isDark: false,
    time: expect.stringMatching(/^2027-01-24/),
  });
  expect([largestRange.date, smallestRange.date]).toEqual(["2027-01-22", "2027-01-18"]);
  expect(rangeOf(largestRange)).toBeCloseTo(4.727, 2);
});

test("ranges are not compared over two days, or when they are all the same", () => {
  expect(findHighlights(daysAt(seattle, false)).largestRange).toBeUndefined();
  expect(findHighlights(daysAt(solarCove)).largestRange).toBeUndefined();
});

test("polar night has no daylight low, and in polar day every low is one", () => {
  expect(findHighlights(daysAt({ ...seattle, lat: 80 })).lowestDaylightLow).toBeUndefined();
  expect(findHighlights(daysAt({ ...seattle, lat: -80 })).lowestDaylightLow.height).toBeLessThan(
    -0.8,
  );
});

test("a day with a single turn still has a range", () => {
  expect(rangeOf(caseWith(1).day)).toBeGreaterThan(0.05);
});

test("a row says how many turns it leaves out", () => {
  const { port, day } = caseWith(6);
  const format = createTideFormat(port, "m", "24h");

  expect(dayFacts(day, { port, format, highlights: {} })).toMatchObject([
    { text: "2 more turns not shown" },
  ]);
});
