import { router } from "expo-router";

/** Goes back, or to Home from a screen that a link opened with nothing beneath it. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

export function goHome() {
  router.dismissTo("/");
}
