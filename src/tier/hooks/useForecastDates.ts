import { useMemo } from "react";
import { useSettings } from "@/preferences/hooks/useSettings";
import { useToday } from "@/time/hooks/useClock";
import { portDay, type PortClock } from "@/time/portTime";
import { forecastDates } from "../limits";

/** The days that the tier shows at a port, and the span of time that they cover. */
export function useForecastDates(clock: PortClock) {
  const today = useToday(clock);
  const { isPro } = useSettings();

  return useMemo(() => {
    const dates = forecastDates(today, isPro);
    const span = {
      fromMs: portDay(clock, today).fromMs,
      toMs: portDay(clock, dates.lastDate).toMs,
    };
    return { ...dates, today, span };
  }, [clock, today, isPro]);
}
