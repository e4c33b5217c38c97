import {
  ASTRONOMY,
  heightAt,
  RADIANS_PER_DEGREE,
  type Constituent,
  type ConstituentName,
  type Harmonics,
} from "@/core/tides/engine";
import { fitHarmonics } from "@/core/tides/fit";
import { solveLeastSquares } from "@/core/tides/leastSquares";
import { predictedPartner, REACH_MS, type TableTurn } from "@/core/tides/pairTurns";
import { HOUR_MS } from "@/core/time/span";

export type TableFit = {
  harmonics: Harmonics;
  /** How much later the table's tides come than the port's. */
  shiftMs: number;
  /** χ²: how hard the tides pull against each other, and against the port's own shape. */
  strain: number;
};

// How far a nearby harbour is expected to differ from the port.
const LEEWAY = {
  scale: 0.2,
  shareOfAmplitude: 0.06,
  // M4 is what makes the lows lag the highs up a river, so it may grow from nothing.
  m4ShareOfSize: 0.05,
  leastMetres: 0.001,
};
// What ten constituents miss on any one day.
const NOISE = { shareOfSize: 0.07, metres: 0.02 };

// A wrong unit is the whole table's fault, and must not be blamed on its largest tide.
const HARDEST_SCALE_PULL = 3;
const LEAST_SCALE = 0.1;
const MAIN_CONSTITUENTS: ConstituentName[] = ["M2", "S2", "N2", "K1", "O1"];
const M2_RADIAN_MS = HOUR_MS / (ASTRONOMY.M2.speedDegPerHour * RADIANS_PER_DEGREE);
// Half a cycle. Any further, and the next tide is nearer.
export const FURTHEST_SHIFT_MS = Math.PI * M2_RADIAN_MS;

/**
 * Fits a port to a few highs and lows. Its whole tide is shifted and scaled first, and then each
 * constant may give a little. What the tides can't show stays as the port has it.
 */
export function fitToTable(port: Harmonics, tides: readonly TableTurn[]): TableFit {
  const shiftMs = fitShift(port, tides);
  const scale = fitScale(port, tides, shiftMs);
  const constituents = port.constituents.map(({ name, amplitude, phaseDeg }) => ({
    name,
    amplitude: amplitude * scale,
    phaseDeg: phaseDeg + (ASTRONOMY[name].speedDegPerHour * shiftMs) / HOUR_MS,
  }));

  const noise = noiseOf(constituents);
  const leeway = ({ name, amplitude }: Constituent) =>
    LEEWAY.leastMetres +
    (name === "M4"
      ? LEEWAY.m4ShareOfSize * sizeOf(constituents)
      : LEEWAY.shareOfAmplitude * amplitude);
  const readings = tides.map((tide) => ({ ...tide, noise, slopeNoise: noise }));
  const harmonics = fitHarmonics(readings, { constituents, leeway });

  const pulls = [
    Math.min(Math.abs(scale - 1) / LEEWAY.scale, HARDEST_SCALE_PULL),
    ...harmonics.constituents.map((wave) => distanceMoved(wave, constituents) / leeway(wave)),
    ...tides
      .flatMap((tide) => Object.values(missesAt(harmonics, tide)))
      .map((miss) => miss / noise),
  ];
  return { harmonics, shiftMs, strain: Math.hypot(...pulls) ** 2 };
}

/**
 * How far a curve is from turning as a tide does, all in metres. Time is judged by the slope, so
 * an hour at a flat turn counts no more than a few minutes at a sharp one.
 */
export function missesAt(harmonics: Harmonics, tide: TableTurn) {
  const { height, slope, bend } = shapeAt(harmonics, tide.timeMs);
  return {
    height: Math.abs(height - tide.height),
    time: Math.abs(slope),
    type: Math.max(tide.type === "high" ? bend : -bend, 0),
  };
}

/** The mean difference in time, with each turn weighted by its curvature squared. */
function fitShift(port: Harmonics, tides: readonly TableTurn[]): number {
  const noise = noiseOf(port.constituents);
  const equations = tides.flatMap((tide) => {
    const partner = predictedPartner(port, tide, FURTHEST_SHIFT_MS);
    if (!partner) return [];
    const slopePerMs = shapeAt(port, partner.timeMs).bend / M2_RADIAN_MS;
    return { factors: [slopePerMs], value: slopePerMs * (tide.timeMs - partner.timeMs), noise };
  });
  return solveLeastSquares([...equations, { factors: [1], value: 0, noise: REACH_MS }])[0]!;
}

/** The slope of the line through the table's heights against the port's. */
function fitScale(port: Harmonics, tides: readonly TableTurn[], shiftMs: number): number {
  const noise = noiseOf(port.constituents);
  const [scale] = solveLeastSquares([
    ...tides.map(({ timeMs, height }) => ({
      factors: [heightAt(port, timeMs - shiftMs), 1],
      value: height,
      noise,
    })),
    { factors: [1, 0], value: 1, noise: LEEWAY.scale },
  ]);
  return Math.max(scale!, LEAST_SCALE);
}

/** h, h′ and h″ by central differences, with time in radians of M2 so that each is in metres. */
function shapeAt(harmonics: Harmonics, timeMs: number) {
  const step = 0.01;
  const before = heightAt(harmonics, timeMs - step * M2_RADIAN_MS);
  const height = heightAt(harmonics, timeMs);
  const after = heightAt(harmonics, timeMs + step * M2_RADIAN_MS);
  return {
    height,
    slope: (after - before) / (2 * step),
    bend: (after - 2 * height + before) / step ** 2,
  };
}

function sizeOf(constituents: readonly Constituent[]): number {
  const main = constituents.filter(({ name }) => MAIN_CONSTITUENTS.includes(name));
  return Math.hypot(...main.map(({ amplitude }) => amplitude));
}

function noiseOf(constituents: readonly Constituent[]): number {
  return NOISE.shareOfSize * sizeOf(constituents) + NOISE.metres;
}

/** The amplitude of the difference between a wave and its namesake. */
function distanceMoved(wave: Constituent, earlier: readonly Constituent[]): number {
  const { amplitude = 0, phaseDeg = 0 } = earlier.find(({ name }) => name === wave.name) ?? {};
  const turned = (wave.phaseDeg - phaseDeg) * RADIANS_PER_DEGREE;
  return Math.hypot(wave.amplitude - amplitude * Math.cos(turned), amplitude * Math.sin(turned));
}
