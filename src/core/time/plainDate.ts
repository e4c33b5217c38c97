import type { Day, Month } from "date-fns";
import { addMonths } from "date-fns/addMonths";
import { formatISO } from "date-fns/formatISO";
import { enUS } from "date-fns/locale/en-US";
import { DAY_MS } from "./span";

/** A calendar date that belongs to no zone, as "2027-01-18". `Date` reads it as midnight UTC. */
export type PlainDate = string;

/** The app's calendar. */
export const FIRST_DATE = "2000-01-01";
export const LAST_DATE = "2099-12-31";

/** date-fns works on the phone's clock, where noon is the hour that no change of clocks skips. */
const toCalendar = (date: PlainDate) => new Date(`${date}T12:00`);

/** The date on the phone's own clock. */
export function toPlainDate(instant: Date): PlainDate {
  return formatISO(instant, { representation: "date" });
}

export function shiftDate(date: PlainDate, days: number): PlainDate {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, "yyyy-mm-dd".length);
}

export function shiftMonth(date: PlainDate, months: number): PlainDate {
  return toPlainDate(addMonths(toCalendar(date), months));
}

export function firstOfMonth(date: PlainDate): PlainDate {
  return `${date.slice(0, "yyyy-mm".length)}-01`;
}

export function clampDate(date: PlainDate, firstDate: PlainDate, lastDate: PlainDate): PlainDate {
  if (date < firstDate) return firstDate;
  return date > lastDate ? lastDate : date;
}

/** From 0 for Sunday. */
export function weekdayOf(date: PlainDate) {
  return new Date(date).getUTCDay() as Day;
}

const monthOf = (date: PlainDate) => new Date(date).getUTCMonth() as Month;
const yearOf = (date: PlainDate) => date.slice(0, "yyyy".length);
const words = enUS.localize;

// Not by date-fns's `format`, which parses its pattern on each call: a month has hundreds of labels.
const DATE_PARTS = {
  dayOfMonth: (date) => String(Number(date.slice(-"dd".length))),
  weekday: (date) => words.day(weekdayOf(date)),
  shortWeekday: (date) => words.day(weekdayOf(date), { width: "abbreviated" }),
  tinyWeekday: (date) => words.day(weekdayOf(date), { width: "short" }),
  month: (date) => words.month(monthOf(date), { width: "abbreviated" }),
  longMonth: (date) => words.month(monthOf(date)),
  monthYear: (date) => `${words.month(monthOf(date))} ${yearOf(date)}`,
  year: yearOf,
} satisfies Record<string, (date: PlainDate) => string>;

/** A part of a date that reads the same on every phone. A day with its month needs a `DateFormat`. */
export function formatDate(date: PlainDate, part: keyof typeof DATE_PARTS): string {
  return DATE_PARTS[part](date);
}

/** "Today", "Tomorrow" or the weekday. */
export function nameDay(date: PlainDate, today: PlainDate): string {
  if (date === today) return "Today";
  if (date === shiftDate(today, 1)) return "Tomorrow";
  return formatDate(date, "weekday");
}
