import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { isPortAvailable } from "@/features/pro/limits";
import { useSettings } from "@/features/settings/hooks/useSettings";
import { IconButton } from "@/ui/Button";
import { CARD_PADDING } from "@/ui/Card";
import { Column, fill, Row } from "@/ui/Flex";
import { Icon } from "@/ui/Icon";
import { useFits } from "@/ui/Page";
import { Tappable } from "@/ui/Tappable";
import { Text } from "@/ui/Text";
import { RADIUS } from "@/ui/theme";
import { usePalette } from "@/ui/Themed";
import type { PortListActions } from "../hooks/usePortListActions";
import type { Port } from "../port";
import { describePlace } from "../portText";
import { PortSummary } from "./PortSummary";

/** A port in the list, with Pro's menu on a long press and on a button. */
export function PortRow({ port, actions }: { port: Port; actions: PortListActions }) {
  const { isPro, activePortId } = useSettings();
  const { skyDay } = usePalette();
  if (!isPortAvailable(port, isPro)) return <LockedPort port={port} />;

  const isActive = port.id === activePortId;
  const showMenu = () => actions.showMenu(port);
  const longPress = Gesture.LongPress().enabled(isPro).runOnJS(true).onStart(showMenu);

  return (
    <Row gap={0} style={[isActive && { backgroundColor: skyDay }, !isPro && styles.withoutMenu]}>
      <GestureDetector gesture={longPress} touchAction="pan-y">
        <View collapsable={false} style={fill}>
          <PortSummary
            port={port}
            isActive={isActive}
            hasMenu={isPro}
            onActivate={() => actions.activate(port)}
          />
        </View>
      </GestureDetector>
      {isPro && (
        <IconButton
          icon="more"
          tone="quiet"
          label={`Options for ${port.name}`}
          onPress={showMenu}
        />
      )}
    </Row>
  );
}

function LockedPort({ port }: { port: Port }) {
  const backgroundColor = usePalette().page;
  const hasRoomForWord = useFits(260);
  const place = describePlace(port);

  return (
    <Tappable
      testID="port"
      label={`${port.name}, ${place}, Pro, locked`}
      onPress={() => router.navigate("/upgrade")}
      style={styles.locked}
    >
      <Column fill>
        <Text variant="strong" tone="quiet">
          {port.name}
        </Text>
        <Text variant="detail" tone="quiet">
          {place}
        </Text>
      </Column>
      <Row gap={4} style={[styles.lock, { backgroundColor }]}>
        <Icon name="lock" size={18} />
        {hasRoomForWord && (
          <Text variant="label" tone="water">
            Pro
          </Text>
        )}
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  withoutMenu: { paddingRight: CARD_PADDING },
  locked: { flexDirection: "row", alignItems: "center", gap: 8, padding: CARD_PADDING },
  lock: { borderRadius: RADIUS.pill, paddingHorizontal: 10, paddingVertical: 6 },
});
