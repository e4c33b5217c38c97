import { Picker } from "@react-native-picker/picker";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { Platform } from "react-native";
import { readPorts } from "@/features/ports/portQueries";
import { renderApp, settle, tap, type } from "../../support/renderApp";

async function renameBoston(services = {}) {
  const app = await renderApp("/ports", { settings: { isPro: true }, ...services });
  await tap("Options for Boston");
  await tap("Edit");
  await type("Name", "Boston Harbor");
  return { ...app, savedName: async () => (await app.database.read(readPorts))[1].name };
}

test("a failed save is told and keeps what was typed, so that saving again works", async () => {
  const { sqlite, savedName } = await renameBoston();
  sqlite.failWhen = (statement) => statement.includes("INSERT INTO constituents");
  await tap("Save");
  expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
  expect(await savedName()).toBe("Boston");

  sqlite.failWhen = null;
  await tap("Save");
  expect(screen.getByRole("button", { name: "Options for Boston Harbor" })).toBeVisible();
});

test("an editor left open when Pro is revoked keeps its text, but can't save", async () => {
  let answer;
  const billing = { isOwned: () => new Promise((resolve) => (answer = resolve)) };
  const { savedName } = await renameBoston({ billing });
  answer(false);
  await settle();
  await tap("Save");

  expect(screen.getByText("Changing ports needs Ebbmark Pro")).toBeOnTheScreen();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Boston Harbor");
  expect(await savedName()).toBe("Boston");
});

test("the system's way back asks before it drops changes", async () => {
  await renameBoston();
  act(() => router.back());
  await settle();
  expect(screen.getByText("Discard your changes?")).toBeVisible();

  await tap("Discard");
  expect(screen.getByRole("button", { name: "Options for Boston" })).toBeVisible();
});

test("numbers get a keyboard with a minus, and names the platform's own picker", async () => {
  await renderApp("/ports/new", { settings: { isPro: true } });
  const keyboardType = Platform.select({ ios: "numbers-and-punctuation", android: "numeric" });
  expect(screen.getByLabelText("Longitude")).toHaveProp("keyboardType", keyboardType);

  if (Platform.OS === "ios") await tap("Constituent 1: M2");
  fireEvent(screen.UNSAFE_getByType(Picker), "valueChange", "K1");
  await settle();
  if (Platform.OS === "ios") await tap("Done");
  expect(screen.getByLabelText("K1 amplitude (m)")).toBeVisible();
});
