import { writeFileSync } from "node:fs";
import { allStations } from "@neaps/tide-database";
import { buildCatalogue } from "./catalogue";
import { isUsable } from "./gauges";
import { buildSeeds } from "./seeds";
import { buildZones } from "./zones";

const GENERATED = "By `npm run build:stations`. Do not edit.";

function writeGenerated(path: string, contents: object) {
  const text = `${JSON.stringify({ generated: GENERATED, ...contents }, null, 1)}\n`;
  writeFileSync(new URL(`../../${path}`, import.meta.url), text);
  console.log(`${path}: ${Math.ceil(Buffer.byteLength(text) / 1000)} KB`);
}

const gauges = allStations.filter(isUsable);

writeGenerated("src/features/ports/seeds.generated.json", {
  seeds: buildSeeds(gauges),
});
writeGenerated("src/features/stations/catalogue.generated.json", buildCatalogue(gauges));
writeGenerated("src/features/search/zones.generated.json", { zones: buildZones() });
