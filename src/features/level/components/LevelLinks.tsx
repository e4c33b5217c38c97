import { router } from "expo-router";
import { StyleSheet } from "react-native";
import { useCardStyle } from "@/ui/Card";
import { fill, Row, shrink, Spread } from "@/ui/Flex";
import { Icon } from "@/ui/Icon";
import { Tappable } from "@/ui/Tappable";
import { Text } from "@/ui/Text";

export function SetLevelLink() {
  return (
    <Tappable
      label="Set a water level"
      onPress={() => router.navigate("/level")}
      style={styles.link}
    >
      <Row gap={6}>
        <Icon name="level" size={18} />
        <Text variant="label" tone="water" style={shrink}>
          Set a water level
        </Text>
      </Row>
    </Tappable>
  );
}

type CardProps = { text: string; detail: string | undefined; testID: string };

/** What a set level comes to, on a card that leads to changing it. */
export function LevelCard({ text, detail, testID }: CardProps) {
  return (
    <Tappable
      testID={testID}
      label={[text, detail].filter(Boolean).join(", ")}
      accessibilityHint="Changes the level"
      onPress={() => router.navigate("/level")}
      style={[useCardStyle(), styles.card]}
    >
      <Icon name="level" size={18} tone="level" />
      <Spread style={[fill, styles.words]}>
        <Text variant="label" tone="level" style={shrink}>
          {text}
        </Text>
        <Text variant="detail" style={shrink}>
          {detail}
        </Text>
      </Spread>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: { flexShrink: 1, paddingHorizontal: 4 },
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingVertical: 8,
    paddingHorizontal: 12,
  },
  words: { alignItems: "flex-start" },
});
