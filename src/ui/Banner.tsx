import { StyleSheet } from "react-native";
import { CARD_PADDING } from "./Card";
import { fill } from "./Flex";
import { Icon, type IconName } from "./Icon";
import { Tappable } from "./Tappable";
import { Text } from "./Text";
import { RADIUS } from "./theme";
import { usePalette } from "./Themed";

type Props = {
  lead: string;
  message: string;
  icon?: IconName;
  /** A bare line, for a warning that is always there. */
  slim?: boolean;
  onPress: () => void;
};

/** A warning that leads to what explains or mends it. */
export function Banner({ lead, message, icon = "warning", slim, onPress }: Props) {
  const card = [styles.card, { backgroundColor: usePalette().warningFill }];

  return (
    <Tappable
      label={`${lead} ${message}`}
      onPress={() => onPress()}
      style={[styles.line, !slim && card]}
    >
      <Icon name={icon} size={20} tone="warning" />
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
  line: { flexDirection: "row", alignItems: "center", gap: 8, paddingHorizontal: 4 },
  card: { borderRadius: RADIUS.card, paddingHorizontal: CARD_PADDING, paddingVertical: 12 },
});
