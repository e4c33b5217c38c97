import isEqual from "fast-deep-equal";
import { z } from "zod";
import { roundTo } from "@/core/text/numbers";
import type { Harmonics } from "@/core/tides/engine";
import { formatOffset } from "@/core/time/clockText";
import { heightField } from "@/features/ports/portRules";
import { convertConstants } from "./convertConstants";
import { readConstants, type PastedTable } from "./readConstants";

export const PASTE_UNITS = ["m", "cm", "ft"] as const;

/** The form for pasted constants. It parses to metres and Greenwich phases. */
export const pasteFormSchema = z
  .object({
    text: z.string().transform((text, context) => {
      const result = readConstants(text);
      if (result.ok) return result.table;
      context.addIssue(text.trim() ? result.message : "Paste a table of constants");
      return z.NEVER;
    }),
    unit: z.enum(PASTE_UNITS).nullable().pipe(z.enum(PASTE_UNITS, "Choose the table's unit")),
    phaseOffsetMin: z.string().min(1, "Choose the time zone of the phases").transform(Number),
    z0: z.string(),
  })
  .transform(({ text: table, unit, phaseOffsetMin, z0: z0Text }, context): Harmonics => {
    const converted = convertConstants(table.rows, { unit, phaseOffsetMin });
    const z0 = heightField("Z0", unit).safeParse(z0Text);
    if (converted.ok && z0.success)
      return { z0: roundTo(z0.data, 3), constituents: converted.constituents };

    const refuse = (field: string, message?: string) =>
      context.addIssue({ code: "custom", path: [field], message });
    if (!converted.ok) refuse("unit", converted.message);
    if (!z0.success) refuse("z0", z0.error.issues[0]?.message);
    return z.NEVER;
  });

export type PasteForm = z.input<typeof pasteFormSchema>;

/** Whether one text is the other with corrections: they state the same, and share a row. */
export function isSameTable(first: PastedTable, second: PastedTable): boolean {
  const rowsOf = ({ rows }: PastedTable) =>
    rows
      .filter((row) => row.amplitude > 0)
      .map((row) => `${row.name} ${row.amplitude} ${row.phaseDeg}`);
  const sharesRow = rowsOf(first).some((row) => rowsOf(second).includes(row));
  return sharesRow && isEqual(first.stated, second.stated);
}

/** Greenwich, the port's own standard time, any offset that the text states, then every hour. */
export function phaseZoneOptions(portOffset: number | undefined, statedOffset: number | null) {
  const wholeHours = Array.from({ length: 27 }, (_, index) => (index - 12) * 60);
  const offsets = new Set([0, portOffset ?? 0, statedOffset ?? 0, ...wholeHours]);
  const options = [...offsets].map((offset) => ({
    value: String(offset),
    label: offset === 0 ? "Greenwich (UTC or GMT)" : `Local, ${formatOffset(offset)}`,
  }));
  return [{ value: "", label: "Choose…" }, ...options];
}
