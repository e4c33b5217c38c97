const ESTIMATE_MARK = " (estimated)";

/** Marks a datum that was worked out from a gauge's record and not set by a charting agency. */
export function markEstimated(datum: string): string {
  return datum + ESTIMATE_MARK;
}

export function isEstimated(datum: string | null): boolean {
  return datum?.endsWith(ESTIMATE_MARK) ?? false;
}

/** "above MLLW", or "above datum" for a port whose datum has no name. */
export function aboveDatum(datum: string | null): string {
  return `above ${datum ?? "datum"}`;
}
