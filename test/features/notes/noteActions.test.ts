import { addNote, deleteNote, editNote } from "@/features/notes/noteActions";
import { countNotesByDate, readNotes } from "@/features/notes/noteQueries";
import { notesOf } from "../../support/contents";
import { install } from "../../support/database";

const NOON = "2027-01-18T12:00:00.000Z";

async function setUp() {
  const { database, ports } = await install();
  const [{ id: portId }, { id: otherPortId }] = ports;
  jest.useFakeTimers({ now: new Date(NOON) });
  await addNote(database, otherPortId, { text: "Another port's", forDate: "2027-01-20" });
  return {
    database,
    portId,
    add: (text, forDate = null) => addNote(database, portId, { text, forDate }),
    texts: async () => (await notesOf(database, portId)).map(({ text }) => text),
  };
}

afterEach(() => jest.useRealTimers());

test("a port's notes sort newest first, whatever their dates or later edits", async () => {
  const { database, add, texts } = await setUp();
  const firstId = await add("First", "2030-01-01");
  jest.advanceTimersByTime(1000);
  await add("Second");
  await add("Third, in the same millisecond", "2020-01-01");
  jest.advanceTimersByTime(1000);

  await editNote(database, firstId, { text: "First, edited", forDate: "2030-01-01" });

  expect(await texts()).toEqual(["Third, in the same millisecond", "Second", "First, edited"]);
});

test("length counts code points, after trimming and dropping NULs", async () => {
  const { add, texts } = await setUp();

  await add(`\n ${"🌊".repeat(1000)}\0${"🌊".repeat(1000)} `);
  await expect(add("a".repeat(2001))).rejects.toThrow("Note must be 2,000 characters or fewer");
  await expect(add(" \0\n")).rejects.toThrow("Note can't be empty");

  expect(await texts()).toEqual(["🌊".repeat(2000)]);
});

test("a date is stored as the plain day that was picked, and must be a real one", async () => {
  const { database, portId, add } = await setUp();

  await add("Leap day", "2028-02-29");
  await expect(add("No such day", "2027-02-29")).rejects.toThrow("Date must be a real day");
  await expect(add("An instant", NOON)).rejects.toThrow("Date must be a real day");

  expect(await notesOf(database, portId)).toMatchObject([{ forDate: "2028-02-29" }]);
});

test("notes are found and counted by their date", async () => {
  const { database, portId, add } = await setUp();
  await add("Launch", "2027-01-20");
  await add("Haul out", "2027-01-20");
  await add("Later", "2027-03-01");
  await add("Undated");

  const counts = await database.read((sql) =>
    countNotesByDate(sql, portId, ["2027-01-19", "2027-01-20"]),
  );
  expect(counts).toEqual({ "2027-01-20": 2 });
  const newest = await database.read((sql) => readNotes(sql, portId, 1, "2027-01-20"));
  expect(newest).toMatchObject([{ text: "Haul out" }]);
});

test("only a real edit moves updatedAt, and always forward, even on a clock set back", async () => {
  const { database, portId, add } = await setUp();
  const id = await add("Calm");
  jest.setSystemTime(new Date("2026-01-01"));

  await editNote(database, id, { text: " Calm ", forDate: null });
  expect(await notesOf(database, portId)).toMatchObject([{ updatedAt: NOON }]);

  await editNote(database, id, { text: "Rough", forDate: null });
  expect(await notesOf(database, portId)).toMatchObject([
    { createdAt: NOON, updatedAt: "2027-01-18T12:00:00.001Z" },
  ]);
});

test("a deleted note goes alone, and an editor left open can't bring it back", async () => {
  const { database, add, texts } = await setUp();
  await add("Kept");
  const id = await add("Deleted");

  await deleteNote(database, id);

  const saving = editNote(database, id, { text: "Back", forDate: null });
  await expect(saving).rejects.toThrow("That note no longer exists");
  expect(await texts()).toEqual(["Kept"]);
});
