import { useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Path, Stop } from "react-native-svg";
import { Text } from "../Text";
import { usePalette } from "../Themed";
import { LABEL_TONES, LINE_SPACING, type Label } from "./layout/label";
import type { ChartLayout } from "./layout/layoutChart";

const LABEL_VARIANTS = {
  turn: "heading",
  level: "heading",
  crossing: "heading",
  height: "detail",
  time: "detail",
} as const;

const IN_POINTS = { gradientUnits: "userSpaceOnUse", x1: 0, y1: 0, x2: 0, y2: 0 } as const;

// The share of the plot's height over which the page gives way to the sky.
const HAZE = 0.5;

/** Everything on a chart that stays still while the clock ticks and a finger moves. */
export function ChartDrawing({ layout }: { layout: ChartLayout }) {
  const palette = usePalette();
  const id = useId();
  const { width, height, left, top, bottom, levelLine } = layout;

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width={width} height={height}>
        <Defs>
          <LinearGradient id={`${id}sky`} {...IN_POINTS} x1={left} x2={width}>
            {layout.sky.map(({ offset, tone }) => (
              <Stop key={offset} offset={offset} stopColor={palette[tone]} />
            ))}
          </LinearGradient>
          <LinearGradient id={`${id}haze`} {...IN_POINTS} y2={bottom * HAZE}>
            <Stop offset={0} stopColor={palette.page} />
            <Stop offset={1} stopColor={palette.page} stopOpacity={0} />
          </LinearGradient>
          <LinearGradient id={`${id}sea`} {...IN_POINTS} y1={layout.surfaceY} y2={bottom}>
            <Stop offset={0} stopColor={palette.seaTop} />
            <Stop offset={1} stopColor={palette.seaDeep} />
          </LinearGradient>
        </Defs>
        <Path d={`M0 1H${width}V${bottom}H0Z`} fill={`url(#${id}sky)`} />
        <Path d={`M0 0H${width}V${bottom * HAZE}H0Z`} fill={`url(#${id}haze)`} />
        <Path d={layout.waterPath} fill={`url(#${id}sea)`} />
        <Path
          testID="grid"
          d={layout.gridPath}
          fill="none"
          stroke={palette.fieldLine}
          strokeOpacity={0.3}
        />
        <Path
          testID="curve"
          d={layout.curvePath}
          fill="none"
          stroke={palette.crest}
          strokeWidth={layout.strokeWidth}
          strokeLinejoin="round"
        />
        {/* The gutter is drawn as a quay wall, with the heights up its side. */}
        {left > 0 && (
          <Path d={`M0 ${top}H${left - 8}q8 0 8 8V${height}H0Z`} fill={palette.seaDeep} />
        )}
        {levelLine && (
          <>
            <Path
              d={levelLine.dashPath}
              fill="none"
              stroke={palette[LABEL_TONES.crossing[levelLine.dashGround]]}
              strokeWidth={1.25}
              strokeDasharray="4 4"
            />
            <Path
              testID="wanted-windows"
              d={levelLine.barPath}
              fill="none"
              stroke={palette[LABEL_TONES.crossing[levelLine.barGround]]}
              strokeWidth={layout.strokeWidth + 2}
              strokeLinecap="round"
            />
          </>
        )}
        <Path d={layout.highsPath} fill={palette.water} stroke={palette.page} strokeWidth={2} />
        <Path
          d={layout.lowsPath}
          fill={palette.seaDeep}
          stroke={palette.warningOnSea}
          strokeWidth={2}
        />
      </Svg>
      {layout.labels.map((label, index) => (
        <ChartLabel key={index} {...label} />
      ))}
    </View>
  );
}

function ChartLabel({ kind, ground, lines: [first, second], fontSize, left, top, width }: Label) {
  const tone = LABEL_TONES[kind][ground];
  const tag = [styles.tag, { backgroundColor: usePalette()[LABEL_TONES.crossing[ground]] }];
  const size = { fontSize, lineHeight: fontSize * LINE_SPACING };

  return (
    <Text
      variant={LABEL_VARIANTS[kind]}
      tone={tone}
      tabular
      style={[styles.label, size, { left, top, width }, kind === "level" && tag]}
    >
      {first}
      {second !== undefined && (
        <Text variant="detail" tone={tone} tabular style={size}>
          {`\n${second}`}
        </Text>
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { position: "absolute", textAlign: "center" },
  tag: { borderRadius: 8, overflow: "hidden" },
});
