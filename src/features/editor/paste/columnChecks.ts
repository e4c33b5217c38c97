import { ASTRONOMY } from "@/core/tides/engine";
import { isWhole, nameIn, numberIn, type Line } from "./cells";

/** No real amplitude is larger, in metres or in feet. */
const LARGEST_AMPLITUDE = 20;

/** Degrees an hour, cycles an hour, cycles a day, and the period in hours. */
const SPEED_FORMS: ((degPerHour: number) => number)[] = [
  (speed) => speed,
  (speed) => speed / 360,
  (speed) => speed / 15,
  (speed) => 360 / speed,
];

export function holdsSpeeds(rows: readonly Line[], column: number): boolean {
  // One value may lie near a speed by chance, so it must agree more closely.
  const tolerance = rows.length > 1 ? 0.01 : 0.001;
  return SPEED_FORMS.some((form) =>
    rows.every(({ cells }) => {
      const name = cells.map(nameIn).find(Boolean);
      const value = numberIn(cells[column]);
      if (!name || value === null) return false;
      return Math.abs(value / form(ASTRONOMY[name].speedDegPerHour) - 1) < tolerance;
    }),
  );
}

export function holdsRadians(rows: readonly Line[], column: number): boolean {
  const phases = numbersOf(rows, column);
  return new Set(phases).size >= 4 && phases.every((phase) => Math.abs(phase) <= 2 * Math.PI);
}

/** Whether the values alone show that these are amplitudes and phases, and in this order. */
export function needsNoHeader(rows: readonly Line[], amplitude: number, phase: number): boolean {
  return (
    numbersOf(rows, amplitude).every((value) => value <= LARGEST_AMPLITUDE) &&
    numbersOf(rows, phase).some((value) => Math.abs(value) > LARGEST_AMPLITUDE) &&
    !holdsWholeNumbers(rows, amplitude) &&
    !countsUpwards(rows, phase)
  );
}

/**
 * Whether the last number has fewer decimals than its column, in a table that otherwise keeps to
 * a fixed count. A spreadsheet drops trailing zeros, so there a short number means nothing.
 */
export function endsShort(rows: readonly Line[], columns: readonly number[]): boolean {
  const last = Math.max(...columns);
  if (rows.length < 3 || rows.at(-1)?.cells.length !== last + 1) return false;

  const decimalsIn = (column: number) =>
    rows.map(({ cells }) => /[.,](\d*)/.exec(cells[column]!)?.[1]?.length ?? 0);
  const above = decimalsIn(last).slice(0, -1);
  const isFixed = [above, decimalsIn(Math.min(...columns))].every(
    (counts) => new Set(counts).size === 1,
  );
  return isFixed && decimalsIn(last).at(-1)! < above[0]!;
}

function countsUpwards(rows: readonly Line[], column: number): boolean {
  const values = numbersOf(rows, column);
  const rises = values.slice(1).every((value, index) => value > values[index]!);
  return rows.length >= 3 && rises && holdsWholeNumbers(rows, column);
}

function holdsWholeNumbers(rows: readonly Line[], column: number): boolean {
  return rows.every(({ cells }) => isWhole(cells[column]));
}

function numbersOf(rows: readonly Line[], column: number): number[] {
  return rows.map(({ cells }) => numberIn(cells[column]) ?? NaN);
}
