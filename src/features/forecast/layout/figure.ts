import type { MoonState } from "@/core/sky/moon";
import type { PlainDate } from "@/core/time/plainDate";
import type { Box, Point } from "@/ui/chart/layout/geometry";
import { measureLines, SIDE_PADDING } from "@/ui/chart/layout/label";
import { TYPE, type Tone, type Variant } from "@/ui/theme";

export type Space = {
  width: number;
  /** The rows share this between them, and take more only when they would be too low to read. */
  height: number;
  textScale: number;
};

/** A week or a month, laid out: shapes and words to draw, and the days that can be tapped. */
export type Figure<PathName extends string = string> = {
  width: number;
  height: number;
  /** The size of its text, where 1 is the default. */
  scale: number;
  paths: Record<PathName, string>;
  moons: (Point & { moon: MoonState })[];
  captions: Caption[];
  days: { date: PlainDate; box: Box; spoken: string }[];
};

export type Words = {
  text: string;
  /** Follows the text, in a lighter weight. */
  tail?: string;
  variant: Variant;
  tone: Tone;
};

export type Caption = { words: Words; left: number; top: number };

export function widthOf({ text, tail = "", variant }: Words, scale: number): number {
  return measureLines([text + tail], TYPE[variant].size * scale).width;
}

/** Words that start at x, with their middle at y. */
export function captionAt(words: Words, { x, y }: Point, scale: number): Caption {
  return {
    words,
    left: Math.round(x),
    top: Math.round(y - (TYPE[words.variant].leading * scale) / 2),
  };
}

export function captionAround(words: Words, { x, y }: Point, scale: number): Caption {
  return captionAt(words, { x: x - widthOf(words, scale) / 2 + SIDE_PADDING, y }, scale);
}

// Shapes are path data, so that all those of one colour are drawn by one node.

export function rectangle({ left, top, width, height }: Box): string {
  return `M${left.toFixed(1)} ${top}h${width.toFixed(1)}v${height}H${left.toFixed(1)}Z`;
}

/** Joins the rows' paths, name by name. */
export function mergePaths<Name extends string>(rows: readonly Record<Name, string>[]) {
  const merged = { ...rows[0]! };
  for (const name in merged) merged[name as Name] = rows.map((row) => row[name]).join("");
  return merged;
}
