import { StyleSheet } from "react-native";
import { useActivePort } from "@/ports/hooks/useActivePort";
import { useTideFormat } from "@/preferences/hooks/useTideFormat";
import { useForecastDates } from "@/tier/hooks/useForecastDates";
import type { PlainDate } from "@/time/plainDate";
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

const styles = StyleSheet.create({
  side: { alignItems: "flex-start", paddingHorizontal: CARD_PADDING, paddingVertical: 11 },
  stretches: { marginLeft: "auto", textAlign: "right" },
});
