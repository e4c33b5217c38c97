import { principalTurns, type TideEvent } from "@/core/tides/engine";
import type { TideFormat } from "@/core/tides/tideFormat";
import { curveBand } from "./geometry";
import { EDGE_MARGIN, LINE_SPACING, measureLines, SMALLEST_FONT, type Label } from "./label";
import type { Plot } from "./scales";

const LARGER_THAN_AXES = 1.1;

/** The room that turn labels need above the highest water and below the lowest. */
export function turnLabelRoom(axisFontSize: number): number {
  return 2 * axisFontSize * LARGER_THAN_AXES * LINE_SPACING + 11;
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

  // The hour axis below tells morning from afternoon.
  const withoutPeriod = (timeMs: number) => format.timeParts(timeMs).digits;
  const rows =
    ifFitting(rowsOf(turns, plot.fontSize * LARGER_THAN_AXES)) ??
    ifFitting(rowsOf(turns, SMALLEST_FONT)) ??
    ifFitting(rowsOf(turns, SMALLEST_FONT, withoutPeriod)) ??
    rowsOf(principalTurns(turns), SMALLEST_FONT);
  return rows.flatMap((row) => placeRow(row, plot));
}

type Measured = ReturnType<typeof measureLines> & { turn: TideEvent };

function placeRow(row: Measured[], plot: Plot): Label[] {
  // Push each label clear of the one before, then pull them back from the right edge.
  let freeFrom = plot.left + EDGE_MARGIN;
  const spread = row.map((label) => {
    const left = Math.max(plot.xAt(label.turn.timeMs) - label.width / 2, freeFrom);
    freeFrom = left + label.width;
    return { ...label, left };
  });
  let freeUntil = plot.width - EDGE_MARGIN;
  for (const label of [...spread].reverse()) {
    label.left = Math.floor(Math.min(label.left, freeUntil - label.width));
    freeUntil = label.left;
  }

  return spread.map(({ turn, ...label }) => {
    const [above, below] = curveBand(plot.points, [label.left, label.left + label.width]);
    return { ...label, kind: "turn", top: turn.type === "high" ? above - label.height : below };
  });
}
