import type { LengthUnit } from "@/core/tides/heights";
import { numberIn } from "./cells";
import { wordsOf } from "./headings";
import { TableFault } from "./TableFault";

/** What the text itself plainly says. Z0 is in the table's unit. */
export type Stated = { unit: LengthUnit | null; phaseOffsetMin: number | null; z0: number | null };

const UNIT_WORDS: [LengthUnit, RegExp][] = [
  ["m", /\b(m|met(re|er)s?)\b/],
  ["cm", /\b(cm|centimet(re|er)s?)\b/],
  ["ft", /\b(ft|feet|foot)\b/],
];
const OTHER_LENGTH = /\b(mm|millimet\w+|dm|inch(es)?|knots?|kts?|c?m\/s)\b/;
const OTHER_ANGLE = /\b(rad|radians?)\b/;

// CST, EST, IST and their like are left out, as each names more than one zone.
const ZONE_HOURS = { hst: -10, akst: -9, pst: -8, mst: -7, cet: 1, jst: 9, aest: 10, nzst: 12 };
const GREENWICH = /\b(gmt|utc?|greenwich)\b/;
const OFFSET = /\b(?:gmt|utc?) ?([+-]) ?(1[0-4]|0?\d)(?::?([0-5]\d))?(?![.,:]?\d)/;

/** XTide gives the phases' meridian, then Z0 and the unit: "+00:00 :Pacific/Honolulu⏎0.82 feet". */
const XTIDE_HEADER = /^ *([+-]?)(\d\d?:\d\d)[ \t]+:.*\n\s*(\S+)[ \t]+([a-z]+)/im;
const UNIT_STATEMENT = /\b(?:units?"? ?[:=,;\t]|amplitudes? (?:are )?in )["\t ]*([a-z/]+)/i;
const Z0_STATEMENT =
  /^[#"\t ,;|]{0,9}(?:z0|mean)["\t ,;|:=]+([+-]?\d+(?:[.,]\d+)?)(?: ?([a-z]+))?["\t ,;|]*(?:$|\b[a-z]+=)/im;

/** The zone that a phase column's heading names, in minutes east of Greenwich. */
export function offsetIn(heading: string): number | null {
  const words = wordsOf(heading);
  const [, sign, hours, minutes = 0] = OFFSET.exec(words) ?? [];
  // Adding zero turns −0 into 0.
  if (sign) return Number(`${sign}1`) * (Number(hours) * 60 + Number(minutes)) + 0;

  const zone = Object.entries(ZONE_HOURS).find(([name]) => words.split(/\W/).includes(name));
  if (zone) return zone[1] * 60;
  return GREENWICH.test(words) && !/local|\d/.test(words) ? 0 : null;
}

export function statedFacts(
  text: string,
  header: { line: number | null; amplitude: string; phase: string },
): Stated {
  const [, sign, meridian, xtideZ0, xtideUnit] = XTIDE_HEADER.exec(text) ?? [];
  const unitWords = wordsOf([header.amplitude, UNIT_STATEMENT.exec(text)?.[1], xtideUnit].join());

  const [otherLength] = OTHER_LENGTH.exec(unitWords) ?? [];
  if (otherLength) {
    const line = text.split("\n").findIndex((lineText) => OTHER_LENGTH.test(wordsOf(lineText))) + 1;
    throw new TableFault(line, `amplitudes must be in m, cm or ft, not ${otherLength}.`);
  }
  if (OTHER_ANGLE.test(wordsOf(header.phase))) {
    throw new TableFault(header.line, "phases must be in degrees, not radians.");
  }

  const unit = unitIn(unitWords);
  return {
    unit,
    phaseOffsetMin: offsetIn(meridian ? `UTC${sign || "+"}${meridian}` : header.phase),
    z0: numberIn(xtideZ0) ?? z0In(text, unit),
  };
}

/** Null when the words name no unit, or two. */
function unitIn(words: string): LengthUnit | null {
  const [named, rival] = UNIT_WORDS.filter(([, pattern]) => pattern.test(words));
  return named && !rival ? named[0] : null;
}

function z0In(text: string, tableUnit: LengthUnit | null): number | null {
  const [, value, ownUnit] = Z0_STATEMENT.exec(text) ?? [];
  const isInTableUnit = !ownUnit || (tableUnit && unitIn(ownUnit.toLowerCase()) === tableUnit);
  return isInTableUnit ? numberIn(value) : null;
}
