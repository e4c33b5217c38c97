import { readNotes } from "@/features/notes/noteQueries";
import { readActivePort, readPorts } from "@/features/ports/portQueries";
import { readSettings } from "@/features/settings/settingsRow";

const NO_LIMIT = -1;

/** The version, the schema and every row, read straight from SQLite. */
export function dump({ raw }) {
  const rowsOf = (query) => raw.exec(query)[0]?.values ?? [];
  const tables = rowsOf("SELECT name FROM sqlite_schema WHERE type = 'table'").flat();
  return {
    version: rowsOf("PRAGMA user_version")[0][0],
    schema: rowsOf("SELECT sql FROM sqlite_schema").flat(),
    ...Object.fromEntries(tables.map((table) => [table, rowsOf(`SELECT * FROM ${table}`)])),
  };
}

export async function portNamed(database, name) {
  return (await database.read(readPorts)).find((port) => port.name === name);
}

export function notesOf(database, portId) {
  return database.read((sql) => readNotes(sql, portId, NO_LIMIT));
}

/** All that a user would miss on a new phone, without the ids and stamps of one install. */
export async function userData(database) {
  const ports = [];
  for (const port of await database.read(readPorts)) {
    const ofInstall = port.isBundled && {
      id: null,
      createdAt: null,
      updatedAt: null,
      levelUpdatedAt: null,
    };
    const notes = (await notesOf(database, port.id)).map((note) => ({ ...note, portId: null }));
    ports.push({ ...port, ...ofInstall, sortOrder: ports.length, notes });
  }
  const { unit, appearance } = await database.read(readSettings);
  const { seedKey, id } = await database.read(readActivePort);
  return { ports, unit, appearance, activePort: seedKey ?? id };
}
