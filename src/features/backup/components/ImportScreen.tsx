import { Button } from "@/ui/Button";
import { Placard } from "@/ui/Placard";
import { Screen } from "@/ui/Screen";
import { ScrollBody } from "@/ui/ScrollBody";
import { useBackupMerge } from "../hooks/useBackupMerge";
import { ImportPreview } from "./ImportPreview";
import { ProgressBar } from "./ProgressBar";

export function ImportScreen() {
  const { chosen, choose, merge, isBusy, progress } = useBackupMerge();
  const summary = chosen?.summary;
  const hasChanges = summary && summary.additions.length + summary.overwrites.length > 0;

  const footer = (
    <>
      {progress !== undefined && <ProgressBar label="Importing" fraction={progress} />}
      {hasChanges ? (
        <Button label="Import" busy={isBusy} onPress={() => merge(chosen.backup)} />
      ) : (
        <Button
          label={chosen ? "Choose another file" : "Choose a backup file"}
          busy={isBusy}
          onPress={choose}
        />
      )}
    </>
  );

  return (
    <Screen title="Import backup" subtitle={chosen?.fileName} footer={footer}>
      {chosen?.summary ? (
        <ImportPreview summary={chosen.summary} hasChanges={hasChanges ?? false} />
      ) : (
        <ScrollBody>
          {chosen ? (
            <Placard icon="warning" title="Nothing was imported" message={chosen.refusal} />
          ) : (
            <Placard
              icon="import"
              title="Bring back your ports and notes"
              message="Choose a file that Ebbmark exported. You will see what changes first, and nothing is removed. A backup doesn't hold your Pro purchase."
            />
          )}
        </ScrollBody>
      )}
    </Screen>
  );
}
