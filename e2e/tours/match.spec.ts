import { enterTides } from "../support/match";
import { tour } from "../support/tour";

// A harbour whose tides come an hour before San Francisco's, with less range.
const TIDES = [
  ["High", "05:58", "1.71"],
  ["Low", "13:32", "−0.15"],
  ["High", "20:38", "1.12"],
  ["Low", "00:09", "0.88"],
];

tour("matching a tide table", { start: "pro" }, async (app, see) => {
  async function seeBelow(state: string, testId: string) {
    await app.part(testId).scrollIntoViewIfNeeded();
    await see(state, app.part(testId));
  }

  await app.tap("Ports");
  await app.tap("Add custom port");
  await app.tap("Match my tide table");
  await see("match-unready", app.button("Back to the editor"));
  await app.tap("Back to the editor");
  await app.tap("Back");

  await app.tap("Options for San Francisco");
  await app.answer("Edit");
  await app.tap("Match my tide table");
  await see("match-empty", app.button("Match"));
  await app.choose("Metres");
  await app.tap("Match");
  await see("match-errors", app.text("Height must be a number"));
  await enterTides(app, [TIDES[0], TIDES[2]]);
  await app.tap("Match");
  await see("match-no-low", app.text("Enter at least one high and one low"));

  await enterTides(app, TIDES.slice(0, 2));
  await app.tap("Match");
  await seeBelow("match-two-tides", "match-trial");
  await app.tap("Add or change tides");

  await enterTides(app, TIDES);
  await app.tap("Match");
  await see("match-report", app.part("match-changes"));
  await seeBelow("match-day", "matched-day");
  await app.tap("Back");

  await app.fill({ "Tide 3 height (m)": "2.12" });
  await app.tap("Match");
  await see("match-doubt", app.part("warning"));
  await seeBelow("match-left-out", "matched-day");
  await app.tap("Back");

  await enterTides(app, TIDES);
  await app.choose("Feet");
  await app.tap("Match");
  await see("match-wrong-unit", app.part("warning"));
  await app.tap("Use this match");
  await see("match-question", app.dialog());
});
