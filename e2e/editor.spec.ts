import type { App } from "./support/App";
import { importSampleData } from "./support/backups";
import { expect, test } from "./support/test";

async function edit(app: App, port: string) {
  await app.tap(`Options for ${port}`);
  await app.answer("Edit");
}

async function pickStation(app: App, name: string) {
  await app.tap("Find a station");
  await app.page.locator("input:focus").fill(name);
  await app
    .button(new RegExp(`^${name}`))
    .first()
    .click();
}

test.beforeEach(async ({ app }) => {
  await app.startAsPro();
  await app.tap("Ports");
});

test("the preview follows the fields before anything is saved", async ({ app }) => {
  await app.fillNewPort("Solar Cove");
  await expect(app.part("preview-turns")).toHaveText("Low 1.00 m, 21:00High 3.00 m, Tue 03:00");

  await app.fill({ "S2 amplitude (m)": " 1,5 " });
  await expect(app.part("preview-turns")).toContainText("Low 0.50 m");
  await expect(app.part("tide-chart")).toContainText("3.50");
});

test("the first error is scrolled into view, also after the form was filled for the user", async ({
  app,
}) => {
  await app.tap("Add custom port");
  await pickStation(app, "Seattle");
  await app.fill({ "MS4 amplitude (m)": "1.2abc", "K1 phase (°)": "360" });
  await app.tap("Save");

  await expect(app.text("Phase must be below 360. For 360, enter 0")).toBeInViewport();
  await expect(app.field("K1 phase (°)")).toBeFocused();

  await app.fill({ Latitude: "91", "K1 phase (°)": "0" });
  await app.tap("Save");
  await expect(app.text("Latitude must be from −90 to 90")).toBeInViewport();
});

test("constituents are added and removed, and none may appear twice", async ({ app }) => {
  await app.fillNewPort("Solar Cove");
  await app.tap("Add a constituent");
  await app.fill({ "M2 amplitude (m)": "0.5", "M2 phase (°)": "10" });
  await app.field("Constituent 2").selectOption("S2");
  await app.tap("Save");
  await expect(app.text("S2 is listed twice")).toBeInViewport();

  await app.field("Constituent 1").selectOption("K1");
  await expect(app.text("S2 is listed twice")).toHaveCount(0);
  await app.tap("Remove K1");
  await expect(app.field("S2 amplitude (m)")).toHaveValue("0.5");
  await app.tap("Save");
  await expect(app.part("port")).toHaveCount(9);
});

test("a zone fills in its offset, and typing an offset makes it fixed", async ({ app }) => {
  await app.tap("Add custom port");
  await app.tap("Time zone: Australia/Sydney");
  await app.fill({ "Town, country or time zone": "india" });
  await app.tap("Kolkata");
  await expect(app.field("Offset (minutes)")).toHaveValue("330");
  await expect(app.text(/^Standard time is UTC\+5:30/)).toBeVisible();

  await app.fill({ "Offset (minutes)": "345" });
  await expect(app.button("Time zone: Fixed offset")).toBeVisible();
});

test("leaving asks first only when something has changed", async ({ app }) => {
  await edit(app, "Boston");
  await app.field("Name").waitFor();
  await app.tap("Back");
  await edit(app, "Boston");
  await app.fill({ Name: "Boston Harbor" });
  await app.tap("Back");
  await app.answer("Keep editing");
  await expect(app.field("Name")).toHaveValue("Boston Harbor");

  await app.tap("Back");
  await app.answer("Discard");
  await expect(app.button("Options for Boston")).toBeVisible();
});

test("a new Z0 asks about the level and ends the banner, and a reset brings the banner back", async ({
  app,
}) => {
  await app.tap("Back");
  await app.tap("Set a water level");
  await app.fill({ "Level in metres": "1.2" });
  await app.tap("Save");
  await app.tap("Ports");
  await edit(app, "San Francisco");
  await app.fill({ "Z0 (m)": "1.951" });
  await app.tap("Save");
  await app.answer("Keep the level");
  await app.tap("San Francisco");
  await expect(app.part("current-height")).toHaveText("1.95m");
  await expect(app.button(/^Sample data/)).toHaveCount(0);

  await app.tap("Ports");
  await edit(app, "San Francisco");
  await app.tap("Reset to bundled");
  await app.answer("Reset");
  await app.tap("San Francisco");
  await expect(app.part("current-height")).toHaveText("0.95m");
  await expect(app.button(/^Sample data/)).toBeVisible();
  await expect(app.button("Above 1.20 m from 20:10")).toBeVisible();
});

