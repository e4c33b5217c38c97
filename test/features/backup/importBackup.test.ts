import { choose, NO_CHOICES } from "@/features/backup/conflicts";
import { addNote, editNote } from "@/features/notes/noteActions";
import { activatePort } from "@/features/ports/activePort";
import { addPort, movePortToTop } from "@/features/ports/portActions";
import { readActivePort, readPorts } from "@/features/ports/portQueries";
import { checkProAtLaunch, restorePro } from "@/features/pro/ownership";
import { readSettings } from "@/features/settings/settingsRow";
import {
  backupOf,
  bundledPort,
  customPort,
  exportText,
  FUTURE,
  noteFor,
  PAST,
  preview,
  restore,
} from "../../support/backups";
import { dump, notesOf, portNamed } from "../../support/contents";
import { install } from "../../support/database";
import { solarCove } from "../../support/samples";

describe("ports", () => {
  test("a bundled port matches by seedKey and keeps its id, and its notes follow it", async () => {
    const { database, ports } = await install();
    const renamed = bundledPort("boston", { name: "Home", seedKey: "Boston" });
    await restore(database, backupOf({ ports: [renamed], notes: [noteFor("boston")] }));

    expect(await database.read(readPorts)).toHaveLength(8);
    expect((await portNamed(database, "Home")).id).toBe(ports[1].id);
    expect(await notesOf(database, ports[1].id)).toEqual([noteFor(ports[1].id)]);
  });

  test("new ones go on top in their own order, and the app's ports and notes stay", async () => {
    const { database } = await install({ isPro: true });
    const ownId = await addPort(database, { fields: { ...solarCove, name: "Dover" } });
    await addNote(database, ownId, { text: "Mine", forDate: null });
    const ports = [customPort({ id: "last", sortOrder: 30 }), customPort({ id: "first" })];

    await restore(database, backupOf({ ports }));

    const customs = (await database.read(readPorts)).slice(0, 3);
    expect(customs.map(({ id }) => id)).toEqual(["first", "last", ownId]);
    expect(await notesOf(database, ownId)).toHaveLength(1);
  });

  test("a new phone takes the backup's order, and a phone in use keeps its own", async () => {
    const [old, fresh] = [await install({ isPro: true }), await install({ isPro: true })];
    const namesOn = async ({ database }) =>
      (await database.read(readPorts)).slice(0, 4).map(({ name }) => name);
    await addPort(old.database, { fields: solarCove });
    await movePortToTop(old.database, old.ports[6].id);
    const backup = await exportText(old.database);

    expect((await preview(fresh.database, backup)).changes).toEqual([
      "Order of ports: as in the backup",
    ]);
    await restore(fresh.database, backup);
    expect(await namesOn(fresh)).toEqual(["Tokyo", "Solar Cove", "San Francisco", "Boston"]);

    await movePortToTop(fresh.database, fresh.ports[1].id);
    await restore(fresh.database, backup);
    expect(await namesOn(fresh)).toEqual(["Boston", "Tokyo", "Solar Cove", "San Francisco"]);
  });

  test("one that this version doesn't bundle comes in once, as a custom port", async () => {
    const { database } = await install();
    const ports = [customPort({ isBundled: true, seedKey: "dover" })];
    const backup = backupOf({ ports, notes: [noteFor("dover")] });
    await restore(database, backup);
    await restore(database, backup);

    expect((await database.read(readPorts)).slice(8)).toMatchObject([
      { name: "Dover", isBundled: false, seedKey: null, sortOrder: 8 },
    ]);
    expect(await notesOf(database, "dover")).toHaveLength(1);
  });
});

