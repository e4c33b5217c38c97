import type { MoonState } from "./moon";

/**
 * The lit part of a disc about the origin: half of the limb, closed by the terminator. That is
 * half an ellipse of semi-axis r·|2k − 1|, which makes the lit area exactly k of the disc.
 */
export function litPath({ illumination, waxing }: MoonState, radius: number): string {
  const semiAxis = (radius * Math.abs(2 * illumination - 1)).toFixed(2);
  const limbSweep = waxing ? 1 : 0;
  const terminatorSweep = illumination > 0.5 ? limbSweep : 1 - limbSweep;
  const limb = `A${radius} ${radius} 0 0 ${limbSweep} 0 ${radius}`;
  const terminator = `A${semiAxis} ${radius} 0 0 ${terminatorSweep} 0 ${-radius}`;
  return `M0 ${-radius}${limb}${terminator}Z`;
}
