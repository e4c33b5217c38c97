import { fieldsOf } from "@/features/ports/port";
import { editPort } from "@/features/ports/portActions";
import { readPorts } from "@/features/ports/portQueries";
import { backupOf, bundledPort, customPort, FUTURE, noteFor, restore } from "../../support/backups";
import { portNamed, userData } from "../../support/contents";
import { install } from "../../support/database";

/** Edits Boston in the app, imports another copy of it, and gives the result. */
async function mergeBoston(edits, inBackup) {
  const { database, ports } = await install({ isPro: true });
  await editPort(database, ports[1].id, { fields: { ...fieldsOf(ports[1]), ...edits } });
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

test("stamps compare as instants, whatever their offsets, and a tie goes to the phone", async () => {
  const earlier = { z0: 1, updatedAt: "2027-01-18T12:00:00+05:00" };
  const later = { z0: 2, updatedAt: "2027-01-18T08:00:00Z" };
  expect((await mergeDover(earlier, later)).z0).toBe(2);
  expect((await mergeDover(later, earlier)).z0).toBe(2);
  expect((await mergeDover({ z0: 1 }, { z0: 2 })).z0).toBe(1);
});

test("seed values stay sample data, whatever a file claims", async () => {
  expect((await mergeBoston({}, { ...newer, isCalibrated: true })).isCalibrated).toBe(false);
});

describe("a station that was added on both phones", () => {
  const station = (id, changes = {}) =>
    customPort({ id, stationId: "ticon/dover", isCalibrated: false, ...changes });

  async function merge(onPhone, inBackup) {
    const { database } = await install({ isPro: true });
    const withNotes = (ports) =>
      backupOf({
        ports,
        notes: ports.map(({ id }) => noteFor(id, { id, text: id })),
        settings: { activePortId: ports[0].id },
      });
    for (const ports of [onPhone, inBackup, inBackup]) await restore(database, withNotes(ports));

    const { ports, activePort } = await userData(database);
    const customs = ports.filter(({ isBundled }) => !isBundled);
    const notes = Object.fromEntries(
      customs.map(({ id, notes }) => [id, notes.map(({ text }) => text).sort()]),
    );
    return { customs, notes, activePort };
  }

  test("is one port with the notes of both, though releases give it other constants", async () => {
    const { customs, notes, activePort } = await merge(
      [station("ours")],
      [station("theirs", { ...newer, z0: 3.71 })],
    );
    expect(customs).toMatchObject([{ id: "ours", z0: 3.71, isCalibrated: false }]);
    expect(notes).toEqual({ ours: ["ours", "theirs"] });
    expect(activePort).toBe("ours");
  });

  test("is two ports if either is calibrated", async () => {
    const apart = { ours: ["ours"], theirs: ["theirs"] };
    expect((await merge([station("ours", calibrated)], [station("theirs")])).notes).toEqual(apart);
    expect((await merge([station("ours")], [station("theirs", calibrated)])).notes).toEqual(apart);
  });

  test("is two ports, each with its own notes, if they are named for different places", async () => {
    const { notes } = await merge([station("ours")], [station("theirs", { name: "Beach" })]);
    expect(notes).toEqual({ ours: ["ours"], theirs: ["theirs"] });
  });

  test("stays two ports where one phone has it twice, and pairs by name", async () => {
    const twice = [station("beach", { name: "Beach" }), station("theirs")];
    expect((await merge([station("ours")], twice)).notes).toEqual({
      beach: ["beach"],
      ours: ["ours", "theirs"],
    });
  });
});

test.each([[[{ name: "M2", amplitude: 1, phaseDeg: 10 }]], [[]]])(
  "the winner's constituents replace the whole set: %j",
  async (constituents) => {
    const merged = await mergeBoston({}, { ...calibrated, constituents });
    expect(merged.constituents).toEqual(constituents);
  },
);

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
