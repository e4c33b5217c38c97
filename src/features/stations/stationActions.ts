import { Refusal } from "@/core/failures";
import type { Database } from "@/core/storage/database";
import { sameHarmonics } from "@/core/tides/harmonics";
import { requireAvailablePort } from "@/features/ports/activePort";
import { seedOf } from "@/features/ports/bundledPorts";
import { fieldsOf, type Port, type Station } from "@/features/ports/port";
import { insertPort, revisePort } from "@/features/ports/portActions";
import { readPorts } from "@/features/ports/portQueries";
import { isPortAvailable } from "@/features/pro/limits";
import { readSettings, writeSettings } from "@/features/settings/settingsRow";
import { isMisnamed } from "./corrections";
import { loadCatalogue, type Catalogue } from "./loadStation";
import { traceSource } from "./source";

/**
 * The port that already stands for a station, if the tier opens it. One that was calibrated and
 * renamed is some other place by now, and a bundled port may have older constants than the station.
 */
export function findSavedPort(
  ports: readonly Port[],
  station: Station,
  { catalogue, isPro }: { catalogue: Catalogue; isPro: boolean },
): Port | undefined {
  return ports.find((port) => {
    const source = traceSource(port, catalogue);
    const origin = source.station;
    if (origin?.stationId !== station.stationId || !isPortAvailable(port, isPro)) return false;
    if (isMisnamed(port, source)) return false;
    return port.isCalibrated
      ? port.name === station.name || port.name === seedOf(port)?.name
      : sameHarmonics(origin, station);
  });
}

/** Makes a station the active port, saving it first unless it is saved already. */
export async function adoptStation(database: Database, station: Station) {
  const catalogue = await loadCatalogue();
  await database.write(async (sql) => {
    const { isPro } = await readSettings(sql);
    const saved = findSavedPort(await readPorts(sql), station, { catalogue, isPro });
    const activePortId = saved?.id ?? (await insertPort(sql, { fields: station, station }));
    await writeSettings(sql, { activePortId });
  });
}

/** Saves a port as a correction left it. The mistake was ours, so both tiers may. */
export function takeCorrection(database: Database, corrected: Port, clearsLevel: boolean) {
  return database.write(async (sql) => {
    const port = await requireAvailablePort(sql, corrected.id);
    if (port.updatedAt !== corrected.updatedAt) {
      throw new Refusal(`${port.name} has just changed. Look at it again first.`);
    }

    const { datum, stationId, isCalibrated } = corrected;
    const level = clearsLevel ? null : port.level;
    await revisePort(sql, port, { ...fieldsOf(corrected), datum, stationId, isCalibrated, level });
  });
}
