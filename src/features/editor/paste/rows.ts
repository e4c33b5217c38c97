import { countOf } from "@/core/text/numbers";
import type { Constituent } from "@/core/tides/engine";
import {
  filledLength,
  isNumber,
  isWhole,
  mentionsConstituent,
  nameIn,
  numberIn,
  type Line,
} from "./cells";
import { headingsIn } from "./headings";
import type { Layout } from "./layout";
import { TableFault } from "./TableFault";

/** A constituent as written, in the table's own unit and zone. */
export type PastedRow = Constituent & { line: number };

const REQUIRED_COLUMNS = 3;
const COMMENT = /^\s*#(?!\d)/;

/** Constituents are named like 2N2 and RHO1, save for a few without a digit. */
const OTHER_NAME = /^(?![az]0$)(\d?\(?\p{L}\S{0,9}\d|(ss?a|sta|m[fqst]*[fm]|msm|rho)\b)/iu;

/** What scanning and typing make of a name: none, "01", "Kl", "M_2" or a Cyrillic look-alike. */
const SPOILT_NAME = /^(01|[0kopq][li]|[kmnopqs]s?([ _.-]\d)?|[\u0400-\u04ff]s?\d)?$/i;

/** Reads the ten constituents and counts the rest. No line that names one is passed over. */
export function readRows(lines: readonly Line[], layout: Layout) {
  const rows: PastedRow[] = [];
  let skipped = 0;

  for (const line of lines.filter(({ text }) => !COMMENT.test(text))) {
    const nameCell = line.cells[layout.name] ?? "";
    const name = nameIn(nameCell);
    if (name && rows.some((row) => row.name === name)) {
      throw new TableFault(line.number, `${name} is listed twice. Paste one station at a time.`);
    }
    if (SPOILT_NAME.test(nameCell) && holdsValues(line, layout)) {
      throw new TableFault(line.number, "the constituent's name is missing or misspelt.");
    }
    if (name) rows.push({ name, ...readValues(line, layout), line: line.number });
    else if (isOtherConstituent(nameCell, line)) skipped += 1;
    else checkAside(line, layout);
  }
  return { rows, skipped };
}

function holdsValues({ cells }: Line, { amplitude, phase }: Layout): boolean {
  return isNumber(cells[amplitude]) && isNumber(cells[phase]);
}

function isOtherConstituent(nameCell: string, { cells }: Line): boolean {
  // M2(KS)2 is a constituent of its own, but "M2 (lunar)" and "M2?" are not.
  const [stem] = nameCell.split(/[^\w(]|\((?!\w+\)\d)/);
  return OTHER_NAME.test(nameCell) && !nameIn(stem) && !cells.some(nameIn);
}

function readValues(line: Line, layout: Layout) {
  checkWidth(line, layout);
  const amplitude = numberIn(line.cells[layout.amplitude]);
  const phaseDeg = numberIn(line.cells[layout.phase]);
  if (amplitude === null || amplitude < 0) {
    throw new TableFault(line.number, "the amplitude must be a number, 0 or more.");
  }
  if (phaseDeg === null || Math.abs(phaseDeg) > 360) {
    throw new TableFault(line.number, "the phase must be a number from −360 to 360.");
  }
  return { amplitude, phaseDeg };
}

function checkWidth({ number, cells }: Line, { headings, amplitude }: Layout) {
  const width = filledLength(headings);
  const count = `there are ${countOf(width, "column")}, but this row has ${cells.length}.`;
  if (cells.length < width) throw new TableFault(number, `${count} Is part of it missing?`);

  // Where "0,171" was split in two, an empty last cell would hide the overflow.
  const maybeSplit = isWhole(cells[amplitude]) && isWhole(cells[amplitude + 1]);
  const overflows = maybeSplit && width > REQUIRED_COLUMNS && cells.length > headings.length;
  if (overflows || filledLength(cells) > width) {
    const advice = maybeSplit ? " Between commas, write decimals with a point." : "";
    throw new TableFault(number, count + advice);
  }
}

/** Lets titles, rules and footnotes pass, but nothing that may belong to the table. */
function checkAside({ number, text }: Line, layout: Layout) {
  if (mentionsConstituent(text)) {
    throw new TableFault(number, "this names a constituent, but isn't laid out like the rest.");
  }
  const headings = headingsIn(text);
  if (headings && headings.join() !== layout.headings.join()) {
    throw new TableFault(number, "another table starts here. Paste one at a time.");
  }
}
