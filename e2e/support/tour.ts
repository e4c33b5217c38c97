import { expect } from "@playwright/test";
import type { App } from "./App";

const LONG_NAME = "Llanfairpwllgwyngyll Outer Harbour Moles";

/** Walks from a fresh install through every screen and state, calling `look` at each. */
export async function tour(app: App, look: (state: string) => Promise<void>) {
  const see = async (state, landmark) => {
    await expect(landmark.first()).toBeVisible();
    await look(state);
  };
  for (const leg of [freeScreens, notes, settings, upgrade, proScreens, editor, links])
    await leg(app, see);
}

async function freeScreens(app: App, see) {
  await see("welcome", app.button("I understand"));
  await app.tap("I understand");
  await see("home", app.part("curve"));
  await app.tap("Ports");
  await see("ports-free", app.button("Boston"));
  await app.tap("Back");
  await app.tap("Forecast");
  await see("forecast-free", app.part("locked-day"));
  await app.tap("Back");
  await app.tap("Set a water level");
  await see("level-empty", app.heading("Water level"));
  await app.page.getByRole("textbox").fill("1.2");
  await see("level", app.part("above-level"));
  await app.tap("Save");
  await see("home-level", app.part("curve"));
}

async function notes(app: App, see) {
  await app.tap("Notes");
  await see("notes-empty", app.text("No notes yet"));
  await app.addNote("The slip dries below 0.4 m. Launch from the beach instead.");
  await app.tap("Add a note");
  await app.tap("Save");
  await see("note-error", app.text("Note can't be empty"));
  await app.fill({ Note: "Rock pools at the point" });
  await app.tap(/^Date/);
  await see("date-picker", app.dialog());
  await app.tap("Monday 18 January 2027");
  await app.tap("Save");
  await see("notes", app.part("note"));
  await app.part("note").first().click();
  await see("note-edit", app.button("Delete note"));
  await app.tap("Delete note");
  await see("confirm", app.dialog());
  await app.answer("Cancel");
  await app.tap("Back");
  await app.tap("Back");
}

async function settings(app: App, see) {
  await app.tap("Settings");
  await see("settings", app.button("Export backup"));
  for (const page of ["Disclaimer", "Privacy", "Credits"]) {
    await app.tap(page);
    await see(page.toLowerCase(), app.heading(page));
    await app.tap("Back");
  }
  const backup = JSON.parse(await app.exportBackup());
  await expect(app.part("toastAnimatedContainer")).toHaveCSS("opacity", "1");
  await see("toast", app.text("Backup exported"));

  await app.tap("Import backup");
  await see("import", app.button("Choose a backup file"));
  await app.chooseBackup("{");
  await see("import-refused", app.text("Nothing was imported"));
  backup.notes[0] = { ...backup.notes[0], text: "Newer", updatedAt: "2028-01-01T00:00:00Z" };
  backup.notes[1].id = "another";
  await app.chooseBackup(JSON.stringify(backup));
  await see("import-preview", app.text("Will be added"));
  await app.tap("Back");
}

async function upgrade(app: App, see) {
  await app.tap("Ebbmark Pro");
  await see("upgrade", app.button("Buy Pro"));
  await app.tap("Buy Pro");
  await expect(app.text("Unlocked")).toBeVisible();
  await app.page.clock.fastForward(5000);
  await app.tap("Back");
}

async function proScreens(app: App, see) {
  await app.tap("Forecast");
  await see("forecast", app.part("forecast-day"));
  await app.part("forecast-day").first().click();
  await see("day", app.part("curve"));
  await app.part("hour").last().scrollIntoViewIfNeeded();
  await see("day-hours", app.part("hour"));
  await app.tap("Back");
  await app.choose("Curve");
  await see("week", app.part("curve"));
  await app.tap("Back");
  await app.tap("Ports");
}

async function editor(app: App, see) {
  await app.tap("Add custom port");
  await see("editor-blank", app.field("Name"));
  await app.tap("Save");
  await see("editor-errors", app.text("Name can't be empty"));
  await app.tap("Match my tide table");
  await see("match-unready", app.button("Back to the editor"));
  await app.tap("Back to the editor");
  await app.tap(/^Time zone/);
  await see("zones", app.button("Fixed offset"));
  await app.tap("Back");

  await app.tap("Paste constants");
  await see("paste-empty", app.field("Table of constants"));
  await app.fill({
    "Table of constants": "Name Amplitude Phase\nM2 0.576 208.2\nM6 0.010 116.2\n",
  });
  await app.tap("Use these constants");
  await see("paste", app.text("Choose the table's unit"));
  await app.tap("Back");
  await app.answer("Discard");

  await app.tap("Find a station");
  await see("stations-empty", app.text(/ stations$/));
  await app.fill({ "Name, region or country": "dover" });
  await see("stations", app.button("Dover"));
  await app.button("Dover").filter({ hasText: "England" }).click();
  await app.fill({ Name: LONG_NAME });
  await see("editor", app.part("curve"));
  const phase = await app.field("K1 phase (°)").inputValue();
  await app.fill({ "K1 phase (°)": "360" });
  await app.tap("Save");
  await see("editor-constants", app.text(/^Phase must be/));
  await app.fill({ "K1 phase (°)": phase });

  await app.tap("Match my tide table");
  const [highTime, highHeight, lowTime, lowHeight] = [0, 1, 2, 3].map((index) =>
    app.page.getByRole("textbox").nth(index),
  );
  await highTime.fill("07:50");
  await highHeight.fill("5.6");
  await lowTime.fill("15:00");
  await lowHeight.fill("1.8");
  await see("match", app.button("Match"));
  await app.tap("Match");
  await see("match-fit", app.button("Use this fit"));
  await app.tap("Back");
  await app.answer("Discard");

  await app.tap("Save");
  await see("ports", app.button("Boston"));
  await app.tap(LONG_NAME);
  await see("home-long-name", app.button("Forecast"));
  await app.tap("Forecast");
  await see("forecast-long-name", app.part("forecast-day"));
  await app.tap("Back");
  await app.moveToNewPort("Still Water", { "S2 amplitude (m)": "0" });
  await see("home-no-data", app.text("No harmonic data"));
}

async function links(app: App, see) {
  await app.page.goto("/forecast/2027-01-22?store=revoked");
  await expect(app.text(/^Pro is no longer active/)).toBeVisible();
  await app.page.clock.fastForward(5000);
  await see("locked", app.heading("Part of Ebbmark Pro"));
  await app.page.goto("/nowhere");
  await see("not-found", app.heading("No such screen"));
}
