import type { Position } from "@/core/geo";
import { foldNumerals } from "@/core/text/numbers";

// A chart puts the minute's mark before the point: 43'.5.
const MARK_BEFORE_POINT = /['’′](?=\.\d)/g;
// Whatever only decorates the numbers: "lat:", "°", "′", the brackets of "(50.7, -2.9)".
const DECORATION = /\b(geo|lat(itude)?|lon(g|gitude)?|lng|deg(rees)?)\b|[°º˚'’′"”″()[\]:=@]/g;
// "n" or "north", but not the "n" of "near".
const HEMISPHERE = /(north|south|east|west|[nsew])(?![a-z])/g;
// "50,72".
const DECIMAL_COMMA = /(\d),(\d)/g;
// The hyphen that navigators put between degrees and minutes: "50-43.5 n".
const HYPHEN_BEFORE_MINUTES = /(\d)-(?=\d.*[nsew])/g;

// "n 50 43 w 2 56", and "50 43 n, 2 56 w".
const LETTERS_FIRST = /^([nsew]) ([^,;/]+)[,;/]? ([nsew]) (.+)$/;
const LETTERS_LAST = /^(\d.*) ([nsew])[ ,;/]+(\d.*) ([nsew])$/;
// "-2.93", "2 56.1" or "2 56 05.2".
const ANGLE = /^[+-]?(\d+ ){0,2}\d+(\.\d+)?$/;

/**
 * Reads a position as people write one: in decimal degrees, or with minutes and seconds, and with
 * signs or hemispheres. With signs, latitude comes first. Anything else gives undefined.
 */
export function parsePosition(text: string): Position | undefined {
  const plain = simplify(text);
  const { lat = NaN, lon = NaN } = readLettered(plain) ?? readSigned(plain) ?? {};
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : undefined;
}

function simplify(text: string): string {
  const plain = foldNumerals(text)
    .toLowerCase()
    .replace(MARK_BEFORE_POINT, "")
    .replace(DECORATION, " ")
    .replace(HEMISPHERE, (word) => ` ${word[0]} `)
    .replace(HYPHEN_BEFORE_MINUTES, "$1 ")
    .replace(/\s+/g, " ")
    .trim();
  // In "50.7,2.9" and "50,3", the comma parts the two angles.
  return plain.includes(".") || !plain.includes(" ")
    ? plain
    : plain.replace(DECIMAL_COMMA, "$1.$2");
}

function readLettered(plain: string): Partial<Position> | undefined {
  const parts = LETTERS_LAST.exec(plain.replace(LETTERS_FIRST, "$2 $1 $4 $3"));
  if (!parts) return undefined;

  const [first, second] = [parts.slice(1, 3), parts.slice(3)].map(([angle = "", letter = ""]) => ({
    ["ns".includes(letter) ? "lat" : "lon"]: readAngle(angle) * ("sw".includes(letter) ? -1 : 1),
  }));
  return { ...first, ...second };
}

/** With no mark between them, the two angles must have as many numbers each. */
function readSigned(plain: string): Partial<Position> | undefined {
  // "50.7, -2.9", "50.7; -2.9" or "50.7/-2.9".
  const marked = plain.split(/[,;/]/);
  const words = plain.split(" ");
  const half = words.length / 2;
  if (marked.length !== 2 && !Number.isInteger(half)) return undefined;

  const angles =
    marked.length === 2 ? marked : [words.slice(0, half).join(" "), words.slice(half).join(" ")];
  const [lat, lon] = angles.map(readAngle);
  return { lat, lon };
}

/** In degrees, or NaN. */
function readAngle(text: string): number {
  const angle = text.trim();
  const [degrees = NaN, minutes = 0, seconds = 0] = angle.split(" ").map(Number);
  if (!ANGLE.test(angle) || minutes >= 60 || seconds >= 60) return NaN;
  return (Math.abs(degrees) + minutes / 60 + seconds / 3600) * (angle.startsWith("-") ? -1 : 1);
}
