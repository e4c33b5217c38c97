import { principalTurns, type TideEvent } from "@/core/tides/engine";
import type { TideFormat } from "@/core/tides/tideFormat";
import { curveBand, spreadApart } from "./geometry";
import { EDGE_MARGIN, LINE_SPACING, measureLines, SMALLEST_FONT, type Label } from "./label";
import type { Plot } from "./scales";

const LARGER_THAN_AXES = 15 / 13;

/** The room that turn labels need above the highest water and below the lowest. */
export function turnLabelRoom(axisFontSize: number): number {
  return 2 * axisFontSize * LARGER_THAN_AXES * LINE_SPACING + 8;
}

/**
 * Highs are labelled above the curve and lows below it, so only labels of one type can meet,
 * and those are moved apart sideways.
 */
export function placeTurnLabels(turns: readonly TideEvent[], plot: Plot, format: TideFormat) {
  const rowsOf = (labelled: readonly TideEvent[], fontSize: number, time = format.time) =>
    (["high", "low"] as const).map((type) =>
      labelled
        .filter((turn) => turn.type === type)
        .map((turn) => ({
          turn,
          ...measureLines([time(turn.timeMs), format.heightValue(turn.height)], fontSize),
        })),
    );
  const fits = (row: Measured[]) =>
    row.reduce((sum, { width }) => sum + width, plot.left + 2 * EDGE_MARGIN) <= plot.width;
  const ifFitting = (rows: Measured[][]) => (rows.every(fits) ? rows : undefined);

  const rows =
    ifFitting(rowsOf(turns, plot.fontSize * LARGER_THAN_AXES)) ??
    ifFitting(rowsOf(turns, SMALLEST_FONT)) ??
    ifFitting(rowsOf(turns, SMALLEST_FONT, format.digits)) ??
    rowsOf(principalTurns(turns), SMALLEST_FONT);
  return rows.flatMap((row) => placeRow(row, plot));
}

type Measured = ReturnType<typeof measureLines> & { turn: TideEvent };

function placeRow(row: Measured[], plot: Plot): Label[] {
  const lefts = spreadApart(
    row.map(({ turn, width }) => ({ centre: plot.xAt(turn.timeMs), width })),
    [plot.left + EDGE_MARGIN, plot.width - EDGE_MARGIN],
  );

  return row.map(({ turn, ...size }, index) => {
    const left = lefts[index]!;
    const [above, below] = curveBand(plot.points, [left, left + size.width]);
    return turn.type === "high"
      ? { ...size, kind: "turn", ground: "sky", left, top: above - size.height }
      : { ...size, kind: "turn", ground: "sea", left, top: below };
  });
}
