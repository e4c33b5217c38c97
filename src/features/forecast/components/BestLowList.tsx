import { router } from "expo-router";
import { StyleSheet } from "react-native";
import { useActivePort } from "@/features/ports/activePort";
import { useTideFormat } from "@/features/settings/hooks/useSettings";
import { CARD_PADDING, CardList } from "@/ui/Card";
import { useDates } from "@/ui/Clock";
import { Icon } from "@/ui/Icon";
import { Tappable } from "@/ui/Tappable";
import { Text } from "@/ui/Text";
import type { BestLows } from "../highlights";

/** The best daylight lows of a month, each opening its day. */
export function BestLowList({ best: { title, lows, hasOnePassed } }: { best: BestLows }) {
  const format = useTideFormat(useActivePort());
  const dates = useDates();

  return (
    <>
      <Text role="heading" aria-level={2} variant="heading" style={styles.heading}>
        {title}
      </Text>
      <CardList>
        {lows.map(({ date, turn }, place) => {
          const [day, time, height] = [
            dates.short(date),
            format.time(turn.timeMs),
            format.height(turn.height),
          ];
          return (
            <Tappable
              key={place}
              testID="best-low"
              label={`${day}, ${time}, ${height}`}
              onPress={() => router.navigate(`/forecast/${date}`)}
              style={styles.low}
            >
              <Text variant="strong" style={styles.day}>
                {day}
              </Text>
              <Text variant="strong" tabular>
                {time}
              </Text>
              <Text variant="strong" tone="low" tabular style={styles.height}>
                {height}
              </Text>
              <Icon name="forward" size={18} tone="quiet" />
            </Tappable>
          );
        })}
        {lows.length === 0 && (
          <Text tone="quiet" style={styles.none}>
            {hasOnePassed
              ? "This month's have all passed. Try next month."
              : "Each low falls while the sun is down. Try another month."}
          </Text>
        )}
      </CardList>
    </>
  );
}

const styles = StyleSheet.create({
  low: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "space-between",
    columnGap: 8,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 8,
  },
  heading: { marginTop: 2, paddingHorizontal: 12 },
  none: { padding: CARD_PADDING },
  day: { flexGrow: 1 },
  height: { minWidth: 70, textAlign: "right" },
});
