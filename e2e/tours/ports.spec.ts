import { LONG_NAME, tour } from "../support/tour";

const SEARCH = "Find a beach, town or harbour";

tour("free Ports", { start: "free" }, async (app, see) => {
  await app.tap("Ports");
  await see("ports-free", app.button("Boston"));

  await app.fill({ [SEARCH]: "lyme regis" });
  await see("search-town", app.heading("Near Lyme Regis"));
  await app.fill({ [SEARCH]: "newqay" });
  await see("search-far-off", app.heading("Near Newquay"));
  await app.fill({ [SEARCH]: "bos" });
  await see("search-own", app.heading("Your ports"));
  await app.fill({ [SEARCH]: "santa catalina is" });
  await see("search-aliases", app.heading("Stations and places"));
  await app.fill({ [SEARCH]: "japan" });
  await see("search-country", app.heading("Japan"));
  await app.fill({ [SEARCH]: "qqqq" });
  await see("search-nothing", app.heading("No place found"));
});

tour("Ports", { start: "pro" }, async (app, see) => {
  await app.moveToNewPort(LONG_NAME);
  await app.tap("Ports");
  await see("ports", app.button("Boston"));
  await app.tap("Options for Boston");
  await see("ports-menu", app.button("Move to top"));
  await app.answer("Edit");

  await app.tap("Find a station");
  await see("stations-empty", app.text(/ stations$/));
  await app.tap("Back");
  await app.tap(/^Time zone/);
  await see("zones", app.button("Fixed offset"));
  await app.fill({ "Town, country or time zone": "pacific" });
  await see("zones-found", app.button("Los Angeles"));
});
