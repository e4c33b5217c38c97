import type { App } from "./App";

const NOTE = "Launched at half tide; weed on the lower slip, and a good eddy behind the mole. ";

/** From Home: imports this many more ports, and notes of which half go to the first port. */
export async function importSampleData(app: App, counts: { customPorts: number; notes: number }) {
  await app.tap("Settings");
  const backup = withSampleData(await app.exportBackup(), counts);
  await app.tap("Import backup");
  await app.chooseBackup(backup);
  await app.tap("Import");
  await app.text("Backup imported").waitFor();
  await app.heading("Settings").waitFor();
  await app.tap("Back");
}

export function withSampleData(exported: string, counts: { customPorts: number; notes: number }) {
  const backup = JSON.parse(exported);
  for (let index = 0; index < counts.customPorts; index++) {
    const identity = { id: `harbour-${index}`, name: `Harbour ${index + 1}`, sortOrder: 8 + index };
    backup.ports.push({ ...backup.ports[index % 8], ...identity, isBundled: false, seedKey: null });
  }

  const nowMs = Date.parse(backup.exportedAt);
  const daysAgo = (days: number) => new Date(nowMs - days * 86_400_000).toISOString();
  backup.notes = Array.from({ length: counts.notes }, (_, index) => ({
    id: `note-${index}`,
    portId: backup.ports[index % 2 === 0 ? 0 : 1 + (index % (backup.ports.length - 1))].id,
    text: `Note ${index}. ${NOTE.repeat(1 + (index % 3))}`.trim(),
    forDate: index % 3 === 0 ? daysAgo((index % 400) - 6).slice(0, 10) : null,
    createdAt: daysAgo(index / 10),
    updatedAt: daysAgo(index / 10),
  }));
  return JSON.stringify(backup);
}
