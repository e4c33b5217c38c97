import { useState } from "react";
import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { predictTides, type Harmonics } from "@/core/tides/engine";
import type { TableTurn } from "@/core/tides/pairTurns";
import type { Span } from "@/core/time/span";
import type { Point } from "@/ui/chart/layout/geometry";
import { polyline } from "@/ui/chart/layout/paths";
import { heightDomain, linearScale, traceCurve } from "@/ui/chart/layout/scales";
import { usePalette } from "@/ui/Themed";

/** A table's tides, and the port before and after it was matched to them. */
export type Comparison = {
  tides: readonly TableTurn[];
  /** The tides that were left out of the match. */
  dropped: readonly TableTurn[];
  before: Harmonics;
  after: Harmonics;
};

export const SERIES = ["Table", "Before", "After"] as const;

type Series = (typeof SERIES)[number];

const HEIGHT = 132;
const MARGIN = 8;
const SEGMENTS = 96;
const KEY = { width: 32, height: 14 };

export function MatchChart({ tides, dropped, before, after, span }: Comparison & { span: Span }) {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const curves = [before, after].map((tide) => predictTides(tide, span.fromMs, span.toMs).curve);
  const heights = [
    ...curves.flatMap((curve) => [...curve.heights]),
    ...tides.map((tide) => tide.height),
  ];
  const xAt = linearScale([span.fromMs, span.toMs], [MARGIN, width - MARGIN]);
  const yAt = linearScale(heightDomain(heights), [HEIGHT - 2 * MARGIN, MARGIN]);
  const [beforePath = "", afterPath = ""] = curves.map((curve) =>
    polyline(traceCurve({ ...span, curve }, { xAt, yAt }, SEGMENTS)),
  );

  return (
    <View
      aria-hidden
      style={{ height: HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          <Path d={`${afterPath}V${HEIGHT}H${MARGIN}Z`} fill={palette.stripWater} />
          <Line series="Before" path={beforePath} />
          <Line series="After" path={afterPath} />
          {tides.map((tide, index) => (
            <Dot
              key={index}
              x={xAt(tide.timeMs)}
              y={yAt(tide.height)}
              isHollow={dropped.includes(tide)}
            />
          ))}
        </Svg>
      )}
    </View>
  );
}

/** A sample of how the chart draws one series. */
export function ChartKey({ series }: { series: Series }) {
  const middle = KEY.height / 2;
  return (
    <Svg {...KEY}>
      {series === "Table" ? (
        <Dot x={middle} y={middle} />
      ) : (
        <Line series={series} path={`M0 ${middle}H${KEY.width}`} />
      )}
    </Svg>
  );
}

function Line({ series, path }: { series: Exclude<Series, "Table">; path: string }) {
  const { quiet, water } = usePalette();
  const strokes = {
    Before: { stroke: quiet, strokeWidth: 1.5, strokeDasharray: "5 4" },
    After: { stroke: water, strokeWidth: 3 },
  };
  return <Path d={path} fill="none" {...strokes[series]} />;
}

function Dot({ x, y, isHollow }: Point & { isHollow?: boolean }) {
  const { card, text } = usePalette();
  return (
    <Circle cx={x} cy={y} r={4.5} fill={isHollow ? card : text} stroke={text} strokeWidth={2} />
  );
}
