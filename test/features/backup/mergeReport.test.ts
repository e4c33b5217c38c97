import { firstWords } from "@/features/backup/firstWords";
import { previewImport } from "@/features/backup/importBackup";
import { readBackup } from "@/features/backup/readBackup";
import {
  backupOf,
  bundledPort,
  customPort,
  fileOf,
  FUTURE,
  manyOf,
  noteFor,
  restore,
} from "../../support/backups";
import { dump } from "../../support/contents";
import { install } from "../../support/database";

const newer = { updatedAt: FUTURE };

async function preview(inApp, inBackup) {
  const { database } = await install();
  await restore(database, backupOf(inApp));
  return previewImport(database, await readBackup(fileOf(backupOf(inBackup))));
}

test("it lists what is added, and says what the free tier locks", async () => {
  const ports = [bundledPort("boston", { markHeight: 1.2 }), customPort()];
  const notes = [noteFor("dover"), ...manyOf(1200, (id) => noteFor("boston", { id: `${id}` }))];

  expect(await preview({}, { ports, notes, settings: { activePortId: "dover" } })).toEqual({
    additions: [
      "Port: Dover",
      "Water level for Boston: 1.20 m",
      "1,200 notes for Boston",
      "1 note for Dover",
    ],
    overwrites: [],
    notices: [
      "1 custom port will be locked until you buy or restore Pro.",
      "1 note will be locked until you buy or restore Pro.",
      "Dover needs Ebbmark Pro, so the active port stays as it is.",
    ],
  });
});

test("it names each thing that is overwritten, as the app now shows it", async () => {
  const text = "Slip is weedy below the third ring,\nso launch from the beach";
  const inApp = { ports: [customPort({ markHeight: 1 })], notes: [noteFor("dover", { text })] };
  const inBackup = {
    ports: [
      bundledPort("boston", { z0: 2, constituents: [], stationId: null, isCalibrated: true }),
      customPort({ ...newer, name: "Deal", lat: 51.2, tzOffsetMin: 60, markHeight: -0.5 }),
    ],
    notes: [noteFor("dover", { ...newer, text: "Slip is clean" })],
    settings: { unit: "ft", appearance: "dark", activePortId: "boston" },
  };

  expect(await preview(inApp, inBackup)).toEqual({
    additions: [],
    overwrites: [
      "Port Boston: Z0, datum, constituents, data credit, calibration",
      "Port Dover: name (to Deal), position, time zone",
      "Water level for Dover: from 1.00 m to −0.50 m",
      'Note for Dover: "Slip is weedy below the third ring, so…"',
      "Unit: from metres to feet",
      "Appearance: from system to dark",
      "Active port: from San Francisco to Boston",
    ],
    notices: [],
  });
});

test("it gives heights in the user's unit", async () => {
  const settings = { unit: "ft" };
  const ports = [bundledPort("boston", { markHeight: 0.3048 })];
  const { additions } = await preview({ settings }, { ports, settings });
  expect(additions).toEqual(["Water level for Boston: 1.00 ft"]);
});

test("it says where the app's own version wins", async () => {
  const inApp = { ports: [customPort(newer)], notes: [noteFor("dover", newer)] };
  const inBackup = { ports: [customPort({ z0: 1 })], notes: [noteFor("dover", { text: "Old" })] };

  expect(await preview(inApp, inBackup)).toEqual({
    additions: [],
    overwrites: [],
    notices: [
      "This phone keeps its own version of Dover.",
      "This phone keeps its own version of 1 note.",
    ],
  });
});

test("when it lists nothing, not even a timestamp changes", async () => {
  const { sqlite, database } = await install();
  const stamped = (stamps) =>
    backupOf({
      ports: [bundledPort("boston", stamps), customPort(stamps)],
      notes: [noteFor("dover", stamps)],
    });
  await restore(database, stamped({}));
  const before = dump(sqlite);

  expect(await restore(database, stamped(newer))).toEqual({
    additions: [],
    overwrites: [],
    notices: [],
  });
  expect(dump(sqlite)).toEqual(before);
});

test("first words never split an emoji", () => {
  expect(firstWords(`a${"🌊".repeat(50)}`)).toBe(`a${"🌊".repeat(39)}…`);
});
