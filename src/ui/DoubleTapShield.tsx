import { useEffect, useState } from "react";
import { Pressable, StyleSheet } from "react-native";

const DOUBLE_TAP_MS = 350;

/**
 * Covers its parent for a moment after it appears or its key changes, so that the second half of
 * a double tap can't land on a control that the first half put under the finger.
 */
export function DoubleTapShield() {
  const [isUp, setUp] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setUp(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    isUp && <Pressable aria-hidden tabIndex={-1} style={[StyleSheet.absoluteFill, styles.onTop]} />
  );
}

const styles = StyleSheet.create({ onTop: { zIndex: 2 } });
