import initSqlJs from "sql.js";
import { openDatabase } from "@/core/storage/database";
import { seedOnce } from "@/features/ports/bundledPorts";
import { readPorts } from "@/features/ports/portQueries";
import { writeSettings } from "@/features/settings/settingsRow";

const sqlJs = initSqlJs();

/**
 * Real SQLite in memory, behind the app's interface. It outlives a close, as a file would.
 * Set `failWhen` to a test on each statement's text to make that statement fail.
 */
export async function createSqlite(fileBytes?) {
  const raw = new (await sqlJs).Database(fileBytes);

  const guard = (statement) => {
    if (sqlite.failWhen?.(statement)) throw new Error("disk I/O error");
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

  const sqlite = { raw, failWhen: null, open: async () => connection };
  return sqlite;
}

/** A fresh install, opened and seeded, with its eight ports. */
export async function install(settings = {}) {
  const sqlite = await createSqlite();
  const database = await openDatabase(sqlite.open, seedOnce);
  await database.write((sql) => writeSettings(sql, { unit: "m", ...settings }));
  return { sqlite, database, ports: await database.read(readPorts) };
}
