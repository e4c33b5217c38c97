import { createDateFormat } from "@/core/time/dateFormat";
import { firstWords } from "@/features/backup/checkRecords";
import { describeCopy } from "@/features/backup/conflictText";
import {
  backupOf,
  bundledPort,
  customPort,
  FUTURE,
  manyOf,
  noteFor,
  NOTHING_NEW,
  preview,
  restore,
} from "../../support/backups";
import { install } from "../../support/database";

const wording = {
  dates: createDateFormat({ isMonthFirst: false, firstWeekday: 1 }),
  hourStyle: "24h",
  level: ({ side, height }) => `${side} ${height}`,
};
const at = (hour) => ({ updatedAt: new Date(2027, 0, 18, hour).toISOString() });

async function compare(onPhone, inBackup) {
  const { database } = await install();
  await restore(database, backupOf(onPhone));
  const { conflicts, ...lines } = await preview(database, backupOf(inBackup));
  const sides = (conflict) =>
    ["phone", "backup"].map((side) => describeCopy(conflict, side, wording));
  return { ...lines, conflicts: conflicts.map(sides) };
}

test("it lists what is added and changed, and says what the free tier locks", async () => {
  const ports = [bundledPort("boston"), customPort()];
  const notes = [noteFor("dover"), ...manyOf(1200, (id) => noteFor("boston", { id: `${id}` }))];
  const settings = { unit: "ft", appearance: "dark", activePortId: "dover" };

  expect(await compare({}, { ports, notes, settings })).toEqual({
    conflicts: [],
    additions: ["Port: Dover", "1,200 notes for Boston", "1 note for Dover"],
    changes: ["Unit: from metres to feet", "Appearance: from system to dark"],
    notices: [
      "1 custom port will be locked until you buy or restore Pro.",
      "1 note will be locked until you buy or restore Pro.",
      "Dover needs Ebbmark Pro, so the active port stays as it is.",
    ],
  });
});

test("each copy of a port gives its date, and only the values that differ", async () => {
  const constituents = [
    { name: "M2", amplitude: 2.2, phaseDeg: 331 },
    { name: "S2", amplitude: 0.701, phaseDeg: 22 },
  ];
  const { conflicts } = await compare(
    { ports: [customPort(at(9))] },
    { ports: [customPort({ ...at(14), name: "Deal", constituents })] },
  );

  expect(conflicts).toEqual([
    [
      { date: "Mon 18 Jan 2027 at 09:00", isNewer: false, content: "Named Dover\nNo S2" },
      {
        date: "Mon 18 Jan 2027 at 14:00",
        isNewer: true,
        content: "Named Deal\nS2 0.701\u00a0m at 22°",
      },
    ],
  ]);
});

test("a level names its Z0 where there are two, and a version-1 date says that it is in doubt", async () => {
  const ports = [bundledPort("boston", { ...at(9), z0: 2, isCalibrated: true, markHeight: 1.2 })];

  expect((await compare({}, { ports })).conflicts).toMatchObject([
    [{ date: "Never edited" }, { date: "Mon 18 Jan 2027 at 09:00 or earlier" }],
    [
      { date: "Never set", content: "No water level" },
      { content: "above 1.2\nSet for a Z0 of 2\u00a0m" },
    ],
  ]);
});

test.each([
  [
    "in the middle",
    "ebb ".repeat(200) + "low " + "ebb ".repeat(200),
    /^… (ebb ){12}low (ebb ){12}…$/,
  ],
  ["at the end", "ebb ".repeat(400) + "low", /^… (ebb ){13}low$/],
  ["in being cut short", "ebb ".repeat(100), /^… (ebb ){12}ebb$/],
])("a long note that differs %s is shown there", async (_, text, excerpt) => {
  const holding = (text) => ({ ports: [customPort()], notes: [noteFor("dover", { text })] });
  const { conflicts } = await compare(holding("ebb ".repeat(400)), holding(text));
  expect(conflicts[0][1].content).toMatch(excerpt);
});

test("a note that differs only in its date gives both dates", async () => {
  const dated = (forDate) => ({ ports: [customPort()], notes: [noteFor("dover", { forDate })] });
  expect((await compare(dated(null), dated("2027-06-05"))).conflicts).toMatchObject([
    [{ content: "Slip is weedy\nFor no date" }, { content: "Slip is weedy\nFor Sat 5 Jun 2027" }],
  ]);
});

test("copies that differ only in their stamps are no conflict", async () => {
  const stamped = (stamps) => ({
    ports: [bundledPort("boston", stamps), customPort(stamps)],
    notes: [noteFor("dover", stamps)],
  });
  expect(await compare(stamped({}), stamped({ updatedAt: FUTURE }))).toEqual(NOTHING_NEW);
});

test("first words never split an emoji", () => {
  expect(firstWords(`a${"🌊".repeat(50)}`)).toBe(`a${"🌊".repeat(39)}…`);
});
