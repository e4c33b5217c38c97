import type { Sql } from "./connection";

export async function inTransaction<Result>(sql: Sql, work: (sql: Sql) => Promise<Result>) {
  await sql.execAsync("BEGIN IMMEDIATE");
  try {
    const result = await work(sql);
    await sql.execAsync("COMMIT");
    return result;
  } catch (error) {
    // After a full disk SQLite has already rolled back, and saying so would hide the cause.
    await sql.execAsync("ROLLBACK").catch(() => {});
    throw error;
  }
}
