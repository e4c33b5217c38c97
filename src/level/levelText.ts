import { levelWindows, type Harmonics, type LevelWindow } from "@/tides/engine";
import type { TideFormat } from "@/tides/tideFormat";
import { LOOK_AHEAD_MS } from "@/tides/tideNow";
import { DAY_MS, MINUTE_MS } from "@/time/durations";
import type { PlainDate } from "@/time/plainDate";
import { dateAt, portDay, type PortDay } from "@/time/portTime";
import { overlaps, type Span } from "@/time/span";

export const SIDE_NAMES = { above: "Above", below: "Below" };

/** "Above 1.80 m until 09:53". */
export function describeLevelNow(
  tide: Harmonics,
  level: number,
  nowMs: number,
  format: TideFormat,
) {
  const [current, next] = levelWindows(tide, level, nowMs, nowMs + LOOK_AHEAD_MS);
  const state = `${SIDE_NAMES[current!.side]} ${format.height(level)}`;
  if (!next) return `${state} for the next ${LOOK_AHEAD_MS / DAY_MS} days`;
  return `${state} until ${format.timeSeenFrom(dateAt(format.clock, nowMs), next.fromMs)}`;
}

type DayInView = {
  date: PlainDate;
  /** The last date that the tier shows. No time after it is given away. */
  lastDate: PlainDate;
};

/** When the water is above a level on a day and when below, each as a list of worded stretches. */
export function describeLevelOn(
  tide: Harmonics,
  level: number,
  { date, lastDate }: DayInView,
  format: TideFormat,
): Record<LevelWindow["side"], string[]> {
  const day = portDay(format.clock, date);
  const lookAheadMs = date < lastDate ? DAY_MS : MINUTE_MS;
  const known = { fromMs: day.fromMs - DAY_MS, toMs: day.toMs + lookAheadMs };
  const windows = levelWindows(tide, level, known.fromMs, known.toMs);

  const onSide = (side: LevelWindow["side"]) => {
    const stretches = windows.filter((window) => window.side === side && overlaps(window, day));
    if (stretches.length === 0) return ["At no time"];
    return stretches.map((stretch) => describeStretch(stretch, day, known, format));
  };
  return { above: onSide("above"), below: onSide("below") };
}

function describeStretch({ fromMs, toMs }: Span, day: PortDay, known: Span, format: TideFormat) {
  if (fromMs <= day.fromMs && toMs >= day.toMs) return "All day";
  const from = format.timeSeenFrom(day.date, fromMs);
  const to = format.timeSeenFrom(day.date, toMs);
  if (fromMs === known.fromMs) return `Until ${to}`;
  return toMs === known.toMs ? `${from} to past midnight` : `${from} to ${to}`;
}
