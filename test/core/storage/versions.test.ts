import { readFileSync } from "node:fs";
import { Refusal } from "@/core/failures";
import { openDatabase } from "@/core/storage/database";
import { addNote } from "@/features/notes/noteActions";
import { seedOnce } from "@/features/ports/bundledPorts";
import { readSettings } from "@/features/settings/settingsRow";
import { exportText, restore } from "../../support/backups";
import { dump, notesOf, portNamed, userData } from "../../support/contents";
import { createSqlite, install } from "../../support/database";
import { above } from "../../support/samples";

describe.each([1, 2])("version %d", (saved) => {
  const folder = `test/fixtures/version-${saved}`;
  const backupText = readFileSync(`${folder}/backup.json`, "utf8");

  async function openSaved() {
    const sqlite = await createSqlite(readFileSync(`${folder}/ebbmark.sqlite`));
    return { sqlite, database: await openDatabase(sqlite.open, seedOnce) };
  }

  describe("its database", () => {
    test("opens with every port, note and setting", async () => {
      const { database } = await openSaved();
      const { ports, notes, settings } = JSON.parse(backupText);

      expect([ports.length, notes.length]).toEqual([9, 3]);
      expect(JSON.parse(await exportText(database))).toMatchObject({ ports, notes, settings });
      expect(await database.read(readSettings)).toMatchObject({
        isPro: true,
        disclaimerAcceptedAt: "2027-01-07T12:00:00.000Z",
      });
    });

    test("ends up with a fresh install's schema, and takes new data", async () => {
      const { sqlite, database } = await openSaved();
      const { version, schema } = dump((await install()).sqlite);
      expect(dump(sqlite)).toMatchObject({ version, schema });

      const cove = await portNamed(database, "Solar Cove");
      expect(cove).toMatchObject({ level: above(2.5), levelUpdatedAt: cove.updatedAt });
      await addNote(database, cove.id, { text: "Still here", forDate: null });
      expect(await notesOf(database, cove.id)).toHaveLength(3);
    });
  });

  test("its backup restores all that its database held", async () => {
    const { database } = await install({ isPro: true });
    await restore(database, backupText);

    expect(await userData(database)).toEqual(await userData((await openSaved()).database));
    expect(await portNamed(database, "Boston")).toMatchObject({ z0: 1.75, isCalibrated: true });
  });
});

test("a database from a later version is refused, closed and left untouched", async () => {
  const { sqlite } = await install();
  sqlite.raw.exec(`PRAGMA user_version = ${dump(sqlite).version + 1}`);
  const bytes = Buffer.from(sqlite.raw.export());
  const close = jest.spyOn(await sqlite.open(), "closeAsync");

  const opening = openDatabase(sqlite.open, seedOnce);

  await expect(opening).rejects.toThrow(Refusal);
  await expect(opening).rejects.toThrow("newer version of Ebbmark");
  expect(close).toHaveBeenCalledTimes(1);
  expect(bytes.equals(sqlite.raw.export())).toBe(true);
});
