import { fireEvent, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { renderApp, settle, tap, type } from "../../support/renderApp";

const asPro = { settings: { isPro: true } };

function setTextSize(fontScale) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
}

beforeEach(() => setTextSize(1));

async function choose(name) {
  fireEvent.press(screen.getByRole("radio", { name }));
  await settle();
}

test("a row opens its day, where a water level can be set and read", async () => {
  await renderApp("/forecast", asPro);
  expect(screen.getAllByTestId("forecast-day")).toHaveLength(7);
  expect(screen.getByText("14:24 −0.16", { includeHiddenElements: true })).toBeOnTheScreen();
  await tap(/^Friday/);
  expect(screen.getAllByTestId("turn").at(-1)).toHaveTextContent(/at dusk−0.46 m$/);

  await tap("Set a water level");
  await type("Level in metres", "−1");
  await tap("Save");
  expect(screen.getByTestId("level-windows")).toHaveTextContent(/Above −1.00 mAll day/);
});

test("at large text, a row sets out its highs and lows in words", async () => {
  setTextSize(2);
  await renderApp("/forecast", asPro);

  expect(screen.getAllByTestId("forecast-day")[4]).toHaveTextContent(
    /High10:392.09Low17:32−0.46 at dusk$/,
  );
});

test("losing Pro on another month leaves only today and tomorrow", async () => {
  let answer;
  const ownership = new Promise((resolve) => (answer = resolve));
  await renderApp("/forecast", { ...asPro, billing: { isOwned: () => ownership } });
  await choose("Month");
  await tap("Next month");
  expect(screen.getAllByTestId("month-day")).toHaveLength(28);

  answer(false);
  await settle();

  expect(screen.queryAllByTestId("month-day")).toEqual([]);
  expect(screen.getAllByTestId("forecast-day")[0]).toHaveAccessibleName(/^Today/);
  expect(screen.getAllByTestId("locked-day")).toHaveLength(5);
});
