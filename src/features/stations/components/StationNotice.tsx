import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import type { Port } from "@/features/ports/port";
import { useSettings } from "@/features/settings/hooks/useSettings";
import { useServices } from "@/services/services";
import { Button } from "@/ui/Button";
import { showToast } from "@/ui/overlays/Toasts";
import { useAction } from "@/ui/useAction";
import { findCorrection, type Correction } from "../corrections";
import { describeCorrection } from "../correctionText";
import { useLevelQuestion } from "../hooks/useLevelQuestion";
import { useSource } from "../hooks/useStation";
import { takeCorrection } from "../stationActions";
import { WarningCard } from "./WarningCard";

/** Says what has changed about a saved port's station, if anything has, and offers to follow it. */
export function StationNotice({ port }: { port: Port }) {
  const { unit } = useSettings();
  const source = useSource(port);
  const correction = source && findCorrection(port, source);
  if (!correction) return null;

  return (
    <View style={styles.apart}>
      <WarningCard
        icon={correction.kind === "outdated" ? "update" : "warning"}
        {...describeCorrection(port, correction, unit)}
      >
        <Remedies port={port} correction={correction} />
      </WarningCard>
    </View>
  );
}

function Remedies({ port, correction }: { port: Port; correction: Correction }) {
  const { database } = useServices();
  const askAboutLevel = useLevelQuestion();
  const { run } = useAction();

  const take = (corrected: Port) =>
    run(async () => {
      const answer = await askAboutLevel(port, corrected.z0);
      if (!answer) return;
      await takeCorrection(database, corrected, answer.clearsLevel);
      showToast(`Updated ${corrected.name}`);
    }, "Couldn't update the port. Nothing was changed.");

  if (correction.kind === "withdrawn") {
    return <Button label="Find another station" onPress={() => router.navigate("/ports")} />;
  }
  if (correction.kind === "outdated") {
    return <Button label="Update this port" onPress={() => take(correction.corrected)} />;
  }

  const { corrected, wrongName, station } = correction;
  return (
    <>
      {corrected && <Button label={`Use ${wrongName}'s tides`} onPress={() => take(corrected)} />}
      <Button
        kind="secondary"
        label={`Rename it ${station.name}`}
        onPress={() => take({ ...port, name: station.name })}
      />
    </>
  );
}

const styles = StyleSheet.create({ apart: { marginVertical: 6 } });
