export type Point = { x: number; y: number };
export type Box = { left: number; top: number; width: number; height: number };
export type Interval = readonly [start: number, end: number];

export const across = (box: Box): Interval => [box.left, box.left + box.width];
export const down = (box: Box): Interval => [box.top, box.top + box.height];

export function boxAround({ x, y }: Point, radius: number): Box {
  return { left: x - radius, top: y - radius, width: 2 * radius, height: 2 * radius };
}

export function clamp(value: number, min: number, max: number): number {
  "worklet";
  return Math.min(Math.max(value, min), max);
}

export function meet(first: Interval, second: Interval): boolean {
  return first[0] < second[1] && second[0] < first[1];
}

export function collide(first: Box, second: Box): boolean {
  return meet(across(first), across(second)) && meet(down(first), down(second));
}

/** Room round the curve for its stroke alone, and for a dot on it too. */
export const CLEARANCE = { stroke: 2.5, dot: 7 };

/** The band of y that evenly spaced points occupy over a stretch of x, with room around it. */
export function curveBand(
  points: readonly Point[],
  [left, right]: Interval,
  clearance: number,
): Interval {
  const start = points[0]!.x;
  const spacing = points[1]!.x - start;
  const first = Math.max(Math.floor((left - start) / spacing), 0);
  const end = right < start ? 0 : Math.ceil((right - start) / spacing) + 1;
  const ys = points.slice(first, end).map(({ y }) => y);
  return [Math.min(...ys) - clearance, Math.max(...ys) + clearance];
}

/** The left edges of a row of labels, each as near to its centre as the others and the ends allow. */
export function spreadApart(
  row: readonly { centre: number; width: number }[],
  [start, end]: Interval,
): number[] {
  // Push each label clear of the one before, then pull them back from the far end.
  let freeFrom = start;
  const lefts = row.map(({ centre, width }) => {
    const left = Math.max(centre - width / 2, freeFrom);
    freeFrom = left + width;
    return left;
  });
  for (let index = row.length - 1; index >= 0; index--) {
    const freeUntil = lefts[index + 1] ?? end;
    lefts[index] = Math.floor(Math.min(lefts[index]!, freeUntil - row[index]!.width));
  }
  return lefts;
}
