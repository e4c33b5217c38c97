import type { HeightUnit } from "@/core/tides/heights";
import { formatOffsetOver } from "@/core/time/clockText";
import type { Span } from "@/core/time/span";
import { seedOf } from "./bundledPorts";
import { aboveDatum, type Port } from "./port";
import { creditFor } from "./seeds";

/** "51.11°N 1.32°E". */
export function formatPosition({ lat, lon }: { lat: number; lon: number }): string {
  const degrees = (angle: number) => `${Math.abs(angle).toFixed(2)}°`;
  return `${degrees(lat)}${lat < 0 ? "S" : "N"} ${degrees(lon)}${lon < 0 ? "W" : "E"}`;
}

/** A bundled port's region while it is where it was bundled, and otherwise its position. */
export function describePlace(port: Port): string {
  const seed = seedOf(port);
  return seed?.lat === port.lat && seed.lon === port.lon ? seed.region : formatPosition(port);
}

/** "San Francisco · UTC−8 · m above MLLW": what a screen's times and heights refer to. */
export function describeFrame(port: Port, span: Span, unit: HeightUnit): string {
  return [port.name, formatOffsetOver(port, span), `${unit}\u00a0${aboveDatum(port.datum)}`].join(
    " · ",
  );
}

export function describeCredit(stationId: string | null): string | undefined {
  const credit = creditFor(stationId);
  return credit && `Station data: ${credit.source}, ${credit.licence}`;
}
