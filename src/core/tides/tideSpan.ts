import { sunOver, type Sunlight } from "@/core/sky/sun";
import type { PlainDate } from "@/core/time/plainDate";
import { portDay, type PortClock, type PortDay } from "@/core/time/portTime";
import { DAY_MS, isWithin, type Span } from "@/core/time/span";
import {
  heightOnCurve,
  isSlightTurn,
  predictTides,
  type Harmonics,
  type TideCurve,
  type TideEvent,
} from "./engine";

export type TideSite = Harmonics & PortClock & { lat: number; lon: number };

export type Turn = TideEvent & { isSlight: boolean; isDark: boolean };

/** Everything that a chart or a table shows of a stretch of time. */
export type TideSpan = Span & {
  curve: TideCurve;
  turns: Turn[];
  sun: Sunlight;
  /** The extremes of the water, which may be at the span's ends and not at a turn. */
  lowest: number;
  highest: number;
};

export type TideDay = TideSpan & PortDay;

export function tidesOver(site: TideSite, { fromMs, toMs }: Span): TideSpan {
  const sun = sunOver(site, { fromMs, toMs });
  // Whether a turn is slight can depend on a neighbour outside the span.
  const { curve, events } = predictTides(site, fromMs - DAY_MS, toMs + DAY_MS);
  const turns = events
    .map((event, index) => ({
      ...event,
      isSlight: isSlightTurn(events, index),
      isDark: sun.nights.some((night) => isWithin(night, event.timeMs)),
    }))
    .filter(({ timeMs }) => isWithin({ fromMs, toMs }, timeMs));

  const ends = [heightOnCurve(curve, fromMs), heightOnCurve(curve, toMs)];
  const heights = [...ends, ...turns.map(({ height }) => height)];
  return {
    fromMs,
    toMs,
    curve,
    turns,
    sun,
    lowest: Math.min(...heights),
    highest: Math.max(...heights),
  };
}

export function tidesOn(site: TideSite, date: PlainDate): TideDay {
  return { ...tidesOver(site, portDay(site, date)), date };
}
