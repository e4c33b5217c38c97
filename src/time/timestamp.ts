/**
 * Now, in ISO 8601. Given a record's last stamp it is always later than that, so an edit counts
 * as newer in a merge even when the phone's clock has been set back.
 */
export function timestamp(after?: string): string {
  const earliestMs = after === undefined ? -Infinity : Date.parse(after) + 1;
  return new Date(Math.max(Date.now(), earliestMs)).toISOString();
}