test("a double tap on Save adds one port, and on Delete removes one", async ({ app }) => {
  for (const name of ["First Cove", "Second Cove"]) {
    await app.fillNewPort(name);
    await app.button("Save").dblclick();
    await expect(app.button(name)).toHaveCount(1);
  }

  await edit(app, "First Cove");
  await app.button("Delete port").dblclick();
  await app.dialog().getByRole("button", { name: "Delete" }).dblclick();
  await expect(app.part("port")).toHaveCount(9);
  await expect(app.button("Second Cove")).toBeVisible();
});

test("the 51st port is refused, by button and by link", async ({ app, page }) => {
  await app.tap("Back");
  await importSampleData(app, { customPorts: 42, notes: 0 });
  await app.tap("Ports");
  await app.tap("Add custom port");
  await expect(app.text(/^You have 50 ports/)).toBeVisible();

  await page.goto("/ports/new");
  await expect(app.heading("No room for another")).toBeVisible();
});

test("a double tap on a remove button takes one constituent", async ({ app }) => {
  await edit(app, "Boston");
  await app.button("Remove S2").dblclick({ delay: 40 });

  await expect(app.button(/^Remove /)).toHaveCount(9);
});

const MONTEREY = `station=${encodeURIComponent("noaa/9413450")}`;

test("a link fills a new port from a station, and can lead straight on to Match", async ({
  app,
  page,
}) => {
  await page.goto(`/ports/new?${MONTEREY}`);
  await expect(app.field("Name")).toHaveValue(/^Monterey/);

  await page.goto(`/ports/new/match?${MONTEREY}`);
  await expect(app.heading("Match my tide table")).toBeVisible();
  await app.tap("Back");
  await expect(app.field("Name")).toHaveValue(/^Monterey/);

  await page.goto("/ports/new?station=nowhere");
  await expect(app.heading("No such station")).toBeVisible();
});

test("a station's constants, changed and changed back over two saves, are its own again", async ({
  app,
  page,
}) => {
  await page.goto(`/ports/new?${MONTEREY}`);
  const z0 = await app.field("Z0 (m)").inputValue();
  await app.fill({ Name: "Wharf", "Z0 (m)": "5" });
  await app.tap("Save");
  await edit(app, "Wharf");
  await app.fill({ "Z0 (m)": z0 });
  await app.tap("Save");
  await app.button("Options for Wharf").waitFor();

  await page.goto("/settings");
  expect(JSON.parse(await app.exportBackup()).ports).toContainEqual(
    expect.objectContaining({ name: "Wharf", isCalibrated: false, datum: "MLLW" }),
  );
});

test("picking a zone leaves the errors of fields that are still wrong", async ({ app }) => {
  await app.tap("Add custom port");
  await app.fill({ Name: "\u200b", Latitude: "٩١٫٥", "Offset (minutes)": "x" });
  await app.tap("Save");
  await expect(app.text("Offset must be a number")).toBeVisible();
  await app.tap(/^Time zone/);
  await app.fill({ "Town, country or time zone": "india" });
  await app.tap("Kolkata");

  await expect(app.text("Name can't be empty")).toBeVisible();
  await expect(app.text("Latitude must be from −90 to 90")).toBeVisible();
  await expect(app.text("Offset must be a number")).toHaveCount(0);
  await app.fill({ Name: "Haldia" });
  await expect(app.text("Name can't be empty")).toHaveCount(0);
});

test("picking a station asks before it replaces a name that was typed", async ({ app }) => {
  await app.tap("Add custom port");
  await pickStation(app, "Boston");
  await pickStation(app, "Seattle");
  await expect(app.field("Name")).toHaveValue(/^Seattle/);

  await app.fill({ Name: "My slip" });
  await pickStation(app, "Honolulu");
  await app.answer("Keep my name");
  await expect(app.field("Latitude")).toHaveValue(/^21/);
  await expect(app.field("Name")).toHaveValue("My slip");

  await pickStation(app, "Boston");
  await app.answer("Use the station's name");
  await expect(app.field("Name")).toHaveValue(/^Boston/);
});
