import { useNavigation } from "expo-router";
import { useState } from "react";
import { Refusal } from "@/core/failures";
import { useServices } from "@/services/services";
import { goBack } from "@/ui/navigation";
import { showToast } from "@/ui/overlays/Toasts";
import type { Backup } from "../backupFormat";
import { importBackup, previewImport } from "../importBackup";
import type { MergeReport } from "../mergeReport";
import { readBackup } from "../readBackup";
import { stage } from "../slices";
import { useLongAction } from "./useLongAction";

type Chosen = { fileName: string } & (
  { refusal: string; summary?: undefined } | { backup: Backup; summary: MergeReport }
);

/** The two steps of an import: choose a file and see what it would do, then merge it. */
export function useBackupMerge() {
  const { database, files } = useServices();
  const navigation = useNavigation();
  const { run, ...status } = useLongAction();
  const [chosen, setChosen] = useState<Chosen>();

  const choose = () =>
    run(async (onProgress) => {
      const file = await files.pick();
      if (!file) return;
      try {
        const backup = await readBackup(file, stage(onProgress, 0, 0.5));
        const summary = await previewImport(database, backup, stage(onProgress, 0.5, 1));
        setChosen({ fileName: file.name, backup, summary });
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        setChosen({ fileName: file.name, refusal: error.message });
      }
    }, "Couldn't read that file. Nothing was changed.");

  const merge = (backup: Backup) =>
    run(async (onProgress) => {
      await importBackup(database, backup, onProgress);
      showToast("Backup imported");
      if (navigation.isFocused()) goBack();
    }, "Import failed. Nothing was changed.");

  return { chosen, choose, merge, ...status };
}
