import { createContext, use, type PropsWithChildren } from "react";
import { KeyboardAvoidingView, useWindowDimensions } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import {
  initialWindowMetrics,
  SafeAreaProvider,
  useSafeAreaInsets,
} from "react-native-safe-area-context";
import { DoubleTapGuard } from "./DoubleTapGuard";
import { fill } from "./Flex";
import { MAX_PAGE_WIDTH } from "./theme";

type PageMetrics = {
  /** The width of a screen's column, in points. */
  pageWidth: number;
  windowWidth: number;
  /** The system's text size, where 1 is the default. */
  textScale: number;
};

const PageMetricsContext = createContext<PageMetrics>({
  pageWidth: 0,
  windowWidth: 0,
  textScale: 1,
});

export function usePageMetrics() {
  return use(PageMetricsContext);
}

/** Whether a layout that needs `width` points at the default text size fits on the page now. */
export function useFits(width: number): boolean {
  const { pageWidth, textScale } = usePageMetrics();
  return pageWidth >= width * textScale;
}

/** The app's root view. */
export function Page({ textScale, children }: PropsWithChildren<{ textScale?: number }>) {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const pageWidth = Math.min(windowWidth, MAX_PAGE_WIDTH);

  return (
    <GestureHandlerRootView style={fill}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PageMetricsContext value={{ pageWidth, windowWidth, textScale: textScale ?? fontScale }}>
          <DoubleTapGuard>{children}</DoubleTapGuard>
        </PageMetricsContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Lays its children out for another width than the usual column's: part of a tablet, or all of it. */
export function Pane({ width, children }: PropsWithChildren<{ width: number }>) {
  const metrics = usePageMetrics();
  return (
    <PageMetricsContext value={{ ...metrics, pageWidth: width }}>{children}</PageMetricsContext>
  );
}

/** Goes around the whole stack, since a screen that opens with the keyboard up never hears of it. */
export function AboveKeyboard({ children }: PropsWithChildren) {
  // The keyboard covers the room that a screen keeps for the home bar.
  const { bottom } = useSafeAreaInsets();
  // Android draws edge to edge, so its window doesn't shrink for the keyboard either.
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={fill}>
      {children}
    </KeyboardAvoidingView>
  );
}
