/** The value with `percent` of the list below it; 100 gives the largest. */
export function percentile(values: readonly number[], percent: number): number {
  const sorted = [...values].sort((first, second) => first - second);
  const rank = Math.floor((sorted.length * percent) / 100);
  return sorted[Math.min(rank, sorted.length - 1)] ?? NaN;
}
