import { Refusal } from "@/core/failures";
import type { CatalogueStation, Retirement } from "@/features/stations/station";
import { audit } from "./audit";
import type { Town } from "./audit/nameChecks";
import { staleDecisions } from "./audit/staleDecisions";
import { correctGauge, namingOf, toCandidate, type Candidate } from "./candidates";
import type { Decisions } from "./decisions";
import { offeredGauges, type Gauge } from "./gauges";
import { listEachHarbourOnce } from "./harbours";
import { traceHistory, type LedgerLine } from "./history";
import { usefulAliases } from "./naming/names";
import { tellApart } from "./naming/namesakes";
import { onOneClock } from "./offsetClocks";
import type { StationTide } from "./tide/computeTide";

type Sources = {
  gauges: readonly Gauge[];
  towns: readonly Town[];
  decisions: Decisions;
  ledger: readonly LedgerLine[];
  /** Refuses a gauge whose tide can't be shipped. */
  tideOf: (gauge: Gauge) => StationTide;
};

/** The stations and their history. They are fit to ship only if there are no `problems`. */
export function buildCatalogue({ gauges, towns, decisions, ledger, tideOf }: Sources) {
  const offered = offeredGauges(gauges);
  const gaugesById = new Map(gauges.map((gauge) => [gauge.id, gauge]));
  const leftOut = new Map<string, Retirement>();
  const withdraw = (id: string, reason: string) => leftOut.set(id, { kind: "withdrawn", reason });
  const merge = (id: string, stationId: string) => leftOut.set(id, { kind: "merged", stationId });
  for (const [id, reason] of Object.entries(decisions.dropped)) withdraw(id, reason);
  for (const [id, { sameAs }] of Object.entries(decisions.corrections)) {
    if (sameAs) merge(id, sameAs);
  }

  const candidates = offered
    .filter(({ id }) => !leftOut.has(id))
    .map((gauge) => correctGauge(gauge, decisions))
    .flatMap((gauge) => {
      try {
        const reference = gauge.offsets && gaugesById.get(gauge.offsets.reference);
        const candidate = toCandidate(gauge, tideOf(onOneClock(gauge, reference)), decisions);
        return reference
          ? { ...candidate, referenceName: namingOf(reference, decisions).name }
          : candidate;
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        withdraw(gauge.id, error.message);
        return [];
      }
    });

  const harbours = listEachHarbourOnce(candidates);
  for (const [id, stationId] of harbours.merged) merge(id, stationId);

  const named = tellApart(harbours.stations);
  const stations = named.map(finish).sort(byName);
  const history = traceHistory(ledger, { stations, leftOut }, decisions);
  const problems = [
    ...staleDecisions(offered, decisions, ledger),
    ...audit(named, towns, decisions.accepted),
    ...history.problems,
  ];
  return { ...history, stations, leftOut, problems };
}

function finish({ gauge, sites, ...station }: Candidate): CatalogueStation {
  const { name, aliases, region, country } = station;
  return { ...station, aliases: usefulAliases(aliases, `${name} ${region} ${country}`) };
}

function byName(first: CatalogueStation, second: CatalogueStation): number {
  return (
    first.name.localeCompare(second.name, "en") ||
    first.country.localeCompare(second.country, "en") ||
    first.region.localeCompare(second.region, "en")
  );
}
