/** The typographic minus, which is as wide as a digit. */
export const MINUS = "−";

// "１．５", from a Japanese keyboard.
const FULL_WIDTH = /[\uff01-\uff5e]/g;
// A digit of any script: "7", "٧" or "७".
const DIGIT = /\p{Nd}/u;
// "٧", "−" or "é".
const NOT_ASCII = /[^\0-\x7f]/gu;
// "−1", "–1" or a Japanese keyboard's "ー1".
const DASHES = /[\u2010-\u2015\u2212\u30fc]/g;
// "١٫٥", "1。5" or "1·5".
const POINTS = /[\u066b\u3002\u00b7]/g;
// "١،٥" or "1、5".
const COMMAS = /[\u060c\u3001]/g;
// Marks of direction and joining, such as the U+200E that comes before a Hebrew minus.
const UNSEEN_MARKS = /[\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** Any script's digits and number marks as ASCII: "−١٫٥" gives "-1.5". */
export function foldNumerals(text: string): string {
  return text
    .replace(FULL_WIDTH, (character) => character.normalize("NFKC"))
    .replace(UNSEEN_MARKS, "")
    .replace(DASHES, "-")
    .replace(POINTS, ".")
    .replace(COMMAS, ",")
    .replace(NOT_ASCII, (character) => (DIGIT.test(character) ? asciiDigit(character) : character));
}

// Unicode keeps each script's digits together, in order from zero.
function asciiDigit(digit: string): string {
  const code = digit.codePointAt(0)!;
  let first = code;
  while (DIGIT.test(String.fromCodePoint(first - 1))) first -= 1;
  return String((code - first) % 10);
}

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
  const plain = foldNumerals(text)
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
