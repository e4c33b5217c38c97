import { CONSTITUENT_NAMES } from "@/core/tides/engine";
import { METHODS, type CatalogueStation } from "@/features/stations/station";
import {
  ALIAS_SEPARATOR,
  FIRST_DIGIT,
  MINUS,
  PHASE_STEPS,
  RADIX,
  SCALE,
  SEPARATOR,
  type Area,
} from "@/features/stations/stationRow";

/** In the format that src/features/stations/stationRow.ts describes and reads. */
export function writeRows(stations: readonly CatalogueStation[]) {
  const areas: Area[] = [];
  const areaIndexes = new Map<string, number>();

  const rows = stations.map((station) => {
    const { region, country, countryCode, timeZone, tzOffsetMin, datum, referenceName } = station;
    const area = { region, country, countryCode, timeZone, tzOffsetMin, datum, referenceName };
    const key = JSON.stringify(area);
    if (!areaIndexes.has(key)) areaIndexes.set(key, areas.push(area) - 1);
    return writeRow(station, areaIndexes.get(key)!);
  });
  return { areas, rows };
}

function writeRow(station: CatalogueStation, areaIndex: number): string {
  const { stationId, name, aliases, lat, lon, z0, constituents, quality } = station;
  const waves = CONSTITUENT_NAMES.map((name) => {
    const { amplitude = 0, phaseDeg = 0 } = constituents.find((wave) => wave.name === name) ?? {};
    return Math.round(amplitude * SCALE.height) * PHASE_STEPS + phaseDeg * SCALE.phase;
  });
  const numbers = [
    areaIndex,
    lat * SCALE.position,
    lon * SCALE.position,
    METHODS.indexOf(quality.method),
    quality.error.minutes * SCALE.minutes,
    ...[quality.error.metres, quality.monthlyRange, z0].map((metres) => metres * SCALE.height),
    ...waves,
  ];
  const digits = numbers.map(Math.round).map(writeNumber).join("");
  return [stationId, name, aliases.join(ALIAS_SEPARATOR), digits].join(SEPARATOR);
}

function writeNumber(whole: number): string {
  let rest = Math.abs(whole);
  const digits = [rest % RADIX];
  while ((rest = Math.floor(rest / RADIX)) > 0) digits.unshift(RADIX + (rest % RADIX));
  if (whole < 0) digits.unshift(MINUS);
  return String.fromCharCode(...digits.map((digit) => FIRST_DIGIT + digit));
}
