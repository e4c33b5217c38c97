import type { DateFormat } from "@/core/time/dateFormat";
import {
  clampDate,
  firstOfMonth,
  formatDate,
  shiftDate,
  shiftMonth,
  type PlainDate,
} from "@/core/time/plainDate";
import { openDates, WEEK_DAYS } from "@/features/pro/limits";

export type Extent = "day" | "week" | "month";

export type DatePage = {
  extent: Extent;
  /** Those that the tier shows. */
  open: PlainDate[];
  locked: PlainDate[];
  /** Where each arrow leads, unless the tier or the calendar ends there. */
  before: PlainDate | undefined;
  after: PlainDate | undefined;
};

type Tier = { today: PlainDate; isPro: boolean };

/** The day, the seven days from it, or its month. A week is moved to lie within the tier's dates. */
export function pageAt(extent: Extent, date: PlainDate, { today, isPro }: Tier): DatePage {
  const { firstDate, lastDate } = openDates(today, isPro);
  const nearestOpen = (any: PlainDate) => clampDate(any, firstDate, lastDate);
  const lastWeek = nearestOpen(shiftDate(lastDate, 1 - WEEK_DAYS));
  const start = {
    day: date,
    week: clampDate(date, firstDate, lastWeek),
    month: firstOfMonth(date),
  }[extent];
  const turn = (pages: number) =>
    extent === "month"
      ? shiftMonth(start, pages)
      : shiftDate(start, extent === "week" ? pages * WEEK_DAYS : pages);
  const next = turn(1);

  const page: DatePage = {
    extent,
    open: [],
    locked: [],
    before: start > firstDate ? nearestOpen(turn(-1)) : undefined,
    after: next <= lastDate ? next : undefined,
  };
  for (let each = start; each < next; each = shiftDate(each, 1)) {
    page[each >= firstDate && each <= lastDate ? "open" : "locked"].push(each);
  }
  return page;
}

/** Whether it is the page that today itself leads to. */
export function isTodaysPage({ extent, open }: DatePage, today: PlainDate): boolean {
  return extent === "month" ? open.includes(today) : open[0] === today;
}

/** "Mon 18 Jan", "18–24 Jan" or "January 2027". A day or a week names any year but this one. */
export function namePage({ extent, open }: DatePage, today: PlainDate, dates: DateFormat): string {
  const [first, last] = [open[0]!, open.at(-1)!];
  if (extent === "month") return formatDate(first, "monthYear");
  const isThisYear = open.every((date) => formatDate(date, "year") === formatDate(today, "year"));
  if (extent === "day") return isThisYear ? dates.short(first) : dates.withYear(first);
  return isThisYear ? dates.range(first, last) : dates.rangeWithYear(first, last);
}
