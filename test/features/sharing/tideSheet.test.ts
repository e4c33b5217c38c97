import * as fc from "fast-check";
import { Refusal } from "@/core/failures";
import { createTideFormat } from "@/core/tides/tideFormat";
import { createDateFormat } from "@/core/time/dateFormat";
import { shiftDate } from "@/core/time/plainDate";
import { SEEDS } from "@/features/ports/seeds";
import { sheetPage } from "@/features/sharing/page/sheetPage";
import { sheetText } from "@/features/sharing/sheetText";
import { composeSheet } from "@/features/sharing/tideSheet";
import { above, solarCove } from "../../support/samples";

const TODAY = "2027-01-18";
const [sanFrancisco] = SEEDS;

function sheetOf(fields, extent, date, { isPro = true, isAmerican = false } = {}) {
  const port = { datum: null, stationId: null, level: null, ...fields };
  const dates = createDateFormat({ isMonthFirst: isAmerican, firstWeekday: 1 });
  const format = createTideFormat(port, isAmerican ? "ft" : "m", isAmerican ? "12h" : "24h");
  return composeSheet({
    port,
    extent,
    date,
    nowMs: Date.parse(`${TODAY}T18:42Z`),
    isPro,
    format,
    dates,
  });
}

/** Each day of a printed page, as the words of its cells. */
function printedRows(sheet) {
  const rows = sheetPage(sheet).match(/<th scope="row">.*?<\/tr>/gs);
  const wordsIn = (html) =>
    html
      .replace(/<[^>]*>/g, "")
      .replace(/\s+/g, " ")
      .trim();
  return rows.map((row) =>
    row
      .split(/<\/t[hd]>/)
      .map(wordsIn)
      .filter(Boolean)
      .join(" | "),
  );
}

describe("a message", () => {
  test("gives a day's turns, what they refer to, the level's windows, the credit and the warning", () => {
    const port = { ...sanFrancisco, level: { height: 0, side: "below" } };

    expect(sheetText(sheetOf(port, "day", TODAY))).toBe(`San Francisco tides
Mon 18 Jan 2027
Times in UTC−8
Heights in metres above MLLW

Low 00:39, 0.77 m
High 07:10, 1.89 m
Low 14:24, −0.16 m
High 21:24, 1.31 m
Below 0.00 m: 13:07 to 15:48

Predicted by Ebbmark. Not for navigation.
Station data: NOAA, Public domain`);
  });

  test("gives a week a paragraph a day in the phone's style, and says when the clocks change", () => {
    const port = { ...solarCove, timeZone: "Europe/London" };
    const [head, saturday, sunday, ...rest] = sheetText(
      sheetOf(port, "week", "2027-03-27", { isAmerican: true }),
    ).split("\n\n");

    expect(head).toContain("Mar 27 – Apr 2, 2027\nTimes in UTC, then UTC+1\nHeights in feet");
    expect(saturday).toMatch(/^Sat Mar 27\nHigh 3:00\u00a0am, 9.84 ft\n/);
    expect(sunday).toMatch(/^Sun Mar 28\nClocks go forward to UTC\+1\nHigh 4:00\u00a0am/);
    expect(rest).toHaveLength(6);
  });
});

test("a message tells the repeated hour apart", () => {
  const port = { ...solarCove, timeZone: "America/Los_Angeles" };
  expect(sheetText(sheetOf(port, "day", "2027-11-07"))).toContain("Low 01:00, 1.00 m (UTC−8)");
});

describe("a printed month", () => {
  test("has a row for each day, the leap day too", () => {
    const rows = printedRows(sheetOf({ ...solarCove, level: above(2.5) }, "month", "2028-02-10"));

    expect(rows).toHaveLength(29);
    expect(rows[28]).toMatch(
      /^Tue 29 \| 03:00 \| 3.00 \| 15:00 \| 3.00 \| 09:00 \| 1.00 \| 21:00 \| 1.00 \| ↑06:4\d ↓17:4\d \| 01:00 to 05:00, 13:00 to 17:00$/,
    );
  });

  test.each([
    [
      "America/Los_Angeles",
      "2027-11-07",
      "Sun 7 Nov: Clocks go back to UTC−8. The 01:00 low is UTC−8",
    ],
    ["America/Santiago", "2027-09-05", "Sun 5 Sep: Clocks go forward to UTC−3"],
  ])("marks the one day on which the clocks of %s change", (timeZone, date, footnote) => {
    const sheet = sheetOf({ ...solarCove, timeZone }, "month", date);

    expect(printedRows(sheet).filter((row) => row.startsWith("*"))).toHaveLength(1);
    expect(sheetPage(sheet)).toContain(`* ${footnote}.`);
  });

  test.each([
    ["2027-12-01", "Down all day"],
    ["2027-07-01", "Up all day"],
  ])("in the Arctic from %s, says that the sun is: %s", (date, words) => {
    const rows = printedRows(sheetOf({ ...solarCove, lat: 78 }, "month", date));
    expect(rows.filter((row) => row.endsWith(words))).toHaveLength(31);
  });

  test("says when a day has more turns than it shows", () => {
    const constituents = [{ name: "M4", amplitude: 1, phaseDeg: 0 }];
    const sheet = sheetOf({ ...solarCove, constituents }, "month", TODAY);

    expect(printedRows(sheet)[0]).toMatch(/^† Fri 1/);
    expect(sheetPage(sheet)).toContain("† Has more turns");
  });
});

test("a port's name stays text on a page, and as typed in a message", () => {
  const name = `</title><b>Ann's "Bay" &amp;`;
  const sheet = sheetOf({ ...solarCove, name }, "week", TODAY);
  const tagsIn = (html) => html.match(/<\/?\w+/g);

  expect(tagsIn(sheetPage(sheet))).toEqual(tagsIn(sheetPage(sheetOf(solarCove, "week", TODAY))));
  expect(sheetText(sheet)).toContain(name);
});

test("a port with no harmonic data is refused", () => {
  expect(() => sheetOf({ ...solarCove, constituents: [] }, "month", TODAY)).toThrow(
    "No harmonic data",
  );
});

describe("the free tier", () => {
  test("gets no day but today and tomorrow, whatever is asked for", () => {
    fc.assert(
      fc.property(
        fc.constantFrom("day", "week", "month"),
        fc.integer({ min: -20, max: 20 }),
        (extent, days) => {
          let dates = [];
          try {
            dates = sheetOf(solarCove, extent, shiftDate(TODAY, days), { isPro: false }).days.map(
              ({ date }) => date,
            );
          } catch (error) {
            expect(error).toBeInstanceOf(Refusal);
          }
          expect([TODAY, "2027-01-19"]).toEqual(expect.arrayContaining(dates));
        },
      ),
    );
  });

  test("isn't told when a window ends on the third day", () => {
    const port = { ...solarCove, level: { height: 2.5, side: "below" } };
    const text = sheetText(sheetOf(port, "week", TODAY, { isPro: false }));

    expect(text).toContain("18–19 Jan 2027");
    expect(text).toContain("17:00 to past midnight");
    expect(text).not.toContain("Wed");
  });
});
