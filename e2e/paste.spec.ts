import { expect, test } from "./support/test";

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
  await expect(app.text(/^Read 4 constituents, skipped 1/)).toBeVisible();
  await app.tap("Use these constants");
  await app.choose("ft");
  await expect(app.text("Choose the time zone of the phases")).toBeVisible();
  await app.field("Phases are in").selectOption({ label: "Local, UTC−10" });
  await app.fill({ "Mean sea level (Z0), in ft": "0.82", "Table of constants": `${table}\n` });
  await app.tap("Use these constants");

  await expect(app.field("Z0 (m)")).toHaveValue("0.25");
  await expect(app.field("M2 amplitude (m)")).toHaveValue("0.171");
  await expect(app.field("M2 phase (°)")).toHaveValue(/^59\.3/);
  await expect(app.field("K1 phase (°)")).toHaveValue(/^226\.7/);
  await app.tap("Save");
  await expect(app.button("Oahu")).toHaveAccessibleName(/0\.\d\d m, .*rising/);
});

test("a Japanese table is pointed at and read from its own meridian", async ({ app, page }) => {
  // Figures from the Japan Meteorological Agency's Kushimoto.
  const table = "K1  ,21.84,186.62,   M2  ,45.80,173.47\nT2  , 1.30,194.86,   S2  ,20.48,196.46";
  const choice = (group: string, name: string) =>
    page.getByRole("radiogroup", { name: group }).getByRole("radio", { name });
  await app.startAsPro();
  await page.goto("/ports/new/paste");
  await app.fill({ "Table of constants": table });
  await choice("M2's amplitude is", "45.80").click();
  await choice("M2's phase is", "173.47").click();
  await app.choose("cm");
  await app.field("Phases are in").selectOption({ label: "The station's own meridian" });
  await app.fill({ "The station's longitude": "135.77", "Mean sea level (Z0), in cm": "105" });
  await app.tap("Use these constants");

  await expect(app.field("M2 amplitude (m)")).toHaveValue("0.458");
  await expect(app.field("M2 phase (°)")).toHaveValue("261.9");
  await expect(app.field("Longitude")).toHaveValue("135.77");
});

test("another table is asked about afresh, and one with no M2 is questioned", async ({
  app,
  page,
}) => {
  await app.startAsPro();
  await page.goto("/ports/new/paste");
  await app.fill({ "Table of constants": "M2 0.56 129.5" });
  await app.choose("ft");
  await app.fill({ "Table of constants": "S2 1 30" });
  await app.tap("Use these constants");
  await expect(app.text("Choose the table's unit")).toBeInViewport();

  await app.choose("m");
  await app.field("Phases are in").selectOption({ label: "Greenwich (UTC or GMT)" });
  await app.fill({ "Mean sea level (Z0), in m": "2" });
  await app.tap("Use these constants");
  await expect(app.dialog()).toContainText("no M2");
  await app.answer("Use it anyway");
  await expect(app.field("S2 phase (°)")).toHaveValue("30");
});

test("pasted constants don't keep the credit of those that they replace", async ({ app, page }) => {
  await app.startAsPro();
  await app.tap("Ports");
  await app.tap("Options for Boston");
  await app.answer("Edit");
  await expect(app.text(/^Station data: NOAA/)).toBeVisible();
  await app.tap("Paste constants");
  await app.fill({ "Table of constants": "Z0 = 2\nName,Amp (m),Phase (GMT)\nM2,0.5,100" });
  await app.tap("Use these constants");
  await expect(app.field("Z0 (m)")).toHaveValue("2");
  await expect(app.text(/^Station data/)).toHaveCount(0);
  await app.tap("Save");
  await app.button("Options for Boston").waitFor();

  await page.goto("/settings");
  expect(JSON.parse(await app.exportBackup()).ports).toContainEqual(
    expect.objectContaining({ name: "Boston", isCalibrated: true, stationId: null, datum: null }),
  );
});
