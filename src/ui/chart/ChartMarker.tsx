import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { Text } from "../Text";
import { RADIUS } from "../theme";
import { usePalette } from "../Themed";
import { clamp, type Point } from "./layout/geometry";
import { EDGE_MARGIN, measureLines } from "./layout/label";
import { PILL_PADDING, type ChartLayout } from "./layout/layoutChart";
import { verticalRule } from "./layout/paths";

// Android makes a new bitmap of the whole drawing at each move, so the drawing is kept narrow.
const STRIP_WIDTH = 20;

type Props = Point & { layout: ChartLayout; text: string | undefined; testID: string };

/** A dot on the curve. With text, it also has a line, and a pill at the top to hold the text. */
export function ChartMarker({ layout, x, y, text, testID }: Props) {
  const palette = usePalette();
  const { width: textWidth, height, fontSize } = measureLines([text ?? ""], layout.fontSize);
  const width = textWidth + 4 * PILL_PADDING;
  const left = clamp(x - width / 2, EDGE_MARGIN, layout.width - EDGE_MARGIN - width);
  const stripLeft = x - STRIP_WIDTH / 2;
  const line = verticalRule(x, [layout.top - PILL_PADDING, layout.bottom], layout.labels);

  return (
    <View testID={testID} aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width={STRIP_WIDTH}
        height={layout.height}
        viewBox={`${stripLeft} 0 ${STRIP_WIDTH} ${layout.height}`}
        style={{ marginLeft: stripLeft }}
      >
        {text !== undefined && <Path d={line} stroke={palette.text} strokeWidth={1.5} />}
        <Circle cx={x} cy={y} r={7.5} fill={palette.text} stroke={palette.page} strokeWidth={2.5} />
      </Svg>
      {text !== undefined && (
        <View style={[styles.pill, { left, width, backgroundColor: palette.text }]}>
          <Text variant="heading" tone="page" tabular style={{ fontSize, lineHeight: height }}>
            {text}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: "absolute",
    top: PILL_PADDING,
    alignItems: "center",
    paddingVertical: PILL_PADDING,
    borderRadius: RADIUS.pill,
  },
});
