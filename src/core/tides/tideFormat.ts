import {
  formatHour,
  formatTime,
  offsetIfRepeated,
  timeParts,
  type HourStyle,
} from "@/core/time/clockText";
import { formatDate, type PlainDate } from "@/core/time/plainDate";
import { dateAt, type PortClock } from "@/core/time/portTime";
import type { Span } from "@/core/time/span";
import type { TideEvent, Trend } from "./engine";
import { formatHeight, formatHeightValue, type HeightUnit } from "./heights";
import type { WaterLevel } from "./tideSpan";

export const TURN_NAMES = { high: "High", low: "Low" };
export const SIDE_NAMES = { above: "Above", below: "Below" };
export const TREND_NAMES: Record<Trend, string> = { rising: "Rising", falling: "Falling" };

/** Said of a turn that is within 3 cm of the one before or after it. */
export const SLIGHT_TURN = "barely changes";

/** The palette colour that goes with each turn and trend. */
export const TIDE_TONES = { high: "water", rising: "water", low: "low", falling: "low" } as const;

export type TideFormat = ReturnType<typeof createTideFormat>;

export function createTideFormat(clock: PortClock, unit: HeightUnit, hourStyle: HourStyle) {
  const time = (timeMs: number) => formatTime(clock, timeMs, hourStyle);
  const dayAndTime = (timeMs: number) =>
    `${formatDate(dateAt(clock, timeMs), "shortWeekday")} ${time(timeMs)}`;
  const height = (metres: number) => formatHeight(metres, unit);

  return {
    clock,
    unit,
    time,
    dayAndTime,
    height,
    hour: (timeMs: number) => formatHour(clock, timeMs, hourStyle),
    heightValue: (metres: number) => formatHeightValue(metres, unit),
    timeParts: (timeMs: number) => timeParts(clock, timeMs, hourStyle),
    /** "2:24", for where an hour axis tells morning from afternoon. */
    digits: (timeMs: number) => timeParts(clock, timeMs, hourStyle).digits,
    /** "10:40 to 13:25". */
    times: ({ fromMs, toMs }: Span) => `${time(fromMs)} to ${time(toMs)}`,
    /** "Below 0.50 m". */
    level: (level: WaterLevel) => `${SIDE_NAMES[level.side]} ${height(level.height)}`,
    /** "High 1.89 m". */
    turnHeight: (turn: TideEvent) => `${TURN_NAMES[turn.type]} ${height(turn.height)}`,
    /** "09:53", "Tue 09:53" on another date than the one in view, or "01:27 (UTC−7)" if it repeats. */
    timeSeenFrom(date: PlainDate, timeMs: number) {
      const text = dateAt(clock, timeMs) === date ? time(timeMs) : dayAndTime(timeMs);
      const offset = offsetIfRepeated(clock, timeMs);
      return offset ? `${text} (${offset})` : text;
    },
  };
}
