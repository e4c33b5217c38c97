import { useEffect, useState } from "react";
import { logFailure } from "@/core/failures";
import { seedOf } from "@/features/ports/bundledPorts";
import type { Port, Station } from "@/features/ports/port";
import { loadStation } from "../loadStation";

/** The catalogue station with this id, once it has loaded. */
export function useStation(stationId: string | null): Station | undefined {
  const [station, setStation] = useState<Station>();

  useEffect(() => {
    if (stationId === null) return;
    loadStation(stationId).then(setStation, (error) =>
      logFailure("Couldn't read a station", error),
    );
  }, [stationId]);

  return station?.stationId === stationId ? station : undefined;
}

/** The station that a port's constants came from. A bundled port's needs no catalogue. */
export function usePortStation(port: Port): Station | undefined {
  const seed = seedOf(port);
  const isSeeded = seed?.stationId === port.stationId;
  const station = useStation(isSeeded ? null : port.stationId);
  return isSeeded ? seed : station;
}

/** Whether one exact minute would mislead for this port's highs and lows. */
export function useHasRoughTimes(port: Port): boolean {
  const station = usePortStation(port);
  const amplitudeOf = (name: string) =>
    station?.constituents.find((wave) => wave.name === name)?.amplitude ?? 0;
  // A strong overtide flattens the turns.
  return amplitudeOf("M4") > 0.15 * amplitudeOf("M2");
}
