import { tidesOn } from "@/core/tides/tideSpan";
import { offsetIfRepeated } from "@/core/time/clockText";
import { HOUR_MS } from "@/core/time/span";
import cases from "../../fixtures/engine-cases.json";
import { solarCove } from "../../support/samples";
import { daysOf, rowsOf, seed } from "./days";

const sanFrancisco = seed("san-francisco");

function rowWith(turnCount) {
  const site = { ...solarCove, ...cases.find(({ events }) => events.length === turnCount) };
  return rowsOf([tidesOn(site, site.date)])[0];
}

test("a row speaks as highs and lows, and a low ten minutes after sunset is at dusk", () => {
  const friday = rowsOf(daysOf(sanFrancisco, "week", "2027-01-18"))[4];

  expect(friday.spoken).toBe(
    "Friday 22 Jan. range 2.55 m. low 04:25, 0.73 m, in the dark. high 10:39, 2.09 m. " +
      "low 17:32, −0.46 m, at dusk. Full moon",
  );
});

test("a row says how many turns it leaves out", () => {
  expect(rowWith(6).turns).toHaveLength(4);
  expect(rowWith(6).spoken).toContain("2 more turns not shown");
});

test("a day with a single turn still has a range", () => {
  expect(Number(rowWith(1).range)).toBeGreaterThan(0.05);
});

test("the last free day gives away no time in the day after it", () => {
  const level = { height: 1.5, side: "above" };
  const [today, tomorrow] = rowsOf(daysOf(solarCove, "week", "2027-01-18", false), { level });

  expect(today.spoken).toContain("Above 1.50 m: Until 07:00, 11:00 to 19:00, 23:00 to Tue 07:00");
  expect(tomorrow.spoken).toContain("23:00 to past midnight");
});

test.each([
  ["2027-03-14", "Clocks go forward to UTC−7", [undefined, undefined, undefined, undefined]],
  ["2027-11-07", "Clocks go back to UTC−8", [undefined, "UTC−7", "UTC−8", undefined]],
])(
  "on %s the row says that the clocks change, and only a repeated hour gets its offset",
  (date, words, offsets) => {
    const day = tidesOn(sanFrancisco, date);

    expect(rowsOf([day])[0].spoken).toContain(words);
    expect(
      [0, 1, 2, 3].map((hour) => offsetIfRepeated(day.site, day.fromMs + hour * HOUR_MS)),
    ).toEqual(offsets);
  },
);
