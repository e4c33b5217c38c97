import { StyleSheet } from "react-native";
import type { Sql } from "@/core/storage/connection";
import { tidesOn } from "@/core/tides/tideSpan";
import { countNotesByDate } from "@/features/notes/noteQueries";
import { useActivePort } from "@/features/ports/activePort";
import { useForecastDates } from "@/features/pro/hooks/useTier";
import { useTideFormat } from "@/features/settings/hooks/useSettings";
import { useStored } from "@/services/useStored";
import { CARD_PADDING } from "@/ui/Card";
import { Column } from "@/ui/Flex";
import { BelowTheFold } from "@/ui/ScrollBody";
import { Tag } from "@/ui/Tag";
import { dayFacts } from "../dayFacts";
import { findHighlights } from "../highlights";
import { DayRow, LockedDayRow } from "./DayRow";

const ROWS_IN_FIRST_FRAME = 4;

export function ForecastTable() {
  const port = useActivePort();
  const format = useTideFormat(port);
  const { today, open, locked, lastDate } = useForecastDates(port);

  const days = open.map((date) => tidesOn(port, date));
  const highlights = findHighlights(days);
  const context = { port, highlights, lastDate, format };
  const rows = days.map((day) => ({ day, facts: dayFacts(day, context) }));

  const noteCounts = useStored((sql: Sql) => countNotesByDate(sql, port.id, open));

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

function TableKey({ hasDaylightLow }: { hasDaylightLow: boolean }) {
  return (
    <Column gap={4} style={styles.key}>
      <Tag icon="dark" text="Between sunset and sunrise" />
      {!hasDaylightLow && <Tag icon="daylight" text="No low falls in daylight on these days" />}
    </Column>
  );
}

const styles = StyleSheet.create({
  key: { paddingHorizontal: CARD_PADDING },
});
