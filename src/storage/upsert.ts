import type { Sql, SqlValue } from "./connection";

// Many rows a statement saves trips to the native side, and stays far below SQLite's 32,766 values.
const ROWS_PER_STATEMENT = 250;

type Table<Column extends string> = { name: string; columns: readonly Column[] };

/** Inserts rows, or updates in place those whose id exists, so that no delete cascades. */
export async function upsert<Column extends string>(
  sql: Sql,
  { name, columns }: Table<Column>,
  rows: readonly Record<NoInfer<Column>, SqlValue>[],
) {
  const placeholders = `(${columns.map(() => "?").join(", ")})`;
  const updates = columns.map((column) => `${column} = excluded.${column}`).join(", ");

  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const batch = rows.slice(start, start + ROWS_PER_STATEMENT);
    await sql.runAsync(
      `INSERT INTO ${name} (${columns.join(", ")})
       VALUES ${batch.map(() => placeholders).join(", ")}
       ON CONFLICT (id) DO UPDATE SET ${updates}`,
      batch.flatMap((row) => columns.map((column) => row[column])),
    );
  }
}
