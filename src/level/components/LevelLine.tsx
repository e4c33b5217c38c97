import { StyleSheet } from "react-native";
import { useActivePort } from "@/ports/hooks/useActivePort";
import { useTideFormat } from "@/preferences/hooks/useTideFormat";
import { useNow } from "@/time/hooks/useClock";
import { Row, shrink } from "@/ui/Flex";
import { Icon } from "@/ui/Icon";
import { Tappable } from "@/ui/Tappable";
import { Text } from "@/ui/Text";
import { describeLevelNow } from "../levelText";
import { openWaterLevel } from "../links";

/** Home's one line on the water level, which also leads to setting it. */
export function LevelLine() {
  const port = useActivePort();
  const format = useTideFormat(port);
  const nowMs = useNow();
  const { markHeight: level } = port;
  const text = level === null ? "Set a water level" : describeLevelNow(port, level, nowMs, format);

  return (
    <Tappable label={text} onPress={openWaterLevel} style={styles.line}>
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
