import { openDatabase } from "@/core/storage/database";
import { addNote } from "@/features/notes/noteActions";
import { activatePort } from "@/features/ports/activePort";
import { seedOnce } from "@/features/ports/bundledPorts";
import { fieldsOf } from "@/features/ports/port";
import {
  addPort,
  deletePort,
  editPort,
  movePortToTop,
  resetPort,
  setWaterLevel,
} from "@/features/ports/portActions";
import { countPortNotes, readActivePort, readPorts } from "@/features/ports/portQueries";
import { SEEDS } from "@/features/ports/seeds";
import { readSettings } from "@/features/settings/settingsRow";
import { dump, notesOf, portNamed } from "../../support/contents";
import { install } from "../../support/database";
import { above, solarCove } from "../../support/samples";

const note = { text: "Mooring 12", forDate: null };

describe("seeding", () => {
  test("gives eight uncalibrated ports, the first one active, and no Pro", async () => {
    const { database, ports } = await install();

    expect(ports.map(fieldsOf)).toEqual(SEEDS.map(fieldsOf));
    expect(ports.filter((port) => port.isBundled && !port.isCalibrated)).toHaveLength(8);
    expect(await database.read(readSettings)).toMatchObject({
      activePortId: ports[0].id,
      isPro: false,
      disclaimerAcceptedAt: null,
      seededAt: expect.any(String),
    });
  });

  test("doesn't run again, so a relaunch adds no port and undoes no edit", async () => {
    const { sqlite, database, ports } = await install({ isPro: true });
    await editPort(database, ports[0].id, { fields: solarCove });
    const before = dump(sqlite);

    await openDatabase(sqlite.open, seedOnce);

    expect(dump(sqlite)).toEqual(before);
  });
});

describe("saving", () => {
  test("with no change leaves updatedAt alone, and a change moves it on", async () => {
    const { database, ports } = await install({ isPro: true });
    const [, boston] = ports;

    await editPort(database, boston.id, { fields: fieldsOf(boston) });
    expect(await portNamed(database, "Boston")).toEqual(boston);

    await editPort(database, boston.id, { fields: { ...fieldsOf(boston), lat: 42 } });
    expect((await portNamed(database, "Boston")).updatedAt > boston.updatedAt).toBe(true);
  });

  test("checks the fields itself, whatever a form let through", async () => {
    const { sqlite, database, ports } = await install({ isPro: true });
    const before = dump(sqlite);
    const fields = { ...solarCove, constituents: [{ name: "M2", amplitude: -1, phaseDeg: 0 }] };

    await expect(addPort(database, { fields })).rejects.toThrow("Amplitude must be 0 or more");
    await expect(editPort(database, ports[0].id, { fields })).rejects.toThrow("Amplitude must be");
    await expect(setWaterLevel(database, ports[0].id, above(NaN))).rejects.toThrow(
      "must be a number",
    );
    expect(dump(sqlite)).toEqual(before);
  });

  test.each([
    ["keeps", false, above(1.5)],
    ["clears", true, null],
  ])("a new Z0 %s the water level, as the user chose", async (_, clearsLevel, level) => {
    const { database } = await install({ isPro: true });
    const id = await addPort(database, { fields: solarCove });
    await setWaterLevel(database, id, above(1.5));

    await editPort(database, id, { fields: { ...solarCove, z0: 3 }, clearsLevel });

    expect(await portNamed(database, "Solar Cove")).toMatchObject({ z0: 3, level });
  });

  test("a level and the rest of its port are stamped apart", async () => {
    const { database, ports } = await install({ isPro: true });
    await setWaterLevel(database, ports[0].id, { height: 1, side: "below" });
    const levelled = await database.read(readActivePort);
    await editPort(database, ports[0].id, { fields: solarCove });
    const edited = await database.read(readActivePort);

    expect(levelled).toMatchObject({
      updatedAt: ports[0].updatedAt,
      levelUpdatedAt: expect.any(String),
    });
    expect(edited).toMatchObject({
      level: { height: 1, side: "below" },
      levelUpdatedAt: levelled.levelUpdatedAt,
    });
    expect(edited.updatedAt > levelled.updatedAt).toBe(true);
  });

  test("a water level needs no Pro, and calibrates nothing", async () => {
    const { database, ports } = await install();
    await setWaterLevel(database, ports[0].id, above(0));
    expect(await database.read(readActivePort)).toMatchObject({
      level: above(0),
      isCalibrated: false,
    });
  });
});

describe("the list's order", () => {
  const namesIn = async (database) => (await database.read(readPorts)).map(({ name }) => name);
  const bundled = SEEDS.map(({ name }) => name);

  test("starts with the newest custom port", async () => {
    const { database } = await install({ isPro: true });
    await addPort(database, { fields: solarCove });
    await addPort(database, { fields: { ...solarCove, name: "Newer Cove" } });

    expect(await namesIn(database)).toEqual(["Newer Cove", "Solar Cove", ...bundled]);
  });

  test("lets any port move to the top, and changes nothing else about it", async () => {
    const { database, ports } = await install({ isPro: true });
    const last = ports.at(-1);
    await addPort(database, { fields: solarCove });

    await movePortToTop(database, last.id);

    expect(await namesIn(database)).toEqual([last.name, "Solar Cove", ...bundled.slice(0, -1)]);
    expect(await portNamed(database, last.name)).toEqual({ ...last, sortOrder: -2 });
  });

  test("can't be changed without Pro", async () => {
    const { database, ports } = await install();
    await expect(movePortToTop(database, ports[1].id)).rejects.toThrow("needs Ebbmark Pro");
  });
});

test("a reset restores every seed field, and keeps the id, order, notes and water level", async () => {
  const { database, ports } = await install({ isPro: true });
  const [, boston] = ports;
  await addNote(database, boston.id, note);
  await setWaterLevel(database, boston.id, above(1.5));
  await editPort(database, boston.id, { fields: solarCove, station: SEEDS[6] });

  await resetPort(database, boston.id);

  const kept = {
    level: above(1.5),
    levelUpdatedAt: expect.any(String),
    updatedAt: expect.any(String),
  };
  expect(await portNamed(database, "Boston")).toEqual({ ...boston, ...kept });
  expect(await notesOf(database, boston.id)).toMatchObject([note]);
});

test("deleting the active port takes its constituents and three notes, and activates the first", async () => {
  const { sqlite, database, ports } = await install({ isPro: true });
  await addNote(database, ports[0].id, note);
  const before = dump(sqlite);
  const id = await addPort(database, { fields: solarCove });
  for (const text of ["One", "Two", "Three"]) await addNote(database, id, { ...note, text });
  await activatePort(database, id);
  expect(await database.read((sql) => countPortNotes(sql, id))).toBe(3);

  await deletePort(database, id);

  expect(dump(sqlite)).toEqual(before);
});

test("deleting another port leaves the active one active", async () => {
  const { database, ports } = await install({ isPro: true });
  await activatePort(database, ports[4].id);
  await deletePort(database, await addPort(database, { fields: solarCove }));
  expect(await database.read(readActivePort)).toEqual(ports[4]);
});

test("a bundled port can't be deleted, a custom one reset, or a missing one saved", async () => {
  const { database, ports } = await install({ isPro: true });
  const id = await addPort(database, { fields: solarCove });

  await expect(deletePort(database, ports[0].id)).rejects.toThrow("can be reset, but not deleted");
  await expect(resetPort(database, id)).rejects.toThrow("Only a bundled port can be reset");
  await expect(editPort(database, "gone", { fields: solarCove })).rejects.toThrow(
    "no longer exists",
  );
});
