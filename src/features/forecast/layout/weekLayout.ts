import type { TideFormat } from "@/core/tides/tideFormat";
import { clamp } from "@/ui/chart/layout/geometry";
import type { DayRow } from "../dayRows";
import { mergePaths, type Figure, type Space } from "./figure";
import { sharedDomain } from "./strip";
import { placeLabels } from "./weekLabels";
import { captionRow, DATE_WIDTH, drawRow, footOf, placeMoon } from "./weekRow";

const LARGEST_TEXT_SCALE = 1.35;
// Points at the default text size.
const LOWEST_CURVE = 66;
const TALLEST_CURVE = 124;

export type WeekLayout = Figure<keyof ReturnType<typeof drawRow>>;

/** The days as curves on one scale, or nothing where their labels can't be fitted. */
export function layOutWeek(
  days: readonly DayRow[],
  space: Space,
  format: TideFormat,
  nowMs: number,
): WeekLayout | undefined {
  const { width, textScale: scale } = space;
  if (scale > LARGEST_TEXT_SCALE) return undefined;
  const left = Math.round(DATE_WIDTH * scale);

  function planIn(turnVariant: "label" | "caption") {
    const plans = days.flatMap((day) => {
      const labels = placeLabels(day, { room: [left, width], turnVariant, scale, format });
      return labels ? { ...day, ...labels } : [];
    });
    return plans.length === days.length ? plans : undefined;
  }
  const plans = planIn("label") ?? planIn("caption");
  if (!plans) return undefined;

  const spare = plans.reduce((room, plan) => room - footOf(plan, scale), space.height);
  const curveHeight = Math.floor(clamp(spare / days.length, LOWEST_CURVE * scale, TALLEST_CURVE));

  let height = 0;
  const rows = plans.map((plan) => {
    const whole = { left: 0, top: height, width, height: curveHeight + footOf(plan, scale) };
    height += whole.height;
    return { plan, whole, box: { left, top: whole.top, width: width - left, height: curveHeight } };
  });
  const domain = sharedDomain(days.map(({ day }) => day));

  return {
    width,
    height,
    scale,
    paths: mergePaths(rows.map(({ plan, box }) => drawRow(plan, box, { domain, scale, nowMs }))),
    moons: rows.map(({ plan, box }) => placeMoon(plan, box, scale)),
    captions: rows.flatMap(({ plan, box }) => captionRow(plan, box, scale)),
    days: rows.map(({ plan, whole }) => ({ date: plan.day.date, spoken: plan.spoken, box: whole })),
  };
}
