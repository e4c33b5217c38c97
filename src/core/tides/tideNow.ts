import { HOUR_MS, MINUTE_MS } from "@/core/time/span";
import { heightAt, trendAt, type Trend } from "./engine";
import { tidesOver, type TideSite, type Turn } from "./tideSpan";

/** Well past the longest real wait for a turn, which is under 39 hours. */
export const LOOK_AHEAD_MS = 72 * HOUR_MS;

const TURNING_MS = 5 * MINUTE_MS;

export type TideNow = {
  height: number;
  trend: Trend;
  /** The turn within five minutes of now, around which the trend alone would mislead. */
  turning: Turn | undefined;
  /** The next high and the next low, the sooner first. */
  nextTurns: Turn[];
};

export function tideNow(site: TideSite, nowMs: number): TideNow {
  const { turns } = tidesOver(site, { fromMs: nowMs - TURNING_MS, toMs: nowMs + LOOK_AHEAD_MS });

  return {
    height: heightAt(site, nowMs),
    trend: trendAt(site, nowMs),
    turning: turns.find(({ timeMs }) => timeMs <= nowMs + TURNING_MS),
    nextTurns: turns.filter(({ timeMs }) => timeMs >= nowMs).slice(0, 2),
  };
}
