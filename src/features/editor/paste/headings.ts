import { Refusal } from "@/core/failures";
import type { LengthUnit } from "@/core/tides/heights";
import { DELIMITED } from "./cells";

// The first that matches wins: "amp error", "freq", "H (cm)" and "g". H and g are the usual symbols.
const QUANTITIES = [
  ["error", /\b(err\w*|ci|sd|se|std\w*|sigma|unc\w*|conf\w*|diff\w*|ratio|snr)\b|[±%σδ]|\+\/-/],
  ["speed", /\b(speed|freq\w*|period)\b/],
  ["amplitude", /\b(amp|ampl|amplitude|height)\b|^[ah]\b/],
  ["phase", /\b(pha|phase|lag|epoch)\b|^g\b/],
] as const;

// A word and what qualifies it: "Constituent #" or "phase (deg PST)".
const SPACED_HEADING = /[^\s"]+(?: #| [([][^()[\]]*[)\]])?/g;
// The joins in "phase_GMT" and "phaseGMT".
const WORD_JOIN = /_|(?<=[a-z])(?=[A-Z])/g;
// "utc" and "-8".
const WORD = /[+-]?\w+/g;

const wordsOf = (text: string) => text.replace(WORD_JOIN, " ").toLowerCase();

export function quantityOf(heading = "") {
  const words = wordsOf(heading);
  return QUANTITIES.find(([, pattern]) => pattern.test(words))?.[0];
}

/** A header's words from the first that names a quantity: "speed", "h" and "g". */
export function headerWords(header = ""): string[] {
  const words = wordsOf(header).match(WORD) ?? [];
  return words.slice(words.findIndex(quantityOf));
}

export const isHeader = (text: string) => headerWords(text).filter(quantityOf).length >= 2;

/** A heading for each cell of a row, or none. Any separator serves, as a phone has no tab key. */
export function headingsOver(row: { header?: string; cells: string[]; nameAt: number }): string[] {
  const { header = "", cells, nameAt } = row;
  const readings = [header, header.replace("#", "")].flatMap((text) => [
    ...DELIMITED.map((split) => split(text)),
    text.match(SPACED_HEADING) ?? [],
  ]);
  // "Amplitude and phase" is a title, even over three cells.
  const fits = (headings: string[]) =>
    headings.length === cells.length &&
    !quantityOf(headings[nameAt]) &&
    !headings.map(wordsOf).includes("and");
  return readings.find(fits) ?? [];
}

// "amp (m)", "centimetres" or "Units: feet".
const UNIT_WORDS: [LengthUnit, RegExp][] = [
  ["m", /\b(m|met(re|er)s?)\b/],
  ["cm", /\b(cm|centimet(re|er)s?)\b/],
  ["ft", /\b(ft|feet|foot)\b/],
];
// "mm", a current's "knots", or "rad".
const OTHER_UNIT = /\b(mm|millimet\w+|dm|inch(es)?|knots?|kts?|c?m\/s|rad|radians?)\b/;
// "Units: feet" or "Amplitudes are in metres".
const UNIT_STATEMENT = /\b(?:units?"? ?[:=,;\t]|amplitudes? (?:are )?in )["\t ]*([a-z/]+)/i;
// A line such as "Z0 = 2.1m", "Mean;2,1" or anyTide's "z0= 5.249 OD= -4.930".
const Z0_STATEMENT =
  /^[#"\t ,;|]{0,9}(?:z0|mean)["\t ,;|:=]+([+-]?\d+(?:[.,]\d+)?)(?: ?([a-z]+))?["\t ,;|]*(?:$|\b[a-z]+=)/im;
// XTide gives the phases' zone, then Z0 and the unit: "+00:00 :Pacific/Honolulu⏎0.82 feet".
const XTIDE_HEADER = /^ *([+-]?)(\d\d?:\d\d)[ \t]+:.*\n\s*(\S+)[ \t]+([a-z]+)/im;
// "utc+5:30" or "gmt - 10", but not "utc+9.5".
const OFFSET = /\b(?:gmt|utc?) ?([+-]) ?(1[0-4]|0?\d)(?::?([0-5]\d))?(?![.,:]?\d)/;
// "greenwich phase", but not "local, from gmt" or "utc 9".
const GREENWICH = /^(?!.*(local|\d)).*\b(gmt|utc?|greenwich)\b/;
// CST, EST, IST and their like are left out, as each names more than one zone.
const ZONE_HOURS = { hst: -10, akst: -9, pst: -8, mst: -7, cet: 1, jst: 9, aest: 10, nzst: 12 };

/** The answers that the text, and the labels of the two columns, plainly give. */
export function statedAnswers(text: string, amplitudeLabel: string, phaseLabel: string) {
  const [, sign, xtideZone, xtideZ0, xtideUnit] = XTIDE_HEADER.exec(text) ?? [];
  const unitWords = [amplitudeLabel, UNIT_STATEMENT.exec(text)?.[1], xtideUnit].join();
  const [other] = OTHER_UNIT.exec(wordsOf(`${unitWords} ${phaseLabel}`)) ?? [];
  if (other) throw new Refusal(`The table must be in m, cm or ft, and degrees, not ${other}.`);

  const unit = unitNamedBy(unitWords);
  const [, z0 = "", z0Unit] = Z0_STATEMENT.exec(text) ?? [];
  const isInTableUnit = !z0Unit || (unit !== null && unitNamedBy(z0Unit) === unit);
  const offset = offsetIn(wordsOf(xtideZone ? `UTC${sign || "+"}${xtideZone}` : phaseLabel));
  return { unit, phaseZone: String(offset ?? ""), z0: xtideZ0 ?? (isInTableUnit ? z0 : "") };
}

/** Null when the words name no unit, or two. */
function unitNamedBy(words: string): LengthUnit | null {
  const [named, rival] = UNIT_WORDS.filter(([, pattern]) => pattern.test(wordsOf(words)));
  return named && !rival ? named[0] : null;
}

/** In minutes east of Greenwich. */
function offsetIn(words: string): number | null {
  const [, sign, hours, minutes = 0] = OFFSET.exec(words) ?? [];
  if (sign) return Number(`${sign}1`) * (Number(hours) * 60 + Number(minutes));

  const zone = Object.entries(ZONE_HOURS).find(([name]) => words.split(/\W/).includes(name));
  if (zone) return zone[1] * 60;
  return GREENWICH.test(words) ? 0 : null;
}
