import { screen } from "@testing-library/react-native";
import { deviceLog } from "../../support/deviceLog";
import { renderApp, tap, type } from "../../support/renderApp";

test("a note is dated and saved, and a failed delete leaves it there", async () => {
  const { sqlite } = await renderApp("/notes");
  await tap("Add a note");
  await type("Note", "Bring boots");
  await tap(/^Date/);
  await tap("Tuesday, January 19, 2027");
  await tap("Save");

  await tap("Bring boots. For Tue Jan 19, 2027");
  sqlite.failWhen = (statement) => statement.startsWith("DELETE");
  await tap("Delete note");
  await tap("Delete");
  expect(screen.getByText("Couldn't delete the note")).toBeOnTheScreen();
  expect(deviceLog()).toContain("Couldn't delete the note\nError: disk I/O error");
  expect(deviceLog()).not.toContain("boots");

  await tap("Back");
  expect(screen.getAllByTestId("note")).toHaveLength(1);
});

test("notes that can't be read say why, and offer a retry", async () => {
  const { sqlite } = await renderApp("/");
  sqlite.failWhen = (statement) => statement.includes("FROM notes");
  await tap("Notes");
  expect(screen.getByText("Couldn't read your notes")).toBeVisible();
  await tap("Show details");
  expect(screen.getByText("Error: disk I/O error")).toBeVisible();

  sqlite.failWhen = null;
  await tap("Try again");
  expect(screen.getByText("No notes yet")).toBeVisible();
});
