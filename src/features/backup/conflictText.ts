import type { TideFormat } from "@/core/tides/tideFormat";
import { formatTime, type HourStyle } from "@/core/time/clockText";
import type { DateFormat } from "@/core/time/dateFormat";
import { dateAt } from "@/core/time/portTime";
import {
  isDateInDoubt,
  isLater,
  OTHER_SIDE,
  spansTwoZ0s,
  stampOf,
  type Conflict,
  type Side,
} from "./conflicts";
import { describeDifferences } from "./portDifferences";

type Wording = { dates: DateFormat; hourStyle: HourStyle; level: TideFormat["level"] };

/** One side of a conflict: when it changed, and what it says that the other side doesn't. */
export function describeCopy(conflict: Conflict, side: Side, wording: Wording) {
  const stamp = stampOf(conflict, side);
  const isInDoubt = isDateInDoubt(conflict, side);
  const never = conflict.kind === "level" ? "Never set" : "Never edited";

  return {
    date: stamp === null ? never : formatStamp(stamp, wording) + (isInDoubt ? " or earlier" : ""),
    isNewer: !isInDoubt && isLater(conflict, side),
    content: linesOf(conflict, side, wording).filter(Boolean).join("\n"),
  };
}

/** On the phone's clock, which is the one that the user saw at the time. */
function formatStamp(stamp: string, { dates, hourStyle }: Wording): string {
  const timeMs = Date.parse(stamp);
  const clock = { tzOffsetMin: -new Date(timeMs).getTimezoneOffset(), timeZone: null };
  return `${dates.withYear(dateAt(clock, timeMs))} at ${formatTime(clock, timeMs, hourStyle)}`;
}

function linesOf(conflict: Conflict, side: Side, wording: Wording) {
  if (conflict.kind === "note") {
    const [{ text, forDate }, other] = [conflict[side], conflict[OTHER_SIDE[side]]];
    const day = forDate ? `For ${wording.dates.withYear(forDate)}` : "For no date";
    return [differingPart(text, other.text), forDate !== other.forDate && day];
  }

  const port = conflict[side];
  if (conflict.kind === "port") return describeDifferences(port, conflict[OTHER_SIDE[side]]);
  if (!port.level) return ["No water level"];
  return [wording.level(port.level), spansTwoZ0s(conflict) && `Set for a Z0 of ${port.z0}\u00a0m`];
}

// "Slip " and "is\n": a word with the space that follows it.
const WORD = /\S+\s*/g;
const CONTEXT_WORDS = 12;

/** A text without the long opening and ending that another shares with it. */
function differingPart(text: string, other: string): string {
  const words = [...(text.match(WORD) ?? [])];
  const others = [...(other.match(WORD) ?? [])];
  const shift = others.length - words.length;
  const first = words.findIndex((word, index) => word !== others[index]);
  const last = words.findLastIndex((word, index) => word !== others[index + shift]);

  const start = Math.max(first - CONTEXT_WORDS, 0);
  const end = Math.max(first, last) + CONTEXT_WORDS + 1;
  return `${start > 0 ? "… " : ""}${words.slice(start, end).join("")}${end < words.length ? "…" : ""}`;
}
