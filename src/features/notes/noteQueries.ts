import type { Sql } from "@/core/storage/connection";
import { upsert, type Table } from "@/core/storage/records";
import type { PlainDate } from "@/core/time/plainDate";
import type { Note } from "./note";

const NOTES: Table<Note> = {
  name: "notes",
  columns: { id: true, portId: true, text: true, forDate: true, createdAt: true, updatedAt: true },
};

const NEWEST_FIRST = "ORDER BY createdAt DESC, rowid DESC";

/** A port's newest notes: all of them, or only those dated `forDate`. */
export function readNotes(sql: Sql, portId: string, limit: number, forDate?: PlainDate) {
  const dates = forDate === undefined ? [] : [forDate];
  return sql.getAllAsync<Note>(
    `SELECT * FROM notes WHERE portId = ? ${forDate ? "AND forDate = ?" : ""} ${NEWEST_FIRST} LIMIT ?`,
    [portId, ...dates, limit],
  );
}

export async function readNote(sql: Sql, id: string): Promise<Note | undefined> {
  const [note] = await sql.getAllAsync<Note>("SELECT * FROM notes WHERE id = ?", [id]);
  return note;
}

/** Every note, in the order that they were added. */
export function readAllNotes(sql: Sql) {
  return sql.getAllAsync<Note>("SELECT * FROM notes ORDER BY rowid", []);
}

/** How many notes each of the dates has. Those with none are left out. */
export async function countNotesByDate(sql: Sql, portId: string, dates: readonly PlainDate[]) {
  const rows = await sql.getAllAsync<{ forDate: PlainDate; count: number }>(
    `SELECT forDate, count(*) AS count FROM notes
     WHERE portId = ? AND forDate IN (${dates.map(() => "?").join(", ")}) GROUP BY forDate`,
    [portId, ...dates],
  );
  return Object.fromEntries(rows.map(({ forDate, count }) => [forDate, count]));
}

/** Adds or overwrites notes. */
export function writeNotes(sql: Sql, notes: readonly Note[]) {
  return upsert(sql, NOTES, notes);
}

export async function eraseNote(sql: Sql, id: string) {
  await sql.runAsync("DELETE FROM notes WHERE id = ?", [id]);
}
