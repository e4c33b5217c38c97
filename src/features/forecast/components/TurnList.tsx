import { StyleSheet } from "react-native";
import { TIDE_TONES, TURN_NAMES, type TideFormat } from "@/core/tides/tideFormat";
import type { Turn } from "@/core/tides/tideSpan";
import { CARD_PADDING, CardList } from "@/ui/Card";
import { Row, wrap } from "@/ui/Flex";
import { usePageMetrics } from "@/ui/Page";
import { Tag } from "@/ui/Tag";
import { Text } from "@/ui/Text";

export function TurnList({ turns, format }: { turns: Turn[]; format: TideFormat }) {
  const { textScale } = usePageMetrics();

  return (
    <CardList>
      {turns.map(({ type, timeMs, height, isDark, isSlight }) => (
        <Row key={timeMs} accessible testID="turn" style={[wrap, styles.turn]}>
          <Text variant="strong" tone={TIDE_TONES[type]} style={{ minWidth: 42 * textScale }}>
            {TURN_NAMES[type]}
          </Text>
          <Text variant="heading" tabular>
            {format.time(timeMs)}
          </Text>
          {isDark && <Tag icon="dark" text="dark" />}
          {isSlight && <Tag icon="narrow" text="slight" />}
          <Text variant="strong" tabular style={styles.height}>
            {format.height(height)}
          </Text>
        </Row>
      ))}
    </CardList>
  );
}

const styles = StyleSheet.create({
  turn: { paddingHorizontal: CARD_PADDING, paddingVertical: 10 },
  height: { marginLeft: "auto" },
});
