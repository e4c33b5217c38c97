import { Refusal, type Rules } from "@/core/failures";
import { cleanText } from "@/core/text/fieldRules";
import { formatWhole } from "@/core/text/numbers";
import type { Note } from "@/features/notes/note";
import { NAME_LIMIT } from "@/features/ports/portRules";
import {
  backupNoteSchema,
  backupPortSchema,
  envelopeSchema,
  type BackupPort,
} from "./backupFormat";

type Path = readonly PropertyKey[];

/** Says where in the file a fault is. It is only called for a fault. */
type Place = (path: Path) => string;

export function checkEnvelope(json: unknown) {
  return check(envelopeSchema, json, () => "Backup");
}

export function checkPorts(records: readonly unknown[]): BackupPort[] {
  const claimId = uniqueValues('Another port has the same "id"');
  const claimSeedKey = uniqueValues('Another port has the same "seedKey"');

  return records.map((record, index) => {
    const place: Place = (path) => placeInPort(record, index, path);
    const port = check(backupPortSchema, record, place);
    claimId(port.id, place);
    if (port.seedKey !== null) claimSeedKey(port.seedKey, place);
    return port;
  });
}

// Checking is the one long step of an import, so it pauses for the app to answer a tap.
const NOTES_BETWEEN_PAUSES = 1000;

export async function checkNotes(records: readonly unknown[]): Promise<Note[]> {
  const claimId = uniqueValues('Another note has the same "id"');
  const notes: Note[] = [];

  for (const record of records) {
    const place = () => `Note ${identify(record, "text", notes.length)}`;
    const note = check(backupNoteSchema, record, place);
    claimId(note.id, place);
    notes.push(note);
    if (notes.length % NOTES_BETWEEN_PAUSES === 0)
      await new Promise((resume) => setTimeout(resume, 0));
  }
  return notes;
}

function check<Checked>(schema: Rules<Checked>, record: unknown, place: Place): Checked {
  const result = schema.safeParse(record);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw issue ? new Refusal(`${place(issue.path)}: ${issue.message}`) : result.error;
}

/** Gives a function that refuses any value that it has seen before. */
function uniqueValues(message: string) {
  const seen = new Set<string>();
  return (value: string, place: Place) => {
    if (seen.has(value)) throw new Refusal(`${place([])}: ${message}`);
    seen.add(value);
  };
}

function placeInPort(record: unknown, index: number, [field, row]: Path): string {
  const port = `Port ${identify(record, "name", index)}`;
  if (field !== "constituents" || typeof row !== "number") return port;
  return `${port}, constituent ${wordsAt(record, [field, row, "name"]) || row + 1}`;
}

/** A record's own words, or its number in the list if it has none. */
function identify(record: unknown, key: string, index: number): string {
  const words = wordsAt(record, [key]);
  return words ? `"${words}"` : formatWhole(index + 1);
}

function wordsAt(record: unknown, path: Path): string {
  const value = path.reduce<unknown>((parent, key) => Object(parent)[key], record);
  return typeof value === "string" ? firstWords(value) : "";
}

// As long as a port's name may be, so that "Dover" is never cut.
const OPENING = new RegExp(`^.{0,${NAME_LIMIT}}`, "u");

/** How a note or a name begins, on one line. */
export function firstWords(text: string): string {
  const line = cleanText(text).replace(/\s+/g, " ");
  const opening = OPENING.exec(line)?.[0] ?? "";
  if (opening === line) return line;

  const lastSpace = line.lastIndexOf(" ", opening.length);
  return `${lastSpace > 0 ? line.slice(0, lastSpace) : opening}…`;
}
