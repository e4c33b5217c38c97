import { ASTRONOMY, type Constituent } from "@/core/tides/engine";
import { roundConstituent } from "@/core/tides/harmonics";
import { portFieldsSchema } from "@/features/ports/portRules";

export type Adjusted = { ok: true; constituents: Constituent[] } | { ok: false; message: string };

/**
 * The same tide, `scale` times as large and `shiftMinutes` later: A′ = scale·A and g′ = g + ω·Δt.
 * The result is rounded to 1 mm and 0.1°, as agencies publish, and checked by a port's rules.
 */
export function adjustConstituents(
  constituents: readonly Constituent[],
  { scale, shiftMinutes }: { scale: number; shiftMinutes: number },
): Adjusted {
  const adjusted = constituents.map(({ name, amplitude, phaseDeg }) => {
    const shiftedDeg = phaseDeg + (ASTRONOMY[name].speedDegPerHour * shiftMinutes) / 60;
    return roundConstituent({ name, amplitude: amplitude * scale, phaseDeg: shiftedDeg });
  });

  const issue = portFieldsSchema.shape.constituents.safeParse(adjusted).error?.issues[0];
  if (!issue) return { ok: true, constituents: adjusted };
  return { ok: false, message: `${adjusted[Number(issue.path[0])]!.name}: ${issue.message}` };
}
