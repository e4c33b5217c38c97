import { useMemo } from "react";
import { useSettings } from "@/preferences/hooks/useSettings";
import { useToday } from "@/time/hooks/useClock";
import type { PortClock } from "@/time/portTime";
import { forecastDates } from "../limits";

export function useForecastDates(clock: PortClock) {
  const today = useToday(clock);
  const { isPro } = useSettings();
  return useMemo(() => ({ today, ...forecastDates(today, isPro) }), [today, isPro]);
}
