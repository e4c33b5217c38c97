import { StyleSheet } from "react-native";
import { CARD_PADDING } from "@/ui/Card";
import { Column } from "@/ui/Flex";
import { Tag } from "@/ui/Tag";

export function TableKey({ hasDaylightLow }: { hasDaylightLow: boolean }) {
  return (
    <Column gap={4} style={styles.key}>
      <Tag icon="dark" text="Between sunset and sunrise" />
      {!hasDaylightLow && <Tag icon="daylight" text="No low falls in daylight on these days" />}
    </Column>
  );
}

const styles = StyleSheet.create({ key: { paddingHorizontal: CARD_PADDING } });
