import type { PlainDate } from "./plainDate";
import { DAY_MS, MINUTE_MS, type Span } from "./span";
import { zoneOffsetAt } from "./zones";

/** A port's clock: its standard offset, and the IANA zone that adds summer time, if any. */
export type PortClock = { tzOffsetMin: number; timeZone: string | null };

/** Midnight to midnight at a port: 23 or 25 hours when its clocks change. */
export type PortDay = Span & { date: PlainDate };

const MINUTES_PER_DAY = DAY_MS / MINUTE_MS;

/** The offset in force, in minutes east of UTC. */
export function offsetAt({ tzOffsetMin, timeZone }: PortClock, timeMs: number): number {
  return (timeZone === null ? null : zoneOffsetAt(timeZone, timeMs)) ?? tzOffsetMin;
}

/** Shifts an instant so that its UTC fields read as the port's wall clock. */
export function toWallMs(clock: PortClock, timeMs: number): number {
  return timeMs + offsetAt(clock, timeMs) * MINUTE_MS;
}

export function dateAt(clock: PortClock, timeMs: number): PlainDate {
  return new Date(toWallMs(clock, timeMs)).toISOString().slice(0, "yyyy-mm-dd".length);
}

/**
 * The instant when the port's clock reads `minuteOfDay` on `date`. A reading that comes twice
 * gives its first time; one that the clocks skip is read on the clock from before the change.
 */
export function instantAt(clock: PortClock, date: PlainDate, minuteOfDay: number): number {
  const wallMs = Date.parse(date) + minuteOfDay * MINUTE_MS;
  const onEarlierClock = wallMs - offsetAt(clock, wallMs - DAY_MS) * MINUTE_MS;
  const onLaterClock = wallMs - offsetAt(clock, wallMs + DAY_MS) * MINUTE_MS;
  const readsRight = (timeMs: number) => toWallMs(clock, timeMs) === wallMs;
  return [onEarlierClock, onLaterClock].find(readsRight) ?? onEarlierClock;
}

export function portDay(clock: PortClock, date: PlainDate): PortDay {
  return { date, fromMs: instantAt(clock, date, 0), toMs: instantAt(clock, date, MINUTES_PER_DAY) };
}

/** From the first date's start to the last one's end. */
export function spanOfDates(clock: PortClock, dates: readonly PlainDate[]): Span {
  return {
    fromMs: instantAt(clock, dates[0]!, 0),
    toMs: instantAt(clock, dates.at(-1)!, MINUTES_PER_DAY),
  };
}
