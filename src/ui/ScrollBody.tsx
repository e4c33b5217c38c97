import { useCallback, useRef, type PropsWithChildren } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { fill } from "./Flex";
import { KeepInSightContext } from "./hooks/useKeepInSight";
import { GUTTER } from "./theme";

// Room kept under a field, for an error that its table row may show.
const ROOM_BELOW = 56;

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
      const showsBottom = top + height + ROOM_BELOW - viewport.current.height;
      const showsTop = Math.max(top - GUTTER, 0);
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
