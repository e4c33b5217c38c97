import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { format } from "date-fns/format";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";
import { startOfISOWeek } from "date-fns/startOfISOWeek";
import { startOfMonth } from "date-fns/startOfMonth";

/** A calendar date that belongs to no zone, as "2027-01-18". */
export type PlainDate = string;

/** date-fns works on the phone's clock, where noon is the hour that no change of clocks skips. */
export function toCalendar(date: PlainDate): Date {
  return parseISO(`${date}T12`);
}

export function toPlainDate(calendar: Date): PlainDate {
  return formatISO(calendar, { representation: "date" });
}

export function shiftDate(date: PlainDate, days: number): PlainDate {
  return toPlainDate(addDays(toCalendar(date), days));
}

const DATE_STYLES = {
  dayOfMonth: "d",
  weekday: "EEEE",
  shortWeekday: "EEE",
  tinyWeekday: "EEEEEE",
  dayMonth: "d MMM",
  short: "EEE d MMM",
  withYear: "EEE d MMM yyyy",
  long: "EEEE d MMMM yyyy",
  month: "MMM",
  year: "yyyy",
};

export function formatDate(date: PlainDate, style: keyof typeof DATE_STYLES): string {
  return format(toCalendar(date), DATE_STYLES[style]);
}

/** "Today", "Tomorrow" or the weekday, for a date in the coming week. */
export function nameDay(date: PlainDate, today: PlainDate): string {
  if (date === today) return "Today";
  if (date === shiftDate(today, 1)) return "Tomorrow";
  return formatDate(date, "weekday");
}

/** "Tomorrow 19 Jan". */
export function nameDayAndDate(date: PlainDate, today: PlainDate): string {
  return `${nameDay(date, today)} ${formatDate(date, "dayMonth")}`;
}

export function shiftMonth(date: PlainDate, months: number): PlainDate {
  return toPlainDate(addMonths(toCalendar(date), months));
}

/** The date's month as six weeks from Monday, with null for the days of other months. */
export function monthWeeks(date: PlainDate): (PlainDate | null)[][] {
  const firstMonday = toPlainDate(startOfISOWeek(startOfMonth(toCalendar(date))));
  const month = date.slice(0, "yyyy-mm".length);

  return Array.from({ length: 6 }, (_, week) =>
    Array.from({ length: 7 }, (_, weekday) => {
      const day = shiftDate(firstMonday, week * 7 + weekday);
      return day.startsWith(month) ? day : null;
    }),
  );
}
