import { countOf } from "@/core/text/numbers";
import { principalTurns } from "@/core/tides/engine";
import type { TideFormat } from "@/core/tides/tideFormat";
import type { TideDay } from "@/core/tides/tideSpan";
import type { PlainDate } from "@/core/time/plainDate";
import { describeLevelOn } from "@/features/level/levelText";
import type { Port } from "@/features/ports/port";
import type { TagProps } from "@/ui/Tag";
import type { Highlights } from "./highlights";

type Context = { port: Port; highlights: Highlights; lastDate: PlainDate; format: TideFormat };

/** The lines under a day's turns in the table. */
export function dayFacts(day: TideDay, { port, highlights, lastDate, format }: Context) {
  const facts: TagProps[] = [];

  const bestLow = day.turns.find((turn) => turn === highlights.lowestDaylightLow);
  if (bestLow) {
    const text = `Lowest daylight low, ${format.time(bestLow.timeMs)}`;
    facts.push({ icon: "daylight", tone: "low", text });
  }
  if (day === highlights.largestRange)
    facts.push({ icon: "wide", tone: "water", text: "Largest range" });
  if (day === highlights.smallestRange)
    facts.push({ icon: "narrow", tone: "water", text: "Smallest range" });

  if (port.level !== null) {
    const { above } = describeLevelOn(
      port,
      port.level.height,
      { date: day.date, lastDate },
      format,
    );
    const text = `Above ${format.height(port.level.height)}:\n${above.join(", ")}`;
    facts.push({ icon: "level", text });
  }

  const leftOut = day.turns.length - principalTurns(day.turns).length;
  if (leftOut > 0) facts.push({ icon: "add", text: `${countOf(leftOut, "more turn")} not shown` });
  return facts;
}
