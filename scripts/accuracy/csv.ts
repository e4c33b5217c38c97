import { existsSync, readFileSync } from "node:fs";
import { z } from "zod";
import { parseDecimal } from "@/core/text/numbers";

export const numberCell = z.string().transform(parseDecimal).pipe(z.number("must be a number"));

export const instantCell = z.iso
  .datetime("must be a UTC time such as 2014-01-01T11:13:00Z")
  .transform((text) => Date.parse(text));

export function requirePath(path: string): string {
  if (!existsSync(path)) throw new Error(`${path} is missing`);
  return path;
}

/** Reads a file of unquoted values under a line of headings. */
export function readCsv<Row>(path: string, rowSchema: z.ZodType<Row>): Row[] {
  const [headings = [], ...lines] = readFileSync(requirePath(path), "utf8")
    .split("\n")
    .map((line) => line.split(",").map((cell) => cell.trim()));

  const rows = lines.flatMap((cells, index) => {
    if (cells.join("") === "") return [];
    const row = rowSchema.safeParse(
      Object.fromEntries(headings.map((heading, column) => [heading, cells[column]])),
    );
    const where = `${path}, line ${index + 2}`;
    if (cells.length !== headings.length) {
      throw new Error(`${where}: ${cells.length} values under ${headings.length} headings`);
    }
    if (row.success) return [row.data];
    const issue = row.error.issues[0]!;
    throw new Error(`${where}: ${issue.path.join()} ${issue.message}`);
  });
  if (rows.length === 0) throw new Error(`${path} has no rows`);
  return rows;
}
