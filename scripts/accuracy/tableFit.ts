import { join } from "node:path";
import type { Harmonics } from "@/core/tides/engine";
import { dateAt } from "@/core/time/portTime";
import { fitToTable, type TableEntry } from "@/features/editor/match/fitToTable";
import { SEEDS } from "@/features/ports/seeds";
import { percentile } from "../support/percentile";
import { turnErrors } from "./errors";
import { printTable, printTarget } from "./report";
import { readTurns } from "./tideFiles";

const SAN_FRANCISCO = SEEDS[0]!;
const TIDES_IN_A_DAY = 4;
const TARGET = { minutes: 12, centimetres: 9, percentOfDays: 85 };

/** Fits San Francisco to each day of Monterey's table in turn, and tries the fit on the whole year. */
export function reportTableFit(folder: string) {
  const year = readTurns(join(folder, "monterey-2014.hilo.csv"));
  const days = splitIntoDays(year).filter((day) => day.length === TIDES_IN_A_DAY);

  const fitted = days.flatMap((day) => {
    const result = fitToTable(SAN_FRANCISCO, day);
    return result.ok ? [medianErrors(result.fit.harmonics, year)] : [];
  });
  const onTarget = fitted.filter(
    ({ minutes, centimetres }) => minutes <= TARGET.minutes && centimetres <= TARGET.centimetres,
  );
  const percentOfDays = (100 * onTarget.length) / days.length;
  const typical = {
    minutes: percentile(
      fitted.map(({ minutes }) => minutes),
      50,
    ),
    centimetres: percentile(
      fitted.map(({ centimetres }) => centimetres),
      50,
    ),
  };

  printTable("San Francisco fitted to one day at Monterey: median error over 2014", [
    {
      Before: formatErrors(medianErrors(SAN_FRANCISCO, year)),
      "After, typically": formatErrors(typical),
      Days: days.length,
      Refused: days.length - fitted.length,
      "On target": `${onTarget.length} (${percentOfDays.toFixed(1)}%)`,
    },
  ]);
  printTarget(
    `Within ${formatErrors(TARGET)} from ${TARGET.percentOfDays}% of days`,
    percentOfDays >= TARGET.percentOfDays,
  );
}

// Monterey keeps San Francisco's time.
function splitIntoDays(entries: readonly TableEntry[]): TableEntry[][] {
  const days = new Map<string, TableEntry[]>();
  for (const entry of entries) {
    const date = dateAt(SAN_FRANCISCO, entry.timeMs);
    days.set(date, [...(days.get(date) ?? []), entry]);
  }
  return [...days.values()];
}

function medianErrors(harmonics: Harmonics, official: readonly TableEntry[]) {
  const { minutes, centimetres } = turnErrors(harmonics, official);
  return { minutes: percentile(minutes, 50), centimetres: percentile(centimetres, 50) };
}

function formatErrors({ minutes, centimetres }: ReturnType<typeof medianErrors>): string {
  return `${minutes.toFixed(1)} min, ${centimetres.toFixed(1)} cm`;
}
