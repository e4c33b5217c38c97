import { Refusal } from "@/core/failures";
import { formatWhole } from "@/core/text/numbers";
import { MAX_PORTS } from "@/features/pro/limits";
import type { PickedFile } from "@/services/services";
import { BACKUP_VERSION, REPLACEMENT_CHARACTER, type Backup } from "./backupFormat";
import { checkEnvelope, checkNotes, checkPorts } from "./checkRecords";

const LIMIT_MB = 100;
const BYTES_PER_MB = 1_000_000;

// Keys of our own, as in "tzOffsetMin": -480. Other apps write "version" and "exportedAt" too.
const OWN_KEY = /"(tzOffsetMin|activePortId)"\s*:/;

/** Reads and checks a picked file. A refusal names the first fault and where it is. */
export async function readBackup(file: PickedFile): Promise<Backup> {
  const text = await readText(file);
  const json = parseOwnJson(text);
  if (typeof json.version === "number" && json.version > BACKUP_VERSION) {
    throw new Refusal(
      "This backup is from a newer version of Ebbmark. Update the app to import it.",
    );
  }
  if (text.includes(REPLACEMENT_CHARACTER)) {
    throw new Refusal("Some letters in this backup can't be read. It must be saved as UTF-8.");
  }

  const { ports, notes, ...envelope } = checkEnvelope(json);
  if (ports.length > MAX_PORTS) {
    const count = formatWhole(ports.length);
    throw new Refusal(`This backup has ${count} ports. The most allowed is ${MAX_PORTS}.`);
  }
  return {
    ...envelope,
    ports: checkPorts(ports),
    notes: await checkNotes(notes),
  };
}

async function readText(file: PickedFile): Promise<string> {
  if (file.size > LIMIT_MB * BYTES_PER_MB) {
    throw new Refusal(`This file is over ${LIMIT_MB} MB, the most that can be imported.`);
  }
  try {
    // Trimming also drops a byte-order mark.
    return (await file.text()).trim();
  } catch (cause) {
    throw new Refusal("This file couldn't be read as text.", { cause });
  }
}

/** Only a file that is known to be ours is ever called damaged, or newer. */
function parseOwnJson(text: string): { version?: unknown } {
  if (text === "") throw new Refusal("This file is empty.");
  if (!text.startsWith("{") || !OWN_KEY.test(text)) {
    throw new Refusal(
      "This file doesn't look like an Ebbmark backup, which is JSON saved as UTF-8. Look for a name that starts with ebbmark-backup.",
    );
  }
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new Refusal("This backup is cut off or damaged. Try another copy of it.", { cause });
  }
}
