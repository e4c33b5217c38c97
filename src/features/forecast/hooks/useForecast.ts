import { useState } from "react";
import type { PlainDate } from "@/core/time/plainDate";
import { spanOfDates } from "@/core/time/portTime";
import { useActivePort } from "@/features/ports/activePort";
import { useSettings } from "@/features/settings/hooks/useSettings";
import { useToday } from "@/ui/Clock";
import { isTodaysPage, pageAt } from "../paging";

export const VIEWS = [
  { value: "table", label: "Table" },
  { value: "curve", label: "Curve" },
  { value: "month", label: "Month" },
] as const;

export type Forecast = ReturnType<typeof useForecast>;

/** Which dates Forecast shows, and how. Both outlast a change of port. */
export function useForecast() {
  const port = useActivePort();
  const { isPro } = useSettings();
  const today = useToday(port);
  const [chosenView, setView] = useState<(typeof VIEWS)[number]["value"]>("table");
  // With no date chosen, the page follows today past midnight.
  const [chosenDate, setChosenDate] = useState<PlainDate>();

  const view = isPro ? chosenView : "table";
  const extent = view === "month" ? "month" : "week";
  const page = pageAt(extent, chosenDate ?? today, { today, isPro });
  const span = spanOfDates(port, page.open);

  function goTo(date: PlainDate) {
    const isBackOnToday = isTodaysPage(pageAt(extent, date, { today, isPro }), today);
    setChosenDate(isBackOnToday ? undefined : date);
  }

  return { view, setView, page, span, goTo };
}
