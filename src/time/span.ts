/** The instants from `fromMs` up to, but not including, `toMs`. */
export type Span = { fromMs: number; toMs: number };

export function isWithin({ fromMs, toMs }: Span, timeMs: number): boolean {
  return timeMs >= fromMs && timeMs < toMs;
}
