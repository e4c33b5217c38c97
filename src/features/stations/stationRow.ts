import { CONSTITUENT_NAMES } from "@/core/tides/engine";
import { METHODS, type CatalogueStation, type ListedStation } from "./station";

// Each station is one string, which Hermes stores far more tightly than objects and numbers:
//   stationId|name|alias;alias|area lat lon method minutes metres monthlyRange z0 M2 S2 … MS4
// The numbers are scaled to be whole. A constituent is its millimetres × 3600 + its tenths of a degree.
export const SEPARATOR = "|";
export const ALIAS_SEPARATOR = ";";
export const SCALE = { position: 10_000, minutes: 10, height: 1000, phase: 10 };
export const PHASE_STEPS = 360 * SCALE.phase;

// Numbers run together, as in a source map. Each is in base 44: its last digit is a character from
// "$" to "O", and its others are from "P" to "{". "#" is the minus sign.
export const RADIX = 44;
export const FIRST_DIGIT = "$".charCodeAt(0);
export const MINUS = -1;

/** What neighbouring stations have in common, stored once. */
export type Area = Pick<
  CatalogueStation,
  "region" | "country" | "countryCode" | "timeZone" | "tzOffsetMin" | "datum" | "referenceName"
>;

export function readListing(row: string, areas: readonly Area[]): ListedStation {
  // This runs for every station, and Hermes destructures an array through a slow iterator.
  const fields = row.split(SEPARATOR);
  const place = readNumbers(fields[3]!, 3);
  const area = areas[place[0]!]!;
  return {
    stationId: fields[0]!,
    name: fields[1]!,
    aliases: fields[2] ? fields[2].split(ALIAS_SEPARATOR) : [],
    region: area.region,
    country: area.country,
    countryCode: area.countryCode,
    lat: place[1]! / SCALE.position,
    lon: place[2]! / SCALE.position,
  };
}

export function readStation(row: string, areas: readonly Area[]): CatalogueStation {
  const numbers = readNumbers(row.split(SEPARATOR)[3]!);
  const [areaIndex, , , method, minutes, metres, monthlyRange, z0, ...waves] = numbers;
  const constituents = waves.map((wave, index) => ({
    name: CONSTITUENT_NAMES[index]!,
    amplitude: Math.floor(wave / PHASE_STEPS) / SCALE.height,
    phaseDeg: (wave % PHASE_STEPS) / SCALE.phase,
  }));
  return {
    ...areas[areaIndex!]!,
    ...readListing(row, areas),
    z0: z0! / SCALE.height,
    constituents: constituents.filter(({ amplitude }) => amplitude > 0),
    quality: {
      method: METHODS[method!]!,
      error: { minutes: minutes! / SCALE.minutes, metres: metres! / SCALE.height },
      monthlyRange: monthlyRange! / SCALE.height,
    },
  };
}

function readNumbers(digits: string, count = Infinity): number[] {
  const numbers: number[] = [];
  let sign = 1;
  let size = 0;
  for (let index = 0; index < digits.length && numbers.length < count; index++) {
    const digit = digits.charCodeAt(index) - FIRST_DIGIT;
    if (digit === MINUS) sign = -1;
    else if (digit >= RADIX) size = (size + digit - RADIX) * RADIX;
    else {
      numbers.push(sign * (size + digit));
      sign = 1;
      size = 0;
    }
  }
  return numbers;
}
