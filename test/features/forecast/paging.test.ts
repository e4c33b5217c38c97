import * as fc from "fast-check";
import { FIRST_DATE, LAST_DATE, shiftDate } from "@/core/time/plainDate";
import { namePage, pageAt } from "@/features/forecast/paging";
import { dates } from "./days";

const today = "2027-12-30";
const pro = { today, isPro: true };
const free = { today, isPro: false };

const anyExtent = fc.constantFrom("day", "week", "month");
const anyDate = fc.nat(36_524).map((days) => shiftDate(FIRST_DATE, days));

test("the week opens two days, or seven for Pro", () => {
  const open = ["2027-12-30", "2027-12-31"];
  const locked = ["2028-01-01", "2028-01-02", "2028-01-03", "2028-01-04", "2028-01-05"];

  expect(pageAt("week", today, free)).toEqual({ extent: "week", open, locked });
  expect(pageAt("week", today, pro)).toMatchObject({ open: [...open, ...locked], locked: [] });
});

test("no page opens another day to the free tier", () => {
  fc.assert(
    fc.property(anyExtent, anyDate, (extent, date) => {
      expect([today, "2027-12-31"]).toEqual(
        expect.arrayContaining(pageAt(extent, date, free).open),
      );
    }),
  );
});

test("Pro's page holds its date, and the pages on each side leave no day out", () => {
  fc.assert(
    fc.property(anyExtent, anyDate, (extent, date) => {
      const { open, locked, before, after } = pageAt(extent, date, pro);

      expect(open).toContain(date);
      expect(locked).toEqual([]);
      if (before) expect(pageAt(extent, before, pro).open).toContain(shiftDate(open[0], -1));
      else expect(open[0]).toBe(FIRST_DATE);
      if (after) expect(pageAt(extent, after, pro).open).toContain(shiftDate(open.at(-1), 1));
      else expect(open.at(-1)).toBe(LAST_DATE);
    }),
  );
});

test.each(["day", "week", "month"])("paging by %s stops at 2000 and at 2099", (extent) => {
  expect(pageAt(extent, FIRST_DATE, pro).before).toBeUndefined();
  expect(pageAt(extent, LAST_DATE, pro).after).toBeUndefined();
});

test("a step back into the calendar's first week leads to a date that has a month", () => {
  const { before } = pageAt("week", "2000-01-03", pro);

  expect(pageAt("month", before, pro).open).toHaveLength(31);
});

test.each([
  ["day", "2027-06-12", "Sat 12 Jun"],
  ["day", "2028-02-29", "Tue 29 Feb 2028"],
  ["week", "2027-01-18", "18–24 Jan"],
  ["week", today, "30 Dec 2027 – 5 Jan 2028"],
  ["month", "2027-02-10", "February 2027"],
])("the %s at %s is named %s", (extent, date, name) => {
  expect(namePage(pageAt(extent, date, pro), today, dates)).toBe(name);
});
