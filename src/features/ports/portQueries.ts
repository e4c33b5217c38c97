import type { Sql, SqlValue, StoredRow } from "@/core/storage/connection";
import { upsert, type Table } from "@/core/storage/records";
import type { Constituent } from "@/core/tides/engine";
import type { Port } from "./port";

/** A port under the names that the database and a backup give its fields. */
export function toStored({ level, levelUpdatedAt, constituents, ...port }: Port) {
  return {
    ...port,
    markHeight: level?.height ?? null,
    markSide: level?.side ?? "above",
    markUpdatedAt: levelUpdatedAt,
    // A name appears once in a port, so it makes the id.
    constituents: constituents.map((each) => ({
      id: `${port.id}:${each.name}`,
      portId: port.id,
      ...each,
    })),
  };
}

export type StoredPort = ReturnType<typeof toStored>;
type PortColumns = Omit<StoredPort, "constituents">;

type StoredLevel = Pick<StoredPort, "markHeight" | "markSide" | "markUpdatedAt">;

/** A stored record, with its level as a port holds it. */
export function fromStored<Stored extends StoredLevel>(stored: Stored) {
  const { markHeight: height, markSide: side, markUpdatedAt: levelUpdatedAt, ...rest } = stored;
  return { ...rest, level: height === null ? null : { height, side }, levelUpdatedAt };
}

const PORTS: Table<PortColumns> = {
  name: "ports",
  columns: {
    id: true,
    name: true,
    lat: true,
    lon: true,
    tzOffsetMin: true,
    timeZone: true,
    z0: true,
    datum: true,
    stationId: true,
    markHeight: true,
    markSide: true,
    markUpdatedAt: true,
    isBundled: true,
    isCalibrated: true,
    seedKey: true,
    sortOrder: true,
    createdAt: true,
    updatedAt: true,
  },
};

const CONSTITUENTS: Table<StoredPort["constituents"][number]> = {
  name: "constituents",
  columns: { id: true, portId: true, name: true, amplitude: true, phaseDeg: true },
};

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
  const ports = await sql.getAllAsync<StoredRow<PortColumns>>(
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
    ...fromStored(port),
    isBundled: port.isBundled === 1,
    isCalibrated: port.isCalibrated === 1,
    constituents: byPort.get(port.id) ?? [],
  }));
}

/** Adds or overwrites ports, each with its whole set of constituents. */
export async function writePorts(sql: Sql, ports: readonly Port[]) {
  const stored = ports.map(toStored);
  await upsert(sql, PORTS, stored);
  await sql.runAsync(
    `DELETE FROM constituents WHERE portId IN (${ports.map(() => "?").join(", ")})`,
    ports.map(({ id }) => id),
  );
  await upsert(
    sql,
    CONSTITUENTS,
    stored.flatMap((port) => port.constituents),
  );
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
