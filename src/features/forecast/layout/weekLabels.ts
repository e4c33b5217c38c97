import type { TideFormat } from "@/core/tides/tideFormat";
import type { Turn } from "@/core/tides/tideSpan";
import { listWindows } from "@/features/level/wantedWindows";
import { spreadApart, type Interval } from "@/ui/chart/layout/geometry";
import { linearScale } from "@/ui/chart/layout/scales";
import type { Tone } from "@/ui/theme";
import type { DayRow } from "../dayRows";
import { widthOf, type Words } from "./figure";

/** Words, and where their middle would be if nothing were in the way. */
type Wish = { words: Words; centre: number; width: number };

export type Line = { words: Words; left: number }[];

export type RowLabels = { highs: Line; lows: Line; under: Line[] };

// Kept clear before each label, and counted in its width.
const INDENT = 4;

type Setting = { room: Interval; turnVariant: Words["variant"]; scale: number; format: TideFormat };

/**
 * Where each of a row's labels goes from left to right, or nothing if they can't all fit.
 * Highs share one line and lows another. Windows and facts take as many lines as they need.
 */
export function placeLabels(row: DayRow, setting: Setting): RowLabels | undefined {
  const { room, turnVariant, scale, format } = setting;
  const xAt = linearScale([row.day.fromMs, row.day.toMs], room);
  const wish = (words: Words, centre = room[0]) => ({
    words,
    centre,
    width: INDENT + widthOf(words, scale),
  });
  const remark = (text: string, tone: Tone, centre?: number) =>
    wish({ text, tone, variant: "caption" }, centre);
  const turnLine = (type: Turn["type"], tone: Tone) =>
    row.turns
      .filter((turn) => turn.type === type)
      .map(({ timeMs, height }) => {
        const [text, tail] = [format.time(timeMs), ` ${format.heightValue(height)}`];
        return wish({ text, tail, tone, variant: turnVariant }, xAt(timeMs));
      });

  const windows = row.windows?.map(({ text, fromMs, toMs }) =>
    remark(text, "level", xAt((fromMs + toMs) / 2)),
  );
  if (windows?.length === 0) windows.push(remark(listWindows([]), "level"));
  const facts = row.facts.map(({ text, caption = text, tone }) => remark(caption, tone));

  const lines = [
    turnLine("high", "text"),
    turnLine("low", "low"),
    ...fillLines(windows ?? [], room),
    ...fillLines(facts, room),
  ];
  if (!lines.every((line) => fits(line, room))) return undefined;
  const [highs = [], lows = [], ...under] = lines.map((line) => spread(line, room));
  return { highs, lows, under };
}

function fits(line: readonly Wish[], [start, end]: Interval): boolean {
  return line.reduce((sum, { width }) => sum + width, 0) <= end - start;
}

function fillLines(labels: readonly Wish[], room: Interval): Wish[][] {
  const lines: Wish[][] = [];
  for (const label of labels) {
    const line = lines.at(-1);
    if (line && fits([...line, label], room)) line.push(label);
    else lines.push([label]);
  }
  return lines;
}

function spread(line: readonly Wish[], room: Interval): Line {
  const lefts = spreadApart(line, room);
  return line.map(({ words }, index) => ({ words, left: lefts[index]! + INDENT }));
}
