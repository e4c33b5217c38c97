// Writes test/fixtures/version-N for the current database version. See docs/backup.md.
import { mkdirSync, writeFileSync } from "node:fs";
import { addNote } from "@/notes/noteActions";
import { activatePort } from "@/ports/activePort";
import { fieldsOf } from "@/ports/port";
import { addPort, editPort, setWaterLevel } from "@/ports/portActions";
import { acceptDisclaimer } from "@/preferences/settingsRow";
import { buyPro } from "@/pro/ownership";
import { exportText } from "./backups";
import { dump } from "./contents";
import { install } from "./database";
import { solarCove } from "./samples";

test("writes a used database and its backup", async () => {
  jest.useFakeTimers({ now: Date.UTC(2027, 0, 7, 12) });
  const { database, store, ports } = await install({ unit: "ft", appearance: "red" });
  const [, boston] = ports;
  await acceptDisclaimer(store);
  await buyPro(store, { purchasePro: async () => "purchased" });

  await editPort(store, boston.id, { fields: { ...fieldsOf(boston), z0: 1.75 } });
  await addNote(store, boston.id, { text: "Ramp dries 🦀\nat springs", forDate: "2027-01-22" });
  const coveId = await addPort(store, { fields: { ...solarCove, timeZone: "Europe/London" } });
  await setWaterLevel(store, coveId, 2.5);
  await addNote(store, coveId, { text: "مرسى هادئ", forDate: null });
  await addNote(store, coveId, { text: `Key's under the "pot"`, forDate: null });
  await activatePort(store, coveId);

  expect(database.raw.exec("PRAGMA integrity_check")[0].values).toEqual([["ok"]]);
  const folder = `test/fixtures/version-${dump(database).version}`;
  mkdirSync(folder, { recursive: true });
  writeFileSync(`${folder}/backup.json`, await exportText(store));
  writeFileSync(`${folder}/ebbmark.sqlite`, database.raw.export());
});
