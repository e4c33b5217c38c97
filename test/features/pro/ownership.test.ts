import { addNote, deleteNote, editNote } from "@/features/notes/noteActions";
import { activatePort } from "@/features/ports/activePort";
import { fieldsOf } from "@/features/ports/port";
import {
  addPort,
  deletePort,
  editPort,
  resetPort,
  setWaterLevel,
} from "@/features/ports/portActions";
import { readActivePort } from "@/features/ports/portQueries";
import { buyPro, checkProAtLaunch, restorePro } from "@/features/pro/ownership";
import { chooseUnit, readSettings } from "@/features/settings/settingsRow";
import { exportText, PAST } from "../../support/backups";
import { dump } from "../../support/contents";
import { install } from "../../support/database";
import { above, solarCove } from "../../support/samples";

const selling = { purchasePro: async () => "purchased" };
const owning = { restore: async () => "owned", isOwned: async () => true };
const disowning = { restore: async () => "not_owned", isOwned: async () => false };
const fail = () => Promise.reject(new Error("No connection"));
const unreachable = { purchasePro: fail, restore: fail, isOwned: fail };

afterEach(() => jest.useRealTimers());

test.each([
  ["a purchase", buyPro, selling, "purchased", true],
  ["a restore that finds it", restorePro, owning, "owned", true],
  ["a launch check that finds it", checkProAtLaunch, owning, "owned", true],
  ["a restore that finds nothing", restorePro, disowning, "not_owned", false],
  ["a launch check that finds nothing", checkProAtLaunch, disowning, "not_owned", false],
])("%s is recorded with its time", async (_, call, billing, status, isPro) => {
  const { database } = await install();
  jest.useFakeTimers({ now: new Date(PAST) });

  expect(await call(database, billing)).toEqual({ status });
  expect(await database.read(readSettings)).toMatchObject({ isPro, proCheckedAt: PAST });
});

test.each(["cancelled", "unavailable"])("a purchase that is %s changes nothing", async (status) => {
  const { sqlite, database } = await install();
  const before = dump(sqlite);

  expect(await buyPro(database, { purchasePro: async () => status })).toEqual({ status });
  expect(dump(sqlite)).toEqual(before);
});

test.each([
  ["a store out of reach", unreachable],
  ["a build with no store", undefined],
])("%s is unavailable, and changes neither Pro nor proCheckedAt", async (_, billing) => {
  for (const isPro of [false, true]) {
    const { database } = await install({ isPro, proCheckedAt: PAST });
    for (const call of [buyPro, restorePro, checkProAtLaunch]) {
      expect(await call(database, billing)).toEqual({ status: "unavailable" });
    }
    expect(await database.read(readSettings)).toMatchObject({ isPro, proCheckedAt: PAST });
  }
});

describe("a slow launch check", () => {
  function startCheck(database) {
    let answer;
    const pending = new Promise((resolve) => (answer = resolve));
    const checking = checkProAtLaunch(database, { isOwned: () => pending });
    return (isOwned) => {
      answer(isOwned);
      return checking;
    };
  }

  test("holds up no read or write", async () => {
    const { database } = await install();
    const finishCheck = startCheck(database);

    await chooseUnit(database, "ft");

    expect((await database.read(readSettings)).unit).toBe("ft");
    expect(await finishCheck(true)).toEqual({ status: "owned" });
  });

  test.each([
    ["purchase", buyPro, selling],
    ["restore", restorePro, owning],
  ])("never undoes a %s made since, even in the same millisecond", async (_, call, billing) => {
    const { database } = await install({ proCheckedAt: PAST });
    jest.useFakeTimers({ now: new Date(PAST) });
    const finishCheck = startCheck(database);

    await call(database, billing);
    await finishCheck(false);

    expect((await database.read(readSettings)).isPro).toBe(true);
  });
});

describe("revocation", () => {
  async function setUp() {
    const { sqlite, database, ports } = await install({ isPro: true });
    await editPort(database, ports[0].id, { fields: { ...fieldsOf(ports[0]), z0: 5 } });
    const customId = await addPort(database, { fields: solarCove });
    const noteId = await addNote(database, customId, { text: "Mooring 12", forDate: null });
    await activatePort(database, customId);
    return { sqlite, database, ports, customId, noteId };
  }

  test.each([checkProAtLaunch, restorePro])(
    "by %p moves a locked active port to the first free one",
    async (call) => {
      const { database, ports } = await setUp();

      const result = await call(database, disowning);

      expect(result).toMatchObject({ status: "revoked", newActivePort: { id: ports[0].id } });
      expect(await database.read(readActivePort)).toMatchObject({ z0: 5, isCalibrated: true });
      expect((await database.read(readSettings)).isPro).toBe(false);
    },
  );

  test("leaves a free active port active", async () => {
    const { database, ports } = await setUp();
    await activatePort(database, ports[1].id);

    expect(await checkProAtLaunch(database, disowning)).toEqual({ status: "revoked" });
    expect((await database.read(readActivePort)).id).toBe(ports[1].id);
  });

  test("deletes nothing, and an export still holds it all", async () => {
    const { database } = await setUp();
    const { ports, notes } = JSON.parse(await exportText(database));

    await checkProAtLaunch(database, disowning);

    expect([ports.length, notes.length]).toEqual([9, 1]);
    expect(JSON.parse(await exportText(database))).toMatchObject({ ports, notes });
  });

  test("stops every Pro write, as from an editor that was left open", async () => {
    const { sqlite, database, ports, customId, noteId } = await setUp();
    await checkProAtLaunch(database, disowning);
    const before = dump(sqlite);
    const note = { text: "Changed", forDate: null };

    for (const write of [
      () => addPort(database, { fields: solarCove }),
      () => editPort(database, customId, { fields: { ...solarCove, z0: 1 } }),
      () => editPort(database, ports[0].id, { fields: solarCove }),
      () => resetPort(database, ports[0].id),
      () => deletePort(database, customId),
      () => activatePort(database, customId),
      () => setWaterLevel(database, customId, above(1)),
      () => addNote(database, customId, note),
      () => editNote(database, noteId, note),
      () => deleteNote(database, noteId),
    ]) {
      await expect(write()).rejects.toThrow("needs Ebbmark Pro");
    }
    expect(dump(sqlite)).toEqual(before);
  });
});
