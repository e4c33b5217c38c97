import { App } from "./support/App";
import { expect, test } from "./support/test";

test("1. a fresh install shows the first port, and lists 8 ports with 6 locked", async ({
  app,
}) => {
  await app.start();
  await expect(app.heading("San Francisco")).toBeVisible();
  await app.tap("Ports");

  await expect(app.part("port")).toHaveText(
    [
      "San Francisco",
      "Boston",
      "Seattle",
      "Honolulu",
      "Key West",
      "Pensacola",
      "Tokyo",
      "Gold Coast",
    ].map((name) => new RegExp(`^${name}`)),
  );
  await expect(app.button(/, locked$/)).toHaveCount(6);
});

test("2. a relaunch still has 8 ports, with no duplicates", async ({ app, page }) => {
  await app.start();
  await page.reload();
  await app.tap("Ports");

  await expect(app.part("port")).toHaveCount(8);
});

test("3. the free forecast has two dated rows, and days 3 to 7 are locked", async ({ app }) => {
  await app.start();
  await app.tap("Forecast");

  const days = app.part("forecast-day");
  await expect(days).toHaveCount(2);
  await expect(days.first()).toHaveAccessibleName(/^Today 18 Jan.* high 07:10, 1.89 m/);
  await expect(days.last()).toHaveAccessibleName(/^Tomorrow 19 Jan.* low 15:15, −0.32 m/);
  await expect(app.part("locked-day")).toHaveText(
    ["Wednesday 20", "Thursday 21", "Friday 22", "Saturday 23", "Sunday 24"].map(
      (day) => new RegExp(`^${day} Jan\\W?$`),
    ),
  );
});

test("4. tapping a locked port opens Upgrade", async ({ app }) => {
  await app.start();
  await app.tap("Ports");
  await app.tap("Seattle");

  await expect(app.heading("Upgrade")).toBeVisible();
});

test("5. M2 alone draws a curve from 1.00 to 3.00 m, with highs 12.42 hours apart", async ({
  app,
  page,
}) => {
  await app.startAsPro();
  await app.tap("Ports");
  await app.fillNewPort("Lunar Bay", { "S2 phase (°)": "0" });
  await app.field("Constituent 1").selectOption("M2");
  await app.tap("Save");
  await app.tap("Lunar Bay");
  await expect(app.heading("Lunar Bay")).toBeVisible();

  const spoken = await page.getByRole("slider").getAttribute("aria-label");
  const highs = [...spoken.matchAll(/High 3\.00 m at (\d+):(\d+)/g)];
  const [first, second] = highs.map(([, hour, minute]) => Number(hour) + minute / 60);
  expect(second - first).toBeCloseTo(12.42, 1);

  const { heights } = await measureCurve(app);
  expect(Math.min(...heights)).toBeCloseTo(1, 1);
  expect(Math.max(...heights)).toBeCloseTo(3, 1);
  expect(spoken.match(/\w+ [\d.]+ m/g).sort()).toEqual([
    "High 3.00 m",
    "High 3.00 m",
    "Low 1.00 m",
    "Low 1.00 m",
  ]);
});

for (const [at, trend] of [
  ["2027-01-18T18:42:00Z", "Falling"],
  ["2027-01-19T01:30:00Z", "Rising"],
]) {
  test(`6. the height matches the now marker, and ${trend} matches the slope`, async ({ app }) => {
    await app.start({ at });
    const shown = parseFloat(await app.part("current-height").textContent());
    const { nowHeight, slopeAtNow } = await measureCurve(app);

    expect(Math.abs(nowHeight - shown)).toBeLessThan(0.01);
    await expect(app.part("current-tide")).toContainText(trend);
    expect(slopeAtNow > 0 ? "Rising" : "Falling").toBe(trend);
  });
}

test("7. on a known full moon the card reads Full, at least 98% lit", async ({ app }) => {
  await app.start({ at: "2024-01-25T18:00:00Z" });

  await expect(app.part("sky")).toContainText(/^Full moon · Waxing(98|99|100)% lit/);
});

test("8. an amplitude of −1 blocks saving, with its message", async ({ app }) => {
  await app.startAsPro();
  await app.tap("Ports");
  await app.fillNewPort("Minus Cove", { "S2 amplitude (m)": "−1" });
  await app.tap("Save");
  await expect(app.text("Amplitude must be 0 or more")).toBeInViewport();

  await app.tap("Back");
  await app.answer("Discard");
  await expect(app.part("port")).toHaveCount(8);
});

