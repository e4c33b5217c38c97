import * as fc from "fast-check";
import { seedOnce } from "@/ports/bundledPorts";
import { addPort } from "@/ports/portActions";
import { readPorts } from "@/ports/portQueries";
import { SEEDS } from "@/ports/seeds";
import { readSettings } from "@/preferences/settingsRow";
import { buyPro, checkProAtLaunch, restorePro } from "@/pro/ownership";
import { openStore } from "@/storage/store";
import { exportText, restore } from "../support/backups";
import { install } from "../support/database";
import { solarCove } from "../support/samples";
import { action, anyEdit, nothing } from "../support/userActions";

const anyAction = fc.oneof(
  { weight: 8, arbitrary: anyEdit },
  action("buy", fc.constantFrom("purchased", "cancelled"), (store, { value }) =>
    buyPro(store, { purchasePro: async () => value }),
  ),
  action("restore Pro", fc.constantFrom("owned", "not_owned"), (store, { value }) =>
    restorePro(store, { restore: async () => value }),
  ),
  action("relaunch", fc.boolean(), async (_, { database, value }) =>
    checkProAtLaunch(await openStore(database.open, seedOnce), { isOwned: async () => value }),
  ),
  action("add many ports", fc.integer({ min: 15, max: 45 }), async (store, { value }) => {
    for (let count = 0; count < value; count++) await addPort(store, { fields: solarCove });
  }),
  action("import", nothing, async (store, { other }) => restore(store, await exportText(other))),
);

test("any actions on two phones leave 8 bundled ports, at most 50, an open active port and no orphan", async () => {
  const anySteps = fc.array(fc.tuple(fc.nat(1), anyAction), { minLength: 20, maxLength: 50 });
  let mostPorts = 0;

  await fc.assert(
    fc.asyncProperty(anySteps, async (steps) => {
      const phones = [await install(), await install({ isPro: true })];

      for (const [which, step] of steps) {
        const { database, store } = phones[which];
        await step.perform(store, { database, other: phones[1 - which].store });

        const ports = await store.read(readPorts);
        const bundled = ports.filter(({ isBundled }) => isBundled);
        const { isPro, activePortId } = await store.read(readSettings);
        expect(bundled.map(({ seedKey }) => seedKey)).toEqual(SEEDS.map(({ seedKey }) => seedKey));
        expect(ports.length).toBeLessThanOrEqual(50);
        expect(new Set(ports.map(({ sortOrder }) => sortOrder)).size).toBe(ports.length);
        expect((isPro ? ports : bundled.slice(0, 2)).map(({ id }) => id)).toContain(activePortId);
        expect(database.raw.exec("PRAGMA foreign_key_check")).toEqual([]);
        mostPorts = Math.max(mostPorts, ports.length);
      }
    }),
    { numRuns: 50 },
  );

  expect(mostPorts).toBe(50);
});
