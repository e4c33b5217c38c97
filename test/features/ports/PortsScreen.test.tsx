import { screen } from "@testing-library/react-native";
import { impactAsync, performAndroidHapticsAsync } from "expo-haptics";
import { Platform } from "react-native";
import { renderApp, tap } from "../../support/renderApp";

jest.mock("expo-haptics");

test("choosing a port returns to Home, with a haptic that needs no permission", async () => {
  const felt = new Set();
  impactAsync.mockImplementation(() => felt.add(Platform.OS === "ios" ? "tap" : "needs VIBRATE"));
  performAndroidHapticsAsync.mockImplementation(() => Platform.OS === "android" && felt.add("tap"));
  await renderApp("/ports");
  await tap(/^Boston/);

  expect(screen.getByTestId("current-height")).toHaveTextContent("0.11m");
  expect([...felt]).toEqual(["tap"]);
});

test("a change of port that fails is told, and the list stays", async () => {
  const { sqlite } = await renderApp("/ports");
  sqlite.failWhen = (statement) => statement === "COMMIT";
  await tap(/^Boston/);

  expect(screen.getByText("Couldn't change the port")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /^San Francisco.*active$/ })).toBeVisible();
});
