import { z } from "zod";
import { textRule, visibleText } from "@/core/text/fieldRules";
import type { PlainDate } from "@/core/time/plainDate";

export const NOTE_LIMIT = 2000;

export type NoteFields = { text: string; forDate: PlainDate | null };

export type Note = NoteFields & {
  id: string;
  portId: string;
  createdAt: string;
  updatedAt: string;
};

export const noteFieldsSchema = z.object({
  text: textRule("Note", NOTE_LIMIT),
  forDate: z.iso.date("Date must be a real day, such as 2027-01-18").nullable(),
});

export const noteFormSchema = noteFieldsSchema.extend({
  text: visibleText("Note", noteFieldsSchema.shape.text),
});
