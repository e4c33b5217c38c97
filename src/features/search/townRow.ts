import type { Position } from "@/core/geo";

// The towns that share a district, a time zone and a square of the map make one string:
//   GB|England|code|Dorset|zone|square|Lyme Regis1ak2c;Weymouth…
// Hermes stores that far more tightly than objects, and in one byte a letter while it is all ASCII,
// so accents are percent-encoded. Numbers are in base 36.
export const RADIX = 36;

/** A town's position is rounded to a hundredth of a degree, about a kilometre. */
export const STEPS_PER_DEGREE = 100;
export const SQUARE_STEPS = RADIX ** 2;

/** After each name come two digits north and two east within the square, and one of size. */
export const TOWN_DIGITS = 5;

export type District = {
  countryCode: string;
  region: string;
  /** Such as "MA", where people know a region by one. */
  regionCode: string;
  county: string;
  /** Into the list of zones. */
  zoneIndex: number;
};

export type TownFacts = Position & {
  name: string;
  /** 2·ln(population). */
  size: number;
};

export function readTownRow(row: string): District & { towns: TownFacts[] } {
  const [countryCode = "", region = "", regionCode = "", county = "", zone, square, towns = ""] =
    decodeURIComponent(row).split("|");
  const southEdge = parseInt(square![0]!, RADIX) * SQUARE_STEPS;
  const westEdge = parseInt(square![1]!, RADIX) * SQUARE_STEPS;

  function readTown(town: string): TownFacts {
    const packed = parseInt(town.slice(-TOWN_DIGITS), RADIX);
    const steps = Math.floor(packed / RADIX);
    return {
      name: town.slice(0, -TOWN_DIGITS),
      lat: (southEdge + Math.floor(steps / SQUARE_STEPS)) / STEPS_PER_DEGREE - 90,
      lon: (westEdge + (steps % SQUARE_STEPS)) / STEPS_PER_DEGREE - 180,
      size: packed % RADIX,
    };
  }

  const zoneIndex = parseInt(zone!, RADIX);
  return {
    countryCode,
    region,
    regionCode,
    county,
    zoneIndex,
    towns: towns.split(";").map(readTown),
  };
}
