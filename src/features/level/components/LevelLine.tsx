import { router } from "expo-router";
import { StyleSheet } from "react-native";
import { useActivePort } from "@/features/ports/activePort";
import { useTideFormat } from "@/features/settings/hooks/useSettings";
import { useNow } from "@/ui/Clock";
import { Row, shrink } from "@/ui/Flex";
import { Icon } from "@/ui/Icon";
import { Tappable } from "@/ui/Tappable";
import { Text } from "@/ui/Text";
import { describeLevelNow } from "../levelText";

/** Home's one line on the water level, which also leads to setting it. */
export function LevelLine() {
  const port = useActivePort();
  const format = useTideFormat(port);
  const nowMs = useNow();
  const { level } = port;
  const text =
    level === null ? "Set a water level" : describeLevelNow(port, level.height, nowMs, format);

  return (
    <Tappable label={text} onPress={() => router.navigate("/level")} style={styles.line}>
      <Row gap={6}>
        <Icon name="level" size={20} />
        <Text variant="strong" tone={level === null ? "water" : "text"} tabular style={shrink}>
          {text}
        </Text>
        <Icon name="forward" size={18} tone="quiet" />
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({ line: { paddingHorizontal: 4 } });
