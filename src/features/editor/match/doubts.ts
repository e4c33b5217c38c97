import type { Harmonics } from "@/core/tides/engine";
import { partnerAmong, predictedPartner, REACH_MS, type TableTurn } from "@/core/tides/pairTurns";
import { fitToTable, missesAt, type TableFit } from "./fitToTable";

/** A tide that looks mistyped. `expected` is where the other tides put it. */
export type Doubt = { tide: TableTurn } & (
  | { about: "time" | "height"; expected: TableTurn }
  | { about: "type" }
  | { about: "repeat"; twin: TableTurn }
);

export type Review = {
  doubts: Doubt[];
  /** The undoubted tides still pull apart, and no one of them can be blamed. */
  isAtOdds: boolean;
};

// The strain that one tide may add: about three and a half times its noise, squared.
const MOST_STRAIN_PER_TIDE = 12;
// With fewer, there is no telling which is wrong.
const FEWEST_TO_BLAME_ONE = 3;

/** Picks out the tides that disagree with the rest, one at a time and the worst first. */
export function reviewTable(port: Harmonics, tides: readonly TableTurn[]): Review {
  const whole = fitToTable(port, tides);
  const doubt = tides.length >= FEWEST_TO_BLAME_ONE && worstDoubt(port, tides, whole);
  if (!doubt) {
    return { doubts: [], isAtOdds: whole.strain > MOST_STRAIN_PER_TIDE * (tides.length - 1) };
  }
  const rest = reviewTable(port, without(tides, doubt.tide));
  return { ...rest, doubts: [doubt, ...rest.doubts] };
}

export function without(tides: readonly TableTurn[], tide: TableTurn): TableTurn[] {
  return tides.filter((other) => other !== tide);
}

function worstDoubt(
  port: Harmonics,
  tides: readonly TableTurn[],
  whole: TableFit,
): Doubt | undefined {
  const suspect = tides
    .map((tide) => ({
      tide,
      twin: twinOf(tide, tides),
      rest: fitToTable(port, without(tides, tide)),
    }))
    .filter(({ twin, rest }) => twin || whole.strain - rest.strain > MOST_STRAIN_PER_TIDE)
    .sort((first, second) => second.rest.strain - first.rest.strain)
    .at(-1);
  if (!suspect) return undefined;

  const { tide, twin, rest } = suspect;
  // On the wrong clock every tide is wrong, and the report says that in their place.
  if ([whole, rest].every(({ shiftMs }) => Math.abs(shiftMs) > REACH_MS)) return undefined;
  if (twin) return { tide, about: "repeat", twin };
  const expected = predictedPartner(rest.harmonics, tide);
  if (!expected) return { tide, about: "type" };
  const isHeight = Math.abs(expected.height - tide.height) > missesAt(rest.harmonics, tide).time;
  if (!isHeight) return { tide, about: "time", expected };

  // The only high or low sets the range alone, so the unit is as likely to be wrong as its height.
  const hasPeer = without(tides, tide).some(({ type }) => type === tide.type);
  return hasPeer ? { tide, about: "height", expected } : undefined;
}

/** The same turn entered again, as when tomorrow's is typed under today's date. */
function twinOf(tide: TableTurn, tides: readonly TableTurn[]): TableTurn | undefined {
  const inOrder = [...tides].sort((first, second) => first.timeMs - second.timeMs);
  const place = inOrder.indexOf(tide);
  const neighbours = inOrder.filter((_, index) => Math.abs(index - place) === 1);
  return partnerAmong(neighbours, tide);
}
