import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import { isEstimated } from "@/features/ports/port";
import { describeCredit } from "@/features/ports/portText";
import { provenanceOf } from "@/features/ports/provenance";
import { Banner } from "@/ui/Banner";
import { Text } from "@/ui/Text";
import { useEditor } from "./EditorStack";
import { usePreview } from "./Preview";

/** Whose constants these are, and a way to correct a datum that is only an estimate. */
export function SourceNotices() {
  const { port, form, open } = useEditor();
  const station = useWatch({ control: form.control, name: "station" });
  const { lastSite } = usePreview();
  if (!lastSite) return null;

  const { datum, stationId } = provenanceOf(lastSite, port, station);
  const credit = describeCredit(stationId);
  return (
    <>
      {isEstimated(datum) && (
        <Banner
          lead="The datum is estimated."
          message="Heights may differ from your chart's. Match your tide table to correct them."
          onPress={() => open("match")}
        />
      )}
      {credit !== undefined && (
        <Text variant="detail" tone="quiet" style={styles.credit}>
          {credit}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ credit: { paddingHorizontal: 4 } });
