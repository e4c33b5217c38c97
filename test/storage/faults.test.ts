import { addNote, deleteNote, editNote } from "@/notes/noteActions";
import { activatePort } from "@/ports/activePort";
import { seedOnce } from "@/ports/bundledPorts";
import { addPort, deletePort, editPort, resetPort, setWaterLevel } from "@/ports/portActions";
import { acceptDisclaimer, chooseAppearance, chooseUnit } from "@/preferences/settingsRow";
import { buyPro, checkProAtLaunch, restorePro } from "@/pro/ownership";
import { migrate } from "@/storage/migrations";
import { openStore } from "@/storage/store";
import { backupOf, bundledPort, customPort, manyOf, noteFor, restore } from "../support/backups";
import { dump, userData } from "../support/contents";
import { createDatabase, install } from "../support/database";
import { solarCove } from "../support/samples";

async function statementsOf(database, work) {
  const statements = [];
  database.failWhen = (statement) => void statements.push(statement);
  await work();
  database.failWhen = null;
  return statements;
}

function failStatement(database, position) {
  let count = 0;
  database.failWhen = () => count++ === position;
}

describe("the first launch", () => {
  // A migration is one script, sent here a statement at a time so that it can fail part-way.
  async function launch(database) {
    const connection = await database.open();
    async function execAsync(script) {
      for (const statement of script.split(";")) await connection.execAsync(statement);
    }
    return openStore(async () => ({ ...connection, execAsync }), seedOnce);
  }

  test("leaves no part of a migration or of seeding when any statement fails", async () => {
    const sample = await createDatabase();
    const blank = dump(sample);
    await migrate(await sample.open());
    const migrated = dump(sample);
    const seeded = await userData((await install()).store);

    const trial = await createDatabase();
    const statements = await statementsOf(trial, () => launch(trial));
    expect(statements.filter((statement) => statement === "COMMIT")).toHaveLength(2);

    for (const position of statements.keys()) {
      const database = await createDatabase();
      failStatement(database, position);

      await expect(launch(database)).rejects.toThrow("disk I/O error");
      expect(dump(database)).toEqual(position <= statements.indexOf("COMMIT") ? blank : migrated);
      expect(await userData(await launch(database))).toEqual(seeded);
    }
  });
});

describe("a phone in use", () => {
  const note = { text: "Mooring 12", forDate: null };
  const backup = backupOf({
    ports: [customPort(), bundledPort("seattle", { z0: 3, isCalibrated: true })],
    notes: manyOf(600, (index) => noteFor("dover", { id: `note-${index}` })),
    settings: { unit: "ft", activePortId: "dover" },
  });

  async function setUp() {
    const { database, store, ports } = await install({ isPro: true });
    const bundledId = ports[1].id;
    await editPort(store, bundledId, { fields: solarCove });
    const customId = await addPort(store, { fields: solarCove });
    const noteId = await addNote(store, customId, { text: "First", forDate: "2027-01-18" });
    await activatePort(store, customId);
    return { database, store, bundledId, customId, noteId };
  }

  const writes = {
    "adding a port": ({ store }) => addPort(store, { fields: solarCove }),
    "editing a port": ({ store, customId }) =>
      editPort(store, customId, { fields: { ...solarCove, z0: 5 } }),
    "resetting a port": ({ store, bundledId }) => resetPort(store, bundledId),
    "deleting the active port": ({ store, customId }) => deletePort(store, customId),
    "activating a port": ({ store, bundledId }) => activatePort(store, bundledId),
    "setting a water level": ({ store, customId }) => setWaterLevel(store, customId, 1.5),
    "adding a note": ({ store, customId }) => addNote(store, customId, note),
    "editing a note": ({ store, noteId }) => editNote(store, noteId, note),
    "deleting a note": ({ store, noteId }) => deleteNote(store, noteId),
    "choosing a unit": ({ store }) => chooseUnit(store, "ft"),
    "choosing an appearance": ({ store }) => chooseAppearance(store, "red"),
    "accepting the disclaimer": ({ store }) => acceptDisclaimer(store),
    "buying Pro": ({ store }) => buyPro(store, { purchasePro: async () => "purchased" }),
    "restoring Pro": ({ store }) => restorePro(store, { restore: async () => "owned" }),
    "revoking Pro": ({ store }) => checkProAtLaunch(store, { isOwned: async () => false }),
    "importing a backup": ({ store }) => restore(store, backup),
  };

  test.each(Object.entries(writes))(
    "%s: when any statement fails it rejects, changes nothing, and works at the next try",
    async (_, write) => {
      const trial = await setUp();
      const statements = await statementsOf(trial.database, () => write(trial));
      expect(statements.indexOf("COMMIT")).toBe(statements.length - 1);

      for (const position of statements.keys()) {
        const phone = await setUp();
        const before = dump(phone.database);
        failStatement(phone.database, position);

        await expect(write(phone)).rejects.toThrow("disk I/O error");
        expect(dump(phone.database)).toEqual(before);

        await write(phone);
        expect(dump(phone.database)).not.toEqual(before);
      }
    },
  );

  test("an import that fills the disk says so, changes nothing, and works once there is room", async () => {
    const { database, store } = await setUp();
    const before = dump(database);
    const [[pages]] = database.raw.exec("PRAGMA page_count")[0].values;
    database.raw.exec(`PRAGMA max_page_count = ${pages + 20}`);

    await expect(restore(store, backup)).rejects.toThrow("disk is full");
    expect(dump(database)).toEqual(before);

    database.raw.exec(`PRAGMA max_page_count = ${pages + 1000}`);
    await restore(store, backup);
    expect(dump(database).notes).toHaveLength(601);
  });
});
