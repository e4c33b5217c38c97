import { join } from "node:path";
import { z } from "zod";
import { moonAt } from "@/core/sky/moon";
import { sunOver } from "@/core/sky/sun";
import { HOUR_MS, MINUTE_MS } from "@/core/time/span";
import { percentile } from "../support/percentile";
import { instantCell, numberCell, readCsv } from "./csv";
import { formatSpread } from "./errors";
import { printTable, printTarget } from "./report";

const SYNODIC_MONTH_DAYS = 29.530589;
const QUARTERS = ["new", "first_quarter", "full", "last_quarter"] as const;
const SUN_TARGET_MINUTES = 2;
const SUN_REACH_MS = 12 * HOUR_MS;

const illuminationRow = z.object({ time_utc: instantCell, illumination_percent: numberCell });
const phaseRow = z.object({
  time_utc: instantCell,
  phase: z.enum(QUARTERS, `must be one of ${QUARTERS.join(", ")}`),
});
const sunRow = z.object({
  latitude: numberCell,
  longitude: numberCell,
  time_utc: instantCell,
  event: z.enum(["rise", "set"], "must be rise or set"),
});

export function reportSky(folder: string) {
  const illumination = readCsv(join(folder, "moon-nasa-2026.csv"), illuminationRow);
  const phases = readCsv(join(folder, "moon-phases-usno-2020-2040.csv"), phaseRow);
  const sunErrors = readCsv(join(folder, "sun-usno-2019.csv"), sunRow).map(sunMinutesOut);

  printTable(
    "Moon and sun",
    Object.entries({
      "Illumination, points": illumination.map(illuminationPointsOut),
      "Time of a phase, hours": phases.map(phaseHoursOut),
      "Sunrise and sunset, min": sunErrors,
    }).map(([measure, errors]) => ({
      Error: measure,
      Cases: errors.length,
      "Median / 95th": formatSpread(errors),
      Worst: percentile(errors, 100).toFixed(1),
    })),
  );
  printTarget(
    `The sun within ${SUN_TARGET_MINUTES} minutes`,
    sunErrors.every((minutes) => minutes <= SUN_TARGET_MINUTES),
  );
}

function illuminationPointsOut(row: z.infer<typeof illuminationRow>): number {
  return Math.abs(moonAt(row.time_utc).illumination * 100 - row.illumination_percent);
}

function phaseHoursOut(row: z.infer<typeof phaseRow>): number {
  const cycle = moonAt(row.time_utc).ageDays / SYNODIC_MONTH_DAYS;
  const months = cycle - QUARTERS.indexOf(row.phase) / QUARTERS.length;
  return Math.abs(months - Math.round(months)) * SYNODIC_MONTH_DAYS * 24;
}

/** An event that the app doesn't find counts as the whole reach out. */
function sunMinutesOut(row: z.infer<typeof sunRow>): number {
  const span = { fromMs: row.time_utc - SUN_REACH_MS, toMs: row.time_utc + SUN_REACH_MS };
  const gapsMs = sunOver({ lat: row.latitude, lon: row.longitude }, span)
    .events.filter(({ type }) => type === `sun${row.event}`)
    .map(({ timeMs }) => Math.abs(timeMs - row.time_utc));
  return Math.min(SUN_REACH_MS, ...gapsMs) / MINUTE_MS;
}
