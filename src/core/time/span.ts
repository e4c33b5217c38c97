export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The instants from `fromMs` up to, but not including, `toMs`. */
export type Span = { fromMs: number; toMs: number };

export function isWithin({ fromMs, toMs }: Span, timeMs: number): boolean {
  return timeMs >= fromMs && timeMs < toMs;
}

/** The stretches that reach into a span, each cut to it. */
export function clipTo<Stretch extends Span>(span: Span, stretches: readonly Stretch[]): Stretch[] {
  return stretches
    .filter(({ fromMs, toMs }) => fromMs < span.toMs && toMs > span.fromMs)
    .map((stretch) => ({
      ...stretch,
      fromMs: Math.max(stretch.fromMs, span.fromMs),
      toMs: Math.min(stretch.toMs, span.toMs),
    }));
}
