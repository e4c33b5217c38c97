import { writeFileSync } from "node:fs";
import { buildCredits, buildSeeds } from "./seeds.mjs";

const GENERATED = "By `npm run build:stations`. Do not edit.";

function writeGenerated(path: string, contents: object) {
  const text = `${JSON.stringify({ generated: GENERATED, ...contents }, null, 1)}\n`;
  writeFileSync(new URL(`../../${path}`, import.meta.url), text);
  console.log(`${path}: ${Math.ceil(Buffer.byteLength(text) / 1000)} KB`);
}

writeGenerated("src/ports/seeds.generated.json", { credits: buildCredits(), seeds: buildSeeds() });
