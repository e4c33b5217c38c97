import type { Harmonics } from "@/core/tides/engine";
import type { WaterLevel } from "@/core/tides/tideSpan";
import type { PortClock } from "@/core/time/portTime";

/** What the editor sets. */
export type PortFields = Harmonics & PortClock & { name: string; lat: number; lon: number };

export const LEVEL_SIDES = ["above", "below"] as const;

export type Port = PortFields & {
  id: string;
  isBundled: boolean;
  /** False while the constants are sample data, as bundled or as in the catalogue. */
  isCalibrated: boolean;
  /** Names a bundled port across installs, where its id differs. */
  seedKey: string | null;
  sortOrder: number;
  /** What heights are measured from, such as "MLLW". */
  datum: string | null;
  /** The station that the constants came from, for its credit. */
  stationId: string | null;
  level: WaterLevel | null;
  /** When the level was last set or removed. */
  levelUpdatedAt: string | null;
  createdAt: string;
  /** When anything but the level or the order last changed. */
  updatedAt: string;
};

/** A tide gauge's published constants, ready to become a port. */
export type Station = PortFields & {
  stationId: string;
  /** Empty where the source names none. */
  region: string;
  country: string;
  datum: string;
};

export function fieldsOf(source: PortFields): PortFields {
  const { name, lat, lon, tzOffsetMin, timeZone, z0, constituents } = source;
  return { name, lat, lon, tzOffsetMin, timeZone, z0, constituents };
}

const ESTIMATE_MARK = " (estimated)";

/** Marks a datum that was worked out from a gauge's record and not set by a charting agency. */
export function markEstimated(datum: string): string {
  return datum + ESTIMATE_MARK;
}

export function isEstimated(datum: string | null): boolean {
  return datum?.endsWith(ESTIMATE_MARK) ?? false;
}

/** "above MLLW", or "above datum" for a port whose datum has no name. */
export function aboveDatum(datum: string | null): string {
  return `above ${datum ?? "datum"}`;
}

/** The id in the editor's address while it is adding a port. */
export const NEW_PORT_ID = "new";
