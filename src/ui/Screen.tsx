import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "./Button";
import { Column, fill, Row } from "./Flex";
import { goBack } from "./navigation";
import { usePageMetrics } from "./Page";
import { Text } from "./Text";
import { GUTTER } from "./theme";
import { OnSea, usePalette } from "./Themed";

type Props = PropsWithChildren<{
  /** With a title comes a header, and its way back. */
  title?: string;
  subtitle?: ReactNode;
  /** A control at the far end of the header. */
  action?: ReactNode;
  /** Stays in reach: under the content and above the keyboard. */
  footer?: ReactNode;
  /** Deep water runs behind the footer, to the foot of the screen. */
  endsInSea?: boolean;
}>;

/** One column, centred when the window is wider than reads well. */
export function Screen({ title, subtitle, action, footer, endsInSea, children }: Props) {
  const insets = useSafeAreaInsets();
  const { page, seaDeep } = usePalette();
  const { pageWidth } = usePageMetrics();
  const frame = {
    backgroundColor: page,
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const foot = {
    backgroundColor: endsInSea ? seaDeep : page,
    paddingBottom: Math.max(insets.bottom + 4, 12),
  };

  return (
    <View role="main" style={[fill, frame]}>
      <View style={[styles.column, { maxWidth: pageWidth }]}>
        {title !== undefined && (
          <Row gap={0} style={styles.header}>
            <IconButton icon="back" label="Back" size={30} onPress={goBack} />
            <Column fill>
              <Text role="heading" variant="title" maxScale={1.25}>
                {title}
              </Text>
              {typeof subtitle === "string" ? (
                <Text variant="detail" tone="quiet" maxScale={1.25}>
                  {subtitle}
                </Text>
              ) : (
                subtitle
              )}
            </Column>
            {action}
          </Row>
        )}
        {children}
        {footer ? (
          <View style={[styles.footer, foot, endsInSea && styles.seamless]}>
            {endsInSea ? <OnSea>{footer}</OnSea> : footer}
          </View>
        ) : (
          <View style={{ height: insets.bottom }} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: "100%", alignSelf: "center" },
  header: { minHeight: 64, paddingLeft: 4, paddingRight: 8, paddingVertical: 6 },
  footer: { gap: 8, paddingHorizontal: GUTTER, paddingTop: 8 },
  // Half a pixel of rounding would show the page between the sea above and the sea here.
  seamless: { marginTop: -1, paddingTop: 9 },
});
