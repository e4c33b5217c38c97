import { mostExtreme } from "@/core/tides/engine";
import type { TideFormat } from "@/core/tides/tideFormat";
import type { TideDay, Turn } from "@/core/tides/tideSpan";
import type { PlainDate } from "@/core/time/plainDate";
import { isWithin } from "@/core/time/span";
import { WEEK_DAYS } from "@/features/pro/limits";

// Metres. Heights that differ by less may print the same.
const NOTICEABLE = 0.01;

/** How a turn's light is told. Daylight goes without saying. */
export const LIGHT_WORDS = {
  day: undefined,
  dawn: "at dawn",
  dusk: "at dusk",
  dark: "in the dark",
};

/** From the day's lowest water to its highest, which holds on a day with a single turn too. */
export function rangeOf({ highest, lowest }: TideDay): number {
  return highest - lowest;
}

/** The days of the largest and the smallest range. They are compared only over a whole week. */
export function extremeRanges(days: readonly TideDay[]): { largest?: TideDay; smallest?: TideDay } {
  const ranges = days.map(rangeOf);
  const [smallest, largest] = [Math.min(...ranges), Math.max(...ranges)];
  if (days.length < WEEK_DAYS || largest - smallest < NOTICEABLE) return {};
  return { largest: days[ranges.indexOf(largest)], smallest: days[ranges.indexOf(smallest)] };
}

/** A day's lowest low between sunrise and sunset, leaving out any before `fromMs`. */
export function daylightLowOf({ turns }: TideDay, fromMs = -Infinity): Turn | undefined {
  const inDaylight = turns.filter(({ light, timeMs }) => light === "day" && timeMs >= fromMs);
  return mostExtreme(inDaylight, "low");
}

export type BestLows = {
  /** Lowest first, and one a day at most. */
  lows: { date: PlainDate; turn: Turn }[];
  /** "Lowest daylight low", or why there is none. */
  title: string;
  /** Whether a lower one is left out for being over. */
  hasOnePassed: boolean;
};

/** While the days are under way, a low that has passed is no use to a plan, and doesn't count. */
export function bestDaylightLows(days: readonly TideDay[], nowMs: number, count = 1): BestLows {
  const bestFrom = (fromMs?: number) =>
    days
      .flatMap((day) => {
        const turn = daylightLowOf(day, fromMs);
        return turn ? { date: day.date, turn } : [];
      })
      .sort((first, second) => first.turn.height - second.turn.height)
      .slice(0, count);

  const ofAll = bestFrom();
  const isUnderWay = days.some((day) => isWithin(day, nowMs));
  const hasOnePassed = isUnderWay && ofAll.some(({ turn }) => turn.timeMs < nowMs);
  const lows = hasOnePassed ? bestFrom(nowMs) : ofAll;
  const name = ["No daylight low", "Lowest daylight low"][lows.length] ?? "Lowest daylight lows";
  return { lows, title: hasOnePassed ? `${name} to come` : name, hasOnePassed };
}

/** Says which low a week's curve rings, and why not a lower one that the curve shows. */
export function explainBestLow(
  { title, lows }: BestLows,
  days: readonly TideDay[],
  format: TideFormat,
) {
  const describe = ({ timeMs, height }: Turn) =>
    `${format.dayAndTime(timeMs)}, ${format.height(height)}`;
  const best = lows[0]?.turn;
  const lowest = mostExtreme(
    days.flatMap(({ turns }) => turns),
    "low",
  );
  const headline = best ? `${title}: ${describe(best)}` : title;
  if (!lowest || (best && best.height - lowest.height < NOTICEABLE)) return { headline };

  const reason = lowest.light === "day" ? "has passed" : `is ${LIGHT_WORDS[lowest.light]}`;
  return { headline, aside: `The lowest of all, ${describe(lowest)}, ${reason}.` };
}
