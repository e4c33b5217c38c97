import { createContext, use, type PropsWithChildren } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { MAX_PAGE_WIDTH } from "./theme";

type PageMetrics = {
  /** The width of the app's column, in points. */
  pageWidth: number;
  /** The system's text size, where 1 is the default. */
  textScale: number;
};

const PageMetricsContext = createContext<PageMetrics>({ pageWidth: 0, textScale: 1 });

export function usePageMetrics() {
  return use(PageMetricsContext);
}

/** Whether a layout that needs `width` points at the default text size fits on the page now. */
export function useFits(width: number): boolean {
  const { pageWidth, textScale } = usePageMetrics();
  return pageWidth >= width * textScale;
}

/** The app's root view: one column, centred when the window is wider than reads well. */
export function PageColumn({ textScale, children }: PropsWithChildren<{ textScale?: number }>) {
  const { width, fontScale } = useWindowDimensions();
  const metrics = { pageWidth: Math.min(width, MAX_PAGE_WIDTH), textScale: textScale ?? fontScale };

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
