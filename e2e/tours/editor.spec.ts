import { LONG_NAME, tour } from "../support/tour";

tour("the port editor", { start: "pro" }, async (app, see) => {
  await app.tap("Ports");
  await app.tap("Add custom port");
  await see("editor-blank", app.field("Name"));
  await app.tap("Save");
  await see("editor-errors", app.text("Name can't be empty"));
  await app.tap("Back");

  await app.tap("Options for Tokyo");
  await app.answer("Edit");
  await see("editor", app.part("tide-chart"));
  await app.fill({ Name: LONG_NAME, "K1 phase (°)": "360" });
  await app.tap("Save");
  await see("editor-constants", app.text(/^Phase must be/));
});

const UNCLEAR = "Onda;Velocidad;Amplitud;Fase\nS2;30,0000;20,48;196,46\nK1;15,0411;21,84;186,62";
const HEADED = `tide freq amp amp_err pha pha_err snr
M2 0.0805114 0.6200 0.002 141.50 0.10 9.6e+04
M6 0.2415342 0.0100 0.002 80.00 9.10 25`;

tour("Paste constants", { start: "pro" }, async (app, see) => {
  const point = (quantity: string, name: string) =>
    app.page.getByRole("radiogroup", { name: quantity }).getByRole("radio", { name }).click();

  await app.tap("Ports");
  await app.tap("Add custom port");
  await app.tap("Paste constants");
  await see("paste-empty", app.field("Table of constants"));
  await app.fill({ "Table of constants": "M2 0.576" });
  await see("paste-refused", app.text(/^Line 1:/));
  await app.fill({ "Table of constants": HEADED });
  await app.text(/^Read 1 constituent/).scrollIntoViewIfNeeded();
  await see("paste-read", app.text(/^Read 1 constituent/));

  await app.fill({ "Table of constants": UNCLEAR });
  await app.tap("Use these constants");
  await see("paste-columns", app.text(/^Point to one number/));
  await point("S2's amplitude is", "20,48");
  await point("S2's phase is", "196,46");
  await app.choose("cm");
  await app.field("Phases are in").selectOption({ label: "The station's own meridian" });
  await see("paste-units", app.text("Longitude must be a number"));
  await app.fill({ "The station's longitude": "135.77", "Mean sea level (Z0), in cm": "105" });
  await app.tap("Use these constants");
  await see("paste-doubt", app.dialog());
});
