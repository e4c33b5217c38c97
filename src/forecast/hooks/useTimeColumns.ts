import { StyleSheet } from "react-native";
import { useHourStyle } from "@/time/hooks/useClock";
import { useFits } from "@/ui/hooks/usePageMetrics";

const WIDTH_FOR_FOUR = { "24h": 300, "12h": 360 };

/** Styles for a grid of times in a card: four across where they fit, and otherwise two or one. */
export function useTimeColumns() {
  const widthForFour = WIDTH_FOR_FOUR[useHourStyle()];
  const twoOrOne = useFits(widthForFour * 0.55) ? styles.half : styles.whole;
  return { grid: styles.grid, column: useFits(widthForFour) ? styles.quarter : twoOrOne };
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: 8, columnGap: 0 },
  quarter: { width: "25%" },
  half: { width: "50%" },
  whole: { width: "100%" },
});
