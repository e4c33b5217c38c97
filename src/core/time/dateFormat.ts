import {
  FIRST_DATE,
  firstOfMonth,
  formatDate,
  nameDay,
  shiftDate,
  weekdayOf,
  type PlainDate,
} from "./plainDate";

const WEEK = [0, 1, 2, 3, 4, 5, 6];
const WEEKS_IN_A_MONTH_GRID = 6;

/** Whether a language, such as "en-US", puts the month before the day. */
export function putsMonthFirst(languageTag: string): boolean {
  // Hermes on iOS tells parts apart by the marks between them, so only the first can be trusted.
  const first = new Intl.DateTimeFormat(languageTag, { day: "numeric", month: "short" })
    .formatToParts(0)
    .find(({ type }) => type !== "literal");
  return first?.type === "month";
}

export type DateFormat = ReturnType<typeof createDateFormat>;

type DateStyle = {
  isMonthFirst: boolean;
  /** From 0 for Sunday. */
  firstWeekday: number;
};

/** Dates in English words and the phone's order. */
export function createDateFormat({ isMonthFirst, firstWeekday }: DateStyle) {
  const inOrder = (day: string, month: string) =>
    isMonthFirst ? `${month} ${day}` : `${day} ${month}`;
  const dayWith = (month: "month" | "longMonth", date: PlainDate) =>
    inOrder(formatDate(date, "dayOfMonth"), formatDate(date, month));
  const dayMonth = (date: PlainDate) => dayWith("month", date);
  const short = (date: PlainDate) => `${formatDate(date, "shortWeekday")} ${dayMonth(date)}`;
  const pause = isMonthFirst ? ", " : " ";
  const thenYear = (date: PlainDate) => pause + formatDate(date, "year");

  function range(first: PlainDate, last: PlainDate) {
    if (first === last) return dayMonth(first);
    if (firstOfMonth(first) !== firstOfMonth(last)) return `${dayMonth(first)} – ${dayMonth(last)}`;
    const days = `${formatDate(first, "dayOfMonth")}–${formatDate(last, "dayOfMonth")}`;
    return inOrder(days, formatDate(first, "month"));
  }

  function weekOf(date: PlainDate) {
    const daysGone = (weekdayOf(date) - firstWeekday + WEEK.length) % WEEK.length;
    return WEEK.map((day) => shiftDate(date, day - daysGone));
  }

  return {
    /** "18 Jan" or "Jan 18". */
    dayMonth,
    /** "Mon 18 Jan" or "Mon Jan 18". */
    short,
    /** "Mon 18 Jan 2027" or "Mon Jan 18, 2027". */
    withYear: (date: PlainDate) => short(date) + thenYear(date),
    /** "Monday 18 January 2027" or "Monday, January 18, 2027". */
    long: (date: PlainDate) =>
      formatDate(date, "weekday") + pause + dayWith("longMonth", date) + thenYear(date),
    /** "Tomorrow 19 Jan". */
    nameDayAndDate: (date: PlainDate, today: PlainDate) =>
      `${nameDay(date, today)} ${dayMonth(date)}`,
    /** "18–24 Jan" or "28 Jan – 3 Feb". */
    range,
    /** "18–24 Jan 2027" or "28 Dec 2026 – 3 Jan 2027". */
    rangeWithYear: (first: PlainDate, last: PlainDate) =>
      thenYear(first) === thenYear(last)
        ? range(first, last) + thenYear(last)
        : [first, last].map((date) => dayMonth(date) + thenYear(date)).join(" – "),
    /** "Monday" to "Sunday", in the order of a month's columns. */
    weekdays: weekOf(FIRST_DATE).map((date) => formatDate(date, "weekday")),
    /** The date's month as six weeks, with null for the days of other months. */
    monthWeeks(date: PlainDate): (PlainDate | null)[][] {
      const month = firstOfMonth(date);
      return Array.from({ length: WEEKS_IN_A_MONTH_GRID }, (_, week) =>
        weekOf(shiftDate(month, week * WEEK.length)).map((day) =>
          firstOfMonth(day) === month ? day : null,
        ),
      );
    },
  };
}
