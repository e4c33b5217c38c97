import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { renderApp, settle, tap, type } from "../../../support/renderApp";

async function matchTwoTidesInFeet() {
  await renderApp("/ports", { settings: { isPro: true } });
  await tap("Options for San Francisco");
  await tap("Edit");
  await tap(/^Match my tide table/);
  fireEvent.press(screen.getByRole("radio", { name: "Feet" }));
  await type("Tide 1 time", "6:10 am");
  await type("Tide 1 height (ft)", "7.2");
  await type("Tide 2 time", "1:24 pm");
  await type("Tide 2 height (ft)", "0.5");
  await tap("Match");
}

test("two tides are reported in the table's unit, with their date and no claim of accuracy", async () => {
  await matchTwoTidesInFeet();

  expect(screen.getByText(/^1\.0\d ft higher$/)).toBeVisible();
  expect(screen.getByText(/January 18/)).toBeVisible();
  expect(screen.getByText("Too few tides to tell")).toBeVisible();
  expect(screen.getByText(/^More tides would help/)).toBeVisible();
});

test("the system's way back returns to the tides, and using the match to the editor", async () => {
  await matchTwoTidesInFeet();
  act(() => router.back());
  await settle();
  expect(screen.getByLabelText("Tide 2 height (ft)")).toHaveDisplayValue("0.5");

  await tap("Match");
  await tap("Use this match");
  expect(screen.getByLabelText("Z0 (m)")).toHaveDisplayValue(/^1\.2[56]/);
});

test("a link to the report opens the tides", async () => {
  await renderApp("/ports/new/match/report?station=noaa/9414290", { settings: { isPro: true } });

  expect(screen.getByLabelText("Tide 1 time")).toBeVisible();
});
