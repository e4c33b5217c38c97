import { CONSTITUENT_NAMES } from "@/core/tides/engine";
import type { Station } from "@/features/ports/port";

// Each station is one string, which Hermes stores far more tightly than objects and numbers:
//   stationId|name|aliases|area|lat|lon|z0|M2|S2|…|MS4
// Numbers are whole and in base 36. A constituent is its millimetres × 3600 + its tenths of a degree.
const SEPARATOR = "|";
const HEADING_FIELDS = 4;
const RADIX = 36;
const POSITION_SCALE = 10_000;
const HEIGHT_SCALE = 1000;
const PHASE_SCALE = 10;
const PHASE_STEPS = 360 * PHASE_SCALE;

/** What neighbouring stations have in common, stored once. */
export type Area = Pick<Station, "region" | "country" | "timeZone" | "tzOffsetMin" | "datum"> & {
  aliases: string;
};

type Heading = Pick<Station, "stationId" | "name"> & { aliases: string; areaIndex: number };
type Position = Pick<Station, "lat" | "lon">;
type Constants = Pick<Station, "z0" | "constituents">;

export function writeRow(fields: Heading & Position & Constants): string {
  const waves = CONSTITUENT_NAMES.map((name) => {
    const { amplitude = 0, phaseDeg = 0 } =
      fields.constituents.find((wave) => wave.name === name) ?? {};
    return Math.round(amplitude * HEIGHT_SCALE) * PHASE_STEPS + phaseDeg * PHASE_SCALE;
  });
  const { stationId, name, aliases, areaIndex, lat, lon, z0 } = fields;
  const numbers = [
    areaIndex,
    lat * POSITION_SCALE,
    lon * POSITION_SCALE,
    z0 * HEIGHT_SCALE,
    ...waves,
  ];
  const digits = numbers.map((number) => Math.round(number).toString(RADIX));
  return [stationId, name, aliases, ...digits].join(SEPARATOR);
}

export function findRow(rows: readonly string[], stationId: string): string | undefined {
  const start = stationId + SEPARATOR;
  return rows.find((row) => row.startsWith(start));
}

export function readHeading(row: string): Heading {
  const fields = row.split(SEPARATOR, HEADING_FIELDS);
  return {
    stationId: fields[0]!,
    name: fields[1]!,
    aliases: fields[2]!,
    areaIndex: readNumber(fields[3]!),
  };
}

export function readPosition(row: string): Position {
  const [lat, lon] = readNumbers(row);
  return { lat: lat! / POSITION_SCALE, lon: lon! / POSITION_SCALE };
}

export function readHarmonics(row: string): Constants {
  const [, , z0, ...waves] = readNumbers(row);
  const constituents = waves.map((wave, index) => ({
    name: CONSTITUENT_NAMES[index]!,
    amplitude: Math.floor(wave / PHASE_STEPS) / HEIGHT_SCALE,
    phaseDeg: (wave % PHASE_STEPS) / PHASE_SCALE,
  }));
  return {
    z0: z0! / HEIGHT_SCALE,
    constituents: constituents.filter(({ amplitude }) => amplitude > 0),
  };
}

function readNumbers(row: string): number[] {
  return row.split(SEPARATOR).slice(HEADING_FIELDS).map(readNumber);
}

function readNumber(digits: string): number {
  return parseInt(digits, RADIX);
}
