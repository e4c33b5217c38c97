import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { Sparkline } from "@/chart/components/Sparkline";
import { hasTide, heightAt, trendAt } from "@/tides/engine";
import { formatHeight, type HeightUnit } from "@/tides/heights";
import { TIDE_TONES } from "@/tides/tideFormat";
import { openUpgrade } from "@/tier/components/UpgradeButton";
import { isPortAvailable } from "@/tier/limits";
import { useNow } from "@/time/hooks/useClock";
import { CARD_PADDING } from "@/ui/Card";
import { Column, fill, Row, shrink } from "@/ui/Flex";
import { useFits } from "@/ui/hooks/usePageMetrics";
import { Icon } from "@/ui/Icon";
import { IconButton } from "@/ui/IconButton";
import { Tappable } from "@/ui/Tappable";
import { Text } from "@/ui/Text";
import type { PortListActions } from "../hooks/usePortListActions";
import { openPortEditor } from "../links";
import type { Port } from "../port";
import { describePlace } from "../portText";

type Props = {
  port: Port;
  isActive: boolean;
  isPro: boolean;
  unit: HeightUnit;
  actions: PortListActions;
};

export const PortRow = memo(function PortRow({ port, isActive, isPro, unit, actions }: Props) {
  const nowMs = useNow();
  const isLocked = !isPortAvailable(port, isPro);
  const isOneLine = useFits(isPro ? 350 : 310) || isLocked;
  const detail = hasTide(port) ? describePlace(port) : "No harmonic data";
  const tide = !isLocked &&
    hasTide(port) && {
      height: formatHeight(heightAt(port, nowMs), unit),
      trend: trendAt(port, nowMs),
    };

  const spoken = [
    port.name,
    detail,
    tide && `${tide.height} and ${tide.trend}`,
    isActive && "active",
    isLocked && "locked",
  ];
  const longPress = Gesture.LongPress()
    .enabled(isPro)
    .runOnJS(true)
    .onStart(() => actions.showMenu(port));

  return (
    <Row gap={0}>
      <GestureDetector gesture={longPress} touchAction="pan-y">
        <View collapsable={false} style={fill}>
          <Tappable
            testID="port"
            label={spoken.filter(Boolean).join(", ")}
            onPress={isLocked ? openUpgrade : () => actions.activate(port)}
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
            {tide && (
              <Row gap={4}>
                <Sparkline harmonics={port} nowMs={nowMs} />
                <Text variant="strong" tabular style={styles.height}>
                  {tide.height}
                </Text>
                <Icon name={tide.trend} size={20} tone={TIDE_TONES[tide.trend]} />
              </Row>
            )}
          </Tappable>
        </View>
      </GestureDetector>
      {isPro && (
        <IconButton
          icon="edit"
          tone="quiet"
          label={`Edit ${port.name}`}
          onPress={() => openPortEditor(port.id)}
        />
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  port: { gap: 6, padding: CARD_PADDING },
  oneLine: { flexDirection: "row", alignItems: "center" },
  besideEdit: { paddingRight: 0 },
  height: { minWidth: 66, textAlign: "right" },
});
