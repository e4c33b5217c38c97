import * as fc from "fast-check";
import { heightAt, levelWindows } from "@/core/tides/engine";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/core/time/span";
import { anyHarmonics, anyInstant } from "../../../support/arbitraries";

const MIDNIGHT = Date.UTC(2027, 0, 18);

function windowHours(level, phaseDeg = 90) {
  const solarTide = { z0: 2, constituents: [{ name: "S2", amplitude: 1, phaseDeg }] };
  return levelWindows(solarTide, level, MIDNIGHT, MIDNIGHT + DAY_MS).map((window) => [
    window.side,
    (window.fromMs - MIDNIGHT) / HOUR_MS,
    (window.toMs - MIDNIGHT) / HOUR_MS,
  ]);
}

test("S2 alone is above 2.5 m from 01:00 to 05:00 and from 13:00 to 17:00", () => {
  expect(windowHours(2.5)).toEqual([
    ["below", 0, 1],
    ["above", 1, 5],
    ["below", 5, 13],
    ["above", 13, 17],
    ["below", 17, 24],
  ]);
});

test("a crossing on the span's edge leaves no empty window", () => {
  expect(windowHours(2)).toEqual([
    ["above", 0, 6],
    ["below", 6, 12],
    ["above", 12, 18],
    ["below", 18, 24],
  ]);
});

test.each([
  ["never reached", 3.5, "below"],
  ["only touched at high water", 3, "below"],
  ["only touched at low water", 1, "above"],
  ["never left", 0.5, "above"],
])("a level that is %s gives one window", (_, level, side) => {
  expect(windowHours(level)).toEqual([[side, 0, 24]]);
});

test("finds a window that opens and closes between two samples", () => {
  // High water is at 03:03, and the level is the height two minutes from it.
  const [, [side, from, to]] = windowHours(2 + Math.cos(Math.PI / 180), 91.5);

  expect([side, Math.round(from * 60), Math.round(to * 60)]).toEqual(["above", 181, 185]);
});

test("windows tile the span, alternate, and agree with the formula", () => {
  fc.assert(
    fc.property(anyHarmonics, anyInstant, fc.nat(DAY_MS), (harmonics, fromMs, offset) => {
      const level = heightAt(harmonics, fromMs + offset) + 0.001;
      const windows = levelWindows(harmonics, level, fromMs, fromMs + DAY_MS);

      expect([windows[0].fromMs, windows.at(-1).toMs]).toEqual([fromMs, fromMs + DAY_MS]);
      windows.slice(1).forEach((window, index) => {
        expect(window.fromMs).toBe(windows[index].toMs);
        expect(window.side).not.toBe(windows[index].side);
      });
      for (const { side, fromMs: opensMs, toMs: closesMs } of windows) {
        for (let ms = opensMs + MINUTE_MS; ms < closesMs - MINUTE_MS; ms += 20 * MINUTE_MS) {
          expect(heightAt(harmonics, ms) > level ? "above" : "below").toBe(side);
        }
      }
    }),
  );
});

test("a crossing is the same instant, wherever its span starts", () => {
  fc.assert(
    fc.property(anyHarmonics, anyInstant, fc.nat(HOUR_MS), (harmonics, fromMs, leadMs) => {
      const crossingsFrom = (startMs) =>
        levelWindows(harmonics, harmonics.z0, startMs, fromMs + 3 * DAY_MS).map(({ toMs }) => toMs);
      const [, crossingMs] = crossingsFrom(fromMs);

      expect(crossingsFrom(crossingMs - 2000 - leadMs)).toContain(crossingMs);
    }),
  );
});
