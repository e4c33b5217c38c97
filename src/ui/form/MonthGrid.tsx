import { StyleSheet, View } from "react-native";
import { formatDate, type PlainDate } from "@/core/time/plainDate";
import { useDates } from "../Clock";
import { centredText, fill, Row } from "../Flex";
import { Tappable } from "../Tappable";
import { Text } from "../Text";
import { TOUCH_SIZE } from "../theme";
import { usePalette } from "../Themed";

/** Seven days must fit across the smallest phone. */
export const CALENDAR_TEXT_SCALE = 1.25;

type Props = {
  /** Any date in the month. */
  month: PlainDate;
  selected: PlainDate | null;
  today: PlainDate;
  canPick: (date: PlainDate) => boolean;
  onPick: (date: PlainDate) => void;
};

export function MonthGrid({ month, selected, today, canPick, onPick }: Props) {
  const dates = useDates();

  const dayCell = (date: PlainDate) => (
    <CalendarCell
      key={date}
      label={dates.long(date)}
      text={formatDate(date, "dayOfMonth")}
      isSelected={date === selected}
      isToday={date === today}
      disabled={!canPick(date)}
      onPress={() => onPick(date)}
    />
  );

  return (
    <View>
      <Row aria-hidden gap={0}>
        {dates.weekdays.map((weekday) => (
          <Text
            key={weekday}
            variant="caption"
            tone="quiet"
            maxScale={CALENDAR_TEXT_SCALE}
            style={[fill, centredText]}
          >
            {weekday.slice(0, 2)}
          </Text>
        ))}
      </Row>
      {dates.monthWeeks(month).map((week, row) => (
        <Row key={row} gap={0} style={styles.week}>
          {week.map((date, column) =>
            date ? dayCell(date) : <View key={column} style={styles.cell} />,
          )}
        </Row>
      ))}
    </View>
  );
}

type CellProps = {
  label: string;
  text: string;
  isSelected: boolean;
  isToday?: boolean;
  disabled?: boolean;
  repeats?: boolean;
  /** How many fill a row that wraps. */
  perRow?: number;
  onPress: () => void;
};

/** A day, a month or a year. */
export function CalendarCell({ label, text, isSelected, isToday, perRow, ...press }: CellProps) {
  const { water } = usePalette();

  return (
    <Tappable
      {...press}
      label={isSelected ? `${label}, selected` : label}
      style={[
        styles.cell,
        // Just under a full share, or rounding could push the last onto the next row.
        perRow !== undefined && { flexGrow: 0, flexBasis: `${99.9 / perRow}%` },
        isToday && { borderColor: water },
        isSelected && { backgroundColor: water },
      ]}
    >
      <Text
        variant={isSelected || isToday ? "strong" : "body"}
        tone={isSelected ? "onWater" : "text"}
        tabular
        maxScale={CALENDAR_TEXT_SCALE}
      >
        {text}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  week: { height: TOUCH_SIZE },
  cell: {
    flexGrow: 1,
    flexBasis: 0,
    minWidth: 0,
    alignItems: "center",
    borderRadius: TOUCH_SIZE / 2,
    borderWidth: 1.5,
    borderColor: "transparent",
  },
});
