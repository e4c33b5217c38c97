import type { Sql, StoredRow } from "@/core/storage/connection";
import type { Database } from "@/core/storage/database";
import { timestamp } from "@/core/storage/records";
import type { HeightUnit } from "@/core/tides/heights";
import type { Appearance } from "@/ui/theme";

/** The database's single settings row. */
export type Settings = {
  disclaimerAcceptedAt: string | null;
  activePortId: string | null;
  unit: HeightUnit;
  appearance: Appearance;
  isPro: boolean;
  proCheckedAt: string | null;
  seededAt: string | null;
};

export async function readSettings(sql: Sql): Promise<Settings> {
  const [row] = await sql.getAllAsync<StoredRow<Settings>>(
    `SELECT disclaimerAcceptedAt, activePortId, unit, appearance, isPro, proCheckedAt, seededAt
     FROM settings`,
    [],
  );
  if (!row) throw new Error("The settings row is missing.");
  return { ...row, isPro: row.isPro === 1 };
}

export async function writeSettings(sql: Sql, changes: Partial<Settings>) {
  const assignments = Object.keys(changes).map((column) => `${column} = ?`);
  await sql.runAsync(`UPDATE settings SET ${assignments.join(", ")}`, Object.values(changes));
}

export function chooseUnit(database: Database, unit: HeightUnit) {
  return database.write((sql) => writeSettings(sql, { unit }));
}

export function chooseAppearance(database: Database, appearance: Appearance) {
  return database.write((sql) => writeSettings(sql, { appearance }));
}

export function acceptDisclaimer(database: Database) {
  return database.write((sql) => writeSettings(sql, { disclaimerAcceptedAt: timestamp() }));
}
