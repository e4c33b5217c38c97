import type { PropsWithChildren } from "react";
import { StyleSheet } from "react-native";
import { Column } from "./Flex";
import { Text } from "./Text";

type Props = PropsWithChildren<{ title: string; detail?: string }>;

export function Section({ title, detail, children }: Props) {
  return (
    <Column gap={8} style={styles.section}>
      <Column gap={2} style={styles.heading}>
        <Text role="heading" aria-level={2} variant="heading">
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="detail" tone="quiet">
            {detail}
          </Text>
        )}
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: 10 },
  heading: { paddingHorizontal: 4 },
});
