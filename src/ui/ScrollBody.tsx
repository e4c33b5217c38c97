import {
  createContext,
  use,
  useDeferredValue,
  useEffect,
  useRef,
  type PropsWithChildren,
} from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { fill } from "./Flex";
import { GUTTER } from "./theme";

/** Scrolls to a view, and follows it through changes in the keyboard until called again. */
const KeepInSightContext = createContext<(view: View | null) => void>(() => {});

/** A ref for a view to keep in sight while `isWanted`. A new `message` in it scrolls again. */
export function useKeepInSight(isWanted: boolean, message: string | undefined) {
  const keepInSight = use(KeepInSightContext);
  const view = useRef<View>(null);

  useEffect(() => {
    if (!isWanted) return;
    keepInSight(view.current);
    return () => keepInSight(null);
  }, [isWanted, message, keepInSight]);

  return view;
}

/** Draws its children just after the rest of the screen, so that they never hold up its first frame. */
export function BelowTheFold({ children }: PropsWithChildren) {
  return useDeferredValue(true, false) ? children : null;
}

// Room kept under a field, for an error that its table row may show.
const ROOM_BELOW = 56;

/** A screen's scrolling content, inside the gutters. */
export function ScrollBody({ children }: PropsWithChildren) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const watched = useRef<View>(null);
  const viewport = useRef({ top: 0, height: 0 });

  const keepInSight = (view: View | null) => {
    watched.current = view;
    if (!view || !content.current) return;
    view.measureLayout(content.current, (_left, top, _width, height) => {
      const showsBottom = top + height + ROOM_BELOW - viewport.current.height;
      const showsTop = Math.max(top - GUTTER, 0);
      const y = Math.min(Math.max(viewport.current.top, showsBottom), showsTop);
      if (y !== viewport.current.top) scroller.current?.scrollTo({ y, animated: false });
    });
  };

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
