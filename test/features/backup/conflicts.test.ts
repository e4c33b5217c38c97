import { readFileSync } from "node:fs";
import { openDatabase } from "@/core/storage/database";
import { choose, isStranded, NO_CHOICES } from "@/features/backup/conflicts";
import { addNote, deleteNote, editNote } from "@/features/notes/noteActions";
import { seedOnce } from "@/features/ports/bundledPorts";
import { fieldsOf } from "@/features/ports/port";
import { editPort, resetPort } from "@/features/ports/portActions";
import { SEEDS } from "@/features/ports/seeds";
import { backupOf, bundledPort, exportText, FUTURE, preview, restore } from "../../support/backups";
import { notesOf, portNamed } from "../../support/contents";
import { createSqlite } from "../../support/database";
import { above } from "../../support/samples";
import { twoPhones } from "./twoPhones";

const wave = (amplitude) => ({ constituents: [{ name: "S2", amplitude, phaseDeg: 90 }] });
const below = (height) => ({ height, side: "below" });
const note = (text) => ({ text, forDate: null });

afterEach(() => jest.restoreAllMocks());

test("B recalibrates, and later A only sets a level: both get B's constants and A's level", async () => {
  const [a, b] = await twoPhones();
  await b.edit(wave(1.2));
  await a.setLevel(above(2.5));

  const [fromA, fromB] = [await a.export(), await b.export()];
  await restore(a.database, fromB);
  await restore(b.database, fromA);

  for (const phone of [a, b])
    expect(await phone.port()).toMatchObject({ ...wave(1.2), level: above(2.5) });
});

test("an old file brings a note back, but not the constants and level from before a refill", async () => {
  const [phone] = await twoPhones();
  const { database, id } = phone;
  const noteId = await addNote(database, id, note("Mooring 12"));
  await phone.setLevel(above(2.5));
  const old = await phone.export();
  await deleteNote(database, noteId);
  await editPort(database, id, { fields: fieldsOf(SEEDS[2]), station: SEEDS[2] });
  await phone.setLevel(below(1));
  const refilled = await phone.port();

  await restore(database, old);

  expect(await phone.port()).toEqual(refilled);
  expect(await notesOf(database, id)).toMatchObject([note("Mooring 12")]);
});

test("a backup undoes a chosen mistake and no other edit, and the other phone follows", async () => {
  const [a, b] = await twoPhones();
  const noteId = await addNote(a.database, a.id, note("Mooring 12"));
  await a.setLevel(above(2.5));
  const good = await a.export();
  await a.edit(wave(10));
  await a.setLevel(above(25));
  await editNote(a.database, noteId, note("Mooring 14"));
  await restore(b.database, await a.export());

  const { conflicts } = await preview(a.database, good);
  expect(conflicts.map(({ kind }) => kind)).toEqual(["port", "level", "note"]);
  // Both are brought back within one millisecond.
  jest.spyOn(Date, "now").mockReturnValue(Date.now());
  await restore(a.database, good, choose(NO_CHOICES, conflicts.slice(0, 2), "backup"));
  await restore(b.database, await a.export());

  for (const phone of [a, b]) {
    expect(await phone.port()).toMatchObject({ ...wave(1), level: above(2.5) });
    expect(await notesOf(phone.database, phone.id)).toMatchObject([note("Mooring 14")]);
  }
});

test("the phone's older copy stays when it is chosen", async () => {
  const [a, b] = await twoPhones();
  await b.edit(wave(10));
  const [before, backup] = [await a.port(), await b.export()];

  const { conflicts } = await preview(a.database, backup);
  await restore(a.database, backup, choose(NO_CHOICES, conflicts, "phone"));

  expect(await a.port()).toEqual(before);
});

