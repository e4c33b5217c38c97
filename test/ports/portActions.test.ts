import { addNote } from "@/notes/noteActions";
import { activatePort } from "@/ports/activePort";
import { seedOnce } from "@/ports/bundledPorts";
import { fieldsOf } from "@/ports/port";
import { addPort, deletePort, editPort, resetPort, setWaterLevel } from "@/ports/portActions";
import { countPortNotes, readActivePort } from "@/ports/portQueries";
import { SEEDS } from "@/ports/seeds";
import { readSettings } from "@/preferences/settingsRow";
import { openStore } from "@/storage/store";
import { dump, notesOf, portNamed } from "../support/contents";
import { install } from "../support/database";
import { solarCove } from "../support/samples";

const note = { text: "Mooring 12", forDate: null };

describe("seeding", () => {
  test("gives eight uncalibrated ports, the first one active, and no Pro", async () => {
    const { store, ports } = await install();

    expect(ports.map(fieldsOf)).toEqual(SEEDS.map(fieldsOf));
    expect(ports.filter((port) => port.isBundled && !port.isCalibrated)).toHaveLength(8);
    expect(await store.read(readSettings)).toMatchObject({
      activePortId: ports[0].id,
      isPro: false,
      disclaimerAcceptedAt: null,
      seededAt: expect.any(String),
    });
  });

  test("doesn't run again, so a relaunch adds no port and undoes no edit", async () => {
    const { database, store, ports } = await install({ isPro: true });
    await editPort(store, ports[0].id, { fields: solarCove });
    const before = dump(database);

    await openStore(database.open, seedOnce);

    expect(dump(database)).toEqual(before);
  });
});

describe("saving", () => {
  test("with no change leaves updatedAt alone, and a change moves it on", async () => {
    const { store, ports } = await install({ isPro: true });
    const [, boston] = ports;

    await editPort(store, boston.id, { fields: fieldsOf(boston) });
    expect(await portNamed(store, "Boston")).toEqual(boston);

    await editPort(store, boston.id, { fields: { ...fieldsOf(boston), lat: 42 } });
    expect((await portNamed(store, "Boston")).updatedAt > boston.updatedAt).toBe(true);
  });

  test("checks the fields itself, whatever a form let through", async () => {
    const { database, store, ports } = await install({ isPro: true });
    const before = dump(database);
    const fields = { ...solarCove, constituents: [{ name: "M2", amplitude: -1, phaseDeg: 0 }] };

    await expect(addPort(store, { fields })).rejects.toThrow("Amplitude must be 0 or more");
    await expect(editPort(store, ports[0].id, { fields })).rejects.toThrow("Amplitude must be");
    await expect(setWaterLevel(store, ports[0].id, NaN)).rejects.toThrow("must be a number");
    expect(dump(database)).toEqual(before);
  });

  test.each([
    ["keeps", false, 1.5],
    ["clears", true, null],
  ])("a new Z0 %s the water level, as the user chose", async (_, clearsLevel, markHeight) => {
    const { store } = await install({ isPro: true });
    const id = await addPort(store, { fields: solarCove });
    await setWaterLevel(store, id, 1.5);

    await editPort(store, id, { fields: { ...solarCove, z0: 3 }, clearsLevel });

    expect(await portNamed(store, "Solar Cove")).toMatchObject({ z0: 3, markHeight });
  });

  test("a water level needs no Pro, and calibrates nothing", async () => {
    const { store, ports } = await install();
    await setWaterLevel(store, ports[0].id, 0);
    expect(await store.read(readActivePort)).toMatchObject({ markHeight: 0, isCalibrated: false });
  });
});

test("a reset restores every seed field, and keeps the id, order, notes and water level", async () => {
  const { store, ports } = await install({ isPro: true });
  const [, boston] = ports;
  await addNote(store, boston.id, note);
  await setWaterLevel(store, boston.id, 1.5);
  await editPort(store, boston.id, { fields: solarCove, station: SEEDS[6] });

  await resetPort(store, boston.id);

  const kept = { markHeight: 1.5, updatedAt: expect.any(String) };
  expect(await portNamed(store, "Boston")).toEqual({ ...boston, ...kept });
  expect(await notesOf(store, boston.id)).toMatchObject([note]);
});

test("deleting the active port takes its constituents and three notes, and activates the first", async () => {
  const { database, store, ports } = await install({ isPro: true });
  await addNote(store, ports[0].id, note);
  const before = dump(database);
  const id = await addPort(store, { fields: solarCove });
  for (const text of ["One", "Two", "Three"]) await addNote(store, id, { ...note, text });
  await activatePort(store, id);
  expect(await store.read((sql) => countPortNotes(sql, id))).toBe(3);

  await deletePort(store, id);

  expect(dump(database)).toEqual(before);
});

test("deleting another port leaves the active one active", async () => {
  const { store, ports } = await install({ isPro: true });
  await activatePort(store, ports[4].id);
  await deletePort(store, await addPort(store, { fields: solarCove }));
  expect(await store.read(readActivePort)).toEqual(ports[4]);
});

test("a bundled port can't be deleted, a custom one reset, or a missing one saved", async () => {
  const { store, ports } = await install({ isPro: true });
  const id = await addPort(store, { fields: solarCove });

  await expect(deletePort(store, ports[0].id)).rejects.toThrow("can be reset, but not deleted");
  await expect(resetPort(store, id)).rejects.toThrow("Only a bundled port can be reset");
  await expect(editPort(store, "gone", { fields: solarCove })).rejects.toThrow("no longer exists");
});
