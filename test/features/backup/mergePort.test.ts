import { fieldsOf } from "@/features/ports/port";
import { editPort, resetPort, setWaterLevel } from "@/features/ports/portActions";
import { readPorts } from "@/features/ports/portQueries";
import { backupOf, bundledPort, customPort, FUTURE, restore } from "../../support/backups";
import { portNamed } from "../../support/contents";
import { install } from "../../support/database";
import { above } from "../../support/samples";

/** Edits Boston in the app, imports another copy of it, and gives the result. */
async function mergeBoston({ markHeight = null, ...edits }, inBackup) {
  const { database, ports } = await install({ isPro: true });
  await editPort(database, ports[1].id, { fields: { ...fieldsOf(ports[1]), ...edits } });
  await setWaterLevel(database, ports[1].id, above(markHeight));
  await restore(database, backupOf({ ports: [bundledPort("boston", inBackup)] }));
  return (await database.read(readPorts))[1];
}

async function mergeDover(inApp, inBackup) {
  const { database } = await install();
  await restore(database, backupOf({ ports: [customPort(inApp)] }));
  await restore(database, backupOf({ ports: [customPort(inBackup)] }));
  return portNamed(database, "Dover");
}

const newer = { updatedAt: FUTURE };
const calibrated = { z0: 9, isCalibrated: true };

describe("who wins", () => {
  test.each([
    [
      "an older calibration in the backup beats a rename",
      { name: "Ours" },
      calibrated,
      { name: "Boston", z0: 9 },
    ],
    [
      "a calibration in the app beats a newer rename",
      { z0: 5 },
      { ...newer, name: "Theirs" },
      { name: "Boston", z0: 5 },
    ],
    ["a newer calibration in the backup wins", { z0: 5 }, { ...calibrated, ...newer }, { z0: 9 }],
    ["a newer calibration in the app wins", { z0: 5 }, calibrated, { z0: 5 }],
    ["an older rename beats the app's untouched port", {}, { name: "Theirs" }, { name: "Theirs" }],
    ["a rename beats the backup's newer untouched port", { name: "Ours" }, newer, { name: "Ours" }],
    [
      "the newer of two renames wins",
      { name: "Ours" },
      { ...newer, name: "Theirs" },
      { name: "Theirs" },
    ],
    [
      "seed values that claim to be calibrated don't win",
      { z0: 5 },
      { ...newer, isCalibrated: true },
      { z0: 5 },
    ],
    [
      "seed values in another order don't win",
      { name: "Ours" },
      { ...newer, constituents: [...bundledPort("boston").constituents].reverse() },
      { name: "Ours" },
    ],
  ])("%s", async (_, inApp, inBackup, expected) => {
    expect(await mergeBoston(inApp, inBackup)).toMatchObject(expected);
  });

  test("a port that was reset equals its seed again, so a backup undoes the reset", async () => {
    const { database, ports } = await install({ isPro: true });
    const backup = backupOf({ ports: [bundledPort("boston", calibrated)] });
    await restore(database, backup);
    await resetPort(database, ports[1].id);

    await restore(database, backup);

    expect(await portNamed(database, "Boston")).toMatchObject(calibrated);
  });

  test("custom ports follow the same rules, and a tie goes to the app", async () => {
    expect((await mergeDover({ z0: 1 }, { z0: 2, ...newer })).z0).toBe(2);
    expect((await mergeDover({ z0: 1 }, { z0: 2, ...newer, isCalibrated: false })).z0).toBe(1);
    expect((await mergeDover({ z0: 1 }, { z0: 2 })).z0).toBe(1);
  });

  test("stamps compare as instants, whatever their offsets", async () => {
    const earlier = { z0: 1, updatedAt: "2027-01-18T12:00:00+05:00" };
    const later = { z0: 2, updatedAt: "2027-01-18T08:00:00Z" };
    expect((await mergeDover(earlier, later)).z0).toBe(2);
    expect((await mergeDover(later, earlier)).z0).toBe(2);
  });
});

test.each([[[{ name: "M2", amplitude: 1, phaseDeg: 10 }]], [[]]])(
  "the winner's constituents replace the whole set: %j",
  async (constituents) => {
    const merged = await mergeBoston({}, { ...calibrated, constituents });
    expect(merged.constituents).toEqual(constituents);
  },
);

describe("the water level", () => {
  test.each([
    ["is the backup's when it wins", { markHeight: 1 }, { ...calibrated, markHeight: 0 }, 0],
    ["is the app's when it wins", { z0: 5, markHeight: 0 }, { ...newer, markHeight: 2 }, 0],
    ["stays when the backup wins with none", { markHeight: 1 }, calibrated, 1],
    ["arrives when the app wins with none", { z0: 5 }, { markHeight: 2 }, 2],
    ["arrives on an untouched port", {}, { markHeight: 2 }, 2],
    ["is the app's newer one when both equal the seed", { markHeight: 1 }, { markHeight: 2 }, 1],
    ["is the backup's newer one likewise", { markHeight: 1 }, { ...newer, markHeight: 2 }, 2],
  ])("%s", async (_, inApp, inBackup, expected) => {
    expect((await mergeBoston(inApp, inBackup)).level.height).toBe(expected);
  });
});

describe("a file without the optional fields", () => {
  const seeded = { timeZone: "America/New_York", datum: "MLLW", stationId: "noaa/8443970" };

  test("leaves a bundled port its summer time, datum and credit", async () => {
    expect(await mergeBoston({}, { name: "Theirs" })).toMatchObject({ ...seeded, name: "Theirs" });
  });

  test("keeps no zone for another offset, and no datum for another Z0", async () => {
    const merged = await mergeBoston({}, { ...calibrated, tzOffsetMin: 60 });
    expect(merged).toMatchObject({ ...seeded, timeZone: null, datum: null });
  });

  test("takes them from the seed when the app's copy has moved away from it", async () => {
    const inApp = { tzOffsetMin: 60, timeZone: "Europe/Oslo", z0: 5 };
    const inBackup = { ...newer, isCalibrated: true, constituents: [] };
    expect(await mergeBoston(inApp, inBackup)).toMatchObject(seeded);
  });

  test("leaves a custom port its own", async () => {
    const own = { timeZone: "Europe/London", datum: "LAT", stationId: "ticon/dover" };
    expect(await mergeDover(own, { ...newer, lat: 51 })).toMatchObject({ ...own, lat: 51 });
  });

  test("differs from one that sets them to null", async () => {
    const none = { timeZone: null, datum: null, stationId: null };
    expect(await mergeBoston({}, none)).toMatchObject(none);
  });
});
