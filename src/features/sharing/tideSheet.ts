import { getDaysInMonth } from "date-fns/getDaysInMonth";
import { startOfMonth } from "date-fns/startOfMonth";
import { Refusal } from "@/core/failures";
import { hasTide } from "@/core/tides/engine";
import { UNIT_NAMES } from "@/core/tides/heights";
import type { TideFormat } from "@/core/tides/tideFormat";
import { tidesOn, type TideDay } from "@/core/tides/tideSpan";
import { formatOffsetOver } from "@/core/time/clockText";
import {
  formatDate,
  shiftDate,
  toCalendar,
  toPlainDate,
  type PlainDate,
} from "@/core/time/plainDate";
import { offsetAt } from "@/core/time/portTime";
import { describeLevelOn, SIDE_NAMES } from "@/features/level/levelText";
import { aboveDatum, type Port } from "@/features/ports/port";
import { describeCredit } from "@/features/ports/portText";
import { isDateOpen, openDates, WEEK_DAYS } from "@/features/pro/limits";

export type Extent = "day" | "week" | "month";

type Request = {
  port: Port;
  extent: Extent;
  /** The day, the week's first day, or any day of the month. */
  date: PlainDate;
  today: PlainDate;
  isPro: boolean;
  format: TideFormat;
};

export type SheetDay = TideDay & {
  /** When the water is on the wanted side of the port's level, in words. */
  windows: string | undefined;
  /** "UTC−8, then UTC−7", on the day that the clocks change. */
  clockChange: string | undefined;
};

/** What a message and a printed page both say. */
export type TideSheet = ReturnType<typeof composeSheet>;

/** Leaves out the days that the tier locks, and refuses when there is no tide to give. */
export function composeSheet(request: Request) {
  const { port, extent, date, today, isPro, format } = request;
  if (!hasTide(port)) throw new Refusal(`No harmonic data for ${port.name}`);

  const asked = datesOf(extent, date);
  const days = asked
    .filter((each) => isDateOpen(each, today, isPro))
    .map((each) => dayOf(each, request));
  const [first, last] = [days[0], days.at(-1)];
  if (!first || !last) throw new Refusal("These dates need Ebbmark Pro");

  const isWholeMonth = extent === "month" && days.length === asked.length;
  const offset = formatOffsetOver(port, { fromMs: first.fromMs, toMs: last.toMs });
  const unit = UNIT_NAMES[format.unit].toLowerCase();

  return {
    port,
    format,
    days,
    dates: isWholeMonth
      ? `${formatDate(date, "month")} ${formatDate(date, "year")}`
      : nameDates(first.date, last.date),
    frame: [`Times: ${offset}`, `Heights: ${unit} ${aboveDatum(port.datum)}`],
    levelName: port.level && `${SIDE_NAMES[port.level.side]} ${format.height(port.level.height)}`,
    credit: describeCredit(port.stationId),
  };
}

function datesOf(extent: Extent, date: PlainDate): PlainDate[] {
  const first = extent === "month" ? toPlainDate(startOfMonth(toCalendar(date))) : date;
  const length = { day: 1, week: WEEK_DAYS, month: getDaysInMonth(toCalendar(date)) }[extent];
  return Array.from({ length }, (_, index) => shiftDate(first, index));
}

function nameDates(first: PlainDate, last: PlainDate): string {
  const end = formatDate(last, "withYear");
  return first === last ? end : `${formatDate(first, "short")} to ${end}`;
}

function dayOf(date: PlainDate, { port, today, isPro, format }: Request): SheetDay {
  const day = tidesOn(port, date);
  const { level } = port;
  const { lastDate } = openDates(today, isPro);
  // From just before midnight, since some clocks change on the stroke of it.
  const sinceEve = { fromMs: day.fromMs - 1, toMs: day.toMs };
  const clocksChange = offsetAt(port, sinceEve.fromMs) !== offsetAt(port, day.toMs - 1);

  return {
    ...day,
    windows: level
      ? describeLevelOn(port, level.height, { date, lastDate }, format)[level.side].join(", ")
      : undefined,
    clockChange: clocksChange ? formatOffsetOver(port, sinceEve) : undefined,
  };
}
