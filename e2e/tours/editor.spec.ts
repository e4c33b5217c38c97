import { LONG_NAME, tour } from "../support/tour";

tour("the port editor", { start: "pro" }, async (app, see) => {
  await app.tap("Ports");
  await app.tap("Add custom port");
  await see("editor-blank", app.field("Name"));
  await app.tap("Save");
  await see("editor-errors", app.text("Name can't be empty"));
  await app.tap("Match my tide table");
  await see("match-unready", app.button("Back to the editor"));
  await app.tap("Back to the editor");
  await app.tap(/^Time zone/);
  await see("zones", app.button("Fixed offset"));
  await app.tap("Back");

  await app.tap("Paste constants");
  await see("paste-empty", app.field("Table of constants"));
  await app.fill({
    "Table of constants": "Name Amplitude Phase\nM2 0.576 208.2\nM6 0.010 116.2\n",
  });
  await app.tap("Use these constants");
  await see("paste", app.text("Choose the table's unit"));
  await app.tap("Back");
  await app.answer("Discard");

  await app.tap("Find a station");
  await see("stations-empty", app.text(/ stations$/));
  await app.fill({ "Name, region or country": "dover" });
  await see("stations", app.button("Dover"));
  await app.button("Dover").filter({ hasText: "England" }).click();
  await app.fill({ Name: LONG_NAME });
  await see("editor", app.part("curve"));
  const phase = await app.field("K1 phase (°)").inputValue();
  await app.fill({ "K1 phase (°)": "360" });
  await app.tap("Save");
  await see("editor-constants", app.text(/^Phase must be/));
  await app.fill({ "K1 phase (°)": phase });

  await app.tap("Match my tide table");
  const [highTime, highHeight, lowTime, lowHeight] = [0, 1, 2, 3].map((index) =>
    app.page.getByRole("textbox").nth(index),
  );
  await highTime.fill("07:50");
  await highHeight.fill("5.6");
  await lowTime.fill("15:00");
  await lowHeight.fill("1.8");
  await see("match", app.button("Match"));
  await app.tap("Match");
  await see("match-fit", app.button("Use this fit"));
  await app.tap("Back");
  await app.answer("Discard");
});
