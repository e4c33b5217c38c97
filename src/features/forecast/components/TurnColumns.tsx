import { StyleSheet, View } from "react-native";
import { TIDE_TONES, TURN_NAMES, type TideFormat } from "@/core/tides/tideFormat";
import type { Turn } from "@/core/tides/tideSpan";
import { Text } from "@/ui/Text";
import { LIGHT_WORDS } from "../highlights";
import { useTimeColumns } from "../hooks/useTimeColumns";

export function TurnColumns({ turns, format }: { turns: Turn[]; format: TideFormat }) {
  const { grid, column, isOneAcross, separator } = useTimeColumns("turns");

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
            <Text variant="detail" tone="quiet" tabular style={styles.ownLine}>
              {format.heightValue(height)}
              {light !== "day" && (
                <Text inline variant="small" tone="quiet">
                  {separator + LIGHT_WORDS[light]}
                </Text>
              )}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  ownLine: { width: "100%" },
  sideBySide: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 12 },
});
