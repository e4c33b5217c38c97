import { createContext, use, useEffect, useRef, useState, type PropsWithChildren } from "react";
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type NativeTouchEvent,
} from "react-native";

const DOUBLE_TAP_MS = 350;
// Points. The halves of a double tap land within this of each other; the next control lies beyond it.
const REACH = 30;

type Spot = { left: number; top: number };

const SpotContext = createContext<Spot | undefined>(undefined);
const AdmitContext = createContext<(tap?: GestureResponderEvent) => boolean>(() => true);

/**
 * Covers the spot that was just tapped, for a moment, so that the second half of a double tap
 * can't press whatever the first half put under the finger. The rest of the screen stays live.
 */
export function DoubleTapGuard({ children }: PropsWithChildren) {
  const [spot, setSpot] = useState<Spot>();
  const lastTouch = useRef<NativeTouchEvent>(undefined);

  // Timed from when the cover is drawn, so that a slow screen can't use the time up.
  useEffect(() => {
    if (!spot) return;
    const timer = setTimeout(() => setSpot(undefined), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [spot]);

  function admit(tap?: GestureResponderEvent): boolean {
    const touch = tap?.nativeEvent;
    // A press from a keyboard or a screen reader has no place.
    if (!touch?.pageX) return true;

    // A phone picks a touch's target while JavaScript is still busy, before the cover is drawn.
    if (lastTouch.current && isDoubleTap(lastTouch.current, touch)) return false;

    lastTouch.current = touch;
    setSpot({ left: touch.pageX - REACH, top: touch.pageY - REACH });
    return true;
  }

  return (
    <AdmitContext value={admit}>
      <SpotContext value={spot}>
        {children}
        <TapCover />
      </SpotContext>
    </AdmitContext>
  );
}

function isDoubleTap(first: NativeTouchEvent, second: NativeTouchEvent): boolean {
  const apart = Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY);
  return apart < REACH && second.timestamp - first.timestamp < DOUBLE_TAP_MS;
}

/** Gives the function that a control calls with each tap, to learn whether it counts. */
export function useAdmitTap() {
  return use(AdmitContext);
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
  // The radius gives it a background, without which Android's gesture handlers see through it.
  cover: { position: "absolute", borderRadius: 1, zIndex: 2, width: 2 * REACH, height: 2 * REACH },
});
