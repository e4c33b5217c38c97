import { mostExtreme } from "@/core/tides/engine";
import type { TideDay, Turn } from "@/core/tides/tideSpan";
import { WEEK_DAYS } from "@/features/pro/limits";

// Metres. Ranges that differ by less would print the same.
const NOTICEABLE_RANGE = 0.01;

export type Highlights = {
  lowestDaylightLow: Turn | undefined;
  largestRange?: TideDay;
  smallestRange?: TideDay;
};

/** From the day's lowest water to its highest, which holds on a day with a single turn too. */
export function rangeOf({ highest, lowest }: TideDay): number {
  return highest - lowest;
}

/** What stands out among the days shown. Ranges are compared only over a whole week. */
export function findHighlights(days: readonly TideDay[]): Highlights {
  const daylightTurns = days.flatMap(({ turns }) => turns).filter(({ isDark }) => !isDark);
  const lowestDaylightLow = mostExtreme(daylightTurns, "low");

  const ranges = days.map(rangeOf);
  const [smallest, largest] = [Math.min(...ranges), Math.max(...ranges)];
  if (days.length < WEEK_DAYS || largest - smallest < NOTICEABLE_RANGE)
    return { lowestDaylightLow };

  return {
    lowestDaylightLow,
    largestRange: days[ranges.indexOf(largest)],
    smallestRange: days[ranges.indexOf(smallest)],
  };
}
