import Svg, { Circle, Path } from "react-native-svg";
import { litPath, type MoonState } from "@/core/sky/moon";
import { usePalette } from "../Themed";

const RIM_POINTS = 1.25;

export function MoonGlyph({ moon, size }: { moon: MoonState; size: number }) {
  const palette = usePalette();
  const radius = size / 2;

  return (
    <Svg aria-hidden width={size} height={size} viewBox={`${-radius} ${-radius} ${size} ${size}`}>
      <Circle r={radius} fill={palette.moonDark} />
      <Path d={litPath(moon, radius - RIM_POINTS)} fill={palette.moonLit} />
    </Svg>
  );
}
