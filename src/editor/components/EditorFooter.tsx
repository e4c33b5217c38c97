import { StyleSheet, View } from "react-native";
import { Sparkline } from "@/chart/components/Sparkline";
import { useTideFormat } from "@/preferences/hooks/useTideFormat";
import { TIDE_TONES } from "@/tides/tideFormat";
import { tideNow } from "@/tides/tideNow";
import type { TideSite } from "@/tides/tideSpan";
import { useNow, useToday } from "@/time/hooks/useClock";
import { Button } from "@/ui/Button";
import { Column, fill, Row } from "@/ui/Flex";
import { useFits } from "@/ui/hooks/usePageMetrics";
import { Text } from "@/ui/Text";
import { useEditor } from "../hooks/useEditor";
import { usePreview } from "../hooks/usePreview";
import { useSavePort } from "../hooks/useSavePort";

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

const styles = StyleSheet.create({ beside: { minWidth: 96 } });
