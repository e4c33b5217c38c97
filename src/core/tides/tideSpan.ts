import { lightAt, sunOver, sunWithin, type Light, type Sunlight } from "@/core/sky/sun";
import type { PlainDate } from "@/core/time/plainDate";
import { portDay, spanOfDates, type PortClock, type PortDay } from "@/core/time/portTime";
import { DAY_MS, HOUR_MS, isWithin, MINUTE_MS, type Span } from "@/core/time/span";
import {
  heightAt,
  heightOnCurve,
  isSlightTurn,
  levelWindows,
  predictTides,
  type Harmonics,
  type LevelWindow,
  type TideCurve,
  type TideEvent,
} from "./engine";

export type TideSite = Harmonics & PortClock & { lat: number; lon: number };

export type Turn = TideEvent & { isSlight: boolean; light: Light };

type Prediction = { site: TideSite; curve: TideCurve; turns: Turn[]; sun: Sunlight };

/** Everything that a chart or a table shows of a stretch of time. */
export type TideSpan = Span &
  Prediction & {
    /** The extremes of the water, which may be at the span's ends and not at a turn. */
    lowest: number;
    highest: number;
  };

export type TideDay = TideSpan & PortDay;

export function tidesOver(site: TideSite, span: Span): TideSpan {
  const sun = sunOver(site, span);
  // Whether a turn is slight can depend on a neighbour outside the span.
  const { curve, events } = predictTides(site, span.fromMs - DAY_MS, span.toMs + DAY_MS);
  const turns = events.flatMap((event, index) => {
    if (!isWithin(span, event.timeMs)) return [];
    return Object.assign(event, {
      isSlight: isSlightTurn(events, index),
      light: lightAt(sun, event.timeMs),
    });
  });
  return tidesWithin({ site, curve, turns, sun }, span);
}

/** A part of a longer span, such as one of its days, with nothing predicted again. */
export function tidesWithin<Part extends Span>(whole: Prediction, part: Part): TideSpan & Part {
  const { site, curve } = whole;
  const turns = whole.turns.filter(({ timeMs }) => isWithin(part, timeMs));
  const ends = [heightOnCurve(curve, part.fromMs), heightOnCurve(curve, part.toMs)];
  const heights = [...ends, ...turns.map(({ height }) => height)];
  return {
    ...part,
    site,
    curve,
    turns,
    sun: sunWithin(whole.sun, part),
    lowest: Math.min(...heights),
    highest: Math.max(...heights),
  };
}

/** One or more dates in order, such as a week or a month, from a single prediction. */
export function tidesOnEach(site: TideSite, dates: readonly PlainDate[]): TideDay[] {
  const whole = tidesOver(site, spanOfDates(site, dates));
  return dates.map((date) => tidesWithin(whole, portDay(site, date)));
}

export function tidesOn(site: TideSite, date: PlainDate): TideDay {
  return { ...tidesOver(site, portDay(site, date)), date };
}

/** A height in metres, and the side of it on which the user wants the water. */
export type WaterLevel = { height: number; side: LevelWindow["side"] };

/** When, within a span, the water is on the wanted side of a level. */
export function wantedSpans(
  harmonics: Harmonics,
  level: WaterLevel,
  { fromMs, toMs }: Span,
): Span[] {
  const windows = levelWindows(harmonics, level.height, fromMs, toMs);
  return windows.filter(({ side }) => side === level.side);
}

// How close to a turn's height the water counts as standing near it.
const STAND_METRES = 0.1;

const STAND_STEP_MS = 5 * MINUTE_MS;
const STAND_REACH_MS = 6 * HOUR_MS;

/** When the water stands near a turn, widened to whole five minutes. A double high is one stand. */
export function standAround(harmonics: Harmonics, turn: TideEvent): Span {
  const isNear = (timeMs: number) =>
    Math.abs(timeMs - turn.timeMs) < STAND_REACH_MS &&
    Math.abs(heightAt(harmonics, timeMs) - turn.height) < STAND_METRES;

  let fromMs = Math.floor(turn.timeMs / STAND_STEP_MS) * STAND_STEP_MS;
  let toMs = fromMs + STAND_STEP_MS;
  while (isNear(fromMs)) fromMs -= STAND_STEP_MS;
  while (isNear(toMs)) toMs += STAND_STEP_MS;
  return { fromMs, toMs };
}
