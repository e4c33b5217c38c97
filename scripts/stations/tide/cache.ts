import { createHash } from "node:crypto";
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from "node:fs";

const FOLDER = new URL("../../../node_modules/.cache/full-analysis/", import.meta.url);

export function fingerprint(inputs: unknown): string {
  return createHash("sha256").update(JSON.stringify(inputs)).digest("hex");
}

/** Keeps a result on disk. `inputs` must hold everything that it depends on. */
export function cached<Result>(inputs: unknown, compute: () => Result): Result {
  const file = new URL(`${fingerprint(inputs)}.json`, FOLDER);
  if (existsSync(file)) return JSON.parse(readFileSync(file, "utf8"));

  // Written under another name first, so that a build that is stopped leaves no half a file.
  const draft = new URL(`${process.pid}.draft`, FOLDER);
  const result = compute();
  mkdirSync(FOLDER, { recursive: true });
  writeFileSync(draft, JSON.stringify(result));
  renameSync(draft, file);
  return result;
}
