import { z } from "zod/v3";
import { formatDecimal, formatWhole, parseDecimal } from "./numbers";

// SQLite ends a string at a NUL, and cannot store half of a surrogate pair, such as "\ud83c".
const UNSTORABLE = /[\0\p{Surrogate}]/gu;

/** A name or a note as it is stored and measured. */
export function cleanText(text: string): string {
  return text.replace(UNSTORABLE, "").trim();
}

/** Length in code points, so that an emoji counts once. */
export function countCharacters(text: string): number {
  return Array.from(cleanText(text)).length;
}

/** Required text of at most `limit` characters, cleaned for storage. */
export function textRule(label: string, limit: number) {
  return (
    z
      .string({ message: `${label} must be text` })
      .transform(cleanText)
      .refine((text) => text !== "", `${label} can't be empty`)
      // Code points never outnumber UTF-16 units, so most text needs no count.
      .refine(
        (text) => text.length <= limit || countCharacters(text) <= limit,
        `${label} must be ${formatWhole(limit)} characters or fewer`,
      )
  );
}

// Anything that leaves ink: not a space, a zero-width "\u200b", a filler or a blank Braille cell.
const INK = /[^\s\p{Cc}\p{Cf}\p{Default_Ignorable_Code_Point}\u2800]/u;

/**
 * A form's rule for text, which must also have something to see. A backup keeps to the plain rule,
 * because the first release saved such text, and its files must still open.
 */
export function visibleText(label: string, rule: z.ZodType<string>) {
  return rule.refine((text) => INK.test(text), `${label} can't be empty`);
}

export function numberRule(label: string) {
  const message = `${label} must be a number`;
  return z.number({ message }).finite(message);
}

export function rangeRule(label: string, min: number, max: number, unit = "") {
  const range = `${formatDecimal(min, 0)} to ${formatDecimal(max, 0)} ${unit}`.trim();
  const message = `${label} must be from ${range}`;
  return numberRule(label).min(min, message).max(max, message);
}

/** Applies a number's rule to the text of a form field. */
export function fromFieldText(rule: z.ZodType<number>) {
  return z
    .string()
    .transform((text) => parseDecimal(text) ?? NaN)
    .pipe(rule);
}
