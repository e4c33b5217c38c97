import type { TideDay } from "@/core/tides/tideSpan";
import { across, type Box, type Interval } from "@/ui/chart/layout/geometry";
import { polyline } from "@/ui/chart/layout/paths";
import { heightDomain, linearScale, traceCurve } from "@/ui/chart/layout/scales";

/** The one scale that every strip of a week or a month is drawn to. */
export function sharedDomain(days: readonly TideDay[]): Interval {
  return heightDomain(days.flatMap(({ lowest, highest }) => [lowest, highest]));
}

export type Frame = {
  box: Box;
  domain: Interval;
  /** Kept clear above the highest water and below the lowest. */
  margins: { top: number; bottom: number };
  segmentsPerDay: number;
};

/** A small curve of consecutive days, with the water filled down to the foot of its box. */
export function drawStrip(
  days: readonly TideDay[],
  { box, domain, margins, segmentsPerDay }: Frame,
) {
  const { curve, fromMs } = days[0]!;
  const { toMs } = days.at(-1)!;
  const bottom = box.top + box.height;
  const xAt = linearScale([fromMs, toMs], across(box));
  const yAt = linearScale(domain, [bottom - margins.bottom, box.top + margins.top]);
  const segments = days.length * segmentsPerDay;
  const line = polyline(traceCurve({ curve, fromMs, toMs }, { xAt, yAt }, segments));

  return {
    line,
    water: `${line}V${bottom}H${box.left}Z`,
    xAt,
    pointAt: (at: { timeMs: number; height: number }) => ({ x: xAt(at.timeMs), y: yAt(at.height) }),
  };
}
