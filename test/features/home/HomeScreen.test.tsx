import { act, fireEvent, screen } from "@testing-library/react-native";
import * as Haptics from "expo-haptics";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { renderApp, settle, tap } from "../../support/renderApp";

jest.mock("expo-haptics");

async function renderCurve() {
  await renderApp("/");
  const layout = { width: 390, height: 300 };
  fireEvent(screen.getByTestId("tide-chart"), "layout", { nativeEvent: { layout } });
  await settle();
  return screen.getByRole("adjustable", { name: /High 1\.89 m at 0?7:10/ });
}

test("shows the tide now, and keeps up with the clock", async () => {
  await renderApp("/");
  expect(screen.getByTestId("current-height")).toHaveTextContent("0.95m");
  expect(screen.getByText("in 3 h 42 min")).toBeVisible();

  await act(() => jest.advanceTimersByTimeAsync(60_000));
  expect(screen.getByText("in 3 h 41 min")).toBeVisible();
});

test("a screen reader hears the day's tides, and steps along the curve by the hour", async () => {
  const curve = await renderCurve();

  fireEvent(curve, "accessibilityAction", { nativeEvent: { actionName: "increment" } });
  expect(curve).toHaveAccessibilityValue({ text: /^11:00.* 0\.81 m$/ });
});

test("a finger feels each turn once as it passes, and one tap goes back to now", async () => {
  const curve = await renderCurve();
  const finger = async (event, hour) => {
    await act(async () => getByGestureTestId("drag").handlers[event]({ x: (390 * hour) / 24 }));
    await settle();
  };
  const tapsFelt = () =>
    Haptics.impactAsync.mock.calls.length + Haptics.performAndroidHapticsAsync.mock.calls.length;

  // The turns are at 07:10 and 14:24.
  await finger("onStart", 5);
  const felt = [];
  for (const hour of [6, 7.1, 7.2, 8, 16]) {
    await finger("onUpdate", hour);
    felt.push(tapsFelt());
  }
  await finger("onEnd", 16);
  expect(felt).toEqual([0, 1, 1, 1, 2]);
  expect(curve).toHaveAccessibilityValue({ text: /^(16|4):00/ });

  await tap("Back to now");
  expect(curve).toHaveAccessibilityValue({ text: /^10:42/ });
});
