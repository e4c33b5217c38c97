import { CONSTITUENT_NAMES } from "@/core/tides/engine";
import { METHODS, type CatalogueStation, type ListedStation } from "./station";

// Each station is one string, which Hermes stores far more tightly than objects and numbers:
//   stationId|name|alias;alias|area|lat|lon|method|minutes|metres|monthlyRange|z0|M2|S2|…|MS4
// Numbers are whole and in base 36. A constituent is its millimetres × 3600 + its tenths of a degree.
export const SEPARATOR = "|";
export const ALIAS_SEPARATOR = ";";
export const RADIX = 36;
export const POSITION_SCALE = 10_000;
export const HEIGHT_SCALE = 1000;
export const PHASE_SCALE = 10;
export const PHASE_STEPS = 360 * PHASE_SCALE;
const LISTED_FIELDS = 6;

/** What neighbouring stations have in common, stored once. */
export type Area = Pick<
  CatalogueStation,
  "region" | "country" | "countryCode" | "timeZone" | "tzOffsetMin" | "datum" | "referenceName"
> & { codes: string };

export function readListing(row: string, areas: readonly Area[]): ListedStation {
  const fields = row.split(SEPARATOR, LISTED_FIELDS);
  const area = areas[readNumber(fields[3]!)]!;
  return {
    stationId: fields[0]!,
    name: fields[1]!,
    aliases: fields[2] ? fields[2].split(ALIAS_SEPARATOR) : [],
    region: area.region,
    country: area.country,
    countryCode: area.countryCode,
    lat: readNumber(fields[4]!) / POSITION_SCALE,
    lon: readNumber(fields[5]!) / POSITION_SCALE,
  };
}

export function readArea(row: string, areas: readonly Area[]): Area {
  return areas[readNumber(row.split(SEPARATOR, LISTED_FIELDS)[3]!)]!;
}

export function readStation(row: string, areas: readonly Area[]): CatalogueStation {
  const numbers = row.split(SEPARATOR).slice(LISTED_FIELDS).map(readNumber);
  const [method, minutes, metres, monthlyRange, z0, ...waves] = numbers;
  const constituents = waves.map((wave, index) => ({
    name: CONSTITUENT_NAMES[index]!,
    amplitude: Math.floor(wave / PHASE_STEPS) / HEIGHT_SCALE,
    phaseDeg: (wave % PHASE_STEPS) / PHASE_SCALE,
  }));
  const { codes, ...area } = readArea(row, areas);
  return {
    ...area,
    ...readListing(row, areas),
    z0: z0! / HEIGHT_SCALE,
    constituents: constituents.filter(({ amplitude }) => amplitude > 0),
    quality: {
      method: METHODS[method!]!,
      error: { minutes: minutes!, metres: metres! / HEIGHT_SCALE },
      monthlyRange: monthlyRange! / HEIGHT_SCALE,
    },
  };
}

function readNumber(digits: string): number {
  return parseInt(digits, RADIX);
}
