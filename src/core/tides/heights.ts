import { formatDecimal } from "@/core/text/numbers";

export const HEIGHT_UNITS = ["m", "ft"] as const;

export type HeightUnit = (typeof HEIGHT_UNITS)[number];

export const UNIT_NAMES: Record<HeightUnit, string> = { m: "Metres", ft: "Feet" };

const METRES_PER_UNIT = { m: 1, cm: 0.01, ft: 0.3048 };

export type LengthUnit = keyof typeof METRES_PER_UNIT;

export function toMetres(length: number, unit: LengthUnit): number {
  return length * METRES_PER_UNIT[unit];
}

/** "−0.16": converted first, then rounded. */
export function formatHeightValue(metres: number, unit: HeightUnit): string {
  return formatDecimal(metres / METRES_PER_UNIT[unit], 2);
}

/** "−0.16 m". */
export function formatHeight(metres: number, unit: HeightUnit): string {
  return `${formatHeightValue(metres, unit)} ${unit}`;
}
