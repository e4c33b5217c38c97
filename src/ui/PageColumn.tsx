import { useMemo, type PropsWithChildren } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { PageMetricsContext } from "./hooks/usePageMetrics";
import { MAX_PAGE_WIDTH } from "./theme";

/** The app's root view: one column, centred when the window is wider than reads well. */
export function PageColumn({ textScale, children }: PropsWithChildren<{ textScale?: number }>) {
  const { width, fontScale } = useWindowDimensions();
  const metrics = useMemo(
    () => ({ pageWidth: Math.min(width, MAX_PAGE_WIDTH), textScale: textScale ?? fontScale }),
    [width, textScale, fontScale],
  );

  return (
    <GestureHandlerRootView style={styles.column}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PageMetricsContext value={metrics}>{children}</PageMetricsContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: "100%", maxWidth: MAX_PAGE_WIDTH, marginHorizontal: "auto" },
});
