import { useState } from "react";
import { portDay, type PortClock } from "@/core/time/portTime";
import { useSettings } from "@/features/settings/hooks/useSettings";
import { useToday } from "@/ui/Clock";
import { forecastDates } from "../limits";

/** The days that the tier shows at a port, and the span of time that they cover. */
export function useForecastDates(clock: PortClock) {
  const today = useToday(clock);
  const { isPro } = useSettings();

  const dates = forecastDates(today, isPro);
  const span = {
    fromMs: portDay(clock, today).fromMs,
    toMs: portDay(clock, dates.lastDate).toMs,
  };
  return { ...dates, today, span };
}

/**
 * Whether Pro has been on since this screen opened. Losing Pro then leaves a form and its text
 * in place; the save is what refuses.
 */
export function useHasHadPro(): boolean {
  const { isPro } = useSettings();
  const [hasHadPro, setHasHadPro] = useState(isPro);
  if (isPro && !hasHadPro) setHasHadPro(true);
  return hasHadPro;
}
