import { useCalendars, useLocales, Weekday } from "expo-localization";
import { createContext, use, useEffect, useState, type PropsWithChildren } from "react";
import { AppState } from "react-native";
import type { HourStyle } from "@/core/time/clockText";
import { createDateFormat, putsMonthFirst, type DateFormat } from "@/core/time/dateFormat";
import type { PlainDate } from "@/core/time/plainDate";
import { dateAt, type PortClock } from "@/core/time/portTime";
import { MINUTE_MS } from "@/core/time/span";
import { useProvided } from "@/services/services";

const NowContext = createContext(NaN);
const HourStyleContext = createContext<HourStyle>("24h");
const DatesContext = createContext<DateFormat | null>(null);

/** The start of the current minute. */
export function useNow(): number {
  return use(NowContext);
}

export function useToday(clock: PortClock): PlainDate {
  return dateAt(clock, useNow());
}

export function useHourStyle(): HourStyle {
  return use(HourStyleContext);
}

export function useDates(): DateFormat {
  return useProvided(DatesContext);
}

function usePhoneDates(firstWeekday: Weekday | null): DateFormat {
  const [{ languageTag }] = useLocales();
  const isMonthFirst = putsMonthFirst(languageTag);
  // A browser doesn't say when its week starts.
  const weekStart = firstWeekday ?? (isMonthFirst ? Weekday.SUNDAY : Weekday.MONDAY);
  return createDateFormat({ isMonthFirst, firstWeekday: weekStart - Weekday.SUNDAY });
}

const currentMinute = () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;

const localeUses24Hours = () =>
  !new Intl.DateTimeFormat(undefined, { hour: "numeric" }).resolvedOptions().hour12;

/** The app's one clock. It ticks on each minute and on return, and never in the background. */
export function Clock({ children }: PropsWithChildren) {
  const [nowMs, setNowMs] = useState(currentMinute);
  const [{ uses24hourClock, firstWeekday }] = useCalendars();
  const dates = usePhoneDates(firstWeekday);
  const hourStyle = (uses24hourClock ?? localeUses24Hours()) ? "24h" : "12h";

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const tick = () => {
      setNowMs(currentMinute());
      timer = setTimeout(tick, currentMinute() + MINUTE_MS - Date.now());
    };
    tick();

    const subscription = AppState.addEventListener("change", (state) => {
      clearTimeout(timer);
      if (state !== "background") tick();
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, []);

  return (
    <HourStyleContext value={hourStyle}>
      <DatesContext value={dates}>
        <NowContext value={nowMs}>{children}</NowContext>
      </DatesContext>
    </HourStyleContext>
  );
}
