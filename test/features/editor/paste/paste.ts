import { Refusal } from "@/core/failures";
import { numberIn } from "@/features/editor/paste/cells";
import { clearColumns, readColumns } from "@/features/editor/paste/columns";
import { readTable } from "@/features/editor/paste/readTable";

/**
 * Pastes a table as a user who, when asked, points to the right numbers in the row shown.
 * Gives `isAsked` alone when that row doesn't show each of them just once.
 */
export function paste(text, truth) {
  try {
    const table = readTable(text);
    const clear = clearColumns(table);
    const columns = clear ?? point(table.sample, truth);
    return { ...table, isAsked: !clear, ...(columns && readColumns(table, columns)) };
  } catch (error) {
    if (error instanceof Refusal) return { message: error.message };
    throw error;
  }
}

function point({ name, cells, nameAt }, truth) {
  const { amplitude, phaseDeg } = truth.find((row) => row.name === name) ?? {};
  const places = [amplitude, phaseDeg].map((value) =>
    cells.flatMap((cell, at) => (numberIn(cell) === value ? at - nameAt : [])),
  );
  if (places.every(({ length }) => length === 1)) {
    return { amplitude: places[0][0], phase: places[1][0] };
  }
}
