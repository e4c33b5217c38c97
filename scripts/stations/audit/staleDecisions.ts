import type { Decisions } from "../decisions";
import type { Gauge } from "../gauges";
import type { LedgerLine } from "../history";

/** A line for each decision that the database has left with nothing to change. */
export function staleDecisions(
  gauges: readonly Gauge[],
  decisions: Decisions,
  ledger: readonly LedgerLine[],
): string[] {
  const { names, corrections, dropped } = decisions;
  // A released station needs its decision even after the database has lost it.
  const known = new Set([
    ...gauges.flatMap(({ id, name }) => [id, name]),
    ...ledger.map(([id]) => id),
  ]);
  const pointedTo = Object.values(corrections).flatMap(
    ({ namedFor, sameAs }) => namedFor ?? sameAs ?? [],
  );
  const unknown = [...[names, corrections, dropped].flatMap(Object.keys), ...pointedTo]
    .filter((key) => !known.has(key))
    .map((key) => `${key}: decided on, but the database offers no such gauge`);

  const mended = gauges.flatMap((gauge) =>
    Object.entries(corrections[gauge.id] ?? {})
      .filter(([field, value]) => gauge[field as keyof Gauge] === value)
      .map(([field]) => `${gauge.id}, ${field}: corrected, but the database now agrees`),
  );
  return [...unknown, ...mended];
}
