import { createPhoneReader, type OffsetReader } from "./phoneZones";
import { isWithin } from "./span";
import { unpackHistory, type Spell } from "./zoneHistory";
import bundled from "./zoneRules.generated.json";

/** The release of the IANA data that the app carries, such as "2026f". */
export const ZONE_DATA_VERSION = bundled.version;

const readers = new Map<string, OffsetReader>();

/** An IANA zone's offset in minutes east of UTC, or null if neither app nor phone knows the zone. */
export function zoneOffsetAt(timeZone: string, timeMs: number): number | null {
  if (!readers.has(timeZone)) readers.set(timeZone, createReader(timeZone));
  return readers.get(timeZone)!(timeMs);
}

/** A zone's offset without summer time: the lesser of January's and July's in that year. */
export function standardOffset(timeZone: string, year: number): number | null {
  const january = zoneOffsetAt(timeZone, Date.UTC(year, 0, 15));
  const july = zoneOffsetAt(timeZone, Date.UTC(year, 6, 15));
  return january === null || july === null ? null : Math.min(january, july);
}

// Either the app or the phone may have gone longer without an update. The newer one decides.
function createReader(timeZone: string): OffsetReader {
  const readBundled = createBundledReader(timeZone);
  const readPhone = createPhoneReader(timeZone);

  return (timeMs) => {
    const ours = readBundled(timeMs);
    const phones = readPhone(timeMs);
    if (ours === null || phones === null) return ours ?? phones;
    return ours !== phones && isPhoneUpToDate() ? phones : ours;
  };
}

function createBundledReader(timeZone: string): OffsetReader {
  const history = bundled.histories.find(({ zones }) => zones.split(" ").includes(timeZone));
  const spells = history ? unpackHistory(history) : [];

  // A screen asks about the same few days hundreds of times.
  let spell: Spell | undefined;
  return (timeMs) => {
    if (!spell || !isWithin(spell, timeMs)) spell = spells.find((each) => isWithin(each, timeMs));
    return spell?.offsetMin ?? null;
  };
}

let knowsLatestChanges: boolean | undefined;

// A phone doesn't tell its data's version, but one that knows our latest changes is no older.
function isPhoneUpToDate(): boolean {
  knowsLatestChanges ??= bundled.latestChanges.every(
    ({ zone, date, offsetMin }) => createPhoneReader(zone)(Date.parse(date)) === offsetMin,
  );
  return knowsLatestChanges;
}
