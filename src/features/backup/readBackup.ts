import { z } from "zod";
import { Refusal } from "@/core/failures";
import { formatWhole } from "@/core/text/numbers";
import { MAX_PORTS } from "@/features/pro/limits";
import type { PickedFile } from "@/services/services";
import { BACKUP_VERSION, REPLACEMENT_CHARACTER, type Backup } from "./backupFormat";
import { checkEnvelope, checkNotes, checkPorts } from "./checkRecords";
import { stage, type OnProgress } from "./slices";

const LIMIT_MB = 100;
const BYTES_PER_MB = 1_000_000;

const NOT_A_BACKUP = "This file isn't an Ebbmark backup";

// What tells a backup of any version from other JSON, which often has a "version" too.
const signatureSchema = z
  .object({ version: z.unknown(), exportedAt: z.unknown(), ports: z.unknown() })
  .partial()
  .refine(({ version, exportedAt, ports }) => version !== undefined && (exportedAt ?? ports));

/** Reads and checks a picked file. A refusal names the first fault and where it is. */
export async function readBackup(file: PickedFile, onProgress?: OnProgress): Promise<Backup> {
  onProgress?.(0);
  const text = await readText(file);
  const json = parseJson(text);
  requireKnownFormat(json);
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
    notes: await checkNotes(notes, stage(onProgress, 0.25, 1)),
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

function parseJson(text: string): unknown {
  if (text === "") throw new Refusal("This file is empty.");
  try {
    return JSON.parse(text);
  } catch (cause) {
    const message = text.startsWith("{")
      ? "This file is cut off or damaged. Try another copy of the backup."
      : `${NOT_A_BACKUP}, which is JSON saved as UTF-8.`;
    throw new Refusal(message, { cause });
  }
}

function requireKnownFormat(json: unknown) {
  const { data } = signatureSchema.safeParse(json);
  if (!data) throw new Refusal(`${NOT_A_BACKUP}. It holds some other JSON.`);
  if (typeof data.version === "number" && data.version > BACKUP_VERSION) {
    throw new Refusal(
      "This backup is from a newer version of Ebbmark. Update the app to import it.",
    );
  }
}
