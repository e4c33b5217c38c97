import { tour } from "../support/tour";

tour("the free Forecast", { start: "free" }, async (app, see) => {
  await app.tap("Forecast");
  await see("forecast-free", app.part("locked-day"));
});

tour("Forecast", { start: "pro" }, async (app, see) => {
  await app.tap("Forecast");
  await see("forecast", app.part("forecast-day"));
  await app.part("forecast-day").first().click();
  await see("day", app.part("curve"));
  await app.part("hour").last().scrollIntoViewIfNeeded();
  await see("day-hours", app.part("hour"));
  await app.tap("Back");
  await app.choose("Curve");
  await see("week", app.part("curve"));
});
