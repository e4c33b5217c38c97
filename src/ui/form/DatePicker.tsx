import { useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  clampDate,
  FIRST_DATE,
  firstOfMonth,
  formatDate,
  LAST_DATE,
  shiftMonth,
  type PlainDate,
} from "@/core/time/plainDate";
import { IconButton } from "../Button";
import { Row, Spread, wrap } from "../Flex";
import { Icon } from "../Icon";
import { Dialog, DIALOG_PADDING } from "../overlays/Dialog";
import { Tappable } from "../Tappable";
import { Text } from "../Text";
import { TOUCH_SIZE } from "../theme";
import { usePalette } from "../Themed";
import { CALENDAR_TEXT_SCALE, CalendarCell, MonthGrid } from "./MonthGrid";

const MONTHS = 12;

const yearOf = (date: PlainDate) => Number(formatDate(date, "year"));

type Props = {
  selected: PlainDate | null;
  today: PlainDate;
  firstDate?: PlainDate;
  lastDate?: PlainDate;
  onPick: (date: PlainDate) => void;
  /** Called after a pick too. */
  onClose: () => void;
};

/** A dialog, open while it is mounted. Any month of the year is one tap away, and any year two. */
export function DatePicker(props: Props) {
  const { selected, today, firstDate = FIRST_DATE, lastDate = LAST_DATE, onPick, onClose } = props;
  const palette = usePalette();
  const nearestTo = (date: PlainDate) => clampDate(date, firstDate, lastDate);
  const [shown, setShown] = useState(nearestTo(selected ?? today));
  const [isListingYears, setListingYears] = useState(false);
  const [year, firstYear, lastYear] = [yearOf(shown), yearOf(firstDate), yearOf(lastDate)];
  const january = `${year}-01-01`;

  function showYear(wanted: number) {
    setShown(nearestTo(shiftMonth(shown, (wanted - year) * MONTHS)));
    setListingYears(false);
  }

  function pick(date: PlainDate) {
    onClose();
    onPick(date);
  }

  const yearCell = (listed: number) => (
    <CalendarCell
      key={listed}
      perRow={4}
      label={String(listed)}
      text={String(listed)}
      isSelected={listed === year}
      onPress={() => showYear(listed)}
    />
  );

  const monthCell = (month: PlainDate) => (
    <CalendarCell
      key={month}
      repeats
      perRow={MONTHS / 2}
      label={`${formatDate(month, "month")} ${year}`}
      text={formatDate(month, "month")}
      isSelected={month === firstOfMonth(shown)}
      disabled={month !== firstOfMonth(nearestTo(month))}
      onPress={() => setShown(month)}
    />
  );

  return (
    <Dialog isWide title="Pick a date" onClose={onClose}>
      <View style={styles.calendar}>
        <Spread>
          <Row gap={0}>
            <IconButton
              repeats
              icon="back"
              label="Previous year"
              disabled={year <= firstYear}
              onPress={() => showYear(year - 1)}
            />
            <Tappable
              label={`Year: ${year}`}
              aria-expanded={isListingYears}
              onPress={() => setListingYears(!isListingYears)}
            >
              <Row gap={0}>
                <Text variant="heading" tabular maxScale={CALENDAR_TEXT_SCALE}>
                  {year}
                </Text>
                <Icon name="expand" size={16} />
              </Row>
            </Tappable>
            <IconButton
              repeats
              icon="forward"
              label="Next year"
              disabled={year >= lastYear}
              onPress={() => showYear(year + 1)}
            />
          </Row>
          <Row gap={4}>
            {nearestTo(today) === today && (
              <Tappable label="Today" onPress={() => pick(today)}>
                <Text variant="strong" tone="water" maxScale={CALENDAR_TEXT_SCALE}>
                  Today
                </Text>
              </Tappable>
            )}
            <IconButton icon="close" label="Cancel" onPress={onClose} />
          </Row>
        </Spread>
        {isListingYears ? (
          <Row gap={0} style={wrap}>
            {Array.from({ length: lastYear - firstYear + 1 }, (_, at) => yearCell(firstYear + at))}
          </Row>
        ) : (
          <>
            <Row gap={0} style={[wrap, styles.months, { backgroundColor: palette.page }]}>
              {Array.from({ length: MONTHS }, (_, at) => monthCell(shiftMonth(january, at)))}
            </Row>
            <MonthGrid
              month={shown}
              selected={selected}
              today={today}
              canPick={(date) => nearestTo(date) === date}
              onPick={pick}
            />
          </>
        )}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  // Out to the dialog's edges, so that seven thumb-sized days fit the smallest phone.
  calendar: { gap: 6, marginHorizontal: 2 - DIALOG_PADDING, marginVertical: -8 },
  months: { marginHorizontal: 4, borderRadius: TOUCH_SIZE / 2 },
});
