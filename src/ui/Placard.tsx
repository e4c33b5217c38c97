import type { PropsWithChildren } from "react";
import { StyleSheet } from "react-native";
import { centredText, Column } from "./Flex";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

type Props = PropsWithChildren<{ icon: IconName; title: string; message: string }>;

/** Fills a screen that is empty, locked or failed. Its children are the ways forward. */
export function Placard({ icon, title, message, children }: Props) {
  return (
    <Column gap={20} style={styles.placard}>
      <Column gap={8} style={styles.words}>
        <Icon name={icon} size={44} />
        <Text role="heading" aria-level={2} variant="title" style={centredText}>
          {title}
        </Text>
        <Text tone="quiet" style={centredText}>
          {message}
        </Text>
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  placard: {
    flexGrow: 1,
    alignSelf: "center",
    justifyContent: "center",
    width: "100%",
    maxWidth: 340,
    paddingVertical: 32,
  },
  words: { alignItems: "center" },
});
