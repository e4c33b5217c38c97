import { z } from "zod/v3";
import { cleanText, textRule, visibleText } from "@/core/text/fieldRules";
import type { PlainDate } from "@/core/time/plainDate";

export const NOTE_LIMIT = 2000;

export type NoteFields = { text: string; forDate: PlainDate | null };

export type Note = NoteFields & {
  id: string;
  portId: string;
  createdAt: string;
  updatedAt: string;
};

const NOT_A_DAY = "Date must be a real day, such as 2027-01-18";

export const noteFieldsSchema = z.object({
  text: textRule("Note", NOTE_LIMIT),
  forDate: z.string({ message: NOT_A_DAY }).date(NOT_A_DAY).nullable(),
});

export const noteFormSchema = noteFieldsSchema.extend({
  text: visibleText("Note", noteFieldsSchema.shape.text),
});

const OPENING_LINES = 6;
const OPENING_LENGTH = 240;
// The unfinished word that ends "the slip dri".
const LAST_WORD = /\s+\S{0,20}$/;

/** As much of a note as a list shows unasked: all of a short one, and otherwise "The slip…". */
export function openingOf(text: string): string {
  const lines = text.split("\n", OPENING_LINES).join("\n");
  if (lines.length <= OPENING_LENGTH) return lines === text ? text : `${lines.trimEnd()}…`;
  return `${cleanText(lines.slice(0, OPENING_LENGTH).replace(LAST_WORD, ""))}…`;
}
