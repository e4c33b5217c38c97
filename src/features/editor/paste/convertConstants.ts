import { CONSTITUENT_NAMES, type Constituent } from "@/core/tides/engine";
import { toMetres, type LengthUnit } from "@/core/tides/heights";
import { adjustConstituents, type Adjusted } from "../adjustConstituents";

/** To metres and Greenwich phases: Greenwich phase = local phase − speed × the zone's offset. */
export function convertConstants(
  rows: readonly Constituent[],
  { unit, phaseOffsetMin }: { unit: LengthUnit; phaseOffsetMin: number },
): Adjusted {
  const ordered = CONSTITUENT_NAMES.flatMap((name) => rows.filter((row) => row.name === name));
  const scale = toMetres(1, unit);
  const result = adjustConstituents(ordered, { scale, shiftMinutes: -phaseOffsetMin });
  return result.ok ? result : { ok: false, message: `${result.message}. Check the unit.` };
}
