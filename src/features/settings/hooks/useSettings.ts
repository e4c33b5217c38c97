import { createContext } from "react";
import { createTideFormat, type TideFormat } from "@/core/tides/tideFormat";
import type { PortClock } from "@/core/time/portTime";
import { useProvided } from "@/services/services";
import { useHourStyle } from "@/ui/Clock";
import type { Settings } from "../settingsRow";

export const SettingsContext = createContext<Settings | null>(null);

export function useSettings(): Settings {
  return useProvided(SettingsContext);
}

/** Formats times on a port's clock and heights in the user's unit. */
export function useTideFormat({ tzOffsetMin, timeZone }: PortClock): TideFormat {
  const { unit } = useSettings();
  const hourStyle = useHourStyle();
  return createTideFormat({ tzOffsetMin, timeZone }, unit, hourStyle);
}
