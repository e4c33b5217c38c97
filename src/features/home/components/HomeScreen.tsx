import type { PropsWithChildren } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ForecastPane } from "@/features/forecast/components/ForecastScreen";
import { fill } from "@/ui/Flex";
import { Pane, usePageMetrics } from "@/ui/Page";
import { Screen } from "@/ui/Screen";
import { BelowTheFold } from "@/ui/ScrollBody";
import { usePalette } from "@/ui/Themed";
import { ActionBar } from "./ActionBar";
import { Seascape } from "./Seascape";
import { TideSummary } from "./TideSummary";

// Points, at the default text size.
const WEEK_WIDTH = 390;
const SUMMARY_WIDTH = 340;
const WIDE_CHART_WIDTH = 560;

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
  return (
    <Pane width={width}>
      <Screen endsInSea footer={<ActionBar />}>
        {/* A bounce would part the sea from the bar below it. */}
        <ScrollView tabIndex={0} bounces={false} style={fill} contentContainerStyle={styles.grown}>
          {children}
          <Seascape />
        </ScrollView>
      </Screen>
    </Pane>
  );
}

type Widths = { homeWidth: number; weekWidth: number };

function BesideWeek({ homeWidth, weekWidth }: Widths) {
  const { top, bottom } = useSafeAreaInsets();
  const { page, line } = usePalette();
  const frame = {
    paddingTop: top + 8,
    paddingBottom: bottom,
    backgroundColor: page,
    borderColor: line,
  };

  return (
    <View style={[fill, styles.sideBySide]}>
      <HomeColumn width={homeWidth}>
        <TideSummary />
      </HomeColumn>
      <View style={[styles.divided, frame, { width: weekWidth }]}>
        <Week width={weekWidth - 1} />
      </View>
    </View>
  );
}

function SummaryAndWeek({ homeWidth, weekWidth }: Widths) {
  return (
    <View style={[styles.sideBySide, styles.upperPart]}>
      <Pane width={homeWidth}>
        <View style={fill}>
          <TideSummary isTall />
        </View>
      </Pane>
      <View style={{ width: weekWidth }}>
        <Week width={weekWidth} />
      </View>
    </View>
  );
}

/** Fills the height that it is given, and scrolls inside it. */
function Week({ width }: { width: number }) {
  return (
    <View style={fill}>
      <View style={StyleSheet.absoluteFill}>
        <Pane width={width}>
          <BelowTheFold>
            <ForecastPane />
          </BelowTheFold>
        </Pane>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grown: { flexGrow: 1 },
  sideBySide: { flexDirection: "row" },
  divided: { borderLeftWidth: 1 },
  upperPart: { minHeight: 640, paddingTop: 8 },
});
