import { useNavigation } from "expo-router";
import { useState } from "react";
import { Refusal } from "@/core/failures";
import { formatHeight } from "@/core/tides/heights";
import { useSettings } from "@/features/settings/hooks/useSettings";
import { useServices, type PickedFile } from "@/services/services";
import { goBack } from "@/ui/navigation";
import { useAsk } from "@/ui/overlays/Questions";
import { showToast } from "@/ui/overlays/Toasts";
import { useAction } from "@/ui/useAction";
import type { Backup } from "../backupFormat";
import { choose, isStranded, keptSide, NO_CHOICES, OTHER_SIDE, type Choices } from "../conflicts";
import { importBackup, previewImport } from "../importBackup";
import type { MergePlan } from "../mergePlan";
import { readBackup } from "../readBackup";

type Chosen = { fileName: string; refusal?: string; preview?: { backup: Backup; plan: MergePlan } };

/** The steps of an import: pick a file, choose among what differs, then merge it. */
export function useImport() {
  const { database, files } = useServices();
  const { unit } = useSettings();
  const navigation = useNavigation();
  const ask = useAsk();
  const picking = useAction();
  const merging = useAction();
  const [chosen, setChosen] = useState<Chosen>();
  const [choices, setChoices] = useState(NO_CHOICES);

  async function open(file: PickedFile) {
    try {
      const backup = await readBackup(file);
      return { preview: { backup, plan: await previewImport(database, backup) } };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return { refusal: error.message };
    }
  }

  const pick = () =>
    picking.run(async () => {
      const file = await files.pick();
      if (!file) return;
      setChosen({ fileName: file.name, ...(await open(file)) });
      setChoices(NO_CHOICES);
    }, "Couldn't open a file. Nothing was changed.");

  /** The choices with an answer for each stranded level, or null if the user backs out. */
  async function askAboutLevels({ conflicts }: MergePlan): Promise<Choices | null> {
    let answered = choices;
    for (const conflict of conflicts.filter((each) => isStranded(each, choices))) {
      const kept = keptSide(conflict, choices);
      const stranded = OTHER_SIDE[kept];
      const { level, z0 } = conflict[stranded];
      const ownLevel = conflict[kept].level;

      const side = await ask({
        title: `Keep the water level at ${conflict.phone.name}?`,
        message: `It was set for a mean sea level (Z0) of ${z0}\u00a0m. The constants that you are keeping have ${conflict[kept].z0}\u00a0m, so it may no longer mark the same water.`,
        answers: [
          { label: `Keep ${formatHeight(level!.height, unit)}`, value: stranded },
          {
            label: ownLevel
              ? `Use the earlier ${formatHeight(ownLevel.height, unit)}`
              : "Remove the level",
            value: kept,
            kind: "danger",
          },
        ],
      });
      if (!side) return null;
      answered = choose(answered, [conflict], side);
    }
    return answered;
  }

  const merge = (backup: Backup, plan: MergePlan) =>
    merging.run(async () => {
      const answered = await askAboutLevels(plan);
      if (!answered) return;
      await importBackup(database, backup, answered);
      showToast("Backup imported");
      if (navigation.isFocused()) goBack();
    }, "Import failed. Nothing was changed.");

  return {
    ...chosen,
    choices,
    setChoices,
    pick,
    merge,
    isPicking: picking.isBusy,
    isMerging: merging.isBusy,
  };
}
