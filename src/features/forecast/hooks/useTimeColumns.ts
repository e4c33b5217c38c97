import { StyleSheet } from "react-native";
import { useHourStyle } from "@/ui/Clock";
import { useFits } from "@/ui/Page";

// Points of page that four in a row need: of "23:00" or "11 pm", and of "11:00 pm".
const WIDTH_FOR_FOUR = { short: 300, long: 360 };

/** Styles for a grid of times in a card: four across where they fit, and otherwise two or one. */
export function useTimeColumns(of: "turns" | "hours") {
  const isLong = useHourStyle() === "12h" && of === "turns";
  const widthForFour = WIDTH_FOR_FOUR[isLong ? "long" : "short"];
  const isOneAcross = !useFits(widthForFour * 0.55);
  const twoOrOne = isOneAcross ? styles.whole : styles.half;
  const column = useFits(widthForFour) ? styles.quarter : twoOrOne;
  return { grid: styles.grid, column, isOneAcross, separator: isOneAcross ? "  " : "\n" };
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: 8, columnGap: 0 },
  quarter: { width: "25%" },
  half: { width: "50%" },
  whole: { width: "100%" },
});