test("9. deleting a custom port takes its 3 notes, and another port becomes active", async ({
  app,
}) => {
  await app.startAsPro();
  await app.moveToNewPort("Solar Cove");
  await app.tap("Notes");
  for (const text of ["One", "Two", "Three"]) await app.addNote(text);
  await app.tap("Back");
  await app.tap("Ports");

  await app.button("Solar Cove").hover();
  await app.page.mouse.down();
  await expect(app.dialog()).toBeVisible();
  await app.page.mouse.up();
  await app.answer("Delete");
  await expect(app.dialog()).toContainText("Its 3 notes will be deleted too");
  await app.answer("Delete");

  await expect(app.part("port")).toHaveCount(8);
  await app.tap("Back");
  await expect(app.heading("San Francisco")).toBeVisible();
  await app.tap("Settings");
  expect(JSON.parse(await app.exportBackup()).notes).toEqual([]);
});

test("10. the export is JSON of version 1, with all ports and notes", async ({ app }) => {
  await app.start({ link: "/notes" });
  await app.addNote("Mind the 'weed'; <b>really</b>");
  await app.tap("Back");
  await app.tap("Settings");
  const backup = JSON.parse(await app.exportBackup());

  expect(backup.version).toBe(1);
  expect(backup.ports.map(({ constituents }) => constituents.length)).toEqual(Array(8).fill(10));
  expect(backup.notes).toMatchObject([
    { portId: backup.ports[0].id, text: "Mind the 'weed'; <b>really</b>" },
  ]);
  expect(backup.settings).toMatchObject({ unit: "m", activePortId: backup.ports[0].id });
  await expect(app.text("Backup exported")).toBeVisible();
});

test("11. every free feature works in airplane mode", async ({ app, page, context }) => {
  await app.start();
  await page.waitForLoadState("networkidle");
  await context.setOffline(true);
  const failed = [];
  page.on("requestfailed", (request) => failed.push(request.url()));

  await app.tap("Ports");
  await app.tap("Boston");
  await expect(app.part("current-height")).toHaveText("0.11m");
  await expect(app.part("sky")).toContainText("Waxing gibbous");
  await app.tap("Set a water level");
  await app.fill({ "Level in metres": "2" });
  await app.tap("Save");
  await app.tap("Forecast");
  await app.tap(/^Tomorrow/);
  await expect(app.part("turn")).toHaveCount(4);
  await app.tap("Back");
  await app.tap("Back");
  await app.tap("Notes");
  await app.addNote("No signal here");
  await app.tap("Back");
  await app.tap("Settings");
  await app.field("Height unit").selectOption("ft");
  await app.tap("Import backup");
  await app.tap("Back");

  expect(await app.exportBackup()).toContain("No signal here");
  expect(failed).toEqual([]);
});

test("12. after a reinstall, Restore brings Pro back", async ({ app, browser }) => {
  await app.start({ link: "/upgrade" });
  await app.tap("Buy Pro");
  await expect(app.text(/^Pro is unlocked/)).toBeVisible();

  const reinstalled = new App(await browser.newPage());
  await reinstalled.start({ link: "/upgrade?store=restorable" });
  // Long enough for the launch check, which must leave Pro locked.
  await reinstalled.page.clock.runFor(2000);
  await expect(reinstalled.button("Buy Pro")).toBeVisible();
  await reinstalled.tap("Restore purchase");

  await expect(reinstalled.text("Pro restored")).toBeVisible();
  await reinstalled.tap("Ports");
  await expect(reinstalled.button("Add custom port")).toBeVisible();
  await reinstalled.page.close();
});

/** Reads the drawn curve and its now marker against the height axis, as an eye would. */
async function measureCurve(app: App) {
  await app.chartsSettled();
  const path = await app.part("curve").getAttribute("d");
  const chart = await app.part("tide-chart").boundingBox();
  const grid = await app.part("grid").getAttribute("d");
  // The y of each grid line: "M34 80.5H390" gives 80.5.
  const lineYs = grid.match(/[\d.]+(?=H)/g).map(Number);
  const ticks = app.part("tide-chart").getByText(/^−?[\d.]+ m$/);
  const [low, high] = await Promise.all(
    [ticks.first(), ticks.last()].map(async (tick) => {
      const { y, height } = await tick.boundingBox();
      // A label sits in its line, or stands on it.
      const lineY = lineYs.find((line) => line > y - chart.y && line < y - chart.y + height + 2);
      return { y: lineY, metres: parseFloat((await tick.textContent()).replace("−", "-")) };
    }),
  );
  const metresAt = (y) =>
    low.metres + ((y - low.y) * (high.metres - low.metres)) / (high.y - low.y);

  const points = path
    .slice(1)
    .split("L")
    .map((point) => point.split(" ").map(Number));
  const dot = await app.part("now-marker").getByTestId("dot").boundingBox();
  const nowX = dot.x + dot.width / 2 - chart.x;
  const heights = points.map(([, y]) => metresAt(y));
  const next = points.findIndex(([x]) => x > nowX);
  return {
    heights,
    nowHeight: metresAt(dot.y + dot.height / 2 - chart.y),
    slopeAtNow: heights[next] - heights[next - 1],
  };
}
