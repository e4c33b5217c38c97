import {
  angleAt,
  ASTRONOMY,
  CONSTITUENT_NAMES,
  RADIANS_PER_DEGREE,
  type Constituent,
  type Harmonics,
} from "./engine";
import { roundHarmonics } from "./harmonics";
import { solveLeastSquares, type Equation } from "./leastSquares";

/** The water's height at an instant. Heights and noise are in metres. */
export type Reading = {
  timeMs: number;
  height: number;
  noise: number;
  /** Only for a high or low, where the slope is known to be 0. */
  slopeNoise?: number;
};

/** What is expected before any reading: these constituents, each give or take some metres. */
type Prior = {
  constituents: readonly Constituent[];
  leeway: (constituent: Constituent) => number;
};

// With a = A·cos g and b = A·sin g, h(t) = Z0 + Σ a·cos θ + b·sin θ, where θ = ω·t + V0.
// That is linear in the unknowns, which run Z0, M2's a, M2's b, S2's a, and so on.
const UNKNOWN_COUNT = 1 + 2 * CONSTITUENT_NAMES.length;
const SILENT_WAVES = CONSTITUENT_NAMES.map((name) => ({ name, amplitude: 0, phaseDeg: 0 }));
const SPEEDS_OVER_M2 = CONSTITUENT_NAMES.map(
  (name) => ASTRONOMY[name].speedDegPerHour / ASTRONOMY.M2.speedDegPerHour,
);

/**
 * The Z0 and ten constants that follow the readings best, by weighted least squares. With no
 * prior, the readings must span half a year, and hold heights between the turns.
 */
export function fitHarmonics(readings: readonly Reading[], prior?: Prior): Harmonics {
  const [z0, ...parts] = solveLeastSquares([
    ...readings.flatMap(readingEquations),
    ...(prior ? priorEquations(prior) : []),
  ]);

  const constituents = CONSTITUENT_NAMES.map((name, index) => {
    const [cosinePart, sinePart] = [parts[2 * index]!, parts[2 * index + 1]!];
    const phaseDeg = Math.atan2(sinePart, cosinePart) / RADIANS_PER_DEGREE;
    return { name, amplitude: Math.hypot(cosinePart, sinePart), phaseDeg };
  });
  return roundHarmonics({ z0: z0!, constituents });
}

/** h(t) = height and, at a turn, h′(t)/ω(M2) = 0. Dividing by M2's speed puts both in metres. */
function readingEquations({ timeMs, height, noise, slopeNoise }: Reading): Equation[] {
  const heightFactors = [1];
  const slopeFactors = [0];
  SPEEDS_OVER_M2.forEach((speed, index) => {
    const angle = angleAt(SILENT_WAVES[index]!, timeMs);
    const cosine = Math.cos(angle);
    const sine = Math.sin(angle);
    heightFactors.push(cosine, sine);
    slopeFactors.push(-speed * sine, speed * cosine);
  });

  const equations = [{ factors: heightFactors, value: height, noise }];
  if (slopeNoise) equations.push({ factors: slopeFactors, value: 0, noise: slopeNoise });
  return equations;
}

function priorEquations({ constituents, leeway }: Prior): Equation[] {
  return SILENT_WAVES.flatMap((silent, index) => {
    const expected = constituents.find(({ name }) => name === silent.name) ?? silent;
    const phase = expected.phaseDeg * RADIANS_PER_DEGREE;

    return [Math.cos(phase), Math.sin(phase)].map((share, part) => {
      const factors = Array<number>(UNKNOWN_COUNT).fill(0);
      factors[1 + 2 * index + part] = 1;
      return { factors, value: share * expected.amplitude, noise: leeway(expected) };
    });
  });
}
