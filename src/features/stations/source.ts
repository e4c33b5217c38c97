import { sameHarmonics } from "@/core/tides/harmonics";
import { seedOf } from "@/features/ports/bundledPorts";
import type { Port, PortFields } from "@/features/ports/port";
import { currentStation, type Catalogue } from "./loadStation";
import { hasAlmostNoTide, hasRoughTimes, type CatalogueStation } from "./station";

/** A station as the catalogue or a bundled port's seed describes it. */
export type KnownStation = Omit<CatalogueStation, "countryCode" | "aliases">;

/** What this release knows of where a port's constants came from. Nothing, if they were typed in. */
export type Source = {
  station?: KnownStation;
  /** The station as earlier releases named and placed it. */
  editions?: PortFields[];
  /** Another harbour's name that the station was once listed under, and that harbour's station. */
  mixUp?: { name: string; namesake: CatalogueStation | undefined };
  /** Why the station is no longer in the catalogue. */
  withdrawal?: string;
};

/** A port's source, where that can be told without the catalogue. */
export function evidentSource(port: Port): Source | undefined {
  if (port.stationId === null) return {};

  // The catalogue may have newer constants for a seed's station, and a port may have taken those.
  const seed = seedOf(port);
  const isFromSeed =
    seed?.stationId === port.stationId && (port.isCalibrated || sameHarmonics(port, seed));
  return isFromSeed ? { station: { ...seed, name: seed.gaugeName } } : undefined;
}

/** Whether a port has the constants that it was bundled with, or others that nobody vouches for. */
export function isSampleData(port: Port): boolean {
  return !port.isCalibrated && evidentSource(port) !== undefined;
}

export function traceSource(port: Port, catalogue: Catalogue): Source {
  return evidentSource(port) ?? lookUpSource(port.stationId!, catalogue);
}

function lookUpSource(stationId: string, catalogue: Catalogue): Source {
  const station = currentStation(catalogue, stationId);
  if (!station) {
    const retirement = catalogue.findRetirement(stationId);
    return retirement?.kind === "withdrawn" ? { withdrawal: retirement.reason } : {};
  }

  const editions = catalogue.formerly(stationId).map((former) => ({ ...station, ...former }));
  const [mixUp] = editions.flatMap(({ name, namedFor }) =>
    namedFor ? [{ name, namesake: currentStation(catalogue, namedFor) }] : [],
  );
  return { station, editions, mixUp };
}

export type Weakness = "noTide" | "roughTimes";

/**
 * What makes a station's highs and lows a poor guide, if anything. Rough times come from the shape
 * of a harbour's tide, so calibration doesn't cure them.
 */
export function weaknessOf({ station }: Source, isCalibrated: boolean): Weakness | undefined {
  if (!station) return undefined;
  if (hasAlmostNoTide(station.quality)) return isCalibrated ? undefined : "noTide";
  return hasRoughTimes(station.quality) ? "roughTimes" : undefined;
}
