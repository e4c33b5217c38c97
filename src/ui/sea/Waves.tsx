import { useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from "react-native-svg";
import { usePalette } from "../Themed";

type Props = { width: number; height: number; crests: number };

const STEP = 2;
const CREST_WIDTH = 2;
// The share of the height that lies under the lowest trough, for the water to deepen in.
const DEPTH = 0.16;

/** Sky over a sea that ends in deep water. The wave is made up, so it gives away no port's tide. */
export function Waves({ width: pageWidth, height, crests }: Props) {
  // Svg drops the fraction from a size, which would leave a stripe at the edge.
  const width = Math.ceil(pageWidth);
  const { skyDay, crest, seaTop, seaDeep } = usePalette();
  const [skyId, seaId] = [useId(), useId()];

  const swing = height * (1 - DEPTH) - CREST_WIDTH;
  const points = Array.from({ length: Math.ceil(width / STEP) + 1 }, (_, index) => {
    const x = index * STEP;
    const y = CREST_WIDTH + (swing * (1 - riseAt(x / width, crests))) / 2;
    return `${x} ${y.toFixed(1)}`;
  });
  const surface = `M${points.join("L")}`;

  return (
    <View aria-hidden style={styles.overlapping}>
      <Svg width={width} height={height}>
        <Defs>
          <LinearGradient id={skyId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={skyDay} stopOpacity={0} />
            <Stop offset="1" stopColor={skyDay} />
          </LinearGradient>
          <LinearGradient id={seaId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={seaTop} />
            <Stop offset="1" stopColor={seaDeep} />
          </LinearGradient>
        </Defs>
        <Rect width={width} height={height - CREST_WIDTH} fill={`url(#${skyId})`} />
        <Path d={`${surface}V${height}H0Z`} fill={`url(#${seaId})`} />
        <Path
          d={surface}
          fill="none"
          stroke={crest}
          strokeWidth={CREST_WIDTH}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

/** From −1 to 1: two unequal tides a day, which swell towards the middle as they do at springs. */
function riseAt(across: number, crests: number): number {
  const angle = 2 * Math.PI * crests * across;
  const springs = 0.8 + 0.2 * Math.sin(Math.PI * across);
  return 0.72 * springs * -Math.cos(angle) + 0.28 * Math.sin(angle / 2 + 0.7);
}

// Half a pixel of rounding would show the page between the waves and the water below.
const styles = StyleSheet.create({ overlapping: { marginBottom: -1 } });
