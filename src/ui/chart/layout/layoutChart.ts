import { mostExtreme } from "@/core/tides/engine";
import type { TideFormat } from "@/core/tides/tideFormat";
import type { TideSpan, Turn } from "@/core/tides/tideSpan";
import { MINUTE_MS } from "@/core/time/span";
import {
  gutterFor,
  heightTicks,
  placeHeightLabels,
  placeLevelLabel,
  type HeightTick,
} from "./heightAxis";
import { labelScale, LINE_SPACING, SMALLEST_FONT } from "./label";
import { horizontalRule, polyline, verticalRule } from "./paths";
import { heightDomain, linearScale, traceCurve, type Plot } from "./scales";
import { AXIS_PADDING, dayAxis, hourAxis } from "./timeAxis";
import { placeTurnLabels, turnLabelRoom } from "./turnLabels";

const EXTENTS = {
  day: {
    axis: hourAxis,
    axisLines: 1,
    segments: 144,
    strokeWidth: 3,
    readoutStepMs: 5 * MINUTE_MS,
    alwaysHasGutter: false,
    labelled: (turns: Turn[]) => turns,
  },
  // A week's curve leaves no gaps, so the heights get a gutter and only the extremes a label.
  week: {
    axis: dayAxis,
    axisLines: 2,
    segments: 504,
    strokeWidth: 2,
    readoutStepMs: 30 * MINUTE_MS,
    alwaysHasGutter: true,
    labelled: (turns: Turn[]) =>
      (["high", "low"] as const).flatMap((type) => mostExtreme(turns, type) ?? []),
  },
};

/** Above and below the text of the marker's pill, which has a lane to itself. */
export const PILL_PADDING = 4;

export type ChartSubject = {
  tides: TideSpan;
  extent: keyof typeof EXTENTS;
  format: TideFormat;
  /** The user's water level, in metres. */
  level: number | null;
};

export type ChartLayout = ReturnType<typeof layoutChart>;

/** Where everything on a chart goes. No label touches the curve, another label or an edge. */
export function layoutChart(
  subject: ChartSubject,
  width: number,
  height: number,
  textScale: number,
) {
  const { tides, format } = subject;
  const extent = EXTENTS[subject.extent];
  const fontSize = SMALLEST_FONT * labelScale(textScale);
  const top = fontSize * LINE_SPACING + 3 * PILL_PADDING;
  const bottom = height - extent.axisLines * fontSize * LINE_SPACING - 2 * AXIS_PADDING;

  const level = describeLevel(subject);
  const room = turnLabelRoom(fontSize);
  const shown = [tides.lowest, tides.highest, ...(level?.isInView ? [level.height] : [])];
  const yAt = linearScale(heightDomain(shown), [bottom - room, top + room]);
  const ticks = heightTicks({ top, bottom, fontSize, yAt }, format.unit);
  const levelTicks = level ? [{ y: yAt(level.height), text: level.text }] : [];
  const turns = extent.labelled(tides.turns);

  function arrangeFrom(left: number) {
    const xAt = linearScale([tides.fromMs, tides.toMs], [left, width]);
    const points = traceCurve(tides, { xAt, yAt }, extent.segments);
    const plot: Plot = { width, left, top, bottom, fontSize, xAt, yAt, points };

    const turnLabels = placeTurnLabels(turns, plot, format);
    const levelLabels = levelTicks.flatMap((tick) => placeLevelLabel(tick, plot, turnLabels));
    const heightLabels = placeHeightLabels(ticks, plot, [...turnLabels, ...levelLabels]);
    const isReadable = heightLabels.length >= 2 && levelLabels.length === levelTicks.length;
    return { plot, isReadable, plotLabels: [...turnLabels, ...levelLabels, ...heightLabels] };
  }

  // The curve runs edge to edge, unless that leaves the heights no room.
  const edgeToEdge = extent.alwaysHasGutter ? undefined : arrangeFrom(0);
  const { plot, plotLabels } = edgeToEdge?.isReadable
    ? edgeToEdge
    : arrangeFrom(gutterFor([...ticks, ...levelTicks], fontSize));
  const { left, xAt, points } = plot;
  const axis = extent.axis(tides, plot, format);
  const labels = [...axis.labels, ...plotLabels];

  const rule = ({ y }: HeightTick) => horizontalRule(y, [left, width], labels);
  const dividers = axis.dividers.map((x) => verticalRule(x, [0, height], labels));
  const curvePath = polyline(points);
  return {
    ...plot,
    height,
    labels,
    curvePath,
    waterPath: `${curvePath}V${bottom}H${left}Z`,
    gridPath: [...ticks.map(rule), ...dividers].join(""),
    levelPath: level?.isInView ? levelTicks.map(rule).join("") : "",
    nightPath: tides.sun.periods
      .filter(({ light }) => light === "dark")
      .map(({ fromMs, toMs }) => `M${xAt(fromMs)} 0V${bottom}H${xAt(toMs)}V0Z`)
      .join(""),
    dots: turns.map(({ type, timeMs, height }) => ({ type, x: xAt(timeMs), y: yAt(height) })),
    timeAt: linearScale([left, width], [tides.fromMs, tides.toMs]),
    readoutStepMs: extent.readoutStepMs,
    strokeWidth: extent.strokeWidth,
  };
}

// Making room for a far-off level would flatten the curve, so an arrow points to it instead.
function describeLevel({ tides: { lowest, highest }, level, format }: ChartSubject) {
  if (level === null) return undefined;
  const reach = (highest - lowest) / 2;
  const isInView = level >= lowest - reach && level <= highest + reach;
  const arrow = level > highest ? "↑" : "↓";
  // The spaces pad the label's pill, and keep a dash of the line from reading as a minus.
  return { height: level, isInView, text: ` ${isInView ? "" : arrow}${format.height(level)} ` };
}
