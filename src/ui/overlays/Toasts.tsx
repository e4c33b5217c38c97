import { AccessibilityInfo, Keyboard, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";
import { explain, logFailure } from "@/core/failures";
import { Row, shrink } from "../Flex";
import { Icon } from "../Icon";
import { Text } from "../Text";
import { GUTTER, MAX_PAGE_WIDTH, RADIUS } from "../theme";
import { usePalette } from "../Themed";

const SHOWN_MS = 4500;
const SLIDE = { type: "timing", duration: 160 } as const;

// Clear of a screen's footer, which holds the button that the user may want next.
const FOOTER_CLEARANCE = 140;

export function showToast(message: string, type: "success" | "error" = "success") {
  // Android would draw the toast behind the keyboard.
  Keyboard.dismiss();
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Toasts a refusal in its own words. A failure is logged, and toasted as `failureMessage`. */
export function showFailure(failureMessage: string, error: unknown) {
  logFailure(failureMessage, error);
  showToast(explain(error, failureMessage), "error");
}

function ToastCard({ type, text1 }: ToastConfigParams<unknown>) {
  const palette = usePalette();
  const backgroundColor = type === "error" ? palette.danger : palette.text;

  return (
    <Row role="alert" gap={10} style={[styles.toast, { backgroundColor }]}>
      <Icon name={type === "error" ? "warning" : "active"} tone="page" />
      <Text variant="strong" tone="page" maxScale={1.5} style={shrink}>
        {text1}
      </Text>
    </Row>
  );
}

// The library keeps a hidden toast mounted off screen, where a screen reader would still find it.
const renderToast: ToastConfig[string] = (toast) => toast.isVisible && <ToastCard {...toast} />;
const CONFIG = { success: renderToast, error: renderToast };

export function Toasts() {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={CONFIG}
      position="bottom"
      bottomOffset={bottom + FOOTER_CLEARANCE}
      visibilityTime={SHOWN_MS}
      animationConfig={SLIDE}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    width: "92%",
    maxWidth: MAX_PAGE_WIDTH - 2 * GUTTER,
    paddingHorizontal: GUTTER,
    paddingVertical: 14,
    borderRadius: RADIUS.card,
    boxShadow: "0 6px 20px #00000040",
    pointerEvents: "none",
  },
});
