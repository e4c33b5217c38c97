import { useEffect, type PropsWithChildren } from "react";
import { Keyboard, Modal, Platform, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { TapCover, useAdmitTap } from "../DoubleTapGuard";
import { Text } from "../Text";
import { GUTTER } from "../theme";
import { usePalette } from "../Themed";

export const DIALOG_PADDING = 18;

type Props = PropsWithChildren<{
  title: string;
  onClose: () => void;
  /** Goes out to the edges of a small phone. */
  isWide?: boolean;
  /** For a dialog that stays mounted while it is closed. */
  isOpen?: boolean;
  /** Called once that dialog has gone, when iOS is able to present something else. */
  onGone?: () => void;
}>;

/** The system's alert ignores our palettes, so every dialog is this one. */
export function Dialog({ title, onClose, isWide, isOpen = true, onGone, children }: Props) {
  const palette = usePalette();
  const admitTap = useAdmitTap();
  const { top, bottom } = useSafeAreaInsets();

  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  // Only iOS takes time over closing, and says when it is done.
  useEffect(() => {
    if (!isOpen && Platform.OS !== "ios") onGone?.();
  }, [isOpen, onGone]);

  return (
    <Modal
      visible={isOpen}
      onDismiss={onGone}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      aria-label={title}
      onRequestClose={onClose}
    >
      <View
        style={[
          styles.scrim,
          isWide && styles.wide,
          { backgroundColor: palette.scrim, paddingTop: top + 8, paddingBottom: bottom + 8 },
        ]}
      >
        <View
          onAccessibilityEscape={onClose}
          style={[styles.dialog, { backgroundColor: palette.card, borderColor: palette.line }]}
        >
          <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
            <Text role="heading" variant="title">
              {title}
            </Text>
            {children}
          </ScrollView>
        </View>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={(tap) => admitTap(tap) && onClose()}
          style={StyleSheet.absoluteFill}
        />
        <TapCover />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: "center", justifyContent: "center", paddingHorizontal: GUTTER },
  wide: { paddingHorizontal: 3 },
  dialog: {
    zIndex: 1,
    flexShrink: 1,
    width: "100%",
    maxWidth: 350,
    borderRadius: 22,
    borderWidth: 1,
  },
  content: { gap: 10, padding: DIALOG_PADDING },
});
