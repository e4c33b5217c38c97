import { useCallback, useMemo } from "react";
import { countNotesByDate } from "@/notes/noteQueries";
import { useActivePort } from "@/ports/hooks/useActivePort";
import { useTideFormat } from "@/preferences/hooks/useTideFormat";
import type { Sql } from "@/storage/connection";
import { useStored } from "@/storage/hooks/useStored";
import { tidesOn } from "@/tides/tideSpan";
import { useForecastDates } from "@/tier/hooks/useForecastDates";
import { BelowTheFold } from "@/ui/BelowTheFold";
import { dayFacts } from "../dayFacts";
import { findHighlights } from "../highlights";
import { DayRow } from "./DayRow";
import { LockedDayRow } from "./LockedDayRow";
import { TableKey } from "./TableKey";

const ROWS_IN_FIRST_FRAME = 4;

export function ForecastTable() {
  const port = useActivePort();
  const format = useTideFormat(port);
  const { today, open, locked, lastDate } = useForecastDates(port);

  const { rows, highlights } = useMemo(() => {
    const days = open.map((date) => tidesOn(port, date));
    const highlights = findHighlights(days);
    const context = { port, highlights, lastDate, format };
    return { highlights, rows: days.map((day) => ({ day, facts: dayFacts(day, context) })) };
  }, [port, open, lastDate, format]);

  const noteCounts = useStored(
    useCallback((sql: Sql) => countNotesByDate(sql, port.id, open), [port.id, open]),
  );

  const counts = noteCounts.status === "ready" ? noteCounts.data : {};
  const table = [
    ...rows.map(({ day, facts }) => (
      <DayRow key={day.date} {...{ day, facts, today, format }} noteCount={counts[day.date]} />
    )),
    <TableKey key="key" hasDaylightLow={highlights.lowestDaylightLow !== undefined} />,
    ...locked.map((date) => <LockedDayRow key={date} date={date} today={today} />),
  ];

  return (
    <>
      {table.slice(0, ROWS_IN_FIRST_FRAME)}
      <BelowTheFold>{table.slice(ROWS_IN_FIRST_FRAME)}</BelowTheFold>
    </>
  );
}
