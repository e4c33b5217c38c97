import isEqual from "fast-deep-equal";
import type { Database } from "@/core/storage/database";
import { writeNotes } from "@/features/notes/noteQueries";
import { writePorts } from "@/features/ports/portQueries";
import { writeSettings } from "@/features/settings/settingsRow";
import type { Backup } from "./backupFormat";
import { settleNote, settlePort, type Choices, type Copies } from "./conflicts";
import { readPhoneData } from "./exportBackup";
import { planMerge, type MergePlan } from "./mergePlan";

/** Says what importing would do, or refuses as it would. It changes nothing. */
export async function previewImport(database: Database, backup: Backup): Promise<MergePlan> {
  return planMerge(await database.read(readPhoneData), backup);
}

/** Merges a backup in one transaction. */
export function importBackup(database: Database, backup: Backup, choices: Choices) {
  const changesTo = <Item>(
    pairs: Copies<Item>[],
    settle: (pair: Copies<Item>, choices: Choices) => Item,
  ) =>
    pairs.flatMap((pair) => {
      const settled = settle(pair, choices);
      return isEqual(settled, pair.phone) ? [] : [settled];
    });

  return database.write(async (sql) => {
    // Planned afresh, because the data or the tier may have changed since the preview.
    const { ports, notes, settings } = planMerge(await readPhoneData(sql), backup);
    await writePorts(sql, [...ports.added, ...changesTo(ports.paired, settlePort)]);
    await writeNotes(sql, [...notes.added, ...changesTo(notes.paired, settleNote)]);
    await writeSettings(sql, settings);
  });
}
