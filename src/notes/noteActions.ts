import { randomUUID } from "expo-crypto";
import isEqual from "fast-deep-equal";
import { requireAvailablePort } from "@/ports/activePort";
import type { Sql } from "@/storage/connection";
import type { Store } from "@/storage/store";
import { Refusal } from "@/text/Refusal";
import { timestamp } from "@/time/timestamp";
import { noteFieldsSchema, type Note, type NoteFields } from "./note";
import { eraseNote, readNote, writeNotes } from "./noteQueries";

/** Resolves to the new note's id. */
export function addNote(store: Store, portId: string, fields: NoteFields): Promise<string> {
  return store.write(async (sql) => {
    await requireAvailablePort(sql, portId);
    const now = timestamp();
    const identity = { id: randomUUID(), portId, createdAt: now, updatedAt: now };
    await writeNotes(sql, [{ ...identity, ...noteFieldsSchema.parse(fields) }]);
    return identity.id;
  });
}

export function editNote(store: Store, id: string, fields: NoteFields) {
  return store.write(async (sql) => {
    const note = await requireOpenNote(sql, id);
    const revised = { ...note, ...noteFieldsSchema.parse(fields) };
    if (isEqual(revised, note)) return;
    await writeNotes(sql, [{ ...revised, updatedAt: timestamp(note.updatedAt) }]);
  });
}

export function deleteNote(store: Store, id: string) {
  return store.write(async (sql) => {
    await requireOpenNote(sql, id);
    await eraseNote(sql, id);
  });
}

// A locked port is read-only, and so are its notes.
async function requireOpenNote(sql: Sql, id: string): Promise<Note> {
  const note = await readNote(sql, id);
  if (!note) throw new Refusal("That note no longer exists");
  await requireAvailablePort(sql, note.portId);
  return note;
}
