import { addNote } from "@/notes/noteActions";
import { readNoteIds } from "@/notes/noteQueries";
import { addPort, deletePort } from "@/ports/portActions";
import { chooseUnit, readSettings, writeSettings } from "@/preferences/settingsRow";
import { dump, notesOf } from "../support/contents";
import { install } from "../support/database";
import { solarCove } from "../support/samples";

const readUnit = async (sql) => (await readSettings(sql)).unit;
const statusesOf = async (calls) => (await Promise.allSettled(calls)).map(({ status }) => status);

describe("overlapping writes", () => {
  test("land in the order that they were made, and one that fails takes no other with it", async () => {
    const { store, ports } = await install();
    const add = (text) => addNote(store, ports[0].id, { text, forDate: null });

    const statuses = await statusesOf([
      add("First"),
      store.write(async (sql) => {
        await sql.runAsync("DELETE FROM notes", []);
        await new Promise(setImmediate);
        throw new Error("Stopped half-way");
      }),
      add("Second"),
    ]);

    expect(statuses).toEqual(["fulfilled", "rejected", "fulfilled"]);
    expect(await notesOf(store, ports[0].id)).toMatchObject([
      { text: "Second" },
      { text: "First" },
    ]);
  });

  test("can't give a note to a port that is being deleted, or delete it twice", async () => {
    const { database, store } = await install({ isPro: true });
    const id = await addPort(store, { fields: solarCove });

    const statuses = await statusesOf([
      deletePort(store, id),
      addNote(store, id, { text: "Too late", forDate: null }),
      deletePort(store, id),
    ]);

    expect(statuses).toEqual(["fulfilled", "rejected", "rejected"]);
    expect(dump(database).notes).toEqual([]);
  });

  test("never show a read what is later rolled back", async () => {
    const { store } = await install();
    let reading;

    const writing = store.write(async (sql) => {
      await writeSettings(sql, { unit: "ft" });
      reading = store.read(readUnit);
      await new Promise(setImmediate);
      throw new Error("Stopped half-way");
    });

    await expect(writing).rejects.toThrow("Stopped half-way");
    expect(await reading).toBe("m");
  });
});

describe("a watcher", () => {
  test("hears of each saved write, but of no failed one, until it stops", async () => {
    const { database, store } = await install();
    const heard = [];
    const stop = store.watch(readUnit, ({ data }) => heard.push(data));

    await chooseUnit(store, "ft");
    database.failWhen = (statement) => statement === "COMMIT";
    await expect(chooseUnit(store, "m")).rejects.toThrow("disk I/O error");
    database.failWhen = null;
    stop();
    await chooseUnit(store, "m");

    expect(heard).toEqual(["m", "ft"]);
  });

  test("whose query fails is told, and the write still counts as saved", async () => {
    const { database, store } = await install();
    const listener = jest.fn();
    store.watch(readNoteIds, listener);
    database.failWhen = (statement) => statement.includes("FROM notes");

    await chooseUnit(store, "ft");

    expect(listener).toHaveBeenLastCalledWith({ status: "failed", error: expect.any(Error) });
    expect(await store.read(readUnit)).toBe("ft");
  });
});
