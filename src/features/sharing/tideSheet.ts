import { Refusal } from "@/core/failures";
import { moonOfDay } from "@/core/sky/moon";
import { hasTide } from "@/core/tides/engine";
import { UNIT_NAMES } from "@/core/tides/heights";
import type { TideFormat } from "@/core/tides/tideFormat";
import { tidesOnEach } from "@/core/tides/tideSpan";
import { describeClockChange, formatOffsetOver } from "@/core/time/clockText";
import type { DateFormat } from "@/core/time/dateFormat";
import { formatDate, type PlainDate } from "@/core/time/plainDate";
import { dateAt, spanOfDates } from "@/core/time/portTime";
import { pageAt, type Extent } from "@/features/forecast/paging";
import { wantedWindowsOn } from "@/features/level/wantedWindows";
import { aboveDatum, type Port } from "@/features/ports/port";
import { describeCredit } from "@/features/ports/portText";
import { openDates, WEEK_DAYS } from "@/features/pro/limits";

type Request = {
  port: Port;
  extent: Extent;
  /** The day, the week's first day, or any day of the month. */
  date: PlainDate;
  nowMs: number;
  isPro: boolean;
  format: TideFormat;
  dates: DateFormat;
};

/** What a message and a printed page both say. */
export type TideSheet = ReturnType<typeof composeSheet>;
export type SheetDay = TideSheet["days"][number];

/** Leaves out the days that the tier locks, and refuses when there is no tide to give. */
export function composeSheet({ port, extent, date, nowMs, isPro, format, dates }: Request) {
  if (!hasTide(port)) throw new Refusal(`No harmonic data for ${port.name}`);

  const today = dateAt(port, nowMs);
  const { open } = pageAt(extent, date, { today, isPro });
  if (open.length === 0) throw new Refusal("These dates need Ebbmark Pro");

  const { lastDate } = openDates(today, isPro);
  const days = tidesOnEach(port, open).map((day) => ({
    ...day,
    name: dates.short(day.date),
    moon: moonOfDay(day, nowMs),
    clockChange: describeClockChange(day.site, day),
    windows: port.level
      ? wantedWindowsOn(port, port.level, { date: day.date, lastDate }, format)
      : [],
  }));
  const offset = formatOffsetOver(port, spanOfDates(port, open));
  const unit = UNIT_NAMES[format.unit].toLowerCase();

  return {
    port,
    format,
    days,
    period: namePeriod(open, dates),
    frame: [`Times in ${offset}`, `Heights in ${unit} ${aboveDatum(port.datum)}`],
    credit: describeCredit(port.stationId),
  };
}

/** "Mon 18 Jan 2027", "18–24 Jan 2027" or "January 2027". */
function namePeriod(period: PlainDate[], dates: DateFormat): string {
  const first = period[0]!;
  if (period.length > WEEK_DAYS) return formatDate(first, "monthYear");
  return period.length === 1 ? dates.withYear(first) : dates.rangeWithYear(first, period.at(-1)!);
}
