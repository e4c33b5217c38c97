import { formatWhole } from "@/core/text/numbers";
import { isEstimated } from "@/features/ports/port";
import { findStation, listStations } from "@/features/stations/catalogue";
import {
  hasAlmostNoTide,
  hasRoughTimes,
  METHODS,
  type CatalogueStation,
} from "@/features/stations/station";
import { groupsOf } from "../support/groupsOf";
import { formatError, formatSpread, isWithinTarget, medianError } from "./errors";
import { printTable, printTarget } from "./report";

const SUBORDINATE_TARGET = { minutes: 8, centimetres: 7 };

/** Sums up the error that each shipped station states against its own full analysis. */
export function reportCatalogue() {
  const stations = listStations().map(({ stationId }) => findStation(stationId)!);
  const byMethod = groupsOf(stations, ({ quality }) => quality.method);

  printTable("Every station against its full analysis: the median / 95th percentile station", [
    ...METHODS.map((method) => summaryRow(method, byMethod.get(method)!)),
    summaryRow("all", stations),
  ]);
  printTarget(
    `Subordinate stations within ${formatError(SUBORDINATE_TARGET)} of NOAA's method`,
    isWithinTarget(medianError(errorsOf(byMethod.get("subordinate")!)), SUBORDINATE_TARGET),
  );

  const byDatum = groupsOf(stations, ({ datum }) => (isEstimated(datum) ? "estimated" : datum));
  printTable(
    "Datums",
    [...byDatum].map(([Datum, own]) => ({ Datum, Stations: formatWhole(own.length) })),
  );
}

function summaryRow(constants: string, stations: readonly CatalogueStation[]) {
  const { minutes, centimetres } = errorsOf(stations);
  const qualities = stations.map(({ quality }) => quality);
  return {
    Constants: constants,
    Stations: formatWhole(stations.length),
    "Time, min": formatSpread(minutes),
    "Height, cm": formatSpread(centimetres),
    "Rough times": qualities.filter(hasRoughTimes).length,
    "Almost no tide": qualities.filter(hasAlmostNoTide).length,
  };
}

function errorsOf(stations: readonly CatalogueStation[]) {
  return {
    minutes: stations.map(({ quality }) => quality.error.minutes),
    centimetres: stations.map(({ quality }) => quality.error.metres * 100),
  };
}
