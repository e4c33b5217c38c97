import { distanceKm, type Position } from "@/core/geo";
import { foldText } from "@/core/text/foldText";
import type { Candidate } from "../candidates";
import { isFromTicon, isMarshGauge } from "../gauges";
import { mainName, wordsOf } from "../naming/names";
import { nearby } from "../nearby";

export type Town = Position & { name: string; countryCode: string };

// A great city's gauge can stand this far from its centre.
const OWN_TOWN_KM = 30;
// A town this close to a station is a harbour town. Inland namesakes are no reason for doubt.
const HARBOUR_TOWN_KM = 10;
// A slip in the degrees of a position leaves a gauge about this close to its town.
const MISTYPED_KM = 250;
const LEAST_LIKENESS = 0.5;

/** TICON's ids start with the name that the gauge's keeper gave it: "ticon/port_isaac-pti-…". */
export function checkId({ stationId, name, aliases, gauge }: Candidate): string | undefined {
  if (!isFromTicon(gauge) || isMarshGauge(gauge)) return undefined;

  const idName = stationId.split(/[/-]/)[1]!;
  const isAlike = [name, ...aliases].some((known) => likeness(known, idName) >= LEAST_LIKENESS);
  return isAlike ? undefined : `its id names it "${idName}"`;
}

/** Makes a check that finds a station that is far from every town that it could be named for. */
export function createTownCheck(towns: readonly Town[], stations: readonly Candidate[]) {
  const keyOf = ({ name, countryCode }: Town) => `${foldText(townNamed(name))}, ${countryCode}`;
  const townsByKey = new Map<string, Town[]>(stations.map((station) => [keyOf(station), []]));
  for (const town of towns) townsByKey.get(keyOf(town))?.push(town);

  return (station: Candidate): string | undefined => {
    if (isMarshGauge(station.gauge)) return undefined;
    const namesakes = townsByKey.get(keyOf(station))!;
    if (nearby(station, namesakes, OWN_TOWN_KM).length > 0) return undefined;

    // American coasts repeat their names from state to state.
    const isRival = ({ region }: Candidate) =>
      station.countryCode !== "US" || region === station.region;
    const [town] = [
      ...(isFromTicon(station.gauge) ? nearby(station, namesakes, MISTYPED_KM) : []),
      ...namesakes.filter((namesake) => nearby(namesake, stations, HARBOUR_TOWN_KM).some(isRival)),
    ];
    return town && `the town of ${town.name} is ${distanceKm(station, town).toFixed(0)} km away`;
  };
}

/** "Old River near Tracy" gives "Tracy", and "Destin (East Pass)" gives "Destin". */
function townNamed(name: string): string {
  return mainName(name)
    .split(/ (?:at|near) /)
    .at(-1)!;
}

/** The share of the shorter text's letter pairs that the longer one has too. */
function likeness(first: string, second: string): number {
  const [shorter = "", longer = ""] = [first, second]
    .map((text) => wordsOf(text).join(""))
    .sort((one, other) => one.length - other.length);
  const pairs = Array.from(shorter.slice(1), (letter, index) => shorter[index] + letter);
  return pairs.filter((pair) => longer.includes(pair)).length / pairs.length;
}
