import { UTCDateMini } from "@date-fns/utc/date/mini";
import { addDays } from "date-fns/addDays";
import { format } from "date-fns/format";

/** A calendar date that belongs to no zone, as "2027-01-18". */
export type PlainDate = string;

/** The date's midnight, on a clock that date-fns reads the same in every phone zone. */
export function toCalendar(date: PlainDate): Date {
  return new UTCDateMini(Date.parse(date));
}

export function toPlainDate(calendar: Date | number): PlainDate {
  return new Date(calendar).toISOString().slice(0, 10);
}

export function shiftDate(date: PlainDate, days: number): PlainDate {
  return toPlainDate(addDays(toCalendar(date), days));
}

const DATE_STYLES = {
  dayOfMonth: "d",
  weekday: "EEEE",
  shortWeekday: "EEE",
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
