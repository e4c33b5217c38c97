import isEqual from "fast-deep-equal";
import type { Port, PortFields } from "@/ports/port";

/** What the winner of a merge decides: all but a port's identity, order and water level. */
export type PortContent = PortFields & Pick<Port, "datum" | "stationId" | "isCalibrated">;

const PARTS: Record<string, (port: PortContent) => unknown> = {
  name: ({ name }) => name,
  position: ({ lat, lon }) => [lat, lon],
  "time zone": ({ tzOffsetMin, timeZone }) => [tzOffsetMin, timeZone],
  Z0: ({ z0 }) => z0,
  datum: ({ datum }) => datum,
  constituents: ({ constituents }) =>
    Object.fromEntries(constituents.map((each) => [each.name, each])),
  "data credit": ({ stationId }) => stationId,
  calibration: ({ isCalibrated }) => isCalibrated,
};

/** The parts in which two copies of a port differ, in a user's words. */
export function portDifferences(first: PortContent, second: PortContent): string[] {
  return Object.entries(PARTS)
    .filter(([, partOf]) => !isEqual(partOf(first), partOf(second)))
    .map(([label]) => label);
}
