import { useLocalSearchParams } from "expo-router";
import { NEW_PORT_ID, returnToPorts } from "@/ports/links";
import { PORTS_FULL } from "@/ports/portActions";
import { readPorts } from "@/ports/portQueries";
import { LoadedOnce } from "@/storage/components/LoadedOnce";
import { LockedScreen } from "@/tier/components/LockedScreen";
import { useHasHadPro } from "@/tier/hooks/useHasHadPro";
import { MAX_PORTS } from "@/tier/limits";
import { Button } from "@/ui/Button";
import { MissingScreen } from "@/ui/MissingScreen";
import { PlacardScreen } from "@/ui/PlacardScreen";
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
            <Button label="See your ports" onPress={returnToPorts} />
          </PlacardScreen>
        );
      }}
    </LoadedOnce>
  );
}
