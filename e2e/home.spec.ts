import { App } from "./support/App";
import { layoutFaults } from "./support/inspect";
import { openStation, WEYMOUTH } from "./support/stations";
import { expect, test } from "./support/test";
import { fingerOn } from "./support/touch";

test("with the phone in Sydney, Home shows San Francisco's day and tide", async ({ app, page }) => {
  await app.start();

  await expect(app.text("Mon 18 Jan · 10:42 · UTC−8")).toBeVisible();
  await expect(app.part("current-tide")).toHaveText(/^0\.95m.Falling$/);
  await expect(app.button("above MLLW")).toBeVisible();
  await expect(app.part("next-low")).toHaveText("Next low−0.16 m14:24in 3 h 42 min");
  await expect(app.part("next-high")).toHaveText("Next high1.31 m21:24in 10 h 42 min");
  await expect(app.part("sky")).toHaveText(
    "Waxing gibbous85% lit · 11.0 days oldSunrise 07:23Sunset 17:18",
  );
  await expect(app.part("tide-chart")).toContainText("0 m1 m2 m");
  await expect(page.getByRole("slider")).toHaveAccessibleName(
    "Tide curve. Low 0.77 m at 00:39. High 1.89 m at 07:10. Low −0.16 m at 14:24. High 1.31 m at 21:24.",
  );
});

for (const [width, height, insets, locale] of [
  [390, 844, { top: 47, bottom: 34 }, "en-US"],
  [375, 667, { top: 20, bottom: 0 }, "en-GB"],
]) {
  test.describe(() => {
    test.use({ viewport: { width, height }, locale });

    test(`all of Home fits a ${width}×${height} phone, with a level too`, async ({ app }) => {
      await app.setInsets(insets);
      await app.start();
      await expect(app.button(/^Sample data/)).toBeInViewport({ ratio: 1 });

      await app.tap("Set a water level");
      await app.fill({ "Level in metres": "1.2" });
      await app.tap("Save");
      await expect(app.part("level-now")).toBeVisible();
      await expect(app.button(/^Sample data/)).toBeInViewport({ ratio: 1 });
    });
  });
}

for (const [width, height] of [
  [1180, 820],
  [820, 1180],
  [768, 1024],
]) {
  test(`a ${width}×${height} tablet shows the week beside all of Home`, async ({ app, page }) => {
    await page.setViewportSize({ width, height });
    await app.startAsPro();
    await app.chartsSettled();

    await expect(app.part("forecast-day")).toHaveCount(7);
    await expect(app.button(/^Sample data/)).toBeInViewport({ ratio: 1 });
    expect(await layoutFaults(page)).toEqual([]);
  });
}

test("tomorrow is one tap away, and today's page has Home's moon", async ({ app, page }) => {
  await app.start({ at: "2027-01-19T07:00:00Z" });
  const moon = await app.part("sky").textContent();

  await app.tap("Tomorrow's tides");
  await expect(app.part("tide-chart")).toContainText("08:04");

  await page.goto("/forecast/2027-01-18");
  await expect(app.part("sky")).toHaveText(moon);
});

test("on the evening before the clocks change, Home names both offsets", async ({ app }) => {
  await app.start({ at: "2027-03-14T07:00:00Z" });

  await expect(app.text("Sat 13 Mar · 23:00 · UTC−8, then UTC−7")).toBeVisible();
});

test("where times are rough, Home also says how long the water stands near each turn", async ({
  app,
}) => {
  await app.startAsPro();
  await openStation(app, WEYMOUTH);
  await app.tap("Use this port");

  await expect(app.part("next-high")).toContainText(/Near high\s\d\d:\d[05] to \d\d:\d[05]$/);
  await expect(app.part("next-low")).toContainText(/Near low\s\d\d:\d[05] to \d\d:\d[05]$/);
});

test("summer time is applied and named", async ({ app }) => {
  await app.start({ at: "2027-07-15T19:00:00Z" });

  await expect(app.text("Thu 15 Jul · 12:00 · UTC−7")).toBeVisible();
});

