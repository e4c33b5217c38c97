import * as fc from "fast-check";
import { isSlightTurn, mostExtreme, predictTides, principalTurns } from "@/core/tides/engine";
import { DAY_MS, MINUTE_MS } from "@/core/time/span";
import cases from "../../../fixtures/engine-cases.json";
import { anyHarmonics, anyInstant } from "../../../support/arbitraries";

test.each(cases)("the table keeps the right turns: $name", (portDay) => {
  const fromMs = Date.parse(portDay.date) - portDay.tzOffsetMin * MINUTE_MS;
  const { events } = predictTides(portDay, fromMs, fromMs + DAY_MS);
  const kept = principalTurns(events);

  expect(events.map((event) => kept.includes(event))).toEqual(
    portDay.events.map(({ inTable }) => inTable),
  );
});

test("the table holds at most two of each type, and always the day's extremes", () => {
  fc.assert(
    fc.property(anyHarmonics, anyInstant, (harmonics, fromMs) => {
      const { events } = predictTides(harmonics, fromMs, fromMs + DAY_MS);
      const kept = principalTurns(events);

      for (const type of ["high", "low"]) {
        expect(kept.filter((event) => event.type === type).length).toBeLessThanOrEqual(2);
        expect(mostExtreme(kept, type)).toBe(mostExtreme(events, type));
      }
    }),
  );
});

test("a turn is slight when it is under 3 cm from either neighbour", () => {
  const events = [0.2, 1.0, 0.98, 1.4, 1.36].map((height) => ({ height }));

  expect(events.map((_, index) => isSlightTurn(events, index))).toEqual([
    false,
    true,
    true,
    false,
    false,
  ]);
});
