// Writes test/fixtures/version-N for the current database version. See docs/backup.md.
import { mkdirSync, writeFileSync } from "node:fs";
import { addNote } from "@/features/notes/noteActions";
import { activatePort } from "@/features/ports/activePort";
import { fieldsOf } from "@/features/ports/port";
import { addPort, editPort, setWaterLevel } from "@/features/ports/portActions";
import { buyPro } from "@/features/pro/ownership";
import { acceptDisclaimer } from "@/features/settings/settingsRow";
import { exportText } from "./backups";
import { dump } from "./contents";
import { install } from "./database";
import { above, solarCove } from "./samples";

test("writes a used database and its backup", async () => {
  jest.useFakeTimers({ now: Date.UTC(2027, 0, 7, 12) });
  const { sqlite, database, ports } = await install({ unit: "ft", appearance: "red" });
  const [, boston] = ports;
  await acceptDisclaimer(database);
  await buyPro(database, { purchasePro: async () => "purchased" });

  await editPort(database, boston.id, { fields: { ...fieldsOf(boston), z0: 1.75 } });
  await addNote(database, boston.id, { text: "Ramp dries 🦀\nat springs", forDate: "2027-01-22" });
  const coveId = await addPort(database, { fields: { ...solarCove, timeZone: "Europe/London" } });
  await setWaterLevel(database, coveId, above(2.5));
  await addNote(database, coveId, { text: "مرسى هادئ", forDate: null });
  await addNote(database, coveId, { text: `Key's under the "pot"`, forDate: null });
  await activatePort(database, coveId);

  expect(sqlite.raw.exec("PRAGMA integrity_check")[0].values).toEqual([["ok"]]);
  const folder = `test/fixtures/version-${dump(sqlite).version}`;
  mkdirSync(folder, { recursive: true });
  writeFileSync(`${folder}/backup.json`, await exportText(database));
  writeFileSync(`${folder}/ebbmark.sqlite`, sqlite.raw.export());
});
