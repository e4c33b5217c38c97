import { readFileSync } from "node:fs";
import { addNote } from "@/notes/noteActions";
import { seedOnce } from "@/ports/bundledPorts";
import { readSettings } from "@/preferences/settingsRow";
import { openStore } from "@/storage/store";
import { Refusal } from "@/text/Refusal";
import { exportText, restore } from "../support/backups";
import { dump, notesOf, portNamed, userData } from "../support/contents";
import { createDatabase, install } from "../support/database";

const backupText = readFileSync("test/fixtures/version-1/backup.json", "utf8");

async function openVersion1() {
  const database = await createDatabase(readFileSync("test/fixtures/version-1/ebbmark.sqlite"));
  return { database, store: await openStore(database.open, seedOnce) };
}

describe("a version-1 database", () => {
  test("opens with every port, note and setting", async () => {
    const { store } = await openVersion1();
    const { ports, notes, settings } = JSON.parse(backupText);

    expect([ports.length, notes.length]).toEqual([9, 3]);
    expect(JSON.parse(await exportText(store))).toMatchObject({ ports, notes, settings });
    expect(await store.read(readSettings)).toMatchObject({
      isPro: true,
      disclaimerAcceptedAt: "2027-01-07T12:00:00.000Z",
    });
  });

  test("ends up with a fresh install's schema, and takes new data", async () => {
    const { database, store } = await openVersion1();
    const { version, schema } = dump((await install()).database);
    expect(dump(database)).toMatchObject({ version, schema });

    const cove = await portNamed(store, "Solar Cove");
    await addNote(store, cove.id, { text: "Still here", forDate: null });
    expect(await notesOf(store, cove.id)).toHaveLength(3);
  });
});

test("a version-1 backup restores all that its database held", async () => {
  const { store } = await install({ isPro: true });
  await restore(store, backupText);

  expect(await userData(store)).toEqual(await userData((await openVersion1()).store));
  expect(await portNamed(store, "Boston")).toMatchObject({ z0: 1.75, isCalibrated: true });
});

test("a database from a later version is refused, closed and left untouched", async () => {
  const { database } = await install();
  database.raw.exec(`PRAGMA user_version = ${dump(database).version + 1}`);
  const bytes = Buffer.from(database.raw.export());
  const close = jest.spyOn(await database.open(), "closeAsync");

  const opening = openStore(database.open, seedOnce);

  await expect(opening).rejects.toThrow(Refusal);
  await expect(opening).rejects.toThrow("newer version of Ebbmark");
  expect(close).toHaveBeenCalledTimes(1);
  expect(bytes.equals(database.raw.export())).toBe(true);
});
