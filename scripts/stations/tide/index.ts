import { fileURLToPath } from "node:url";
import type { Station as Gauge } from "@neaps/tide-database";
import { buildSync } from "esbuild";
import { devDependencies } from "../../../package.json";
import { cached, fingerprint } from "./cache";
import { computeTide, type StationTide } from "./computeTide";

// Every rule in one text, so that a change to any of them works each tide out afresh.
const { outputFiles } = buildSync({
  entryPoints: [fileURLToPath(new URL("computeTide.ts", import.meta.url))],
  bundle: true,
  minifyWhitespace: true,
  format: "esm",
  packages: "external",
  external: ["*/package.json"],
  write: false,
});
const RULES = fingerprint([
  outputFiles[0]!.text,
  devDependencies["@neaps/tide-database"],
  devDependencies["@neaps/tide-predictor"],
]);

/**
 * A gauge's Z0, ten constants and datum, and how good they are. `asPublished` keeps the
 * database's own constants and datum. A gauge that can't be shipped is refused, with the reason.
 */
export function deriveTide(gauge: Gauge, { asPublished = false } = {}): StationTide {
  return cached([RULES, gauge, asPublished], () => computeTide(gauge, asPublished));
}
