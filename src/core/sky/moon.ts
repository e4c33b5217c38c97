import { DAY_MS, isWithin, type Span } from "@/core/time/span";

const SYNODIC_MONTH_DAYS = 29.530589;
const WAXING_DAYS = 14.765;
const NEW_MOON_JULIAN_DATE = 2451550.1;
const UNIX_EPOCH_JULIAN_DATE = 2440587.5;

const PHASE_NAMES = [
  "New moon",
  "Waxing crescent",
  "First quarter",
  "Waxing gibbous",
  "Full moon",
  "Waning gibbous",
  "Last quarter",
  "Waning crescent",
] as const;

export type MoonState = {
  ageDays: number;
  /** The lit share of the disc, from 0 to 1. */
  illumination: number;
  waxing: boolean;
  phaseName: (typeof PHASE_NAMES)[number];
  /** New, full or a quarter, whose name doesn't say whether it waxes or wanes. */
  isPrincipalPhase: boolean;
};

/** The mean moon, which runs up to 19 hours from the true one: too rough to date a phase by. */
export function moonAt(timeMs: number): MoonState {
  const julianDate = timeMs / DAY_MS + UNIX_EPOCH_JULIAN_DATE;
  const months = (julianDate - NEW_MOON_JULIAN_DATE) / SYNODIC_MONTH_DAYS;
  const cycle = months - Math.floor(months);
  const ageDays = cycle * SYNODIC_MONTH_DAYS;
  // Rounding centres each band on its phase; the last half band wraps round to New.
  const band = Math.round(cycle * PHASE_NAMES.length) % PHASE_NAMES.length;

  return {
    ageDays,
    illumination: (1 - Math.cos(2 * Math.PI * cycle)) / 2,
    waxing: ageDays < WAXING_DAYS,
    phaseName: PHASE_NAMES[band]!,
    isPrincipalPhase: band % 2 === 0,
  };
}

/** A day's moon, the same on every screen: as it is now for today, and at midday for any other. */
export function moonOfDay(day: Span, nowMs: number): MoonState {
  return moonAt(isWithin(day, nowMs) ? nowMs : (day.fromMs + day.toMs) / 2);
}

/**
 * The lit part of a disc: half of the limb, closed by the terminator. That is half an ellipse of
 * semi-axis r·|2k − 1|, which makes the lit area exactly k of the disc.
 */
export function litPath(
  { illumination, waxing }: Pick<MoonState, "illumination" | "waxing">,
  radius: number,
  { x, y } = { x: 0, y: 0 },
): string {
  const semiAxis = (radius * Math.abs(2 * illumination - 1)).toFixed(2);
  const limbSweep = waxing ? 1 : 0;
  const terminatorSweep = illumination > 0.5 ? limbSweep : 1 - limbSweep;
  const limb = `A${radius} ${radius} 0 0 ${limbSweep} ${x} ${y + radius}`;
  const terminator = `A${semiAxis} ${radius} 0 0 ${terminatorSweep} ${x} ${y - radius}`;
  return `M${x} ${y - radius}${limb}${terminator}Z`;
}
