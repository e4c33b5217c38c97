import { z } from "zod";
import type { TableTurn } from "@/core/tides/pairTurns";
import { instantCell, numberCell, readCsv } from "./csv";

const heightRow = z.object({ time_utc: instantCell, height_m: numberCell });
const turnRow = heightRow.extend({ type: z.enum(["high", "low"], "must be high or low") });

export function readTurns(path: string): TableTurn[] {
  return readCsv(path, turnRow).map((row) => ({
    type: row.type,
    timeMs: row.time_utc,
    height: row.height_m,
  }));
}

export function readHeights(path: string) {
  return readCsv(path, heightRow).map((row) => ({ timeMs: row.time_utc, height: row.height_m }));
}
