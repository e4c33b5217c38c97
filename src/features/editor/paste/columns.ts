import isEqual from "fast-deep-equal";
import { Refusal } from "@/core/failures";
import { ASTRONOMY, type Constituent } from "@/core/tides/engine";
import { isNumber, numberIn, shapeOf, unitIn } from "./cells";
import { headerWords, headingsOver, quantityOf, statedAnswers } from "./headings";
import { refusalAt, type Row, type Table } from "./readTable";

/** Counted from the name: 1 is the cell after it, and −1 the one before. */
export type Columns = { amplitude: number; phase: number };

/** No real amplitude is larger, in metres or in feet. */
const LARGEST_AMPLITUDE = 20;

const cellAt = (row: Row, column: number) => row.cells[row.nameAt + column] ?? "";

/** The columns, where headings name them or every row is plainly "M2 0.58 208.2". */
export function clearColumns({ rows, sample }: Table): Columns | undefined {
  if (sample.header) return headedColumns(sample);

  const isLarge = (column: number) => (row: Row) =>
    Math.abs(numberIn(cellAt(row, column))!) > LARGEST_AMPLITUDE;
  const isPlain = rows.every((row) => shapeOf(row.cells).replaceAll("w", " ").trim() === "cnn");
  const isInOrder = isPlain && !rows.some(isLarge(1)) && rows.some(isLarge(2));
  return isInOrder ? { amplitude: 1, phase: 2 } : undefined;
}

function headedColumns(row: Row): Columns | undefined {
  const quantities = headingsOver(row).map(quantityOf);
  const [amplitude, phase] = (["amplitude", "phase"] as const).map((quantity) => {
    const at = quantities.indexOf(quantity);
    return at >= 0 && at === quantities.lastIndexOf(quantity) ? at - row.nameAt : undefined;
  });
  return amplitude && phase ? { amplitude, phase } : undefined;
}

/** The constituents in the table's own unit and zone, what it says of those, and any doubts. */
export function readColumns(table: Table, { amplitude, phase }: Partial<Columns>) {
  if (!amplitude || !phase || amplitude === phase) {
    throw new Refusal("Point to one number for the amplitude, and another for the phase.");
  }
  const { text, rows, sample } = table;
  const constituents = rows.map((row) => readRow(row, sample, { amplitude, phase }));
  const stated = statedAnswers(text, labelOf(sample, amplitude), labelOf(sample, phase));
  const doubts = doubtsAbout(table, constituents, Math.max(amplitude, phase));
  return { constituents, stated, doubts };
}

const labelOf = (row: Row, column: number) =>
  `${headingsOver(row)[row.nameAt + column] ?? ""} ${unitIn(cellAt(row, column))}`;

function readRow(row: Row, sample: Row, columns: Columns): Constituent {
  const amplitude = numberIn(cellAt(row, columns.amplitude));
  const phaseDeg = numberIn(cellAt(row, columns.phase));
  if (amplitude === null || amplitude < 0) {
    throw refusalAt(row.line, "the amplitude must be a number, 0 or more.");
  }
  if (phaseDeg === null || Math.abs(phaseDeg) > 360) {
    throw refusalAt(row.line, "the phase must be a number from −360 to 360.");
  }
  if (!Object.values(columns).every((column) => linesUp(row, sample, column))) {
    throw refusalAt(row.line, `its columns or units differ from those of line ${sample.line}.`);
  }
  return { name: row.name, amplitude, phaseDeg };
}

/** Whether a column surely holds the same thing in both rows. */
function linesUp(row: Row, sample: Row, column: number): boolean {
  const side = ({ cells, nameAt }: Row) =>
    column > 0 ? cells.slice(nameAt) : cells.slice(0, nameAt).reverse();
  const agree = (trait: (each: Row) => unknown) => isEqual(trait(row), trait(sample));
  // An empty cell holds its place, so a gap in another column shifts nothing.
  const isGapped =
    [...side(row), ...side(sample)].includes("") && agree((each) => side(each).length);

  return (
    (isGapped || agree((each) => side(each).flatMap((cell, at) => (isNumber(cell) ? at : [])))) &&
    agree((each) => unitIn(cellAt(each, column)).replace("°", "")) &&
    agree((each) => headerWords(each.header))
  );
}

/** A speed in degrees an hour as tables give it: as it is, in cycles an hour or a day, or a period. */
const speedForms = (speed: number) => [speed, speed / 360, speed / 15, 360 / speed];
const decimalsIn = (cell: string) => cell.replace(",", ".").split(".")[1]?.length ?? 0;

/** What is probably a mistake, but only the user can tell. */
function doubtsAbout({ text, rows }: Table, read: Constituent[], lastColumn: number): string[] {
  const holdsSpeeds = (key: "amplitude" | "phaseDeg") =>
    read.every((wave) =>
      speedForms(ASTRONOMY[wave.name].speedDegPerHour).some(
        (form) => Math.abs(wave[key] / form - 1) < 0.01,
      ),
    );
  const phases = new Set(read.map(({ phaseDeg }) => Math.abs(phaseDeg)));
  const [last = "", ...above] = rows.map((row) => cellAt(row, lastColumn)).reverse();
  const isShort = above.length > 1 && above.every((cell) => decimalsIn(cell) > decimalsIn(last));

  const lacksM2 = !read.some(({ name, amplitude }) => name === "M2" && amplitude > 0);
  const hasSpeeds = read.length > 1 && (holdsSpeeds("amplitude") || holdsSpeeds("phaseDeg"));
  const hasRadians = phases.size > 3 && Math.max(...phases) <= 2 * Math.PI;
  return [
    lacksM2 && "The table has no M2, which is the main tide almost everywhere.",
    hasSpeeds && "One of these columns looks like the constituents' speeds.",
    hasRadians && "The phases all look too small to be in degrees.",
    isShort && text.endsWith(last) && "The last number looks cut off.",
  ].filter((doubt) => doubt !== false);
}
