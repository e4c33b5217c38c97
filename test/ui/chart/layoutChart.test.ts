import * as fc from "fast-check";
import { heightOnCurve } from "@/core/tides/engine";
import { toMetres } from "@/core/tides/heights";
import { createTideFormat } from "@/core/tides/tideFormat";
import { tidesOn, tidesOver, wantedSpans } from "@/core/tides/tideSpan";
import { shiftDate } from "@/core/time/plainDate";
import { dateAt } from "@/core/time/portTime";
import { DAY_MS } from "@/core/time/span";
import { SEEDS } from "@/features/ports/seeds";
import { layoutChart } from "@/ui/chart/layout/layoutChart";
import cases from "../../fixtures/engine-cases.json";
import { anyHarmonics, anyInstant } from "../../support/arbitraries";
import { solarCove } from "../../support/samples";

const FRAMES = [
  { width: 320, height: 210, textScale: 1 },
  { width: 320, height: 284, textScale: 2 },
  { width: 390, height: 330, textScale: 1 },
  { width: 648, height: 700, textScale: 1.2 },
];

/** The same tide laid out in every frame, unit and hour style. */
function layoutsOf(site, tides, { extent = "day", level = null, marked } = {}) {
  const formats = [createTideFormat(site, "m", "24h"), createTideFormat(site, "ft", "12h")];
  return formats.flatMap((format) =>
    FRAMES.map(({ width, height, textScale }) =>
      layoutChart({ tides, extent, format, level, marked }, width, height, textScale),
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
      // The level's tag has a face of its own, and the gutter is the colour of the sea.
      if (label.kind === "level") break;
      const isInGutter = timeAt(x) < tides.fromMs;
      if (!isInGutter && overlap(y - 2, 4, label.top, label.height))
        faults.push("touches the curve");
      if (label.ground !== (isInGutter || label.top > y ? "sea" : "sky"))
        faults.push(`is coloured for the ${label.ground}`);
    }
    return [...new Set(faults)].map((fault) => `${label.lines} ${fault} at ${width}×${height}`);
  });
}

const scaleOf = ({ labels }) => labels.filter(({ kind }) => kind === "height");
const valueOf = ({ lines: [text] }) => parseFloat(text.replace("−", "-"));

function expectEvenScale(layout) {
  const scale = scaleOf(layout);
  const values = scale.map(valueOf);
  const steps = values.slice(1).map((value, index) => (value - values[index]).toFixed(2));

  expect(new Set(steps).size).toBe(1);
  expect(new Set(scale.map(({ left }) => left < 20)).size).toBe(1);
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
    expectEvenScale(layout);
  }
});

test.each([
  ["day", 1],
  ["week", 7],
])("for any tide and level, a %s has an even scale and nothing touching", (extent, days) => {
  const levels = fc.record({
    height: fc.integer({ min: -1500, max: 2000 }).map((centimetres) => centimetres / 100),
    side: fc.constantFrom("above", "below"),
  });
  fc.assert(
    fc.property(anyHarmonics, anyInstant, levels, (harmonics, timeMs, level) => {
      const site = { ...solarCove, ...harmonics };
      const fromMs = Date.parse(dateAt(site, timeMs));
      const tides = tidesOver(site, { fromMs, toMs: fromMs + days * DAY_MS });
      const marked = tides.turns.find(({ type }) => type === "low");

      for (const layout of layoutsOf(site, tides, { extent, level, marked })) {
        expect(faultsOf(layout, tides)).toEqual([]);
        expectEvenScale(layout);
      }
    }),
    // Shrinking would lay out thousands of charts.
    { endOnFailure: true },
  );
});

