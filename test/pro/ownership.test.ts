import { addNote, deleteNote, editNote } from "@/notes/noteActions";
import { activatePort } from "@/ports/activePort";
import { fieldsOf } from "@/ports/port";
import { addPort, deletePort, editPort, resetPort, setWaterLevel } from "@/ports/portActions";
import { readActivePort } from "@/ports/portQueries";
import { chooseUnit, readSettings } from "@/preferences/settingsRow";
import { buyPro, checkProAtLaunch, restorePro } from "@/pro/ownership";
import { exportText, PAST } from "../support/backups";
import { dump } from "../support/contents";
import { install } from "../support/database";
import { solarCove } from "../support/samples";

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
  const { store } = await install();
  jest.useFakeTimers({ now: new Date(PAST) });

  expect(await call(store, billing)).toEqual({ status });
  expect(await store.read(readSettings)).toMatchObject({ isPro, proCheckedAt: PAST });
});

test.each(["cancelled", "unavailable"])("a purchase that is %s changes nothing", async (status) => {
  const { database, store } = await install();
  const before = dump(database);

  expect(await buyPro(store, { purchasePro: async () => status })).toEqual({ status });
  expect(dump(database)).toEqual(before);
});

test.each([
  ["a store out of reach", unreachable],
  ["a build with no store", undefined],
])("%s is unavailable, and changes neither Pro nor proCheckedAt", async (_, billing) => {
  for (const isPro of [false, true]) {
    const { store } = await install({ isPro, proCheckedAt: PAST });
    for (const call of [buyPro, restorePro, checkProAtLaunch]) {
      expect(await call(store, billing)).toEqual({ status: "unavailable" });
    }
    expect(await store.read(readSettings)).toMatchObject({ isPro, proCheckedAt: PAST });
  }
});

describe("a slow launch check", () => {
  function startCheck(store) {
    let answer;
    const pending = new Promise((resolve) => (answer = resolve));
    const checking = checkProAtLaunch(store, { isOwned: () => pending });
    return (isOwned) => {
      answer(isOwned);
      return checking;
    };
  }

  test("holds up no read or write", async () => {
    const { store } = await install();
    const finishCheck = startCheck(store);

    await chooseUnit(store, "ft");

    expect((await store.read(readSettings)).unit).toBe("ft");
    expect(await finishCheck(true)).toEqual({ status: "owned" });
  });

  test.each([
    ["purchase", buyPro, selling],
    ["restore", restorePro, owning],
  ])("never undoes a %s made since, even in the same millisecond", async (_, call, billing) => {
    const { store } = await install({ proCheckedAt: PAST });
    jest.useFakeTimers({ now: new Date(PAST) });
    const finishCheck = startCheck(store);

    await call(store, billing);
    await finishCheck(false);

    expect((await store.read(readSettings)).isPro).toBe(true);
  });
});

describe("revocation", () => {
  async function setUp() {
    const { database, store, ports } = await install({ isPro: true });
    await editPort(store, ports[0].id, { fields: { ...fieldsOf(ports[0]), z0: 5 } });
    const customId = await addPort(store, { fields: solarCove });
    const noteId = await addNote(store, customId, { text: "Mooring 12", forDate: null });
    await activatePort(store, customId);
    return { database, store, ports, customId, noteId };
  }

  test.each([checkProAtLaunch, restorePro])(
    "by %p moves a locked active port to the first free one",
    async (call) => {
      const { store, ports } = await setUp();

      const result = await call(store, disowning);

      expect(result).toMatchObject({ status: "revoked", newActivePort: { id: ports[0].id } });
      expect(await store.read(readActivePort)).toMatchObject({ z0: 5, isCalibrated: true });
      expect((await store.read(readSettings)).isPro).toBe(false);
    },
  );

  test("leaves a free active port active", async () => {
    const { store, ports } = await setUp();
    await activatePort(store, ports[1].id);

    expect(await checkProAtLaunch(store, disowning)).toEqual({ status: "revoked" });
    expect((await store.read(readActivePort)).id).toBe(ports[1].id);
  });

  test("deletes nothing, and an export still holds it all", async () => {
    const { store } = await setUp();
    const { ports, notes } = JSON.parse(await exportText(store));

    await checkProAtLaunch(store, disowning);

    expect([ports.length, notes.length]).toEqual([9, 1]);
    expect(JSON.parse(await exportText(store))).toMatchObject({ ports, notes });
  });

  test("stops every Pro write, as from an editor that was left open", async () => {
    const { database, store, ports, customId, noteId } = await setUp();
    await checkProAtLaunch(store, disowning);
    const before = dump(database);
    const note = { text: "Changed", forDate: null };

    for (const write of [
      () => addPort(store, { fields: solarCove }),
      () => editPort(store, customId, { fields: { ...solarCove, z0: 1 } }),
      () => editPort(store, ports[0].id, { fields: solarCove }),
      () => resetPort(store, ports[0].id),
      () => deletePort(store, customId),
      () => activatePort(store, customId),
      () => setWaterLevel(store, customId, 1),
      () => addNote(store, customId, note),
      () => editNote(store, noteId, note),
      () => deleteNote(store, noteId),
    ]) {
      await expect(write()).rejects.toThrow("needs Ebbmark Pro");
    }
    expect(dump(database)).toEqual(before);
  });
});
