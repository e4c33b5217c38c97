import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has a screen reader say each new message, since iOS has no live regions. */
export function useAnnouncement(message: string | undefined) {
  useEffect(() => {
    if (message !== undefined) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
