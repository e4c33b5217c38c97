import type { App } from "./support/App";
import { enterTides } from "./support/match";
import { expect, test } from "./support/test";

// NOAA's predictions for Monterey on 15 January 2014, in local time and metres.
const MONTEREY = [
  ["Low", "03:15", "0.79"],
  ["High", "9:16 am", "1,71"],
  ["Low", "1633", "−0.12"],
  ["High", "11.14 PM", "1.22"],
];
const IN_FEET = ["2.6", "5.6", "-0.4", "4.0"].map((feet, index) => MONTEREY[index].with(2, feet));

async function match(app: App, tides, unit = "Metres") {
  await app.startAsPro({ at: "2014-01-15T20:00:00Z" });
  await app.tap("Ports");
  await app.tap("Options for San Francisco");
  await app.answer("Edit");
  await app.fill({ Name: "Monterey" });
  await app.tap("Match my tide table");
  await app.choose(unit);
  await enterTides(app, tides);
  await app.tap("Match");
}

test("four tides turn San Francisco's constants into Monterey's", async ({ app }) => {
  await match(app, MONTEREY);
  await expect(app.part("match-changes")).toContainText(/High water1 h \d min earlier/);
  await expect(app.heading("Wednesday 15 January 2014")).toBeVisible();
  await app.tap("Use this match");
  await expect(app.field("Z0 (m)")).toHaveValue(/^0\.8[4-7]/);
  await app.tap("Save");
  await app.tap("Monterey");

  await expect(app.part("next-low")).toContainText(/16:(2[5-9]|3\d)/);
  await expect(app.button(/^Sample data/)).toHaveCount(0);
});

test("each way back from the report returns to the tides, and asks before dropping them", async ({
  app,
  page,
}) => {
  await match(app, MONTEREY);
  for (const goBack of [() => app.tap("Back"), () => page.goBack()]) {
    await expect(app.heading("Your match")).toBeVisible();
    await goBack();
    await expect(app.field("Tide 4 height (m)")).toHaveValue("1.22");
    await app.tap("Match");
  }
  await app.tap("Add or change tides");
  await app.tap("Back");
  await app.answer("Discard");

  await expect(app.field("Z0 (m)")).toHaveValue("0.951");
});

test("a mistyped height in a table in feet is left out, unless it is kept", async ({ app }) => {
  await match(app, IN_FEET.with(3, ["High", "23:14", "14.0"]), "Feet");
  await expect(app.part("warning")).toContainText(/Tide 4's height.*14\.00 ft.*near 4\.\d\d ft/);
  await expect(app.part("matched-day")).toContainText("High, left out");
  await expect(app.part("match-changes")).toContainText("smaller");

  await app.choose("Keep it");
  await expect(app.part("match-changes")).toContainText("larger");
});

test("feet typed as metres are questioned before they are used", async ({ app }) => {
  await match(app, IN_FEET);
  await app.tap("Use this match");

  await expect(app.dialog()).toContainText(/Read in metres, they give 2\.\d times/);
});
