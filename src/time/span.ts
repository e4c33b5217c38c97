/** The instants from `fromMs` up to, but not including, `toMs`. */
export type Span = { fromMs: number; toMs: number };

export function isWithin({ fromMs, toMs }: Span, timeMs: number): boolean {
  return timeMs >= fromMs && timeMs < toMs;
}

export function overlaps(first: Span, second: Span): boolean {
  return first.fromMs < second.toMs && second.fromMs < first.toMs;
}
