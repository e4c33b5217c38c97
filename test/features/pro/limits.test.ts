import { activatePort } from "@/features/ports/activePort";
import { addPort, deletePort } from "@/features/ports/portActions";
import { readPorts } from "@/features/ports/portQueries";
import { manyOf } from "../../support/backups";
import { install } from "../../support/database";
import { solarCove } from "../../support/samples";

test.each([
  ["the free tier can activate the first two ports", false, 2],
  ["Pro can activate all eight", true, 8],
])("%s", async (_, isPro, openCount) => {
  const { database, ports } = await install({ isPro });

  const results = await Promise.allSettled(ports.map(({ id }) => activatePort(database, id)));

  expect(results.map(({ status }) => status)).toEqual(
    manyOf(8, (index) => (index < openCount ? "fulfilled" : "rejected")),
  );
});

test("42 custom ports fit, and the 51st port is refused until one is deleted", async () => {
  const { database } = await install({ isPro: true });
  const add = () => addPort(database, { fields: solarCove });
  const customIds = async () =>
    (await database.read(readPorts))
      .reverse()
      .slice(8)
      .map(({ id }) => id);

  const adding = manyOf(42, add);
  await expect(add()).rejects.toThrow("You have 50 ports, the most allowed");
  const [firstId, ...otherIds] = await Promise.all(adding);
  expect(await customIds()).toEqual([firstId, ...otherIds]);

  await deletePort(database, firstId);
  const lastId = await add();
  expect(await customIds()).toEqual([...otherIds, lastId]);
});
