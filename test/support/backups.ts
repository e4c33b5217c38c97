import { NO_CHOICES } from "@/features/backup/conflicts";
import { exportBackup } from "@/features/backup/exportBackup";
import { importBackup, previewImport } from "@/features/backup/importBackup";
import { describePlan } from "@/features/backup/planText";
import { readBackup } from "@/features/backup/readBackup";
import { fieldsOf } from "@/features/ports/port";
import { SEEDS } from "@/features/ports/seeds";
import { readSettings } from "@/features/settings/settingsRow";

export const PAST = "2020-01-01T00:00:00.000Z";
export const FUTURE = "2100-01-01T00:00:00.000Z";

/** The text that an export would save. */
export async function exportText(database) {
  let text = "";
  async function save(_, json) {
    text = json;
    return "saved";
  }
  await exportBackup(database, { save });
  return text;
}

/** A picked file that holds some text, or a value as JSON. */
export function fileOf(content) {
  const text = typeof content === "string" ? content : JSON.stringify(content);
  return { name: "backup.json", size: Buffer.byteLength(text), text: async () => text };
}

/** What an import would show: its conflicts, and its lines of text. */
export async function preview(database, content) {
  const plan = await previewImport(database, await readBackup(fileOf(content)));
  return { conflicts: plan.conflicts, ...describePlan(plan, await database.read(readSettings)) };
}

export const NOTHING_NEW = { conflicts: [], additions: [], changes: [], notices: [] };

export async function restore(database, content, choices = NO_CHOICES) {
  await importBackup(database, await readBackup(fileOf(content)), choices);
}

// These build the plainest valid file, with none of the optional fields.

export function backupOf({ ports = [], notes = [], settings = {} } = {}) {
  const allSettings = { unit: "m", activePortId: null, ...settings };
  return { version: 1, exportedAt: PAST, ports, notes, settings: allSettings };
}

export function customPort(changes = {}) {
  return {
    id: "dover",
    name: "Dover",
    lat: 51.11,
    lon: 1.32,
    tzOffsetMin: 0,
    z0: 3.7,
    isBundled: false,
    isCalibrated: true,
    seedKey: null,
    sortOrder: 8,
    createdAt: PAST,
    updatedAt: PAST,
    constituents: [{ id: "wave", portId: "dover", name: "M2", amplitude: 2.2, phaseDeg: 331 }],
    ...changes,
  };
}

/** A bundled port as another install has it. Its id there is its seed key. */
export function bundledPort(seedKey, changes = {}) {
  const sortOrder = SEEDS.findIndex((seed) => seed.seedKey === seedKey);
  const identity = { id: seedKey, seedKey, sortOrder, isBundled: true, isCalibrated: false };
  return customPort({
    ...fieldsOf(SEEDS[sortOrder]),
    timeZone: undefined,
    ...identity,
    ...changes,
  });
}

export function noteFor(portId, changes = {}) {
  const stamps = { createdAt: PAST, updatedAt: PAST };
  return { id: "note", portId, text: "Slip is weedy", forDate: null, ...stamps, ...changes };
}

export function manyOf(count, build) {
  return Array.from({ length: count }, (_, index) => build(index));
}
