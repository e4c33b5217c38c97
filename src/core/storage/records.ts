import type { Sql, SqlValue } from "./connection";

// Many rows a statement saves trips to the native side, and stays far below SQLite's 32,766 values.
const ROWS_PER_STATEMENT = 250;

/** Every field of a row must be listed, so that a new one can't be left unsaved. */
export type Table<Row> = { name: string; columns: Record<keyof Row, true> };

/** Inserts rows, or updates in place those whose id exists, so that no delete cascades. */
export async function upsert<Row extends Record<string, SqlValue>>(
  sql: Sql,
  table: Table<Row>,
  rows: readonly NoInfer<Row>[],
) {
  const columns = Object.keys(table.columns);
  const placeholders = `(${columns.map(() => "?").join(", ")})`;
  const updates = columns.map((column) => `${column} = excluded.${column}`).join(", ");

  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const batch = rows.slice(start, start + ROWS_PER_STATEMENT);
    await sql.runAsync(
      `INSERT INTO ${table.name} (${columns.join(", ")})
       VALUES ${batch.map(() => placeholders).join(", ")}
       ON CONFLICT (id) DO UPDATE SET ${updates}`,
      batch.flatMap((row) => columns.map((column) => row[column]!)),
    );
  }
}

/**
 * Now, in ISO 8601. Given a record's last stamp it is always later than that, so an edit counts
 * as newer in a merge even when the phone's clock has been set back.
 */
export function timestamp(after?: string): string {
  const earliestMs = after === undefined ? -Infinity : Date.parse(after) + 1;
  return new Date(Math.max(Date.now(), earliestMs)).toISOString();
}
