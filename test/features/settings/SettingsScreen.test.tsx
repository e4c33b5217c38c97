import { screen } from "@testing-library/react-native";
import { readPorts } from "@/features/ports/portQueries";
import { backupOf, customPort, fileOf } from "../../support/backups";
import { renderApp, tap } from "../../support/renderApp";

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

test("Credits gives TICON-4's attribution, and names its stations", async () => {
  await renderApp("/settings/credits");

  expect(screen.getByText(/Hart-Davis.*CC BY 4\.0/)).toBeVisible();
  expect(screen.getByText("Tokyo · ticon/tokyo-ma15-jpn-jodc_jma")).toBeVisible();
});

test("an export that takes a while shows its progress", async () => {
  const save = () => new Promise(() => {});
  const { sqlite } = await renderApp("/settings", { files: { save } });
  // No statement fails, but each takes 150 ms.
  sqlite.failWhen = () => void jest.setSystemTime(Date.now() + 150);
  await tap(/^Export backup/);

  expect(screen.getByRole("progressbar", { name: "Exporting" })).toBeVisible();
});
