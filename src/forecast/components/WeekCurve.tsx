import { useCallback, useMemo, useState } from "react";
import { TideChart } from "@/chart/components/TideChart";
import { useActivePort } from "@/ports/hooks/useActivePort";
import { useTideFormat } from "@/preferences/hooks/useTideFormat";
import { tidesOn, tidesOver } from "@/tides/tideSpan";
import { useForecastDates } from "@/tier/hooks/useForecastDates";
import { dateAt } from "@/time/portTime";
import { DayStepper } from "./DayStepper";

/** The whole week, and under it the day last touched, large enough to label every turn. */
export function WeekCurve() {
  const port = useActivePort();
  const format = useTideFormat(port);
  const { today, open, span } = useForecastDates(port);
  const [touchedDate, setTouchedDate] = useState(today);
  const date = open.includes(touchedDate) ? touchedDate : today;

  const week = useMemo(() => tidesOver(port, span), [port, span]);
  const day = useMemo(() => tidesOn(port, date), [port, date]);
  const showDayAt = useCallback((timeMs: number) => setTouchedDate(dateAt(port, timeMs)), [port]);
  const shared = { format, level: port.markHeight };

  return (
    <>
      <TideChart extent="week" tides={week} selection={day} onRead={showDayAt} {...shared} />
      <DayStepper date={date} onChange={setTouchedDate} />
      <TideChart grows extent="day" tides={day} {...shared} />
    </>
  );
}
