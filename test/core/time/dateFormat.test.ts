import { addDays, format } from "date-fns";
import { createDateFormat, putsMonthFirst } from "@/core/time/dateFormat";
import { shiftDate, shiftMonth, toPlainDate } from "@/core/time/plainDate";
import * as fc from "fast-check";

const british = createDateFormat({ isMonthFirst: false, firstWeekday: 1 });
const american = createDateFormat({ isMonthFirst: true, firstWeekday: 0 });
const anyNoon = fc.nat(36_524).map((days) => new Date(2000, 0, 1 + days, 12));

test.each(["en-US", "en-CA", "ja-JP", "zh-Hans-CN", "ko-KR", "hu-HU"])(
  "%s puts the month first",
  (language) => expect(putsMonthFirst(language)).toBe(true),
);

test.each(["en-GB", "en-ZA", "fr-CA", "de-DE", "sv-SE", "ar-EG", "fa-IR", "th-TH"])(
  "%s puts the day first",
  (language) => expect(putsMonthFirst(language)).toBe(false),
);

test("dates read and shift as date-fns has them", () => {
  fc.assert(
    fc.property(anyNoon, fc.integer({ min: -800, max: 800 }), (noon, days) => {
      const date = toPlainDate(noon);
      expect(british.withYear(date)).toBe(format(noon, "EEE d MMM yyyy"));
      expect(british.long(date)).toBe(format(noon, "EEEE d MMMM yyyy"));
      expect(american.withYear(date)).toBe(format(noon, "EEE MMM d, yyyy"));
      expect(american.long(date)).toBe(format(noon, "EEEE, MMMM d, yyyy"));
      expect(shiftDate(date, days)).toBe(toPlainDate(addDays(noon, days)));
    }),
  );
});

test("a month's step stops at the end of a shorter month", () => {
  expect(shiftMonth("2028-01-31", 1)).toBe("2028-02-29");
});

test.each([
  ["2027-01-18", "2027-01-18", "18 Jan 2027", "Jan 18, 2027"],
  ["2027-01-18", "2027-01-24", "18–24 Jan 2027", "Jan 18–24, 2027"],
  ["2027-01-28", "2027-02-03", "28 Jan – 3 Feb 2027", "Jan 28 – Feb 3, 2027"],
  ["2026-12-28", "2027-01-03", "28 Dec 2026 – 3 Jan 2027", "Dec 28, 2026 – Jan 3, 2027"],
])("%s to %s reads as %s", (first, last, dayFirst, monthFirst) => {
  expect(british.rangeWithYear(first, last)).toBe(dayFirst);
  expect(american.rangeWithYear(first, last)).toBe(monthFirst);
});

test("a month's grid holds each of its days under its weekday, whichever starts the week", () => {
  fc.assert(
    fc.property(anyNoon, fc.nat(6), (noon, firstWeekday) => {
      const dates = createDateFormat({ isMonthFirst: false, firstWeekday });
      const cells = dates.monthWeeks(toPlainDate(noon)).flat();
      const length = new Date(noon.getFullYear(), noon.getMonth() + 1, 0).getDate();

      expect(cells.filter(Boolean)).toHaveLength(length);
      cells.forEach(
        (date, at) => date && expect(dates.long(date)).toContain(dates.weekdays[at % 7]),
      );
    }),
  );
  expect([british.weekdays[0], american.weekdays[0]]).toEqual(["Monday", "Sunday"]);
});
