import * as fc from "fast-check";
import { heightOnCurve } from "@/core/tides/engine";
import { createTideFormat } from "@/core/tides/tideFormat";
import { tidesOn, tidesOver } from "@/core/tides/tideSpan";
import { dateAt } from "@/core/time/portTime";
import { DAY_MS } from "@/core/time/span";
import { layoutChart } from "@/ui/chart/layout/layoutChart";
import cases from "../../fixtures/engine-cases.json";
import { anyHarmonics, anyInstant } from "../../support/arbitraries";
import { solarCove } from "../../support/samples";

const FRAMES = [
  { width: 320, height: 215, textScale: 1 },
  { width: 320, height: 290, textScale: 2 },
  { width: 390, height: 330, textScale: 1 },
  { width: 648, height: 700, textScale: 1.2 },
];

/** The same tide laid out in every frame, unit and hour style. */
function layoutsOf(site, tides, { extent = "day", level = null } = {}) {
  const formats = [createTideFormat(site, "m", "24h"), createTideFormat(site, "ft", "12h")];
  return formats.flatMap((format) =>
    FRAMES.map(({ width, height, textScale }) =>
      layoutChart({ tides, extent, format, level }, width, height, textScale),
    ),
  );
}

function faultsOf({ labels, width, height, top: plotTop, timeAt, yAt }, tides) {
  const overlap = (start, size, otherStart, otherSize) =>
    Math.min(start + size, otherStart + otherSize) - Math.max(start, otherStart) > 0.01;

  return labels.flatMap((label, index) => {
    const faults = [];
    if (label.fontSize < 13) faults.push("is too small");
    if (label.left < 0 || label.left + label.width > width) faults.push("is cut at a side");
    if (label.top < plotTop || label.top + label.height > height) faults.push("is cut at an end");
    for (const other of labels.slice(index + 1)) {
      const meetsAcross = overlap(label.left, label.width, other.left, other.width);
      if (meetsAcross && overlap(label.top, label.height, other.top, other.height))
        faults.push(`meets ${other.lines}`);
    }
    for (let x = label.left; x <= label.left + label.width; x++) {
      const y = yAt(heightOnCurve(tides.curve, timeAt(x)));
      if (timeAt(x) >= tides.fromMs && overlap(y - 2, 4, label.top, label.height))
        faults.push("touches the curve");
    }
    return [...new Set(faults)].map((fault) => `${label.lines} ${fault} at ${width}×${height}`);
  });
}

const countOf = ({ labels }, kind) => labels.filter((label) => label.kind === kind).length;
const solar = (name, wave, z0 = 2) => ({
  name,
  z0,
  constituents: [{ ...solarCove.constituents[0], ...wave }],
});

test.each([
  ...cases,
  solar("a turn at 00:02", { phaseDeg: 1 }),
  solar("a turn at 23:59", { phaseDeg: 359.5 }),
  solar("a 10 cm range", { amplitude: 0.05 }),
  solar("a 14 m range", { amplitude: 7 }, 7),
  solar("negative heights", {}, -99),
  solar("eight turns", { name: "M4" }),
])("labels every turn and both axes, with nothing touching: $name", (portDay) => {
  const site = { ...solarCove, ...portDay };
  const tides = tidesOn(site, portDay.date ?? "2027-01-18");

  for (const layout of layoutsOf(site, tides)) {
    expect(faultsOf(layout, tides)).toEqual([]);
    expect(countOf(layout, "turn")).toBe(tides.turns.length);
    expect(countOf(layout, "time")).toBeGreaterThanOrEqual(3);
    expect(countOf(layout, "height")).toBeGreaterThanOrEqual(2);
  }
});

test.each([
  ["day", 1],
  ["week", 7],
])("for any tide and level, a %s has its level labelled and nothing touching", (extent, days) => {
  const levels = fc.integer({ min: -1500, max: 2000 }).map((centimetres) => centimetres / 100);
  fc.assert(
    fc.property(anyHarmonics, anyInstant, levels, (harmonics, timeMs, level) => {
      const site = { ...solarCove, ...harmonics };
      const fromMs = Date.parse(dateAt(site, timeMs));
      const tides = tidesOver(site, { fromMs, toMs: fromMs + days * DAY_MS });

      for (const layout of layoutsOf(site, tides, { extent, level })) {
        expect(faultsOf(layout, tides)).toEqual([]);
        expect(countOf(layout, "level")).toBe(1);
      }
    }),
    // Shrinking would lay out thousands of charts.
    { endOnFailure: true },
  );
});
