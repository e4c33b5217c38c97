import { StyleSheet, View, type ViewProps } from "react-native";

type Props = ViewProps & {
  gap?: number;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
};

export function Column({ gap, fill, style, ...props }: Props) {
  return <View {...props} style={[{ gap }, fill && styles.fill, style]} />;
}

export function Row({ gap = 8, style, ...props }: Props) {
  return <Column {...props} gap={gap} style={[styles.row, style]} />;
}

/** A row that pushes its children apart, and wraps when they don't fit. */
export function Spread({ style, ...props }: ViewProps) {
  return <View {...props} style={[styles.row, styles.spread, style]} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1, minWidth: 0 },
  wrap: { flexWrap: "wrap", rowGap: 0 },
  onBaseline: { alignItems: "baseline" },
  centredText: { textAlign: "center" },
  row: { flexDirection: "row", alignItems: "center" },
  spread: { flexWrap: "wrap", justifyContent: "space-between", columnGap: 8 },
});

export const { fill, shrink, wrap, onBaseline, centredText } = styles;
