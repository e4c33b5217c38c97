import { memo, useMemo, type ComponentProps } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { fill, Row } from "@/ui/Flex";
import { IconButton } from "@/ui/IconButton";
import type { PortListActions } from "../hooks/usePortListActions";
import { openPortEditor } from "../links";
import { PortSummary } from "./PortSummary";

type Props = Omit<ComponentProps<typeof PortSummary>, "onActivate"> & { actions: PortListActions };

/** A port in the list, with Pro's long press and Edit button. */
export const PortRow = memo(function PortRow({ actions, ...props }: Props) {
  const { port, isPro } = props;
  const longPress = useMemo(
    () =>
      Gesture.LongPress()
        .runOnJS(true)
        .onStart(() => actions.showMenu(port)),
    [actions, port],
  );

  const summary = <PortSummary {...props} onActivate={() => actions.activate(port)} />;
  if (!isPro) return summary;

  return (
    <Row gap={0}>
      <GestureDetector gesture={longPress} touchAction="pan-y">
        <View collapsable={false} style={fill}>
          {summary}
        </View>
      </GestureDetector>
      <IconButton
        icon="edit"
        tone="quiet"
        label={`Edit ${port.name}`}
        onPress={() => openPortEditor(port.id)}
      />
    </Row>
  );
});
