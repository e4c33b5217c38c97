import { expect, test } from "./support/test";

test("What is the tide at 3 pm on Saturday?", async ({ app, page }) => {
  await app.startAsPro();

  await app.tap("Forecast");
  await app.tap(/^Saturday/);
  await page.getByRole("slider").tap({ position: { x: (390 * 15) / 24, y: 120 } });

  await expect(app.part("reading")).toHaveText("15:00 · 0.75 m");
  await expect(app.part("hour").nth(15)).toHaveText("15:00 0.75");
});

test("Which day has the best low in daylight?", async ({ app }) => {
  await app.startAsPro();
  await app.tap("Ports");
  await app.tap("Seattle");

  await app.tap("Forecast");

  const rowsSaying = (text) => app.part("forecast-day").filter({ hasText: text });
  await expect(rowsSaying("Lowest daylight low")).toHaveText([/^Sunday/]);
  await expect(rowsSaying("Largest range")).toHaveText([/^Friday/]);
  await expect(rowsSaying("Smallest range")).toHaveText([/^Today/]);
  await expect(rowsSaying("Thursday")).toHaveAccessibleName(/low (22:\d\d), −.*Dark at \1/);
});

test("a locked day can't be opened, and counts in no comparison", async ({ app, page }) => {
  await app.start({ link: "/forecast" });
  // Thursday's daylight low is lower still, but Thursday is locked.
  await expect(app.part("forecast-day").last()).toContainText("Lowest daylight low, 15:15");
  await expect(app.text(/(Largest|Smallest) range/)).toHaveCount(0);

  await app.tap(/^Today/);
  await app.tap("Next day");
  await expect(app.heading("Tomorrow 19 Jan")).toBeVisible();
  await app.tap("Next day");
  await expect(app.heading("Upgrade")).toBeVisible();

  await page.goto("/forecast/2027-01-21");
  await expect(app.heading("Part of Ebbmark Pro")).toBeVisible();
  await expect(app.part("tide-chart")).toHaveCount(0);
});

test("a note added to a day shows on that day and on its row", async ({ app }) => {
  await app.start({ link: "/forecast" });
  await app.tap(/^Tomorrow/);
  await app.tap("Add a note for this day");
  await expect(app.button(/^Date/)).toContainText("Tue 19 Jan 2027");
  await app.fill({ Note: "Clams at the low" });
  await app.tap("Save");
  await expect(app.part("note")).toContainText("Clams at the low");

  await app.tap("Previous day");
  await expect(app.part("note")).toHaveCount(0);
  await app.tap("Back");
  await expect(app.part("forecast-day").filter({ hasText: "1 note" })).toHaveText([/^Tomorrow/]);
});

test("the week's curve reads out a day and time, and shows that day below", async ({
  app,
  page,
}) => {
  await app.startAsPro();
  await app.tap("Forecast");
  await app.choose("Curve");
  const saturday = await app.text("Sat 23").boundingBox();
  await page.touchscreen.tap(saturday.x + saturday.width / 2, saturday.y - 80);

  await expect(app.part("reading")).toHaveText("Sat 12:00 · 2.00 m");
  await expect(app.text("Sat 23 Jan")).toBeVisible();
  await expect(app.part("tide-chart").last()).toContainText("18:14");
});

test("a day left open past midnight gives way to the new day", async ({ app, page }) => {
  await app.start({ at: "2027-01-19T07:58:00Z", link: "/forecast/2027-01-18" });
  await expect(app.heading("Today 18 Jan")).toBeVisible();
  await page.clock.fastForward("02:00");

  await expect(app.heading("Today 19 Jan")).toBeVisible();
});
