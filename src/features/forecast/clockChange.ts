import type { TideDay } from "@/core/tides/tideSpan";
import { formatOffset } from "@/core/time/clockText";
import { offsetAt } from "@/core/time/portTime";
import { DAY_MS } from "@/core/time/span";

/** How much longer than usual a day is. It is negative when the clocks go forward. */
const gainOf = ({ fromMs, toMs }: TideDay) => toMs - fromMs - DAY_MS;

/** "Clocks go back to UTC−8", on the day that they do. */
export function describeClockChange(day: TideDay): string | undefined {
  if (gainOf(day) === 0) return undefined;
  const offset = formatOffset(offsetAt(day.site, day.toMs));
  return `Clocks go ${gainOf(day) > 0 ? "back" : "forward"} to ${offset}`;
}

/** "UTC−7", for a time that the day's clock shows twice. */
export function offsetIfRepeated(day: TideDay, timeMs: number): string | undefined {
  const gainMs = Math.max(gainOf(day), 0);
  const isRepeated = offsetAt(day.site, timeMs - gainMs) !== offsetAt(day.site, timeMs + gainMs);
  return isRepeated ? formatOffset(offsetAt(day.site, timeMs)) : undefined;
}
