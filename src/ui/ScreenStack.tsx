import { Stack } from "expo-router";
import { usePalette } from "./hooks/usePalette";

/** Pushed screens, each drawing its own header. */
export function ScreenStack() {
  const contentStyle = { backgroundColor: usePalette().page };
  // On iOS 26 a swipe anywhere would go back, and take a drag along the curve with it.
  return (
    <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false, contentStyle }} />
  );
}
