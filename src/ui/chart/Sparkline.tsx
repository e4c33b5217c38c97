import Svg, { Circle, Path } from "react-native-svg";
import { heightOnCurve, predictTides, type Harmonics } from "@/core/tides/engine";
import { HOUR_MS } from "@/core/time/span";
import { usePalette } from "../Themed";
import { polyline } from "./layout/paths";
import { heightDomain, linearScale, traceCurve } from "./layout/scales";

const WIDTH = 50;
const HEIGHT = 34;
const DOT_RADIUS = 4;
const REACH_MS = 6 * HOUR_MS;

/** Six hours either side of now, with a dot at now. */
export function Sparkline({ harmonics, nowMs }: { harmonics: Harmonics; nowMs: number }) {
  const palette = usePalette();
  const [fromMs, toMs] = [nowMs - REACH_MS, nowMs + REACH_MS];
  const { curve } = predictTides(harmonics, fromMs, toMs);
  const xAt = linearScale([fromMs, toMs], [1, WIDTH - 1]);
  const yAt = linearScale(heightDomain([...curve.heights]), [HEIGHT - DOT_RADIUS, DOT_RADIUS]);
  const path = polyline(traceCurve({ curve, fromMs, toMs }, { xAt, yAt }, 24));

  return (
    <Svg aria-hidden width={WIDTH} height={HEIGHT}>
      <Path d={path} fill="none" stroke={palette.water} strokeWidth={2} strokeLinecap="round" />
      <Circle
        cx={WIDTH / 2}
        cy={yAt(heightOnCurve(curve, nowMs))}
        r={DOT_RADIUS}
        fill={palette.text}
      />
    </Svg>
  );
}
