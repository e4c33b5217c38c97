import { router } from "expo-router";
import { UpgradeButton } from "@/features/pro/components/Locked";
import { MAX_PORTS } from "@/features/pro/limits";
import { useSettings } from "@/features/settings/hooks/useSettings";
import { useStored } from "@/services/useStored";
import { Button } from "@/ui/Button";
import { CardFlatList } from "@/ui/CardFlatList";
import { Loaded } from "@/ui/Loaded";
import { showToast } from "@/ui/overlays/Toasts";
import { Screen } from "@/ui/Screen";
import { NEW_PORT_ID } from "../port";
import { PORTS_FULL } from "../portActions";
import { readPorts } from "../portQueries";
import { PortRow, usePortListActions } from "./PortRow";

export function PortsScreen() {
  const { isPro, unit, activePortId } = useSettings();
  const ports = useStored(readPorts);
  const actions = usePortListActions();

  const isFull = ports.status === "ready" && ports.data.length >= MAX_PORTS;
  const add = () =>
    isFull ? showToast(PORTS_FULL, "error") : router.navigate(`/ports/${NEW_PORT_ID}`);
  const footer = isPro ? (
    <Button icon="add" label="Add custom port" onPress={add} />
  ) : (
    <UpgradeButton label="Unlock every port" />
  );

  return (
    <Screen title="Ports" footer={footer}>
      <Loaded what="your ports" from={ports}>
        {(loaded) => (
          <CardFlatList
            items={loaded}
            renderRow={(port) => (
              <PortRow {...{ port, isPro, unit, actions }} isActive={port.id === activePortId} />
            )}
          />
        )}
      </Loaded>
    </Screen>
  );
}
