import { StyleSheet, View } from "react-native";
import type { Harmonics } from "@/core/tides/engine";
import { sameHarmonics } from "@/core/tides/harmonics";
import { TIDE_TONES } from "@/core/tides/tideFormat";
import { tideNow } from "@/core/tides/tideNow";
import type { TideSite } from "@/core/tides/tideSpan";
import { seedOf } from "@/features/ports/bundledPorts";
import type { Port } from "@/features/ports/port";
import { addPort, editPort } from "@/features/ports/portActions";
import { useTideFormat } from "@/features/settings/hooks/useSettings";
import { useLevelQuestion } from "@/features/stations/hooks/useLevelQuestion";
import { loadStation } from "@/features/stations/loadStation";
import { useServices } from "@/services/services";
import { Button } from "@/ui/Button";
import { Sparkline } from "@/ui/chart/Sparkline";
import { useNow, useToday } from "@/ui/Clock";
import { Column, fill, Row } from "@/ui/Flex";
import { useFits } from "@/ui/Page";
import { Text } from "@/ui/Text";
import { useEditor } from "./EditorStack";
import { usePreview } from "./Preview";

/** Save, with the next turns beside it, so that a typo shows from anywhere in the form. */
export function EditorFooter() {
  const { isBusy } = useEditor();
  const { site } = usePreview();
  const save = useSavePort();

  return (
    <Row>
      {site && <NextTurnsPreview site={site} />}
      <View style={site ? styles.beside : fill}>
        <Button label="Save" disabled={isBusy} onPress={save} />
      </View>
    </Row>
  );
}

function NextTurnsPreview({ site }: { site: TideSite }) {
  const nowMs = useNow();
  const today = useToday(site);
  const format = useTideFormat(site);
  const hasRoomForCurve = useFits(380);

  return (
    <Row accessible fill testID="preview-turns">
      {hasRoomForCurve && <Sparkline harmonics={site} nowMs={nowMs} />}
      <Column fill>
        {tideNow(site, nowMs).nextTurns.map((turn) => (
          <Text key={turn.type} variant="caption" tone={TIDE_TONES[turn.type]} maxScale={1.3}>
            {`${format.turnHeight(turn)}, ${format.timeSeenFrom(today, turn.timeMs)}`}
          </Text>
        ))}
      </Column>
    </Row>
  );
}

function useSavePort() {
  const { port, form, finish } = useEditor();
  const { database } = useServices();
  const askAboutLevel = useLevelQuestion();

  return form.handleSubmit(async ({ station, ...fields }) => {
    if (!port) return finish(() => addPort(database, { fields, station }));

    const answer = await askAboutLevel(port, fields.z0);
    if (!answer) return;
    await finish(async () => {
      const source = station === undefined ? await stationToCompare(port, fields) : station;
      await editPort(database, port.id, { fields, station: source, ...answer });
    });
  });
}

/** A port's own station from the catalogue, where changed constants may have come back to it. */
async function stationToCompare(port: Port, edited: Harmonics) {
  const { stationId } = port;
  if (!stationId || stationId === seedOf(port)?.stationId || sameHarmonics(edited, port)) return;
  const station = await loadStation(stationId);
  // A station that was merged gives its survivor, which these constants didn't come from.
  return station?.stationId === stationId ? station : undefined;
}

const styles = StyleSheet.create({
  beside: { minWidth: 96 },
});
