import { z } from "zod/v3";
import type { Rules } from "@/core/failures";
import { fromFieldText, numberRule, rangeRule, textRule } from "@/core/text/fieldRules";
import { CONSTITUENT_NAMES, type Constituent } from "@/core/tides/engine";
import { toMetres, type LengthUnit } from "@/core/tides/heights";
import { LEVEL_SIDES } from "./port";

export const NAME_LIMIT = 40;

// Metres.
const HEIGHT_LIMIT = 100;
const AMPLITUDE_LIMIT = 20;

// "Europe/London" or "Etc/GMT+5". Only the shape, as a backup may name a zone that this phone lacks.
const ZONE_NAME = /^[A-Za-z][\w+\-/]{0,63}$/;

/** Any height above the datum. */
function heightRule(label: string, unit: LengthUnit = "m") {
  const limit = Math.floor(HEIGHT_LIMIT / toMetres(1, unit));
  return rangeRule(label, -limit, limit, unit);
}

/** A form field for a height, typed in any unit and parsed into metres. */
export function heightField(label: string, unit: LengthUnit) {
  return fromFieldText(heightRule(label, unit).transform((height) => toMetres(height, unit)));
}

export const portRules = {
  name: textRule("Name", NAME_LIMIT),
  lat: rangeRule("Latitude", -90, 90),
  lon: rangeRule("Longitude", -180, 180),
  tzOffsetMin: rangeRule("Offset", -720, 840, "minutes").int(
    "Offset must be a whole number of minutes",
  ),
  timeZone: z
    .string({ message: "Time zone must be text" })
    .regex(ZONE_NAME, "Time zone must be a name such as Europe/London")
    .nullable(),
  z0: heightRule("Z0"),
  level: z.object({
    height: heightRule("Water level"),
    side: z.enum(LEVEL_SIDES, {
      message: `The water level's side must be ${LEVEL_SIDES.join(" or ")}`,
    }),
  }),
};

export const constituentRules = {
  name: z.enum(CONSTITUENT_NAMES, {
    message: `Constituent must be one of ${CONSTITUENT_NAMES.join(", ")}`,
  }),
  amplitude: numberRule("Amplitude")
    .min(0, "Amplitude must be 0 or more")
    .max(AMPLITUDE_LIMIT, `Amplitude must be ${AMPLITUDE_LIMIT} m or less`),
  phaseDeg: numberRule("Phase")
    .min(0, "Phase must be 0 or more")
    .lt(360, "Phase must be below 360. For 360, enter 0"),
};

/** A list in which no constituent appears twice. It may be empty. */
export function constituentListRule<Input>(row: Rules<Constituent, Input>) {
  return z.array(row, { message: "Constituents must be a list" }).superRefine((rows, context) => {
    const seen = new Set<string>();
    rows.forEach(({ name }, index) => {
      const message = `${name} is listed twice`;
      if (seen.has(name)) context.addIssue({ code: "custom", message, path: [index, "name"] });
      seen.add(name);
    });
  });
}

export const portFieldsSchema = z.object({
  name: portRules.name,
  lat: portRules.lat,
  lon: portRules.lon,
  tzOffsetMin: portRules.tzOffsetMin,
  timeZone: portRules.timeZone,
  z0: portRules.z0,
  constituents: constituentListRule(z.object(constituentRules)),
});
