import { createContext, useCallback, useRef, type PropsWithChildren } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { fill } from "./Flex";
import { GUTTER } from "./theme";

/** Keeps a view in sight, through changes in the keyboard, until it is called again. */
export const KeepInSightContext = createContext<(view: View | null) => void>(() => {});

/** A screen's scrolling content, inside the gutters. */
export function ScrollBody({ children }: PropsWithChildren) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const watched = useRef<View>(null);
  const viewport = useRef({ top: 0, height: 0 });

  const keepInSight = useCallback((view: View | null) => {
    watched.current = view;
    if (!view || !content.current) return;
    view.measureLayout(content.current, (_left, top, _width, height) => {
      const showsBottom = top + height + GUTTER - viewport.current.height;
      const showsTop = Math.max(top - GUTTER, 0);
      // A field taller than the viewport is left to follow its own caret.
      if (showsBottom > showsTop) return;
      const y = Math.min(Math.max(viewport.current.top, showsBottom), showsTop);
      if (y !== viewport.current.top) scroller.current?.scrollTo({ y, animated: false });
    });
  }, []);

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      style={fill}
      contentContainerStyle={styles.grown}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (viewport.current.top = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height;
        keepInSight(watched.current);
      }}
    >
      <View ref={content} collapsable={false} style={[bodyPadding, styles.spaced]}>
        <KeepInSightContext value={keepInSight}>{children}</KeepInSightContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grown: { flexGrow: 1 },
  spaced: { gap: 10 },
  bodyPadding: { flexGrow: 1, paddingHorizontal: GUTTER, paddingBottom: 8 },
});

/** The same gutters, for a virtualised list. */
export const { bodyPadding } = styles;
