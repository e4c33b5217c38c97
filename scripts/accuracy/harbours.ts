import { readFileSync } from "node:fs";
import { join } from "node:path";
import { allStations } from "@neaps/tide-database";
import { useStation as neapsPredictor, type Station as NeapsStation } from "@neaps/tide-predictor";
import { z } from "zod";
import { formatDecimal } from "@/core/text/numbers";
import { DAY_MS } from "@/core/time/span";
import { findStation, listStations } from "@/features/stations/catalogue";
import type { CatalogueStation } from "@/features/stations/station";
import { nearby } from "../stations/nearby";
import { appModel, type Model } from "../stations/tide/errors";
import { toTurn } from "../stations/tide/fullAnalysis";
import { groupsOf } from "../support/groupsOf";
import { requirePath } from "./csv";
import { formatError, medianError, medianOver, turnErrors } from "./errors";
import { printTable, printTarget } from "./report";
import { readTurns } from "./tideFiles";

const harbourRule = z.object({
  file: z.string(),
  name: z.string(),
  country: z.string(),
  lat: z.number(),
  lon: z.number(),
  stationId: z.string().nullable(),
  isChartDatum: z.boolean(),
});

type Harbour = z.infer<typeof harbourRule>;
type Result = ReturnType<typeof judge>;

const STATIONS = listStations();
const SAME_HARBOUR_KM = 3;
const GAUGE_ZERO_TARGET = { centimetres: 10, biasCentimetres: 15 };
const SHALLOW_WATER_TARGET = { names: ["Portsmouth", "Cuxhaven"], minutes: 16 };

/** Judges the shipped catalogue, and Neaps' full model on the same gauges, by published tables. */
export function reportHarbours(folder: string) {
  const index = JSON.parse(readFileSync(requirePath(join(folder, "index.json")), "utf8"));
  const harbours = z.array(harbourRule).parse(index);
  const results = harbours.flatMap((harbour) => {
    const station = stationAt(harbour);
    return station ? judge(harbour, station, folder) : [];
  });
  const regions = [...groupsOf(results, ({ harbour }) => harbour.country)];

  printTable(
    "Published tables: median error",
    regions.flatMap(([, own]) => own.map(harbourRow)),
  );
  const unjudged = harbours.filter((harbour) => !results.some((each) => each.harbour === harbour));
  console.log(
    `\nNo station within ${SAME_HARBOUR_KM} km: ${unjudged.map(({ name }) => name).join(", ")}`,
  );

  const onGaugeZero = results.filter(
    ({ harbour, station }) => harbour.isChartDatum && station.datum === "chart datum",
  );
  printTable("Published tables by region: the median table's error", [
    ...regions.map(([region, own]) => regionRow(region, own)),
    regionRow("On a gauge's zero", onGaugeZero),
    regionRow("All", results),
  ]);
  printTargets(results, onGaugeZero);
}

/** The table's own gauge if that is shipped, or else the nearest station in the harbour. */
function stationAt(harbour: Harbour): CatalogueStation | undefined {
  const [nearest] = nearby(harbour, STATIONS, SAME_HARBOUR_KM);
  return findStation(harbour.stationId ?? "") ?? (nearest && findStation(nearest.stationId));
}

function judge(harbour: Harbour, station: CatalogueStation, folder: string) {
  const official = readTurns(join(folder, harbour.file));
  function score(model: Model) {
    const errors = turnErrors(model, official);
    const timesOnly = !harbour.isChartDatum && { centimetres: NaN, biasCentimetres: NaN };
    return { ...errors, ...medianError(errors), ...timesOnly };
  }
  return { harbour, station, app: score(appModel(station)), neaps: score(neapsModel(station)) };
}

/** Every constituent, nodal factors and NOAA's offsets, on the database's own datum. */
function neapsModel({ stationId }: CatalogueStation): Model {
  const predictor = neapsPredictor(allStations.find(({ id }) => id === stationId) as NeapsStation);
  // Neaps applies a span before the offsets, which can be hours.
  return ({ fromMs, toMs }) =>
    predictor
      .getExtremesPrediction({ start: new Date(fromMs - DAY_MS), end: new Date(toMs + DAY_MS) })
      .extremes.map(toTurn);
}

function harbourRow({ harbour, station, app, neaps }: Result) {
  return {
    Region: harbour.country,
    Table: harbour.name,
    Constants: station.quality.method,
    Datum: station.datum,
    Ebbmark: formatError(app),
    "Bias, cm": harbour.isChartDatum ? formatDecimal(app.biasCentimetres, 1) : "",
    "Neaps' full model": formatError(neaps),
  };
}

function regionRow(region: string, results: readonly Result[]) {
  return {
    Region: region,
    Tables: results.length,
    Ebbmark: formatError(medianOver(results.map(({ app }) => app))),
    "Neaps' full model": formatError(medianOver(results.map(({ neaps }) => neaps))),
  };
}

function printTargets(results: readonly Result[], onGaugeZero: readonly Result[]) {
  const { centimetres, biasCentimetres } = GAUGE_ZERO_TARGET;
  printTarget(
    `On a gauge's zero, a median of ${centimetres} cm and no bias over ${biasCentimetres}`,
    medianOver(onGaugeZero.map(({ app }) => app)).centimetres <= centimetres &&
      onGaugeZero.every(({ app }) => Math.abs(app.biasCentimetres) <= biasCentimetres),
  );

  const { names, minutes } = SHALLOW_WATER_TARGET;
  printTarget(
    `${names.join(" and ")} within ${minutes} minutes`,
    names.every((name) =>
      results.some(({ harbour, app }) => harbour.name === name && app.minutes <= minutes),
    ),
  );
}
