import {
  RADIX,
  SQUARE_STEPS,
  STEPS_PER_DEGREE,
  TOWN_DIGITS,
  type District,
  type TownFacts,
} from "@/features/search/townRow";

// The "é" of "Nazaré", and the escape's own "%".
const NEEDS_ESCAPE = /[^ -~]|%/gu;

const digits = (number: number) => number.toString(RADIX);

/** One digit holds this for up to 50 million people. */
export function sizeOf(population: number): number {
  return Math.round(2 * Math.log1p(population));
}

/** Packs towns as `readTownRow` reads them. */
export function writeTownRows(towns: readonly (District & TownFacts)[]): string[] {
  const rows = new Map<string, string[]>();

  for (const { name, lat, lon, size, ...district } of towns) {
    const north = Math.round((lat + 90) * STEPS_PER_DEGREE);
    const east = Math.round((lon + 180) * STEPS_PER_DEGREE);
    const square = [north, east].map((steps) => digits(Math.floor(steps / SQUARE_STEPS))).join("");
    const packed = ((north % SQUARE_STEPS) * SQUARE_STEPS + (east % SQUARE_STEPS)) * RADIX + size;

    const { countryCode, region, regionCode, county, zoneIndex } = district;
    const heading = [countryCode, region, regionCode, county, digits(zoneIndex), square].join("|");
    const town = name + digits(packed).padStart(TOWN_DIGITS, "0");
    rows.set(heading, [...(rows.get(heading) ?? []), town]);
  }

  return [...rows]
    .map(([heading, members]) => `${heading}|${members.sort().join(";")}`)
    .map((row) => row.replace(NEEDS_ESCAPE, encodeURIComponent))
    .sort();
}
