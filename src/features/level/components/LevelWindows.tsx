import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import type { PlainDate } from "@/core/time/plainDate";
import { useActivePort } from "@/features/ports/activePort";
import type { WaterLevel } from "@/features/ports/port";
import { openDates } from "@/features/pro/limits";
import { useSettings, useTideFormat } from "@/features/settings/hooks/useSettings";
import { CARD_PADDING, CardList, useCardStyle } from "@/ui/Card";
import { useDates, useToday } from "@/ui/Clock";
import { shrink, Spread } from "@/ui/Flex";
import { Section } from "@/ui/Section";
import { Tappable } from "@/ui/Tappable";
import { Text } from "@/ui/Text";
import type { Tone } from "@/ui/theme";
import { listWindows, wantedWindowsOn } from "../wantedWindows";
import { LevelLink } from "./LevelLink";

/** A level's windows, a row to each date. */
export function LevelWindows({ dates, level }: { dates: PlainDate[]; level: WaterLevel }) {
  const { today, format, windowsOn } = useWindows();
  const { nameDayAndDate } = useDates();

  return (
    <Section title={format.level(level)}>
      <CardList>
        {dates.map((date) => (
          <View key={date} accessible testID="level-day">
            <WindowsRow lead={nameDayAndDate(date, today)} windows={windowsOn(date, level)} />
          </View>
        ))}
      </CardList>
    </Section>
  );
}

/** The port's level on one day, or a line that leads to setting one. */
export function DayLevel({ date }: { date: PlainDate }) {
  const { level } = useActivePort();
  const { format, windowsOn } = useWindows();
  const cardStyle = useCardStyle();
  if (level === null) return <LevelLink now={null} />;

  const [lead, windows] = [format.level(level), windowsOn(date, level)];
  return (
    <Tappable
      testID="level-windows"
      label={`${lead}, ${windows}`}
      accessibilityHint="Changes the level"
      onPress={() => router.navigate("/level")}
      style={[cardStyle, styles.card]}
    >
      <WindowsRow lead={lead} tone="level" windows={windows} />
    </Tappable>
  );
}

function WindowsRow({ lead, tone, windows }: { lead: string; tone?: Tone; windows: string }) {
  return (
    <Spread style={styles.row}>
      <Text variant="strong" tone={tone} style={shrink}>
        {lead}
      </Text>
      <Text tabular style={[shrink, styles.windows]}>
        {windows}
      </Text>
    </Spread>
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
  card: { padding: 0 },
  row: { alignItems: "flex-start", paddingHorizontal: CARD_PADDING, paddingVertical: 11 },
  windows: { marginLeft: "auto", textAlign: "right" },
});
