import { parseDecimal } from "@/core/text/numbers";
import { CONSTITUENT_NAMES, type ConstituentName } from "@/core/tides/engine";

// Digits, an exponent and a unit: "0,171", "1.71E-01", "1.57m" or "168°".
const NUMBER = /^([+-]?[\d.,]{1,30})(?:e([+-]?\d{1,2}))?(°|deg|[cm]?m|ft)?$/i;
// Any constituent: "2N2", "Rho1", "M2(KS)2" or "Ssa", but not the mean level "Z0".
const ANY_NAME = /^(?![az]0$)(\d?\(?\p{L}[\p{L}\d()]{0,9}\d[a-z]?|ss?a|sta|sm|m[fqst]*[fm]|rho)$/iu;

/** Which of the ten constituents a cell names, if any. */
export function nameIn(cell = ""): ConstituentName | undefined {
  const upperCase = cell.toUpperCase();
  return CONSTITUENT_NAMES.find((name) => name === upperCase);
}

export function numberIn(cell = ""): number | null {
  const [, digits = "", exponent = "0"] = NUMBER.exec(cell) ?? [];
  const value = parseDecimal(digits);
  return value === null ? null : Number((value * 10 ** Number(exponent)).toPrecision(15));
}

export const unitIn = (cell = "") => NUMBER.exec(cell)?.[3] ?? "";
export const isNumber = (cell = "") => numberIn(cell) !== null;
export const isAnyName = (cell = "") => ANY_NAME.test(cell);

/** Whether the cells hold one of the ten constituents and at least two numbers. */
export function isRow(cells: readonly string[]): boolean {
  return cells.some(nameIn) && cells.filter(isNumber).length >= 2;
}

/** A letter a cell: "ncnnw" for a number, a constituent, two numbers and words. */
export function shapeOf(cells: readonly string[]): string {
  return cells.map((cell) => (isNumber(cell) ? "n" : isAnyName(cell) ? "c" : "w")).join("");
}

/** The comma comes last, as it may be a decimal mark beside any of the others. */
export const DELIMITED = ["\t", ";", "|", ","].map((mark) => {
  // The mark and a cell, which may be quoted: `;0,62` or `,"0,62"`.
  const cell = new RegExp(`[${mark}](?: *"((?:[^"]|"")*)" *(?=[${mark}]|$)|([^${mark}]*))`, "g");
  return (text: string) =>
    Array.from((mark + text).matchAll(cell), (match) => (match[1] ?? match[2]!).trim());
});

/** A run of plain words, such as a description, is one cell, for which its first word stands. */
export function splitAtSpaces(text: string): string[] {
  const words = text.replaceAll('"', "").trim().split(/\s+/);
  const shape = shapeOf(words);
  return words.filter((_, at) => shape[at] !== "w" || shape[at - 1] !== "w");
}
