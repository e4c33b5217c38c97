import { ScrollView, StyleSheet, View } from "react-native";
import { hasTide } from "@/core/tides/engine";
import { useActivePort } from "@/features/ports/activePort";
import { NoHarmonics } from "@/features/ports/components/NoHarmonics";
import { WEEK_DAYS } from "@/features/pro/limits";
import { useSettings } from "@/features/settings/hooks/useSettings";
import { fill } from "@/ui/Flex";
import { usePageMetrics } from "@/ui/Page";
import { ScrollBody } from "@/ui/ScrollBody";
import { Segmented } from "@/ui/Segmented";
import { TOUCH_SIZE } from "@/ui/theme";
import { VIEWS, type Forecast } from "../hooks/useForecast";
import { MonthView } from "./MonthView";
import { WeekCurve } from "./WeekCurve";
import { WeekTable } from "./WeekTable";

// Narrower than other screens', to leave the curves more room.
const MARGIN = 12;
// Points that the header, the choice of view and the pager take. Sizing the body from this, and not
// by measuring it, lets it be drawn whole in its first frame. Where they take more, it scrolls.
const SURROUND_HEIGHT = 172;

/** `height` is that of the whole of Forecast, from its header to its pager. */
export function ForecastBody({ forecast, height }: { forecast: Forecast; height: number }) {
  const { view, setView, page } = forecast;
  const port = useActivePort();
  const { isPro } = useSettings();
  const { pageWidth, textScale } = usePageMetrics();

  if (!hasTide(port)) {
    return (
      <ScrollBody>
        <NoHarmonics />
      </ScrollBody>
    );
  }

  // A month needs a thumb's width for each day of the week, on the smallest phone too.
  const width = Math.max(pageWidth - 2 * MARGIN, Math.min(WEEK_DAYS * TOUCH_SIZE, pageWidth));
  const margins = { paddingHorizontal: (pageWidth - width) / 2 };
  const Body = view === "month" ? MonthView : WeekTable;

  return (
    <>
      {isPro && (
        <View style={[styles.views, margins]}>
          <Segmented label="View" options={VIEWS} value={view} onChange={setView} />
        </View>
      )}
      {view === "curve" ? (
        <WeekCurve {...forecast} />
      ) : (
        <ScrollView
          key={view}
          tabIndex={0}
          style={fill}
          contentContainerStyle={[styles.body, margins]}
        >
          <Body page={page} space={{ width, height: height - SURROUND_HEIGHT, textScale }} />
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  views: { paddingBottom: 8 },
  body: { flexGrow: 1, gap: 6 },
});
