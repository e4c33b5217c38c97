import { tour } from "../support/tour";

tour("the first screen", { start: "fresh" }, async (app, see) => {
  await see("welcome", app.button("I understand"));
});

tour("Settings and Upgrade", { start: "free" }, async (app, see) => {
  await app.tap("Settings");
  await see("settings", app.button("Export backup"));
  for (const page of ["Disclaimer", "Privacy", "Credits"]) {
    await app.tap(page);
    await see(page.toLowerCase(), app.heading(page));
    await app.tap("Back");
  }
  await app.tap("Ebbmark Pro");
  await see("upgrade", app.button("Buy Pro"));
});
