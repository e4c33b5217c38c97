import { exportBackup } from "@/features/backup/exportBackup";
import { addNote } from "@/features/notes/noteActions";
import { addPort, deletePort } from "@/features/ports/portActions";
import { backupOf, customPort, exportText, manyOf, noteFor, restore } from "../../support/backups";
import { install } from "../../support/database";
import { solarCove } from "../../support/samples";

afterEach(() => jest.useRealTimers());

test("the file holds every port and note, and nothing about Pro", async () => {
  const now = "2027-01-18T09:30:00.000Z";
  jest.useFakeTimers({ now: new Date(now) });
  const { database, ports } = await install({ isPro: true, unit: "ft", appearance: "dark" });
  const portId = await addPort(database, { fields: solarCove });
  const noteId = await addNote(database, portId, { text: "Calm", forDate: "2027-02-01" });
  const stamps = { createdAt: now, updatedAt: now };

  expect(JSON.parse(await exportText(database))).toEqual({
    version: 1,
    exportedAt: now,
    ports: [
      {
        ...solarCove,
        ...stamps,
        id: portId,
        isBundled: false,
        isCalibrated: true,
        seedKey: null,
        sortOrder: -1,
        datum: null,
        stationId: null,
        markHeight: null,
        markSide: "above",
        markUpdatedAt: null,
        constituents: [{ id: expect.any(String), portId, name: "S2", amplitude: 1, phaseDeg: 90 }],
      },
      ...ports.map(({ id, seedKey }) => expect.objectContaining({ id, seedKey, isBundled: true })),
    ],
    notes: [{ id: noteId, portId, text: "Calm", forDate: "2027-02-01", ...stamps }],
    settings: { unit: "ft", activePortId: ports[0].id, appearance: "dark" },
  });
});

test.each(["saved", "cancelled", "handed-over"])(
  "it is named by the phone's clock, and passes on the outcome %s",
  async (outcome) => {
    jest.useFakeTimers({ now: new Date(2027, 0, 18, 21, 5, 9) });
    const { database } = await install();
    const save = jest.fn().mockResolvedValue(outcome);

    expect(await exportBackup(database, { save })).toBe(outcome);
    expect(save).toHaveBeenCalledWith("ebbmark-backup-2027-01-18-210509.json", expect.any(String));
  },
);

test("a failed write rejects", async () => {
  const { database } = await install();
  const save = jest.fn().mockRejectedValue(new Error("No space left"));
  await expect(exportBackup(database, { save })).rejects.toThrow("No space left");
});

test("a failed read rejects and saves no partial file", async () => {
  const { sqlite, database } = await install();
  const save = jest.fn();
  sqlite.failWhen = (statement) => statement.includes("FROM notes");

  await expect(exportBackup(database, { save })).rejects.toThrow("disk I/O error");
  expect(save).not.toHaveBeenCalled();
});

test("a delete made during a long export doesn't tear it", async () => {
  const { database } = await install({ isPro: true });
  const notes = manyOf(1200, (index) => noteFor("dover", { id: `note-${index}` }));
  await restore(database, backupOf({ ports: [customPort()], notes }));

  const [text] = await Promise.all([exportText(database), deletePort(database, "dover")]);

  expect(JSON.parse(text).notes).toEqual(notes);
  expect(JSON.parse(await exportText(database)).notes).toEqual([]);
});
