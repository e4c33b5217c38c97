import type { Sql } from "@/core/storage/connection";
import type { Database } from "@/core/storage/database";
import { readNotesById, writeNotes } from "@/features/notes/noteQueries";
import { readPorts, writePorts } from "@/features/ports/portQueries";
import { readSettings, writeSettings } from "@/features/settings/settingsRow";
import type { Backup } from "./backupFormat";
import { planMerge, recordsToWrite } from "./mergePlan";
import { summarise, type MergeReport } from "./mergeReport";
import { forEachSlice, mapSlices, stage, type OnProgress } from "./slices";

/** Says what importing would do, or refuses as it would. It changes nothing. */
export async function previewImport(
  database: Database,
  backup: Backup,
  onProgress?: OnProgress,
): Promise<MergeReport> {
  onProgress?.(0);
  const { summary } = await database.read((sql) => prepareImport(sql, backup, onProgress));
  return summary;
}

/** Merges a backup in one transaction, and says what it did. */
export async function importBackup(
  database: Database,
  backup: Backup,
  onProgress?: OnProgress,
): Promise<MergeReport> {
  onProgress?.(0);
  return database.write(async (sql) => {
    // Planned afresh, because the data or the tier may have changed since the preview.
    const { plan, summary } = await prepareImport(sql, backup, stage(onProgress, 0, 0.25));
    await writePorts(sql, recordsToWrite(plan.ports));
    await writeSettings(sql, plan.settings);
    await forEachSlice(
      recordsToWrite(plan.notes),
      (notes) => writeNotes(sql, notes),
      stage(onProgress, 0.25, 1),
    );
    return summary;
  });
}

async function prepareImport(sql: Sql, backup: Backup, onProgress?: OnProgress) {
  const noteIds = backup.notes.map(({ id }) => id);
  const local = {
    settings: await readSettings(sql),
    ports: await readPorts(sql),
    notes: await mapSlices(noteIds, (ids) => readNotesById(sql, ids), stage(onProgress, 0, 0.75)),
  };
  const plan = planMerge(local, backup);
  return { plan, summary: await summarise(local, plan, stage(onProgress, 0.75, 1)) };
}
