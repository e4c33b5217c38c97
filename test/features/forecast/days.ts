import { createTideFormat } from "@/core/tides/tideFormat";
import { tidesOnEach } from "@/core/tides/tideSpan";
import { createDateFormat } from "@/core/time/dateFormat";
import { describeDays } from "@/features/forecast/dayRows";
import { bestDaylightLows } from "@/features/forecast/highlights";
import { pageAt } from "@/features/forecast/paging";
import { SEEDS } from "@/features/ports/seeds";

export const seed = (key) => SEEDS.find(({ seedKey }) => seedKey === key);

export const dates = createDateFormat({ isMonthFirst: false, firstWeekday: 1 });

export const formatAt = (site, unit = "m", hours = "24h") => createTideFormat(site, unit, hours);

export function daysOf(site, extent, today, isPro = true) {
  return tidesOnEach(site, pageAt(extent, today, { today, isPro }).open);
}

/** The table's rows, as they are at the start of the first day. */
export function rowsOf(days, { level = null, format = formatAt(days[0].site) } = {}) {
  const [{ date: today, fromMs: nowMs }] = days;
  const best = bestDaylightLows(days, nowMs);
  return describeDays(days, {
    best,
    level,
    nowMs,
    today,
    lastDate: days.at(-1).date,
    format,
    dates,
  });
}
