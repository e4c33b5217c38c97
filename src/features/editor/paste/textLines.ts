import { formatWhole } from "@/core/text/numbers";
import { isNumber, isRow, mentionsConstituent, type Line } from "./cells";
import { TableFault } from "./TableFault";

type Splitter = (text: string) => string[];

const LINE_LIMIT = 2000;

// The comma comes last, as it may be a decimal mark beside any of the others.
export const DELIMITED: Splitter[] = ["\t", ";", "|", ","].map(splitterFor);

/** The lines that aren't blank, split by the separator that gives the most constituent rows. */
export function textLines(text: string): Line[] {
  const lines = text
    .split("\n")
    .map((lineText, index) => ({ number: index + 1, text: lineText }))
    .filter((line) => line.text.trim() !== "");
  if (lines.length > LINE_LIMIT) {
    throw new TableFault(null, `This is over ${formatWhole(LINE_LIMIT)} lines. Paste one table.`);
  }

  const likelyRows = lines.map((line) => line.text).filter(mentionsConstituent);
  const splitters = [...DELIMITED, splitAtSpaces];
  const rowCounts = splitters.map((split) => likelyRows.map(split).filter(isRow).length);
  const split = splitters[rowCounts.indexOf(Math.max(...rowCounts))]!;
  return lines.map((line) => ({ ...line, cells: split(line.text) }));
}

function splitterFor(delimiter: string): Splitter {
  const quoted = ` *"((?:[^"]|"")*)" *(?=[${delimiter}]|$)`;
  const cell = new RegExp(`[${delimiter}](?:${quoted}|([^${delimiter}]*))`, "g");
  return (text) =>
    Array.from((delimiter + text).matchAll(cell), (match) => (match[1] ?? match[2]!).trim());
}

/** The words after the last number are one cell: a description. */
function splitAtSpaces(text: string): string[] {
  const words = text.replaceAll('"', "").trim().split(/\s+/);
  const description = words.splice(words.findLastIndex(isNumber) + 1).join(" ");
  return description ? [...words, description] : words;
}
