export const CONSTITUENT_NAMES = [
  "M2",
  "S2",
  "N2",
  "K2",
  "K1",
  "O1",
  "P1",
  "Q1",
  "M4",
  "MS4",
] as const;

export type ConstituentName = (typeof CONSTITUENT_NAMES)[number];

export type Constituent = {
  name: ConstituentName;
  /** Metres. */
  amplitude: number;
  /** Greenwich phase lag. */
  phaseDeg: number;
};

export type Harmonics = {
  /** Mean sea level above the chart datum, in metres. */
  z0: number;
  constituents: readonly Constituent[];
};

/** Each constituent's speed ω, and its astronomical argument V0 at 2000-01-01T00:00Z. */
export const ASTRONOMY: Record<ConstituentName, { speedDegPerHour: number; v0Deg: number }> = {
  M2: { speedDegPerHour: 28.98410424, v0Deg: 136.491 },
  S2: { speedDegPerHour: 30, v0Deg: 0 },
  N2: { speedDegPerHour: 28.439729534, v0Deg: 8.06 },
  K2: { speedDegPerHour: 30.08213728, v0Deg: 199.947 },
  K1: { speedDegPerHour: 15.04106864, v0Deg: 9.974 },
  O1: { speedDegPerHour: 13.9430356, v0Deg: 126.517 },
  P1: { speedDegPerHour: 14.95893136, v0Deg: 350.026 },
  Q1: { speedDegPerHour: 13.398660894, v0Deg: 358.086 },
  M4: { speedDegPerHour: 57.968208481, v0Deg: 272.982 },
  MS4: { speedDegPerHour: 58.98410424, v0Deg: 136.491 },
};

/** False when the water never moves: no constituents, or all of them zero. */
export function hasTide({ constituents }: Harmonics): boolean {
  return constituents.some(({ amplitude }) => amplitude > 0);
}

/** Brings any angle into [0, 360). */
export function wrapDegrees(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}
