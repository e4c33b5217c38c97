import { randomUUID } from "expo-crypto";
import type { Sql } from "@/core/storage/connection";
import { timestamp } from "@/core/storage/records";
import { readSettings, writeSettings } from "@/features/settings/settingsRow";
import { fieldsOf, type Port } from "./port";
import { writePorts } from "./portQueries";
import { SEEDS, type Seed } from "./seeds";

export function seedOf({ seedKey }: Pick<Port, "seedKey">): Seed | undefined {
  return SEEDS.find((seed) => seed.seedKey === seedKey);
}

/** Everything about a port that its seed decides. */
export function asSeeded(seed: Seed) {
  return { ...fieldsOf(seed), datum: seed.datum, stationId: seed.stationId, isCalibrated: false };
}

/** Creates the bundled ports on the first launch, and never again. */
export async function seedOnce(sql: Sql) {
  if ((await readSettings(sql)).seededAt !== null) return;

  const now = timestamp();
  const ports = SEEDS.map((seed, sortOrder) => ({
    ...asSeeded(seed),
    id: randomUUID(),
    isBundled: true,
    seedKey: seed.seedKey,
    sortOrder,
    level: null,
    levelUpdatedAt: null,
    createdAt: now,
    updatedAt: now,
  }));
  await writePorts(sql, ports);
  await writeSettings(sql, { seededAt: now, activePortId: ports[0]?.id ?? null });
}
