import { StyleSheet } from "react-native";
import type { WaterLevel } from "@/core/tides/tideSpan";
import type { PlainDate } from "@/core/time/plainDate";
import { useActivePort } from "@/features/ports/activePort";
import { openDates } from "@/features/pro/limits";
import { useSettings, useTideFormat } from "@/features/settings/hooks/useSettings";
import { CARD_PADDING, CardList } from "@/ui/Card";
import { useDates, useToday } from "@/ui/Clock";
import { shrink, Spread } from "@/ui/Flex";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";
import { listWindows, wantedWindowsOn } from "../wantedWindows";
import { LevelCard, SetLevelLink } from "./LevelLinks";

/** A level's windows, a row to each date. */
export function LevelWindows({ dates, level }: { dates: PlainDate[]; level: WaterLevel }) {
  const { today, format, windowsOn } = useWindows();
  const { nameDayAndDate } = useDates();

  return (
    <Section title={format.level(level)}>
      <CardList>
        {dates.map((date) => (
          <Spread key={date} accessible testID="level-day" style={styles.day}>
            <Text variant="strong" style={shrink}>
              {nameDayAndDate(date, today)}
            </Text>
            <Text tabular style={[shrink, styles.windows]}>
              {windowsOn(date, level)}
            </Text>
          </Spread>
        ))}
      </CardList>
    </Section>
  );
}

/** The port's level on one day, or a line that leads to setting one. */
export function DayLevel({ date }: { date: PlainDate }) {
  const { level } = useActivePort();
  const { format, windowsOn } = useWindows();
  if (level === null) return <SetLevelLink />;

  return (
    <LevelCard testID="level-windows" text={format.level(level)} detail={windowsOn(date, level)} />
  );
}

function useWindows() {
  const port = useActivePort();
  const format = useTideFormat(port);
  const today = useToday(port);
  const { lastDate } = openDates(today, useSettings().isPro);

  const windowsOn = (date: PlainDate, level: WaterLevel) =>
    listWindows(wantedWindowsOn(port, level, { date, lastDate }, format), "\n");
  return { today, format, windowsOn };
}

const styles = StyleSheet.create({
  day: { alignItems: "flex-start", paddingHorizontal: CARD_PADDING, paddingVertical: 11 },
  windows: { marginLeft: "auto", textAlign: "right" },
});
