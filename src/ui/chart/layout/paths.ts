import { across, down, meet, type Box, type Interval, type Point } from "./geometry";

const tenths = (value: number) => Math.round(value * 10) / 10;

export function polyline(points: readonly Point[]): string {
  return `M${points.map(({ x, y }) => `${tenths(x)} ${tenths(y)}`).join("L")}`;
}

/** An ellipse as a piece of a path, so that many can share one node. */
export function ellipse({ x, y }: Point, radiusX: number, radiusY = radiusX): string {
  const half = (reach: number) => `a${radiusX} ${radiusY} 0 0 1 ${reach} 0`;
  return `M${tenths(x - radiusX)} ${tenths(y)}${half(2 * radiusX)}${half(-2 * radiusX)}Z`;
}

/** A level line that breaks wherever it would run through a label. */
export function horizontalRule(y: number, extent: Interval, labels: readonly Box[]): string {
  const gaps = labels.filter((box) => meet(down(box), [y, y])).map(across);
  return piecesOf(extent, gaps)
    .map(([start, end]) => `M${tenths(start)} ${tenths(y)}H${tenths(end)}`)
    .join("");
}

/** The pieces of an upright line that breaks wherever it would run through a label. */
export function uprightPieces(x: number, extent: Interval, labels: readonly Box[]): Interval[] {
  return piecesOf(extent, labels.filter((box) => meet(across(box), [x, x])).map(down));
}

// Shorter than this, a piece left between a label and an edge would read as a minus sign.
const SHORTEST_PIECE = 10;

function piecesOf([start, end]: Interval, gaps: Interval[]): Interval[] {
  const pieces: Interval[] = [];
  let reached = start;
  for (const [gapStart, gapEnd] of gaps.sort((first, second) => first[0] - second[0])) {
    pieces.push([reached, Math.min(gapStart, end)]);
    reached = Math.max(reached, gapEnd);
  }
  pieces.push([reached, end]);
  return pieces.filter((piece) => piece[1] - piece[0] >= Math.min(SHORTEST_PIECE, end - start));
}
