import { randomUUID } from "expo-crypto";
import isEqual from "fast-deep-equal";
import { parseOrRefuse, Refusal } from "@/core/failures";
import type { Sql } from "@/core/storage/connection";
import type { Database } from "@/core/storage/database";
import { timestamp } from "@/core/storage/records";
import { requireAvailablePort } from "@/features/ports/activePort";
import { noteFieldsSchema, type Note, type NoteFields } from "./note";
import { eraseNote, readNote, writeNotes } from "./noteQueries";

/** Resolves to the new note's id. */
export function addNote(database: Database, portId: string, fields: NoteFields): Promise<string> {
  return database.write(async (sql) => {
    await requireAvailablePort(sql, portId);
    const now = timestamp();
    const identity = { id: randomUUID(), portId, createdAt: now, updatedAt: now };
    await writeNotes(sql, [{ ...identity, ...parseOrRefuse(noteFieldsSchema, fields) }]);
    return identity.id;
  });
}

export function editNote(database: Database, id: string, fields: NoteFields) {
  return database.write(async (sql) => {
    const note = await requireOpenNote(sql, id);
    const revised = { ...note, ...parseOrRefuse(noteFieldsSchema, fields) };
    if (isEqual(revised, note)) return;
    await writeNotes(sql, [{ ...revised, updatedAt: timestamp(note.updatedAt) }]);
  });
}

export function deleteNote(database: Database, id: string) {
  return database.write(async (sql) => {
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