test.each(SEEDS)("on a small phone, the scale spans a quarter of the tide at $name", (site) => {
  const format = createTideFormat(site, "ft", "12h");

  for (let days = 0; days < 15; days++) {
    const tides = tidesOn(site, shiftDate("2027-01-18", days));
    const layout = layoutChart({ tides, extent: "day", format, level: null }, 320, 210, 1);
    const heights = scaleOf(layout).map((label) => toMetres(valueOf(label), "ft"));
    const spanned = Math.min(heights.at(-1), tides.highest) - Math.max(heights[0], tides.lowest);

    expect(spanned).toBeGreaterThan((tides.highest - tides.lowest) / 4);
  }
});

describe("on a day of two equal tides", () => {
  const tides = tidesOn(solarCove, "2027-01-18");
  const textsOf = ({ labels }, kind) =>
    labels.filter((label) => label.kind === kind).map(({ lines }) => lines[0]);

  test.each([
    ["above", [1, 5, 13, 17]],
    ["below", [0, 1, 5, 13, 17, 24]],
  ])("bars run through the hours %s the level, and each crossing has its time", (side, hours) => {
    const [, , layout] = layoutsOf(solarCove, tides, { level: { side, height: 2.5 } });
    // The x after each M and H: "M16 90H81" gives 16 and 81.
    const ends = layout.levelLine.barPath.match(/(?<=[MH])[\d.]+/g);

    expect(ends.map((x) => Math.round((x / layout.width) * 24))).toEqual(hours);
    expect(textsOf(layout, "crossing")).toEqual(["01:00", "05:00", "13:00", "17:00"]);
  });

  test.each([1.05, 1.3, 2.7, 2.95])(
    "at %d m, each time lies nearest its own crossing",
    (height) => {
      const level = { side: "below", height };
      const crossings = wantedSpans(solarCove, level, tides)
        .flatMap(({ fromMs, toMs }) => [fromMs, toMs])
        .filter((timeMs) => timeMs % DAY_MS > 0);
      const format = createTideFormat(solarCove, "m", "24h");

      for (const { labels, xAt } of layoutsOf(solarCove, tides, { level }).slice(
        0,
        FRAMES.length,
      )) {
        const times = labels.filter(({ kind }) => kind === "crossing");
        expect(times.length).toBeGreaterThanOrEqual(2);
        for (const { lines, left, width } of times) {
          const gapTo = (timeMs) => Math.abs(xAt(timeMs) - left - width / 2);
          const [nearest] = crossings.toSorted((first, second) => gapTo(first) - gapTo(second));
          expect(lines).toEqual([format.time(nearest)]);
        }
      }
    },
  );

  test("a far-off level is pointed to, and doesn't flatten the curve", () => {
    const [, , plain] = layoutsOf(solarCove, tides);
    const [, , layout] = layoutsOf(solarCove, tides, { level: { side: "above", height: 9 } });

    expect(textsOf(layout, "level")).toEqual([" ↑9.00 m "]);
    expect(layout.curvePath).toBe(plain.curvePath);
  });

  test("the sky glows just before the real sunrise, 07:50, and just after sunset, 16:31", () => {
    const [{ sky }] = layoutsOf(solarCove, tides);
    const glows = sky.filter(({ tone }) => tone === "skyTwilight").map(({ offset }) => offset * 24);

    expect(glows).toEqual([expect.closeTo(7.5, 1), expect.closeTo(16.8, 1)]);
  });
});

test("a week has a plain sky, and labels the low that it is given", () => {
  const fromMs = Date.parse("2027-01-18");
  const tides = tidesOver(solarCove, { fromMs, toMs: fromMs + 7 * DAY_MS });
  const marked = tides.turns.findLast(({ type }) => type === "low");
  const lowsOf = ({ turns }) => turns.filter(({ type }) => type === "low");
  const [layout] = layoutsOf(solarCove, tides, { extent: "week", marked });

  expect(new Set(layout.sky.map(({ tone }) => tone)).size).toBe(1);
  expect(lowsOf(layout)).toEqual([marked]);
  expect(lowsOf(layoutsOf(solarCove, tides, { extent: "week" })[0])).toEqual([]);
});
