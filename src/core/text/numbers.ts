/** The typographic minus, which is as wide as a digit. */
export const MINUS = "−";

/** Every other mark that people type or paste for a minus, such as – and −. */
export const DASHES = /[\u2010-\u2015\u2212]/g;

// "１．５", from a Japanese keyboard.
const FULL_WIDTH = /[\uff01-\uff5e]/g;
// "- 1. 5".
const SPACES_BESIDE_MARKS = /\s*([+\-.])\s*/g;
// "-1.5", ".5" or "1e-7".
// String() gives a very small number an exponent, and a form must read back what it shows.
const DECIMAL = /^[+-]?(\d+(\.\d*)?|\.\d+)(e-\d+)?$/;

/**
 * Reads a number as people type it: with a decimal point or comma, any kind of minus, and stray
 * spaces. Anything else gives null, blank text and "1 2" included.
 */
export function parseDecimal(text: string): number | null {
  const plain = text
    .replace(FULL_WIDTH, (character) => character.normalize("NFKC"))
    .replace(DASHES, "-")
    .replace(",", ".")
    .replace(/\s+/g, " ")
    .replace(SPACES_BESIDE_MARKS, "$1")
    .trim();
  // Adding zero turns −0 into 0.
  return DECIMAL.test(plain) ? Number(plain) + 0 : null;
}

/** Fixed decimals with a true minus sign, and never "−0.00". */
export function formatDecimal(value: number, decimals: number): string {
  const digits = Math.abs(value).toFixed(decimals);
  return value < 0 && Number(digits) !== 0 ? MINUS + digits : digits;
}

export function roundTo(value: number, decimals: number): number {
  return Number(value.toFixed(decimals)) + 0;
}

/** "2,000". */
export function formatWhole(count: number): string {
  return count.toLocaleString("en-US");
}

/** "1 note" or "1,200 notes". */
export function countOf(count: number, noun: string): string {
  return `${formatWhole(count)} ${noun}${count === 1 ? "" : "s"}`;
}

const SMALL_NUMBERS = "no one two three four five six seven eight nine".split(" ");

/** "seven", as prose spells a small number. */
export function inWords(count: number): string {
  return SMALL_NUMBERS[count] ?? formatWhole(count);
}
