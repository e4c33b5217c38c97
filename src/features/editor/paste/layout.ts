import { filledLength, isNumber, isWhole, nameIn, type Line } from "./cells";
import { holdsSpeeds } from "./columnChecks";
import { headingsIn, quantityOf } from "./headings";
import { offsetIn } from "./statedFacts";
import { TableFault } from "./TableFault";

/** A table's headings, and the columns that are read. */
export type Layout = { headings: string[]; name: number; amplitude: number; phase: number };

/** What is read without a header: a plain list or XTide's, NOAA's rows, and anyTide's. */
const USUAL_HEADINGS = [
  ["name", "amplitude", "phase"],
  ["name", "amplitude", "phase", "speed"],
  ["index", "name", "amplitude", "phase"],
  ["index", "name", "amplitude", "phase", "speed"],
  ["amplitude", "phase", "index", "name"],
].flatMap((headings) => [headings, [...headings, "description"]]);

export function layoutFromHeader(header: Line, firstRow: Line): Layout {
  const headings = headingsIn(header.text) ?? [];
  const isCommentedOut = headings[0] === "#" && headings.length > firstRow.cells.length;
  if (isCommentedOut && !isNumber(firstRow.cells[0])) headings.shift();

  const columnOf = (quantity: "amplitude" | "phase") => {
    const named = headings.filter((heading) => quantityOf(heading) === quantity);
    const greenwich = named.filter((heading) => offsetIn(heading) === 0);
    const [heading, rival] = greenwich.length === 1 ? greenwich : named;
    if (!heading) throw new TableFault(header.number, `no column is headed "${quantity}".`);
    if (rival) throw new TableFault(header.number, `two columns hold ${quantity}s. Keep one.`);
    return headings.indexOf(heading);
  };

  const name = firstRow.cells.findIndex(nameIn);
  if (quantityOf(headings[name])) {
    throw new TableFault(firstRow.number, "the columns don't line up with the header.");
  }
  return { headings, name, amplitude: columnOf("amplitude"), phase: columnOf("phase") };
}

export function layoutFromRow(firstRow: Line): Layout | undefined {
  const { cells } = firstRow;
  const suits = (heading: string, column: number) => {
    if (heading === "name") return nameIn(cells[column]) !== undefined;
    if (heading === "index") return isWhole(cells[column]);
    if (heading === "speed") return holdsSpeeds([firstRow], column);
    return isNumber(cells[column]) === (heading === "amplitude" || heading === "phase");
  };

  const margin = cells.slice(0, cells.findIndex(Boolean));
  const headings = USUAL_HEADINGS.map((usual) => [...margin, ...usual]).find(
    (usual) => usual.length === filledLength(cells) && usual.every(suits),
  );
  return (
    headings && {
      headings,
      name: headings.indexOf("name"),
      amplitude: headings.indexOf("amplitude"),
      phase: headings.indexOf("phase"),
    }
  );
}
