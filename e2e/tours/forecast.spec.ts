import { openStation, WEYMOUTH } from "../support/stations";
import { LONG_NAME, tour } from "../support/tour";

async function seeEveryView(app, see, name) {
  await app.choose("Table");
  await see(`${name}-table`, app.part("forecast-day"));
  await app.choose("Curve");
  await see(`${name}-curve`, app.part("curve"));
  await app.choose("Month");
  await see(`${name}-month`, app.part("month-day"));
}

tour("the free Forecast", { start: "free" }, async (app, see) => {
  await app.tap("Forecast");
  await see("forecast-free", app.part("locked-day"));
  await app.tap("Change port");
  await see("forecast-ports", app.dialog());
});

tour("Forecast on a mixed tide", { start: "pro" }, async (app, see) => {
  await app.tap("Forecast");
  await seeEveryView(app, see, "mixed");

  await app.part("best-low").first().click();
  await see("day", app.part("curve"));
  await app.part("hour").last().scrollIntoViewIfNeeded();
  await see("day-hours", app.part("hour"));
});

tour("Forecast with a level and a note", { start: "pro" }, async (app, see) => {
  await app.tap("Forecast");
  await app.tap(/^Today/);
  await app.tap("Add a note for this day");
  await app.fill({ Note: "Clams at the low" });
  await app.tap("Save");
  await app.tap("Set a water level");
  await app.page.getByLabel(/^Level in/).fill("1.2");
  await app.tap("Save");
  await see("day-level", app.part("turn"));

  await app.tap("Back");
  await see("level-table", app.part("forecast-day"));
  await app.choose("Month");
  await see("note-month", app.part("note-mark"));
});

tour("Forecast on a diurnal tide, over a clock change", { start: "pro" }, async (app, see) => {
  await app.tap("Forecast");
  await app.tap("Change port");
  await app.dialog().getByRole("radio", { name: "Pensacola" }).click();
  await app.tap("Pick a date");
  await app.tap("Next year");
  await app.tap("Nov 2028");
  await app.tap(/^Monday,? (?:6 November|November 6)/);
  await app.tap("Previous week");
  await seeEveryView(app, see, "diurnal");

  await app.choose("Table");
  await app.tap(/^Sunday/);
  await app.part("hour").last().scrollIntoViewIfNeeded();
  await see("day-clock-change", app.part("hour"));
});

tour("Forecast where turns crowd", { start: "pro" }, async (app, see) => {
  await openStation(app, WEYMOUTH);
  await app.tap("Use this port");
  await app.tap("Forecast");
  await see("crowded-table", app.part("forecast-day"));
  await app.tap(/^Friday/);
  await app
    .text(/^Near low/)
    .first()
    .scrollIntoViewIfNeeded();
  await see("day-rough", app.part("turn"));
});

const MADE_UP_TIDES = {
  large: { "Z0 (m)": "3", "S2 amplitude (m)": "7" },
  flat: { "S2 amplitude (m)": "0.005", Latitude: "80" },
};

for (const [name, fields] of Object.entries(MADE_UP_TIDES)) {
  tour(`Forecast on a ${name} tide`, { start: "pro" }, async (app, see) => {
    await app.moveToNewPort(LONG_NAME, fields);
    await app.tap("Forecast");
    await seeEveryView(app, see, name);
  });
}
