import * as fc from "fast-check";
import { heightAt, predictTides } from "@/core/tides/engine";
import { fitHarmonics } from "@/core/tides/fit";
import { solveLeastSquares } from "@/core/tides/leastSquares";
import { DAY_MS, HOUR_MS } from "@/core/time/span";
import { anyHarmonics, anyInstant } from "../../support/arbitraries";
import { solarCove } from "../../support/samples";

test("an equation with half the noise counts four times as much", () => {
  const equations = [
    { factors: [1, 0], value: 0, noise: 2 },
    { factors: [1, 0], value: 10, noise: 1 },
    { factors: [1, 1], value: 11, noise: 1 },
  ];

  expect(solveLeastSquares(equations)).toEqual([expect.closeTo(8), expect.closeTo(3)]);
});

test("half a year's turns, and a height between each, give back any constants", () => {
  fc.assert(
    fc.property(anyHarmonics, anyInstant, anyInstant, (harmonics, fromMs, otherMs) => {
      const { events } = predictTides(harmonics, fromMs, fromMs + 190 * DAY_MS);
      const fitted = fitHarmonics(
        events.flatMap((turn, index) => {
          const timeMs = turn.timeMs + Math.sin(index ** 2) * 6 * HOUR_MS;
          return [
            { ...turn, noise: 1, slopeNoise: 1 },
            { timeMs, height: heightAt(harmonics, timeMs), noise: 1 },
          ];
        }),
      );

      expect(Math.abs(heightAt(fitted, otherMs) - heightAt(harmonics, otherMs))).toBeLessThan(0.01);
    }),
    { numRuns: 15 },
  );
});

test("turns that come an hour later put S2 30° later", () => {
  const { events } = predictTides(solarCove, 0, DAY_MS);
  const anHourLater = events.map(({ timeMs, height }) => ({
    timeMs: timeMs + HOUR_MS,
    height,
    noise: 0.001,
    slopeNoise: 0.001,
  }));
  const leeway = ({ name }) => (name === "S2" ? 1 : 1e-9);

  expect(fitHarmonics(anHourLater, { ...solarCove, leeway })).toEqual({
    z0: 2,
    constituents: [{ name: "S2", amplitude: 1, phaseDeg: 120 }],
  });
});

test("one reading moves Z0, and leaves the constants as the prior has them", () => {
  const high = { timeMs: 3 * HOUR_MS, height: 3.5, noise: 0.1, slopeNoise: 0.1 };

  expect(fitHarmonics([high], { ...solarCove, leeway: () => 0.1 })).toEqual({
    z0: 2.5,
    constituents: solarCove.constituents,
  });
});
