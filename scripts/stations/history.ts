import isEqual from "fast-deep-equal";
import type { CatalogueStation, FormerFields, Retirement } from "@/features/stations/station";
import type { Decisions } from "./decisions";

/** A station as some release had it. Saved ports outlive releases, so no line is ever removed. */
export type LedgerLine = [
  stationId: string,
  name: string,
  lat: number,
  lon: number,
  timeZone: string | null,
];

type Catalogue = {
  stations: CatalogueStation[];
  /** What became of each gauge that was offered and is not listed. */
  leftOut: Map<string, Retirement>;
};

/** What has changed for each id in the ledger, and a problem for each that can't be accounted for. */
export function traceHistory(
  ledger: readonly LedgerLine[],
  { stations, leftOut }: Catalogue,
  { corrections }: Decisions,
) {
  const stationsById = new Map(stations.map((station) => [station.stationId, station]));
  const retired = new Map<string, Retirement>();
  const former = new Map<string, FormerFields[]>();
  const problems: string[] = [];

  for (const line of ledger) {
    const [stationId, name] = line;
    const retirement = leftOut.get(stationId);
    if (retirement) retired.set(stationId, retirement);
    if (retirement?.kind === "withdrawn") continue;

    const station = stationsById.get(retirement?.stationId ?? stationId);
    if (!station) {
      problems.push(`${stationId} (${name}): released, but now neither listed, merged nor dropped`);
      continue;
    }

    const fields = changedFields(line, station);
    const namedFor = corrections[stationId]?.namedFor;
    if (namedFor && stationsById.get(namedFor)?.name === name) fields.namedFor = namedFor;
    if (!isEqual(fields, {})) former.set(stationId, [...(former.get(stationId) ?? []), fields]);
  }
  return { retired, former, problems };
}

/** The ledger with today's stations added, a line to each, in order. */
export function writeLedger(ledger: readonly LedgerLine[], stations: readonly CatalogueStation[]) {
  const today = stations.map(({ stationId, name, lat, lon, timeZone }): LedgerLine => [
    stationId,
    name,
    lat,
    lon,
    timeZone,
  ]);
  const lines = new Set([...ledger, ...today].map((line) => JSON.stringify(line)));
  return `[\n${[...lines].sort().join(",\n")}\n]\n`;
}

function changedFields(
  [, name, lat, lon, timeZone]: LedgerLine,
  now: CatalogueStation,
): FormerFields {
  return {
    ...(name !== now.name && { name }),
    ...((lat !== now.lat || lon !== now.lon) && { lat, lon }),
    ...(timeZone !== now.timeZone && { timeZone }),
  };
}
