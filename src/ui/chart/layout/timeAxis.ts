import type { TideFormat } from "@/core/tides/tideFormat";
import { formatDate, shiftDate } from "@/core/time/plainDate";
import { dateAt, instantAt, portDay } from "@/core/time/portTime";
import { DAY_MS, type Span } from "@/core/time/span";
import { measureLines, SMALLEST_FONT, type Label } from "./label";
import type { Plot } from "./scales";

/** Above and below the labels. */
export const AXIS_PADDING = 5;

type TimeAxis = { labels: Label[]; dividers: number[] };

/** Every third hour on the port's clock, or every sixth when those would crowd. */
export function hourAxis({ fromMs }: Span, plot: Plot, format: TideFormat): TimeAxis {
  const date = dateAt(format.clock, fromMs);
  const every = (hours: number, fontSize: number) =>
    Array.from({ length: 24 / hours - 1 }, (_, index) => {
      const timeMs = instantAt(format.clock, date, (index + 1) * hours * 60);
      return labelAt(timeMs, [format.hour(timeMs)], { ...plot, fontSize });
    });

  const labels = [3, 6].map((hours) => every(hours, plot.fontSize)).find(areApart);
  return { labels: labels ?? every(6, SMALLEST_FONT), dividers: [] };
}

/** Each day named under its middle, with a divider at each midnight. */
export function dayAxis({ fromMs, toMs }: Span, plot: Plot, { clock }: TideFormat): TimeAxis {
  const days = Array.from({ length: Math.round((toMs - fromMs) / DAY_MS) }, (_, index) =>
    portDay(clock, shiftDate(dateAt(clock, fromMs), index)),
  );
  const named = (style: "shortWeekday" | "tinyWeekday", fontSize: number) =>
    days.map((day) => {
      const lines = [formatDate(day.date, style), formatDate(day.date, "dayOfMonth")];
      return labelAt((day.fromMs + day.toMs) / 2, lines, { ...plot, fontSize });
    });

  const labels = named("shortWeekday", plot.fontSize);
  const fitsEachDay = labels.every(({ width }) => width <= (plot.width - plot.left) / days.length);
  return {
    labels: fitsEachDay ? labels : named("tinyWeekday", SMALLEST_FONT),
    dividers: days.map((day) => plot.xAt(day.fromMs)),
  };
}

function labelAt(timeMs: number, lines: string[], plot: Plot): Label {
  const size = measureLines(lines, plot.fontSize);
  const left = plot.xAt(timeMs) - size.width / 2;
  return { ...size, kind: "time", ground: "sea", left, top: plot.bottom + AXIS_PADDING };
}

function areApart(labels: Label[]): boolean {
  return labels.every(({ left, width }, index) => {
    return left + width + AXIS_PADDING <= (labels[index + 1]?.left ?? Infinity);
  });
}
