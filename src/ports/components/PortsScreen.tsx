import { useSettings } from "@/preferences/hooks/useSettings";
import { Loaded } from "@/storage/components/Loaded";
import { useStored } from "@/storage/hooks/useStored";
import { UpgradeButton } from "@/tier/components/UpgradeButton";
import { MAX_PORTS } from "@/tier/limits";
import { Button } from "@/ui/Button";
import { CardFlatList } from "@/ui/CardFlatList";
import { showToast } from "@/ui/overlays/Toasts";
import { Screen } from "@/ui/Screen";
import { usePortListActions } from "../hooks/usePortListActions";
import { NEW_PORT_ID, openPortEditor } from "../links";
import { PORTS_FULL } from "../portActions";
import { readPorts } from "../portQueries";
import { PortRow } from "./PortRow";

export function PortsScreen() {
  const { isPro, unit, activePortId } = useSettings();
  const ports = useStored(readPorts);
  const actions = usePortListActions();

  const isFull = ports.status === "ready" && ports.data.length >= MAX_PORTS;
  const add = () => (isFull ? showToast(PORTS_FULL, "error") : openPortEditor(NEW_PORT_ID));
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