describe("a level that was set for another Z0", () => {
  async function setUp() {
    const [a, b] = await twoPhones();
    await b.edit({ z0: 4 });
    await a.setLevel(below(2.5));
    const backup = await a.export();
    const [port, level] = (await preview(b.database, backup)).conflicts;
    return { phone: b, backup, port, level };
  }

  test("crosses only when it is chosen", async () => {
    const { phone, backup, level } = await setUp();
    await restore(phone.database, backup);
    expect(await phone.port()).toMatchObject({ z0: 4, level: null });

    await restore(phone.database, backup, choose(NO_CHOICES, [level], "backup"));
    expect(await phone.port()).toMatchObject({ z0: 4, level: below(2.5) });
  });

  test("comes with its own Z0 when that is chosen", async () => {
    const { phone, backup, port } = await setUp();
    await restore(phone.database, backup, choose(NO_CHOICES, [port], "backup"));
    expect(await phone.port()).toMatchObject({ z0: 2, level: below(2.5) });
  });

  test("needs asking about again when the choice of Z0 changes", async () => {
    const { port, level } = await setUp();
    const allBackup = choose(NO_CHOICES, [port, level], "backup");
    const stages = [NO_CHOICES, allBackup, choose(allBackup, [port], "phone")];
    expect(stages.map((choices) => isStranded(level, choices))).toEqual([true, false, true]);
  });
});

test("taking a new Z0 doesn't make a shared level look newer than one set since", async () => {
  const [a, b] = await twoPhones();
  await a.setLevel(above(2.5));
  await restore(b.database, await a.export());
  await b.edit({ z0: 4 });
  const recalibrated = await b.export();
  await b.setLevel(above(4.5));

  await restore(a.database, recalibrated);
  await restore(b.database, await a.export());

  expect((await b.port()).level).toEqual(above(4.5));
});

test("a removed level stays removed, and its removal reaches the other phone", async () => {
  const [a, b] = await twoPhones();
  await a.setLevel(above(2.5));
  await restore(b.database, await a.export());
  await a.setLevel(null);

  await restore(a.database, await b.export());
  await restore(b.database, await a.export());

  expect([(await a.port()).level, (await b.port()).level]).toEqual([null, null]);
});

describe("a bundled port", () => {
  const calibratedLongAgo = backupOf({
    ports: [bundledPort("seattle", { z0: 9, isCalibrated: true })],
  });

  test("that was never edited loses to an older calibration, either way", async () => {
    const [a, b] = await twoPhones("Seattle");
    await restore(a.database, calibratedLongAgo);
    await restore(a.database, await b.export());
    expect((await a.port()).z0).toBe(9);
  });

  test("that was reset stays so, since a reset is an edit", async () => {
    const [phone] = await twoPhones("Seattle");
    await restore(phone.database, calibratedLongAgo);
    await resetPort(phone.database, phone.id);
    await restore(phone.database, calibratedLongAgo);
    expect((await phone.port()).isCalibrated).toBe(false);
  });

  test.each([1.5, null])(
    "is still unedited if version 1 only set its level to %s: in a file",
    async (markHeight) => {
      const [phone] = await twoPhones("Seattle");
      await restore(phone.database, calibratedLongAgo);
      await restore(
        phone.database,
        backupOf({ ports: [bundledPort("seattle", { markHeight, updatedAt: FUTURE })] }),
      );
      expect((await phone.port()).z0).toBe(9);
    },
  );

  test.each([1.5, null])(
    "is still unedited if version 1 only set its level to %s: in a database",
    async (markHeight) => {
      const sqlite = await createSqlite(readFileSync("test/fixtures/version-1/ebbmark.sqlite"));
      sqlite.raw.run("UPDATE ports SET markHeight = ?, updatedAt = ? WHERE name = 'Seattle'", [
        markHeight,
        FUTURE,
      ]);
      const database = await openDatabase(sqlite.open, seedOnce);

      await restore(database, calibratedLongAgo);
      expect((await portNamed(database, "Seattle")).z0).toBe(9);
    },
  );
});

test("a version-1 file whose level moved its port's stamp gives its level, and overwrites no constants", async () => {
  const [a, b] = await twoPhones();
  await b.edit(wave(1.2));
  const backup = JSON.parse(await exportText(a.database));
  Object.assign(backup.ports[0], { markHeight: 2.5, markUpdatedAt: undefined, updatedAt: FUTURE });

  // The second time, both copies have the level.
  for (const file of [backup, backup]) {
    await restore(b.database, file);
    expect(await b.port()).toMatchObject({ ...wave(1.2), level: above(2.5) });
  }
});
