import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from "expo-haptics";
import { Platform } from "react-native";

export function tapLightly() {
  // On Android, impactAsync needs the VIBRATE permission; a context click needs none, on any version.
  void (Platform.OS === "android"
    ? performAndroidHapticsAsync(AndroidHaptics.Context_Click)
    : impactAsync(ImpactFeedbackStyle.Light));
}
