import { DAY_MS, MINUTE_MS } from "./span";

/** A zone's offset in minutes east of UTC, or null where its source doesn't know. */
export type OffsetReader = (timeMs: number) => number | null;

/**
 * Reads a zone from the phone's own data. Intl is slow on Hermes, so it is asked once per UTC
 * midnight, and for other instants only on the days when the clocks change.
 */
export function createPhoneReader(timeZone: string): OffsetReader {
  const formatter = createFormatter(timeZone);
  if (!formatter) return () => null;

  const midnightOffsets = new Map<number, number>();
  const offsetAtMidnight = (day: number) => {
    const offset = midnightOffsets.get(day) ?? readOffset(formatter, day * DAY_MS);
    midnightOffsets.set(day, offset);
    return offset;
  };

  return (timeMs) => {
    const day = Math.floor(timeMs / DAY_MS);
    const offset = offsetAtMidnight(day);
    return offset === offsetAtMidnight(day + 1) ? offset : readOffset(formatter, timeMs);
  };
}

function createFormatter(timeZone: string): Intl.DateTimeFormat | null {
  try {
    return new Intl.DateTimeFormat("en-US", {
      timeZone,
      hourCycle: "h23",
      year: "numeric",
      month: "numeric",
      day: "numeric",
      hour: "numeric",
      minute: "numeric",
    });
  } catch {
    return null;
  }
}

// Reads plain digits, since Hermes on iOS splits offset names wrongly and may print midnight as 24.
function readOffset(formatter: Intl.DateTimeFormat, timeMs: number): number {
  const digits = formatter.format(timeMs).match(/\d+/g) ?? [];
  const [month = 1, day = 1, year = 0, hour = 0, minute = 0] = digits.map(Number);
  const wallMs = Date.UTC(year, month - 1, day, hour % 24, minute);
  return wallMs / MINUTE_MS - Math.floor(timeMs / MINUTE_MS);
}
