import * as fc from "fast-check";
import { hasTide, heightAt, heightOnCurve, predictTides, trendAt } from "@/core/tides/engine";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/core/time/span";
import cases from "../../../fixtures/engine-cases.json";
import { anyHarmonics, anyInstant } from "../../../support/arbitraries";

const MIDNIGHT = Date.UTC(2027, 0, 18);
const only = (name, phaseDeg) => ({ z0: 2, constituents: [{ name, amplitude: 1, phaseDeg }] });

test.each(cases)("finds every turn to 2 seconds and 1 mm: $name", (portDay) => {
  const fromMs = Date.parse(portDay.date) - portDay.tzOffsetMin * MINUTE_MS;
  const { events } = predictTides(portDay, fromMs, fromMs + DAY_MS);

  expect(events.map(({ type }) => type)).toEqual(portDay.events.map(({ type }) => type));
  portDay.events.forEach((expected, index) => {
    const { time, height } = events[index];
    expect(Math.abs(Date.parse(time) - Date.parse(expected.time))).toBeLessThanOrEqual(2000);
    expect(Math.abs(height - expected.height)).toBeLessThanOrEqual(0.001);
  });
});

test("M2 alone stays within 1.00 to 3.00 m, with highs 12.42 hours apart", () => {
  const { curve, events } = predictTides(only("M2", 0), MIDNIGHT, MIDNIGHT + 2 * DAY_MS);
  const [first, second] = events.filter(({ type }) => type === "high");

  expect(Math.min(...curve.heights)).toBeCloseTo(1, 3);
  expect(Math.max(...curve.heights)).toBeCloseTo(3, 3);
  expect((second.timeMs - first.timeMs) / HOUR_MS).toBeCloseTo(12.42, 2);
});

test("two equal samples astride a turn give one event", () => {
  // S2 turns 1.5° in 3 minutes, so each turn falls midway between samples.
  const { events } = predictTides(only("S2", 1.5), MIDNIGHT, MIDNIGHT + DAY_MS);

  expect(events.map(({ timeMs }) => Math.round((timeMs - MIDNIGHT) / 1000))).toEqual(
    [0, 6, 12, 18].map((hour) => hour * 3600 + 180),
  );
});

test("a span holds a turn at its start and not one at its end", () => {
  const { events } = predictTides(only("S2", 0), MIDNIGHT, MIDNIGHT + 12 * HOUR_MS);

  expect(events.map(({ time }) => time)).toEqual([
    "2027-01-18T00:00:00.000Z",
    "2027-01-18T06:00:00.000Z",
  ]);
});

test("the trend looks five minutes ahead, so it flips 2.5 minutes before a turn", () => {
  expect(trendAt(only("S2", 0), MIDNIGHT - 3 * MINUTE_MS)).toBe("rising");
  expect(trendAt(only("S2", 0), MIDNIGHT - 2 * MINUTE_MS)).toBe("falling");
});

test.each([[[]], [[{ name: "M2", amplitude: 0, phaseDeg: 10 }]]])(
  "still water has no tide and no turns: %j",
  (constituents) => {
    const still = { z0: 1.5, constituents };

    expect(hasTide(still)).toBe(false);
    expect(heightAt(still, MIDNIGHT)).toBe(1.5);
    expect(predictTides(still, MIDNIGHT, MIDNIGHT + DAY_MS).events).toEqual([]);
  },
);

test.each([NaN, Infinity, MIDNIGHT - 1])("refuses a span that ends at %d", (toMs) => {
  expect(() => predictTides(only("M2", 0), MIDNIGHT, toMs)).toThrow("runs forwards");
});

describe("for any constants", () => {
  test("highs and lows alternate, in time order", () => {
    fc.assert(
      fc.property(anyHarmonics, anyInstant, (harmonics, fromMs) => {
        const { events } = predictTides(harmonics, fromMs, fromMs + 7 * DAY_MS);

        expect(events.length).toBeGreaterThan(6);
        events.slice(1).forEach((event, index) => {
          expect(event.type).not.toBe(events[index].type);
          expect(event.timeMs).toBeGreaterThan(events[index].timeMs);
        });
      }),
    );
  });

  test("a span cut anywhere, even on a turn, gives exactly the events of the whole", () => {
    fc.assert(
      fc.property(anyHarmonics, anyInstant, fc.nat(3 * DAY_MS), (harmonics, fromMs, offset) => {
        const toMs = fromMs + 3 * DAY_MS;
        const whole = predictTides(harmonics, fromMs, toMs).events;

        for (const cutMs of [fromMs + offset, whole[1].timeMs, whole[1].timeMs + 1]) {
          const before = predictTides(harmonics, fromMs, cutMs).events;
          const after = predictTides(harmonics, cutMs, toMs).events;
          expect([...before, ...after]).toEqual(whole);
        }
      }),
    );
  });

  test("a year's curve stays within 0.1 mm of the direct formula", () => {
    fc.assert(
      fc.property(anyHarmonics, anyInstant, (harmonics, fromMs) => {
        const { curve } = predictTides(harmonics, fromMs, fromMs + 365 * DAY_MS);
        const worst = curve.heights.reduce((error, height, index) => {
          const direct = heightAt(harmonics, curve.startMs + index * curve.stepMs);
          return Math.max(error, Math.abs(height - direct));
        }, 0);

        expect(curve.startMs % (6 * MINUTE_MS)).toBe(0);
        expect(worst).toBeLessThan(0.0001);
      }),
      { numRuns: 5 },
    );
  });

  test("a height read between samples is within 1 mm of the direct formula", () => {
    fc.assert(
      fc.property(anyHarmonics, anyInstant, fc.nat(DAY_MS), (harmonics, fromMs, offset) => {
        const { curve } = predictTides(harmonics, fromMs, fromMs + DAY_MS);
        const error = heightOnCurve(curve, fromMs + offset) - heightAt(harmonics, fromMs + offset);

        expect(Math.abs(error)).toBeLessThan(0.001);
      }),
    );
  });
});
