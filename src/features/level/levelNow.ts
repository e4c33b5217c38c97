import { levelWindows, type Harmonics } from "@/core/tides/engine";
import type { TideFormat } from "@/core/tides/tideFormat";
import { LOOK_AHEAD_MS } from "@/core/tides/tideNow";
import type { WaterLevel } from "@/core/tides/tideSpan";
import { formatDuration, roundToMinute } from "@/core/time/clockText";
import { dateAt } from "@/core/time/portTime";
import { DAY_MS } from "@/core/time/span";

type LevelNow = {
  /** "Below 0.50 m from 13:07", or "until 15:48" while it is. */
  text: string;
  /** When the water next crosses the level, and "in 2 h 25 min" or "40 min left". */
  crossing?: { timeMs: number; countdown: string };
};

/** How the wanted window stands: open until a time, or opening at one. */
export function levelNow(
  harmonics: Harmonics,
  level: WaterLevel,
  nowMs: number,
  format: TideFormat,
): LevelNow {
  const [current, next] = levelWindows(harmonics, level.height, nowMs, nowMs + LOOK_AHEAD_MS)
    // A window whose end reads as this minute is over.
    .filter(({ toMs }) => roundToMinute(format.clock, toMs) > nowMs);
  const isWanted = current!.side === level.side;
  const name = format.level(level);

  if (!next) {
    const days = `the next ${LOOK_AHEAD_MS / DAY_MS} days`;
    return { text: isWanted ? `${name} for ${days}` : `Not ${name.toLowerCase()} in ${days}` };
  }

  const timeMs = roundToMinute(format.clock, next.fromMs);
  const time = format.timeSeenFrom(dateAt(format.clock, nowMs), timeMs);
  const wait = formatDuration(timeMs - nowMs);
  return isWanted
    ? { text: `${name} until ${time}`, crossing: { timeMs, countdown: `${wait} left` } }
    : { text: `${name} from ${time}`, crossing: { timeMs, countdown: `in ${wait}` } };
}
