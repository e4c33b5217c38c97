import { createContext, use, useEffect, useState, type PropsWithChildren } from "react";
import { Pressable, StyleSheet, type GestureResponderEvent } from "react-native";

const DOUBLE_TAP_MS = 350;
// Points. The halves of a double tap land within this of each other; the next control lies beyond it.
const REACH = 30;

type Spot = { left: number; top: number };

const SpotContext = createContext<Spot | undefined>(undefined);
const CoverContext = createContext<(tap?: GestureResponderEvent) => void>(() => {});

/**
 * Covers the spot that was just tapped, for a moment, so that the second half of a double tap
 * can't press whatever the first half put under the finger. The rest of the screen stays live.
 */
export function DoubleTapGuard({ children }: PropsWithChildren) {
  const [spot, setSpot] = useState<Spot>();

  // Timed from when the cover is drawn, so that a slow screen can't use the time up.
  useEffect(() => {
    if (!spot) return;
    const timer = setTimeout(() => setSpot(undefined), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [spot]);

  function cover(tap?: GestureResponderEvent) {
    const { pageX, pageY } = tap?.nativeEvent ?? {};
    // A press from a keyboard or a screen reader has no place.
    if (pageX && pageY) setSpot({ left: pageX - REACH, top: pageY - REACH });
  }

  return (
    <CoverContext value={cover}>
      <SpotContext value={spot}>
        {children}
        <TapCover />
      </SpotContext>
    </CoverContext>
  );
}

/** Gives the function that a control calls with each tap. */
export function useCoverTap() {
  return use(CoverContext);
}

/** A dialog is a window of its own, so it draws the cover again. */
export function TapCover() {
  const spot = use(SpotContext);
  return (
    spot && (
      <Pressable
        aria-hidden
        tabIndex={-1}
        testID="tap-cover"
        android_disableSound
        style={[styles.cover, spot]}
      />
    )
  );
}

const styles = StyleSheet.create({
  cover: { position: "absolute", zIndex: 2, width: 2 * REACH, height: 2 * REACH },
});
