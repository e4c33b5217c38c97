import { levelWindows, type Harmonics, type LevelWindow } from "@/core/tides/engine";
import type { TideFormat } from "@/core/tides/tideFormat";
import { LOOK_AHEAD_MS } from "@/core/tides/tideNow";
import { roundToMinute } from "@/core/time/clockText";
import type { PlainDate } from "@/core/time/plainDate";
import { dateAt, portDay } from "@/core/time/portTime";
import { DAY_MS, type Span } from "@/core/time/span";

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
  // On the last day, it looks just far enough to tell whether a stretch runs on.
  const horizonMs = day.toMs + (date < lastDate ? DAY_MS : 1);
  const windows = levelWindows(tide, level, day.fromMs, horizonMs).filter(
    ({ fromMs, toMs }) => fromMs < day.toMs && roundToMinute(format.clock, toMs) > day.fromMs,
  );

  const describe = ({ fromMs, toMs }: Span) => {
    const end = toMs === horizonMs ? "past midnight" : format.timeSeenFrom(date, toMs);
    if (fromMs > day.fromMs) return `${format.time(fromMs)} to ${end}`;
    return toMs < day.toMs ? `Until ${end}` : "All day";
  };
  const onSide = (side: LevelWindow["side"]) => {
    const stretches = windows.filter((window) => window.side === side);
    return stretches.length > 0 ? stretches.map(describe) : ["At no time"];
  };
  return { above: onSide("above"), below: onSide("below") };
}
