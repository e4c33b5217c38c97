import { fieldsOf } from "@/features/ports/port";
import { addPort, editPort } from "@/features/ports/portActions";
import { readPort } from "@/features/ports/portQueries";
import { SEEDS } from "@/features/ports/seeds";
import { install } from "../../support/database";
import { solarCove } from "../../support/samples";

/** Saves each change in turn, as separate visits to the editor, and gives the port. */
async function saveEach(database, id, changes) {
  const read = () => database.read((sql) => readPort(sql, id));
  for (const change of changes) {
    await editPort(database, id, { fields: { ...fieldsOf(await read()), ...change } });
  }
  return read();
}

describe("a bundled port", () => {
  const { z0, constituents, stationId } = SEEDS[1];
  const [first, ...others] = constituents;
  const changeFirst = (change) => ({ constituents: [{ ...first, ...change }, ...others] });

  test.each([
    ["a new name, place and zone", [{ name: "Home", lat: 1, timeZone: null }], false, "MLLW"],
    ["its constituents reordered", [{ constituents: [...others, first] }], false, "MLLW"],
    ["a new amplitude", [changeFirst({ amplitude: 2 })], true, "MLLW"],
    ["a new phase", [changeFirst({ phaseDeg: 1 })], true, "MLLW"],
    ["a constituent removed", [{ constituents: others }], true, "MLLW"],
    ["a new Z0", [{ z0: 2 }], true, null],
    ["a new Z0 and then a new name", [{ z0: 2 }, { name: "Home" }], true, null],
    ["its own Z0 typed back in", [{ z0: 2 }, { z0 }], false, "MLLW"],
  ])("with %s", async (_, changes, isCalibrated, datum) => {
    const { database, ports } = await install({ isPro: true });
    const saved = await saveEach(database, ports[1].id, changes);
    expect(saved).toMatchObject({ isCalibrated, datum, stationId });
  });
});

describe("a custom port", () => {
  const station = { ...solarCove, stationId: "ticon/cove", datum: "LAT (estimated)" };
  const withWave = (amplitude) => ({
    constituents: [...solarCove.constituents, { name: "M4", amplitude, phaseDeg: 0 }],
  });

  test("with typed constants is calibrated, and has no datum or credit", async () => {
    const { database } = await install({ isPro: true });
    const saved = await saveEach(database, await addPort(database, { fields: solarCove }), []);
    expect(saved).toMatchObject({ isCalibrated: true, datum: null, stationId: null });
  });

  test.each([
    ["a new name", { name: "Home" }, false, station.datum],
    ["a constituent of no amplitude", withWave(0), false, station.datum],
    ["another constituent", withWave(0.1), true, station.datum],
    ["a new Z0", { z0: 3 }, true, null],
  ])("from a station, given %s at once or later", async (_, change, isCalibrated, datum) => {
    const { database } = await install({ isPro: true });
    const expected = { isCalibrated, datum, stationId: station.stationId };

    const atOnce = await addPort(database, { fields: { ...solarCove, ...change }, station });
    expect(await saveEach(database, atOnce, [])).toMatchObject(expected);

    const later = await addPort(database, { fields: solarCove, station });
    expect(await saveEach(database, later, [change])).toMatchObject(expected);
  });
});

describe("a port from a station", () => {
  const station = { ...solarCove, stationId: "ticon/cove", datum: "LAT" };
  const other = { ...solarCove, z0: 9, stationId: "noaa/1", datum: "MLLW" };
  const larger = { constituents: [{ name: "S2", amplitude: 2, phaseDeg: 90 }] };
  const corrected = { ...station, ...larger, z0: 4, datum: "chart datum" };

  test.each([
    ["changed back", { z0: 3 }, {}, station, [false, "LAT", "ticon/cove"]],
    ["with only its Z0 changed back", { z0: 3 }, larger, station, [true, "LAT", "ticon/cove"]],
    ["left as an earlier catalogue had it", {}, {}, corrected, [false, "LAT", "ticon/cove"]],
    ["pasted over, at the same Z0", {}, larger, null, [true, null, null]],
    ["refilled, and given its old Z0", {}, larger, other, [true, null, "noaa/1"]],
  ])("%s", async (_, first, second, source, [isCalibrated, datum, stationId]) => {
    const { database } = await install({ isPro: true });
    const id = await addPort(database, { fields: { ...solarCove, ...first }, station });
    await editPort(database, id, { fields: { ...solarCove, ...second }, station: source });

    expect(await saveEach(database, id, [])).toMatchObject({ isCalibrated, datum, stationId });
  });
});
