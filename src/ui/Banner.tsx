import { StyleSheet } from "react-native";
import { CARD_PADDING } from "./Card";
import { fill } from "./Flex";
import { Icon } from "./Icon";
import { Tappable } from "./Tappable";
import { Text } from "./Text";
import { RADIUS } from "./theme";
import { usePalette } from "./Themed";

type Props = { lead: string; message: string; onPress: () => void };

/** A warning that leads to what explains or mends it. */
export function Banner({ lead, message, onPress }: Props) {
  const style = [styles.banner, { backgroundColor: usePalette().warningFill }];

  return (
    <Tappable label={`${lead} ${message}`} onPress={onPress} style={style}>
      <Icon name="warning" size={20} tone="warning" />
      <Text variant="detail" tone="warning" style={fill}>
        <Text variant="label" tone="warning">
          {lead}
        </Text>{" "}
        {message}
      </Text>
      <Icon name="forward" size={20} tone="warning" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    borderRadius: RADIUS.card,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 12,
  },
});
