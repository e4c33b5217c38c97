import { useMemo } from "react";
import { createTideFormat, type TideFormat } from "@/tides/tideFormat";
import { useHourStyle } from "@/time/hooks/useClock";
import type { PortClock } from "@/time/portTime";
import { useSettings } from "./useSettings";

/** Formats times on a port's clock and heights in the user's unit. */
export function useTideFormat({ tzOffsetMin, timeZone }: PortClock): TideFormat {
  const { unit } = useSettings();
  const hourStyle = useHourStyle();
  return useMemo(
    () => createTideFormat({ tzOffsetMin, timeZone }, unit, hourStyle),
    [tzOffsetMin, timeZone, unit, hourStyle],
  );
}
