import { randomUUID } from "expo-crypto";
import isEqual from "fast-deep-equal";
import type { Sql } from "@/storage/connection";
import type { Store } from "@/storage/store";
import { Refusal } from "@/text/Refusal";
import { MAX_PORTS, requirePro } from "@/tier/limits";
import { timestamp } from "@/time/timestamp";
import { replaceLostActivePort, requireAvailablePort } from "./activePort";
import { asSeeded, seedOf } from "./bundledPorts";
import type { Port, PortFields, Station } from "./port";
import { erasePort, readPorts, writePorts } from "./portQueries";
import { portFieldsSchema, portRules } from "./portRules";
import { provenanceOf } from "./provenance";

export const PORTS_FULL = `You have ${MAX_PORTS} ports, the most allowed. Delete one to add another.`;

type PortEdit = {
  fields: PortFields;
  /** The catalogue station that filled the editor, if one did. */
  station?: Station;
  clearsLevel?: boolean;
};

/** Resolves to the new port's id. */
export function addPort(store: Store, edit: PortEdit): Promise<string> {
  return store.write(async (sql) => {
    await requirePro(sql);
    const fields = portFieldsSchema.parse(edit.fields);
    const ports = await readPorts(sql);
    if (ports.length >= MAX_PORTS) throw new Refusal(PORTS_FULL);

    const now = timestamp();
    const port: Port = {
      ...fields,
      ...provenanceOf(fields, undefined, edit.station),
      id: randomUUID(),
      isBundled: false,
      seedKey: null,
      sortOrder: nextSortOrder(ports),
      markHeight: null,
      createdAt: now,
      updatedAt: now,
    };
    await writePorts(sql, [port]);
    return port.id;
  });
}

export function nextSortOrder(ports: readonly Port[]): number {
  return Math.max(...ports.map(({ sortOrder }) => sortOrder)) + 1;
}

export function editPort(store: Store, id: string, edit: PortEdit) {
  return changeAsPro(store, id, (sql, port) => {
    const fields = portFieldsSchema.parse(edit.fields);
    const markHeight = edit.clearsLevel ? null : port.markHeight;
    return revise(sql, port, {
      ...fields,
      ...provenanceOf(fields, port, edit.station),
      markHeight,
    });
  });
}

/** Restores a bundled port's seed values. It keeps its id, order, notes and water level. */
export function resetPort(store: Store, id: string) {
  return changeAsPro(store, id, (sql, port) => {
    const seed = seedOf(port);
    if (!seed) throw new Refusal("Only a bundled port can be reset");
    return revise(sql, port, asSeeded(seed));
  });
}

export function deletePort(store: Store, id: string) {
  return changeAsPro(store, id, async (sql, port) => {
    if (port.isBundled) throw new Refusal("A bundled port can be reset, but not deleted");
    await erasePort(sql, id);
    await replaceLostActivePort(sql);
  });
}

/** Sets or clears the water level, in metres. Both tiers may. */
export function setWaterLevel(store: Store, id: string, level: number | null) {
  return store.write(async (sql) => {
    const markHeight = portRules.markHeight.nullable().parse(level);
    await revise(sql, await requireAvailablePort(sql, id), { markHeight });
  });
}

function changeAsPro(store: Store, id: string, change: (sql: Sql, port: Port) => Promise<void>) {
  return store.write(async (sql) => {
    await requirePro(sql);
    await change(sql, await requireAvailablePort(sql, id));
  });
}

// Saving without a change keeps updatedAt, which decides who wins when a backup is merged.
async function revise(sql: Sql, port: Port, changes: Partial<Port>) {
  const revised = { ...port, ...changes };
  if (isEqual(revised, port)) return;
  await writePorts(sql, [{ ...revised, updatedAt: timestamp(port.updatedAt) }]);
}
