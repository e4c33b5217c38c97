import { Refusal } from "@/core/failures";
import { standardOffset } from "@/core/time/zones";
import { isNautical, type Gauge } from "./gauges";

// NOAA's offsets are older than the clock changes of 2026.
const OFFSETS_YEAR = 2020;
// A wider gap means that one of the two has moved across the date line since.
const WIDEST_GAP_MIN = 6 * 60;

/**
 * NOAA's time offsets turn the reference station's local time into the subordinate's, so they
 * include any gap between the two clocks. This takes that gap out, for use with times in UTC.
 */
export function onOneClock(gauge: Gauge, reference: Gauge | undefined): Gauge {
  if (!gauge.offsets || !reference) return gauge;

  const clockOf = ({ timezone }: Gauge) => standardOffset(timezone, OFFSETS_YEAR)!;
  const gapMin = clockOf(gauge) - clockOf(reference);
  if (isNautical(gauge) || Math.abs(gapMin) > WIDEST_GAP_MIN) {
    throw new Refusal("The clock that NOAA's times for it follow is not known.");
  }
  const { high, low } = gauge.offsets.time;
  return {
    ...gauge,
    offsets: { ...gauge.offsets, time: { high: high - gapMin, low: low - gapMin } },
  };
}
