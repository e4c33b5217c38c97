import type { App } from "./support/App";
import { expect, test } from "./support/test";

test("from Home to Dover's tide in summer time, in six taps and one search", async ({
  app,
  page,
}) => {
  const catalogueRequests = [];
  page.on(
    "request",
    (request) => /catalogue/.test(request.url()) && catalogueRequests.push(request),
  );
  await app.startAsPro({ at: "2027-07-15T11:00:00Z" });

  await app.tap("Ports");
  await app.tap("Add custom port");
  expect(catalogueRequests).toHaveLength(0);
  await app.tap("Find a station");
  await expect(app.field("Name, region or country")).toBeFocused();
  await page.keyboard.type("DÓVER");
  await expect(app.button("Dover, New Hampshire")).toBeVisible();
  await app.tap("Dover, England");
  await expect(app.button(/^The datum is estimated/)).toBeVisible();
  await app.tap("Save");
  await app.tap("Dover");

  await expect(app.text("Thu 15 Jul · 12:00 · UTC+1")).toBeVisible();
  await expect(app.text("above LAT (estimated)")).toBeVisible();
  await expect(app.button(/^Sample data/)).toBeVisible();
  await expect(app.text("Station data: TICON-4, CC BY 4.0")).toBeVisible();
  expect(catalogueRequests).toHaveLength(1);
});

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

test("Honolulu pasted in feet and local phase becomes metres and Greenwich phase", async ({
  app,
}) => {
  // Figures from NOAA's harmonic constituents for station 1612340.
  const table = [
    "Constituent #\tName\tAmplitude\tPhase\tSpeed",
    "1\tM2\t0.56\t129.5\t28.984104",
    "2\tS2\t0.18\t114.7\t30.0",
    "4\tK1\t0.49\t76.3\t15.041069",
    "6\tO1\t0.27\t76.4\t13.943035",
    "11\tNU2\t0.02\t130.8\t28.512583",
  ].join("\n");
  await app.startAsPro();
  await app.tap("Ports");
  await app.tap("Add custom port");
  await app.fill({
    Name: "Oahu",
    Latitude: "21.3",
    Longitude: "-157.9",
    "Offset (minutes)": "-600",
  });

  await app.tap("Paste constants");
  await app.fill({ "Table of constants": table });
  await expect(app.text("Read 4 constituents, skipped 1")).toBeVisible();
  await app.tap("Use these constants");
  await expect(app.text("Choose the time zone of the phases")).toBeVisible();
  await app.choose("ft");
  await app.field("Phases are in").selectOption({ label: "Local, UTC−10" });
  await app.fill({ "Z0 (ft)": "0.82", "Table of constants": `${table}\n` });
  await app.tap("Use these constants");

  await expect(app.field("Z0 (m)")).toHaveValue("0.25");
  await expect(app.field("M2 amplitude (m)")).toHaveValue("0.171");
  await expect(app.field("M2 phase (°)")).toHaveValue(/^59\.3/);
  await expect(app.field("K1 phase (°)")).toHaveValue(/^226\.7/);
  await app.tap("Save");
  await expect(app.button("Oahu")).toHaveAccessibleName(/0\.\d\d m and rising/);
});
