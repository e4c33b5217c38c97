import type { TideEvent } from "./predict";

const SLIGHT_TURN_METRES = 0.03;
const TABLE_TURNS = 4;

/** Whether the turn at `index` is under 3 cm from the one before or after it. */
export function isSlightTurn(events: readonly TideEvent[], index: number): boolean {
  const { height } = events[index]!;
  return [events[index - 1], events[index + 1]].some(
    (neighbour) => neighbour && Math.abs(neighbour.height - height) < SLIGHT_TURN_METRES,
  );
}

/** Thins a day to two highs and two lows, always keeping its highest and lowest water. */
export function principalTurns<Turn extends TideEvent>(dayEvents: readonly Turn[]): Turn[] {
  const kept = [...dayEvents];
  while (kept.length > TABLE_TURNS + 1) kept.splice(smallestSparePair(kept), 2);
  if (kept.length <= TABLE_TURNS) return kept;

  // Of five alternating turns, the first and the last are of one type.
  const keepsFirst = extremity(kept[0]!) >= extremity(kept[TABLE_TURNS]!);
  return keepsFirst ? kept.slice(0, -1) : kept.slice(1);
}

/** The highest high or the lowest low; the earliest, in a tie. */
export function mostExtreme<Turn extends TideEvent>(
  events: readonly Turn[],
  type: TideEvent["type"],
): Turn | undefined {
  let found: Turn | undefined;
  for (const event of events) {
    if (event.type === type && (!found || extremity(event) > extremity(found))) found = event;
  }
  return found;
}

function extremity({ type, height }: TideEvent): number {
  return type === "high" ? height : -height;
}

/** Where the adjacent pair that differs least starts, among pairs that hold neither extreme. */
function smallestSparePair(events: readonly TideEvent[]): number {
  const extremes = [mostExtreme(events, "high"), mostExtreme(events, "low")];
  const differences = events.slice(1).map((later, index) => {
    const earlier = events[index]!;
    const isSpare = !extremes.includes(earlier) && !extremes.includes(later);
    return isSpare ? Math.abs(later.height - earlier.height) : Infinity;
  });
  return differences.indexOf(Math.min(...differences));
}
