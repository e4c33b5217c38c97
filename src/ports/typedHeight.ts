import { numberRule, typed } from "@/text/fieldRules";
import { toMetres, type LengthUnit } from "@/tides/heights";
import { heightRule } from "./portRules";

/** A form field for a height above the datum, typed in any unit and parsed into metres. */
export function typedHeight(label: string, unit: LengthUnit) {
  const inMetres = numberRule(label).transform((height) => toMetres(height, unit));
  return typed(inMetres.pipe(heightRule(label)));
}
