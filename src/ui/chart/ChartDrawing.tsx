import { useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from "react-native-svg";
import { Text } from "../Text";
import { usePalette } from "../Themed";
import { LINE_SPACING, type Label } from "./layout/label";
import type { ChartLayout } from "./layout/layoutChart";

const LABEL_LOOKS = {
  turn: { variant: "heading", tone: "text" },
  level: { variant: "heading", tone: "warning" },
  height: { variant: "detail", tone: "text" },
  time: { variant: "detail", tone: "quiet" },
} as const;

/** Everything on a chart that stays still while the clock ticks and a finger moves. */
export function ChartDrawing({ layout }: { layout: ChartLayout }) {
  const palette = usePalette();
  const gradientId = useId();

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width={layout.width} height={layout.height}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={palette.water} stopOpacity={0.34} />
            <Stop offset="1" stopColor={palette.water} stopOpacity={0.05} />
          </LinearGradient>
        </Defs>
        <Path d={layout.nightPath} fill={palette.night} />
        <Path d={layout.waterPath} fill={`url(#${gradientId})`} />
        <Path d={layout.gridPath} stroke={palette.quiet} strokeOpacity={0.25} />
        <Path
          testID="level"
          d={layout.levelPath}
          stroke={palette.warning}
          strokeWidth={2}
          strokeDasharray="7 5"
        />
        <Path
          testID="curve"
          d={layout.curvePath}
          fill="none"
          stroke={palette.water}
          strokeWidth={layout.strokeWidth}
          strokeLinejoin="round"
        />
        {layout.dots.map(({ type, x, y }, index) => (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={4.5}
            strokeWidth={2.5}
            stroke={type === "high" ? palette.water : palette.low}
            fill={type === "high" ? palette.water : palette.page}
          />
        ))}
      </Svg>
      {layout.labels.map((label, index) => (
        <ChartLabel key={index} {...label} />
      ))}
    </View>
  );
}

function ChartLabel({ kind, lines: [first, second], fontSize, left, top, width }: Label) {
  const look = LABEL_LOOKS[kind];
  const pill = [styles.pill, { backgroundColor: usePalette().warningFill }];
  const size = { fontSize, lineHeight: fontSize * LINE_SPACING };

  return (
    <Text
      {...look}
      tabular
      style={[styles.label, size, { left, top, width }, kind === "level" && pill]}
    >
      {first}
      {second !== undefined && (
        <Text variant="label" tone={look.tone} tabular style={size}>
          {`\n${second}`}
        </Text>
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { position: "absolute", textAlign: "center" },
  pill: { borderRadius: 8, overflow: "hidden" },
});
