import { readFile } from "node:fs/promises";
import { expect } from "@playwright/test";
import type { App } from "./App";

export const WEYMOUTH = "ticon/weymouth-wey-gbr-bodc";

/** From Home: opens a station's page by its link, keeping the options of the link in use. */
export async function openStation(app: App, id: string) {
  const { searchParams } = new URL(app.page.url());
  searchParams.set("id", id);
  await app.page.goto(`/station?${searchParams}`);
}

/** From Home: restores stations that the first release saved, keeping the unit and palette. */
export async function restoreReleasedStations(app: App) {
  await app.tap("Settings");
  const backup = JSON.parse(await readFile("test/fixtures/version-1/stations.json", "utf8"));
  const { unit, appearance } = JSON.parse(await app.exportBackup()).settings;
  Object.assign(backup.settings, { unit, appearance });

  await app.tap("Import backup");
  await app.chooseBackup(JSON.stringify(backup));
  await app.tap("Import");
  await expect(app.heading("Settings")).toBeVisible();
  await app.page.clock.fastForward(5000);
  await app.tap("Back");
}

/** From Home. */
export async function switchTo(app: App, name: string) {
  await app.tap("Ports");
  await expect(app.button(/^Options for/).first()).toBeVisible();
  // The list draws only the rows that are nearly in view.
  const { width, height } = app.page.viewportSize()!;
  await expect(async () => {
    await app.page.mouse.move(width / 2, height / 2);
    if (!(await app.button(name).isVisible())) await app.page.mouse.wheel(0, height / 3);
    await app.button(name).scrollIntoViewIfNeeded({ timeout: 500 });
  }).toPass({ intervals: [50] });
  await app.tap(name);
}
