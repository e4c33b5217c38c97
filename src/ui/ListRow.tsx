import { ActivityIndicator, StyleSheet, View } from "react-native";
import { CARD_PADDING } from "./Card";
import { Column } from "./Flex";
import { Icon, type IconName } from "./Icon";
import { useFits } from "./Page";
import { Tappable } from "./Tappable";
import { Text } from "./Text";
import { usePalette } from "./Themed";

type Props = {
  icon?: IconName;
  title: string;
  detail?: string;
  onPress?: () => void;
  busy?: boolean;
};

export function ListRow({ icon, title, detail, onPress, busy }: Props) {
  const palette = usePalette();
  const hasRoomForIcon = useFits(220);
  const content = (
    <>
      {icon && hasRoomForIcon && <Icon name={icon} size={24} />}
      <Column fill gap={2}>
        <Text variant="strong">{title}</Text>
        {detail !== undefined && (
          <Text variant="detail" tone="quiet">
            {detail}
          </Text>
        )}
      </Column>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;

  return (
    <Tappable
      label={detail ? `${title}, ${detail}` : title}
      aria-busy={busy}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
      {busy ? (
        <ActivityIndicator aria-hidden color={palette.water} />
      ) : (
        <Icon name="forward" size={20} tone="quiet" />
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12, padding: CARD_PADDING },
});
