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
