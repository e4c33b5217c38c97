import { Refusal } from "@/core/failures";
import { countOf } from "@/core/text/numbers";
import type { Note } from "@/features/notes/note";
import type { Port } from "@/features/ports/port";
import { isPortAvailable, MAX_PORTS } from "@/features/pro/limits";
import type { Settings } from "@/features/settings/settingsRow";
import type { Backup } from "./backupFormat";
import { firstWords } from "./checkRecords";
import { differs, type Conflict, type Copies } from "./conflicts";
import type { PhoneData } from "./exportBackup";
import { pairPorts } from "./pairPorts";

type Sorted<Item> = { added: Item[]; paired: Copies<Item>[] };

export type MergePlan = {
  ports: Sorted<Port>;
  notes: Sorted<Note>;
  /** Where the pairs differ. Each port comes before its level. */
  conflicts: Conflict[];
  /** The phone's ports and the added ones, by id. */
  allPorts: ReadonlyMap<string | null, Port>;
  settings: Pick<Settings, "unit" | "appearance" | "activePortId">;
  /** The backup's active port, when the tier doesn't allow it. */
  lockedActivePort: Port | undefined;
};

/** Sets a backup beside the phone's data, or refuses it. It touches nothing. */
export function planMerge(phone: PhoneData, backup: Backup): MergePlan {
  const pairings = pairPorts(phone.ports, backup.ports);
  const ports = sortOut(pairings);
  const allPorts = new Map<string | null, Port>(
    [...phone.ports, ...ports.added].map((port) => [port.id, port]),
  );
  if (allPorts.size > MAX_PORTS) {
    throw new Refusal(
      `This backup adds ${countOf(ports.added.length, "port")}, making ${allPorts.size}. The most allowed is ${MAX_PORTS}.`,
    );
  }

  // Where each port id in the file leads, since a port's id can differ between phones.
  const destinations = new Map(allPorts);
  for (const pairing of pairings) destinations.set(pairing.idInFile, pairing.backup);

  const phoneNotes = new Map(phone.notes.map((note) => [note.id, note]));
  const notes = sortOut(
    backup.notes.map((note) => {
      const port = destinations.get(note.portId);
      if (port) return { phone: phoneNotes.get(note.id), backup: { ...note, portId: port.id } };
      throw new Refusal(
        `Note "${firstWords(note.text)}": Its port is in neither the backup nor the app`,
      );
    }),
  );

  const conflicts = [
    ...ports.paired.flatMap((pair): Conflict[] => [
      { kind: "port", ...pair },
      { kind: "level", ...pair },
    ]),
    ...notes.paired.map((pair): Conflict => ({ kind: "note", ...pair })),
  ].filter(differs);

  const { unit, appearance = phone.settings.appearance } = backup.settings;
  const wanted = destinations.get(backup.settings.activePortId);
  const isAllowed = wanted && isPortAvailable(wanted, phone.settings.isPro);
  const activePortId = isAllowed ? wanted.id : phone.settings.activePortId;

  return {
    ports,
    notes,
    conflicts,
    allPorts,
    settings: { unit, appearance, activePortId },
    lockedActivePort: isAllowed ? undefined : wanted,
  };
}

function sortOut<Item>(items: { phone: Item | undefined; backup: Item }[]): Sorted<Item> {
  return {
    added: items.flatMap(({ phone, backup }) => (phone ? [] : [backup])),
    paired: items.flatMap(({ phone, backup }) => (phone ? [{ phone, backup }] : [])),
  };
}
