import { expect, test } from "./support/test";

test("a double tap on Buy unlocks Pro and goes back one screen, and Pro survives a reload", async ({
  app,
  page,
}) => {
  await app.start({ link: "/forecast" });
  await app.tap("Upgrade to see all seven days");
  await app.button("Buy Pro").dblclick();
  await expect(app.part("forecast-day")).toHaveCount(7);

  await page.reload();
  await app.heading("Forecast").waitFor();
  await page.clock.runFor(2000);
  await expect(app.part("forecast-day")).toHaveCount(7);
});

for (const [outcome, button, message] of [
  ["cancelled", "Buy Pro", "Purchase cancelled"],
  ["unavailable", "Buy Pro", "Purchase unavailable, try later"],
  ["unavailable", "Restore purchase", "Purchase unavailable, try later"],
  ["revoked", "Restore purchase", "No Pro purchase found"],
]) {
  test(`${button} stays on Upgrade and says "${message}"`, async ({ app }) => {
    await app.start({ link: `/upgrade?store=${outcome}` });
    await app.tap(button);

    await expect(app.text(message)).toBeVisible();
    await expect(app.button("Buy Pro")).toBeEnabled();
  });
}

test("losing Pro locks custom ports, moves to a free one and deletes nothing", async ({
  app,
  page,
}) => {
  await app.startAsPro();
  await app.moveToNewPort("Solar Cove");
  await app.tap("Notes");
  await app.addNote("Still here");
  await app.part("note").click();
  await app.button("Delete note").waitFor();
  const noteLink = page.url();

  await page.goto("/?store=revoked");
  await expect(app.text(/^Pro is no longer active.*Now showing San Francisco\.$/)).toBeVisible();
  await app.tap("Ports");
  await expect(app.button("Solar Cove")).toHaveAccessibleName(/locked$/);
  await expect(app.button(/^Edit /)).toHaveCount(0);

  await page.goto(noteLink);
  await expect(app.text("This note belongs to Solar Cove.")).toBeVisible();
  await page.goto("/settings");
  expect(await app.exportBackup()).toMatch(/Solar Cove.*Still here/s);
});

test("the disclaimer gates a link, which then opens", async ({ app }) => {
  await app.launch({ link: "/forecast" });
  await expect(app.text("Height is not depth")).toBeVisible();
  await expect(app.part("forecast-day")).toHaveCount(0);

  await app.tap("I understand");
  await expect(app.part("forecast-day")).toHaveCount(2);
});

test("a link into the editor is locked until Pro is bought", async ({ app, page }) => {
  await app.start();
  for (const step of ["/station", "/match", "/paste", "/zone", ""]) {
    await page.goto(`/ports/new${step}`);
    await expect(app.heading("Part of Ebbmark Pro")).toBeVisible();
  }

  await app.tap("See what Pro adds");
  await app.tap("Buy Pro");
  await expect(app.heading("New port")).toBeVisible();
});

test("a link to something that doesn't exist says so, with a way Home", async ({ app, page }) => {
  await app.startAsPro();
  for (const [link, title] of [
    ["/ports/nowhere", "No such port"],
    ["/notes/nothing", "No such note"],
    ["/forecast/2027-02-31", "Not in the forecast"],
    ["/_sitemap", "No such screen"],
  ]) {
    await page.goto(link);
    await expect(app.heading(title)).toBeVisible();
    await app.tap("Go to Home");
    await expect(app.heading("San Francisco")).toBeVisible();
  }
});

test("on a small phone, the first screen's button lies past its last caution", async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.launch();
  await expect(app.button("I understand")).not.toBeInViewport();

  await app.tap("Read on");
  await expect(app.text("Height is not depth")).toBeInViewport();
  await app.choose("Feet");
  await app.tap("I understand");
  await expect(app.part("current-height")).toContainText("ft");
});
