import { expect, test } from "./support/test";

for (const gapMs of [150, 300]) {
  test(`taps ${gapMs} ms apart move one screen, forwards or back`, async ({ app, page }) => {
    await app.launch();
    await app.doubleTap(app.button("I understand"), gapMs);
    await expect(app.part("current-height")).toBeVisible();

    for (const action of ["Ports", "Forecast", "Notes", "Settings"]) {
      await app.doubleTap(app.button(action), gapMs);
      await expect(page).toHaveURL(`/${action.toLowerCase()}`);
      await app.tap("Back");
    }

    await app.tap("Settings");
    await app.tap("Privacy");
    await app.doubleTap(app.button("Back"), gapMs);
    await expect(app.heading("Settings")).toBeVisible();
  });
}

test("a double tap on a lock doesn't buy Pro", async ({ app, page }) => {
  await app.start({ link: "/forecast" });
  await app.doubleTap(app.button(/^Upgrade to see/));
  await page.clock.runFor(2000);

  await expect(app.button("Buy Pro")).toBeEnabled();
});

test("a quick tap somewhere else still works", async ({ app }) => {
  await app.start();
  await app.button("Settings").click({ trial: true });
  await app.holdClock();
  await app.tap("Settings");
  await app.tap("Privacy");

  await expect(app.heading("Privacy")).toBeVisible();
});

test("every fast tap on a stepper counts", async ({ app, page }) => {
  await app.startAsPro();
  await page.goto("/forecast/2027-01-19");
  await app.doubleTap(app.button("Next day"), 150);

  await expect(page).toHaveURL("/forecast/2027-01-21");
});
