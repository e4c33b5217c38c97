import type { Decisions } from "../decisions";
import type { Gauge } from "../gauges";
import type { LedgerLine } from "../history";
import { placeOf } from "../places";

/** A line for each decision that no longer fits the database. */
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

  const ambiguous = Object.keys(names)
    .filter(
      (name) =>
        new Set(
          gauges.filter((gauge) => gauge.name === name).map((gauge) => placeOf(gauge).country),
        ).size > 1,
    )
    .map((name) => `${name}: renamed, but gauges in two countries have this name`);
  return [...unknown, ...mended, ...ambiguous];
}
