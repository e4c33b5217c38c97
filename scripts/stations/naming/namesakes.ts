import { bearingDeg, compassPoint } from "@/core/geo";
import { foldText } from "@/core/text/foldText";
import { NAME_LIMIT } from "@/features/ports/portRules";
import { groupsOf } from "../../support/groupsOf";
import type { Candidate } from "../candidates";
import { isFromTicon } from "../gauges";
import { nearby } from "../nearby";
import { usefulAliases } from "./names";

// A misplaced record of a harbour can lie this far from it.
const STRAY_KM = 60;

/**
 * Gives the stations that share a name in one region whatever sets each apart. Those that may be
 * one harbour keep their shared name, for the audit to find.
 */
export function tellApart(stations: readonly Candidate[]): Candidate[] {
  return [...groupsOf(stations, labelOf).values()].flatMap((group) =>
    group.map((station) => {
      const namesakes = group.filter((other) => other !== station);
      const isDistinct = namesakes.length > 0 && !mayBeListedTwice(station, namesakes);
      return isDistinct ? { ...station, name: ownName(station, namesakes) } : station;
    }),
  );
}

export function labelOf({ name, region, country }: Candidate): string {
  return [foldText(name), region, country].join(", ");
}

function mayBeListedTwice(station: Candidate, namesakes: readonly Candidate[]): boolean {
  return nearby(station, namesakes, STRAY_KM).some(
    ({ gauge }) => isFromTicon(gauge) || isFromTicon(station.gauge),
  );
}

/** By its site, or else its nearest town, or else the way that it lies from a namesake. */
function ownName(station: Candidate, namesakes: readonly Candidate[]): string {
  const aloneLacks = (listOf: (candidate: Candidate) => string[]) =>
    listOf(station).length === 0 && namesakes.every((other) => listOf(other).length > 0);
  // "Key West" and "Key West (White Street Pier)".
  if (aloneLacks(({ sites }) => sites) || aloneLacks(cluesOf)) return station.name;

  const shared = namesakes.flatMap(cluesOf);
  const direction = compassPoint(bearingDeg(namesakes[0]!, station));
  return (
    [...cluesOf(station).filter((clue) => !shared.includes(clue)), direction]
      .map((clue) => `${station.name} (${clue})`)
      .find((name) => name.length <= NAME_LIMIT) ?? station.name
  );
}

function cluesOf({ name, region, sites, gauge: { locality } }: Candidate): string[] {
  const clues = locality ? [...sites, `near ${locality}`] : sites;
  return usefulAliases(clues, `${name} ${region}`);
}
