import { StyleSheet } from "react-native";
import { tidesOnEach } from "@/core/tides/tideSpan";
import type { PlainDate } from "@/core/time/plainDate";
import { useActivePort } from "@/features/ports/activePort";
import { openDates } from "@/features/pro/limits";
import { useSettings, useTideFormat } from "@/features/settings/hooks/useSettings";
import { Card } from "@/ui/Card";
import { useDates, useNow, useToday } from "@/ui/Clock";
import { describeDays, type DayRow } from "../dayRows";
import { bestDaylightLows } from "../highlights";
import { useNoteCounts } from "../hooks/useNoteCounts";
import type { Space } from "../layout/figure";
import { layOutWeek, type WeekLayout } from "../layout/weekLayout";
import type { DatePage } from "../paging";
import { DrawnWeek } from "./DrawnWeek";
import { Footnote, LevelKey } from "./Keys";
import { LOCKED_ROW_HEIGHT, LockedDayRow, PlainDayRow } from "./PlainDayRow";

// Points that the key above the rows and the note under them take.
const KEY_AND_NOTE_HEIGHT = 53;

export function WeekTable({ page: { open, locked }, space }: { page: DatePage; space: Space }) {
  const port = useActivePort();
  const { isPro } = useSettings();
  const format = useTideFormat(port);
  const dates = useDates();
  const nowMs = useNow();
  const today = useToday(port);

  const days = tidesOnEach(port, open);
  const best = bestDaylightLows(days, nowMs);
  const { lastDate } = openDates(today, isPro);
  const rows = describeDays(days, {
    best,
    level: port.level,
    nowMs,
    today,
    lastDate,
    format,
    dates,
  });
  const height = space.height - KEY_AND_NOTE_HEIGHT - locked.length * LOCKED_ROW_HEIGHT;
  const layout = layOutWeek(rows, { ...space, height }, format, nowMs);

  return (
    <>
      {layout && port.level && <LevelKey text={format.level(port.level)} />}
      <Card style={styles.table}>
        <OpenRows {...{ open, rows, layout, today }} />
        {locked.map((date) => (
          <LockedDayRow key={date} date={date} today={today} />
        ))}
      </Card>
      <Footnote>{best.lows.length === 0 && `${best.title} on these days. `}</Footnote>
    </>
  );
}

type RowsProps = {
  open: PlainDate[];
  rows: DayRow[];
  layout: WeekLayout | undefined;
  today: PlainDate;
};

// The counts arrive a moment after the tides, and are read here so that they redo no tide.
function OpenRows({ open, rows, layout, today }: RowsProps) {
  const noteCounts = useNoteCounts(open);
  if (layout) return <DrawnWeek layout={layout} noteCounts={noteCounts} />;

  return rows.map((row, place) => (
    <PlainDayRow key={place} row={row} today={today} noteCount={noteCounts[row.day.date]} />
  ));
}

const styles = StyleSheet.create({
  table: { padding: 0, gap: 0, overflow: "hidden" },
});
