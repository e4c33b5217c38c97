import { router } from "expo-router";
import { StyleSheet } from "react-native";
import { useCardStyle } from "@/ui/Card";
import { Row, shrink, Spread } from "@/ui/Flex";
import { Icon } from "@/ui/Icon";
import { Tappable } from "@/ui/Tappable";
import { Text } from "@/ui/Text";
import type { Tone } from "@/ui/theme";

const SET_A_LEVEL = "Set a water level";

export function SetLevelLink() {
  return (
    <Tappable label={SET_A_LEVEL} onPress={() => router.navigate("/level")} style={styles.link}>
      <Lead text={SET_A_LEVEL} tone="water" />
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
      <Spread style={styles.words}>
        <Lead text={text} tone="level" />
        <Text variant="detail" style={[shrink, styles.detail]}>
          {detail}
        </Text>
      </Spread>
    </Tappable>
  );
}

function Lead({ text, tone }: { text: string; tone: Tone }) {
  return (
    <Row gap={6} style={shrink}>
      <Icon name="level" size={18} tone={tone} />
      <Text variant="label" tone={tone} style={shrink}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  link: { flexShrink: 1, paddingHorizontal: 4 },
  card: { paddingVertical: 10, paddingHorizontal: 12 },
  words: { alignItems: "flex-start" },
  detail: { marginLeft: "auto", textAlign: "right" },
});
