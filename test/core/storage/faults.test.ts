import { openDatabase } from "@/core/storage/database";
import { migrate } from "@/core/storage/migrations";
import { addNote, deleteNote, editNote } from "@/features/notes/noteActions";
import { activatePort } from "@/features/ports/activePort";
import { seedOnce } from "@/features/ports/bundledPorts";
import {
  addPort,
  deletePort,
  editPort,
  resetPort,
  setWaterLevel,
} from "@/features/ports/portActions";
import { buyPro, checkProAtLaunch, restorePro } from "@/features/pro/ownership";
import { acceptDisclaimer, chooseAppearance, chooseUnit } from "@/features/settings/settingsRow";
import { backupOf, bundledPort, customPort, manyOf, noteFor, restore } from "../../support/backups";
import { dump, userData } from "../../support/contents";
import { createSqlite, install } from "../../support/database";
import { above, solarCove } from "../../support/samples";

async function statementsOf(sqlite, work) {
  const statements = [];
  sqlite.failWhen = (statement) => void statements.push(statement);
  await work();
  sqlite.failWhen = null;
  return statements;
}

function failStatement(sqlite, position) {
  let count = 0;
  sqlite.failWhen = () => count++ === position;
}

describe("the first launch", () => {
  // A migration is one script, sent here a statement at a time so that it can fail part-way.
  async function launch(sqlite) {
    const connection = await sqlite.open();
    async function execAsync(script) {
      for (const statement of script.split(";")) await connection.execAsync(statement);
    }
    return openDatabase(async () => ({ ...connection, execAsync }), seedOnce);
  }

  test("leaves no part of a migration or of seeding when any statement fails", async () => {
    const sample = await createSqlite();
    const blank = dump(sample);
    await migrate(await sample.open());
    const migrated = dump(sample);
    const seeded = await userData((await install()).database);

    const trial = await createSqlite();
    const statements = await statementsOf(trial, () => launch(trial));
    expect(statements.filter((statement) => statement === "COMMIT")).toHaveLength(2);

    for (const position of statements.keys()) {
      const sqlite = await createSqlite();
      failStatement(sqlite, position);

      await expect(launch(sqlite)).rejects.toThrow("disk I/O error");
      expect(dump(sqlite)).toEqual(position <= statements.indexOf("COMMIT") ? blank : migrated);
      expect(await userData(await launch(sqlite))).toEqual(seeded);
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
    const { sqlite, database, ports } = await install({ isPro: true });
    const bundledId = ports[1].id;
    await editPort(database, bundledId, { fields: solarCove });
    const customId = await addPort(database, { fields: solarCove });
    const noteId = await addNote(database, customId, { text: "First", forDate: "2027-01-18" });
    await activatePort(database, customId);
    return { sqlite, database, bundledId, customId, noteId };
  }

  const writes = {
    "adding a port": ({ database }) => addPort(database, { fields: solarCove }),
    "editing a port": ({ database, customId }) =>
      editPort(database, customId, { fields: { ...solarCove, z0: 5 } }),
    "resetting a port": ({ database, bundledId }) => resetPort(database, bundledId),
    "deleting the active port": ({ database, customId }) => deletePort(database, customId),
    "activating a port": ({ database, bundledId }) => activatePort(database, bundledId),
    "setting a water level": ({ database, customId }) =>
      setWaterLevel(database, customId, above(1.5)),
    "adding a note": ({ database, customId }) => addNote(database, customId, note),
    "editing a note": ({ database, noteId }) => editNote(database, noteId, note),
    "deleting a note": ({ database, noteId }) => deleteNote(database, noteId),
    "choosing a unit": ({ database }) => chooseUnit(database, "ft"),
    "choosing an appearance": ({ database }) => chooseAppearance(database, "red"),
    "accepting the disclaimer": ({ database }) => acceptDisclaimer(database),
    "buying Pro": ({ database }) => buyPro(database, { purchasePro: async () => "purchased" }),
    "restoring Pro": ({ database }) => restorePro(database, { restore: async () => "owned" }),
    "revoking Pro": ({ database }) => checkProAtLaunch(database, { isOwned: async () => false }),
    "importing a backup": ({ database }) => restore(database, backup),
  };

  test.each(Object.entries(writes))(
    "%s: when any statement fails it rejects, changes nothing, and works at the next try",
    async (_, write) => {
      const trial = await setUp();
      const statements = await statementsOf(trial.sqlite, () => write(trial));
      expect(statements.indexOf("COMMIT")).toBe(statements.length - 1);

      for (const position of statements.keys()) {
        const phone = await setUp();
        const before = dump(phone.sqlite);
        failStatement(phone.sqlite, position);

        await expect(write(phone)).rejects.toThrow("disk I/O error");
        expect(dump(phone.sqlite)).toEqual(before);

        await write(phone);
        expect(dump(phone.sqlite)).not.toEqual(before);
      }
    },
  );

  test("an import that fills the disk says so, changes nothing, and works once there is room", async () => {
    const { sqlite, database } = await setUp();
    const before = dump(sqlite);
    const [[pages]] = sqlite.raw.exec("PRAGMA page_count")[0].values;
    sqlite.raw.exec(`PRAGMA max_page_count = ${pages + 20}`);

    await expect(restore(database, backup)).rejects.toThrow("disk is full");
    expect(dump(sqlite)).toEqual(before);

    sqlite.raw.exec(`PRAGMA max_page_count = ${pages + 1000}`);
    await restore(database, backup);
    expect(dump(sqlite).notes).toHaveLength(601);
  });
});
