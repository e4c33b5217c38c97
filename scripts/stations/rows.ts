import { CONSTITUENT_NAMES } from "@/core/tides/engine";
import { METHODS, type CatalogueStation } from "@/features/stations/station";
import {
  ALIAS_SEPARATOR,
  HEIGHT_SCALE,
  PHASE_SCALE,
  PHASE_STEPS,
  POSITION_SCALE,
  RADIX,
  SEPARATOR,
} from "@/features/stations/stationRow";

export function writeRow(station: CatalogueStation, areaIndex: number): string {
  const { stationId, name, aliases, lat, lon, z0, constituents, quality } = station;
  const waves = CONSTITUENT_NAMES.map((name) => {
    const { amplitude = 0, phaseDeg = 0 } = constituents.find((wave) => wave.name === name) ?? {};
    return Math.round(amplitude * HEIGHT_SCALE) * PHASE_STEPS + phaseDeg * PHASE_SCALE;
  });
  const numbers = [
    areaIndex,
    lat * POSITION_SCALE,
    lon * POSITION_SCALE,
    METHODS.indexOf(quality.method),
    quality.error.minutes,
    ...[quality.error.metres, quality.monthlyRange, z0].map((metres) => metres * HEIGHT_SCALE),
    ...waves,
  ];
  const digits = numbers.map((number) => Math.round(number).toString(RADIX));
  return [stationId, name, aliases.join(ALIAS_SEPARATOR), ...digits].join(SEPARATOR);
}
