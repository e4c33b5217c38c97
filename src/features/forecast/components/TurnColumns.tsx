import { StyleSheet, View } from "react-native";
import { TIDE_TONES, TURN_NAMES, type TideFormat } from "@/core/tides/tideFormat";
import type { Turn } from "@/core/tides/tideSpan";
import { useHourStyle } from "@/ui/Clock";
import { useFits } from "@/ui/Page";
import { Text } from "@/ui/Text";
import { LIGHT_WORDS } from "../highlights";

export function TurnColumns({ turns, format }: { turns: Turn[]; format: TideFormat }) {
  const { grid, column, isOneAcross } = useTimeColumns();

  return (
    <View style={grid}>
      {turns.map(({ type, timeMs, height, light }) => {
        const { digits, period } = format.timeParts(timeMs);
        return (
          <View key={timeMs} style={[column, isOneAcross && styles.sideBySide]}>
            <Text variant="label" tone={TIDE_TONES[type]}>
              {TURN_NAMES[type]}
            </Text>
            <Text variant="heading" tabular>
              {digits}
              {period !== undefined && <Text inline variant="caption">{`\u00a0${period}`}</Text>}
            </Text>
            <Text variant="detail" tone="quiet" tabular>
              {format.heightValue(height)}
            </Text>
            {light !== "day" && (
              <Text variant="small" tone="quiet">
                {LIGHT_WORDS[light]}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}

const WIDTH_FOR_FOUR = { "24h": 300, "12h": 360 };

/** Styles for a grid of times in a card: four across where they fit, and otherwise two or one. */
export function useTimeColumns() {
  const widthForFour = WIDTH_FOR_FOUR[useHourStyle()];
  const isOneAcross = !useFits(widthForFour * 0.55);
  const twoOrOne = isOneAcross ? styles.whole : styles.half;
  const column = useFits(widthForFour) ? styles.quarter : twoOrOne;
  return { grid: styles.grid, column, isOneAcross };
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: 8, columnGap: 0 },
  quarter: { width: "25%" },
  half: { width: "50%" },
  whole: { width: "100%" },
  sideBySide: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 12 },
});
