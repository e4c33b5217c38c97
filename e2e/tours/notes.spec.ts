import { tour } from "../support/tour";

tour("Notes", { start: "free" }, async (app, see) => {
  await app.tap("Notes");
  await see("notes-empty", app.text("No notes yet"));
  await app.addNote("The slip dries below 0.4 m. Launch from the beach instead.");
  await app.tap("Add a note");
  await app.tap("Save");
  await see("note-error", app.text("Note can't be empty"));
  await app.fill({ Note: "Rock pools at the point" });
  await app.tap(/^Date/);
  await see("date-picker", app.dialog());
  await app.tap("Monday 18 January 2027");
  await app.tap("Save");
  await see("notes", app.part("note"));
  await app.part("note").first().click();
  await see("note-edit", app.button("Delete note"));
  await app.tap("Delete note");
  await see("confirm", app.dialog());
});
