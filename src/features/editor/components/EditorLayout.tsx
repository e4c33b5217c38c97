import { router, useGlobalSearchParams, useLocalSearchParams } from "expo-router";
import { useRoute } from "expo-router/react-navigation";
import { useState } from "react";
import type { Sql } from "@/core/storage/connection";
import { NEW_PORT_ID } from "@/features/ports/port";
import { PORTS_FULL } from "@/features/ports/portActions";
import { readPorts } from "@/features/ports/portQueries";
import { LockedScreen } from "@/features/pro/components/Locked";
import { useHasHadPro } from "@/features/pro/hooks/useTier";
import { MAX_PORTS } from "@/features/pro/limits";
import { loadStation } from "@/features/stations/loadStation";
import { Button } from "@/ui/Button";
import { LoadedOnce } from "@/ui/Loaded";
import { MissingScreen, PlacardScreen } from "@/ui/Placard";
import { EditorStack } from "./EditorStack";

const TITLE = "Port editor";

/** Lets in only those who may edit, to a port that exists or has room to. */
export function EditorLayout() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const linkedId = useLinkedStationId();
  const stationId = id === NEW_PORT_ID ? linkedId : undefined;
  const query = async (sql: Sql) => ({
    ports: await readPorts(sql),
    station: stationId ? await loadStation(stationId) : undefined,
  });

  if (!useHasHadPro()) {
    return (
      <LockedScreen
        title={TITLE}
        message="Pro adds your own ports, and edits any port's constants."
      />
    );
  }

  return (
    <LoadedOnce key={id} screenTitle={TITLE} what="your ports" query={query}>
      {({ ports, station }) => {
        const port = ports.find((each) => each.id === id);
        if (port) return <EditorStack port={port} />;
        if (id !== NEW_PORT_ID) {
          return <MissingScreen title="No such port" message="It may have been deleted." />;
        }
        if (stationId && !station) {
          return <MissingScreen title="No such station" message="Search for the place in Ports." />;
        }
        if (ports.length < MAX_PORTS) return <EditorStack station={station} />;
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

type NestedParams = { station?: string; params?: NestedParams };

const stationIn = (nested?: NestedParams): string | undefined =>
  nested && (nested.station ?? stationIn(nested.params));

/**
 * The station in the address that opened the editor. A query belongs to the innermost screen: from
 * another screen it arrives nested in the layout's params, and at launch only among the global ones.
 */
function useLinkedStationId() {
  const { params } = useRoute();
  const launched = useGlobalSearchParams<{ station?: string }>();
  const [stationId] = useState(stationIn(params) ?? launched.station);
  return stationId;
}
