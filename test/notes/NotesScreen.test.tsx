import { screen } from "@testing-library/react-native";
import { renderApp, tap, type } from "../support/renderApp";

test("a note is dated and saved, and a failed delete leaves it there", async () => {
  const { database } = await renderApp("/notes");
  await tap("Add a note");
  await type("Note", "Bring boots");
  await tap(/^Date/);
  await tap("Tuesday 19 January 2027");
  await tap("Save");

  await tap("Bring boots. For Tue 19 Jan 2027");
  database.failWhen = (statement) => statement.startsWith("DELETE");
  await tap("Delete note");
  await tap("Delete");
  expect(screen.getByText("Couldn't delete the note")).toBeOnTheScreen();

  await tap("Back");
  expect(screen.getAllByTestId("note")).toHaveLength(1);
});

test("notes that can't be read say so, and offer a retry", async () => {
  const { database } = await renderApp("/");
  database.failWhen = (statement) => statement.includes("FROM notes");
  await tap("Notes");
  expect(screen.getByText("Couldn't read your notes")).toBeVisible();

  database.failWhen = null;
  await tap("Try again");
  expect(screen.getByText("No notes yet")).toBeVisible();
});
