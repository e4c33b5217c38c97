import { useState } from "react";
import { StyleSheet, View, type LayoutRectangle } from "react-native";
import type { Level, Turn } from "@/core/tides/tideSpan";
import type { Span } from "@/core/time/span";
import { usePageMetrics } from "../Page";
import { GUTTER, MAX_PAGE_WIDTH, RADIUS } from "../theme";
import { usePalette } from "../Themed";
import { ChartDrawing } from "./ChartDrawing";
import { ChartReader } from "./ChartReader";
import { labelScale } from "./layout/label";
import { layoutChart, type ChartLayout, type ChartSubject } from "./layout/layoutChart";

type Props = Omit<ChartSubject, "level"> & {
  level: Level | number | null;
  /** The one low to ring and label on a week. */
  marked?: Turn;
  /** Takes the screen's spare height. */
  grows?: boolean;
  /** A stretch to underline on the time axis. */
  selection?: Span;
  /** Told which instant a drag or a tap ended on. */
  onRead?: (timeMs: number) => void;
};

/** A chart that grows starts shorter, so that all of Home fits a phone. */
export function useChartHeight(grows = false): number {
  return (grows ? 215 : 270) * labelScale(usePageMetrics().textScale);
}

/** The tide curve, edge to edge. Place it directly in a screen's body. */
export function TideChart({ tides, extent, format, level, grows, selection, onRead }: Props) {
  const { pageWidth, textScale } = usePageMetrics();
  const minHeight = useChartHeight(grows);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });

  const layout =
    width > 0 &&
    layoutChart(
      { tides, extent, format, level: typeof level === "number" ? level : (level?.height ?? null) },
      width,
      height,
      textScale,
    );

  // A browser gives a covered screen no size, and the chart should be there on return.
  const keepSize = (size: LayoutRectangle) => size.width > 0 && setSize(size);

  return (
    <View
      testID="tide-chart"
      onLayout={({ nativeEvent }) => keepSize(nativeEvent.layout)}
      style={[
        styles.chart,
        pageWidth < MAX_PAGE_WIDTH ? styles.edgeToEdge : styles.inColumn,
        grows && styles.grown,
        { minHeight },
      ]}
    >
      {layout && (
        <ChartReader layout={layout} tides={tides} extent={extent} format={format} onRead={onRead}>
          <ChartDrawing layout={layout} />
          {selection && <Underline layout={layout} {...selection} />}
        </ChartReader>
      )}
    </View>
  );
}

function Underline({ layout: { xAt }, fromMs, toMs }: Span & { layout: ChartLayout }) {
  const backgroundColor = usePalette().water;
  const place = { left: xAt(fromMs), width: xAt(toMs) - xAt(fromMs) };
  return <View style={[styles.underline, place, { backgroundColor }]} />;
}

const styles = StyleSheet.create({
  chart: { overflow: "hidden" },
  edgeToEdge: { marginHorizontal: -GUTTER },
  inColumn: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  underline: { position: "absolute", bottom: 0, height: 3 },
  grown: { flexGrow: 1 },
});
