import { readdirSync } from "node:fs";
import { basename, join } from "node:path";
import { formatDecimal } from "@/core/text/numbers";
import { heightAt } from "@/core/tides/engine";
import { mean } from "@/features/editor/match/outcome";
import { SEEDS } from "@/features/ports/seeds";
import { appModel } from "../stations/tide/errors";
import { requirePath } from "./csv";
import { formatSpread, turnErrors } from "./errors";
import { printTable } from "./report";
import { readHeights, readTurns } from "./tideFiles";

const TURNS = ".hilo.csv";
const HEIGHTS = ".series.csv";

export function reportTides(folder: string) {
  const tables = findTables(folder);

  printTable(
    "Bundled ports, highs and lows: error as median / 95th percentile",
    tables
      .filter(({ path }) => path.endsWith(TURNS))
      .map(({ seed, path }) => {
        const official = readTurns(path);
        const { minutes, centimetres } = turnErrors(appModel(seed), official);
        return {
          Table: basename(path, TURNS),
          Paired: `${centimetres.length} of ${official.length}`,
          "Time, min": formatSpread(minutes),
          "Height, cm": formatSpread(centimetres),
        };
      }),
  );

  printTable(
    "Bundled ports, hourly heights: error as median / 95th percentile",
    tables
      .filter(({ path }) => path.endsWith(HEIGHTS))
      .map(({ seed, path }) => {
        const centimetres = readHeights(path).map(
          ({ timeMs, height }) => (heightAt(seed, timeMs) - height) * 100,
        );
        return {
          Table: basename(path, HEIGHTS),
          Hours: centimetres.length,
          "Height, cm": formatSpread(centimetres.map(Math.abs)),
          "Bias, cm": formatDecimal(mean(centimetres), 1),
        };
      }),
  );
}

function findTables(folder: string) {
  const files = readdirSync(requirePath(folder))
    .filter((file) => file.endsWith(TURNS) || file.endsWith(HEIGHTS))
    .sort();

  return SEEDS.flatMap((seed) => {
    const start = `${seed.seedKey}-`;
    const own = files.filter((file) => file.startsWith(start));
    if (own.length === 0) {
      throw new Error(`${folder} has no ${start}*${TURNS} or ${start}*${HEIGHTS}`);
    }
    return own.map((file) => ({ seed, path: join(folder, file) }));
  });
}
