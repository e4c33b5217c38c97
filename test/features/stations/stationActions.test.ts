import { Refusal } from "@/core/failures";
import { fieldsOf } from "@/features/ports/port";
import { addPort, editPort, PORTS_FULL } from "@/features/ports/portActions";
import { readActivePort, readPort, readPorts } from "@/features/ports/portQueries";
import { MAX_PORTS } from "@/features/pro/limits";
import { writeSettings } from "@/features/settings/settingsRow";
import { findStation } from "@/features/stations/catalogue";
import { adoptStation, takeCorrection } from "@/features/stations/stationActions";
import { install } from "../../support/database";
import { solarCove } from "../../support/samples";

const monterey = findStation("noaa/9413450");
const boston = findStation("noaa/8443970");

const losePro = (database) => database.write((sql) => writeSettings(sql, { isPro: false }));

test("using a station saves it once, at the top, and makes it active", async () => {
  const { database } = await install({ isPro: true });
  await Promise.all([adoptStation(database, monterey), adoptStation(database, monterey)]);

  const ports = await database.read(readPorts);
  expect(ports).toHaveLength(9);
  expect(ports[0]).toMatchObject({ ...fieldsOf(monterey), datum: "MLLW", isCalibrated: false });
  expect(await database.read(readActivePort)).toEqual(ports[0]);
});

test.each([
  ["renamed", { name: "Wharf 2" }, 9],
  ["calibrated", { z0: 1 }, 9],
  ["calibrated for another place", { name: "Carmel", z0: 1 }, 10],
])("a station whose port was %s leaves %j among %d ports", async (_, changes, count) => {
  const { database } = await install({ isPro: true });
  await addPort(database, { fields: { ...monterey, ...changes }, station: monterey });
  await adoptStation(database, monterey);

  const ports = await database.read(readPorts);
  expect(ports).toHaveLength(count);
  expect(await database.read(readActivePort)).toEqual(ports[0]);
});

test("a bundled port stands for its station only while their tides are the same", async () => {
  const { database, ports } = await install({ isPro: true });
  await adoptStation(database, boston);
  expect(await database.read(readActivePort)).toEqual(ports[1]);

  await adoptStation(database, { ...boston, z0: 2 });
  expect(await database.read(readActivePort)).toMatchObject({ z0: 2, isBundled: false });
});

test("without Pro, only a free port's station can be used", async () => {
  const { database } = await install({ isPro: true });
  await addPort(database, { fields: monterey, station: monterey });
  await losePro(database);

  await expect(adoptStation(database, monterey)).rejects.toThrow(Refusal);
  await adoptStation(database, boston);
  expect(await database.read(readActivePort)).toMatchObject({ name: "Boston" });
});

test("a full list refuses a new station, and still opens a saved one", async () => {
  const { database, ports } = await install({ isPro: true });
  for (let count = ports.length; count < MAX_PORTS; count++) {
    await addPort(database, { fields: solarCove });
  }

  await expect(adoptStation(database, monterey)).rejects.toThrow(PORTS_FULL);
  await adoptStation(database, boston);
  expect(await database.read(readActivePort)).toMatchObject({ name: "Boston" });
});

test("a station that can't be made active isn't saved either", async () => {
  const { database, sqlite, ports } = await install({ isPro: true });
  sqlite.failWhen = (statement) => statement.startsWith("UPDATE settings");

  await expect(adoptStation(database, monterey)).rejects.toThrow("disk I/O error");
  expect(await database.read(readPorts)).toEqual(ports);
});

test("a correction needs no Pro, and never lands on a port that has changed since", async () => {
  const { database, ports } = await install({ isPro: true });
  const [seen] = ports;
  const read = () => database.read((sql) => readPort(sql, seen.id));
  await editPort(database, seen.id, { fields: { ...fieldsOf(seen), name: "The Bay" } });
  await losePro(database);

  await expect(takeCorrection(database, { ...seen, z0: 2 }, false)).rejects.toThrow(Refusal);
  await takeCorrection(database, { ...(await read()), z0: 2 }, false);
  expect(await read()).toMatchObject({ name: "The Bay", z0: 2, isCalibrated: false });
});
