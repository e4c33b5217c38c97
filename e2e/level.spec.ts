import { expect, test } from "./support/test";

test("When can I get off my mooring?", async ({ app, page }) => {
  await app.startAsPro({ at: "2027-01-18T02:00:00Z" });
  await app.moveToNewPort("Solar Cove");

  await app.tap("Set a water level");
  await expect(app.text(/It is not a depth/)).toBeVisible();
  await page.keyboard.type("2,5");
  await app.tap("Save");
  await expect(app.button("Above 2.50 m until 05:00")).toBeVisible();
  await expect(page.getByTestId("level")).toHaveAttribute("d", /^M/);

  await page.goto("/forecast/2027-01-19");
  await expect(app.part("above-level")).toHaveText("Above 2.50 m01:00 to 05:00 13:00 to 17:00");
  await expect(app.part("below-level")).toHaveText(
    "Below 2.50 mUntil 01:00 05:00 to 13:00 17:00 to Wed 01:00",
  );
});

test("a level typed in feet is exported in metres, and can be removed", async ({ app }) => {
  await app.start({ link: "/settings" });
  await app.field("Height unit").selectOption("ft");
  await app.tap("Back");
  await expect(app.part("next-low")).toHaveText("Next low−0.51 ft14:24in 3 h 42 min");
  await app.tap("Set a water level");
  await app.fill({ "Level in feet": "10" });
  await app.tap("Save");
  await app.tap("Settings");
  expect(JSON.parse(await app.exportBackup()).ports[0].markHeight).toBeCloseTo(3.048, 6);
  await app.tap("Back");

  await app.tap("Below 10.00 ft for the next 3 days");
  await expect(app.part("above-level")).toHaveText([/At no time$/, /At no time$/]);
  await app.tap("Remove the level");
  await expect(app.button("Set a water level")).toBeVisible();
});
