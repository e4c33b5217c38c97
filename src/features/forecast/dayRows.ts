import { moonOfDay, type MoonState } from "@/core/sky/moon";
import { countOf } from "@/core/text/numbers";
import { principalTurns } from "@/core/tides/engine";
import type { TideFormat } from "@/core/tides/tideFormat";
import type { TideDay, Turn, WaterLevel } from "@/core/tides/tideSpan";
import { describeClockChange } from "@/core/time/clockText";
import type { DateFormat } from "@/core/time/dateFormat";
import type { PlainDate } from "@/core/time/plainDate";
import { listWindows, wantedWindowsOn, type WantedWindow } from "@/features/level/wantedWindows";
import type { Tone } from "@/ui/theme";
import { extremeRanges, LIGHT_WORDS, rangeOf, type BestLows } from "./highlights";

/** Characters of our own font, which cost less to draw than icons. */
export const MARKS = { range: "↕", daylight: "☼", high: "●", low: "○" };

/** A `caption` takes the place of the text under a curve. */
type Fact = { text: string; caption?: string; tone: Tone };

/** What the table says of a day, whether it is drawn as a curve or set in columns. */
export type DayRow = {
  day: TideDay;
  isToday: boolean;
  moon: MoonState;
  range: string;
  /** Two highs and two lows at most. */
  turns: Turn[];
  bestLow: Turn | undefined;
  facts: Fact[];
  /** When the water is on the wanted side, if the port has a level. */
  windows: WantedWindow[] | undefined;
  spoken: string;
};

type Context = {
  best: BestLows;
  level: WaterLevel | null;
  nowMs: number;
  today: PlainDate;
  /** The last date that the tier shows. */
  lastDate: PlainDate;
  format: TideFormat;
  dates: DateFormat;
};

export function describeDays(days: readonly TideDay[], context: Context): DayRow[] {
  const { best, level, nowMs, today, lastDate, format, dates } = context;
  const { largest, smallest } = extremeRanges(days);

  return days.map((day) => {
    const { date } = day;
    const turns = principalTurns(day.turns);
    const leftOut = day.turns.length - turns.length;
    const bestLow = best.lows.find((low) => low.date === date)?.turn;
    const clockChange = describeClockChange(day.site, day);

    const facts: Fact[] = [];
    if (bestLow) {
      const text = `${best.title}, ${format.time(bestLow.timeMs)}`;
      // The curve gives its time, unless it is among the turns left out.
      const caption = `${MARKS.daylight} ${turns.includes(bestLow) ? best.title : text}`;
      facts.push({ text, caption, tone: "low" });
    }
    if (day === largest || day === smallest) {
      const text = day === largest ? "Largest range" : "Smallest range";
      facts.push({ text, caption: `${MARKS.range} ${text}`, tone: "water" });
    }
    if (turns.length === 0) facts.push({ text: "No high or low", tone: "quiet" });
    if (leftOut > 0)
      facts.push({ text: `${countOf(leftOut, "more turn")} not shown`, tone: "quiet" });
    if (clockChange) facts.push({ text: clockChange, tone: "quiet" });

    const moon = moonOfDay(day, nowMs);
    const windows = level
      ? wantedWindowsOn(day.site, level, { date, lastDate }, format)
      : undefined;
    const spoken = [
      dates.nameDayAndDate(date, today),
      `range ${format.height(rangeOf(day))}`,
      ...turns.map((turn) => speakTurn(turn, format)),
      ...(level && windows ? [`${format.level(level)}: ${listWindows(windows)}`] : []),
      ...facts.map(({ text }) => text),
      moon.phaseName,
    ].join(". ");

    const range = format.heightValue(rangeOf(day));
    return { day, isToday: date === today, moon, range, turns, bestLow, facts, windows, spoken };
  });
}

/** "low 17:32, −0.46 m, at dusk". */
export function speakTurn({ type, timeMs, height, light }: Turn, format: TideFormat): string {
  const parts = [`${type} ${format.time(timeMs)}`, format.height(height), LIGHT_WORDS[light]];
  return parts.filter(Boolean).join(", ");
}

export function withNoteCount(spoken: string, noteCount: number | undefined): string {
  return noteCount ? `${spoken}. ${countOf(noteCount, "note")}` : spoken;
}
