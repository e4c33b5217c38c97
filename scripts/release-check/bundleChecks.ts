import { readFileSync } from "node:fs";
import type { Bundle } from "./bundles";
import { faultUnless, type Check } from "./check";
import { findFiles } from "./files";

const RELEASE_ENTRY = "index.tsx";
const UNRELEASED_SOURCE = /^(dev|test|e2e)\//;
const MAX_BYTECODE_BYTES = 6_000_000;

// Matches both an import of one weight and the path of a file in it.
const INTER_WEIGHT = /(?<=@expo-google-fonts\/inter\/)\d{3}\w+/g;

const interWeightsIn = (texts: string[]) => [...new Set(texts.join("\n").match(INTER_WEIGHT))];
const megabytes = (bytes: number) => `${(bytes / 1_000_000).toFixed(2)} MB`;

export function importedInterWeights(folder: string): string[] {
  return interWeightsIn(findFiles(folder, /\.tsx?$/).map((path) => readFileSync(path, "utf8")));
}

export function checkBundle(bundle: Bundle, importedWeights: string[]): Check[] {
  const { platform, sources, bytecodeBytes } = bundle;
  const contents = {
    promise: `The ${platform} bundle holds nothing from dev/, test/ or e2e/`,
    faults: [
      // Also fails if source maps come to write paths another way, which would hide a stand-in.
      ...faultUnless(sources.includes(RELEASE_ENTRY), `its source map lacks ${RELEASE_ENTRY}`),
      ...sources.filter((path) => UNRELEASED_SOURCE.test(path)).map((path) => `it holds ${path}`),
    ],
  };
  const fonts = {
    promise: `The ${platform} bundle ships only the Inter weights that src/ imports`,
    faults: interWeightsIn(sources)
      .filter((weight) => !importedWeights.includes(weight))
      .map((weight) => `it ships ${weight}`),
  };
  if (bytecodeBytes === null) return [contents, fonts];

  const size = {
    promise: `The ${platform} bytecode is at most ${megabytes(MAX_BYTECODE_BYTES)}`,
    faults: faultUnless(bytecodeBytes <= MAX_BYTECODE_BYTES, `it is ${megabytes(bytecodeBytes)}`),
  };
  return [contents, fonts, size];
}

export function describeSize({ platform, bytecodeBytes, assetBytes }: Bundle): string {
  const code =
    bytecodeBytes !== null
      ? `${megabytes(bytecodeBytes)} of bytecode`
      : "bytecode size skipped, as hermesc doesn't run on Arm Linux";
  return `${platform}: ${code}; ${megabytes(assetBytes)} of assets`;
}
