import { formatDecimal } from "@/core/text/numbers";
import { UNIT_NAMES, type HeightUnit } from "@/core/tides/heights";
import type { TableTurn } from "@/core/tides/pairTurns";
import type { TideFormat } from "@/core/tides/tideFormat";
import { formatDuration } from "@/core/time/clockText";
import { MINUTE_MS } from "@/core/time/span";
import type { Doubt, Review } from "./doubts";
import type { Outcome } from "./outcome";

type Warning = { title: string; detail: string };

export const MATCH_TITLE = "Match my tide table";

export const MORE_TIDES = {
  wholeDay: "More tides would help. Two whole days, about a week apart, match best.",
  anotherDay: "Another day would help, about a week later, since spring and neap tides differ.",
};

const NO_CHANGE = "No change";

/** What a tide is called, on its card and in messages. */
export function tideName(index: number): string {
  return `Tide ${index + 1}`;
}

/** "59 min earlier". */
export function describeDelay(laterMs: number): string {
  if (Math.abs(laterMs) < MINUTE_MS / 2) return NO_CHANGE;
  return `${formatDuration(Math.abs(laterMs))} ${laterMs < 0 ? "earlier" : "later"}`;
}

/** "13% smaller". */
export function describeScale(scale: number): string {
  const percent = Math.round(Math.abs(scale - 1) * 100);
  return percent === 0 ? NO_CHANGE : `${percent}% ${scale < 1 ? "smaller" : "larger"}`;
}

/** "0.09 m lower". */
export function describeRise(metres: number, format: TideFormat): string {
  const size = format.height(Math.abs(metres));
  return size === format.height(0) ? NO_CHANGE : `${size} ${metres < 0 ? "lower" : "higher"}`;
}

export function doubtWarning(
  doubt: Doubt,
  tides: readonly TableTurn[],
  format: TideFormat,
): Warning {
  const { type, timeMs, height } = doubt.tide;
  const name = tideName(tides.indexOf(doubt.tide));
  const time = format.time(timeMs);

  switch (doubt.about) {
    case "height":
      return {
        title: `Check ${name}'s height`,
        detail: `You entered ${format.height(height)}. Your other tides put this ${type} near ${format.height(doubt.expected.height)}.`,
      };
    case "time":
      return {
        title: `Check ${name}'s date and time`,
        detail: `You entered ${time}. Your other tides put this ${type} near ${format.time(doubt.expected.timeMs)}.`,
      };
    case "type":
      return {
        title: `Check that ${name} is a ${type}`,
        detail: `Your other tides put no ${type} water near ${time}. Check its date and time too.`,
      };
    case "repeat":
      return {
        title: `Check ${name}'s date`,
        detail: `At ${time}, it looks like the same ${type} water as ${tideName(tides.indexOf(doubt.twin))}. If your harbour has a double ${type}, keep both.`,
      };
  }
}

/** About the table as a whole. */
export function tableWarning(outcome: Outcome, review: Review, unit: HeightUnit): Warning | null {
  if (outcome.oddity === "shift") {
    return {
      title: "Check the table's clock",
      detail: `Its tides come ${describeDelay(outcome.laterMs.high)} than this port's, which is rare for a nearby harbour. Check the dates too, or start from a nearer station.`,
    };
  }
  if (outcome.oddity === "range") {
    return {
      title: "Check the heights and their unit",
      detail: `Read in ${UNIT_NAMES[unit].toLowerCase()}, they give ${formatDecimal(outcome.scale, 1)} times this port's range, which is rare for a nearby harbour.`,
    };
  }
  if (!review.isAtOdds) return null;
  return {
    title: "These tides disagree",
    detail: "Check each date, time and height. More tides would show which one is wrong.",
  };
}
