import { clamp, type Box } from "./geometry";

export type Label = Box & {
  kind: "turn" | "height" | "time" | "level";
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
  if (" .:·il".includes(glyph)) return 0.3;
  if ("frt".includes(glyph)) return 0.42;
  return "mwMW↑↓".includes(glyph) ? 1 : 0.66;
}

const SIDE_PADDING = 2;

export function measureLines(lines: string[], fontSize: number) {
  const ems = lines.map((line) => [...line].reduce((sum, glyph) => sum + glyphWidth(glyph), 0));
  return {
    lines,
    fontSize,
    width: Math.ceil(Math.max(...ems) * fontSize) + 2 * SIDE_PADDING,
    height: lines.length * fontSize * LINE_SPACING,
  };
}
