import { readdirSync } from "node:fs";
import { join } from "node:path";

/** The files at any depth whose names match, without those of nested packages. */
export function findFiles(folder: string, name: RegExp): string[] {
  return readdirSync(folder, { withFileTypes: true }).flatMap((entry) => {
    const path = join(folder, entry.name);
    if (!entry.isDirectory()) return name.test(entry.name) ? [path] : [];
    return entry.name === "node_modules" ? [] : findFiles(path, name);
  });
}
