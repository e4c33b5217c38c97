import { predictTides } from "@/core/tides/engine";
import { DAY_MS } from "@/core/time/span";
import { appModel, typicalError } from "../../scripts/stations/tide/errors";
import { applyOffsets, fitToTurns, inventsTurns } from "../../scripts/stations/tide/subordinate";
import cases from "../fixtures/engine-cases.json";

const boston = cases.find(({ station }) => station === "noaa/8443970");
const { events } = predictTides(boston, 0, 200 * DAY_MS);

function upRiver(lowsLaterMin) {
  const offsets = {
    time: { high: 60, low: 60 + lowsLaterMin },
    height: { type: "ratio", high: 0.8, low: 0.7 },
  };
  return [events.map((turn) => applyOffsets(turn, offsets))];
}

test.each([
  ["ratio", 3],
  ["fixed", 3.5],
])("a %s offset of 1.5 makes a high of 2 m into %d m", (type, height) => {
  const offsets = { time: { high: -10, low: 20 }, height: { type, high: 1.5, low: 1 } };

  expect(applyOffsets({ type: "high", timeMs: 0, height: 2 }, offsets)).toEqual({
    type: "high",
    timeMs: -600_000,
    height,
  });
});

test("ten constants follow a river whose lows lag its highs", () => {
  const runs = upRiver(40);
  const fitted = fitToTurns(runs);
  const { minutes, metres } = typicalError(appModel(fitted), runs);

  expect(minutes).toBeLessThan(3);
  expect(metres).toBeLessThan(0.03);
  expect(inventsTurns(fitted, runs)).toBe(false);
});

test("a tide too lopsided for them gains turns that it doesn't have", () => {
  const runs = upRiver(170);

  expect(inventsTurns(fitToTurns(runs), runs)).toBe(true);
});
