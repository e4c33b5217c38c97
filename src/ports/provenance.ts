import isEqual from "fast-deep-equal";
import type { Harmonics } from "@/tides/engine";
import { seedOf } from "./bundledPorts";
import type { Port, Station } from "./port";

type Provenance = Pick<Port, "isCalibrated" | "datum" | "stationId">;

/** Whether two sets of constants give the same tide: order and zero amplitudes don't count. */
export function sameHarmonics(first: Harmonics, second: Harmonics): boolean {
  const waves = ({ constituents }: Harmonics) =>
    Object.fromEntries(
      constituents
        .filter(({ amplitude }) => amplitude > 0)
        .map(({ name, amplitude, phaseDeg }) => [name, [amplitude, phaseDeg]]),
    );
  return first.z0 === second.z0 && isEqual(waves(first), waves(second));
}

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
