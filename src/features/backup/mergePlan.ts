import { Refusal } from "@/core/failures";
import { countOf } from "@/core/text/numbers";
import type { Note } from "@/features/notes/note";
import { seedOf } from "@/features/ports/bundledPorts";
import type { Port } from "@/features/ports/port";
import { nextSortOrder } from "@/features/ports/portActions";
import { isPortAvailable, MAX_PORTS } from "@/features/pro/limits";
import type { Settings } from "@/features/settings/settingsRow";
import type { Backup, BackupPort } from "./backupFormat";
import { firstWords } from "./firstWords";
import { appendPort, mergePort, type Merge } from "./mergePort";

/** What the app holds. Of its notes, only those that the backup also has are needed. */
export type LocalData = { ports: Port[]; notes: Note[]; settings: Settings };

export type MergePlan = {
  ports: Merge<Port>[];
  notes: Merge<Note>[];
  settings: Pick<Settings, "unit" | "appearance" | "activePortId">;
  /** The backup's active port, when the tier doesn't allow it. */
  lockedActivePort: Port | undefined;
  /** Ports that the backup calls bundled, but that this version has no seed for. */
  unseededPorts: BackupPort[];
};

/** Works out what an import does, or refuses it. It touches nothing. */
export function planMerge(local: LocalData, backup: Backup): MergePlan {
  const portMerges = mergePorts(local.ports, backup.ports);

  // Where each port id in the file leads: a bundled port's differs between installs.
  const destinations = new Map(local.ports.map((port) => [port.id, port]));
  for (const [idInFile, { after }] of portMerges) destinations.set(idInFile, after);

  const localNotes = new Map(local.notes.map((note) => [note.id, note]));
  const notes = backup.notes.map((note) =>
    mergeNote(localNotes.get(note.id), note, destinations.get(note.portId)),
  );

  const { unit, appearance = local.settings.appearance, activePortId: wantedId } = backup.settings;
  const wanted = wantedId === null ? undefined : destinations.get(wantedId);
  const isAllowed = wanted && isPortAvailable(wanted, local.settings.isPro);
  const activePortId = isAllowed ? wanted.id : local.settings.activePortId;

  return {
    ports: [...portMerges.values()],
    notes,
    settings: { unit, appearance, activePortId },
    lockedActivePort: isAllowed ? undefined : wanted,
    unseededPorts: backup.ports.filter((port) => port.isBundled && !seedOf(port)),
  };
}

/** The records that a plan adds or overwrites. */
export function recordsToWrite<Item>(merges: readonly Merge<Item>[]): Item[] {
  return merges.filter(({ before, after }) => after !== before).map(({ after }) => after);
}

/** Keyed by each port's id in the file. */
function mergePorts(localPorts: Port[], incomingPorts: BackupPort[]): Map<string, Merge<Port>> {
  const merges = new Map<string, Merge<Port>>();
  const listEnd = nextSortOrder(localPorts);
  let added = 0;
  for (const port of [...incomingPorts].sort((first, next) => first.sortOrder - next.sortOrder)) {
    const local = findMatch(localPorts, port);
    merges.set(port.id, local ? mergePort(local, port) : appendPort(port, listEnd + added++));
  }

  const total = localPorts.length + added;
  if (total > MAX_PORTS) {
    throw new Refusal(
      `This backup adds ${countOf(added, "port")}, making ${total}. The most allowed is ${MAX_PORTS}.`,
    );
  }
  return merges;
}

function findMatch(localPorts: Port[], { id, name, seedKey }: BackupPort): Port | undefined {
  const bundled = localPorts.find((port) => port.isBundled && port.seedKey === seedKey);
  if (bundled) return bundled;

  const sameId = localPorts.find((port) => port.id === id);
  if (sameId?.isBundled) {
    throw new Refusal(`Port "${name}": The bundled port ${sameId.name} has the same "id"`);
  }
  return sameId;
}

function mergeNote(local: Note | undefined, incoming: Note, port: Port | undefined): Merge<Note> {
  const { text, forDate, updatedAt } = incoming;
  if (!port) {
    throw new Refusal(`Note "${firstWords(text)}": Its port is in neither the backup nor the app`);
  }
  if (!local) return { before: local, after: { ...incoming, portId: port.id }, isOverruled: false };

  const differs = text !== local.text || forDate !== local.forDate;
  return differs && updatedAt > local.updatedAt
    ? { before: local, after: { ...local, text, forDate, updatedAt }, isOverruled: false }
    : { before: local, after: local, isOverruled: differs };
}
