import { Refusal } from "@/core/failures";
import { inTransaction, type Sql } from "./connection";

// Entry n takes the database from version n to n + 1. Once released, an entry never changes.
const MIGRATIONS = [
  `
  CREATE TABLE ports (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    tzOffsetMin INTEGER NOT NULL,
    timeZone TEXT,
    z0 REAL NOT NULL,
    datum TEXT,
    stationId TEXT,
    markHeight REAL,
    isBundled INTEGER NOT NULL,
    isCalibrated INTEGER NOT NULL,
    seedKey TEXT UNIQUE,
    sortOrder INTEGER NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    CHECK (isBundled = (seedKey IS NOT NULL))
  ) STRICT;

  CREATE TABLE constituents (
    id TEXT PRIMARY KEY,
    portId TEXT NOT NULL REFERENCES ports (id) ON DELETE CASCADE,
    name TEXT NOT NULL,
    amplitude REAL NOT NULL,
    phaseDeg REAL NOT NULL,
    UNIQUE (portId, name)
  ) STRICT;

  CREATE TABLE notes (
    id TEXT PRIMARY KEY,
    portId TEXT NOT NULL REFERENCES ports (id) ON DELETE CASCADE,
    text TEXT NOT NULL,
    forDate TEXT,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT;
  CREATE INDEX notesByAge ON notes (portId, createdAt);
  CREATE INDEX notesByDate ON notes (portId, forDate, createdAt);

  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    disclaimerAcceptedAt TEXT,
    activePortId TEXT REFERENCES ports (id) ON DELETE SET NULL,
    unit TEXT NOT NULL DEFAULT 'm',
    appearance TEXT NOT NULL DEFAULT 'system',
    isPro INTEGER NOT NULL DEFAULT 0,
    proCheckedAt TEXT,
    seededAt TEXT
  ) STRICT;
  INSERT INTO settings (id) VALUES (1);
  `,
  `
  ALTER TABLE ports ADD COLUMN markSide TEXT NOT NULL DEFAULT 'above';
  ALTER TABLE ports ADD COLUMN markUpdatedAt TEXT;
  UPDATE ports SET markUpdatedAt = updatedAt WHERE markHeight IS NOT NULL;

  -- Version 1 moved updatedAt for a level too, which would now pass for an edit of a bundled port.
  UPDATE ports SET updatedAt = createdAt
  WHERE NOT isCalibrated AND seedKey = lower(replace(name, ' ', '-'));
  `,
];

export async function migrate(sql: Sql) {
  const [header] = await sql.getAllAsync<{ user_version: number }>("PRAGMA user_version", []);
  const version = header?.user_version ?? 0;
  if (version === MIGRATIONS.length) return;
  if (version > MIGRATIONS.length) {
    throw new Refusal("It was saved by a newer version of Ebbmark. Update the app to open it.");
  }

  await inTransaction(sql, async () => {
    for (const migration of MIGRATIONS.slice(version)) await sql.execAsync(migration);
    await sql.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
