import * as fc from "fast-check";
import { openDatabase } from "@/core/storage/database";
import { seedOnce } from "@/features/ports/bundledPorts";
import { addPort } from "@/features/ports/portActions";
import { readPorts } from "@/features/ports/portQueries";
import { SEEDS } from "@/features/ports/seeds";
import { buyPro, checkProAtLaunch, restorePro } from "@/features/pro/ownership";
import { readSettings } from "@/features/settings/settingsRow";
import { exportText, restore } from "../../support/backups";
import { install } from "../../support/database";
import { solarCove } from "../../support/samples";
import { action, anyEdit, nothing } from "../../support/userActions";

const anyAction = fc.oneof(
  { weight: 8, arbitrary: anyEdit },
  action("buy", fc.constantFrom("purchased", "cancelled"), (database, { value }) =>
    buyPro(database, { purchasePro: async () => value }),
  ),
  action("restore Pro", fc.constantFrom("owned", "not_owned"), (database, { value }) =>
    restorePro(database, { restore: async () => value }),
  ),
  action("relaunch", fc.boolean(), async (_, { sqlite, value }) =>
    checkProAtLaunch(await openDatabase(sqlite.open, seedOnce), { isOwned: async () => value }),
  ),
  action("add many ports", fc.integer({ min: 15, max: 45 }), async (database, { value }) => {
    for (let count = 0; count < value; count++) await addPort(database, { fields: solarCove });
  }),
  action("import", nothing, async (database, { other }) =>
    restore(database, await exportText(other)),
  ),
);

test("any actions on two phones leave 8 bundled ports, at most 50, an open active port and no orphan", async () => {
  const anySteps = fc.array(fc.tuple(fc.nat(1), anyAction), { minLength: 20, maxLength: 50 });
  let mostPorts = 0;

  await fc.assert(
    fc.asyncProperty(anySteps, async (steps) => {
      const phones = [await install(), await install({ isPro: true })];

      for (const [which, step] of steps) {
        const { sqlite, database } = phones[which];
        await step.perform(database, { sqlite, other: phones[1 - which].database });

        const ports = await database.read(readPorts);
        const bundled = ports.filter(({ isBundled }) => isBundled);
        const { isPro, activePortId } = await database.read(readSettings);
        expect(bundled.map(({ seedKey }) => seedKey)).toEqual(SEEDS.map(({ seedKey }) => seedKey));
        expect(ports.length).toBeLessThanOrEqual(50);
        expect(new Set(ports.map(({ sortOrder }) => sortOrder)).size).toBe(ports.length);
        expect((isPro ? ports : bundled.slice(0, 2)).map(({ id }) => id)).toContain(activePortId);
        expect(sqlite.raw.exec("PRAGMA foreign_key_check")).toEqual([]);
        mostPorts = Math.max(mostPorts, ports.length);
      }
    }),
    { numRuns: 50 },
  );

  expect(mostPorts).toBe(50);
});
