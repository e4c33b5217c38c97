import * as fc from "fast-check";
import { choose, NO_CHOICES } from "@/features/backup/conflicts";
import {
  backupOf,
  customPort,
  exportText,
  manyOf,
  noteFor,
  NOTHING_NEW,
  preview,
  restore,
} from "../../support/backups";
import { dump, userData } from "../../support/contents";
import { install } from "../../support/database";
import { anyEdit, anyMove } from "../../support/userActions";

const anyEdits = fc.array(fc.oneof({ weight: 10, arbitrary: anyEdit }, anyMove), {
  minLength: 10,
  maxLength: 25,
});

async function perform(database, edits) {
  for (const edit of edits) await edit.perform(database);
}

test("export, a fresh install and import give the same data", () =>
  fc.assert(
    fc.asyncProperty(anyEdits, async (edits) => {
      const oldPhone = await install({ isPro: true });
      await perform(oldPhone.database, edits);
      const bytes = Buffer.from(await exportText(oldPhone.database));

      const newPhone = await install({ isPro: true });
      await restore(newPhone.database, bytes.toString());

      expect(await userData(newPhone.database)).toEqual(await userData(oldPhone.database));
    }),
  ));

test("between phones that have drifted apart, an import removes nothing, changes nothing the second time, and can bring back all of the backup", () =>
  fc.assert(
    fc.asyncProperty(anyEdits, anyEdits, anyEdits, async (shared, theirs, ours) => {
      const other = await install({ isPro: true });
      const { sqlite, database } = await install({ isPro: true });
      await perform(other.database, shared);
      await restore(database, await exportText(other.database));
      await Promise.all([perform(other.database, theirs), perform(database, ours)]);
      const backup = await exportText(other.database);
      const idsIn = ({ ports, notes }) => [...ports, ...notes].map(([id]) => id);

      const before = dump(sqlite);
      await preview(database, backup);
      expect(dump(sqlite)).toEqual(before);

      await restore(database, backup);
      const after = dump(sqlite);
      expect(idsIn(after)).toEqual(expect.arrayContaining(idsIn(before)));

      await restore(database, backup);
      expect(dump(sqlite)).toEqual(after);

      const { conflicts } = await preview(database, backup);
      await restore(database, backup, choose(NO_CHOICES, conflicts, "backup"));
      expect(await preview(database, backup)).toEqual(NOTHING_NEW);
    }),
    { numRuns: 25 },
  ));

test("50 ports and 10,000 notes come in and go out whole", async () => {
  const { database } = await install();
  const ports = manyOf(42, (index) => customPort({ id: `port-${index}` }));
  const notes = manyOf(10_000, (index) => noteFor(`port-${index % 42}`, { id: `${index}` }));
  await restore(database, backupOf({ ports, notes }));

  const exported = JSON.parse(await exportText(database));
  expect(exported.ports).toHaveLength(50);
  expect(exported.notes).toEqual(notes);
});
