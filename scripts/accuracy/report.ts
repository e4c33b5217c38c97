/** Prints rows as a Markdown table, with their keys as its headings. */
export function printTable(title: string, rows: readonly Record<string, string | number>[]) {
  const headings = Object.keys(rows[0] ?? {});
  const body = rows.map((row) => Object.values(row).map(String));
  const widths = headings.map((heading, column) =>
    Math.max(heading.length, ...body.map((cells) => cells[column]!.length)),
  );

  console.log(`\n${title}\n`);
  for (const cells of [headings, widths.map((width) => "-".repeat(width)), ...body]) {
    console.log(`| ${cells.map((cell, column) => cell.padEnd(widths[column]!)).join(" | ")} |`);
  }
}

/** A missed target also fails the command. */
export function printTarget(target: string, isMet: boolean) {
  console.log(`\n${target}: ${isMet ? "met" : "MISSED"}`);
  if (!isMet) process.exitCode = 1;
}
