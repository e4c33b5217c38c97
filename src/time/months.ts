import { addMonths } from "date-fns/addMonths";
import { startOfISOWeek } from "date-fns/startOfISOWeek";
import { startOfMonth } from "date-fns/startOfMonth";
import { shiftDate, toCalendar, toPlainDate, type PlainDate } from "./plainDate";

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
