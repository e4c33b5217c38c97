import { importBackup, previewImport } from "@/features/backup/importBackup";
import { readBackup } from "@/features/backup/readBackup";
import { backupOf, customPort, exportText, fileOf, manyOf, noteFor } from "../../support/backups";
import { install } from "../../support/database";

function fileWith(portCount, noteCount) {
  const ports = manyOf(portCount, (index) => customPort({ id: `port-${index}` }));
  const notes = manyOf(noteCount, (index) =>
    noteFor(`port-${index % portCount}`, { id: `${index}` }),
  );
  return fileOf(backupOf({ ports, notes }));
}

/** Reads, previews, imports and exports a file, with a new listener for each step. */
async function runEachStep(database, file, listen) {
  const backup = await readBackup(file, listen());
  await previewImport(database, backup, listen());
  await importBackup(database, backup, listen());
  return JSON.parse(await exportText(database, listen()));
}

afterEach(() => jest.useRealTimers());

test.each([0, 500])(
  "with %i notes, each step runs from 0 to 1 and needs no timer",
  async (count) => {
    const { database } = await install();
    const steps = [];
    jest.useFakeTimers();

    await runEachStep(database, fileWith(1, count), () => {
      const fractions = [];
      steps.push(fractions);
      return (fraction) => fractions.push(fraction);
    });

    expect(steps.map((fractions) => [fractions[0], fractions.at(-1)])).toEqual(
      manyOf(4, () => [0, 1]),
    );
  },
);

test("with 50 ports and 10,000 notes, each step lets a screen draw its rising progress", async () => {
  const { sqlite, database } = await install();
  const steps = [];
  let statementCount = 0;
  sqlite.failWhen = () => void statementCount++;

  const { ports, notes } = await runEachStep(database, fileWith(42, 10_000), () => {
    const step = { reported: [], drawn: new Set() };
    steps.push(step);
    return (fraction) => {
      step.reported.push(fraction);
      setImmediate(() => step.drawn.add(step.reported.at(-1)));
    };
  });

  expect([ports.length, notes.length]).toEqual([50, 10_000]);
  expect(statementCount).toBeLessThan(200);
  for (const { reported, drawn } of steps) {
    expect(reported).toEqual([...reported].sort((first, second) => first - second));
    expect(drawn.size).toBeGreaterThan(10);
  }
});
