import type { Sql, SqlValue, StoredRow } from "@/storage/connection";
import { upsert } from "@/storage/upsert";
import type { Constituent } from "@/tides/engine";
import type { Port } from "./port";

const PORTS = {
  name: "ports",
  columns: [
    "id",
    "name",
    "lat",
    "lon",
    "tzOffsetMin",
    "timeZone",
    "z0",
    "datum",
    "stationId",
    "markHeight",
    "isBundled",
    "isCalibrated",
    "seedKey",
    "sortOrder",
    "createdAt",
    "updatedAt",
  ],
} as const;

const CONSTITUENTS = {
  name: "constituents",
  columns: ["id", "portId", "name", "amplitude", "phaseDeg"],
} as const;

/** Every port, in list order. */
export function readPorts(sql: Sql): Promise<Port[]> {
  return readPortsWhere(sql, "TRUE", []);
}

export async function readPort(sql: Sql, id: string): Promise<Port | undefined> {
  const [port] = await readPortsWhere(sql, "id = ?", [id]);
  return port;
}

export async function readActivePort(sql: Sql): Promise<Port> {
  const [port] = await readPortsWhere(sql, "id = (SELECT activePortId FROM settings)", []);
  if (!port) throw new Error("No port is active.");
  return port;
}

async function readPortsWhere(sql: Sql, condition: string, values: SqlValue[]): Promise<Port[]> {
  const ports = await sql.getAllAsync<StoredRow<Omit<Port, "constituents">>>(
    `SELECT * FROM ports WHERE ${condition} ORDER BY sortOrder`,
    values,
  );
  const constituents = await sql.getAllAsync<Constituent & { portId: string }>(
    `SELECT portId, name, amplitude, phaseDeg FROM constituents
     WHERE portId IN (SELECT id FROM ports WHERE ${condition}) ORDER BY rowid`,
    values,
  );

  const byPort = new Map<string, Constituent[]>(ports.map(({ id }) => [id, []]));
  for (const { portId, ...constituent } of constituents) byPort.get(portId)?.push(constituent);

  return ports.map((port) => ({
    ...port,
    isBundled: port.isBundled === 1,
    isCalibrated: port.isCalibrated === 1,
    constituents: byPort.get(port.id) ?? [],
  }));
}

/** A port's constituents as stored. A name appears once in a port, so it makes the id. */
export function constituentRows({ id: portId, constituents }: Port) {
  return constituents.map((each) => ({ id: `${portId}:${each.name}`, portId, ...each }));
}

/** Adds or overwrites ports, each with its whole set of constituents. */
export async function writePorts(sql: Sql, ports: readonly Port[]) {
  await upsert(sql, PORTS, ports);
  await sql.runAsync(
    `DELETE FROM constituents WHERE portId IN (${ports.map(() => "?").join(", ")})`,
    ports.map(({ id }) => id),
  );
  await upsert(sql, CONSTITUENTS, ports.flatMap(constituentRows));
}

/** Its constituents and notes go with it. */
export async function erasePort(sql: Sql, id: string) {
  await sql.runAsync("DELETE FROM ports WHERE id = ?", [id]);
}

export async function countPortNotes(sql: Sql, portId: string): Promise<number> {
  const [row] = await sql.getAllAsync<{ count: number }>(
    "SELECT count(*) AS count FROM notes WHERE portId = ?",
    [portId],
  );
  return row?.count ?? 0;
}
