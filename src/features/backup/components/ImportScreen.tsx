import { useSettings } from "@/features/settings/hooks/useSettings";
import { Button } from "@/ui/Button";
import { Placard } from "@/ui/Placard";
import { Screen } from "@/ui/Screen";
import { ScrollBody } from "@/ui/ScrollBody";
import { isStranded, keptSide } from "../conflicts";
import { useImport } from "../hooks/useImport";
import { describePlan } from "../planText";
import { ImportPreview } from "./ImportPreview";

const INVITATION = {
  icon: "import",
  title: "Bring back your ports and notes",
  message:
    "Choose a file that Ebbmark exported. You will see what changes first, and no port or note is removed. A backup doesn't hold your Pro purchase.",
} as const;

const NOTHING_NEW = {
  icon: "active",
  title: "Nothing to import",
  message: "This phone already has everything in this backup.",
} as const;

export function ImportScreen() {
  const settings = useSettings();
  const { fileName, refusal, preview, choices, setChoices, pick, merge, isPicking, isMerging } =
    useImport();

  const lines = preview && describePlan(preview.plan, settings);
  const conflicts = preview?.plan.conflicts ?? [];
  const hasNews = lines !== undefined && lines.additions.length + lines.changes.length > 0;
  const takesACopy = conflicts.some(
    (each) => keptSide(each, choices) === "backup" || isStranded(each, choices),
  );
  const frame = { title: "Import backup", subtitle: fileName };
  const picker = {
    label: fileName === undefined ? "Choose a backup file" : "Choose another file",
    busy: isPicking,
    disabled: isMerging,
    onPress: pick,
  };

  if (!preview || !lines || (!hasNews && conflicts.length === 0)) {
    return (
      <Screen {...frame} footer={<Button {...picker} />}>
        <ScrollBody>
          {refusal ? (
            <Placard icon="warning" title="Nothing was imported" message={refusal} />
          ) : (
            <Placard {...(preview ? NOTHING_NEW : INVITATION)} />
          )}
        </ScrollBody>
      </Screen>
    );
  }

  const canImport = hasNews || takesACopy;
  const footer = (
    <>
      <Button
        label={canImport ? "Import" : "Nothing chosen to import"}
        busy={isMerging}
        disabled={isPicking || !canImport}
        onPress={() => merge(preview.backup, preview.plan)}
      />
      <Button kind="plain" {...picker} />
    </>
  );
  return (
    <Screen {...frame} footer={footer}>
      <ImportPreview
        key={preview.backup.exportedAt}
        plan={preview.plan}
        lines={lines}
        choices={choices}
        onChoose={setChoices}
      />
    </Screen>
  );
}
