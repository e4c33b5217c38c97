import { mostExtreme } from "@/core/tides/engine";
import type { TideFormat } from "@/core/tides/tideFormat";
import type { TideSpan, Turn, WaterLevel } from "@/core/tides/tideSpan";
import { MINUTE_MS } from "@/core/time/span";
import { boxAround } from "./geometry";
import { gutterFor, heightScales, placeHeightScale } from "./heightAxis";
import { labelScale, LINE_SPACING, SMALLEST_FONT } from "./label";
import { levelOver, placeCrossingLabels, placeLevelTag, traceLevel } from "./levelMarks";
import { ellipse, horizontalRule, polyline } from "./paths";
import { heightDomain, linearScale, traceCurve, type Plot } from "./scales";
import { plainSky, skyOfDay } from "./sky";
import { AXIS_PADDING, dayAxis, hourAxis } from "./timeAxis";
import { placeTurnLabels, turnLabelRoom } from "./turnLabels";

const EXTENTS = {
  day: {
    axis: hourAxis,
    axisLines: 1,
    sky: skyOfDay,
    segments: 144,
    strokeWidth: 3,
    readingStepMs: 5 * MINUTE_MS,
    isCrowded: false,
  },
  // A week's curve leaves no gaps, so the heights get a gutter and only two turns a label.
  week: {
    axis: dayAxis,
    axisLines: 2,
    sky: plainSky,
    segments: 504,
    strokeWidth: 1.5,
    readingStepMs: 30 * MINUTE_MS,
    isCrowded: true,
  },
};

/** Kept free at the top, for a marker's pill. */
export const PILL_LANE = 34;

const DOT_RADIUS = 5;

export type ChartSubject = {
  tides: TideSpan;
  extent: keyof typeof EXTENTS;
  format: TideFormat;
  level: WaterLevel | null;
  /** The one low that a week rings and labels. */
  marked?: Turn;
};

export type ChartLayout = ReturnType<typeof layoutChart>;

/** Where everything on a chart goes. No text touches the curve, other text or an edge. */
export function layoutChart(
  subject: ChartSubject,
  width: number,
  height: number,
  textScale: number,
) {
  const { tides, format, marked } = subject;
  const extent = EXTENTS[subject.extent];
  const fontSize = SMALLEST_FONT * labelScale(textScale);
  const top = PILL_LANE;
  const bottom = height - extent.axisLines * fontSize * LINE_SPACING - 2 * AXIS_PADDING;

  const level = subject.level && levelOver(tides, subject.level, format, fontSize);
  const room = turnLabelRoom({ top, bottom, fontSize });
  const shown = [tides.lowest, tides.highest, ...(level?.isInView ? [level.height] : [])];
  const yAt = linearScale(heightDomain(shown), [bottom - room, top + room]);
  const scales = heightScales({ top, bottom, fontSize, yAt }, format.unit);
  const turns = extent.isCrowded
    ? [mostExtreme(tides.turns, "high"), marked].filter((turn) => turn !== undefined)
    : tides.turns;

  function arrangeFrom(left: number) {
    const xAt = linearScale([tides.fromMs, tides.toMs], [left, width]);
    const points = traceCurve(tides, { xAt, yAt }, extent.segments);
    const plot: Plot = { width, left, top, bottom, fontSize, xAt, yAt, points };

    const dots = turns.map(({ type, timeMs, height }) => ({
      type,
      x: xAt(timeMs),
      y: yAt(height),
    }));
    const turnLabels = placeTurnLabels(turns, plot, format);
    const dotBoxes = dots.map((dot) => boxAround(dot, DOT_RADIUS));
    const scale = placeHeightScale(scales, plot, [...turnLabels, ...dotBoxes]);
    return { plot, dots, scale, labels: [...turnLabels, ...(scale?.labels ?? [])] };
  }

  // The curve runs edge to edge, unless that leaves the heights no room.
  const edgeToEdge = extent.isCrowded ? undefined : arrangeFrom(0);
  const { plot, dots, scale, labels } = edgeToEdge?.scale?.gaugesWater
    ? edgeToEdge
    : arrangeFrom(gutterFor([...scales[0]!.ticks, ...(level?.isInView ? [level.tag] : [])]));
  const { left, points } = plot;

  // The level's labels take what room is left. Its screens also say it in words.
  if (level && !extent.isCrowded) labels.push(...placeCrossingLabels(level, plot, format, labels));
  const tag = level && placeLevelTag(level, plot, labels);
  if (tag) labels.push(tag);

  const axis = extent.axis(tides, plot, format);

  const rules = (scale?.ticks ?? []).map(({ y }) => horizontalRule(y, [left, width], labels));
  const dividers = axis.dividers.map((x) => `M${x} ${top}V${height}`);
  const dotsAt = (type: Turn["type"]) =>
    dots.flatMap((dot) => (dot.type === type ? ellipse(dot, DOT_RADIUS) : [])).join("");
  const curvePath = polyline(points);
  return {
    ...plot,
    height,
    turns,
    labels: [...axis.labels, ...labels],
    sky: extent.sky(tides),
    surfaceY: yAt(tides.highest),
    curvePath,
    // Made here, so that a drag copies them to the UI thread only once.
    ys: points.map(({ y }) => y),
    waterPath: `${curvePath}V${height}H${left}Z`,
    gridPath: [...rules, ...dividers].join(""),
    highsPath: dotsAt("high"),
    lowsPath: dotsAt("low"),
    levelLine: level?.isInView ? traceLevel(level, plot, labels) : undefined,
    timeAt: linearScale([left, width], [tides.fromMs, tides.toMs]),
    readingStepMs: extent.readingStepMs,
    strokeWidth: extent.strokeWidth,
  };
}
