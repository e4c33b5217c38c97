import { act, fireEvent, screen } from "@testing-library/react-native";
import { readPorts } from "@/features/ports/portQueries";
import {
  backupOf,
  customPort,
  fileOf,
  FUTURE,
  manyOf,
  noteFor,
  restore,
} from "../../support/backups";
import { notesOf, portNamed } from "../../support/contents";
import { renderApp, settle, tap } from "../../support/renderApp";

test.each([
  ["saved", async () => "saved", ["Backup exported"]],
  ["cancelled", async () => "cancelled", []],
  ["handed to iOS's sheet", async () => "handed-over", []],
  ["not written", () => Promise.reject(new Error("No space")), ["Export failed"]],
])("an export that is %s gets the right toast, or none", async (_, save, toasts) => {
  await renderApp("/settings", { files: { save } });
  await tap(/^Export backup/);

  const shown = screen.queryAllByText(/^(Backup exported|Export failed)$/);
  expect(shown.map(({ props }) => props.children)).toEqual(toasts);
});

test("an import that fails is told, changes nothing, and can be tried again", async () => {
  const pick = async () => fileOf(backupOf({ ports: [customPort()] }));
  const { sqlite, database } = await renderApp("/settings/import", { files: { pick } });
  await tap("Choose a backup file");
  sqlite.failWhen = (statement) => statement === "COMMIT";
  await tap("Import");
  expect(screen.getByText("Import failed. Nothing was changed.")).toBeOnTheScreen();
  expect(await database.read(readPorts)).toHaveLength(8);

  sqlite.failWhen = null;
  await tap("Import");
  expect(await database.read(readPorts)).toHaveLength(9);
});

test("Export is busy until the file is saved", async () => {
  await renderApp("/settings", { files: { save: () => new Promise(() => {}) } });
  await tap(/^Export backup/);

  expect(screen.getByRole("button", { name: /^Export backup/ })).toBeBusy();
});

test("a picker that fails says so", async () => {
  await renderApp("/settings/import", {
    files: { pick: () => Promise.reject(new Error("No provider")) },
  });
  await tap("Choose a backup file");

  expect(screen.getByText("Couldn't open a file. Nothing was changed.")).toBeOnTheScreen();
});

async function previewOn(onPhone, inBackup) {
  const pick = async () => fileOf(backupOf(inBackup));
  const { database } = await renderApp("/settings/import", { files: { pick } });
  await act(() => restore(database, backupOf(onPhone)));
  await tap("Choose a backup file");
  return database;
}

async function select(name) {
  fireEvent.press(screen.getAllByRole("radio", { name })[0]);
  await settle();
}

test.each([
  ["Keep 2.50 m", { z0: 4, level: { height: 2.5 } }],
  ["Remove the level", { z0: 4, level: null }],
  ["Cancel", { z0: 2, level: { height: 2.5 } }],
])("before a newer Z0 strands a level, it asks: %s", async (answer, expected) => {
  const database = await previewOn(
    { ports: [customPort({ z0: 2, markHeight: 2.5 })] },
    { ports: [customPort({ z0: 4, updatedAt: FUTURE })] },
  );
  await tap("Import");
  expect(screen.getByText("Keep the water level at Dover?")).toBeOnTheScreen();
  await tap(answer);
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(await portNamed(database, "Dover")).toMatchObject(expected);
});

test("of 500 notes that differ, it draws a few, and takes all but one in two taps", async () => {
  const saying = (text) => ({
    ports: [customPort()],
    notes: manyOf(500, (index) => noteFor("dover", { id: `${index}`, text })),
  });
  const database = await previewOn(saying("Ours"), saying("Theirs"));
  expect(screen.getByText("500 differences")).toBeOnTheScreen();
  expect(screen.getAllByText("Note for Dover").length).toBeLessThan(30);

  await select("Backup");
  await select(/^On this phone/);
  await tap("Import");

  const kept = (await notesOf(database, "dover")).filter(({ text }) => text === "Ours");
  expect(kept).toMatchObject([{ id: "0" }]);
});
