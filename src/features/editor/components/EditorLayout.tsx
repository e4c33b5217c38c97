import { router, useLocalSearchParams } from "expo-router";
import { NEW_PORT_ID } from "@/features/ports/port";
import { PORTS_FULL } from "@/features/ports/portActions";
import { readPorts } from "@/features/ports/portQueries";
import { LockedScreen } from "@/features/pro/components/Locked";
import { useHasHadPro } from "@/features/pro/hooks/useTier";
import { MAX_PORTS } from "@/features/pro/limits";
import { Button } from "@/ui/Button";
import { LoadedOnce } from "@/ui/Loaded";
import { MissingScreen, PlacardScreen } from "@/ui/Placard";
import { EditorStack } from "./EditorStack";

const TITLE = "Port editor";

/** Lets in only those who may edit, to a port that exists or has room to. */
export function EditorLayout() {
  const { id } = useLocalSearchParams<{ id: string }>();
  if (!useHasHadPro()) {
    return (
      <LockedScreen
        title={TITLE}
        message="Pro adds your own ports, and edits any port's constants."
      />
    );
  }

  return (
    <LoadedOnce key={id} screenTitle={TITLE} what="your ports" query={readPorts}>
      {(ports) => {
        const port = ports.find((each) => each.id === id);
        if (port) return <EditorStack port={port} />;
        if (id !== NEW_PORT_ID) {
          return <MissingScreen title="No such port" message="It may have been deleted." />;
        }
        if (ports.length < MAX_PORTS) return <EditorStack port={undefined} />;
        return (
          <PlacardScreen
            screenTitle={TITLE}
            icon="ports"
            title="No room for another"
            message={PORTS_FULL}
          >
            <Button label="See your ports" onPress={() => router.dismissTo("/ports")} />
          </PlacardScreen>
        );
      }}
    </LoadedOnce>
  );
}
