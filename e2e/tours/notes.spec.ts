import { tour } from "../support/tour";

const LONG_NOTE = "Bass took a surface lure off the second groyne, an hour into the flood. ".repeat(
  9,
);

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
  await app.tap("Year: 2027");
  await see("date-picker-years", app.button("2028"));
  await app.tap("2028");
  await app.tap(/(12 January|January 12,) 2028/);
  await app.button("That day's tides").scrollIntoViewIfNeeded();
  await see("note-locked", app.button("That day's tides"));

  await app.tap(/^Date/);
  await app.answer("Today");
  await app.fill({ Note: LONG_NOTE });
  await app.tap("Save");
  await app.button("Read all").waitFor();
  await app.part("note-tides").scrollIntoViewIfNeeded();
  await see("notes", app.part("note-tides"));
  await app.part("note").first().click();
  await see("note-edit", app.button("Delete note"));
  await app.tap("Delete note");
  await see("confirm", app.dialog());
});
