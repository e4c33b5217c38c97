import { useCalendars } from "expo-localization";
import { useEffect, useMemo, useState, type PropsWithChildren } from "react";
import { AppState } from "react-native";
import { MINUTE_MS } from "../durations";
import { HourStyleContext, NowContext } from "../hooks/useClock";

const currentMinute = () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;

const localeUses24Hours = () =>
  !new Intl.DateTimeFormat(undefined, { hour: "numeric" }).resolvedOptions().hour12;

/** The app's one clock. It ticks on each minute and on return, and never in the background. */
export function Clock({ children }: PropsWithChildren) {
  const [nowMs, setNowMs] = useState(currentMinute);
  const [{ uses24hourClock }] = useCalendars();
  const hourStyle = useMemo(
    () => ((uses24hourClock ?? localeUses24Hours()) ? "24h" : "12h"),
    [uses24hourClock],
  );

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
