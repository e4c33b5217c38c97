import type { Light } from "@/core/sky/sun";
import { heightOnCurve } from "@/core/tides/engine";
import type { Turn } from "@/core/tides/tideSpan";
import { formatDate } from "@/core/time/plainDate";
import type { Span } from "@/core/time/span";
import type { Box, Interval, Point } from "@/ui/chart/layout/geometry";
import { ellipse } from "@/ui/chart/layout/paths";
import { MARKS, type DayRow } from "../dayRows";
import { captionAt, rectangle, type Caption, type Words } from "./figure";
import { drawStrip } from "./strip";
import type { Line, RowLabels } from "./weekLabels";

// Points at the default text size.
export const DATE_WIDTH = 66;
const DATE_INDENT = 10;
const MOON_CENTRE = 50;
const LINE_HEIGHT = 20;

export const BAR_THICKNESS = 6;
const BAR_LANE = 10;
const DOT_RADIUS = 3;
const RING_RADIUS = 5.5;
const NOW_TICK = 10;

type RowPlan = DayRow & RowLabels;

/** The room that a row needs under its curve, for its bars and its remarks. */
export function footOf({ windows, under }: RowPlan, scale: number): number {
  return Math.round((windows?.length ? BAR_LANE : 0) + under.length * LINE_HEIGHT * scale);
}

/** A row's words. `box` is where its curve goes. */
export function captionRow(row: RowPlan, box: Box, scale: number): Caption[] {
  const { date } = row.day;
  const lineHeight = LINE_HEIGHT * scale;
  const bottom = box.top + box.height;
  const onLine = (line: Line, y: number) =>
    line.map(({ words, left }) => captionAt(words, { x: left, y }, scale));

  const dateWords: Words[] = [
    row.isToday
      ? { text: "Today", variant: "caption", tone: "water" }
      : { text: formatDate(date, "shortWeekday"), variant: "caption", tone: "text" },
    { text: formatDate(date, "dayOfMonth"), variant: "heading", tone: "text" },
    { text: `${MARKS.range} ${row.range}`, variant: "small", tone: "quiet" },
  ];
  const underTop = bottom + footOf(row, scale) - row.under.length * lineHeight;

  return [
    ...dateWords.map((words, line) =>
      captionAt(
        words,
        { x: DATE_INDENT, y: box.top + box.height / 2 + (line - 1) * lineHeight },
        scale,
      ),
    ),
    ...onLine(row.highs, box.top + lineHeight / 2 + 1),
    ...onLine(row.lows, bottom - lineHeight / 2),
    ...row.under.flatMap((line, index) => onLine(line, underTop + (index + 0.5) * lineHeight)),
  ];
}

export function placeMoon({ moon }: DayRow, box: Box, scale: number) {
  return { moon, x: MOON_CENTRE * scale, y: box.top + box.height / 2 };
}

type Setting = { domain: Interval; scale: number; nowMs: number };

/** A row's shapes. */
export function drawRow(row: DayRow, box: Box, { domain, scale, nowMs }: Setting) {
  const { day, turns, bestLow, windows = [] } = row;
  const labels = LINE_HEIGHT * scale;
  const margins = { top: labels + DOT_RADIUS - 1, bottom: labels + RING_RADIUS };
  const frame = { box, domain, margins, segmentsPerDay: 48 };
  const { line, water, xAt, pointAt } = drawStrip([day], frame);

  const shade = (...lights: Light[]) =>
    day.sun.periods
      .filter(({ light }) => lights.includes(light))
      .map(({ fromMs, toMs }) =>
        rectangle({ ...box, left: xAt(fromMs), width: xAt(toMs) - xAt(fromMs) }),
      )
      .join("");
  const dots = (type: Turn["type"]) =>
    turns.map((turn) => (turn.type === type ? ellipse(pointAt(turn), DOT_RADIUS) : "")).join("");
  const tick = ({ x, y }: Point) => `M${x} ${y - NOW_TICK / 2}v${NOW_TICK}`;

  const barY = box.top + box.height + BAR_LANE - BAR_THICKNESS / 2;
  // A bar's round ends are drawn beyond its path, and a brief window is a dot.
  const bar = ({ fromMs, toMs }: Span) => {
    const inset = Math.min(BAR_THICKNESS, xAt(toMs) - xAt(fromMs) - 0.1) / 2;
    return `M${xAt(fromMs) + inset} ${barY}H${xAt(toMs) - inset}`;
  };

  return {
    line,
    water,
    sky: rectangle(box),
    twilight: shade("dawn", "dusk"),
    night: shade("dark"),
    rule: `M0 ${box.top + 0.5}H${box.left + box.width}`,
    highs: dots("high"),
    lows: (bestLow ? ellipse(pointAt(bestLow), RING_RADIUS) : "") + dots("low"),
    bars: windows.map(bar).join(""),
    now: row.isToday
      ? tick(pointAt({ timeMs: nowMs, height: heightOnCurve(day.curve, nowMs) }))
      : "",
  };
}
