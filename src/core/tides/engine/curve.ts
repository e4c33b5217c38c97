import type { Constituent, Harmonics } from "./constituents";
import { angleAt, angleSwept } from "./height";

/** Heights in metres: `heights[i]` is the tide at `startMs + i·stepMs`. */
export type TideCurve = { startMs: number; stepMs: number; heights: Float64Array };

const STEP_MS = 6 * 60_000;

// The recurrence restarts from true cosines at each UTC midnight. So rounding never builds up,
// and a sample has the same value, to the last bit, in every span that holds it.
const STEPS_PER_RUN = 240;

/** One constituent at two samples in a row, and its gain, 2·cos δ, for a step of δ. */
type Wave = { even: number; odd: number; gain: number };

const STILL: Wave = { even: 0, odd: 0, gain: 0 };

/** Samples on multiples of 6 minutes UTC, covering the span with one to spare at each end. */
export function sampleCurve(harmonics: Harmonics, fromMs: number, toMs: number): TideCurve {
  const { z0, constituents } = harmonics;
  const firstStep = Math.floor(fromMs / STEP_MS) - 1;
  const lastStep = Math.ceil(toMs / STEP_MS) + 1;
  const firstRunStep = Math.floor(firstStep / STEPS_PER_RUN) * STEPS_PER_RUN;
  const count = lastStep - firstRunStep + 1;
  // Samples are made in pairs.
  const heights = new Float64Array(count + (count % 2));

  const sources = constituents.map(waveSource);

  for (let offset = 0; offset < count; offset += STEPS_PER_RUN) {
    const run = heights.subarray(offset, offset + STEPS_PER_RUN);
    const waves = sources.map((waveAt) => waveAt(firstRunStep + offset));
    fillRun(run, z0, waves);
  }
  return {
    startMs: firstStep * STEP_MS,
    stepMs: STEP_MS,
    heights: heights.subarray(firstStep - firstRunStep, count),
  };
}

/**
 * Sums the ten waves with no cosine in the loop, by cos(θ + δ) = 2·cos δ·cos θ − cos(θ − δ).
 * Even and odd samples leapfrog, so nothing is copied. The waves are written out as variables
 * because each read or write of an array costs Hermes more than the arithmetic does.
 */
function fillRun(run: Float64Array, z0: number, waves: Wave[]) {
  let { even: even0, odd: odd0, gain: gain0 } = waves[0] ?? STILL;
  let { even: even1, odd: odd1, gain: gain1 } = waves[1] ?? STILL;
  let { even: even2, odd: odd2, gain: gain2 } = waves[2] ?? STILL;
  let { even: even3, odd: odd3, gain: gain3 } = waves[3] ?? STILL;
  let { even: even4, odd: odd4, gain: gain4 } = waves[4] ?? STILL;
  let { even: even5, odd: odd5, gain: gain5 } = waves[5] ?? STILL;
  let { even: even6, odd: odd6, gain: gain6 } = waves[6] ?? STILL;
  let { even: even7, odd: odd7, gain: gain7 } = waves[7] ?? STILL;
  let { even: even8, odd: odd8, gain: gain8 } = waves[8] ?? STILL;
  let { even: even9, odd: odd9, gain: gain9 } = waves[9] ?? STILL;

  for (let index = 0, count = run.length; index < count; index += 2) {
    run[index] = z0 + even0 + even1 + even2 + even3 + even4 + even5 + even6 + even7 + even8 + even9;
    run[index + 1] = z0 + odd0 + odd1 + odd2 + odd3 + odd4 + odd5 + odd6 + odd7 + odd8 + odd9;
    even0 = gain0 * odd0 - even0;
    even1 = gain1 * odd1 - even1;
    even2 = gain2 * odd2 - even2;
    even3 = gain3 * odd3 - even3;
    even4 = gain4 * odd4 - even4;
    even5 = gain5 * odd5 - even5;
    even6 = gain6 * odd6 - even6;
    even7 = gain7 * odd7 - even7;
    even8 = gain8 * odd8 - even8;
    even9 = gain9 * odd9 - even9;
    odd0 = gain0 * even0 - odd0;
    odd1 = gain1 * even1 - odd1;
    odd2 = gain2 * even2 - odd2;
    odd3 = gain3 * even3 - odd3;
    odd4 = gain4 * even4 - odd4;
    odd5 = gain5 * even5 - odd5;
    odd6 = gain6 * even6 - odd6;
    odd7 = gain7 * even7 - odd7;
    odd8 = gain8 * even8 - odd8;
    odd9 = gain9 * even9 - odd9;
  }
}

/** Gives a constituent's wave at any sample, counted in steps from 1970. */
function waveSource(constituent: Constituent): (step: number) => Wave {
  const { amplitude } = constituent;
  const firstAngle = angleAt(constituent, 0);
  const stepAngle = angleSwept(constituent, STEP_MS);
  const gain = 2 * Math.cos(stepAngle);
  return (step) => {
    const angle = firstAngle + step * stepAngle;
    return {
      even: amplitude * Math.cos(angle),
      odd: amplitude * Math.cos(angle + stepAngle),
      gain,
    };
  };
}
