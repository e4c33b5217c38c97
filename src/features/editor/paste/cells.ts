import { parseDecimal } from "@/core/text/numbers";
import { CONSTITUENT_NAMES, type ConstituentName } from "@/core/tides/engine";

/** A line of the paste, numbered from 1. */
export type Line = { number: number; text: string; cells: string[] };

const KNOWN_NAME = new RegExp(`\\b(${CONSTITUENT_NAMES.join("|")})\\b`, "i");
const NUMBER = /^([+-]?[\d.,]{1,30})(?:e([+-]?\d{1,2}))? ?°?$/i;

export function nameIn(cell = ""): ConstituentName | undefined {
  const upperCase = cell.toUpperCase();
  return CONSTITUENT_NAMES.find((name) => name === upperCase);
}

/** Reads "0.171", "0,171", "1.71E-01" and "59.4°". */
export function numberIn(cell = ""): number | null {
  const [, digits, exponent = "0"] = NUMBER.exec(cell) ?? [];
  const value = digits ? parseDecimal(digits) : null;
  return value === null ? null : Number((value * 10 ** Number(exponent)).toPrecision(15));
}

export function isNumber(cell = ""): boolean {
  return numberIn(cell) !== null;
}

export function isWhole(cell = ""): boolean {
  return /^\d+$/.test(cell);
}

export function mentionsConstituent(text: string): boolean {
  return KNOWN_NAME.test(text);
}

/** Whether the cells hold one of the ten constituents and at least two numbers. */
export function isRow(cells: readonly string[]): boolean {
  return cells.some(nameIn) && cells.filter(isNumber).length >= 2;
}

/** The count of cells, less the empty ones with which spreadsheets pad a row. */
export function filledLength(cells: readonly string[]): number {
  return cells.findLastIndex(Boolean) + 1;
}
