import { StyleSheet } from "react-native";
import { Icon, type IconName } from "./Icon";
import { Tappable } from "./Tappable";
import type { Tone } from "./theme";

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  size?: number;
  tone?: Tone;
  disabled?: boolean;
};

export function IconButton({ icon, label, onPress, size, tone, disabled }: Props) {
  return (
    <Tappable label={label} onPress={() => onPress()} disabled={disabled} style={styles.button}>
      <Icon name={icon} size={size} tone={disabled ? "fieldLine" : tone} />
    </Tappable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: "center" } });
