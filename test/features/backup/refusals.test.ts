import * as fc from "fast-check";
import { Refusal } from "@/core/failures";
import {
  backupOf,
  bundledPort,
  customPort,
  exportText,
  manyOf,
  noteFor,
  NOTHING_NEW,
  preview,
  restore,
} from "../../support/backups";
import { dump } from "../../support/contents";
import { install } from "../../support/database";

const FOREIGN = "doesn't look like an Ebbmark backup";

const wave = { name: "M2", amplitude: 1, phaseDeg: 0 };
const withPort = (changes) => backupOf({ ports: [customPort(changes)] });
const withWave = (changes) => withPort({ constituents: [{ ...wave, ...changes }] });
const withNotes = (...notes) => backupOf({ ports: [customPort()], notes });
const withNote = (changes) => withNotes(noteFor("dover", changes));
const withPorts = (count, prefix = "port") =>
  backupOf({ ports: manyOf(count, (index) => customPort({ id: `${prefix}-${index}` })) });

async function expectRefusal({ sqlite, database }, content, message) {
  const before = dump(sqlite);
  const importing = restore(database, content);
  await expect(importing).rejects.toThrow(Refusal);
  await expect(importing).rejects.toThrow(message);
  expect(dump(sqlite)).toEqual(before);
}

test.each([
  ["This file is empty", " \n"],
  ["This backup is cut off", JSON.stringify(withPort({})).slice(0, -20)],
  [FOREIGN, "date,height\n2027-01-18,1.2"],
  [FOREIGN, "{\\rtf1\\ansi Tide notes}"],
  [FOREIGN, '{"type":"FeatureCollection","features":[{"ty'],
  [FOREIGN, '{"level":"info"}\n{"level":"warn"}'],
  [FOREIGN, { version: 3, exportedAt: "2027-01-18", habits: [] }],
  [FOREIGN, { version: 3, exportedAt: "2027-01-18", ports: [80, 443] }],
  [FOREIGN, [backupOf()]],
  [FOREIGN, "null"],
  ["from a newer version of Ebbmark", { version: 2, harbours: [customPort()] }],
  ['"version" must be the number 1', { ...backupOf(), version: "1" }],
  ["The list of ports is missing", { ...backupOf(), ports: undefined }],
  ["The list of notes is missing", { ...backupOf(), notes: undefined }],
  ["The settings are missing", { ...withPort({}), settings: undefined }],
  ["Unit must be m or ft", backupOf({ settings: { unit: "fathoms" } })],
  ["Appearance must be one of system,", backupOf({ settings: { appearance: "blue" } })],
  ["This backup has 51 ports. The most allowed is 50.", withPorts(51)],
  ["This backup adds 43 ports, making 51. The most allowed is 50.", withPorts(43)],

  ["Port 1: Its details are missing", backupOf({ ports: [null] })],
  ["Port 1: Name can't be empty", withPort({ name: " " })],
  ['…": Name must be 40 characters or fewer', withPort({ name: "x".repeat(41) })],
  ['Port "Dover": Latitude must be from −90 to 90', withPort({ lat: 91 })],
  ['Port "Dover": Longitude must be a number', withPort({ lon: "1.32" })],
  ['Port "Dover": Offset must be a whole number', withPort({ tzOffsetMin: 5.5 })],
  ['Port "Dover": Time zone must be a name', withPort({ timeZone: "+01:00" })],
  ['Port "Dover": Z0 must be a number', withPort({ z0: null })],
  ['Port "Dover": Z0 must be a number', JSON.stringify(withPort({})).replace("3.7", "1e999")],
  ['Port "Dover": Water level must be from −100 to 100 m', withPort({ markHeight: 101 })],
  ['Port "Dover": "isCalibrated" must be true or false', withPort({ isCalibrated: "no" })],
  [
    'Port "Dover": "updatedAt" must be a time with its zone',
    withPort({ updatedAt: "2027-01-18T09:30:00" }),
  ],
  [
    'Port "Dover": "updatedAt" must be a time',
    withPort({ updatedAt: "9999-12-31T23:00:00-05:00" }),
  ],
  ['Port "Dover": A bundled port must have a "seedKey"', withPort({ isBundled: true })],
  ["and a custom port must have none", withPort({ seedKey: "boston" })],
  ['Port "Dover": Constituents must be a list', withPort({ constituents: undefined })],
  ['Port "Dover", constituent 1: Its details are missing', withPort({ constituents: [null] })],
  ['Port "Dover", constituent M2: Amplitude must be 0 or more', withWave({ amplitude: -1 })],
  ['Port "Dover", constituent M2: Phase must be below 360', withWave({ phaseDeg: 360 })],
  ['Port "Dover", constituent SA: Constituent must be one of M2,', withWave({ name: "SA" })],
  ['Port "Dover", constituent M2: M2 is listed twice', withPort({ constituents: [wave, wave] })],
  [
    'Port "Deal": Another port has the same "id"',
    backupOf({ ports: [customPort(), customPort({ name: "Deal" })] }),
  ],
  [
    'Port "Boston": Another port has the same "seedKey"',
    backupOf({ ports: [bundledPort("boston"), bundledPort("boston", { id: "copy" })] }),
  ],

  ["Note 1: Note can't be empty", withNote({ text: "" })],
  ['ebb…": Note must be 2,000 characters or fewer', withNote({ text: "ebb ".repeat(501) })],
  ['Note "Slip is weedy": Date must be a real day', withNote({ forDate: "2027-02-29" })],
  ['Note "Slip is weedy": "id" must be text', withNote({ id: 7 })],
  [
    'Note "Slip is weedy": Its port is in neither the backup nor the app',
    withNote({ portId: "gone" }),
  ],
  [
    'Note "Copy": Another note has the same "id"',
    withNotes(noteFor("dover"), noteFor("dover", { text: "Copy" })),
  ],
])("changes nothing, and says: %s", async (message, content) => {
  await expectRefusal(await install(), content, message);
});

test("the limit counts the app's ports and the backup's new ones together", async () => {
  const phone = await install();
  await restore(phone.database, withPorts(40));

  await expectRefusal(phone, withPorts(3, "other"), "adds 3 ports, making 51");
  await restore(phone.database, withPorts(42));
  expect(dump(phone.sqlite).ports).toHaveLength(50);
});

test("a custom port can't take the place of a bundled one by using its id", async () => {
  const phone = await install();
  const message = 'Port "Dover": The bundled port Boston has the same "id"';
  await expectRefusal(phone, withPort({ id: phone.ports[1].id }), message);
});

test("with any value in any place, a file is refused in plain words or gives data that exports and imports", async () => {
  const valid = withNote({});
  Object.assign(valid.ports[0], { timeZone: null, datum: null, stationId: null, markHeight: 1 });
  let placeCount = 0;
  JSON.stringify(valid, (_, value) => (placeCount++, value));

  await fc.assert(
    fc.asyncProperty(fc.nat(placeCount - 1), fc.jsonValue({ maxDepth: 1 }), async (place, odd) => {
      const { database } = await install();
      let count = 0;
      const text = JSON.stringify(valid, (_, value) => (count++ === place ? odd : value));

      try {
        await restore(database, text);
      } catch (error) {
        expect(error).toBeInstanceOf(Refusal);
        expect(error.message).not.toMatch(/Invalid|expected|undefined/);
      }
      expect(await preview(database, await exportText(database))).toEqual(NOTHING_NEW);
    }),
    { numRuns: 200 },
  );
});
