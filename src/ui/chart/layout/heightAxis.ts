import { formatDecimal } from "@/core/text/numbers";
import { toMetres, type HeightUnit } from "@/core/tides/heights";
import { clamp, CLEARANCE, curveBand, type Box, type Interval } from "./geometry";
import { EDGE_MARGIN, ifClear, LINE_SPACING, measureLines, type Label } from "./label";
import type { Plot } from "./scales";

type Tick = ReturnType<typeof measureLines> & { y: number };

/** Evenly spaced round heights. Of two scales, the one that costs less reads better. */
type HeightScale = { ticks: Tick[]; cost: number };

const STEPS = [0.01, 0.1, 1, 10, 100, 1000].flatMap((decade) => [
  { size: decade, offset: 0 },
  { size: 2 * decade, offset: 0 },
  // 1, 3, 5 may miss the curve where 0, 2, 4 can't.
  { size: 2 * decade, offset: decade },
  { size: 3 * decade, offset: 0 },
  { size: 5 * decade, offset: 0 },
]);
const STEPS_TRIED = 6;

const BEST_COUNT = 4;
const COSTS = { tickFromBest: 1, unlabelledTick: 1.4, oddHeights: 1, waterOffScale: 3 };

// Labels that span less of the water say little of it, as "6 ft, 9 ft" do of a tide from −1 to 7.
const LEAST_SHARE_SPANNED = 0.3;

// All of a scale's labels go the same way: on one side, and in their lines or standing on them.
const PLACINGS = [
  { isRight: false, rise: 0.5, cost: 0 },
  { isRight: false, rise: 1.05, cost: 0.2 },
  { isRight: true, rise: 0.5, cost: 1.2 },
  { isRight: true, rise: 1.05, cost: 1.4 },
];

/** The scales that a chart could have in the user's unit, the best first. */
export function heightScales(
  { top, bottom, fontSize, yAt }: Pick<Plot, "top" | "bottom" | "fontSize" | "yAt">,
  unit: HeightUnit,
): HeightScale[] {
  const lineHeight = fontSize * LINE_SPACING;
  const pointsPerUnit = yAt(0) - yAt(toMetres(1, unit));
  const lowest = (yAt(0) - bottom + lineHeight) / pointsPerUnit;
  const highest = (yAt(0) - top - lineHeight) / pointsPerUnit;

  return STEPS.filter(({ size }) => size * pointsPerUnit >= 1.25 * lineHeight)
    .slice(0, STEPS_TRIED)
    .map(({ size, offset }) => {
      const decimals = Math.max(-Math.floor(Math.log10(size)), 0);
      const first = Math.ceil((lowest - offset) / size);
      const count = Math.floor((highest - offset) / size) - first + 1;
      const ticks = Array.from({ length: count }, (_, index) => {
        const value = (first + index) * size + offset;
        const text = `${formatDecimal(value, decimals)} ${unit}`;
        return { ...measureLines([text], fontSize), y: yAt(toMetres(value, unit)) };
      });
      const cost = Math.abs(count - BEST_COUNT) * COSTS.tickFromBest;
      return { ticks, cost: cost + (offset === 0 ? 0 : COSTS.oddHeights) };
    })
    .filter(({ ticks }) => ticks.length >= 2)
    .sort(byCost);
}

/** The width of a margin that holds these labels clear of the curve. */
export function gutterFor(labels: { width: number }[]): number {
  return Math.max(...labels.map(({ width }) => width)) + 2 * EDGE_MARGIN + 1;
}

/** The best scale that has an unbroken run of two labels or more down one side, if any has. */
export function placeHeightScale(scales: HeightScale[], plot: Plot, taken: readonly Box[]) {
  const water = curveBand(plot.points, [0, plot.width], CLEARANCE.stroke);
  const placings = scales.flatMap(({ ticks, cost }) =>
    PLACINGS.map(({ isRight, rise, cost: placingCost }) => {
      const labels = longestRun(
        ticks.map(({ y, ...size }) => {
          const left = isRight ? Math.floor(plot.width) - EDGE_MARGIN - size.width : EDGE_MARGIN;
          return ifClear(
            { ...size, kind: "height", left, top: y - size.height * rise },
            plot,
            taken,
          );
        }),
      );
      const gaps = (ticks.length - labels.length) * COSTS.unlabelledTick;
      const spanned = shareSpanned(
        water,
        labels.map(({ top, height }) => top + height * rise),
      );
      const offScale = (1 - spanned) * COSTS.waterOffScale;
      const gaugesWater = spanned >= LEAST_SHARE_SPANNED;
      return { ticks, labels, gaugesWater, cost: cost + placingCost + gaps + offScale };
    }),
  );
  const usable = placings.filter(({ labels }) => labels.length >= 2).sort(byCost);
  return usable.find(({ gaugesWater }) => gaugesWater) ?? usable[0];
}

/** How much of the water's range lies between the highest of these lines and the lowest. */
function shareSpanned(water: Interval, lineYs: number[]): number {
  const ys = lineYs.map((y) => clamp(y, ...water));
  return (Math.max(...ys) - Math.min(...ys)) / (water[1] - water[0]);
}

function byCost(first: { cost: number }, second: { cost: number }): number {
  return first.cost - second.cost;
}

function longestRun(labels: (Label | undefined)[]): Label[] {
  let longest: Label[] = [];
  let run: Label[] = [];
  for (const label of labels) {
    run = label ? [...run, label] : [];
    if (run.length > longest.length) longest = run;
  }
  return longest;
}
