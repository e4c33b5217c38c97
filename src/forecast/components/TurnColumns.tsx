import { View } from "react-native";
import { TIDE_TONES, TURN_NAMES, type TideFormat } from "@/tides/tideFormat";
import type { Turn } from "@/tides/tideSpan";
import { Row } from "@/ui/Flex";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { useTimeColumns } from "../hooks/useTimeColumns";

export function TurnColumns({ turns, format }: { turns: Turn[]; format: TideFormat }) {
  const { grid, column } = useTimeColumns();

  return (
    <View style={grid}>
      {turns.map(({ type, timeMs, height, isDark }) => {
        const { digits, period } = format.timeParts(timeMs);
        return (
          <View key={timeMs} style={column}>
            <Row gap={3}>
              <Text variant="label" tone={TIDE_TONES[type]}>
                {TURN_NAMES[type]}
              </Text>
              {isDark && <Icon name="dark" size={15} tone="quiet" />}
            </Row>
            <Text variant="heading" tabular>
              {digits}
              {period !== undefined && <Text inline variant="caption">{` ${period}`}</Text>}
            </Text>
            <Text variant="detail" tone="quiet" tabular>
              {format.heightValue(height)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
