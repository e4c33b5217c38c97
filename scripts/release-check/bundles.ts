import { readFileSync, statSync } from "node:fs";
import { join } from "node:path";
import { z } from "zod";

import { runExpo } from "./expoTools";

const PLATFORMS = ["android", "ios"] as const;
type Platform = (typeof PLATFORMS)[number];

export type Bundle = {
  platform: Platform;
  /** Null where bytecode can't be compiled. */
  bytecodeBytes: number | null;
  assetBytes: number;
  /** Every module and asset in it, by its path from the project's root. */
  sources: string[];
};

const exportedFiles = z.object({
  bundle: z.string(),
  assets: z.array(z.object({ path: z.string() })),
});
const exportMetadata = z.object({ fileMetadata: z.record(z.enum(PLATFORMS), exportedFiles) });
const sourceMap = z.object({ sources: z.array(z.string()) });

// React Native's Linux build of hermesc is for x86-64 only.
const HAS_HERMES_COMPILER = process.platform !== "linux" || process.arch === "x64";

/** Exports the release entry twice, since the source map of bytecode leaves JSON modules out. */
export function exportBundles(root: string, scratch: string): Bundle[] {
  const plain = join(scratch, "plain");
  const compiled = join(scratch, "compiled");
  exportInto(root, plain, ["--no-bytecode", "--source-maps"]);
  if (HAS_HERMES_COMPILER) exportInto(root, compiled, []);

  return PLATFORMS.map((platform) => {
    const { code, assets } = listExport(plain, platform);
    const { sources } = sourceMap.parse(readJson(`${code}.map`));
    return {
      platform,
      bytecodeBytes: HAS_HERMES_COMPILER
        ? statSync(listExport(compiled, platform).code).size
        : null,
      assetBytes: assets.reduce((total, asset) => total + statSync(asset).size, 0),
      sources: sources.map((source) => source.replaceAll("\\", "/").replace(/^\//, "")),
    };
  });
}

function exportInto(root: string, folder: string, options: string[]) {
  const platforms = PLATFORMS.map((platform) => `--platform=${platform}`);
  // Left to itself, the CLI writes its log into the project.
  const env = { LOG_EVENTS: `${folder}.log` };
  runExpo(root, ["export", ...options, ...platforms, `--output-dir=${folder}`], env);
}

function listExport(folder: string, platform: Platform) {
  const { fileMetadata } = exportMetadata.parse(readJson(join(folder, "metadata.json")));
  const { bundle, assets } = fileMetadata[platform];
  return { code: join(folder, bundle), assets: assets.map(({ path }) => join(folder, path)) };
}

function readJson(path: string): unknown {
  return JSON.parse(readFileSync(path, "utf8"));
}
