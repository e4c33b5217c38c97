import { openStation, restoreReleasedStations, switchTo, WEYMOUTH } from "../support/stations";
import { tour } from "../support/tour";

tour("About these tides", { start: "free" }, async (app, see) => {
  await app.tap(/^Sample data/);
  await see("about", app.heading("About these tides"));
  await app.tap("Back");

  await openStation(app, WEYMOUTH);
  await see("station-free", app.button("Get these tides"));
  await app.tap("Get these tides");
  await see("upgrade-station", app.button("Buy Pro"));
});

tour("a station", { start: "pro" }, async (app, see) => {
  await openStation(app, WEYMOUTH);
  await see("station", app.part("curve"));
  await app.tap("Use this port");
  await app.button(/^Weymouth gauge/).scrollIntoViewIfNeeded();
  await see("home-station", app.button(/^Weymouth gauge/));
});

tour("corrections", { start: "pro" }, async (app, see) => {
  await restoreReleasedStations(app);
  await app.tap("Ports");
  await app.fill({ "Find a beach, town or harbour": "hastings pier" });
  await see("ports-misnamed", app.text(/^Another harbour's tide/));
  await app.tap("Back");

  await switchTo(app, "Hastings Pier");
  await see("home-misnamed", app.button("Use Hastings Pier's tides"));
  await app.tap(/^Teignmouth Pier gauge/);
  await see("about-misnamed", app.heading("About these tides"));
  await app.tap("Back");

  await switchTo(app, "Solenzara");
  await see("home-withdrawn", app.button("Find another station"));
  await switchTo(app, "Vancouver");
  await see("home-corrected", app.button("Update this port"));
  await app.tap("Update this port");
  await see("keep-level", app.dialog());
});
