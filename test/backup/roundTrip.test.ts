import * as fc from "fast-check";
import { importBackup, previewImport } from "@/backup/importBackup";
import { readBackup } from "@/backup/readBackup";
import { exportText, fileOf, restore } from "../support/backups";
import { dump, userData } from "../support/contents";
import { install } from "../support/database";
import { anyEdit } from "../support/userActions";

const anyEdits = fc.array(anyEdit, { minLength: 10, maxLength: 25 });

async function perform(store, edits) {
  for (const edit of edits) await edit.perform(store);
}

test("export, a fresh install and import give the same data", () =>
  fc.assert(
    fc.asyncProperty(anyEdits, async (edits) => {
      const oldPhone = await install({ isPro: true });
      await perform(oldPhone.store, edits);
      const bytes = Buffer.from(await exportText(oldPhone.store));

      const newPhone = await install({ isPro: true });
      await restore(newPhone.store, bytes.toString());

      expect(await userData(newPhone.store)).toEqual(await userData(oldPhone.store));
    }),
  ));

test("between phones that have drifted apart, an import does as previewed, removes nothing, and changes nothing the second time", () =>
  fc.assert(
    fc.asyncProperty(anyEdits, anyEdits, anyEdits, async (shared, theirs, ours) => {
      const other = await install({ isPro: true });
      const { database, store } = await install({ isPro: true });
      await perform(other.store, shared);
      await restore(store, await exportText(other.store));
      await Promise.all([perform(other.store, theirs), perform(store, ours)]);
      const backup = await readBackup(fileOf(await exportText(other.store)));
      const idsIn = ({ ports, notes }) => [...ports, ...notes].map(([id]) => id);

      const before = dump(database);
      const preview = await previewImport(store, backup);
      expect(dump(database)).toEqual(before);

      expect(await importBackup(store, backup)).toEqual(preview);
      const after = dump(database);
      expect(idsIn(after)).toEqual(expect.arrayContaining(idsIn(before)));

      expect(await importBackup(store, backup)).toMatchObject({ additions: [], overwrites: [] });
      expect(dump(database)).toEqual(after);
    }),
    { numRuns: 40 },
  ));
