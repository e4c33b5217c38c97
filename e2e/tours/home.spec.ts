import { LONG_NAME, tour } from "../support/tour";

tour("Home and the water level", { start: "free" }, async (app, see) => {
  await see("home", app.part("curve"));
  await app.tap("Set a water level");
  await see("level-empty", app.heading("Water level"));
  await app.page.getByRole("textbox").fill("1.2");
  await see("level", app.part("above-level"));
  await app.tap("Save");
  await see("home-level", app.part("curve"));
});

tour("Home at a custom port", { start: "pro" }, async (app, see) => {
  await app.moveToNewPort(LONG_NAME);
  await see("home-long-name", app.button("Forecast"));
  await app.moveToNewPort("Still Water", { "S2 amplitude (m)": "0" });
  await see("home-no-data", app.text("No harmonic data"));
});
