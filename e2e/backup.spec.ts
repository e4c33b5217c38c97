import { App } from "./support/App";
import { expect, test } from "./support/test";

test("a backup carries ports and notes to a new phone, where Pro wakes the custom port", async ({
  app,
  browser,
}) => {
  await app.startAsPro();
  await app.tap("Notes");
  await app.addNote("مد وجزر 🌊");
  await app.tap("Back");
  await app.moveToNewPort("Solar Cove");
  await app.tap("Settings");
  await app.field("Height unit").selectOption("ft");
  const backup = await app.exportBackup();

  const phone = new App(await browser.newPage());
  await phone.start({ link: "/settings" });
  await phone.tap("Import backup");
  await phone.chooseBackup(`\ufeff${backup.replaceAll("\n", "\r\n")}`);
  for (const line of [
    "Port: Solar Cove",
    "1 note for San Francisco",
    "Unit: from metres to feet",
    "1 custom port will be locked until you buy or restore Pro.",
  ]) {
    await expect(phone.text(line)).toBeVisible();
  }
  await phone.tap("Import");

  await phone.tap("Import backup");
  await phone.chooseBackup(backup);
  await expect(phone.text(/^Nothing to import/)).toBeVisible();

  await phone.page.goto("/notes");
  await expect(phone.part("note")).toContainText("مد وجزر 🌊");
  await phone.page.goto("/ports");
  await phone.tap("Solar Cove");
  await phone.tap("Buy Pro");
  await expect(phone.button("Solar Cove")).toHaveAccessibleName(/ ft, .*falling now$/);
  await phone.page.close();
});

test("a cut-off file is refused with its cause", async ({ app }) => {
  await app.start({ link: "/settings" });
  const backup = await app.exportBackup();
  await app.tap("Import backup");
  await app.chooseBackup(backup.slice(0, 2000));

  await expect(app.heading("Nothing was imported")).toBeVisible();
  await expect(app.text(/cut off/)).toBeVisible();
});

test("a backup undoes a wrong amplitude, and another file starts the choices afresh", async ({
  app,
}) => {
  await app.startAsPro();
  await app.tap("Settings");
  const backup = await app.exportBackup();
  const editor = `/ports/${JSON.parse(backup).ports[1].id}`;
  await app.page.goto(editor);
  const amplitude = await app.field("M2 amplitude (m)").inputValue();
  await app.fill({ "M2 amplitude (m)": "13" });
  await app.tap("Save");
  await expect(app.button("Save")).toBeHidden();

  await app.page.goto("/settings/import");
  await app.chooseBackup(backup);
  const mistake = app.page.getByRole("radio", { name: /^On this phone, Newer.*M2 13\sm/ });
  await expect(mistake).toBeChecked();
  await expect(app.button("Nothing chosen to import")).toBeDisabled();
  await app.choose("Backup");
  await app.chooseBackup(backup);
  await expect(mistake).toBeChecked();

  await app.page.getByRole("radio", { name: /^In the backup/ }).click();
  await app.tap("Import");
  await expect(app.text("Backup imported")).toBeVisible();
  await app.page.goto(editor);
  await expect(app.field("M2 amplitude (m)")).toHaveValue(amplitude);
});
