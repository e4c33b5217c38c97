import { screen } from "@testing-library/react-native";
import { renderApp, tap, type } from "../../support/renderApp";

test("a row opens its day, where a water level can be set and read", async () => {
  await renderApp("/forecast", { settings: { isPro: true } });
  expect(screen.getAllByTestId("forecast-day")).toHaveLength(7);
  await tap(/^Friday/);
  expect(screen.getAllByTestId("turn")).toHaveLength(3);

  await tap("Set a water level");
  await type("Level in metres", "deep");
  await tap("Save");
  expect(screen.getByText("Water level must be a number")).toBeVisible();
  await type("Level in metres", "−1");
  await tap("Save");
  expect(screen.getByTestId("above-level")).toHaveTextContent("Above −1.00 mAll day");
});
