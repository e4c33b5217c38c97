import { createContext } from "react";
import { useProvided } from "@/ui/hooks/useProvided";
import type { BackupFiles } from "../BackupFiles";

export const BackupFilesContext = createContext<BackupFiles | null>(null);

export function useBackupFiles(): BackupFiles {
  return useProvided(BackupFilesContext);
}
