import { readFileSync } from "node:fs";
import { sameHarmonics } from "@/core/tides/harmonics";
import { readPorts } from "@/features/ports/portQueries";
import { findCorrection } from "@/features/stations/corrections";
import { describeCorrection } from "@/features/stations/correctionText";
import { traceSource } from "@/features/stations/source";
import { takeCorrection } from "@/features/stations/stationActions";
import { restore } from "../../support/backups";
import { install } from "../../support/database";
import * as catalogue from "@/features/stations/catalogue";

// Stations that the first release's own code saved and exported.
const RELEASED = readFileSync("test/fixtures/version-1/stations.json", "utf8");

const review = (port) => findCorrection(port, traceSource(port, catalogue));

async function restoreReleased() {
  const { database } = await install({ isPro: true });
  await restore(database, RELEASED);
  const ports = await database.read(readPorts);
  return { database, ports, named: (name) => ports.find((port) => port.name === name) };
}

test.each([
  ["Brighton", "Hastings Pier"],
  ["Hastings Pier", "Teignmouth Pier"],
  ["Teignmouth Pier", "Brighton"],
  ["Port Isaac", "Severn Bridge"],
  ["West Bay Harbour", "Port Isaac"],
  ["Scarborough", "West Bay Harbour"],
  ["Severn Bridge", "Scarborough"],
  ["Castletownbere", "Castletownshend"],
])("a saved %s holds the tide of %s, and is offered its own", async (name, holder) => {
  const { named } = await restoreReleased();
  const { kind, station, corrected } = review(named(name));
  const offered = catalogue.findStation(corrected.stationId);

  expect([kind, station.name, offered.name]).toEqual(["misnamed", holder, name]);
  expect(corrected).toMatchObject({ name, lat: offered.lat, lon: offered.lon });
  expect(sameHarmonics(corrected, offered)).toBe(true);
});

test.each([
  ["Vancouver", /^Heights will read 0\.4\d m higher. The datum becomes chart datum.$/],
  ["Portsmouth", /Highs and lows move by about \d\d min/],
  ["Kingstow", /Its name becomes Kingstown/],
  ["Tsawwassen", /Its clock becomes America\/Vancouver/],
  ["Apia (Observatory)", /listed twice.*Its name becomes Apia.*m lower/],
])("a saved %s is told %s", async (name, change) => {
  const port = (await restoreReleased()).named(name);

  expect(describeCorrection(port, review(port), "m").detail).toMatch(change);
});

test("a withdrawn station is told so, and a sound one nothing", async () => {
  const { named } = await restoreReleased();

  expect(review(named("Solenzara")).kind).toBe("withdrawn");
  expect(review(named("Monterey"))).toBeUndefined();
});

test("taking every correction leaves none to take, and keeps each port's order and level", async () => {
  const { database, ports } = await restoreReleased();
  for (const corrected of ports.flatMap((port) => review(port)?.corrected ?? [])) {
    await takeCorrection(database, corrected, false);
  }

  const after = await database.read(readPorts);
  const kept = ({ id, level, createdAt }) => ({ id, level, createdAt });
  expect(after.filter((port) => review(port)?.corrected)).toEqual([]);
  expect(after.map(kept)).toEqual(ports.map(kept));
  expect(after.filter((port) => port.isBundled)).toEqual(ports.filter((port) => port.isBundled));
});
