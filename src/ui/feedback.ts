import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from "expo-haptics";
import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

export function tapLightly() {
  // On Android, impactAsync needs the VIBRATE permission; a context click needs none, on any version.
  void (Platform.OS === "android"
    ? performAndroidHapticsAsync(AndroidHaptics.Context_Click)
    : impactAsync(ImpactFeedbackStyle.Light));
}

/** Has a screen reader say each new message, since iOS has no live regions. */
export function useAnnouncement(message: string | undefined) {
  useEffect(() => {
    if (message !== undefined) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
