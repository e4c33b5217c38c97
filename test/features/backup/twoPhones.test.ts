import * as fc from "fast-check";
import isEqual from "fast-deep-equal";
import { choose, isStranded, keptSide, NO_CHOICES, OTHER_SIDE } from "@/features/backup/conflicts";
import { fieldsOf } from "@/features/ports/port";
import { preview, restore } from "../../support/backups";
import { twoPhones } from "./twoPhones";

// Few values, so that the phones often meet on one Z0, or return to an earlier value.
const few = fc.integer({ min: 1, max: 3 });

const anyStep = fc.oneof(
  fc.record({ edit: few.map((z0) => ({ z0 })) }),
  fc.record({
    edit: few.map((amplitude) => ({ constituents: [{ name: "M2", amplitude, phaseDeg: 0 }] })),
  }),
  fc.record({
    level: fc.option(fc.record({ height: few, side: fc.constantFrom("above", "below") }), {
      freq: 3,
    }),
  }),
  fc.constant({ imports: true }),
);

const anyStory = fc.record({
  name: fc.constantFrom("Solar Cove", "Boston"),
  steps: fc.array(fc.tuple(fc.nat(1), anyStep), { minLength: 4, maxLength: 16 }),
});

/** Plays a story, then swaps backups. It gives the last constants and level that anyone saved. */
async function play({ name, steps }, importFrom) {
  const phones = await twoPhones(name);
  const newest = { fields: fieldsOf(await phones[0].port()), level: null };
  const swap = [0, 1].map((which) => [which, { imports: true }]);

  for (const [which, step] of [...steps, ...swap]) {
    const phone = phones[which];
    if (step.imports) {
      await importFrom(phone, phones[1 - which]);
      continue;
    }
    const before = await phone.port();
    await (step.edit ? phone.edit(step.edit) : phone.setLevel(step.level));
    const after = await phone.port();
    if (!isEqual(fieldsOf(before), fieldsOf(after))) newest.fields = fieldsOf(after);
    if (!isEqual(before.level, after.level)) newest.level = after.level;
  }
  return { phones, newest };
}

afterEach(() => jest.restoreAllMocks());

test("two phones that edit and swap backups both end with the newest constants and the newest level", () => {
  async function importKeepingLevels({ database }, other) {
    const backup = await other.export();
    const asked = (await preview(database, backup)).conflicts.find((each) =>
      isStranded(each, NO_CHOICES),
    );
    await restore(
      database,
      backup,
      asked && choose(NO_CHOICES, [asked], OTHER_SIDE[keptSide(asked, NO_CHOICES)]),
    );
  }

  return fc.assert(
    fc.asyncProperty(anyStory, async (story) => {
      const { phones, newest } = await play(story, importKeepingLevels);
      for (const phone of phones)
        expect(await phone.port()).toMatchObject({ ...newest.fields, level: newest.level });
    }),
  );
});

test("with no question answered, a level is only ever on the Z0 that it had on one of the phones", () => {
  async function importAndCheck(phone, other) {
    const copies = [await phone.port(), await other.port()].map(({ z0, level }) => ({ z0, level }));
    await restore(phone.database, await other.export());
    const { z0, level } = await phone.port();
    expect([...copies, { z0, level: null }]).toContainEqual({ z0, level });
  }

  return fc.assert(
    fc.asyncProperty(anyStory, async (story) => void (await play(story, importAndCheck))),
    { numRuns: 30 },
  );
});
