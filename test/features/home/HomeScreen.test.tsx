import { act, fireEvent, screen } from "@testing-library/react-native";
import { renderApp, settle, tap } from "../../support/renderApp";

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

  await tap("Back to now");
  expect(curve).toHaveAccessibilityValue({ text: /^10:42/ });
});
