import { fingerOn } from "../support/touch";
import { LONG_NAME, tour } from "../support/tour";

tour("Home and the water level", { start: "free" }, async (app, see) => {
  await see("home", app.part("curve"));

  const finger = await fingerOn(app.page.getByRole("slider").first());
  await finger.press(0.7);
  await see("home-held", app.part("reading"));
  await finger.lift();
  await see("home-read", app.button("Back to now"));
  await app.tap("Back to now");

  await app.tap("Set a water level");
  await see("level-empty", app.heading("Water level"));
  await app.tap("Use the height now");
  await app.choose("Below");
  await see("level", app.part("level-day"));
  await app.tap("Save");
  await see("home-level", app.part("level-now"));
});

tour("Home on other tides", { start: "pro" }, async (app, see) => {
  const seeCurve = async (state: string) => {
    await app.part("tide-chart").first().scrollIntoViewIfNeeded();
    await see(state, app.part("curve"));
  };
  await app.tap("Ports");
  await app.tap("Pensacola");
  await seeCurve("home-diurnal");
  await app.moveToNewPort("Big Water", { "S2 amplitude (m)": "6.5", "Z0 (m)": "7" });
  await seeCurve("home-large");
  await app.moveToNewPort("Mill Pond", { "S2 amplitude (m)": "0.012" });
  await seeCurve("home-flat");
  await app.moveToNewPort(LONG_NAME);
  await see("home-long-name", app.heading(LONG_NAME));
  await app.moveToNewPort("Still Water", { "S2 amplitude (m)": "0" });
  await see("home-no-data", app.text("No harmonic data"));
});
