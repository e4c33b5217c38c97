import type { Station } from "@/features/ports/port";

/** A catalogue station by its id. The catalogue is large, so nothing loads it until it is asked. */
export async function loadStation(stationId: string): Promise<Station | undefined> {
  const { stationById } = await import("./catalogue");
  return stationById(stationId);
}
