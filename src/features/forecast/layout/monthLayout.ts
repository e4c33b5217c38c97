import { moonOfDay, type MoonState } from "@/core/sky/moon";
import { formatDecimal } from "@/core/text/numbers";
import { toMetres } from "@/core/tides/heights";
import type { TideFormat } from "@/core/tides/tideFormat";
import type { TideDay, Turn } from "@/core/tides/tideSpan";
import type { DateFormat } from "@/core/time/dateFormat";
import { formatDate } from "@/core/time/plainDate";
import { isWithin } from "@/core/time/span";
import { WEEK_DAYS } from "@/features/pro/limits";
import { clamp, type Box, type Interval } from "@/ui/chart/layout/geometry";
import { ellipse } from "@/ui/chart/layout/paths";
import { TOUCH_SIZE, TYPE } from "@/ui/theme";
import { speakTurn } from "../dayRows";
import { daylightLowOf, rangeOf, type BestLows } from "../highlights";
import {
  captionAround,
  mergePaths,
  rectangle,
  widthOf,
  type Figure,
  type Space,
  type Words,
} from "./figure";
import { drawStrip, sharedDomain } from "./strip";

// Points at the default text size.
const TEXT_BAND = 20;
const DATE_OFFSET = 7;
const MOON_OFFSET = 12;

const LOWEST_CURVE = 26;
const TALLEST_CURVE = 72;
const DOT_RADIUS = 2.25;

type Cell = {
  day: TideDay;
  box: Box;
  low: Turn | undefined;
  isBest: boolean;
  isToday: boolean;
  moon: MoonState;
};

type Context = { best: BestLows; nowMs: number; format: TideFormat; dates: DateFormat };

export type MonthLayout = Figure<keyof ReturnType<typeof drawWeek>>;

/** A month as a calendar, with each week's curve running through its days on one scale. */
export function layOutMonth(days: readonly TideDay[], space: Space, context: Context): MonthLayout {
  const { best, nowMs, format, dates } = context;
  const width = space.width / WEEK_DAYS;
  // Seven columns can't reflow, so their text grows only as far as they have room for.
  const scale = Math.min(space.textScale, width / TOUCH_SIZE, TYPE.small.maxScale);
  const band = Math.round(TEXT_BAND * scale);

  const firstColumn = dates.weekdays.indexOf(formatDate(days[0]!.date, "weekday"));
  const weekCount = Math.ceil((firstColumn + days.length) / WEEK_DAYS);
  const height =
    2 * band + clamp(Math.floor(space.height / weekCount) - 2 * band, LOWEST_CURVE, TALLEST_CURVE);

  const cells = days.map((day, index): Cell => {
    const place = firstColumn + index;
    const bestLow = best.lows.find(({ date }) => date === day.date)?.turn;
    return {
      day,
      box: {
        left: (place % WEEK_DAYS) * width,
        top: Math.floor(place / WEEK_DAYS) * height,
        width,
        height,
      },
      low: bestLow ?? daylightLowOf(day),
      isBest: bestLow !== undefined,
      isToday: isWithin(day, nowMs),
      moon: moonOfDay(day, nowMs),
    };
  });
  const weeks = Array.from({ length: weekCount }, (_, week) =>
    cells.filter(({ box }) => box.top === week * height),
  );
  const domain = sharedDomain(days);

  // Heights keep as many decimals as the longest of them has room for.
  const fitsWith = (decimals: number) =>
    cells.every((cell) => widthOf(lowWords(cell, format, decimals), scale) <= width);
  const decimals = [2, 1].find(fitsWith) ?? 0;

  function captionCell(cell: Cell) {
    const { left, top } = cell.box;
    const text = formatDate(cell.day.date, "dayOfMonth");
    const date: Words = { text, variant: "label", tone: cell.isToday ? "water" : "text" };
    const low = lowWords(cell, format, decimals);
    return [
      captionAround(
        date,
        { x: left + width / 2 - DATE_OFFSET * scale, y: top + band / 2 + 1 },
        scale,
      ),
      captionAround(low, { x: left + width / 2, y: top + height - band / 2 }, scale),
    ];
  }

  return {
    width: space.width,
    height: weekCount * height,
    scale,
    paths: mergePaths(weeks.map((week) => drawWeek(week, domain, band))),
    moons: cells.map(({ moon, box }) => ({
      moon,
      x: box.left + width / 2 + MOON_OFFSET * scale,
      y: box.top + band / 2 + 1,
    })),
    captions: cells.flatMap(captionCell),
    days: cells.map((cell) => ({
      date: cell.day.date,
      box: cell.box,
      spoken: speakCell(cell, context),
    })),
  };
}

function drawWeek(cells: readonly Cell[], domain: Interval, band: number) {
  const { left, top, width, height } = cells[0]!.box;
  const box = { left, top: top + band, width: cells.length * width, height: height - 2 * band };
  const days = cells.map(({ day }) => day);
  const margins = { top: 2, bottom: 3 };
  const { line, water, pointAt } = drawStrip(days, { box, domain, margins, segmentsPerDay: 24 });
  const midnights = cells
    .slice(1)
    .map((cell) => `M${Math.round(cell.box.left) - 0.5} ${top}v${height}`);
  const outline = (cell: Box) =>
    rectangle({ left: cell.left + 1, top: top + 1, width: width - 2, height: height - 2 });

  return {
    line,
    water,
    rule: `M0 ${top + 0.5}H${WEEK_DAYS * width}${midnights.join("")}`,
    best: cells.map((cell) => (cell.isBest ? rectangle(cell.box) : "")).join(""),
    today: cells.map((cell) => (cell.isToday ? outline(cell.box) : "")).join(""),
    lows: cells.map(({ low }) => (low ? ellipse(pointAt(low), DOT_RADIUS) : "")).join(""),
  };
}

function lowWords({ low, isBest }: Cell, { unit }: TideFormat, decimals: number): Words {
  const text = low ? formatDecimal(low.height / toMetres(1, unit), decimals) : "–";
  return isBest
    ? { text, variant: "caption", tone: "low" }
    : { text, variant: "small", tone: "quiet" };
}

function speakCell({ day, low, isToday, moon }: Cell, { format, dates }: Context): string {
  return [
    dates.long(day.date) + (isToday ? ", today" : ""),
    low ? `Daylight ${speakTurn(low, format)}` : "No daylight low",
    `range ${format.height(rangeOf(day))}`,
    moon.phaseName,
  ].join(". ");
}
