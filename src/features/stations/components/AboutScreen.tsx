import { router } from "expo-router";
import { useActivePort } from "@/features/ports/activePort";
import type { Port } from "@/features/ports/port";
import { Banner } from "@/ui/Banner";
import { Screen } from "@/ui/Screen";
import { ScrollBody } from "@/ui/ScrollBody";
import { useSource } from "../hooks/useStation";
import { isSampleData, type Source } from "../source";
import { Calibration } from "./Calibration";
import { StationNotice } from "./StationNotice";
import { TideFacts } from "./TideFacts";

export function AboutScreen() {
  const port = useActivePort();
  const source = useSource(port);

  return (
    <Screen title="About these tides" subtitle={port.name}>
      {source && (
        <ScrollBody>
          <StationNotice port={port} />
          {isSampleData(port) && (
            <Banner
              lead="Sample data."
              message="Verify it before you rely on it."
              onPress={() => router.navigate("/settings/disclaimer")}
            />
          )}
          <TideFacts subject={port} source={source} />
          <NamesakeLink port={port} source={source} />
          <Calibration port={port} />
        </ScrollBody>
      )}
    </Screen>
  );
}

/** Under a name of the user's own, a port doesn't tell which of two mixed-up harbours was meant. */
function NamesakeLink({ port, source: { station, mixUp } }: { port: Port; source: Source }) {
  const id = mixUp?.namesake?.stationId;
  if (!id || port.name === station?.name || port.name === mixUp.name) return null;

  return (
    <Banner
      icon="info"
      lead={`Did you mean ${mixUp.name}?`}
      message="Ebbmark once listed this gauge under that name."
      onPress={() => router.navigate({ pathname: "/station", params: { id } })}
    />
  );
}
