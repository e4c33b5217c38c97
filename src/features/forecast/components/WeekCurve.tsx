import { useState } from "react";
import { tidesOn, tidesOver } from "@/core/tides/tideSpan";
import { dateAt } from "@/core/time/portTime";
import { useActivePort } from "@/features/ports/activePort";
import { useForecastDates } from "@/features/pro/hooks/useTier";
import { useTideFormat } from "@/features/settings/hooks/useSettings";
import { TideChart } from "@/ui/chart/TideChart";
import { DayStepper } from "./DayStepper";

/** The whole week, and under it the day last touched, large enough to label every turn. */
export function WeekCurve() {
  const port = useActivePort();
  const format = useTideFormat(port);
  const { today, open, span } = useForecastDates(port);
  const [touchedDate, setTouchedDate] = useState(today);
  const date = open.includes(touchedDate) ? touchedDate : today;

  const week = tidesOver(port, span);
  const day = tidesOn(port, date);
  const showDayAt = (timeMs: number) => setTouchedDate(dateAt(port, timeMs));
  const shared = { format, level: port.level?.height ?? null };

  return (
    <>
      <TideChart extent="week" tides={week} selection={day} onRead={showDayAt} {...shared} />
      <DayStepper date={date} onChange={setTouchedDate} />
      <TideChart grows extent="day" tides={day} {...shared} />
    </>
  );
}
