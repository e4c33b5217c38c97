import { Refusal } from "@/core/failures";
import { sameHarmonics } from "@/core/tides/harmonics";
import { seedOf } from "@/features/ports/bundledPorts";
import { fieldsOf, type Port } from "@/features/ports/port";
import { topSortOrder } from "@/features/ports/portActions";
import { SEEDS } from "@/features/ports/seeds";
import type { BackupPort } from "./backupFormat";
import { equalsSeed, type PortContent } from "./portDifferences";

type Pairing = { idInFile: string; phone: Port | undefined; backup: Port };

/** Each of a backup's ports as this phone would hold it, beside the phone's own copy if it has one. */
export function pairPorts(phonePorts: Port[], filePorts: BackupPort[]): Pairing[] {
  const listed = [...filePorts].sort(byOrder);
  const matches = matchPorts(phonePorts, listed);
  const placeOf = placesIn(phonePorts, listed, matches);

  return listed.map((port) => {
    const phone = matches.get(port);
    return { idInFile: port.id, phone, backup: asHeld(port, phone, placeOf(port)) };
  });
}

export const byOrder = (first: { sortOrder: number }, second: { sortOrder: number }) =>
  first.sortOrder - second.sortOrder;

const isSamePort = (own: Port, port: BackupPort) =>
  own.isBundled ? own.seedKey === port.seedKey : own.id === port.id && !seedOf(port);

// Its constants may differ between releases. Under another name, it stands for another place.
const isSameStation = (own: Port, port: BackupPort) =>
  own.stationId !== null &&
  own.stationId === port.stationId &&
  own.name === port.name &&
  [own, port].every(({ isBundled, isCalibrated }) => !isBundled && !isCalibrated);

function matchPorts(phonePorts: Port[], filePorts: BackupPort[]): Map<BackupPort, Port> {
  const matches = new Map<BackupPort, Port>();
  const unmatched = new Set(phonePorts);
  // The surer test goes first, since each port is matched at most once.
  for (const isLike of [isSamePort, isSameStation]) {
    for (const port of filePorts.filter((each) => !matches.has(each))) {
      const match = [...unmatched].find((own) => isLike(own, port));
      if (match && unmatched.delete(match)) matches.set(port, match);
    }
  }

  for (const { id, name } of filePorts.filter((port) => !matches.has(port))) {
    const owner = phonePorts.find((own) => own.id === id);
    if (owner)
      throw new Refusal(`Port "${name}": The bundled port ${owner.name} has the same "id"`);
  }
  return matches;
}

/** A list that is still as installed takes the backup's order. Any other gets new ports on top. */
function placesIn(phonePorts: Port[], filePorts: BackupPort[], matches: Map<BackupPort, Port>) {
  if (phonePorts.every(({ seedKey, sortOrder }) => seedKey === SEEDS[sortOrder]?.seedKey)) {
    const matched = new Set(matches.values());
    const list = [...phonePorts.filter((own) => !matched.has(own)), ...filePorts].sort(byOrder);
    return (port: BackupPort) => list.indexOf(port);
  }
  const lastFirst = filePorts.filter((port) => !matches.has(port)).reverse();
  return (port: BackupPort) =>
    matches.get(port)?.sortOrder ?? topSortOrder(phonePorts) - lastFirst.indexOf(port);
}

function asHeld(port: BackupPort, own: Port | undefined, sortOrder: number): Port {
  const { level, levelUpdatedAt, createdAt, updatedAt } = port;
  // A port that the phone lacks is always custom, so no edit to a file can unlock it.
  const { id, isBundled, seedKey } = own ?? { id: port.id, isBundled: false, seedKey: null };
  const held = {
    ...contentOf(port, own),
    ...{ id, isBundled, seedKey, sortOrder },
    ...{ level, levelUpdatedAt, createdAt, updatedAt },
  };
  // In release 1.0, setting a level stamped the port too. That must not count as a reset.
  return port.hasOneStamp && equalsSeed(held) ? { ...held, updatedAt: createdAt } : held;
}

/**
 * A field that the file leaves out comes from the phone's copy or the seed, where it is still true:
 * a zone for the same offset, and a datum for the same Z0.
 */
function contentOf(incoming: BackupPort, own: Port | undefined): PortContent {
  const seed = seedOf(incoming);
  const known = [own, seed].filter((port) => port !== undefined);
  const origin = known.find((port) => sameHarmonics(port, incoming)) ?? seed ?? own;
  const {
    timeZone = known.find((port) => port.tzOffsetMin === incoming.tzOffsetMin)?.timeZone ?? null,
    datum = known.find((port) => port.z0 === incoming.z0)?.datum ?? null,
    stationId = origin?.stationId ?? null,
  } = incoming;

  // The bundled constants are sample data, whatever a file claims for them.
  const isCalibrated = incoming.isCalibrated && !(seed && sameHarmonics(seed, incoming));
  return { ...fieldsOf({ ...incoming, timeZone }), datum, stationId, isCalibrated };
}
