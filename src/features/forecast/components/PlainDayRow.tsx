import { router } from "expo-router";
import { StyleSheet } from "react-native";
import { countOf } from "@/core/text/numbers";
import { nameDay, type PlainDate } from "@/core/time/plainDate";
import { listWindows } from "@/features/level/wantedWindows";
import { useActivePort } from "@/features/ports/activePort";
import { useTideFormat } from "@/features/settings/hooks/useSettings";
import { CARD_PADDING } from "@/ui/Card";
import { useDates } from "@/ui/Clock";
import { Row, shrink, Spread } from "@/ui/Flex";
import { Icon } from "@/ui/Icon";
import { MoonGlyph } from "@/ui/sky/MoonGlyph";
import { Tag } from "@/ui/Tag";
import { Tappable } from "@/ui/Tappable";
import { Text } from "@/ui/Text";
import type { Tone } from "@/ui/theme";
import { usePalette } from "@/ui/Themed";
import { withNoteCount, type DayRow } from "../dayRows";
import { TurnColumns } from "./TurnColumns";

export const LOCKED_ROW_HEIGHT = 52;

type Props = { row: DayRow; today: PlainDate; noteCount: number | undefined };

/** A day in columns, for text that is too large or too long to lie along a curve. */
export function PlainDayRow({ row, today, noteCount }: Props) {
  const port = useActivePort();
  const format = useTideFormat(port);
  const { line } = usePalette();
  const { date } = row.day;

  return (
    <Tappable
      testID="forecast-day"
      label={withNoteCount(row.spoken, noteCount)}
      onPress={() => router.navigate(`/forecast/${date}`)}
      style={[styles.open, { borderColor: line }]}
    >
      <Spread>
        <DayName date={date} today={today} />
        <Row gap={6}>
          <Text variant="detail" tone="quiet" tabular>{`range ${row.range}`}</Text>
          <MoonGlyph moon={row.moon} size={20} />
        </Row>
      </Spread>
      <TurnColumns turns={row.turns} format={format} />
      {port.level && row.windows && (
        <Text variant="label" tone="level" tabular>
          {`${format.level(port.level)}:\n${listWindows(row.windows, "\n")}`}
        </Text>
      )}
      {row.facts.map((fact) => (
        <Text key={fact.text} variant="label" tone={fact.tone}>
          {fact.text}
        </Text>
      ))}
      {noteCount !== undefined && <Tag icon="notes" text={countOf(noteCount, "note")} />}
    </Tappable>
  );
}

export function LockedDayRow({ date, today }: { date: PlainDate; today: PlainDate }) {
  const dates = useDates();
  const { line } = usePalette();

  return (
    <Tappable
      testID="locked-day"
      label={`${dates.nameDayAndDate(date, today)}, locked. Upgrade to see it`}
      onPress={() => router.navigate("/upgrade")}
      style={[styles.locked, { borderColor: line }]}
    >
      <DayName date={date} today={today} tone="quiet" />
      <Icon name="lock" size={20} tone="quiet" />
    </Tappable>
  );
}

type DayNameProps = { date: PlainDate; today: PlainDate; tone?: Tone };

function DayName({ date, today, tone }: DayNameProps) {
  return (
    <Text variant="strong" tone={tone} style={shrink}>
      {nameDay(date, today)}{" "}
      <Text inline variant="detail" tone="quiet">
        {useDates().dayMonth(date)}
      </Text>
    </Text>
  );
}

const styles = StyleSheet.create({
  // The first row's line falls outside the card.
  open: { gap: 6, padding: CARD_PADDING, marginTop: -1, borderTopWidth: 1 },
  locked: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    minHeight: LOCKED_ROW_HEIGHT,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderTopWidth: 1,
  },
});
