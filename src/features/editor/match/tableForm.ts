import { z } from "zod";
import type { HeightUnit } from "@/core/tides/heights";
import type { HourStyle } from "@/core/time/clockText";
import { couldBeEitherHalf, parseTimeOfDay } from "@/core/time/parseTime";
import { instantAt, type PortClock } from "@/core/time/portTime";
import { heightField } from "@/features/ports/portRules";
import type { TableEntry } from "./fitToTable";

/** The form for a tide table. It parses to instants and metres, whatever the table's clock. */
export function tableFormSchema(port: PortClock, unit: HeightUnit, hourStyle: HourStyle) {
  const clocks = {
    local: port,
    standard: { tzOffsetMin: port.tzOffsetMin, timeZone: null },
    utc: { tzOffsetMin: 0, timeZone: null },
  };
  const entry = z.object({
    type: z.enum(["high", "low"]),
    date: z.iso.date(),
    time: z
      .string()
      // Twelve hours out lands near a turn of the same type, so the fit itself wouldn't notice.
      .refine((text) => hourStyle === "24h" || !couldBeEitherHalf(text), "Add am or pm")
      .transform(parseTimeOfDay)
      .pipe(z.number("Enter a time, such as 14:24 or 2:24 pm")),
    height: heightField("Height", unit),
  });

  return z
    .object({ clock: z.enum(["local", "standard", "utc"]), entries: z.array(entry) })
    .transform(({ clock, entries }) => ({
      entries: entries.map(({ type, date, time, height }): TableEntry => ({
        type,
        height,
        timeMs: instantAt(clocks[clock], date, time),
      })),
    }));
}

export type TableForm = z.input<ReturnType<typeof tableFormSchema>>;
export type ParsedTable = z.output<ReturnType<typeof tableFormSchema>>;
