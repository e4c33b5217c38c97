import type { Ref } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type View,
  type ViewProps,
} from "react-native";
import { useAdmitTap } from "./DoubleTapGuard";
import { TOUCH_SIZE } from "./theme";

type Props = Omit<PressableProps, "style"> & {
  /** What a screen reader says. No control can be written without it. */
  label: string;
  /** For a stepper, where fast taps each count. Any other control takes a double tap as one. */
  repeats?: boolean;
  style?: ViewProps["style"];
  /** Added while it is pressed, for a control with no content of its own to dim. */
  pressedStyle?: ViewProps["style"];
  ref?: Ref<View>;
};

/** The base of every control: labelled, thumb-sized, and dimmed while pressed. */
export function Tappable(allProps: Props) {
  const { label, style, pressedStyle, role = "button", repeats, onPress, ...props } = allProps;
  const admitTap = useAdmitTap();

  return (
    <Pressable
      {...props}
      role={role}
      aria-label={label}
      onPress={(tap) => {
        if (repeats || admitTap(tap)) onPress?.(tap);
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && pressedStyle,
        (pressed || props.disabled) && styles.dimmed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, justifyContent: "center" },
  dimmed: { opacity: 0.55 },
});
