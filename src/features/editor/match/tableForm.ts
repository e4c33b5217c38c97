import { z } from "zod/v3";
import type { HeightUnit } from "@/core/tides/heights";
import type { TableTurn } from "@/core/tides/pairTurns";
import type { HourStyle } from "@/core/time/clockText";
import { couldBeEitherHalf, parseTimeOfDay } from "@/core/time/parseTime";
import { instantAt, type PortClock } from "@/core/time/portTime";
import { heightField } from "@/features/ports/portRules";

export const TURN_TYPES = ["high", "low"] as const;
export const MIN_TIDES = 2;
export const MAX_TIDES = 12;

/** The form for a tide table. It parses to instants and metres, whatever its clock and unit. */
export function tableFormSchema(port: PortClock, hourStyle: HourStyle) {
  const clocks = {
    local: { tzOffsetMin: port.tzOffsetMin, timeZone: port.timeZone },
    standard: { tzOffsetMin: port.tzOffsetMin, timeZone: null },
    utc: { tzOffsetMin: 0, timeZone: null },
  };
  const tableIn = (unit: HeightUnit) =>
    z.object({
      clock: z.enum(["local", "standard", "utc"]),
      unit: z.literal(unit),
      tides: z
        .array(tideSchema(unit, hourStyle))
        .refine(
          (tides) => TURN_TYPES.every((type) => tides.some((tide) => tide.type === type)),
          "Enter at least one high and one low",
        ),
    });

  return z
    .discriminatedUnion("unit", [tableIn("m"), tableIn("ft")])
    .transform(({ clock, unit, tides }) => ({
      clock: clocks[clock],
      unit,
      tides: tides.map(({ type, date, time, height }): TableTurn => ({
        type,
        height,
        timeMs: instantAt(clocks[clock], date, time),
      })),
    }));
}

function tideSchema(unit: HeightUnit, hourStyle: HourStyle) {
  return z.object({
    type: z.enum(TURN_TYPES),
    date: z.string().date(),
    time: z
      .string()
      // Twelve hours out lands near a turn of the same type, so the fit itself wouldn't notice.
      .refine((text) => hourStyle === "24h" || !couldBeEitherHalf(text), "Add am or pm")
      .transform(parseTimeOfDay)
      .pipe(z.number({ message: "Enter a time, such as 14:24 or 2:24 pm" })),
    height: heightField("Height", unit),
  });
}

export type TableForm = z.input<ReturnType<typeof tableFormSchema>>;
export type ParsedTable = z.output<ReturnType<typeof tableFormSchema>>;
