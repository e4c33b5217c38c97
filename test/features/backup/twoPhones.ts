import { fieldsOf } from "@/features/ports/port";
import { addPort, editPort, setWaterLevel } from "@/features/ports/portActions";
import { readPort } from "@/features/ports/portQueries";
import { exportText, restore } from "../../support/backups";
import { portNamed } from "../../support/contents";
import { install } from "../../support/database";
import { solarCove } from "../../support/samples";

/** Two phones that share Solar Cove, each with a hand on one port. No two moments are the same. */
export async function twoPhones(name = solarCove.name) {
  let nowMs = Date.UTC(2027, 0, 18);
  jest.spyOn(Date, "now").mockImplementation(() => (nowMs += 1000));

  const installs = [await install({ isPro: true }), await install({ isPro: true })];
  await addPort(installs[0].database, { fields: solarCove });
  await restore(installs[1].database, await exportText(installs[0].database));

  return Promise.all(
    installs.map(async ({ database }) => {
      const { id } = await portNamed(database, name);
      const port = () => database.read((sql) => readPort(sql, id));
      return {
        database,
        id,
        port,
        edit: async (changes) =>
          editPort(database, id, { fields: { ...fieldsOf(await port()), ...changes } }),
        setLevel: (level) => setWaterLevel(database, id, level),
        export: () => exportText(database),
      };
    }),
  );
}
