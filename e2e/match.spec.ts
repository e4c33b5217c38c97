import { App } from "./support/App";
import { expect, test } from "./support/test";

// NOAA's predictions for Monterey on 15 January 2014, in local time and metres.
const MONTEREY = [
  ["Low", "03:15", "0.79"],
  ["High", "9:16 am", "1,71"],
  ["Low", "1633", "−0.12"],
  ["High", "11.14 PM", "1.22"],
];

async function enterTides(app: App, tides) {
  await app.startAsPro({ at: "2014-01-15T20:00:00Z" });
  await app.tap("Ports");
  await app.tap("Edit San Francisco");
  await app.fill({ Name: "Monterey" });
  await app.tap("Match my tide table");
  for (const [index, [type, time, height]] of tides.entries()) {
    if (index >= 2) await app.tap("Add a tide");
    await app.part("table-entry").nth(index).getByRole("radio", { name: type }).click();
    await app.fill({ [`Tide ${index + 1} time`]: time, [`Tide ${index + 1} height (m)`]: height });
  }
  await app.tap("Match");
}

test("four tides turn San Francisco's constants into Monterey's", async ({ app }) => {
  await enterTides(app, MONTEREY);
  await expect(app.text("59 min earlier")).toBeVisible();
  await expect(app.text("× 0.87")).toBeVisible();
  await app.tap("Change the tides");
  await expect(app.field("Tide 4 height (m)")).toHaveValue("1.22");
  await app.tap("Match");
  await app.tap("Use this fit");
  await expect(app.field("Z0 (m)")).toHaveValue("0.858");
  await app.tap("Save");
  await app.tap("Monterey");

  await expect(app.part("next-low")).toContainText("16:21");
  await expect(app.text("above datum")).toBeVisible();
  await expect(app.button(/^Sample data/)).toHaveCount(0);
});

test("a mistyped tide gets a message on its own card", async ({ app }) => {
  await enterTides(app, MONTEREY.with(0, ["Low", "05:15", "0.79"]));

  await expect(app.part("table-entry").first().getByRole("alert")).toBeInViewport();
});

test("feet typed as metres are questioned before they are applied", async ({ app }) => {
  const inFeet = ["2.6", "5.6", "-0.4", "4.0"];
  await enterTides(
    app,
    MONTEREY.map((tide, index) => tide.with(2, inFeet[index])),
  );
  await app.tap("Use this fit");

  await expect(app.dialog()).toContainText(/Multiply the range by 2\.8\d\?.*in metres/);
});
