import type { Constituent, Harmonics } from "./constituents";
import { angleAt, angleSwept } from "./height";

/** Heights in metres: `heights[i]` is the tide at `startMs + i·stepMs`. */
export type TideCurve = { startMs: number; stepMs: number; heights: Float64Array };

const STEP_MS = 6 * 60_000;

// The recurrence restarts from true cosines at each UTC midnight. So rounding never builds up,
// and a sample has the same value, to the last bit, in every span that holds it.
const STEPS_PER_RUN = 240;

const SILENT: Constituent = { name: "M2", amplitude: 0, phaseDeg: 0 };

/** Samples on multiples of 6 minutes UTC, covering the span with one to spare at each end. */
export function sampleCurve(harmonics: Harmonics, fromMs: number, toMs: number): TideCurve {
  const { z0, constituents } = harmonics;
  const firstStep = Math.floor(fromMs / STEP_MS) - 1;
  const lastStep = Math.ceil(toMs / STEP_MS) + 1;
  const firstRunStep = Math.floor(firstStep / STEPS_PER_RUN) * STEPS_PER_RUN;
  const heights = new Float64Array(lastStep - firstRunStep + 1).fill(z0);

  for (let offset = 0; offset < heights.length; offset += STEPS_PER_RUN) {
    const run = heights.subarray(offset, offset + STEPS_PER_RUN);
    const runStartMs = (firstRunStep + offset) * STEP_MS;
    for (let index = 0; index < constituents.length; index += 2) {
      addWavePair(run, runStartMs, constituents[index]!, constituents[index + 1] ?? SILENT);
    }
  }

  return {
    startMs: firstStep * STEP_MS,
    stepMs: STEP_MS,
    heights: heights.subarray(firstStep - firstRunStep),
  };
}

/**
 * Adds two constituents to a run of samples with no cosine in the loop, by
 * cos(θ + δ) = 2·cos δ·cos θ − cos(θ − δ). Taking two at once halves the array reads and writes,
 * which cost Hermes more than the arithmetic does.
 */
function addWavePair(run: Float64Array, startMs: number, first: Constituent, second: Constituent) {
  let { gain: firstGain, before: firstBefore, now: firstNow } = startWave(first, startMs);
  let { gain: secondGain, before: secondBefore, now: secondNow } = startWave(second, startMs);

  for (let index = 0, count = run.length; index < count; index++) {
    run[index]! += firstNow + secondNow;

    const firstNext = firstGain * firstNow - firstBefore;
    firstBefore = firstNow;
    firstNow = firstNext;

    const secondNext = secondGain * secondNow - secondBefore;
    secondBefore = secondNow;
    secondNow = secondNext;
  }
}

function startWave(constituent: Constituent, startMs: number) {
  const angle = angleAt(constituent, startMs);
  const step = angleSwept(constituent, STEP_MS);
  return {
    gain: 2 * Math.cos(step),
    before: constituent.amplitude * Math.cos(angle - step),
    now: constituent.amplitude * Math.cos(angle),
  };
}
