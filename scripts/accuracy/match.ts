import { join } from "node:path";
import { heightAt, type Harmonics } from "@/core/tides/engine";
import { toMetres } from "@/core/tides/heights";
import type { TableTurn } from "@/core/tides/pairTurns";
import { dateAt } from "@/core/time/portTime";
import { DAY_MS, HOUR_MS, isWithin } from "@/core/time/span";
import { reviewTable } from "@/features/editor/match/doubts";
import { fitToTable } from "@/features/editor/match/fitToTable";
import { outcomeOf } from "@/features/editor/match/outcome";
import type { Station } from "@/features/ports/port";
import { findStation } from "@/features/stations/catalogue";
import { appModel } from "../stations/tide/errors";
import { groupsOf } from "../support/groupsOf";
import { formatError, isWithinTarget, medianError, medianOver, turnErrors } from "./errors";
import { printTable, printTarget } from "./report";
import { readTurns } from "./tideFiles";

const SAN_FRANCISCO = findStation("noaa/9414290")!;
const SEATTLE = findStation("noaa/9447130")!;
const TACOMA = findStation("noaa/9446484")!;
const HERNE_BAY = findStation("ticon/herne_bay-hby-gbr-cco")!;

const TIDES_IN_A_DAY = 4;
const ONE_DAY_TARGET = { minutes: 12, centimetres: 9, percentOfDays: 85 };
const PAIR_TARGET_METRES = 1;

const SLIPS: Record<string, (tide: TableTurn) => Partial<TableTurn>> = {
  "10 ft too high": ({ height }) => ({ height: height + toMetres(10, "ft") }),
  "1 m too high": ({ height }) => ({ height: height + 1 }),
  "2 h late": ({ timeMs }) => ({ timeMs: timeMs + 2 * HOUR_MS }),
  "1 h late": ({ timeMs }) => ({ timeMs: timeMs + HOUR_MS }),
  "Wrong type": ({ type }) => ({ type: type === "high" ? "low" : "high" }),
};

/** Tries "Match my tide table" on every day of some published tables. */
export function reportMatch(folder: string) {
  const monterey = readTurns(join(folder, "tides/monterey-2014.hilo.csv"));
  const seattle = readTurns(join(folder, "tides/seattle-2014.hilo.csv"));
  const london = readTurns(join(folder, "harbours/london-bridge.csv"));

  reportGain(monterey);
  reportPairs(seattle);

  const rows = [
    doubtRow(SEATTLE, "Seattle", seattle),
    doubtRow(TACOMA, "Seattle", seattle),
    doubtRow(SAN_FRANCISCO, "Monterey", monterey),
    doubtRow(HERNE_BAY, "London Bridge", london),
  ];
  printTable("Correct days that are doubted, and slips that are pointed out", rows);
  printTarget(
    "No correct tide is doubted",
    rows.every((row) => row.Doubted === 0),
  );
}

function reportGain(year: readonly TableTurn[]) {
  const days = daysOf(SAN_FRANCISCO, year);
  const errorOf = (port: Harmonics) => medianError(turnErrors(appModel(port), year));
  function tryOn(pick: (day: TableTurn[]) => TableTurn[]) {
    const errors = days
      .filter(isWhole)
      .map((day) => errorOf(fitToTable(SAN_FRANCISCO, pick(day)).harmonics));
    const percent = percentOf(errors.map((error) => isWithinTarget(error, ONE_DAY_TARGET)));
    return { "Typical error": formatError(medianOver(errors)), "On target, %": percent };
  }

  const oneDay = tryOn((day) => day);
  printTable(
    "San Francisco matched to Monterey from each day of 2014, and tried on the whole year",
    [
      { Tides: "None", "Typical error": formatError(errorOf(SAN_FRANCISCO)), "On target, %": "" },
      { Tides: "Two", ...tryOn((day) => day.slice(0, 2)) },
      { Tides: "One day's four", ...oneDay },
      {
        Tides: "Two days', a week apart",
        ...tryOn((day) => [...day, ...days.at(days.indexOf(day) - 7)!]),
      },
    ],
  );
  printTarget(
    `One day gives ${formatError(ONE_DAY_TARGET)} on ${ONE_DAY_TARGET.percentOfDays}% of days`,
    oneDay["On target, %"] >= ONE_DAY_TARGET.percentOfDays,
  );
}

function reportPairs(year: readonly TableTurn[]) {
  const misses = year.slice(1).flatMap((tide, index) => {
    const { harmonics } = fitToTable(TACOMA, [year[index]!, tide]);
    const week = { fromMs: tide.timeMs, toMs: tide.timeMs + 7 * DAY_MS };
    return year
      .filter(({ timeMs }) => isWithin(week, timeMs))
      .map(({ timeMs, height }) => Math.abs(heightAt(harmonics, timeMs) - height));
  });
  const worst = Math.max(...misses);
  printTarget(
    `Tacoma matched to any two of Seattle's tides in a row stays within ${PAIR_TARGET_METRES} m ` +
      `for a week (worst ${worst.toFixed(2)} m)`,
    worst < PAIR_TARGET_METRES,
  );
}

function doubtRow(port: Station, tableName: string, table: readonly TableTurn[]) {
  const days = daysOf(port, table).filter((day) => day.length > 1);
  const reviews = days.map((day) => reviewTable(port, day));
  const caught = Object.entries(SLIPS).map(([name, slip]) => {
    const isCaught = (tide: TableTurn, index: number, day: TableTurn[]) => {
      const slipped = { ...tide, ...slip(tide) };
      return reviewTable(port, day.with(index, slipped)).doubts[0]?.tide === slipped;
    };
    return [
      name,
      `${percentOf(days.filter(isWhole).flatMap((day) => day.map(isCaught)))}%`,
    ] as const;
  });

  return {
    Port: port.name,
    Table: tableName,
    Days: days.length,
    Doubted: reviews.filter(({ doubts, isAtOdds }) => doubts.length > 0 || isAtOdds).length,
    "Range or clock questioned": days.filter((day) => outcomeOf(port, day).oddity).length,
    ...Object.fromEntries(caught),
  };
}

function daysOf(port: Station, table: readonly TableTurn[]): TableTurn[][] {
  return [...groupsOf(table, ({ timeMs }) => dateAt(port, timeMs)).values()];
}

function isWhole(day: readonly TableTurn[]): boolean {
  return day.length === TIDES_IN_A_DAY;
}

function percentOf(passes: readonly boolean[]): number {
  return Math.floor((100 * passes.filter(Boolean).length) / passes.length);
}
