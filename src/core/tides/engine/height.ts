import { ASTRONOMY, type Constituent, type Harmonics } from "./constituents";

export type Trend = "rising" | "falling";

const EPOCH_MS = Date.UTC(2000, 0, 1);
const HOUR_MS = 3_600_000;
export const RADIANS_PER_DEGREE = Math.PI / 180;
const TREND_LOOKAHEAD_MS = 5 * 60_000;

/** How far a constituent turns in a length of time, in radians: ω·Δt. */
export function angleSwept({ name }: Constituent, durationMs: number): number {
  return ASTRONOMY[name].speedDegPerHour * (durationMs / HOUR_MS) * RADIANS_PER_DEGREE;
}

/** ω·t + V0 − g, in radians. */
export function angleAt(constituent: Constituent, timeMs: number): number {
  const atEpochDeg = ASTRONOMY[constituent.name].v0Deg - constituent.phaseDeg;
  return angleSwept(constituent, timeMs - EPOCH_MS) + atEpochDeg * RADIANS_PER_DEGREE;
}

/** h(t) = Z0 + Σ A·cos(ω·t + V0 − g), in metres, with nodal factors f = 1 and u = 0. */
export function heightAt({ z0, constituents }: Harmonics, timeMs: number): number {
  let height = z0;
  for (const constituent of constituents) {
    height += constituent.amplitude * Math.cos(angleAt(constituent, timeMs));
  }
  return height;
}

export function trendAt(harmonics: Harmonics, timeMs: number): Trend {
  const soon = heightAt(harmonics, timeMs + TREND_LOOKAHEAD_MS);
  return soon > heightAt(harmonics, timeMs) ? "rising" : "falling";
}
