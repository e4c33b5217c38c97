import { randomUUID } from "expo-crypto";
import isEqual from "fast-deep-equal";
import { parseOrRefuse, Refusal } from "@/core/failures";
import type { Sql } from "@/core/storage/connection";
import type { Database } from "@/core/storage/database";
import { timestamp } from "@/core/storage/records";
import type { WaterLevel } from "@/core/tides/tideSpan";
import { MAX_PORTS, requirePro } from "@/features/pro/limits";
import { replaceLostActivePort, requireAvailablePort } from "./activePort";
import { asSeeded, seedOf } from "./bundledPorts";
import type { Port, PortFields, Station } from "./port";
import { erasePort, readPorts, writePorts } from "./portQueries";
import { portFieldsSchema, portRules } from "./portRules";
import { provenanceOf } from "./provenance";

export const PORTS_FULL = `You have ${MAX_PORTS} ports, the most allowed. Delete one to add another.`;

type PortEdit = {
  fields: PortFields;
  /** The catalogue station that filled the editor, or null for constants that credit none. */
  station?: Station | null;
  clearsLevel?: boolean;
};

/** Adds a custom port at the top of the list, and resolves to its id. */
export function addPort(database: Database, edit: PortEdit): Promise<string> {
  return database.write((sql) => insertPort(sql, edit));
}

/** `addPort`, as one step of a larger write. */
export async function insertPort(sql: Sql, edit: PortEdit): Promise<string> {
  await requirePro(sql);
  const fields = parseOrRefuse(portFieldsSchema, edit.fields);
  const ports = await readPorts(sql);
  if (ports.length >= MAX_PORTS) throw new Refusal(PORTS_FULL);

  const now = timestamp();
  const port: Port = {
    ...fields,
    ...provenanceOf(fields, undefined, edit.station),
    id: randomUUID(),
    isBundled: false,
    seedKey: null,
    sortOrder: topSortOrder(ports),
    level: null,
    levelUpdatedAt: null,
    createdAt: now,
    updatedAt: now,
  };
  await writePorts(sql, [port]);
  return port.id;
}

/** The place before every port. It may be negative, so that no other port has to be rewritten. */
export function topSortOrder(ports: readonly Port[]): number {
  return Math.min(...ports.map(({ sortOrder }) => sortOrder)) - 1;
}

export function movePortToTop(database: Database, id: string) {
  return changeAsPro(database, id, async (sql, port) => {
    await writePorts(sql, [{ ...port, sortOrder: topSortOrder(await readPorts(sql)) }]);
  });
}

export function editPort(database: Database, id: string, edit: PortEdit) {
  return changeAsPro(database, id, (sql, port) => {
    const fields = parseOrRefuse(portFieldsSchema, edit.fields);
    const level = edit.clearsLevel ? null : port.level;
    return revisePort(sql, port, {
      ...fields,
      ...provenanceOf(fields, port, edit.station),
      level,
    });
  });
}

/** Restores a bundled port's seed values. It keeps its id, order, notes and water level. */
export function resetPort(database: Database, id: string) {
  return changeAsPro(database, id, (sql, port) => {
    const seed = seedOf(port);
    if (!seed) throw new Refusal("Only a bundled port can be reset");
    return revisePort(sql, port, asSeeded(seed));
  });
}

export function deletePort(database: Database, id: string) {
  return changeAsPro(database, id, async (sql, port) => {
    if (port.isBundled) throw new Refusal("A bundled port can be reset, but not deleted");
    await erasePort(sql, id);
    await replaceLostActivePort(sql);
  });
}

/** Sets or clears the water level. Both tiers may. */
export function setWaterLevel(database: Database, id: string, level: WaterLevel | null) {
  return database.write(async (sql) => {
    const changes = { level: parseOrRefuse(portRules.level.nullable(), level) };
    await revisePort(sql, await requireAvailablePort(sql, id), changes);
  });
}

function changeAsPro(
  database: Database,
  id: string,
  change: (sql: Sql, port: Port) => Promise<void>,
) {
  return database.write(async (sql) => {
    await requirePro(sql);
    await change(sql, await requireAvailablePort(sql, id));
  });
}

// A stamp moves only when what it dates has changed, since an import goes by the stamps.
export async function revisePort(
  sql: Sql,
  port: Port,
  { level = port.level, ...changes }: Partial<Port>,
) {
  const revised = { ...port, ...changes };
  if (!isEqual(revised, port)) revised.updatedAt = timestamp(port.updatedAt);
  if (!isEqual(level, port.level)) {
    revised.level = level;
    revised.levelUpdatedAt = timestamp(port.levelUpdatedAt ?? undefined);
  }
  if (!isEqual(revised, port)) await writePorts(sql, [revised]);
}
