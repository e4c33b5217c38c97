import { importBackup, previewImport } from "@/features/backup/importBackup";
import { readBackup } from "@/features/backup/readBackup";
import { addNote, editNote } from "@/features/notes/noteActions";
import { activatePort } from "@/features/ports/activePort";
import { addPort } from "@/features/ports/portActions";
import { readActivePort, readPorts } from "@/features/ports/portQueries";
import { checkProAtLaunch, restorePro } from "@/features/pro/ownership";
import { readSettings } from "@/features/settings/settingsRow";
import {
  backupOf,
  bundledPort,
  customPort,
  fileOf,
  FUTURE,
  noteFor,
  PAST,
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

  test("new ones append in their own order, and the app's ports and notes stay", async () => {
    const { database } = await install({ isPro: true });
    const ownId = await addPort(database, { fields: { ...solarCove, name: "Dover" } });
    await addNote(database, ownId, { text: "Mine", forDate: null });
    const ports = [customPort({ id: "last", sortOrder: 30 }), customPort({ id: "first" })];

    await restore(database, backupOf({ ports }));

    const customs = (await database.read(readPorts)).slice(8);
    expect(customs.map(({ id }) => id)).toEqual([ownId, "first", "last"]);
    expect(await notesOf(database, ownId)).toHaveLength(1);
  });

  test("one that this version doesn't bundle comes in once, as a custom port", async () => {
    const { database } = await install();
    const ports = [customPort({ isBundled: true, seedKey: "dover", sortOrder: 0 })];
    const backup = backupOf({ ports, notes: [noteFor("dover")] });
    const { notices } = await restore(database, backup);
    await restore(database, backup);

    expect(notices).toContain("Dover matches no bundled port, so it counts as a custom port.");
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
  expect(await portNamed(database, "Seattle")).toMatchObject({ z0: 9, sortOrder: 2 });
  await expect(activatePort(database, ports[2].id)).rejects.toThrow("needs Ebbmark Pro");
  await expect(activatePort(database, "dover")).rejects.toThrow("needs Ebbmark Pro");

  await restorePro(database, { restore: async () => "owned" });
  await activatePort(database, "dover");
  expect((await database.read(readActivePort)).name).toBe("Dover");
});

test("importing twice at once adds everything once", async () => {
  const { sqlite, database } = await install();
  const backup = backupOf({ ports: [customPort()], notes: [noteFor("dover")] });

  const [, second] = await Promise.all([restore(database, backup), restore(database, backup)]);

  expect(second).toEqual({ additions: [], overwrites: [], notices: [] });
  expect([dump(sqlite).ports.length, dump(sqlite).notes.length]).toEqual([9, 1]);
});

test("an edit or a revocation since the preview is respected", async () => {
  const { database } = await install({ isPro: true });
  await restore(database, backupOf({ ports: [customPort()], notes: [noteFor("dover")] }));
  const notes = [noteFor("dover", { text: "Theirs", updatedAt: "2021-01-01T00:00:00Z" })];
  const backup = await readBackup(fileOf(backupOf({ notes, settings: { activePortId: "dover" } })));
  expect((await previewImport(database, backup)).overwrites).toHaveLength(2);

  await editNote(database, "note", { text: "Just typed", forDate: null });
  await checkProAtLaunch(database, { isOwned: async () => false });

  expect((await importBackup(database, backup)).overwrites).toEqual([]);
  expect(await notesOf(database, "dover")).toMatchObject([{ text: "Just typed" }]);
});
