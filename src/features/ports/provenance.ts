import type { Harmonics } from "@/core/tides/engine";
import { sameHarmonics } from "@/core/tides/harmonics";
import { seedOf } from "./bundledPorts";
import type { Port, Station } from "./port";

type Provenance = Pick<Port, "isCalibrated" | "datum" | "stationId">;

/**
 * What edited constants may claim. They are sample data while they equal a station's, and a
 * datum's name holds only for the Z0 that it came with.
 *
 * @param port The port as it was before the edit, unless it is new.
 * @param picked The catalogue station that filled the editor, if one did.
 */
export function provenanceOf(
  edited: Harmonics,
  port: Port | undefined,
  picked: Station | undefined,
): Provenance {
  const seed = port && seedOf(port);
  const station = seed && sameHarmonics(edited, seed) ? seed : picked;
  const origin = station ? { ...station, isCalibrated: false } : port;
  if (!origin) return { isCalibrated: true, datum: null, stationId: null };

  return {
    isCalibrated: origin.isCalibrated || !sameHarmonics(edited, origin),
    datum: edited.z0 === origin.z0 ? origin.datum : null,
    stationId: origin.stationId,
  };
}
