import { format } from "date-fns/format";
import type { Sql } from "@/core/storage/connection";
import type { Database } from "@/core/storage/database";
import { timestamp } from "@/core/storage/records";
import { readNoteIds, readNotesById } from "@/features/notes/noteQueries";
import { readPorts, toStored } from "@/features/ports/portQueries";
import { readSettings } from "@/features/settings/settingsRow";
import type { BackupFiles, SaveOutcome } from "@/services/services";
import { BACKUP_VERSION, REPLACEMENT_CHARACTER } from "./backupFormat";
import { mapSlices, type OnProgress } from "./slices";

/** Progress reaches 1 before the user is asked where to save. */
export async function exportBackup(
  database: Database,
  files: BackupFiles,
  onProgress?: OnProgress,
): Promise<SaveOutcome> {
  onProgress?.(0);
  // One turn in the database's queue, so that no write can land between two of the reads.
  const json = await database.read((sql) => composeBackup(sql, onProgress));
  return files.save(`ebbmark-backup-${format(Date.now(), "yyyy-MM-dd-HHmmss")}.json`, json);
}

// Each port and note is a line of its own, so the text can be made a slice at a time.
async function composeBackup(sql: Sql, onProgress?: OnProgress): Promise<string> {
  const { unit, activePortId, appearance } = await readSettings(sql);
  const portLines = (await readPorts(sql)).map(toStored).map(toLine);
  const noteLines = await mapSlices(
    await readNoteIds(sql),
    async (ids) => (await readNotesById(sql, ids)).map(toLine),
    onProgress,
  );

  return `{
  "version": ${BACKUP_VERSION},
  "exportedAt": "${timestamp()}",
  "ports": [${portLines.join(",")}
  ],
  "notes": [${noteLines.join(",")}
  ],
  "settings": ${JSON.stringify({ unit, activePortId, appearance })}
}
`;
}

function toLine(record: object): string {
  return `\n    ${JSON.stringify(record).replaceAll(REPLACEMENT_CHARACTER, "\\ufffd")}`;
}
