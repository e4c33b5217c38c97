import { router, useLocalSearchParams } from "expo-router";
import { tidesOn } from "@/core/tides/tideSpan";
import { formatOffsetOver } from "@/core/time/clockText";
import { aboveDatum, type Station } from "@/features/ports/port";
import { PORTS_FULL } from "@/features/ports/portActions";
import { readPorts } from "@/features/ports/portQueries";
import { MAX_PORTS } from "@/features/pro/limits";
import { useSettings, useTideFormat } from "@/features/settings/hooks/useSettings";
import { useStored } from "@/services/useStored";
import { Button } from "@/ui/Button";
import { TideChart } from "@/ui/chart/TideChart";
import { useToday } from "@/ui/Clock";
import { centredText } from "@/ui/Flex";
import { MissingScreen } from "@/ui/Placard";
import { Screen } from "@/ui/Screen";
import { ScrollBody } from "@/ui/ScrollBody";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";
import { useAdoption } from "../hooks/useAdoption";
import { useCatalogue } from "../hooks/useStation";
import { currentStation, type Catalogue } from "../loadStation";
import { findSavedPort } from "../stationActions";
import { TideFacts } from "./TideFacts";

/** The page of a station that a search found. Only Pro sees its tide. */
export function ResultScreen() {
  const { id = "" } = useLocalSearchParams<{ id?: string }>();
  const { isPro } = useSettings();
  const catalogue = useCatalogue();
  if (!catalogue) return <Screen title="Station" />;

  const station = currentStation(catalogue, id);
  if (!station) {
    return <MissingScreen title="No such station" message="Search for the place in Ports." />;
  }

  return (
    <Screen
      title={station.name}
      subtitle="About these tides"
      footer={<NextStep station={station} catalogue={catalogue} />}
    >
      <ScrollBody>
        {isPro && <TodaysTide station={station} />}
        <TideFacts subject={{ ...station, isCalibrated: false }} source={{ station }} />
      </ScrollBody>
    </Screen>
  );
}

function TodaysTide({ station }: { station: Station }) {
  const format = useTideFormat(station);
  const day = tidesOn(station, useToday(station));

  return (
    <>
      <Section
        title="Today"
        detail={`${formatOffsetOver(station, day)} · ${format.unit} ${aboveDatum(station.datum)}`}
      />
      <TideChart extent="day" tides={day} format={format} level={null} />
    </>
  );
}

function NextStep({ station, catalogue }: { station: Station; catalogue: Catalogue }) {
  const { isPro } = useSettings();
  const stored = useStored(readPorts);
  const { adopt, isBusy } = useAdoption();

  // Until the ports are read, the tier's usual step shows. The save checks again.
  const ports = stored.status === "ready" ? stored.data : [];
  const hasRoom = isPro && ports.length < MAX_PORTS;
  if (hasRoom || findSavedPort(ports, station, { catalogue, isPro })) {
    return <Button label="Use this port" busy={isBusy} onPress={() => adopt(station)} />;
  }

  const upgrade = () =>
    router.navigate({ pathname: "/upgrade", params: { station: station.stationId } });
  return (
    <>
      <Text variant="detail" tone="quiet" maxScale={1.3} style={centredText}>
        {isPro ? PORTS_FULL : "Its tides are part of Ebbmark Pro."}
      </Text>
      {isPro ? (
        <Button label="See your ports" onPress={() => router.dismissTo("/ports")} />
      ) : (
        <Button icon="lock" label="Get these tides" onPress={upgrade} />
      )}
    </>
  );
}
