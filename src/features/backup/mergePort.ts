import isEqual from "fast-deep-equal";
import { sameHarmonics } from "@/core/tides/harmonics";
import { asSeeded, seedOf } from "@/features/ports/bundledPorts";
import { fieldsOf, type Port } from "@/features/ports/port";
import type { Seed } from "@/features/ports/seeds";
import type { BackupPort } from "./backupFormat";
import { portDifferences, type PortContent } from "./portDifferences";

/** One of the backup's records: the app's copy if it has one, and what it is to hold. */
export type Merge<Item> = {
  before: Item | undefined;
  /** The same object as `before` when there is nothing to write. */
  after: Item;
  /** The backup's copy differs, but the app's wins. */
  isOverruled: boolean;
};

/** A port that the app lacks is always custom, so no edit to a file can unlock it. */
export function appendPort(incoming: BackupPort, sortOrder: number): Merge<Port> {
  const { id, level, levelUpdatedAt, createdAt, updatedAt } = incoming;
  const after = {
    ...contentOf(incoming),
    ...{ id, level, levelUpdatedAt, createdAt, updatedAt },
    isBundled: false,
    seedKey: null,
    sortOrder,
  };
  return { before: undefined, after, isOverruled: false };
}

/** Settles between two copies of a port. It keeps the app's id and place in the list. */
export function mergePort(local: Port, incoming: BackupPort): Merge<Port> {
  const seed = seedOf(local);
  const lead = rankOf(contentOf(incoming), seed) - rankOf(local, seed);
  const backupWins = lead === 0 ? incoming.updatedAt > local.updatedAt : lead > 0;

  const { level, levelUpdatedAt, updatedAt } = incoming;
  const restored = { ...local, ...contentOf(incoming, local), level, levelUpdatedAt, updatedAt };
  const [winner, loser] = backupWins ? [restored, local] : [local, restored];
  const merged = winner.level
    ? winner
    : { ...winner, level: loser.level, levelUpdatedAt: loser.levelUpdatedAt };

  return {
    before: local,
    after: hasEverythingIn(local, merged) ? local : merged,
    isOverruled: !hasEverythingIn(merged, restored),
  };
}

/** Calibrated beats uncalibrated, and any edit beats a port that still equals its seed. */
function rankOf(port: PortContent, seed: Seed | undefined): number {
  if (port.isCalibrated) return 2;
  return seed && portDifferences(port, asSeeded(seed)).length === 0 ? 0 : 1;
}

/** Whether a port already has everything that another copy of it says. */
function hasEverythingIn(port: Port, copy: Port): boolean {
  const hasLevel = copy.level === null || isEqual(copy.level, port.level);
  return hasLevel && portDifferences(port, copy).length === 0;
}

/**
 * A field that the file leaves out comes from the app's copy or the seed, where it is still true:
 * a zone for the same offset, and a datum for the same Z0.
 */
function contentOf(incoming: BackupPort, local?: Port): PortContent {
  const seed = seedOf(incoming);
  const known = [local, seed].filter((port) => port !== undefined);
  const origin = known.find((port) => sameHarmonics(port, incoming)) ?? seed ?? local;
  const {
    timeZone = known.find((port) => port.tzOffsetMin === incoming.tzOffsetMin)?.timeZone ?? null,
    datum = known.find((port) => port.z0 === incoming.z0)?.datum ?? null,
    stationId = origin?.stationId ?? null,
  } = incoming;

  // The bundled constants are sample data, whatever a file claims for them.
  const isCalibrated = incoming.isCalibrated && !(seed && sameHarmonics(seed, incoming));
  return { ...fieldsOf({ ...incoming, timeZone }), datum, stationId, isCalibrated };
}
