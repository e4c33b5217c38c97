import { openStation, restoreReleasedStations, switchTo, WEYMOUTH } from "./support/stations";
import { expect, test } from "./support/test";

test("a bundled port's page tells its gauge, datum and error, and leads to calibration", async ({
  app,
}) => {
  await app.start();
  await app.tap(/^Sample data/);

  await expect(app.text(/^San Francisco.* gauge$/)).toBeVisible();
  await expect(app.text(/^Mean lower low water is/)).toBeVisible();
  await expect(app.part("typical-error")).toContainText(/\d min.*0\.0\d m/);
  await expect(app.button("Data from NOAA")).toBeVisible();

  await app.tap("Match my tide table");
  await app.tap("Buy Pro");
  await app.tap("Match my tide table");
  await app.tap("Back");
  await expect(app.field("Name")).toHaveValue("San Francisco");
});

test("Pro sees a station's tide, and after using it Home names its gauge on every launch", async ({
  app,
  page,
}) => {
  await app.startAsPro();
  await openStation(app, WEYMOUTH);
  await expect(app.part("curve")).toBeVisible();
  await app.tap("Use this port");
  await expect(app.button("Forecast")).toBeVisible();

  await page.reload();
  await expect(app.button("Weymouth gauge. Rough times. Not for navigation.")).toBeVisible();
});

for (const button of ["Buy Pro", "Restore purchase"]) {
  test(`a free user sees no tide at a station, and ${button} goes on to it`, async ({ app }) => {
    await app.start();
    await openStation(app, WEYMOUTH);
    await expect(app.heading("Rough times")).toBeVisible();
    await expect(app.part("tide-chart")).toHaveCount(0);

    await app.tap("Get these tides");
    await expect(app.heading("Get the tides at Weymouth")).toBeVisible();
    await app.tap(button);
    await expect(app.button(/^Weymouth gauge/)).toBeVisible();
    await expect(app.button("Back")).toHaveCount(0);
  });
}

test("a restored Hastings Pier owns up to Teignmouth's tide, and changes with its notes", async ({
  app,
}) => {
  await app.startAsPro();
  await restoreReleasedStations(app);
  await switchTo(app, "Hastings Pier");
  await expect(app.heading("These are the tides at Teignmouth Pier")).toBeInViewport();

  await app.tap("Use Hastings Pier's tides");
  await app.answer("Cancel");
  await expect(app.button(/^Teignmouth Pier gauge/)).toBeVisible();

  await app.tap("Use Hastings Pier's tides");
  await app.answer("Remove the level");
  await expect(app.button(/^Hastings Pier gauge/)).toBeVisible();
  await expect(app.part("warning")).toHaveCount(0);
  await expect(app.button(/^Set a (water )?level/)).toBeVisible();
  await app.tap("Notes");
  await expect(app.part("note")).toContainText("Sand shows at low water");
});

test("a restored Hastings Pier shows no tide in Ports, and doesn't stand for Teignmouth", async ({
  app,
}) => {
  await app.startAsPro();
  await restoreReleasedStations(app);
  await app.tap("Ports");
  await app.fill({ "Find a beach, town or harbour": "hastings" });
  await expect(app.part("port")).toHaveAccessibleName(/^Hastings Pier, Another harbour's tide/);

  await app.fill({ "Find a beach, town or harbour": "teignmouth" });
  await app.tap("Teignmouth Pier, Close by");
  await app.tap("Use this port");
  await expect(app.text("Teignmouth Pier")).toBeVisible();
  await expect(app.button(/^Teignmouth Pier gauge/)).toBeVisible();
  await expect(app.part("warning")).toHaveCount(0);
});

test("a restored Vancouver is on UTC−7 at once, and on chart datum after one tap", async ({
  app,
}) => {
  await app.startAsPro();
  await restoreReleasedStations(app);
  await switchTo(app, "Vancouver");
  await expect(app.text(/11:4\d\s·\sUTC−7/)).toBeVisible();
  await expect(app.part("warning")).toContainText(/Heights will read 0\.4\d m higher/);

  await app.tap("Update this port");
  await app.answer("Keep the level");
  await expect(app.text("above chart datum")).toBeVisible();
  await expect(app.part("warning")).toHaveCount(0);
});

test("a link to an unknown station says so", async ({ app }) => {
  await app.start({ link: "/station?id=nowhere" });
  await expect(app.heading("No such station")).toBeVisible();
});
