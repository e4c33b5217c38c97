import { NAME_LIMIT } from "@/features/ports/portRules";
import type { Candidate } from "../candidates";
import type { Decisions } from "../decisions";
import { labelOf } from "../naming/namesakes";
import { checkId, createTownCheck, type Town } from "./nameChecks";
import { checkLowWater, checkTide } from "./tideChecks";

type Finding = { station: Candidate; check: string; detail: string };

/** A line for each finding that isn't accepted, and for each acceptance that has no finding. */
export function audit(
  stations: readonly Candidate[],
  towns: readonly Town[],
  accepted: Decisions["accepted"],
): string[] {
  const findings = findingsOf(stations, towns);
  const unsettled = findings
    .filter(({ station, check }) => !accepted[station.stationId]?.[check])
    .map(
      ({ station, check, detail }) => `${station.stationId} (${station.name}), ${check}: ${detail}`,
    );

  const found = new Set(findings.map(({ station, check }) => `${station.stationId}, ${check}`));
  const stale = Object.entries(accepted)
    .flatMap(([stationId, reasons]) =>
      Object.keys(reasons).map((check) => `${stationId}, ${check}`),
    )
    .filter((acceptance) => !found.has(acceptance))
    .map((acceptance) => `${acceptance}: accepted, but no longer found`);
  return [...unsettled, ...stale];
}

function findingsOf(stations: readonly Candidate[], towns: readonly Town[]): Finding[] {
  const checkTown = createTownCheck(towns, stations);
  const idsByLabel = new Map(stations.map((station) => [labelOf(station), station.stationId]));

  return stations.flatMap((station) => {
    const labelOwner = idsByLabel.get(labelOf(station));
    const details = {
      length: station.name.length > NAME_LIMIT && `its name is over ${NAME_LIMIT} characters`,
      namesake: labelOwner !== station.stationId && `${labelOwner} has the same name and region`,
      id: checkId(station),
      town: checkTown(station),
      offshore: station.timeZone === null && "it lies outside every country's waters",
      lowWater: checkLowWater(station),
      ...checkTide(station, stations),
    };
    return Object.entries(details).flatMap(([check, detail]) =>
      detail ? [{ station, check, detail }] : [],
    );
  });
}
