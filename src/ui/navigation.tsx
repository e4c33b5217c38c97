import { router, Stack } from "expo-router";
import { usePalette } from "./Themed";

/** Pushed screens, each drawing its own header. */
export function ScreenStack() {
  const contentStyle = { backgroundColor: usePalette().page };
  // On iOS 26 a swipe anywhere would go back, and take a drag along the curve with it.
  return (
    <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false, contentStyle }} />
  );
}

/** Goes back, or to Home from a screen that a link opened with nothing beneath it. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

export function goHome() {
  router.dismissTo("/");
}
