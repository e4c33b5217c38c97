import { router } from "expo-router";
import { useMemo, type ComponentProps } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useServices } from "@/services/services";
import { IconButton } from "@/ui/Button";
import { tapLightly } from "@/ui/feedback";
import { fill, Row } from "@/ui/Flex";
import { goHome } from "@/ui/navigation";
import { useAsk } from "@/ui/overlays/Questions";
import { useAction } from "@/ui/useAction";
import { activatePort } from "../activePort";
import { useDeletePort } from "../hooks/useDeletePort";
import type { Port } from "../port";
import { PortSummary } from "./PortSummary";

const EDIT = { label: "Edit", value: "edit" } as const;
const DELETE = { label: "Delete", value: "delete", kind: "danger" } as const;

type PortListActions = ReturnType<typeof usePortListActions>;

export function usePortListActions() {
  const { database } = useServices();
  const ask = useAsk();
  const askToDelete = useDeletePort();
  const { run } = useAction();

  return {
    activate: ({ id }: Port) =>
      run(async () => {
        await activatePort(database, id);
        tapLightly();
        goHome();
      }, "Couldn't change the port"),

    async showMenu(port: Port) {
      const answers = port.isBundled ? [EDIT] : [EDIT, DELETE];
      const choice = await ask<"edit" | "delete">({ title: port.name, answers });
      if (choice === "edit") router.navigate({ pathname: "/ports/[id]", params: { id: port.id } });
      if (choice === "delete") await askToDelete(port);
    },
  };
}

type Props = Omit<ComponentProps<typeof PortSummary>, "onActivate"> & { actions: PortListActions };

/** A port in the list, with Pro's long press and Edit button. */
export function PortRow({ actions, ...props }: Props) {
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
        onPress={() => router.navigate({ pathname: "/ports/[id]", params: { id: port.id } })}
      />
    </Row>
  );
}
