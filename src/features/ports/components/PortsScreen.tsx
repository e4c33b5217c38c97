import { router } from "expo-router";
import { useDeferredValue, useState } from "react";
import { StyleSheet, View } from "react-native";
import { foldText } from "@/core/text/foldText";
import { UpgradeButton } from "@/features/pro/components/Locked";
import { MAX_PORTS } from "@/features/pro/limits";
import { PlaceResults } from "@/features/search/components/PlaceResults";
import { FIND_A_PLACE, SearchField } from "@/features/search/components/SearchField";
import { useSettings } from "@/features/settings/hooks/useSettings";
import { useStored } from "@/services/useStored";
import { Button } from "@/ui/Button";
import { CardList } from "@/ui/Card";
import { CardFlatList } from "@/ui/CardFlatList";
import { Loaded } from "@/ui/Loaded";
import { showToast } from "@/ui/overlays/Toasts";
import { Screen } from "@/ui/Screen";
import { Section } from "@/ui/Section";
import { RADIUS } from "@/ui/theme";
import { usePortListActions } from "../hooks/usePortListActions";
import { NEW_PORT_ID, type Port } from "../port";
import { PORTS_FULL } from "../portActions";
import { readPorts } from "../portQueries";
import { PortRow } from "./PortRow";

const MOST_OWN_MATCHES = 3;

export function PortsScreen() {
  const { isPro } = useSettings();
  const stored = useStored(readPorts);
  const ports = stored.status === "ready" ? stored.data : [];
  const topId = ports[0]?.id;
  const actions = usePortListActions(topId);
  const renderPort = (port: Port) => <PortRow key={port.id} port={port} actions={actions} />;

  const [typed, setTyped] = useState("");
  const [wantsSearch, setWantsSearch] = useState(false);
  // A port that is added or moved to the top would otherwise stay hidden behind the results.
  const [seenTopId, setSeenTopId] = useState(topId);
  if (topId !== seenTopId) {
    setSeenTopId(topId);
    if (seenTopId) setTyped("");
  }
  // Deferred, so that drawing the results never holds up the next keystroke.
  const query = useDeferredValue(typed.trim());
  const isSearching = query !== "";
  const ownMatches = findOwn(ports, query);

  function matchStation(station: string) {
    if (!isPro) {
      return router.navigate({ pathname: "/upgrade", params: { station, next: "match" } });
    }
    const params = { id: NEW_PORT_ID, station };
    router.navigate({ pathname: "/ports/[id]/match", params }, { withAnchor: true });
  }

  return (
    <Screen title="Ports" footer={!isSearching && <Footer isFull={ports.length >= MAX_PORTS} />}>
      <SearchField
        label={FIND_A_PLACE}
        query={typed}
        onChange={setTyped}
        onFocus={() => setWantsSearch(true)}
      />
      {!isSearching && (
        <Loaded what="your ports" from={stored}>
          {/* The key brings a new first port into sight, even while the editor covers the list. */}
          {(data) => <CardFlatList cards={[{ data }]} renderRow={renderPort} key={topId} />}
        </Loaded>
      )}
      {(wantsSearch || isSearching) && (
        <PlaceResults
          query={query}
          isHidden={!isSearching}
          onPick={(id) => router.navigate({ pathname: "/station", params: { id } })}
          onMatch={matchStation}
          header={
            ownMatches.length > 0 ? (
              <Section title="Your ports">
                <View style={styles.rounded}>
                  <CardList>{ownMatches.map(renderPort)}</CardList>
                </View>
              </Section>
            ) : undefined
          }
        />
      )}
    </Screen>
  );
}

function findOwn(ports: readonly Port[], query: string): Port[] {
  const words = foldText(query);
  return ports
    .filter(({ name }) => words !== "" && ` ${foldText(name)}`.includes(` ${words}`))
    .slice(0, MOST_OWN_MATCHES);
}

function Footer({ isFull }: { isFull: boolean }) {
  const { isPro } = useSettings();
  if (!isPro) return <UpgradeButton label="Unlock every port" />;

  const add = () =>
    isFull ? showToast(PORTS_FULL, "error") : router.navigate(`/ports/${NEW_PORT_ID}`);
  return <Button icon="add" label="Add custom port" onPress={add} />;
}

const styles = StyleSheet.create({
  // The active row's fill would otherwise square the card's corners.
  rounded: { borderRadius: RADIUS.card, overflow: "hidden" },
});
