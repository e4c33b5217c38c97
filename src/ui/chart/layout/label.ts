import type { Tone } from "@/ui/theme";
import { across, clamp, CLEARANCE, collide, curveBand, down, meet, type Box } from "./geometry";
import type { Plot } from "./scales";

/** Each kind of label's colour, by what lies behind it. The level's is on a tag of its own. */
export const LABEL_TONES = {
  turn: { sky: "text", sea: "textOnSea" },
  height: { sky: "text", sea: "textOnSea" },
  crossing: { sky: "level", sea: "levelOnSea" },
  level: { sky: "page", sea: "seaDeep" },
  time: { sky: "text", sea: "quietOnSea" },
} satisfies Record<string, Record<Ground, Tone>>;

export type Ground = "sky" | "sea";

export type Label = Box & {
  kind: keyof typeof LABEL_TONES;
  ground: Ground;
  lines: string[];
  fontSize: number;
};

export const SMALLEST_FONT = 13;
export const LINE_SPACING = 1.2;

/** Labels follow the system's text size only as far as still leaves room for the curve. */
export function labelScale(textScale: number): number {
  return clamp(textScale, 1, 1.35);
}

/** Labels keep this far from the sides of the chart. */
export const EDGE_MARGIN = 4;

// Widths in ems, rounded up from Inter's with tabular digits. Knowing a label's size before it
// is drawn keeps the layout a pure function.
function glyphWidth(glyph: string): number {
  if (" \u00a0.:·il".includes(glyph)) return 0.3;
  if ("frt".includes(glyph)) return 0.42;
  return "mwMW↑↓".includes(glyph) ? 1 : 0.66;
}

export const SIDE_PADDING = 2;

export function measureLines(lines: string[], fontSize: number) {
  const ems = lines.map((line) => [...line].reduce((sum, glyph) => sum + glyphWidth(glyph), 0));
  return {
    lines,
    fontSize,
    width: Math.ceil(Math.max(...ems) * fontSize) + 2 * SIDE_PADDING,
    height: lines.length * fontSize * LINE_SPACING,
  };
}

/** The label with what lies behind it, unless it would touch the curve, an edge or another label. */
export function ifClear(
  label: Omit<Label, "ground">,
  plot: Plot,
  taken: readonly Box[],
): Label | undefined {
  const [[left, right], [top, bottom]] = [across(label), down(label)];
  if (left < EDGE_MARGIN || right > plot.width - EDGE_MARGIN) return undefined;
  if (top < plot.top || bottom > plot.bottom) return undefined;
  if (taken.some((box) => collide(box, label))) return undefined;

  // The marker seldom passes the heights, which keep to the ends of the day.
  const clearance = label.kind === "height" ? CLEARANCE.stroke : CLEARANCE.dot;
  const curve = curveBand(plot.points, [left, right], clearance);
  if (meet([top, bottom], curve)) return undefined;
  // The gutter has the colour of deep water, so a label is either wholly in it or wholly out.
  if (left < plot.left) return right <= plot.left ? { ...label, ground: "sea" } : undefined;
  return { ...label, ground: top < curve[0] ? "sky" : "sea" };
}
