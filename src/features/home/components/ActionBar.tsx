import { router } from "expo-router";
import { StyleSheet } from "react-native";
import { Row } from "@/ui/Flex";
import { Icon } from "@/ui/Icon";
import { Tappable } from "@/ui/Tappable";
import { Text } from "@/ui/Text";
import { RADIUS } from "@/ui/theme";
import { usePalette } from "@/ui/Themed";

const ACTIONS = [
  { label: "Ports", icon: "ports", href: "/ports" },
  { label: "Forecast", icon: "calendar", href: "/forecast" },
  { label: "Notes", icon: "notes", href: "/notes" },
  { label: "Settings", icon: "settings", href: "/settings" },
] as const;

export function ActionBar() {
  const palette = usePalette();

  return (
    <Row gap={0} style={[styles.bar, { backgroundColor: palette.card }]}>
      {ACTIONS.map(({ label, icon, href }) => (
        <Tappable
          key={href}
          label={label}
          onPress={() => router.navigate(href)}
          style={styles.action}
        >
          <Icon name={icon} size={24} />
          <Text variant="caption" maxScale={1.2}>
            {label}
          </Text>
        </Tappable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { marginBottom: -4, paddingHorizontal: 8, borderRadius: RADIUS.pill },
  action: { flexGrow: 1, alignItems: "center", paddingVertical: 6 },
});
