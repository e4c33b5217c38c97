import { readFileSync, statSync } from "node:fs";
import { join } from "node:path";
import { z } from "zod";
import { runExpo } from "./expoTools";

export const PLATFORMS = ["android", "ios"] as const;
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
const exportMetadata = z.object({ fileMetadata: z.record(z.string(), z.unknown()) });
const sourceMap = z.object({ sources: z.array(z.string()) });

// React Native's Linux build of hermesc is for x86-64 only.
const HAS_HERMES_COMPILER = process.platform !== "linux" || process.arch === "x64";

/** Exports the release entry twice, since the source map of bytecode leaves JSON modules out. */
export function exportBundle(root: string, platform: Platform, folder: string): Bundle {
  const plain = runExport(root, platform, join(folder, "plain"), [
    "--no-bytecode",
    "--source-maps",
  ]);
  const compiled = HAS_HERMES_COMPILER
    ? runExport(root, platform, join(folder, "compiled"), ["--source-maps"])
    : null;

  const { sources } = sourceMap.parse(readJson(`${plain.code}.map`));
  return {
    platform,
    bytecodeBytes: compiled && statSync(compiled.code).size,
    assetBytes: plain.assets.reduce((total, asset) => total + statSync(asset).size, 0),
    sources: sources.map((source) => source.replaceAll("\\", "/").replace(/^\//, "")),
  };
}

function runExport(root: string, platform: Platform, folder: string, options: string[]) {
  // Left to itself, the CLI writes its log into the project.
  const env = { LOG_EVENTS: `${folder}.log` };
  runExpo(root, ["export", ...options, `--platform=${platform}`, `--output-dir=${folder}`], env);

  const { fileMetadata } = exportMetadata.parse(readJson(join(folder, "metadata.json")));
  const { bundle, assets } = exportedFiles.parse(fileMetadata[platform]);
  return { code: join(folder, bundle), assets: assets.map(({ path }) => join(folder, path)) };
}

function readJson(path: string): unknown {
  return JSON.parse(readFileSync(path, "utf8"));
}
