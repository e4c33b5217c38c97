import { StyleSheet } from "react-native";
import { openUpgrade } from "@/tier/links";
import { nameDayAndDate, type PlainDate } from "@/time/plainDate";
import { CARD_PADDING } from "@/ui/Card";
import { usePalette } from "@/ui/hooks/usePalette";
import { Icon } from "@/ui/Icon";
import { Tappable } from "@/ui/Tappable";
import { RADIUS } from "@/ui/theme";
import { DayName } from "./DayName";

export function LockedDayRow({ date, today }: { date: PlainDate; today: PlainDate }) {
  return (
    <Tappable
      testID="locked-day"
      label={`${nameDayAndDate(date, today)}, locked. Upgrade to see it`}
      onPress={openUpgrade}
      style={[styles.row, { borderColor: usePalette().line }]}
    >
      <DayName date={date} today={today} tone="quiet" />
      <Icon name="lock" tone="quiet" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    padding: CARD_PADDING,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
});
