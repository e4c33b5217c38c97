import isEqual from "fast-deep-equal";
import { timestamp } from "@/core/storage/records";
import type { Note } from "@/features/notes/note";
import type { Port } from "@/features/ports/port";
import { differingFields, equalsSeed } from "./portDifferences";

export const SIDES = ["phone", "backup"] as const;

export type Side = (typeof SIDES)[number];

export const OTHER_SIDE = { phone: "backup", backup: "phone" } as const;

/** One port or note, as the phone and the backup each hold it. Both copies have the phone's id. */
export type Copies<Item> = Record<Side, Item>;

/** What is kept whole from one side: a port without its water level, that level, or a note. */
export type Conflict =
  ({ kind: "port" | "level" } & Copies<Port>) | ({ kind: "note" } & Copies<Note>);

/** The sides that the user chose, by `keyOf` each conflict. */
export type Choices = ReadonlyMap<string, Side>;

export const NO_CHOICES: Choices = new Map();

export function differs({ kind, phone, backup }: Conflict): boolean {
  if (kind === "note") return phone.text !== backup.text || phone.forDate !== backup.forDate;
  return kind === "level"
    ? !isEqual(phone.level, backup.level)
    : differingFields(phone, backup).length > 0;
}

/** When a copy last changed. It is null for a level never set, and a bundled port never edited. */
export function stampOf(conflict: Conflict, side: Side): string | null {
  if (conflict.kind === "note") return conflict[side].updatedAt;
  const port = conflict[side];
  if (conflict.kind === "level") return port.levelUpdatedAt;
  return port.updatedAt === port.createdAt && equalsSeed(port) ? null : port.updatedAt;
}

/** Holds the phone's stamp, so that no choice applies to an edit made since the preview. */
export function keyOf(conflict: Conflict): string {
  return `${conflict.kind} ${conflict.phone.id} ${stampOf(conflict, "phone")}`;
}

/** Release 1.0 had one stamp for a port and its level, so the port may be older than it says. */
export function isDateInDoubt(conflict: Conflict, side: Side): boolean {
  if (conflict.kind !== "port") return false;
  const { level, levelUpdatedAt, updatedAt } = conflict[side];
  const other = conflict[OTHER_SIDE[side]];
  const wasSetEarlier = isEqual(level, other.level) && (other.levelUpdatedAt ?? "") < updatedAt;
  return level !== null && levelUpdatedAt === updatedAt && !wasSetEarlier;
}

/** Whether a side has the later stamp. Any stamp is later than none. */
export function isLater(conflict: Conflict, side: Side): boolean {
  return (stampOf(conflict, side) ?? "") > (stampOf(conflict, OTHER_SIDE[side]) ?? "");
}

/** The phone wins a tie, and a date in doubt never overwrites an edit. */
function newerSide(conflict: Conflict): Side {
  const { createdAt, updatedAt } = conflict.phone;
  if (updatedAt !== createdAt && isDateInDoubt(conflict, "backup")) return "phone";
  return isLater(conflict, "backup") ? "backup" : "phone";
}

/** A level is a height on its port's Z0, and means another depth of water on any other. */
export function spansTwoZ0s(conflict: Conflict): boolean {
  return conflict.kind === "level" && conflict.phone.z0 !== conflict.backup.z0 && differs(conflict);
}

/** The side that an import keeps. Unless the user chose, a level stays with its own Z0. */
export function keptSide(conflict: Conflict, choices: Choices): Side {
  const newer = newerSide(conflict);
  const followsPort = conflict.kind === "level" && conflict[newer].level && spansTwoZ0s(conflict);
  return (
    choices.get(keyOf(conflict)) ??
    (followsPort ? keptSide({ ...conflict, kind: "port" }, choices) : newer)
  );
}

/** Whether the newer level would be lost along with its Z0, and the user has yet to be asked. */
export function isStranded(
  conflict: Conflict,
  choices: Choices,
): conflict is Conflict & Copies<Port> {
  return !choices.has(keyOf(conflict)) && keptSide(conflict, choices) !== newerSide(conflict);
}

/** The choices, with one side chosen for these conflicts. */
export function choose(choices: Choices, conflicts: readonly Conflict[], side: Side): Choices {
  const revised = new Map(choices);
  for (const conflict of conflicts) {
    revised.set(keyOf(conflict), side);
    // An earlier choice of level was made for the Z0 that was then being kept.
    const level = conflict.kind === "port" && ({ ...conflict, kind: "level" } as const);
    if (level && spansTwoZ0s(level)) revised.delete(keyOf(level));
  }
  return revised;
}

/** Bringing back an older copy is an edit, so that it wins on the next phone too. */
function stampTaken(conflict: Conflict): string | null {
  if (newerSide(conflict) === "backup") return stampOf(conflict, "backup");
  const now = timestamp(stampOf(conflict, "phone") ?? undefined);
  // Stamp a level just after its port. With equal stamps, `isDateInDoubt` would take them for 1.0's.
  return conflict.kind === "level" ? timestamp(now) : now;
}

export function settleNote({ phone, backup }: Copies<Note>, choices: Choices): Note {
  const note = { kind: "note", phone, backup } as const;
  if (keptSide(note, choices) === "phone") return phone;
  return {
    ...backup,
    portId: phone.portId,
    createdAt: phone.createdAt,
    updatedAt: stampTaken(note)!,
  };
}

export function settlePort(copies: Copies<Port>, choices: Choices): Port {
  const { phone, backup } = copies;
  const port = { kind: "port", ...copies } as const;
  const level = { kind: "level", ...copies } as const;
  const [portSide, levelSide] = [keptSide(port, choices), keptSide(level, choices)];

  return {
    ...copies[portSide],
    level: copies[levelSide].level,
    sortOrder: backup.sortOrder,
    createdAt: phone.createdAt,
    updatedAt: portSide === "backup" ? stampTaken(port)! : phone.updatedAt,
    levelUpdatedAt: levelSide === "backup" ? stampTaken(level) : phone.levelUpdatedAt,
  };
}
