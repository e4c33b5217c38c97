import type { TideFormat } from "@/core/tides/tideFormat";
import { wantedSpans, type TideSpan, type WaterLevel } from "@/core/tides/tideSpan";
import { clamp, type Box, type Interval } from "./geometry";
import {
  EDGE_MARGIN,
  ifClear,
  measureLines,
  SMALLEST_FONT,
  type Ground,
  type Label,
} from "./label";
import { horizontalRule } from "./paths";
import type { Plot } from "./scales";

type ChartLevel = ReturnType<typeof levelOver>;

/** The user's level as one chart sees it. */
export function levelOver(
  tides: TideSpan,
  level: WaterLevel,
  format: TideFormat,
  fontSize: number,
) {
  const { site, fromMs, toMs, lowest, highest } = tides;
  const windows = wantedSpans(site, level, tides);
  const crossings = windows
    .flatMap((window) => [window.fromMs, window.toMs])
    .filter((timeMs) => timeMs > fromMs && timeMs < toMs);

  // Making room for a far-off level would flatten the curve, so an arrow points to it instead.
  const reach = (highest - lowest) / 2;
  const isInView = level.height >= lowest - reach && level.height <= highest + reach;
  const arrow = level.height > highest ? "↑" : "↓";
  // The spaces pad the tag.
  const tag = measureLines([` ${isInView ? "" : arrow}${format.height(level.height)} `], fontSize);
  return { ...level, windows, crossings, isInView, tag };
}

// Where a crossing's time may go, nearest first: to either side, and points or lines away.
const BESIDE_A_CROSSING = [4, 10, -4, 16, -12, -20, 24, 32]
  .flatMap((gap) => [-0.7, 0.7, -1.3, 1.3, -2, 2].map((lines) => ({ gap, lines })))
  .sort((first, second) => Math.abs(first.lines) - Math.abs(second.lines))
  .flatMap((place) => [-1, 1].map((side) => ({ ...place, side })));

/** The time of each crossing, beside it. One with no clear place nearby goes unlabelled. */
export function placeCrossingLabels(
  level: ChartLevel,
  plot: Plot,
  format: TideFormat,
  taken: readonly Box[],
): Label[] {
  const xs = level.crossings.map(plot.xAt);
  const place = (time: TideFormat["time"], fontSize: number) => {
    const labels: Label[] = [];
    for (const timeMs of level.crossings) {
      const x = plot.xAt(timeMs);
      const size = measureLines([time(timeMs)], fontSize);
      const places = BESIDE_A_CROSSING.flatMap(({ side, gap, lines }) => {
        const centre = x + side * (gap + size.width / 2);
        // Nearer to another crossing, it would be read as that one's time.
        if (xs.some((other) => Math.abs(other - centre) < Math.abs(x - centre))) return [];
        const top = plot.yAt(level.height) + (lines - 0.5) * size.height;
        return { left: centre - size.width / 2, top };
      });
      const label = firstClear({ ...size, kind: "crossing" }, places, plot, [...taken, ...labels]);
      if (label) labels.push(label);
    }
    return labels;
  };

  const inFull = place(format.time, plot.fontSize);
  return inFull.length === level.crossings.length ? inFull : place(format.digits, SMALLEST_FONT);
}

const TAG_STEP = 12;

/** The level's height, on a tag in the first clear place along its line. */
export function placeLevelTag(level: ChartLevel, plot: Plot, taken: readonly Box[]) {
  const { height } = level.tag;
  const top = clamp(plot.yAt(level.height) - height / 2, plot.top + 2, plot.bottom - height - 1);
  // A tag with no line to sit on may move further.
  const shifts = level.isInView ? [0, -0.6, 0.6] : [0, -1.5, 1.5, -3, 3, -4.5, 4.5];
  const places = shifts.flatMap((lines) =>
    Array.from({ length: plot.width / TAG_STEP }, (_, step) => ({
      left: EDGE_MARGIN + step * TAG_STEP,
      top: top + lines * height,
    })),
  );
  return firstClear({ ...level.tag, kind: "level" }, places, plot, taken);
}

function firstClear(
  label: Omit<Label, "ground" | "left" | "top">,
  places: Pick<Box, "left" | "top">[],
  plot: Plot,
  taken: readonly Box[],
): Label | undefined {
  for (const place of places) {
    const placed = ifClear({ ...label, ...place }, plot, taken);
    if (placed) return placed;
  }
  return undefined;
}

/**
 * The level's line: bars through the wanted windows, and dashes between them. The line is under
 * water exactly while the water is above it, so each of the two lies wholly on sea or on sky.
 */
export function traceLevel(level: ChartLevel, plot: Plot, labels: readonly Box[]) {
  const y = plot.yAt(level.height);
  const bars = level.windows.map(({ fromMs, toMs }): Interval => [
    plot.xAt(fromMs),
    plot.xAt(toMs),
  ]);
  const barBoxes = bars.map(([left, right]) => ({
    left,
    width: right - left,
    top: y - 1,
    height: 2,
  }));
  const [barGround, dashGround]: [Ground, Ground] =
    level.side === "above" ? ["sea", "sky"] : ["sky", "sea"];

  return {
    barGround,
    dashGround,
    barPath: bars.map((bar) => horizontalRule(y, bar, labels)).join(""),
    dashPath: horizontalRule(y, [plot.left, plot.width], [...labels, ...barBoxes]),
  };
}
