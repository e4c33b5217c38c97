import { StyleSheet, View } from "react-native";
import { formatHeight } from "@/core/tides/heights";
import { TIDE_TONES } from "@/core/tides/tideFormat";
import { tideNow } from "@/core/tides/tideNow";
import type { TideSite } from "@/core/tides/tideSpan";
import type { Port } from "@/features/ports/port";
import { addPort, editPort } from "@/features/ports/portActions";
import { useSettings, useTideFormat } from "@/features/settings/hooks/useSettings";
import { useServices } from "@/services/services";
import { Button } from "@/ui/Button";
import { Sparkline } from "@/ui/chart/Sparkline";
import { useNow, useToday } from "@/ui/Clock";
import { Column, fill, Row } from "@/ui/Flex";
import { useAsk } from "@/ui/overlays/Questions";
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
  const { unit } = useSettings();
  const { database } = useServices();
  const ask = useAsk();

  async function decideOnLevel({ level, z0 }: Port, newZ0: number) {
    if (level === null || newZ0 === z0) return "keep";
    return ask<"keep" | "remove">({
      title: "Keep your water level?",
      message: `A new Z0 moves every height, so ${formatHeight(level.height, unit)} may no longer mean the same water.`,
      answers: [
        { label: "Keep the level", value: "keep" },
        { label: "Remove the level", value: "remove", kind: "danger" },
      ],
    });
  }

  return form.handleSubmit(async ({ station, ...fields }) => {
    if (!port) return finish(() => addPort(database, { fields, station }));

    const choice = await decideOnLevel(port, fields.z0);
    const edit = { fields, station, clearsLevel: choice === "remove" };
    if (choice !== null) await finish(() => editPort(database, port.id, edit));
  });
}

const styles = StyleSheet.create({
  beside: { minWidth: 96 },
});
