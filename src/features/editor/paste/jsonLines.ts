import { z } from "zod";
import type { Line } from "./cells";
import { TableFault } from "./TableFault";

const noaaSchema = z.object({
  HarmonicConstituents: z.array(
    z.object({ name: z.string(), amplitude: z.number(), phase_GMT: z.number() }),
  ),
});

export function isJson(text: string): boolean {
  return /\{\s*"\w+" ?:/.test(text);
}

/** NOAA's harcon.json as the lines of a table, each numbered by where its name stands. */
export function jsonLines(text: string): Line[] {
  const nameLines = text
    .split("\n")
    .flatMap((line, index) => Array.from(line.matchAll(/"name"/g), () => index + 1));
  const rows = parseNoaa(text).map(({ name, amplitude, phase_GMT }, index) =>
    lineOf(nameLines[index] ?? 1, [name, String(amplitude), String(phase_GMT)]),
  );
  return [lineOf(1, ["name", "amplitude", "phase GMT"]), ...rows];
}

function parseNoaa(text: string) {
  const json = text.slice(text.indexOf("{"), text.lastIndexOf("}") + 1);
  try {
    return noaaSchema.parse(JSON.parse(json)).HarmonicConstituents;
  } catch {
    throw new TableFault(1, "this JSON is cut off, or isn't NOAA's. Paste a table instead.");
  }
}

function lineOf(number: number, cells: string[]): Line {
  return { number, text: cells.join("\t"), cells };
}
