import { foldText } from "@/core/text/foldText";
import { heightAt, type Harmonics } from "@/core/tides/engine";
import { sameConstituents } from "@/core/tides/harmonics";
import { HOUR_MS } from "@/core/time/span";
import type { Port, PortFields, Station } from "@/features/ports/port";
import type { Source } from "./source";

/** What a saved port has that its station no longer bears out. */
export type Correction =
  | { kind: "withdrawn"; reason: string }
  | { kind: "outdated"; corrected: Port }
  | {
      kind: "misnamed";
      /** The station whose tide the port holds. */
      station: Station;
      wrongName: string;
      /** The port with the tide of the harbour that it is named for, if that has a station. */
      corrected: Port | undefined;
    };

// A port with a zone never shows its stored offset, so a stale one is not worth a notice.
const SHOWN_FIELDS = ["name", "lat", "lon", "timeZone", "z0", "datum", "stationId"] as const;

export function findCorrection(port: Port, source: Source): Correction | undefined {
  const { station, editions = [], mixUp, withdrawal } = source;
  if (withdrawal && !port.isCalibrated) return { kind: "withdrawn", reason: withdrawal };
  if (!station) return undefined;

  const moveTo = (target: Station) => withStation(port, [station, ...editions], target);
  if (mixUp && isMisnamed(port, source)) {
    const corrected = mixUp.namesake && moveTo(mixUp.namesake);
    return { kind: "misnamed", station, wrongName: mixUp.name, corrected };
  }
  if (port.isCalibrated) return undefined;

  const corrected = moveTo(station);
  const isCurrent =
    SHOWN_FIELDS.every((field) => port[field] === corrected[field]) &&
    sameConstituents(port, corrected);
  return isCurrent ? undefined : { kind: "outdated", corrected };
}

/** Whether a port is named for one harbour and, by our mistake, holds another's tide. */
export function isMisnamed(port: Port, { station, mixUp }: Source): boolean {
  if (!station || !mixUp) return false;
  return isNamedFor(port, mixUp.name) && !isMatchedTo(port, mixUp.namesake, station);
}

/** The port with a station's tide. It keeps a name, position or clock that no edition gave it. */
function withStation(port: Port, editions: readonly PortFields[], station: Station): Port {
  const ownerOf = (...fields: (keyof PortFields)[]) =>
    editions.some((given) => fields.every((field) => given[field] === port[field]))
      ? station
      : port;

  const { name } = ownerOf("name");
  const { lat, lon } = ownerOf("lat", "lon");
  const { timeZone, tzOffsetMin } =
    port.timeZone === null ? ownerOf("timeZone", "tzOffsetMin") : ownerOf("timeZone");
  const { z0, constituents, datum, stationId } = station;

  const place = { name, lat, lon, timeZone, tzOffsetMin };
  return { ...port, ...place, z0, constituents, datum, stationId, isCalibrated: false };
}

// What a user may drop from a name and still mean the same place: "hastings pier".
const STRUCTURE = / (pier|harbour)$/;

function isNamedFor(port: Port, harbourName: string): boolean {
  return foldText(port.name).includes(foldText(harbourName).replace(STRUCTURE, ""));
}

/** Whether calibration has already brought a port nearer to one station's tide than to another's. */
function isMatchedTo(port: Port, wanted: Station | undefined, held: Station): boolean {
  return port.isCalibrated && !!wanted && gapBetween(port, wanted) < gapBetween(port, held);
}

const FORTNIGHT_HOURS = 15 * 24;

/** Summed hourly over springs and neaps, about each tide's own mean level. */
function gapBetween(first: Harmonics, second: Harmonics): number {
  let gap = 0;
  for (let hour = 0; hour < FORTNIGHT_HOURS; hour++) {
    const rise = (harmonics: Harmonics) => heightAt(harmonics, hour * HOUR_MS) - harmonics.z0;
    gap += Math.abs(rise(first) - rise(second));
  }
  return gap;
}
