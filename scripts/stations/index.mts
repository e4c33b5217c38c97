import { readFileSync, writeFileSync } from "node:fs";
import { allStations } from "@neaps/tide-database";
import { readCities } from "../places/sources";
import { writeGenerated } from "../support/writeGenerated";
import { buildCatalogue } from "./catalogue";
import { DECISIONS } from "./decisions";
import { writeLedger, type LedgerLine } from "./history";
import { writeRows } from "./rows";
import { buildSeeds, isBundled } from "./seeds";
import { deriveTide } from "./tide";

const SCRIPT = "build:stations";
const LEDGER = new URL("ledger.generated.json", import.meta.url);

const ledger: LedgerLine[] = JSON.parse(readFileSync(LEDGER, "utf8"));
const { stations, leftOut, retired, former, problems } = buildCatalogue({
  gauges: allStations,
  towns: readCities().map(({ name, lat, lon, country }) => ({
    name,
    lat,
    lon,
    countryCode: country,
  })),
  decisions: DECISIONS,
  ledger,
  tideOf: (gauge) => deriveTide(gauge, { asPublished: isBundled(gauge) }),
});

if (problems.length > 0) {
  console.error(
    `${problems.join("\n")}\n\nNothing was written. docs/stations.md says how to settle these.`,
  );
  process.exit(1);
}

writeGenerated(SCRIPT, "src/features/ports/seeds.generated.json", { seeds: buildSeeds(stations) });
writeGenerated(SCRIPT, "src/features/stations/catalogue.generated.json", {
  ...writeRows(stations),
  retired: Object.fromEntries(retired),
  former: Object.fromEntries(former),
});
writeFileSync(LEDGER, writeLedger(ledger, stations));

const counts: Record<string, number> = {};
const outcomes = [
  ...stations.map(({ stationId, quality }) => `${stationId.split("/")[0]}, ${quality.method}`),
  ...[...leftOut.values()].map(({ kind }) => `not listed, ${kind}`),
];
for (const outcome of outcomes.sort()) counts[outcome] = (counts[outcome] ?? 0) + 1;
console.table(counts);
