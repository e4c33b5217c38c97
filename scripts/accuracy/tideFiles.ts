import { z } from "zod";
import type { Turn } from "@/core/tides/pairTurns";
import { instantCell, numberCell, readCsv } from "./csv";

const heightRow = z.object({ time_utc: instantCell, height_m: numberCell });
const turnRow = heightRow.extend({ type: z.enum(["high", "low"], "must be high or low") });

export function readTurns(path: string): Turn[] {
  return readCsv(path, turnRow).map((row) => ({
    type: row.type,
    timeMs: row.time_utc,
    height: row.height_m,
  }));
}

export function readHeights(path: string) {
  return readCsv(path, heightRow).map((row) => ({ timeMs: row.time_utc, height: row.height_m }));
}
