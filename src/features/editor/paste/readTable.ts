import { z } from "zod/v3";
import { Refusal } from "@/core/failures";
import { foldNumerals, formatWhole } from "@/core/text/numbers";
import { CONSTITUENT_NAMES, type ConstituentName } from "@/core/tides/engine";
import { DELIMITED, isAnyName, isNumber, isRow, nameIn, shapeOf, splitAtSpaces } from "./cells";
import { isHeader } from "./headings";

/** One of the ten constituents as written, with the nearest line of headings above it. */
export type Row = {
  name: ConstituentName;
  line: number;
  cells: string[];
  nameAt: number;
  header?: string;
};

/** `sample` is the row that the user is shown, and `skipped` counts other constituents. */
export type Table = { text: string; rows: Row[]; sample: Row; skipped: number };

type Entry = { line: number; text: string; cells: string[] };

const LIMIT_KB = 100;
const LINE_LIMIT = 2000;

// A constituent's name anywhere in a line: "An overtide of M2".
const MENTION = new RegExp(`\\b(${CONSTITUENT_NAMES.join("|")})\\b`, "i");
// "# S2 was too weak", but not the row "#1 M2 0.62 141.5".
const COMMENT = /^\s*#(?!\d)/;
// What scanning and typing make of a name: none, "01", "Kl", "M_2" or a Cyrillic "К1".
const SPOILT_NAME = /^(01|[0kopq][li]|[kmnopqs]s?([ _.-]\d)?|[\u0400-\u04ffΚΜΝΟΡ]s?\d)?$/i;
// The shape of constituents side by side: "cnncnn" for "M2 45.8 173.5 S2 20.5 196.5".
const SIDE_BY_SIDE = /^(n*cn*)\1+$/;
// The space in "1.57 m" and "168 °".
const SPACE_BEFORE_UNIT = /(\d) (?=°|(deg|[cm]?m|ft)\b)/g;

export const refusalAt = (line: number, cause: string) => new Refusal(`Line ${line}: ${cause}`);

/** Finds the rows of the ten constituents. No line that names one is passed over in silence. */
export function readTable(pasted: string): Table {
  if (pasted.length > LIMIT_KB * 1000) {
    throw new Refusal(`This is over ${LIMIT_KB} KB. Paste one station's table.`);
  }
  const text = plainText(
    pasted.includes("{") && pasted.includes('":') ? noaaTable(pasted) : pasted,
  );
  const entries = entriesIn(text);
  const likely = entries.filter(({ cells }) => isRow(cells));
  // Titles above the headings may say anything.
  const top = entries.findLast(({ line, text }) => line < (likely[0]?.line ?? 0) && isHeader(text));

  const rows: Row[] = [];
  let skipped = 0;
  let header = top?.text;
  for (const entry of entries.filter(({ line }) => line > (top?.line ?? 0))) {
    if (COMMENT.test(entry.text)) continue;
    const { line, cells } = entry;
    const nameAt = findName(entry, likely);
    const name = nameIn(cells[nameAt]);
    if (rows.some((row) => row.name === name)) {
      throw refusalAt(line, `${name} is listed twice. Paste one station at a time.`);
    }
    // An inferred constituent may be followed by the one that it was inferred from: "P1 K1".
    const own = cells.filter((cell, at) => at !== nameAt + 1 || !nameIn(cell));
    if (name) rows.push({ name, line, cells: own, nameAt, header });
    else if (nameAt >= 0) skipped += 1;
    else if (isHeader(entry.text)) header = entry.text;
  }

  const sample = rows.find(({ name }) => name === "M2") ?? rows[0];
  if (!sample) throw new Refusal(`None of ${CONSTITUENT_NAMES.join(", ")} is in this text.`);
  return { text, rows, sample, skipped };
}

/** Which cell names an entry's constituent, or −1 for a title, a rule or a footnote. */
function findName({ line, text, cells }: Entry, likelyRows: Entry[]): number {
  const usualRow = likelyRows.at(-1)?.cells ?? [];
  const hasValues = cells.filter(isNumber).length >= 2;
  const usualCell = cells.length >= usualRow.length ? cells[usualRow.findIndex(nameIn)] : undefined;
  if (hasValues && usualCell !== undefined && SPOILT_NAME.test(usualCell)) {
    throw refusalAt(line, "the constituent's name is missing or misspelt.");
  }
  // A station's code, such as "MA15", looks like a name, but is in every row.
  const isCode = (cell: string) =>
    !nameIn(cell) && likelyRows.every((row) => row.cells.includes(cell));
  const nameAt = hasValues ? cells.findIndex((cell) => isAnyName(cell) && !isCode(cell)) : -1;
  const startsRow = (cell: string, at: number) => nameIn(cell) && isNumber(cells[at + 1]);
  if (nameAt < 0 ? MENTION.test(text) : cells.findLastIndex(startsRow) > nameAt + 1) {
    throw refusalAt(
      line,
      "give a name, an amplitude and a phase like the other rows, or remove it.",
    );
  }
  return nameAt;
}

/** Evens out line ends, digits and units, and drops t_tide's stars. */
function plainText(text: string): string {
  // Normalising would turn "m²" into M2, and a Spanish keyboard's degree sign into an "o".
  const spelt = text.replace(/m²|㎡/g, "sq m").replaceAll("º", "°");
  return foldNumerals(spelt.normalize("NFKC"))
    .replace(/\r\n?|[\u2028\u2029]/g, "\n")
    .replace(SPACE_BEFORE_UNIT, "$1")
    .replaceAll("*", "");
}

/** Each line's cells, by the separator that finds most rows. A line may hold several entries. */
function entriesIn(whole: string): Entry[] {
  const lines = whole
    .split("\n")
    .flatMap((text, at) => (text.trim() ? { text, line: at + 1 } : []));
  if (lines.length > LINE_LIMIT) {
    throw new Refusal(`This is over ${formatWhole(LINE_LIMIT)} lines. Paste one table.`);
  }
  const likely = lines.map(({ text }) => text).filter((text) => MENTION.test(text));
  const splitters = [...DELIMITED, splitAtSpaces];
  const counts = splitters.map((split) => likely.map(split).filter(isRow).length);
  const split = splitters[counts.indexOf(Math.max(...counts))]!;

  return lines.flatMap((line) => {
    const cells = split(line.text);
    const filled = cells.filter(Boolean);
    const width = SIDE_BY_SIDE.exec(shapeOf(filled))?.[1]?.length;
    if (!width) return { ...line, cells };
    return Array.from({ length: filled.length / width }, (_, part) => ({
      ...line,
      cells: filled.slice(part * width, (part + 1) * width),
    }));
  });
}

const noaaSchema = z.object({
  units: z.string().default(""),
  HarmonicConstituents: z.array(
    z.object({ name: z.string(), amplitude: z.number().min(0), phase_GMT: z.number() }),
  ),
});

/** NOAA's harcon.json as the text of a table. */
function noaaTable(text: string): string {
  try {
    const json = JSON.parse(text.slice(text.indexOf("{"), text.lastIndexOf("}") + 1));
    const { units, HarmonicConstituents } = noaaSchema.parse(json);
    const rows = HarmonicConstituents.map((row) => [row.name, row.amplitude, row.phase_GMT].join());
    return [`name,amplitude ${units},phase GMT`, ...rows, ""].join("\n");
  } catch (cause) {
    throw new Refusal("This JSON is cut off or damaged, or isn't NOAA's. Paste a table instead.", {
      cause,
    });
  }
}
