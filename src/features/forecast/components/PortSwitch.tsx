import { router } from "expo-router";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { activatePort, useActivePort } from "@/features/ports/activePort";
import type { Port } from "@/features/ports/port";
import { readPorts } from "@/features/ports/portQueries";
import { isPortAvailable } from "@/features/pro/limits";
import { useSettings } from "@/features/settings/hooks/useSettings";
import { useServices } from "@/services/services";
import { useStored } from "@/services/useStored";
import { Button } from "@/ui/Button";
import { CardList } from "@/ui/Card";
import { tapLightly } from "@/ui/feedback";
import { fill, shrink } from "@/ui/Flex";
import { Icon } from "@/ui/Icon";
import { Loaded } from "@/ui/Loaded";
import { Dialog } from "@/ui/overlays/Dialog";
import { showFailure } from "@/ui/overlays/Toasts";
import { Tappable } from "@/ui/Tappable";
import { Text } from "@/ui/Text";

/** A header's second line: the active port, which can be changed here, and then its `frame`. */
export function PortSwitch({ frame }: { frame: string }) {
  const { name } = useActivePort();
  const [isOpen, setOpen] = useState(false);

  return (
    <>
      <Tappable
        label={`Change port, ${name} · ${frame}`}
        onPress={() => setOpen(true)}
        style={styles.line}
      >
        <Text variant="detail" tone="quiet" maxScale={1.25} style={styles.name}>
          {name}
        </Text>
        <Icon name="expand" size={20} />
        <Text variant="detail" tone="quiet" maxScale={1.25} style={shrink}>
          {frame}
        </Text>
      </Tappable>
      {isOpen && <PortDialog onClose={() => setOpen(false)} />}
    </>
  );
}

function PortDialog({ onClose }: { onClose: () => void }) {
  const { database } = useServices();
  const { isPro, activePortId } = useSettings();
  const ports = useStored(readPorts);

  function choose(port: Port) {
    onClose();
    if (!isPortAvailable(port, isPro)) return router.navigate("/upgrade");
    activatePort(database, port.id).then(tapLightly, (error) =>
      showFailure("Couldn't change port", error),
    );
  }

  function choice(port: Port) {
    const isActive = port.id === activePortId;
    const isLocked = !isPortAvailable(port, isPro);
    return (
      <Tappable
        key={port.id}
        role="radio"
        aria-checked={isActive}
        label={isLocked ? `${port.name}, locked. Upgrade to use it` : port.name}
        onPress={() => choose(port)}
        style={styles.choice}
      >
        <Text
          variant={isActive ? "strong" : "body"}
          tone={isLocked ? "quiet" : "text"}
          maxScale={1.5}
          style={fill}
        >
          {port.name}
        </Text>
        {isActive && <Icon name="active" />}
        {isLocked && <Icon name="lock" tone="quiet" />}
      </Tappable>
    );
  }

  return (
    ports.status !== "loading" && (
      <Dialog title="Change port" onClose={onClose}>
        <Loaded what="your ports" from={ports}>
          {(loaded) => <CardList>{loaded.map(choice)}</CardList>}
        </Loaded>
        <Button kind="secondary" label="Cancel" onPress={onClose} />
      </Dialog>
    )
  );
}

// The line is too low for a thumb, so its target reaches up over the title.
const REACH = 24;

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-start",
    columnGap: 2,
    marginTop: -REACH,
    paddingTop: REACH,
  },
  name: { maxWidth: "85%" },
  choice: { flexDirection: "row", alignItems: "center", gap: 8, paddingVertical: 12 },
});
