import * as fc from "fast-check";
import { importBackup, previewImport } from "@/features/backup/importBackup";
import { readBackup } from "@/features/backup/readBackup";
import { exportText, fileOf, restore } from "../../support/backups";
import { dump, userData } from "../../support/contents";
import { install } from "../../support/database";
import { anyEdit } from "../../support/userActions";

const anyEdits = fc.array(anyEdit, { minLength: 10, maxLength: 25 });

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

test("between phones that have drifted apart, an import does as previewed, removes nothing, and changes nothing the second time", () =>
  fc.assert(
    fc.asyncProperty(anyEdits, anyEdits, anyEdits, async (shared, theirs, ours) => {
      const other = await install({ isPro: true });
      const { sqlite, database } = await install({ isPro: true });
      await perform(other.database, shared);
      await restore(database, await exportText(other.database));
      await Promise.all([perform(other.database, theirs), perform(database, ours)]);
      const backup = await readBackup(fileOf(await exportText(other.database)));
      const idsIn = ({ ports, notes }) => [...ports, ...notes].map(([id]) => id);

      const before = dump(sqlite);
      const preview = await previewImport(database, backup);
      expect(dump(sqlite)).toEqual(before);

      expect(await importBackup(database, backup)).toEqual(preview);
      const after = dump(sqlite);
      expect(idsIn(after)).toEqual(expect.arrayContaining(idsIn(before)));

      expect(await importBackup(database, backup)).toMatchObject({ additions: [], overwrites: [] });
      expect(dump(sqlite)).toEqual(after);
    }),
    { numRuns: 40 },
  ));
