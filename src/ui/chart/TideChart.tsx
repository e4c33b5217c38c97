import { useState } from "react";
import { StyleSheet, View, type LayoutRectangle } from "react-native";
import type { Span } from "@/core/time/span";
import { usePageMetrics } from "../Page";
import { GUTTER, MAX_PAGE_WIDTH, RADIUS } from "../theme";
import { usePalette } from "../Themed";
import { ChartDrawing } from "./ChartDrawing";
import { ChartReader } from "./ChartReader";
import { labelScale } from "./layout/label";
import { layoutChart, type ChartLayout, type ChartSubject } from "./layout/layoutChart";

type Props = ChartSubject & {
  /** Takes the screen's spare height. */
  grows?: boolean;
  /** For a screen with no gutters, on which the sea runs on below the chart. */
  endsInSea?: boolean;
  /** A stretch to underline on the time axis. */
  selection?: Span;
  /** Told which instant a drag or a tap ended on. */
  onRead?: (timeMs: number) => void;
};

// Points. A week's axis has a second line, and its crowded curve needs the depth.
const WEEK_EXTRA_HEIGHT = 36;

/** A chart that grows starts shorter, so that all of Home fits a phone. */
export function useChartHeight(grows = false): number {
  return Math.round((grows ? 210 : 280) * labelScale(usePageMetrics().textScale));
}

/** The tide curve between sky and sea, edge to edge. Place it directly in a screen's body. */
export function TideChart(props: Props) {
  const { tides, extent, format, level, marked, grows, endsInSea, selection, onRead } = props;
  const { pageWidth, textScale } = usePageMetrics();
  const minHeight = useChartHeight(grows) + (extent === "week" ? WEEK_EXTRA_HEIGHT : 0);
  const overhang = pageWidth < MAX_PAGE_WIDTH ? GUTTER : 0;

  // A chart of fixed height knows its size, and so is drawn in its screen's first frame.
  const [width, setWidth] = useState(grows ? 0 : pageWidth - 2 * (GUTTER - overhang));
  const [height, setHeight] = useState(minHeight);
  const keepSize = (size: LayoutRectangle) => {
    // A browser gives a covered screen no size, and the chart should be there on return.
    if (size.width === 0) return;
    // Svg drops the fraction from a size, which would leave a hairline at the sea's edge.
    setWidth(Math.ceil(size.width));
    setHeight(Math.ceil(size.height));
  };

  const layout =
    width > 0 && layoutChart({ tides, extent, format, level, marked }, width, height, textScale);

  return (
    <View
      testID="tide-chart"
      onLayout={({ nativeEvent }) => keepSize(nativeEvent.layout)}
      style={[
        styles.chart,
        !endsInSea && [styles.onPage, { marginHorizontal: -overhang }],
        grows && styles.grown,
        { minHeight },
      ]}
    >
      {layout && (
        <ChartReader layout={layout} tides={tides} extent={extent} format={format} onRead={onRead}>
          <ChartDrawing layout={layout} />
          {selection && <Underline layout={layout} span={selection} />}
        </ChartReader>
      )}
    </View>
  );
}

function Underline({ layout: { xAt }, span }: { layout: ChartLayout; span: Span }) {
  const backgroundColor = usePalette().crest;
  const place = { left: xAt(span.fromMs), width: xAt(span.toMs) - xAt(span.fromMs) };
  return <View style={[styles.underline, place, { backgroundColor }]} />;
}

const styles = StyleSheet.create({
  chart: { overflow: "hidden" },
  onPage: { borderRadius: RADIUS.card },
  underline: { position: "absolute", bottom: 0, height: 4 },
  grown: { flexGrow: 1 },
});
