import { format } from "date-fns/format";
import { readNoteIds, readNotesById } from "@/notes/noteQueries";
import { constituentRows, readPorts } from "@/ports/portQueries";
import { readSettings } from "@/preferences/settingsRow";
import type { Sql } from "@/storage/connection";
import type { Store } from "@/storage/store";
import { timestamp } from "@/time/timestamp";
import type { BackupFiles, SaveOutcome } from "./BackupFiles";
import { BACKUP_VERSION, REPLACEMENT_CHARACTER } from "./fileConstants";
import { mapSlices, type OnProgress } from "./slices";

/** Progress reaches 1 before the user is asked where to save. */
export async function exportBackup(
  store: Store,
  files: BackupFiles,
  onProgress?: OnProgress,
): Promise<SaveOutcome> {
  onProgress?.(0);
  // One turn in the store's queue, so that no write can land between two of the reads.
  const json = await store.read((sql) => composeBackup(sql, onProgress));
  return files.save(`ebbmark-backup-${format(Date.now(), "yyyy-MM-dd-HHmmss")}.json`, json);
}

// Each port and note is a line of its own, so the text can be made a slice at a time.
async function composeBackup(sql: Sql, onProgress?: OnProgress): Promise<string> {
  const { unit, activePortId, appearance } = await readSettings(sql);
  const portLines = (await readPorts(sql)).map((port) =>
    toLine({ ...port, constituents: constituentRows(port) }),
  );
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
