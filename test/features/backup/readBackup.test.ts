import { readBackup } from "@/features/backup/readBackup";
import { backupOf, bundledPort, customPort, fileOf, manyOf, noteFor } from "../../support/backups";

const plain = backupOf({
  ports: [bundledPort("boston"), customPort()],
  notes: [noteFor("dover", { text: "Café on the quay\nshuts at 4 🌊" })],
});

const rewriteObjects = (rewrite) =>
  JSON.stringify(plain, (_, value) =>
    value?.constructor === Object ? Object.fromEntries(rewrite(Object.entries(value))) : value,
  );

const escapeUnit = (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, "0")}`;

test.each([
  ["a byte-order mark", `\ufeff${JSON.stringify(plain)}`],
  ["CRLF and tabs", `${JSON.stringify(plain, null, "\t")}\n`.replaceAll("\n", "\r\n")],
  ["another key order", rewriteObjects((entries) => entries.reverse())],
  ["unknown keys", rewriteObjects((entries) => [...entries, ["isPro", true]])],
  [
    "its nulls left out",
    rewriteObjects((entries) => entries.filter(([, value]) => value !== null)),
  ],
  ["only ASCII", JSON.stringify(plain).replace(/[^ -~]/g, escapeUnit)],
])("a file saved again with %s reads the same", async (_, text) => {
  expect(text).not.toBe(JSON.stringify(plain));
  expect(await readBackup(fileOf(text))).toEqual(await readBackup(fileOf(plain)));
});

test.each([
  "2027-01-18T09:30:00Z",
  "2027-01-18T09:30:00.0000000Z",
  "2027-01-18T15:00:00+05:30",
  "2027-01-18T10:30:00+0100",
  "2027-01-18 09:30:00+00:00",
  "2027-01-17T23:30:00.000-10:00",
])("the stamp %s is brought to UTC with milliseconds", async (stamp) => {
  const notes = [noteFor("dover", { createdAt: stamp, updatedAt: stamp })];
  expect((await readBackup(fileOf(backupOf({ notes })))).notes).toMatchObject([
    { createdAt: "2027-01-18T09:30:00.000Z", updatedAt: "2027-01-18T09:30:00.000Z" },
  ]);
});

test("names and notes are cleaned and measured as the forms do it", async () => {
  const ports = [customPort({ name: ` ${"⛵".repeat(20)}\0${"🌊".repeat(20)} ` })];
  const notes = [noteFor("dover", { text: `${"🌊".repeat(2000)}\ud83c\n` })];

  expect(await readBackup(fileOf(backupOf({ ports, notes })))).toMatchObject({
    ports: [{ name: "⛵".repeat(20) + "🌊".repeat(20) }],
    notes: [{ text: "🌊".repeat(2000) }],
  });
});

test("a file over 100 MB is refused unread, and one of just 100 MB is read", async () => {
  const text = jest.fn(fileOf(plain).text);

  await expect(readBackup({ size: 100_000_001, text })).rejects.toThrow("over 100 MB");
  expect(text).not.toHaveBeenCalled();
  expect((await readBackup({ size: 100_000_000, text })).ports).toHaveLength(2);
});

test("a file that can't be read says so", async () => {
  const text = jest.fn().mockRejectedValue(new Error("EACCES"));
  await expect(readBackup({ size: 10, text })).rejects.toThrow("couldn't be read");
});

test.each([
  ["Latin-1", Buffer.from(JSON.stringify(plain).replace("🌊", ""), "latin1")],
  ["UTF-16", Buffer.from(`\ufeff${JSON.stringify(plain)}`, "utf16le")],
])("a file saved again as %s is refused, and not garbled", async (_, bytes) => {
  await expect(readBackup(fileOf(bytes.toString()))).rejects.toThrow("saved as UTF-8");
});

test("a file that is cut off at any byte past its first few says so", async () => {
  const bytes = Buffer.from(JSON.stringify(plain));
  const messages = new Set();
  for (let length = bytes.indexOf("z0"); length < bytes.length; length++) {
    const file = fileOf(bytes.toString("utf8", 0, length));
    messages.add(await readBackup(file).catch(({ message }) => message));
  }
  expect([...messages]).toEqual([expect.stringContaining("cut off")]);
});

test("a timer runs while 10,000 notes are being checked", async () => {
  const notes = manyOf(10_000, (index) => noteFor("dover", { id: `${index}` }));
  const tap = new Promise((resolve) => setTimeout(resolve, 0, "tap answered"));
  const reading = readBackup(fileOf(backupOf({ notes })));

  expect(await Promise.race([tap, reading.then(() => "file read")])).toBe("tap answered");
  expect((await reading).notes).toHaveLength(10_000);
});
