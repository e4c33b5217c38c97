import { readSettings, writeSettings } from "@/preferences/settingsRow";
import type { Sql } from "@/storage/connection";
import type { Store } from "@/storage/store";
import { Refusal } from "@/text/Refusal";
import { isPortAvailable } from "@/tier/limits";
import type { Port } from "./port";
import { readPort, readPorts } from "./portQueries";

/** Reads a port for a write, refusing one that is gone or that the tier locks. */
export async function requireAvailablePort(sql: Sql, id: string): Promise<Port> {
  const port = await readPort(sql, id);
  if (!port) throw new Refusal("That port no longer exists");
  const { isPro } = await readSettings(sql);
  if (!isPortAvailable(port, isPro)) throw new Refusal(`${port.name} needs Ebbmark Pro`);
  return port;
}

export function activatePort(store: Store, id: string) {
  return store.write(async (sql) => {
    await requireAvailablePort(sql, id);
    await writeSettings(sql, { activePortId: id });
  });
}

/** Replaces a deleted or locked active port with the first available one, which it returns. */
export async function replaceLostActivePort(sql: Sql): Promise<Port | undefined> {
  const { activePortId, isPro } = await readSettings(sql);
  const available = (await readPorts(sql)).filter((port) => isPortAvailable(port, isPro));
  const [first] = available;
  if (!first || available.some(({ id }) => id === activePortId)) return undefined;

  await writeSettings(sql, { activePortId: first.id });
  return first;
}
