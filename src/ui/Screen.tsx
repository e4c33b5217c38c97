import type { PropsWithChildren, ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "./Button";
import { Column, fill, Row } from "./Flex";
import { goBack } from "./navigation";
import { Text } from "./Text";
import { GUTTER } from "./theme";
import { usePalette } from "./Themed";

type Props = PropsWithChildren<{
  /** With a title comes a header, and its way back. */
  title?: string;
  subtitle?: string;
  /** Stays in reach: under the content and above the keyboard. */
  footer?: ReactNode;
}>;

export function Screen({ title, subtitle, footer, children }: Props) {
  const insets = useSafeAreaInsets();
  const frame = {
    backgroundColor: usePalette().page,
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View role="main" style={[fill, frame]}>
      {/* Android draws edge to edge, so its window no longer shrinks for the keyboard either. */}
      <KeyboardAvoidingView behavior="padding" style={fill}>
        {title !== undefined && (
          <Row gap={0} style={styles.header}>
            <IconButton icon="back" label="Back" size={30} onPress={goBack} />
            <Column fill>
              <Text role="heading" variant="title" maxScale={1.25}>
                {title}
              </Text>
              {subtitle !== undefined && (
                <Text variant="detail" tone="quiet" maxScale={1.25}>
                  {subtitle}
                </Text>
              )}
            </Column>
          </Row>
        )}
        {children}
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 68, paddingLeft: 4, paddingRight: 8, paddingVertical: 8 },
  footer: { gap: 8, paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: 12 },
});
