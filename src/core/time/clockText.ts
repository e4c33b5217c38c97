import { MINUS } from "@/core/text/numbers";
import { offsetAt, toWallMs, type PortClock, type PortDay } from "./portTime";
import { DAY_MS, MINUTE_MS, type Span } from "./span";

export type HourStyle = "12h" | "24h";

const twoDigits = (value: number) => String(value).padStart(2, "0");

/** Rounds to the nearest minute, but never into the port's next day. */
export function roundToMinute(clock: PortClock, timeMs: number): number {
  const roundedMs = Math.round(timeMs / MINUTE_MS) * MINUTE_MS;
  const dayOf = (instantMs: number) => Math.floor(toWallMs(clock, instantMs) / DAY_MS);
  return dayOf(roundedMs) > dayOf(timeMs) ? roundedMs - MINUTE_MS : roundedMs;
}

/** "2:24" and "pm". A 24-hour time has no period. */
type TimeParts = { digits: string; period?: "am" | "pm" };

export function timeParts(clock: PortClock, timeMs: number, style: HourStyle): TimeParts {
  const wall = new Date(toWallMs(clock, roundToMinute(clock, timeMs)));
  return inStyle(style, wall.getUTCHours(), `:${twoDigits(wall.getUTCMinutes())}`);
}

/** "14:24" or "2:24 pm". */
export function formatTime(clock: PortClock, timeMs: number, style: HourStyle): string {
  return joined(timeParts(clock, timeMs, style));
}

/** "15" or "3 pm". */
export function formatHour(clock: PortClock, timeMs: number, style: HourStyle): string {
  return joined(inStyle(style, new Date(toWallMs(clock, timeMs)).getUTCHours(), ""));
}

// Not by date-fns, which reads the phone's clock and so would lose the hour that it skips in spring.
function inStyle(style: HourStyle, hour: number, minutes: string): TimeParts {
  if (style === "24h") return { digits: twoDigits(hour) + minutes };
  return { digits: `${hour % 12 || 12}${minutes}`, period: hour < 12 ? "am" : "pm" };
}

// The space is non-breaking, so that no line ends between "10:00" and "pm".
function joined({ digits, period }: TimeParts): string {
  return period ? `${digits}\u00a0${period}` : digits;
}

/** "UTC", "UTC−8" or "UTC+5:30". */
export function formatOffset(offsetMin: number): string {
  if (offsetMin === 0) return "UTC";
  const hours = Math.floor(Math.abs(offsetMin) / 60);
  const minutes = Math.abs(offsetMin) % 60;
  const fraction = minutes === 0 ? "" : `:${twoDigits(minutes)}`;
  return `UTC${offsetMin < 0 ? MINUS : "+"}${hours}${fraction}`;
}

/** The offset in force over a span: "UTC−8", or "UTC−8, then UTC−7" when the clocks change. */
export function formatOffsetOver(clock: PortClock, { fromMs, toMs }: Span): string {
  const first = formatOffset(offsetAt(clock, fromMs));
  const last = formatOffset(offsetAt(clock, toMs - 1));
  return first === last ? first : `${first}, then ${last}`;
}

/** "Clocks go back to UTC−8", on the day that they do. */
export function describeClockChange(clock: PortClock, { fromMs, toMs }: PortDay) {
  const gainMs = toMs - fromMs - DAY_MS;
  if (gainMs === 0) return undefined;
  return `Clocks go ${gainMs > 0 ? "back" : "forward"} to ${formatOffset(offsetAt(clock, toMs))}`;
}

/** "UTC−7", for a minute that the clock shows twice as it goes back. */
export function offsetIfRepeated(clock: PortClock, timeMs: number): string | undefined {
  const shownMs = roundToMinute(clock, timeMs);
  const fallWithin = (reachMs: number) =>
    (offsetAt(clock, shownMs - reachMs) - offsetAt(clock, shownMs + reachMs)) * MINUTE_MS;
  // Clocks that go back by an hour repeat the hour on either side of the change.
  const fallMs = fallWithin(DAY_MS);
  return fallMs > 0 && fallWithin(fallMs) > 0 ? formatOffset(offsetAt(clock, shownMs)) : undefined;
}

/** "42 min", "3 h" or "3 h 42 min". */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.round(durationMs / MINUTE_MS);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
