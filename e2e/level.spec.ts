import { expect, test } from "./support/test";

test("When can I get off my mooring?", async ({ app, page }) => {
  await app.startAsPro({ at: "2027-01-18T02:00:00Z" });
  await app.moveToNewPort("Solar Cove");

  await app.tap("Set a water level");
  await expect(app.text(/It is not a depth/)).toBeVisible();
  await app.fill({ "Level in metres": "2,5" });
  await app.tap("Save");
  await expect(app.button("Above 2.50 m until 05:00")).toContainText(/(3 h|2 h 59 min) left/);
  await expect(app.part("tide-chart")).toContainText("01:0005:0013:0017:00");
  await expect(page.getByTestId("wanted-windows")).toHaveAttribute("d", /^M/);

  await app.tap("Tomorrow's tides");
  await expect(app.part("level-windows")).toContainText(
    "Above 2.50 m01:00 to 05:00 13:00 to 17:00",
  );
});

test("The causeway has just come clear. Until when, and when tomorrow?", async ({ app, page }) => {
  await app.start();
  await app.tap("Set a water level");
  await app.choose("Below");
  await app.tap("Use the height now");

  await expect(app.field("Level in metres")).toHaveValue("0.95");
  await expect(app.part("tide-chart")).toContainText("19:04");
  await expect(app.part("level-day")).toHaveText([
    "Today 18 JanUntil 02:22 10:42 to 19:04",
    "Tomorrow 19 Jan00:10 to 03:05 11:31 to 19:51",
  ]);
  await app.tap("Save");
  await expect(app.button("Below 0.95 m until 19:04")).toBeVisible();

  await page.clock.setSystemTime("2027-01-19T04:00:00Z");
  await page.reload();
  await expect(app.button("Below 0.95 m from Tue 00:10, in 4 h 10 min")).toBeVisible();
});

test.describe("a level typed in feet", () => {
  const chooseUnit = async (app, unit) => {
    await app.tap("Settings");
    await app.field("Height unit").selectOption(unit);
    await app.tap("Back");
  };
  const saveFeet = async (app, feet) => {
    await app.start();
    await chooseUnit(app, "ft");
    await app.tap("Set a water level");
    await app.fill({ "Level in feet": feet });
    await app.tap("Save");
  };

  test("keeps its times in metres, on both screens and through a change of side", async ({
    app,
  }) => {
    await saveFeet(app, "4.25");
    await chooseUnit(app, "m");

    await app.tap("Above 1.30 m from 21:00");
    await expect(app.part("level-day").first()).toContainText("21:00 to");
    await app.choose("Below");
    await app.tap("Save");
    await expect(app.button("Below 1.30 m until 21:00")).toBeVisible();
  });

  test("is exported in metres, and can be removed", async ({ app }) => {
    await saveFeet(app, "10");
    await expect(app.part("next-low")).toContainText("Next low−0.51 ft14:24");
    await app.tap("Settings");
    expect(JSON.parse(await app.exportBackup()).ports[0].markHeight).toBeCloseTo(3.048, 6);
    await app.tap("Back");

    await app.tap("Not above 10.00 ft in the next 3 days");
    await expect(app.part("level-day")).toHaveText([/At no time$/, /At no time$/]);
    await app.tap("Remove the level");
    await expect(app.button("Set a water level")).toBeVisible();
  });
});
