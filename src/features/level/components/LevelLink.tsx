import { router } from "expo-router";
import { StyleSheet } from "react-native";
import { Column, Row, shrink } from "@/ui/Flex";
import { Icon } from "@/ui/Icon";
import { Tappable } from "@/ui/Tappable";
import { Text } from "@/ui/Text";
import type { LevelNow } from "../levelNow";

/** Leads to setting a level, and once there is one, counts down to its next crossing. */
export function LevelLink({ now }: { now: LevelNow | null }) {
  const text = now?.text ?? "Set a water level";
  const countdown = now?.crossing?.countdown;
  const tone = now ? "level" : "water";

  return (
    <Tappable
      testID={now ? "level-now" : undefined}
      label={countdown ? `${text}, ${countdown}` : text}
      onPress={() => router.navigate("/level")}
      style={styles.link}
    >
      <Row gap={6} style={styles.content}>
        <Icon name="level" size={19} tone={tone} />
        <Column style={shrink}>
          <Text variant="label" tone={tone}>
            {text}
          </Text>
          {countdown !== undefined && (
            <Text variant="detail" tone="quiet" tabular>
              {countdown}
            </Text>
          )}
        </Column>
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: { flexShrink: 1, paddingHorizontal: 4, paddingBottom: 4 },
  content: { alignItems: "flex-start" },
});
