import type { Harmonics } from "./constituents";
import { heightAt } from "./height";
import { predictTides } from "./predict";

/** A stretch of time that the water spends on one side of a level. */
export type LevelWindow = { side: "above" | "below"; fromMs: number; toMs: number };

const SECOND_MS = 1000;

// A turn that passes the level for less than this only touches it.
const SHORTEST_WINDOW_MS = 60_000;

/** Cuts a span into alternating windows above and below a level, which is in metres. */
export function levelWindows(
  harmonics: Harmonics,
  level: number,
  fromMs: number,
  toMs: number,
): LevelWindow[] {
  const isAbove = (timeMs: number) => heightAt(harmonics, timeMs) > level;
  const turnTimes = predictTides(harmonics, fromMs, toMs).events.map(({ timeMs }) => timeMs);
  const edges = [fromMs, ...findCrossings(isAbove, [fromMs, ...turnTimes, toMs]), toMs];
  const startsAbove = isAbove(fromMs);

  return edges
    .slice(1)
    .map((endMs, index): LevelWindow => {
      const side = startsAbove === (index % 2 === 0) ? "above" : "below";
      return { side, fromMs: edges[index]!, toMs: endMs };
    })
    .filter((window) => window.toMs > window.fromMs);
}

/** The water moves one way between turns, so each leg crosses a level at most once. */
function findCrossings(isAbove: (timeMs: number) => boolean, legEnds: number[]): number[] {
  const crossings: number[] = [];
  legEnds.slice(1).forEach((endMs, index) => {
    const startMs = legEnds[index]!;
    if (isAbove(startMs) === isAbove(endMs)) return;

    const crossingMs = bisect(isAbove, startMs, endMs);
    const onlyTouches = crossingMs - (crossings.at(-1) ?? -Infinity) < SHORTEST_WINDOW_MS;
    if (onlyTouches) crossings.pop();
    else crossings.push(crossingMs);
  });
  return crossings;
}

/** The crossing to the nearest second, which is the same in every span that holds it. */
function bisect(isAbove: (timeMs: number) => boolean, startMs: number, endMs: number): number {
  const startsAbove = isAbove(startMs);
  let early = Math.round(startMs / SECOND_MS) - 1;
  let late = Math.round(endMs / SECOND_MS);
  while (late - early > 1) {
    const middle = Math.floor((early + late) / 2);
    if (isAbove((middle + 0.5) * SECOND_MS) === startsAbove) early = middle;
    else late = middle;
  }
  return Math.min(Math.max(late * SECOND_MS, startMs), endMs);
}
