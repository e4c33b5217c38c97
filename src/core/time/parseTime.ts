import { foldNumerals } from "@/core/text/numbers";

// The hour, the minutes, and then am or pm, or a mark for hours: "2:24 p.m." or "1424 hrs".
const TIME = /^(\d{1,2})(?:(?: ?[:.,h] ?| )?(\d\d))? ?(?:([ap])\.? ?(?:m\.?)?|(h|hrs?))?$/;
// "1024".
const FOUR_FIGURES = /^\d{4}/;
// "2" or "11", but not "02".
const HOUR_ON_A_DIAL = /^([1-9]|1[0-2])$/;

/**
 * Minutes after midnight, from a time as tide tables print it and people type it: "14:24", "1424",
 * "14.24", "14h24" or "2:24 pm". Anything unclear gives null, such as "14", "14.5" or "24:00".
 */
export function parseTimeOfDay(text: string): number | null {
  const [, hourText, minuteText, halfOfDay, hoursMark] = partsOf(text);
  if (!minuteText && !halfOfDay && !hoursMark) return null;

  const hour = Number(hourText);
  const minute = Number(minuteText ?? 0);
  if (hour > 23 || minute > 59) return null;
  if (!halfOfDay) return hour * 60 + minute;

  if (hour < 1 || hour > 12) return null;
  return ((hour % 12) + (halfOfDay === "p" ? 12 : 0)) * 60 + minute;
}

/** Whether someone used to a 12-hour clock could mean morning or afternoon, as by "2:24". */
export function couldBeEitherHalf(text: string): boolean {
  const [whole = "", hourText = "", , halfOfDay] = partsOf(text);
  return !halfOfDay && !FOUR_FIGURES.test(whole) && HOUR_ON_A_DIAL.test(hourText);
}

function partsOf(text: string) {
  return TIME.exec(foldNumerals(text).toLowerCase().replace(/\s+/g, " ").trim()) ?? [];
}
