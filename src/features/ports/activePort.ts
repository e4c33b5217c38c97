import { createContext } from "react";
import { Refusal } from "@/core/failures";
import type { Sql } from "@/core/storage/connection";
import type { Database } from "@/core/storage/database";
import { isPortAvailable } from "@/features/pro/limits";
import { readSettings, writeSettings } from "@/features/settings/settingsRow";
import { useProvided } from "@/services/services";
import type { Port } from "./port";
import { readPort, readPorts } from "./portQueries";

export const ActivePortContext = createContext<Port | null>(null);

export function useActivePort(): Port {
  return useProvided(ActivePortContext);
}

/** Reads a port for a write, refusing one that is gone or that the tier locks. */
export async function requireAvailablePort(sql: Sql, id: string): Promise<Port> {
  const port = await readPort(sql, id);
  if (!port) throw new Refusal("That port no longer exists");
  const { isPro } = await readSettings(sql);
  if (!isPortAvailable(port, isPro)) throw new Refusal(`${port.name} needs Ebbmark Pro`);
  return port;
}

export function activatePort(database: Database, id: string) {
  return database.write(async (sql) => {
    await requireAvailablePort(sql, id);
    await writeSettings(sql, { activePortId: id });
  });
}

/** Replaces a deleted or locked active port with the first available one, which it returns. */
export async function replaceLostActivePort(sql: Sql): Promise<Port | undefined> {
  const { activePortId, isPro } = await readSettings(sql);
  const active = activePortId === null ? undefined : await readPort(sql, activePortId);
  if (active && isPortAvailable(active, isPro)) return undefined;

  const first = (await readPorts(sql)).find((port) => isPortAvailable(port, isPro));
  if (first) await writeSettings(sql, { activePortId: first.id });
  return first;
}
