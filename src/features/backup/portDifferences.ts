import { sameConstituents } from "@/core/tides/harmonics";
import type { Port } from "@/features/ports/port";

/** What the winner of a merge decides: all but a port's identity, order and water level. */
export type PortContent = Omit<
  Port,
  | "id"
  | "isBundled"
  | "seedKey"
  | "sortOrder"
  | "level"
  | "levelUpdatedAt"
  | "createdAt"
  | "updatedAt"
>;

const PART_NAMES: Record<keyof PortContent, string> = {
  name: "name",
  lat: "position",
  lon: "position",
  tzOffsetMin: "time zone",
  timeZone: "time zone",
  z0: "Z0",
  datum: "datum",
  constituents: "constituents",
  stationId: "data credit",
  isCalibrated: "calibration",
};

/** The parts in which two copies of a port differ, in a user's words. */
export function portDifferences(first: PortContent, second: PortContent): string[] {
  const differs = (field: keyof PortContent) =>
    field === "constituents" ? !sameConstituents(first, second) : first[field] !== second[field];
  const fields = Object.keys(PART_NAMES) as (keyof PortContent)[];
  return [...new Set(fields.filter(differs).map((field) => PART_NAMES[field]))];
}
