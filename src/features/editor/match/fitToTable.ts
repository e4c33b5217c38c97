import { roundTo } from "@/core/text/numbers";
import { hasTide, type Harmonics } from "@/core/tides/engine";
import { portRules } from "@/features/ports/portRules";
import { adjustConstituents } from "../adjustConstituents";
import {
  findHighBelowLow,
  findMisfit,
  findRepeat,
  findUnmatched,
  refuse,
  type EntryFault,
} from "./entryFaults";
import { matchTurns, type Difference, type Match, type TableEntry } from "./matchTurns";
import { fitLine, mean } from "./statistics";

export type { Difference, TableEntry };

export type TableFit = {
  harmonics: Harmonics;
  /** How much later the table's tides come than the port's did. */
  shiftMinutes: number;
  /** The table's range over the port's. */
  scale: number;
  isScaleDoubtful: boolean;
  /** In the entries' order. */
  differences: { entry: TableEntry; before: Difference; after: Difference }[];
};

type FitResult = { ok: true; fit: TableFit } | EntryFault;

export const MIN_ENTRIES = 2;
export const MAX_ENTRIES = 12;

const LIKELY_SCALE = { min: 0.5, max: 2 };

/**
 * Fits a port to highs and lows from a tide table. Each entry is paired with the port's nearest
 * turn of its type. The shift is their mean difference in time, and the least-squares line through
 * their heights gives the scale and Z0.
 */
export function fitToTable(harmonics: Harmonics, entries: readonly TableEntry[]): FitResult {
  const unusable = findUnusableInput(harmonics, entries);
  if (unusable) return unusable;

  const matches = matchTurns(harmonics, entries);
  return (
    findUnmatched(entries, matches) ??
    findRepeat(harmonics, matches) ??
    findHighBelowLow(harmonics, matches) ??
    fitMatches(harmonics, matches)
  );
}

function findUnusableInput(
  harmonics: Harmonics,
  entries: readonly TableEntry[],
): EntryFault | null {
  if (!hasTide(harmonics)) {
    return refuse("This port has no tide to match yet. Find a nearby station first.");
  }
  if (entries.length < MIN_ENTRIES || entries.length > MAX_ENTRIES) {
    return refuse(`Enter ${MIN_ENTRIES} to ${MAX_ENTRIES} tides.`);
  }
  if (new Set(entries.map(({ type }) => type)).size < 2) {
    return refuse("Enter at least one high and one low.");
  }
  const blank = entries.findIndex(({ timeMs, height }) => !Number.isFinite(timeMs + height));
  return blank < 0 ? null : refuse("This tide needs a date, a time and a height.", blank);
}

function fitMatches(harmonics: Harmonics, before: Match[]): FitResult {
  const shiftMinutes = roundTo(-mean(before.map(({ difference }) => difference.minutes)), 1);
  const { slope, intercept } = fitLine(
    before.map(({ turn, entry }) => ({ input: turn.height, output: entry.height })),
  );
  const scale = roundTo(slope, 3);
  const z0 = roundTo(slope * harmonics.z0 + intercept, 3);
  if (!(scale > 0)) {
    return refuse("These heights don't rise and fall with this port's tide. Check each height.");
  }

  const adjusted = adjustConstituents(harmonics.constituents, { scale, shiftMinutes });
  if (!adjusted.ok) return refuseHeights(adjusted.message);
  const z0Issue = portRules.z0.safeParse(z0).error?.issues[0];
  if (z0Issue) return refuseHeights(z0Issue.message);

  const fitted = { z0, constituents: adjusted.constituents };
  if (!hasTide(fitted)) return refuseHeights("Every amplitude would be under 1 mm");

  const entries = before.map(({ entry }) => entry);
  const after = matchTurns(fitted, entries);
  const misfit = findUnmatched(entries, after) ?? findMisfit(after);
  if (misfit) return misfit;

  const differences = after.map(({ index, entry, difference }) => ({
    entry,
    before: before[index]!.difference,
    after: difference,
  }));
  const isScaleDoubtful = scale < LIKELY_SCALE.min || scale > LIKELY_SCALE.max;
  return {
    ok: true,
    fit: { harmonics: fitted, shiftMinutes, scale, isScaleDoubtful, differences },
  };
}

function refuseHeights(cause: string): EntryFault {
  return refuse(`These heights give an impossible tide. ${cause}. Check them and their unit.`);
}
