import { tour } from "../support/tour";

tour("a locked link", { start: "free", path: "/forecast/2027-01-22" }, async (app, see) => {
  await see("locked", app.heading("Part of Ebbmark Pro"));
});

tour("an unknown link", { start: "free", path: "/nowhere" }, async (app, see) => {
  await see("not-found", app.heading("No such screen"));
});
