import { StyleSheet } from "react-native";
import { useHourStyle } from "@/time/hooks/useClock";
import { useFits } from "@/ui/hooks/usePageMetrics";

const WIDTH_FOR_FOUR = { "24h": 300, "12h": 360 };

/** Styles for a grid of times in a card: four across where they fit, and otherwise two or one. */
export function useTimeColumns() {
  const fitsFour = useFits(WIDTH_FOR_FOUR[useHourStyle()]);
  return { grid: styles.grid, column: fitsFour ? styles.quarter : styles.half };
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: 8, columnGap: 0 },
  quarter: { width: "25%" },
  half: { minWidth: "50%", paddingRight: 8 },
});
