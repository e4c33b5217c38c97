import { lightFormat } from "date-fns/lightFormat";
import type { Sql } from "@/core/storage/connection";
import type { Database } from "@/core/storage/database";
import { timestamp } from "@/core/storage/records";
import { readAllNotes } from "@/features/notes/noteQueries";
import { readPorts, toStored } from "@/features/ports/portQueries";
import { readSettings } from "@/features/settings/settingsRow";
import type { BackupFiles, SaveOutcome } from "@/services/services";
import { BACKUP_VERSION, REPLACEMENT_CHARACTER } from "./backupFormat";

export type PhoneData = Awaited<ReturnType<typeof readPhoneData>>;

/** One turn in the database's queue, so that no write can land between two of the reads. */
export async function readPhoneData(sql: Sql) {
  return {
    settings: await readSettings(sql),
    ports: await readPorts(sql),
    notes: await readAllNotes(sql),
  };
}

export async function exportBackup(database: Database, files: BackupFiles): Promise<SaveOutcome> {
  const { ports, notes, settings } = await database.read(readPhoneData);
  const { unit, activePortId, appearance } = settings;
  const backup = {
    version: BACKUP_VERSION,
    exportedAt: timestamp(),
    ports: ports.map(toStored),
    notes,
    settings: { unit, activePortId, appearance },
  };

  const json = JSON.stringify(backup, null, 2).replaceAll(REPLACEMENT_CHARACTER, "\\ufffd");
  return files.save(`ebbmark-backup-${lightFormat(Date.now(), "yyyy-MM-dd-HHmmss")}.json`, json);
}
