import { ActivityIndicator, StyleSheet } from "react-native";
import { centredText, shrink } from "./Flex";
import { Icon, type IconName } from "./Icon";
import { Tappable } from "./Tappable";
import { Text } from "./Text";
import { RADIUS, type Tone } from "./theme";
import { usePalette } from "./Themed";

const KINDS = {
  primary: { face: "water", edge: "water", ink: "onWater" },
  secondary: { face: "card", edge: "line", ink: "water" },
  plain: { face: "page", edge: "page", ink: "water" },
  danger: { face: "card", edge: "danger", ink: "danger" },
} satisfies Record<string, Record<string, Tone>>;

export type ButtonKind = keyof typeof KINDS;

type Props = {
  label: string;
  onPress: () => void;
  kind?: ButtonKind;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
};

export function Button({ label, onPress, kind = "primary", icon, busy, disabled }: Props) {
  const palette = usePalette();
  const { face, edge, ink } = KINDS[kind];

  return (
    <Tappable
      label={label}
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, { backgroundColor: palette[face], borderColor: palette[edge] }]}
    >
      {busy && <ActivityIndicator aria-hidden color={palette[ink]} />}
      {icon && !busy && <Icon name={icon} tone={ink} size={20} />}
      <Text variant="strong" tone={ink} maxScale={1.5} style={[shrink, centredText]}>
        {label}
      </Text>
    </Tappable>
  );
}

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  size?: number;
  tone?: Tone;
  repeats?: boolean;
  disabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  size,
  tone,
  repeats,
  disabled,
}: IconButtonProps) {
  return (
    <Tappable
      label={label}
      onPress={() => onPress()}
      repeats={repeats}
      disabled={disabled}
      style={styles.iconOnly}
    >
      <Icon name={icon} size={size} tone={disabled ? "fieldLine" : tone} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    minHeight: 52,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  iconOnly: { alignItems: "center" },
});