for (const [date, hours, offsets] of [
  ["2027-03-14", 23, "UTC−8, then UTC−7"],
  ["2027-11-07", 25, "UTC−7, then UTC−8"],
]) {
  test(`${date} is drawn as ${hours} hours`, async ({ app }) => {
    await app.start({ at: `${date}T20:00:00Z`, link: `/forecast/${date}` });
    const noon = await app.part("tide-chart").getByText("12", { exact: true }).boundingBox();

    expect((noon.x + noon.width / 2) / 390).toBeCloseTo((hours - 12) / hours, 2);
    await expect(app.part("hour")).toHaveCount(hours);
    await expect(app.text(new RegExp(offsets))).toBeVisible();
  });
}

test("left open, Home rolls over at the port's midnight", async ({ app, page }) => {
  await app.start({ at: "2027-01-19T07:58:00Z" });
  await expect(app.part("next-low")).toContainText("01:40Tue");
  await page.clock.fastForward("02:00");

  await expect(app.text("Tue 19 Jan · 00:00 · UTC−8")).toBeVisible();
  await expect(app.part("next-low")).toContainText("01:40in 1 h 40 min");
  await expect(app.part("tide-chart")).toContainText("08:04");
});

test("Home rests in the background, and is current on return", async ({ app, page }) => {
  const setVisibility = (value) =>
    page.evaluate((state) => {
      Object.defineProperty(document, "visibilityState", { value: state, configurable: true });
      document.dispatchEvent(new Event("visibilitychange"));
    }, value);
  await app.start();

  await setVisibility("hidden");
  await page.clock.fastForward("06:00:00");
  await expect(app.text("Mon 18 Jan · 10:42 · UTC−8")).toBeVisible();

  await setVisibility("visible");
  await expect(app.text("Mon 18 Jan · 16:42 · UTC−8")).toBeVisible();
  await expect(app.part("current-tide")).toContainText("Rising");
});

test("around a turn, Home says that it is now", async ({ app, page }) => {
  await app.start({ at: "2027-01-18T22:21:00Z" });
  await expect(app.text("Low water now")).toBeVisible();

  await page.clock.fastForward("10:00");
  await expect(app.text("Low water now")).toBeHidden();
});

test.describe("with reduced motion", () => {
  test.use({ contextOptions: { reducedMotion: "reduce" } });

  test("a reading is on its turn as soon as the finger lifts", async ({ app, page }) => {
    await app.start();
    const curve = page.getByRole("slider");
    const { width } = (await curve.boundingBox())!;
    const finger = await fingerOn(curve);
    await finger.press(0.3);
    await finger.move(0.4);
    await finger.move(14.53 / 24);
    await expect(app.part("reading")).toContainText("14:24");

    await app.holdClock();
    await finger.lift();
    await expect(app.button("Back to now")).toBeVisible();
    await page.clock.runFor(32);

    const dot = (await app.part("reading").getByTestId("dot").boundingBox())!;
    expect(dot.x + dot.width / 2).toBeCloseTo((14.4 / 24) * width, 0);
  });
});

test("a drag reads the curve and lands on a turn, and a forgotten reading gives way", async ({
  app,
  page,
}) => {
  await app.start();
  const finger = await fingerOn(page.getByRole("slider"));
  await finger.press(0.3);
  await finger.move(0.45);
  const halo = app.part("reading").getByTestId("dot");
  await expect(halo).not.toHaveCSS("background-color", "rgba(0, 0, 0, 0)");
  await finger.move(14.5 / 24);
  await expect(app.part("reading")).toHaveText("14:24 · −0.16 m");
  await expect(halo, "over the low's label").toHaveCSS("background-color", "rgba(0, 0, 0, 0)");

  await finger.lift();
  await expect(app.button("Back to now")).toBeVisible();
  await page.clock.fastForward("00:30");
  await expect(app.part("now-marker")).toHaveText("Now");
});

