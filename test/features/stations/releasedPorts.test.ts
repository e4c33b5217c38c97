import { readFileSync } from "node:fs";
import { sameHarmonics } from "@/core/tides/harmonics";
import { readPorts } from "@/features/ports/portQueries";
import { findCorrection } from "@/features/stations/corrections";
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
])("a saved %s holds the tide of %s, and is offered its own", async (name, holder) => {
  const { named } = await restoreReleased();
  const { kind, station, corrected } = review(named(name));
  const offered = catalogue.findStation(corrected.stationId);

  expect([kind, station.name, offered.name]).toEqual(["misnamed", holder, name]);
  expect(corrected).toMatchObject({ name, lat: offered.lat, lon: offered.lon });
  expect(sameHarmonics(corrected, offered)).toBe(true);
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
