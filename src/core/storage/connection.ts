export type SqlValue = string | number | boolean | null;

/** What queries need of SQLite. Values are always bound, never written into the statement. */
export type Sql = {
  execAsync(statements: string): Promise<void>;
  runAsync(statement: string, values: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(statement: string, values: SqlValue[]): Promise<Row[]>;
};

export type Connect = () => Promise<Sql & { closeAsync(): Promise<void> }>;

/** A record as SQLite returns it, with 0 and 1 for its booleans. */
export type StoredRow<Fields> = {
  [Key in keyof Fields]: Fields[Key] extends boolean ? number : Fields[Key];
};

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
