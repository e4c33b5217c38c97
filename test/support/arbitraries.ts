import * as fc from "fast-check";
import { CONSTITUENT_NAMES } from "@/core/tides/engine";

const thousandths = (min, max) =>
  fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000);

/** Any constants that move the water. */
export const anyHarmonics = fc.record({
  z0: thousandths(-5, 10),
  constituents: fc.uniqueArray(
    fc.record({
      name: fc.constantFrom(...CONSTITUENT_NAMES),
      amplitude: thousandths(0.005, 3),
      phaseDeg: thousandths(0, 359),
    }),
    { minLength: 1, maxLength: 10, selector: ({ name }) => name },
  ),
});

export const anyInstant = fc.integer({ min: Date.UTC(1990, 0), max: Date.UTC(2060, 0) });
