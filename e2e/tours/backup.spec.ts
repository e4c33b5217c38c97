import { expect } from "../support/test";
import { tour } from "../support/tour";

tour("backups", { start: "free" }, async (app, see) => {
  await app.tap("Notes");
  await app.addNote("The slip dries below 0.4 m.");
  await app.addNote("Rock pools at the point");
  await app.tap("Back");
  await app.tap("Settings");
  const backup = JSON.parse(await app.exportBackup());
  await expect(app.part("toastAnimatedContainer")).toHaveCSS("opacity", "1");
  await see("toast", app.text("Backup exported"));
  await app.page.clock.fastForward(5000);

  await app.tap("Import backup");
  await see("import", app.button("Choose a backup file"));
  await app.chooseBackup("{");
  await see("import-refused", app.text("Nothing was imported"));
  backup.notes[0] = { ...backup.notes[0], text: "Newer", updatedAt: "2028-01-01T00:00:00Z" };
  backup.notes[1].id = "another";
  await app.chooseBackup(JSON.stringify(backup));
  await see("import-preview", app.text("Will be added"));
  await app.tap("Back");
});
