import { router } from "expo-router";
import { StyleSheet } from "react-native";
import type { PlainDate } from "@/core/time/plainDate";
import { useActivePort } from "@/features/ports/activePort";
import { useForecastDates } from "@/features/pro/hooks/useTier";
import { useTideFormat } from "@/features/settings/hooks/useSettings";
import { Button } from "@/ui/Button";
import { CARD_PADDING, CardList } from "@/ui/Card";
import { shrink, Spread } from "@/ui/Flex";
import { Text } from "@/ui/Text";
import { describeLevelOn, SIDE_NAMES } from "../levelText";

export function LevelWindows({ date, level }: { date: PlainDate; level: number }) {
  const port = useActivePort();
  const format = useTideFormat(port);
  const { lastDate } = useForecastDates(port);
  const stretches = describeLevelOn(port, level, { date, lastDate }, format);

  return (
    <CardList>
      {(["above", "below"] as const).map((side) => (
        <Spread key={side} accessible testID={`${side}-level`} style={styles.side}>
          <Text variant="strong" tone={side === "above" ? "water" : "low"} tabular>
            {`${SIDE_NAMES[side]} ${format.height(level)}`}
          </Text>
          <Text tabular style={[shrink, styles.stretches]}>
            {stretches[side].join("\n")}
          </Text>
        </Spread>
      ))}
    </CardList>
  );
}

export function DayLevel({ date }: { date: PlainDate }) {
  const { level } = useActivePort();
  const label = level === null ? "Set a water level" : "Change the level";

  return (
    <>
      {level !== null && <LevelWindows date={date} level={level.height} />}
      <Button
        kind="secondary"
        icon="level"
        label={label}
        onPress={() => router.navigate("/level")}
      />
    </>
  );
}

const styles = StyleSheet.create({
  side: { alignItems: "flex-start", paddingHorizontal: CARD_PADDING, paddingVertical: 11 },
  stretches: { marginLeft: "auto", textAlign: "right" },
});
