import type { Harmonics } from "@/core/tides/engine";
import { sameHarmonics } from "@/core/tides/harmonics";
import { seedOf } from "./bundledPorts";
import type { Port, Station } from "./port";

type Provenance = Pick<Port, "isCalibrated" | "datum" | "stationId">;

/**
 * What edited constants may claim. They are sample data whenever they equal their station's, and
 * a datum's name holds only for the Z0 that it came with.
 *
 * @param port The port as it was before the edit, unless it is new.
 * @param source The station that the constants started from, or null if they were pasted. Without
 * one, they started from the port's.
 */
export function provenanceOf(
  edited: Harmonics,
  port: Port | undefined,
  source: Station | null | undefined,
): Provenance {
  const seed = port && seedOf(port);
  const exact = [seed, source].find((station) => station && sameHarmonics(edited, station));
  if (exact) return { isCalibrated: false, datum: exact.datum, stationId: exact.stationId };

  const origin = source === undefined ? port : source;
  if (!origin) return { isCalibrated: true, datum: null, stationId: null };

  // A port may hold an earlier release's figures for its station, and those are sample data too.
  const { stationId } = origin;
  const versions = [source, port, seed].filter((version) => version?.stationId === stationId);
  const isAsSaved = port?.stationId === stationId && sameHarmonics(edited, port);
  return {
    isCalibrated: isAsSaved ? port.isCalibrated : true,
    datum: versions.find((version) => version?.datum && version.z0 === edited.z0)?.datum ?? null,
    stationId,
  };
}
