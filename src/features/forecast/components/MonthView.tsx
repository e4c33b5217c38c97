import { tidesOnEach } from "@/core/tides/tideSpan";
import { describeClockChange } from "@/core/time/clockText";
import { useActivePort } from "@/features/ports/activePort";
import { useTideFormat } from "@/features/settings/hooks/useSettings";
import { useDates, useNow } from "@/ui/Clock";
import { bestDaylightLows } from "../highlights";
import type { Space } from "../layout/figure";
import { layOutMonth } from "../layout/monthLayout";
import type { DatePage } from "../paging";
import { BestLowList } from "./BestLowList";
import { Footnote } from "./Keys";
import { MonthCalendar } from "./MonthCalendar";

const BEST_LOWS = 3;
// Points that the weekdays above the grid, and the key and the best lows under it, take.
const SURROUND_HEIGHT = 254;

export function MonthView({ page: { open }, space }: { page: DatePage; space: Space }) {
  const port = useActivePort();
  const format = useTideFormat(port);
  const dates = useDates();
  const nowMs = useNow();

  const days = tidesOnEach(port, open);
  const best = bestDaylightLows(days, nowMs, BEST_LOWS);
  const height = space.height - SURROUND_HEIGHT;
  const layout = layOutMonth(days, { ...space, height }, { best, nowMs, format, dates });
  const clockChanges = days.map((day) => {
    const change = describeClockChange(day.site, day);
    return change ? `${change} on ${dates.short(day.date)}. ` : "";
  });

  return (
    <>
      <MonthCalendar open={open} layout={layout} />
      <BestLowList best={best} />
      <Footnote>{clockChanges.join("")}</Footnote>
    </>
  );
}
