import { writeFileSync } from "node:fs";

/** Writes a data file that names the npm script that makes it. `path` is from the project's root. */
export function writeGenerated(script: string, path: string, contents: object) {
  const generated = `By \`npm run ${script}\`. Do not edit.`;
  const text = `${JSON.stringify({ generated, ...contents }, null, 1)}\n`;
  writeFileSync(path, text);
  console.log(`${path}: ${Math.ceil(Buffer.byteLength(text) / 1000)} KB`);
}
