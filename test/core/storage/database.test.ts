import { addNote } from "@/features/notes/noteActions";
import { readAllNotes } from "@/features/notes/noteQueries";
import { addPort, deletePort } from "@/features/ports/portActions";
import { chooseUnit, readSettings, writeSettings } from "@/features/settings/settingsRow";
import { dump, notesOf } from "../../support/contents";
import { install } from "../../support/database";
import { solarCove } from "../../support/samples";

const readUnit = async (sql) => (await readSettings(sql)).unit;
const statusesOf = async (calls) => (await Promise.allSettled(calls)).map(({ status }) => status);

describe("overlapping writes", () => {
  test("land in the order that they were made, and one that fails takes no other with it", async () => {
    const { database, ports } = await install();
    const add = (text) => addNote(database, ports[0].id, { text, forDate: null });

    const statuses = await statusesOf([
      add("First"),
      database.write(async (sql) => {
        await sql.runAsync("DELETE FROM notes", []);
        await new Promise(setImmediate);
        throw new Error("Stopped half-way");
      }),
      add("Second"),
    ]);

    expect(statuses).toEqual(["fulfilled", "rejected", "fulfilled"]);
    expect(await notesOf(database, ports[0].id)).toMatchObject([
      { text: "Second" },
      { text: "First" },
    ]);
  });

  test("can't give a note to a port that is being deleted, or delete it twice", async () => {
    const { sqlite, database } = await install({ isPro: true });
    const id = await addPort(database, { fields: solarCove });

    const statuses = await statusesOf([
      deletePort(database, id),
      addNote(database, id, { text: "Too late", forDate: null }),
      deletePort(database, id),
    ]);

    expect(statuses).toEqual(["fulfilled", "rejected", "rejected"]);
    expect(dump(sqlite).notes).toEqual([]);
  });

  test("never show a read what is later rolled back", async () => {
    const { database } = await install();
    let reading;

    const writing = database.write(async (sql) => {
      await writeSettings(sql, { unit: "ft" });
      reading = database.read(readUnit);
      await new Promise(setImmediate);
      throw new Error("Stopped half-way");
    });

    await expect(writing).rejects.toThrow("Stopped half-way");
    expect(await reading).toBe("m");
  });
});

describe("a watcher", () => {
  test("hears of each saved write, but of no failed one, until it stops", async () => {
    const { sqlite, database } = await install();
    const heard = [];
    const stop = database.watch(readUnit, ({ data }) => heard.push(data));

    await chooseUnit(database, "ft");
    sqlite.failWhen = (statement) => statement === "COMMIT";
    await expect(chooseUnit(database, "m")).rejects.toThrow("disk I/O error");
    sqlite.failWhen = null;
    stop();
    await chooseUnit(database, "m");

    expect(heard).toEqual(["m", "ft"]);
  });

  test("whose query fails is told, and the write still counts as saved", async () => {
    const { sqlite, database } = await install();
    const listener = jest.fn();
    database.watch(readAllNotes, listener);
    sqlite.failWhen = (statement) => statement.includes("FROM notes");

    await chooseUnit(database, "ft");

    expect(listener).toHaveBeenLastCalledWith({ status: "failed", error: expect.any(Error) });
    expect(await database.read(readUnit)).toBe("ft");
  });
});
