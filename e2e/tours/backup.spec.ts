import { expect } from "../support/test";
import { LONG_NAME, tour } from "../support/tour";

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
  await app.chooseBackup(JSON.stringify(backup));
  await see("import-nothing", app.text("Nothing to import"));

  const [first, boston] = backup.ports;
  Object.assign(boston, { markHeight: 2.5, markUpdatedAt: "2027-01-12T08:15:00Z" });
  backup.ports.push({ ...first, id: "new", name: LONG_NAME, isBundled: false, seedKey: null });
  backup.notes[1].id = "another";
  backup.settings.activePortId = boston.id;
  await app.chooseBackup(JSON.stringify(backup));
  await app.text("Good to know").scrollIntoViewIfNeeded();
  await see("import-preview", app.text("Will be added"));
  await app.tap("Import");
  await expect(app.text("Backup imported")).toBeVisible();
  await app.page.clock.fastForward(5000);

  Object.assign(boston, { z0: 1.62, isCalibrated: true, markHeight: null, markUpdatedAt: null });
  boston.constituents[0].amplitude = 1.41;
  backup.notes[0] = {
    ...backup.notes[0],
    text: "The slip dries.",
    updatedAt: "2027-01-02T16:20:00Z",
  };
  await app.tap("Import backup");
  await app.chooseBackup(JSON.stringify(backup));
  await see("import-differences", app.text("3 differences"));
  await app.tap("Import");
  await see("import-level-question", app.dialog());
});

tour("sharing", { start: "free", path: "/forecast" }, async (app, see) => {
  await app.tap("Share or print");
  await see("share-or-print", app.dialog());
});
