import { useFocusEffect } from "expo-router";
import { lazy, Suspense, useRef, type PropsWithChildren } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { clamp } from "@/ui/chart/layout/geometry";
import { fill } from "@/ui/Flex";
import { Pane, usePageMetrics } from "@/ui/Page";
import { Screen } from "@/ui/Screen";
import { usePalette } from "@/ui/Themed";
import { ActionBar } from "./ActionBar";
import { Seascape } from "./Seascape";
import { TideSummary } from "./TideSummary";

// Loaded on demand, so that Home's start never waits for Forecast's code.
const ForecastPane = lazy(async () => ({
  default: (await import("@/features/forecast/components/ForecastScreen")).ForecastPane,
}));

// Points, at the default text size.
const WEEK_WIDTH = 390;
const SUMMARY_WIDTH = 340;
const WIDE_CHART_WIDTH = 560;
const WEEK_HEIGHT = 735;
const SEASCAPE_HEIGHT = 400;

// The share of a tablet's width that the week takes, where that is more than it needs.
const WEEK_SHARE = 0.44;

/** A phone has Home alone. A tablet has the week beside it, or, upright, beside its summary. */
export function HomeScreen() {
  const { windowWidth, textScale } = usePageMetrics();
  const weekWidth = Math.round(Math.max(WEEK_WIDTH * textScale, windowWidth * WEEK_SHARE));
  const widths = { weekWidth, homeWidth: windowWidth - weekWidth };

  if (widths.homeWidth >= WIDE_CHART_WIDTH * textScale) return <BesideWeek {...widths} />;
  return (
    <HomeColumn width={windowWidth}>
      {widths.homeWidth >= SUMMARY_WIDTH * textScale ? (
        <SummaryAndWeek {...widths} />
      ) : (
        <TideSummary />
      )}
    </HomeColumn>
  );
}

/** Its children, then the sea, which runs to the foot of the screen. */
function HomeColumn({ width, children }: PropsWithChildren<{ width: number }>) {
  const scroller = useRef<ScrollView>(null);
  // The port may have changed, and its name and any correction are at the top.
  useFocusEffect(() => scroller.current?.scrollTo({ y: 0, animated: false }));

  return (
    <Pane width={width}>
      <Screen endsInSea footer={<ActionBar />}>
        {/* A bounce would part the sea from the bar below it. */}
        <ScrollView
          ref={scroller}
          tabIndex={0}
          bounces={false}
          style={fill}
          contentContainerStyle={styles.grown}
        >
          {children}
          <Seascape />
        </ScrollView>
      </Screen>
    </Pane>
  );
}

type Widths = { homeWidth: number; weekWidth: number };

function BesideWeek({ homeWidth, weekWidth }: Widths) {
  const { page, line } = usePalette();
  const frame = { paddingTop: useSafeAreaInsets().top, backgroundColor: page, borderColor: line };

  return (
    <View style={[fill, styles.sideBySide]}>
      <HomeColumn width={homeWidth}>
        <TideSummary />
      </HomeColumn>
      <View style={[styles.divided, frame]}>
        <Week width={weekWidth} height={useSafeHeight()} />
      </View>
    </View>
  );
}

function SummaryAndWeek({ homeWidth, weekWidth }: Widths) {
  const height = clamp(useSafeHeight() - SEASCAPE_HEIGHT, WEEK_HEIGHT / 2, WEEK_HEIGHT);

  return (
    <View style={styles.sideBySide}>
      <Pane width={homeWidth}>
        <TideSummary isTall />
      </Pane>
      <Week width={weekWidth} height={height} />
    </View>
  );
}

function Week({ width, height }: { width: number; height: number }) {
  return (
    <View style={{ width, height }}>
      <Pane width={width}>
        <Suspense>
          <ForecastPane height={height} />
        </Suspense>
      </Pane>
    </View>
  );
}

function useSafeHeight(): number {
  const { top, bottom } = useSafeAreaInsets();
  return useWindowDimensions().height - top - bottom;
}

const styles = StyleSheet.create({
  grown: { flexGrow: 1 },
  sideBySide: { flexDirection: "row" },
  divided: { borderLeftWidth: 1 },
});
