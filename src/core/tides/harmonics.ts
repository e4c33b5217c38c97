import isEqual from "fast-deep-equal";
import { roundTo } from "@/core/text/numbers";
import { wrapDegrees, type Constituent, type Harmonics } from "./engine";

/** To the millimetre and a tenth of a degree, as agencies publish. */
export function roundConstituent({ name, amplitude, phaseDeg }: Constituent): Constituent {
  // Rounding can carry 359.96 up to 360.
  const roundedDeg = roundTo(wrapDegrees(phaseDeg), 1) % 360;
  return { name, amplitude: roundTo(amplitude, 3), phaseDeg: roundedDeg };
}

/** Rounds every constant, and drops the constituents that round to nothing. */
export function roundHarmonics({ z0, constituents }: Harmonics): Harmonics {
  return {
    z0: roundTo(z0, 3),
    constituents: constituents.map(roundConstituent).filter(({ amplitude }) => amplitude > 0),
  };
}

/** Whether two sets of constants give the same tide. */
export function sameHarmonics(first: Harmonics, second: Harmonics): boolean {
  return first.z0 === second.z0 && sameConstituents(first, second);
}

/** Order and zero amplitudes don't count. */
export function sameConstituents(first: Harmonics, second: Harmonics): boolean {
  const waves = ({ constituents }: Harmonics) =>
    Object.fromEntries(
      constituents
        .filter(({ amplitude }) => amplitude > 0)
        .map(({ name, amplitude, phaseDeg }) => [name, [amplitude, phaseDeg]]),
    );
  return isEqual(waves(first), waves(second));
}
