import { act, fireEvent, screen } from "@testing-library/react-native";
import { useState } from "react";
import { DeviceEventEmitter, KeyboardAvoidingView, Platform } from "react-native";
import { Button } from "@/ui/Button";
import { useConfirm } from "@/ui/overlays/Questions";
import { dump } from "../support/contents";
import { install } from "../support/database";
import { renderApp, settle, tap, type } from "../support/renderApp";

// Only the native module is stood in for.
const mockBar = { buttons: "dark" };
jest.mock("../../node_modules/expo-navigation-bar/src/ExpoNavigationBar", () => ({
  setStyle: (style) => (mockBar.buttons = style),
}));

const onAndroid = Platform.OS === "android" ? test : () => {};

test("a remount keeps the one connection, and still saves", async () => {
  const { sqlite } = await install({ disclaimerAcceptedAt: "2027-01-01T00:00:00.000Z" });
  let isOpen = false;
  async function connect() {
    // As expo-sqlite does on Android, once the first wrapper is collected.
    if (isOpen) sqlite.failWhen = () => true;
    isOpen = true;
    return sqlite.open();
  }
  const { remount } = await renderApp("/notes", { connect });

  await remount();
  await tap("Add a note");
  await type("Note", "Still saves");
  await tap("Save");

  expect(dump(sqlite).notes).toEqual([expect.arrayContaining(["Still saves"])]);
});

test("a second tap that lands before the screen has redrawn doesn't count", async () => {
  await renderApp("/ports/new", { settings: { isPro: true } });
  for (const timestamp of [1000, 1200, 1800]) {
    fireEvent.press(screen.getByRole("button", { name: "Add a constituent" }), {
      nativeEvent: { pageX: 100, pageY: 500, timestamp },
    });
    await settle();
  }

  expect(screen.getAllByRole("button", { name: /^Remove / })).toHaveLength(3);
});

test("a question that follows an answer is shown", async () => {
  function Asker() {
    const confirm = useConfirm();
    const [outcome, setOutcome] = useState("Kept");
    async function askTwice() {
      const isSure =
        (await confirm({ title: "Menu", confirmLabel: "Delete" })) &&
        (await confirm({ title: "Sure?", confirmLabel: "Yes" }));
      if (isSure) setOutcome("Deleted");
    }
    return <Button label={outcome} onPress={askTwice} />;
  }
  await renderApp("/", { routes: { index: Asker } });

  for (const button of ["Kept", "Delete", "Yes"]) await tap(button);
  expect(screen.getByText("Deleted")).toBeVisible();
});

test("a screen opened with the keyboard already up stays above it", async () => {
  await renderApp("/ports/new", { settings: { isPro: true } });
  const frameAround = (element) => {
    const avoider = screen
      .UNSAFE_getAllByType(KeyboardAvoidingView)
      .find((each) => each.findAll((node) => node === element).length > 0);
    return avoider.find(({ type }) => type === "View");
  };
  const layout = { x: 0, y: 0, width: 390, height: 844 };
  fireEvent(frameAround(screen.getByLabelText("Name")), "layout", {
    persist() {},
    nativeEvent: { layout },
  });
  const shown = Platform.OS === "ios" ? "keyboardWillShow" : "keyboardDidShow";
  await act(async () =>
    DeviceEventEmitter.emit(shown, { endCoordinates: { screenY: 544, height: 300 } }),
  );

  await tap(/^Time zone/);
  expect(frameAround(screen.getByRole("heading", { name: "Time zone" }))).toHaveStyle({
    paddingBottom: 300,
  });
});

onAndroid("the system's text size never scales an icon", async () => {
  await renderApp("/settings");
  // Icons are characters for private use, such as U+E8B8.
  const icons = screen.getAllByText(/^\p{Co}$/u, { includeHiddenElements: true });

  expect(new Set(icons.map(({ props }) => props.allowFontScaling))).toEqual(new Set([false]));
});

onAndroid("Red night darkens the navigation bar, and again in a recreated activity", async () => {
  mockBar.buttons = "dark";
  const { remount } = await renderApp("/", { settings: { appearance: "red" } });
  expect(mockBar.buttons).toBe("light");

  mockBar.buttons = "dark";
  await remount();
  expect(mockBar.buttons).toBe("light");
});
