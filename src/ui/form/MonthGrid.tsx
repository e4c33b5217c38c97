import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { formatDate, monthWeeks, shiftMonth, type PlainDate } from "@/core/time/plainDate";
import { IconButton } from "../Button";
import { centredText, fill, Row, Spread } from "../Flex";
import { DIALOG_PADDING } from "../overlays/Dialog";
import { Tappable } from "../Tappable";
import { Text } from "../Text";
import { usePalette } from "../Themed";

const WEEKDAYS = ["Mo", "Tu", "We", "Th", "Fr", "Sa", "Su"];
const MAX_TEXT_SCALE = 1.4;

type Props = { selected: PlainDate | null; today: PlainDate; onPick: (date: PlainDate) => void };

export function MonthGrid({ selected, today, onPick }: Props) {
  const palette = usePalette();
  const [shown, setShown] = useState(selected ?? today);

  const stepper = (unit: "month" | "year", months: number) => (
    <Row gap={0}>
      <IconButton
        repeats
        icon="back"
        label={`Previous ${unit}`}
        onPress={() => setShown(shiftMonth(shown, -months))}
      />
      <Text variant="strong" tabular maxScale={MAX_TEXT_SCALE} style={[centredText, styles.step]}>
        {formatDate(shown, unit)}
      </Text>
      <IconButton
        repeats
        icon="forward"
        label={`Next ${unit}`}
        onPress={() => setShown(shiftMonth(shown, months))}
      />
    </Row>
  );

  const dayCell = (date: PlainDate) => (
    <Tappable
      key={date}
      label={formatDate(date, "long") + (date === selected ? ", selected" : "")}
      onPress={() => onPick(date)}
      style={[
        styles.cell,
        date === today && { borderColor: palette.water },
        date === selected && { backgroundColor: palette.water },
      ]}
    >
      <Text tone={date === selected ? "onWater" : "text"} tabular maxScale={MAX_TEXT_SCALE}>
        {formatDate(date, "dayOfMonth")}
      </Text>
    </Tappable>
  );

  return (
    <View style={styles.grid}>
      <Spread>
        {stepper("month", 1)}
        {stepper("year", 12)}
      </Spread>
      <Row aria-hidden gap={0}>
        {WEEKDAYS.map((name) => (
          <Text
            key={name}
            variant="caption"
            tone="quiet"
            maxScale={MAX_TEXT_SCALE}
            style={[fill, centredText]}
          >
            {name}
          </Text>
        ))}
      </Row>
      {monthWeeks(shown).map((week, row) => (
        <Row key={row} gap={0} style={styles.week}>
          {week.map((date, column) =>
            date ? dayCell(date) : <View key={column} style={styles.cell} />,
          )}
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Out to the dialog's edges, so that seven thumb-sized days fit the smallest phone.
  grid: { marginHorizontal: 2 - DIALOG_PADDING },
  step: { minWidth: 44 },
  week: { height: 44 },
  cell: {
    flex: 1,
    minWidth: 0,
    alignItems: "center",
    borderRadius: 22,
    borderWidth: 1.5,
    borderColor: "transparent",
  },
});
