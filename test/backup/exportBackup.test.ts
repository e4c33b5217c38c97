import { exportBackup } from "@/backup/exportBackup";
import { addNote } from "@/notes/noteActions";
import { addPort, deletePort } from "@/ports/portActions";
import { backupOf, customPort, exportText, manyOf, noteFor, restore } from "../support/backups";
import { install } from "../support/database";
import { solarCove } from "../support/samples";

afterEach(() => jest.useRealTimers());

test("the file holds every port and note, and nothing about Pro", async () => {
  const now = "2027-01-18T09:30:00.000Z";
  jest.useFakeTimers({ now: new Date(now) });
  const { store, ports } = await install({ isPro: true, unit: "ft", appearance: "dark" });
  const portId = await addPort(store, { fields: solarCove });
  const noteId = await addNote(store, portId, { text: "Calm", forDate: "2027-02-01" });
  const stamps = { createdAt: now, updatedAt: now };

  expect(JSON.parse(await exportText(store))).toEqual({
    version: 1,
    exportedAt: now,
    ports: [
      ...ports.map(({ id, seedKey }) => expect.objectContaining({ id, seedKey, isBundled: true })),
      {
        ...solarCove,
        ...stamps,
        id: portId,
        isBundled: false,
        isCalibrated: true,
        seedKey: null,
        sortOrder: 8,
        datum: null,
        stationId: null,
        markHeight: null,
        constituents: [{ id: expect.any(String), portId, name: "S2", amplitude: 1, phaseDeg: 90 }],
      },
    ],
    notes: [{ id: noteId, portId, text: "Calm", forDate: "2027-02-01", ...stamps }],
    settings: { unit: "ft", activePortId: ports[0].id, appearance: "dark" },
  });
});

test.each(["saved", "cancelled", "handed-over"])(
  "it is named by the phone's clock, and passes on the outcome %s",
  async (outcome) => {
    jest.useFakeTimers({ now: new Date(2027, 0, 18, 21, 5, 9) });
    const { store } = await install();
    const save = jest.fn().mockResolvedValue(outcome);

    expect(await exportBackup(store, { save })).toBe(outcome);
    expect(save).toHaveBeenCalledWith("ebbmark-backup-2027-01-18-210509.json", expect.any(String));
  },
);

test("a failed write rejects", async () => {
  const { store } = await install();
  const save = jest.fn().mockRejectedValue(new Error("No space left"));
  await expect(exportBackup(store, { save })).rejects.toThrow("No space left");
});

test("a failed read rejects and saves no partial file", async () => {
  const { database, store } = await install();
  const save = jest.fn();
  database.failWhen = (statement) => statement.includes("FROM notes");

  await expect(exportBackup(store, { save })).rejects.toThrow("disk I/O error");
  expect(save).not.toHaveBeenCalled();
});

test("a delete made during a long export doesn't tear it", async () => {
  const { store } = await install({ isPro: true });
  const notes = manyOf(1200, (index) => noteFor("dover", { id: `note-${index}` }));
  await restore(store, backupOf({ ports: [customPort()], notes }));
  let deleting;

  const text = await exportText(store, (fraction) => {
    if (fraction > 0) deleting ??= deletePort(store, "dover");
  });
  await deleting;

  expect(JSON.parse(text).notes).toEqual(notes);
  expect(JSON.parse(await exportText(store)).notes).toEqual([]);
});
