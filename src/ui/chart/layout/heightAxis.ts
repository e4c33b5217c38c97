import { formatDecimal } from "@/core/text/numbers";
import { toMetres, type HeightUnit } from "@/core/tides/heights";
import { across, clamp, collide, curveBand, down, meet, type Box } from "./geometry";
import { EDGE_MARGIN, LINE_SPACING, measureLines, type Label } from "./label";
import type { Plot } from "./scales";

/** A level line across the chart, and its label. */
export type HeightTick = { y: number; text: string };

const STEPS = [0.01, 0.1, 1, 10, 100, 1000].flatMap((decade) => [decade, 2 * decade, 5 * decade]);

/** Round heights in the user's unit, as close together as reads well. */
export function heightTicks(
  plot: Pick<Plot, "top" | "bottom" | "fontSize" | "yAt">,
  unit: HeightUnit,
): HeightTick[] {
  const lineHeight = plot.fontSize * LINE_SPACING;
  const zeroY = plot.yAt(0);
  const pointsPerUnit = zeroY - plot.yAt(toMetres(1, unit));
  const closest = clamp((plot.bottom - plot.top) / 8, 1.5 * lineHeight, 3 * lineHeight);
  const step = STEPS.find((size) => size * pointsPerUnit >= closest) ?? Infinity;
  const spacing = step * pointsPerUnit;
  const decimals = Math.max(-Math.floor(Math.log10(step)), 0);

  const first = Math.ceil((zeroY - plot.bottom + lineHeight / 2) / spacing);
  const last = Math.floor((zeroY - plot.top - lineHeight / 2) / spacing);
  return Array.from({ length: last - first + 1 }, (_, index) => ({
    y: zeroY - (first + index) * spacing,
    text: `${formatDecimal((first + index) * step, decimals)} ${unit}`,
  }));
}

/** The width of a margin that holds these labels clear of the curve. */
export function gutterFor(ticks: HeightTick[], fontSize: number): number {
  const texts = ticks.map(({ text }) => text);
  return measureLines(texts, fontSize).width + 2 * EDGE_MARGIN + 1;
}

const ENOUGH_FOR_A_SCALE = 3;

/** Labels go down whichever side has more room, and use the other only if too few fit there. */
export function placeHeightLabels(ticks: HeightTick[], plot: Plot, taken: Box[]): Label[] {
  const downSide = (x: number) => ticks.map((tick) => labelAt(x, tick, "height", plot, taken));
  const [left, right] = [downSide(0), downSide(plot.width)];
  const prefersLeft = left.filter(Boolean).length >= right.filter(Boolean).length;
  const [preferred, other] = prefersLeft ? [left, right] : [right, left];
  const spare = preferred.filter(Boolean).length < ENOUGH_FOR_A_SCALE ? other : [];
  return preferred.flatMap((label, index) => label ?? spare[index] ?? []);
}

const SEARCH_STEP = 8;

/** The water level's label goes at an end of its line, or else in the first clear place. */
export function placeLevelLabel(tick: HeightTick, plot: Plot, taken: Box[]): Label[] {
  const along = Array.from({ length: plot.width / SEARCH_STEP }, (_, step) => step * SEARCH_STEP);
  for (const x of [0, plot.width, ...along]) {
    const label = labelAt(x, tick, "level", plot, taken);
    if (label) return [label];
  }
  return [];
}

function labelAt(x: number, tick: HeightTick, kind: Label["kind"], plot: Plot, taken: Box[]) {
  const size = measureLines([tick.text], plot.fontSize);
  const label: Label = {
    ...size,
    kind,
    left: clamp(x, EDGE_MARGIN, plot.width - EDGE_MARGIN - size.width),
    top: clamp(tick.y - size.height / 2, plot.top, plot.bottom - size.height),
  };
  const touchesCurve = meet(down(label), curveBand(plot.points, across(label)));
  return touchesCurve || taken.some((box) => collide(box, label)) ? undefined : label;
}
