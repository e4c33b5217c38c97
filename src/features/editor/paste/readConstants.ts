import { DASHES } from "@/core/text/numbers";
import { CONSTITUENT_NAMES } from "@/core/tides/engine";
import { isRow, mentionsConstituent, type Line } from "./cells";
import { endsShort, holdsRadians, holdsSpeeds, needsNoHeader } from "./columnChecks";
import { headingsIn } from "./headings";
import { isJson, jsonLines } from "./jsonLines";
import { layoutFromHeader, layoutFromRow, type Layout } from "./layout";
import { readRows, type PastedRow } from "./rows";
import { statedFacts, type Stated } from "./statedFacts";
import { TableFault } from "./TableFault";
import { textLines } from "./textLines";

export type PastedTable = {
  rows: PastedRow[];
  /** How many constituents the table has beyond the ten. */
  skipped: number;
  stated: Stated;
};

type ReadResult = { ok: true; table: PastedTable } | { ok: false; message: string };

const LIMIT_KB = 100;

/** Reads a pasted table of constants. Where a column is in doubt, it refuses and never guesses. */
export function readConstants(text: string): ReadResult {
  if (text.length > LIMIT_KB * 1000) {
    return { ok: false, message: `This is over ${LIMIT_KB} KB. Paste one station's table.` };
  }
  try {
    return { ok: true, table: readTable(plainText(text)) };
  } catch (error) {
    if (error instanceof TableFault) return { ok: false, message: error.message };
    throw error;
  }
}

/** Evens out line ends and dashes, and drops invisible marks and t_tide's stars. */
function plainText(text: string): string {
  return text
    .replace(/m²|㎡/g, "sq m") // Or it would become M2.
    .normalize("NFKC")
    .replace(/\r\n?|[\u2028\u2029]/g, "\n")
    .replace(DASHES, "-")
    .replace(/[*\u200b-\u200f\ufeff]/g, "");
}

function readTable(text: string): PastedTable {
  const lines = isJson(text) ? jsonLines(text) : textLines(text);
  const firstRow = lines.find(({ cells }) => isRow(cells));
  if (!firstRow) throw noRowsFault(lines);

  const above = lines.slice(0, lines.indexOf(firstRow));
  const headerIndex = above.findLastIndex((line) => headingsIn(line.text));
  const header = lines[headerIndex];
  const layout = header ? layoutFromHeader(header, firstRow) : layoutFromRow(firstRow);
  if (!layout) throw unclearColumnsFault(firstRow);

  const { rows, skipped } = readRows(lines.slice(headerIndex + 1), layout);
  if (rows.length === 0) throw noRowsFault(lines);

  const rowLines = lines.filter(
    ({ number, cells }) => rows.some(({ line }) => line === number) && isRow(cells),
  );
  if (!header && !needsNoHeader(rowLines, layout.amplitude, layout.phase)) {
    throw unclearColumnsFault(firstRow);
  }
  checkColumns(rowLines, layout);
  checkEnding(text, rowLines, layout);

  const stated = statedFacts(text, {
    line: header?.number ?? null,
    amplitude: layout.headings[layout.amplitude]!,
    phase: layout.headings[layout.phase]!,
  });
  return { rows, skipped, stated };
}

function checkColumns(rows: Line[], { amplitude, phase }: Layout) {
  const { number } = rows[0]!;
  if (holdsSpeeds(rows, amplitude) || holdsSpeeds(rows, phase)) {
    throw new TableFault(number, "speeds stand where the amplitudes or phases should be.");
  }
  if (holdsRadians(rows, phase)) {
    throw new TableFault(number, "the phases are all too small to be in degrees.");
  }
}

function checkEnding(text: string, rows: Line[], { amplitude, phase }: Layout) {
  const last = rows.at(-1)!;
  if (text.endsWith(last.text) && endsShort(rows, [amplitude, phase])) {
    throw new TableFault(
      last.number,
      "the last number looks cut off. If it is whole, start a new line after it.",
    );
  }
}

function noRowsFault(lines: Line[]): TableFault {
  const named = lines.find(({ text }) => mentionsConstituent(text));
  return named
    ? new TableFault(named.number, 'write a name and two plain numbers, as in "M2 0.58 208.2".')
    : new TableFault(null, `None of ${CONSTITUENT_NAMES.join(", ")} is in this text.`);
}

function unclearColumnsFault(firstRow: Line): TableFault {
  return new TableFault(
    firstRow.number,
    "it isn't clear which columns hold the amplitude and the phase. " +
      'Add a line above that names every column, such as "Name Amplitude Phase".',
  );
}
