import { foldNumerals } from "@/core/text/numbers";
import { formatOffset } from "@/core/time/clockText";
import { zoneOffsetAt } from "@/core/time/zones";
import { portRules } from "@/features/ports/portRules";

// "UTC", "GMT-8", "utc+5:30" or "+0545", once the spaces are out.
const OFFSET = /^(?=.)(?:utc|gmt)?(?:([+-])(\d\d?)(?::?([0-5]\d))?)?$/i;

/** Minutes east of UTC, or undefined for text that is no offset that a port may have. */
export function parseOffset(text: string): number | undefined {
  const parts = OFFSET.exec(foldNumerals(text).replaceAll(" ", ""));
  if (!parts) return undefined;

  const [, sign, hours = 0, minutes = 0] = parts;
  const size = Number(hours) * 60 + Number(minutes);
  return portRules.tzOffsetMin.safeParse(sign === "-" ? 0 - size : size).data;
}

/** "UTC+9 all year", or "UTC−5, UTC−4 in summer". */
export function describeOffsets(timeZone: string, year: number): string {
  const offsets = [0, 6].map((month) => zoneOffsetAt(timeZone, Date.UTC(year, month, 15))!);
  const [winter, summer] = [Math.min(...offsets), Math.max(...offsets)].map(formatOffset);
  return winter === summer ? `${winter} all year` : `${winter}, ${summer} in summer`;
}