test("a hold reads the curve under the finger, until the user goes back to now", async ({
  app,
  page,
}) => {
  await app.start();
  const finger = await fingerOn(page.getByRole("slider"));
  const dotOf = (marker) => app.part(marker).getByTestId("dot").boundingBox();
  const { x, y } = await dotOf("now-marker");

  await finger.press(0.75);
  await expect(app.part("reading")).toContainText("18:00");
  await finger.move(10.7 / 24);
  await expect
    .poll(() => dotOf("reading"))
    .toMatchObject({ x: expect.closeTo(x, 0), y: expect.closeTo(y, 0) });

  await finger.lift();
  await app.tap("Back to now");
  await expect(app.part("reading")).toHaveCount(0);
});

test("a finger feels each turn once, whether it lands on it or sweeps past", async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    window.tapsFelt = 0;
    navigator.vibrate = () => ++window.tapsFelt;
  });
  await app.start();
  const finger = await fingerOn(page.getByRole("slider"));
  await finger.press(5 / 24);
  await expect(app.part("reading")).toContainText("05:00");

  const felt = [];
  for (const [hour, time] of [
    [6, "06:00"],
    [7.1, "07:10"],
    [8, "08:00"],
    [16, "16:00"],
  ]) {
    await finger.move(hour / 24);
    await expect(app.part("reading")).toContainText(time);
    felt.push(await page.evaluate(() => window.tapsFelt));
  }
  expect(felt).toEqual([0, 1, 1, 2]);
});

test("after a change of port, Home is at its top with no reading", async ({ app, page }) => {
  await app.start({ link: "/?textScale=2" });
  await page.getByRole("slider").click();
  await expect(app.part("reading")).toContainText("12:00");

  await app.tap("Ports");
  await app.tap("Boston");
  await expect(app.heading("Boston")).toBeInViewport();
  await expect(app.part("reading")).toHaveCount(0);
});

test("a finger that moves up the curve scrolls the page instead", async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.start({ link: "/forecast/2027-01-18" });
  const chartTop = async () => (await app.part("tide-chart").boundingBox()).y;
  const finger = await fingerOn(page.getByRole("slider"));
  const topBefore = await chartTop();

  await finger.press(0.5, 0.9);
  for (const down of [0.8, 0.6, 0.4, 0.2]) await finger.move(0.505, down);
  await finger.lift();

  await expect.poll(chartTop).toBeLessThan(topBefore - 100);
  await expect(app.part("reading")).toHaveCount(0);
});

test("a port with only zero amplitudes has no harmonic data, on Home and in Forecast", async ({
  app,
}) => {
  await app.startAsPro();
  await app.moveToNewPort("Still Water", { "S2 amplitude (m)": "0" });
  await expect(app.heading("No harmonic data")).toBeVisible();

  await app.tap("Forecast");
  await expect(app.heading("Forecast")).toBeVisible();
  await expect(app.heading("No harmonic data")).toBeVisible();
});

test("a second tab says why it can't open, and opens once the first is closed", async ({
  app,
  context,
}) => {
  await app.start();
  const second = new App(await context.newPage());
  await second.page.goto("/");
  await expect(second.text(/^Ebbmark is open in another tab/)).toBeVisible();

  await app.page.close();
  await second.tap("Try again");
  await expect(second.heading("San Francisco")).toBeVisible();
});

test.describe("on the smallest phone, in feet and 12-hour times", () => {
  test.use({ viewport: { width: 320, height: 568 }, locale: "en-US" });

  for (const [name, fields, label] of [
    ["a turn at 00:02", { "S2 phase (°)": "1" }, "12:02 am"],
    ["a turn at 23:59", { "S2 phase (°)": "359.5" }, "11:59 pm"],
    ["a 14 m range below the datum", { "S2 amplitude (m)": "7", "Z0 (m)": "-90" }, "−318.24"],
    ["slight turns", { "S2 amplitude (m)": "0.01" }, "6.59"],
  ]) {
    test(`Home stays whole with ${name}`, async ({ app, page }) => {
      await app.startAsPro();
      await app.tap("Settings");
      await app.field("Height unit").selectOption("ft");
      await app.tap("Back");
      await app.moveToNewPort("Edge Case", fields);

      await expect(app.part("tide-chart")).toContainText(label);
      await expect(app.text(/barely changes$/)).toHaveCount(name === "slight turns" ? 2 : 0);
      await app.chartsSettled();
      expect(await layoutFaults(page)).toEqual([]);
    });
  }
});
