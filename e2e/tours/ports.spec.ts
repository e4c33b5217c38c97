import { LONG_NAME, tour } from "../support/tour";

tour("free Ports", { start: "free" }, async (app, see) => {
  await app.tap("Ports");
  await see("ports-free", app.button("Boston"));
});

tour("Ports", { start: "pro" }, async (app, see) => {
  await app.moveToNewPort(LONG_NAME);
  await app.tap("Ports");
  await see("ports", app.button("Boston"));
});
