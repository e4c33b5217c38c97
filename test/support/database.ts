import initSqlJs from "sql.js";
import { seedOnce } from "@/ports/bundledPorts";
import { readPorts } from "@/ports/portQueries";
import { writeSettings } from "@/preferences/settingsRow";
import { openStore } from "@/storage/store";

const sqlite = initSqlJs();

/**
 * Real SQLite in memory, behind the app's interface. It outlives a close, as a file would.
 * Set `failWhen` to a test on each statement's text to make that statement fail.
 */
export async function createDatabase(fileBytes?) {
  const raw = new (await sqlite).Database(fileBytes);

  const guard = (statement) => {
    if (database.failWhen?.(statement)) throw new Error("disk I/O error");
    return statement;
  };

  const connection = {
    execAsync: async (statements) => void raw.exec(guard(statements)),
    runAsync: async (statement, values) => void raw.run(guard(statement), values),
    async getAllAsync(statement, values) {
      const [{ columns = [], values: rows = [] } = {}] = raw.exec(guard(statement), values);
      return rows.map((row) => Object.fromEntries(row.map((cell, at) => [columns[at], cell])));
    },
    closeAsync: async () => {},
  };

  const database = { raw, failWhen: null, open: async () => connection };
  return database;
}

/** A fresh install, opened and seeded, with its eight ports. */
export async function install(settings = {}) {
  const database = await createDatabase();
  const store = await openStore(database.open, seedOnce);
  await store.write((sql) => writeSettings(sql, { unit: "m", ...settings }));
  return { database, store, ports: await store.read(readPorts) };
}
