import { useCalendars } from "expo-localization";
import { createContext, use, useEffect, useState, type PropsWithChildren } from "react";
import { AppState } from "react-native";
import type { HourStyle } from "@/core/time/clockText";
import type { PlainDate } from "@/core/time/plainDate";
import { dateAt, type PortClock } from "@/core/time/portTime";
import { MINUTE_MS } from "@/core/time/span";

const NowContext = createContext(NaN);
const HourStyleContext = createContext<HourStyle>("24h");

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

const currentMinute = () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;

const localeUses24Hours = () =>
  !new Intl.DateTimeFormat(undefined, { hour: "numeric" }).resolvedOptions().hour12;

/** The app's one clock. It ticks on each minute and on return, and never in the background. */
export function Clock({ children }: PropsWithChildren) {
  const [nowMs, setNowMs] = useState(currentMinute);
  const [{ uses24hourClock }] = useCalendars();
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
      <NowContext value={nowMs}>{children}</NowContext>
    </HourStyleContext>
  );
}
