import { router } from "expo-router";
import { StyleSheet } from "react-native";
import { hasTide, heightAt, trendAt } from "@/core/tides/engine";
import { formatHeight, type HeightUnit } from "@/core/tides/heights";
import { TIDE_TONES } from "@/core/tides/tideFormat";
import { isPortAvailable } from "@/features/pro/limits";
import { CARD_PADDING } from "@/ui/Card";
import { Sparkline } from "@/ui/chart/Sparkline";
import { useNow } from "@/ui/Clock";
import { Column, Row, shrink } from "@/ui/Flex";
import { Icon } from "@/ui/Icon";
import { useFits } from "@/ui/Page";
import { Tappable } from "@/ui/Tappable";
import { Text } from "@/ui/Text";
import type { Port } from "../port";
import { describePlace } from "../portText";

type Props = {
  port: Port;
  isActive: boolean;
  isPro: boolean;
  unit: HeightUnit;
  onActivate: () => void;
};

/** A port's name and its tide now, or its lock. */
export function PortSummary({ port, isActive, isPro, unit, onActivate }: Props) {
  const nowMs = useNow();
  const isLocked = !isPortAvailable(port, isPro);
  const isOneLine = useFits(isPro ? 350 : 310) || isLocked;

  const detail = hasTide(port) ? describePlace(port) : "No harmonic data";
  const showsTide = hasTide(port) && !isLocked;
  const height = formatHeight(heightAt(port, nowMs), unit);
  const trend = trendAt(port, nowMs);
  const spoken = [
    port.name,
    detail,
    showsTide && `${height} and ${trend}`,
    isActive && "active",
    isLocked && "locked",
  ];

  return (
    <Tappable
      testID="port"
      label={spoken.filter(Boolean).join(", ")}
      onPress={isLocked ? () => router.navigate("/upgrade") : onActivate}
      // The row's long press opens a menu, and must not count as a tap as well.
      onLongPress={isPro ? () => {} : undefined}
      style={[styles.port, isOneLine && styles.oneLine, isPro && styles.besideEdit]}
    >
      <Column fill={isOneLine}>
        <Row gap={5}>
          <Text variant="heading" tone={isLocked ? "quiet" : "text"} style={shrink}>
            {port.name}
          </Text>
          {isActive && <Icon name="active" size={20} />}
        </Row>
        <Text variant="detail" tone="quiet">
          {detail}
        </Text>
      </Column>
      {isLocked && <Icon name="lock" tone="quiet" />}
      {showsTide && (
        <Row gap={4}>
          <Sparkline harmonics={port} nowMs={nowMs} />
          <Text variant="strong" tabular style={styles.height}>
            {height}
          </Text>
          <Icon name={trend} size={20} tone={TIDE_TONES[trend]} />
        </Row>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  port: { gap: 6, padding: CARD_PADDING },
  oneLine: { flexDirection: "row", alignItems: "center" },
  besideEdit: { paddingRight: 0 },
  height: { minWidth: 66, textAlign: "right" },
});
