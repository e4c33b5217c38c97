import { predictTides, type Harmonics } from "@/core/tides/engine";
import { DAY_MS } from "@/core/time/span";
import { REACH_HOURS, type Difference, type Match, type TableEntry } from "./matchTurns";
import { median, sum } from "./statistics";

/** `entryIndex` is the entry at fault, or null when no single one is. */
export type EntryFault = { ok: false; message: string; entryIndex: number | null };

type Pair = [Match, Match];

const MISFIT_MINUTES = 45;

export function refuse(message: string, entryIndex: number | null = null): EntryFault {
  return { ok: false, message, entryIndex };
}

export function findUnmatched(entries: readonly TableEntry[], matches: Match[]): EntryFault | null {
  if (matches.length === entries.length) return null;
  if (matches.length === 0) {
    return refuse(
      `None of these tides is within ${REACH_HOURS} hours of this port's. ` +
        "Check the dates and the table's clock, or start from a nearer station.",
    );
  }
  const unmatched = entries.findIndex((_, index) => matches[index]?.index !== index);
  const { type } = entries[unmatched]!;
  return refuse(
    `This port has no ${type} water within ${REACH_HOURS} hours of this time. ` +
      `Check the date, the time and that it is a ${type}.`,
    unmatched,
  );
}

export function findRepeat(harmonics: Harmonics, matches: Match[]): EntryFault | null {
  const pair = pairsOf(matches).find(([one, other]) => one.turn.timeMs === other.turn.timeMs);
  if (!pair) return null;
  const [odd, other] = odderFirst(harmonics, pair, matches);
  return refuse(
    `This is the same ${odd.entry.type} water as ${entryName(other.index)}. Check its date and time.`,
    odd.index,
  );
}

export function findHighBelowLow(harmonics: Harmonics, matches: Match[]): EntryFault | null {
  const pair = pairsOf(matches).find(
    ([high, low]) =>
      high.entry.type === "high" &&
      low.entry.type === "low" &&
      high.entry.height < low.entry.height &&
      mustStandAbove(harmonics, [high, low]),
  );
  if (!pair) return null;
  const [odd, other] = odderFirst(harmonics, pair, matches);
  const fault = odd.entry.type === "high" ? "high is below the low" : "low is above the high";
  return refuse(`This ${fault} of ${entryName(other.index)}. Check both heights.`, odd.index);
}

/** One wrong time drags the shift, and so the other entries: only the furthest out is blamed. */
export function findMisfit(fitted: Match[]): EntryFault | null {
  const minutesOut = fitted.map(({ difference }) => Math.round(Math.abs(difference.minutes)));
  const worst = Math.max(...minutesOut);
  if (worst < MISFIT_MINUTES) return null;
  const advice = fitted.length === 2 ? "both dates and times" : "its date and time";
  return refuse(
    `This tide is still ${worst} minutes out after the fit. Check ${advice}.`,
    minutesOut.lastIndexOf(worst),
  );
}

// Where tides are mixed, a weak high can truly lie below a low of another day.
function mustStandAbove(harmonics: Harmonics, [{ turn: high }, { turn: low }]: Pair): boolean {
  if (high.height - low.height > clearGapMetres(harmonics)) return true;

  const earlierMs = Math.min(high.timeMs, low.timeMs);
  const [nextTurn] = predictTides(harmonics, earlierMs + 1, earlierMs + DAY_MS).events;
  return nextTurn?.timeMs === Math.max(high.timeMs, low.timeMs);
}

/** A difference in height that is well beyond the model's own error. */
function clearGapMetres({ constituents }: Harmonics): number {
  return sum(constituents.map(({ amplitude }) => amplitude)) / 4;
}

/** Leads with the one whose differences are less like the rest; the later entry, in a tie. */
function odderFirst(harmonics: Harmonics, [one, other]: Pair, matches: Match[]): Pair {
  const rest = matches.filter((match) => match !== one && match !== other);
  const fromUsual = (match: Match, measure: keyof Difference) => {
    const usual = rest.length > 0 ? median(rest.map(({ difference }) => difference[measure])) : 0;
    return Math.abs(match.difference[measure] - usual);
  };
  const oddness = (match: Match) =>
    fromUsual(match, "minutes") / MISFIT_MINUTES +
    fromUsual(match, "metres") / clearGapMetres(harmonics);

  const lead = oddness(one) - oddness(other) || one.index - other.index;
  return lead > 0 ? [one, other] : [other, one];
}

function pairsOf(matches: Match[]): Pair[] {
  return matches.flatMap((one) =>
    matches.filter((other) => other !== one).map((other): Pair => [one, other]),
  );
}

/** What an entry is called, on its card and in messages. */
export function entryName(index: number): string {
  return `Tide ${index + 1}`;
}