describe("notes", () => {
  test.each([
    ["a newer one overwrites the app's", FUTURE, { text: "Theirs", forDate: "2027-01-18" }],
    ["an older one doesn't", "2019-01-01T00:00:00Z", { text: "Ours", forDate: null }],
    ["nor does one of the same age", PAST, { text: "Ours", forDate: null }],
  ])("%s", async (_, updatedAt, expected) => {
    const { database, ports } = await install();
    const only = (changes) => backupOf({ notes: [noteFor(ports[0].id, changes)] });
    await restore(database, only({ text: "Ours" }));
    await restore(database, only({ text: "Theirs", forDate: "2027-01-18", updatedAt }));

    expect(await notesOf(database, ports[0].id)).toMatchObject([expected]);
  });

  test("they stay when their port is overwritten", async () => {
    const { database, ports } = await install();
    await addNote(database, ports[1].id, { text: "Mine", forDate: null });
    await restore(database, backupOf({ ports: [bundledPort("boston", { name: "Home" })] }));

    expect(await notesOf(database, ports[1].id)).toMatchObject([{ text: "Mine" }]);
  });
});

describe("settings", () => {
  test("the unit comes from the backup, and the appearance if it has one", async () => {
    const { database } = await install({ appearance: "dark" });
    await restore(database, backupOf({ settings: { unit: "ft" } }));
    expect(await database.read(readSettings)).toMatchObject({ unit: "ft", appearance: "dark" });

    await restore(database, backupOf({ settings: { appearance: "red" } }));
    expect(await database.read(readSettings)).toMatchObject({ unit: "m", appearance: "red" });
  });

  test.each([
    ["boston", false, "Boston"],
    ["seattle", false, "San Francisco"],
    ["dover", false, "San Francisco"],
    ["seattle", true, "Seattle"],
    ["dover", true, "Dover"],
    ["gone", true, "San Francisco"],
    [null, true, "San Francisco"],
  ])("active port %s with Pro %s leaves %s active", async (activePortId, isPro, name) => {
    const { database } = await install({ isPro });
    const ports = [bundledPort("boston"), bundledPort("seattle"), customPort()];
    await restore(database, backupOf({ ports, settings: { activePortId } }));

    expect((await database.read(readActivePort)).name).toBe(name);
  });
});

test("no edit to a file grants Pro or unlocks a port, and ports wake when Pro is restored", async () => {
  const { database, ports } = await install();
  const moved = { sortOrder: 0, z0: 9, isCalibrated: true, updatedAt: FUTURE };
  const edited = [bundledPort("seattle", moved), customPort(moved)];
  await restore(
    database,
    backupOf({ ports: edited, settings: { isPro: true, proCheckedAt: PAST } }),
  );

  expect(await database.read(readSettings)).toMatchObject({ isPro: false, proCheckedAt: null });
  expect(await portNamed(database, "Seattle")).toMatchObject({ z0: 9 });
  await expect(activatePort(database, ports[2].id)).rejects.toThrow("needs Ebbmark Pro");
  await expect(activatePort(database, "dover")).rejects.toThrow("needs Ebbmark Pro");

  await restorePro(database, { restore: async () => "owned" });
  await activatePort(database, "dover");
  expect((await database.read(readActivePort)).name).toBe("Dover");
});

test("importing twice at once adds everything once", async () => {
  const { sqlite, database } = await install();
  const backup = backupOf({ ports: [customPort()], notes: [noteFor("dover")] });

  await Promise.all([restore(database, backup), restore(database, backup)]);

  expect([dump(sqlite).ports.length, dump(sqlite).notes.length]).toEqual([9, 1]);
});

test("an edit or a revocation since the preview is respected", async () => {
  const { database } = await install({ isPro: true });
  await restore(database, backupOf({ ports: [customPort()], notes: [noteFor("dover")] }));
  const notes = [noteFor("dover", { text: "Theirs", updatedAt: "2021-01-01T00:00:00Z" })];
  const backup = backupOf({ notes, settings: { activePortId: "dover" } });
  const choices = choose(NO_CHOICES, (await preview(database, backup)).conflicts, "backup");

  await editNote(database, "note", { text: "Just typed", forDate: null });
  await checkProAtLaunch(database, { isOwned: async () => false });
  await restore(database, backup, choices);

  expect(await notesOf(database, "dover")).toMatchObject([{ text: "Just typed" }]);
  expect((await database.read(readActivePort)).name).toBe("San Francisco");
});
