import { principalTurns, type TideEvent } from "@/core/tides/engine";
import type { TideFormat } from "@/core/tides/tideFormat";
import { CLEARANCE, curveBand, spreadApart } from "./geometry";
import { EDGE_MARGIN, LINE_SPACING, measureLines, SMALLEST_FONT, type Label } from "./label";
import type { Plot } from "./scales";

type Frame = Pick<Plot, "top" | "bottom" | "fontSize">;

const LARGER_THAN_AXES = 15 / 13;
const ROOMY_PLOT_EMS = 15;

/** Larger than the axes' labels, unless that would squash the curve. */
function turnFontSize({ top, bottom, fontSize }: Frame): number {
  return bottom - top < ROOMY_PLOT_EMS * fontSize ? fontSize : fontSize * LARGER_THAN_AXES;
}

/** The room that turn labels need above the highest water and below the lowest. */
export function turnLabelRoom(frame: Frame): number {
  return 2 * turnFontSize(frame) * LINE_SPACING + CLEARANCE.dot + 1;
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
    ifFitting(rowsOf(turns, turnFontSize(plot))) ??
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
    const [above, below] = curveBand(plot.points, [left, left + size.width], CLEARANCE.dot);
    return turn.type === "high"
      ? { ...size, kind: "turn", ground: "sky", left, top: above - size.height }
      : { ...size, kind: "turn", ground: "sea", left, top: below };
  });
}
