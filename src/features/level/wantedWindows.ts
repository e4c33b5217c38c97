import type { Harmonics } from "@/core/tides/engine";
import type { TideFormat } from "@/core/tides/tideFormat";
import { wantedSpans, type WaterLevel } from "@/core/tides/tideSpan";
import { roundToMinute } from "@/core/time/clockText";
import type { PlainDate } from "@/core/time/plainDate";
import { portDay } from "@/core/time/portTime";
import { clipTo, DAY_MS, type Span } from "@/core/time/span";

type DayInView = {
  date: PlainDate;
  /** The last date that the tier shows. No time after it is given away. */
  lastDate: PlainDate;
};

/** Its span is cut to the day, while its text may run on: "17:00 to Tue 01:00". */
export type WantedWindow = Span & { text: string };

export function wantedWindowsOn(
  harmonics: Harmonics,
  level: WaterLevel,
  { date, lastDate }: DayInView,
  format: TideFormat,
): WantedWindow[] {
  const day = portDay(format.clock, date);
  // On the last day, it looks just far enough to tell whether a window runs on.
  const horizonMs = day.toMs + (date < lastDate ? DAY_MS : 1);

  const describe = ({ fromMs, toMs }: Span) => {
    const end = toMs === horizonMs ? "past midnight" : format.timeSeenFrom(date, toMs);
    if (fromMs > day.fromMs) return `${format.timeSeenFrom(date, fromMs)} to ${end}`;
    return toMs < day.toMs ? `Until ${end}` : "All day";
  };
  const windows = wantedSpans(harmonics, level, { fromMs: day.fromMs, toMs: horizonMs })
    .filter(
      ({ fromMs, toMs }) => fromMs < day.toMs && roundToMinute(format.clock, toMs) > day.fromMs,
    )
    .map(({ fromMs, toMs }) => ({ fromMs, toMs, text: describe({ fromMs, toMs }) }));
  return clipTo(day, windows);
}

/** "Until 01:00, 05:00 to 13:00", or "At no time". */
export function listWindows(windows: readonly WantedWindow[], separator = ", "): string {
  return windows.map(({ text }) => text).join(separator) || "At no time";
}
