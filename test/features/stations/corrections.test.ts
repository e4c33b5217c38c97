import * as fc from "fast-check";
import { asSeeded } from "@/features/ports/bundledPorts";
import { fieldsOf } from "@/features/ports/port";
import { SEEDS } from "@/features/ports/seeds";
import { findCorrection } from "@/features/stations/corrections";
import { describeCorrection } from "@/features/stations/correctionText";
import { evidentSource, traceSource } from "@/features/stations/source";
import { solarCove } from "../../support/samples";

const cove = { ...solarCove, timeZone: "Europe/London", stationId: "cove", datum: "chart datum" };
const waveAt = (phaseDeg) => [{ name: "S2", amplitude: 1, phaseDeg }];
const pier = { ...cove, name: "Lunar Pier", stationId: "pier", lon: -3, constituents: waveAt(250) };

function catalogueOf({ stations = [cove, pier], former = {}, retired = {} } = {}) {
  return {
    findStation: (id) => stations.find(({ stationId }) => stationId === id),
    findRetirement: (id) => retired[id],
    formerly: (id) => former[id] ?? [],
  };
}

const saved = (changes = {}) => ({ ...cove, isCalibrated: false, seedKey: null, ...changes });

function review(port, catalogue = catalogueOf()) {
  const correction = findCorrection(port, traceSource(port, catalogue));
  return correction && { ...correction, ...describeCorrection(port, correction, "m") };
}

test.each([
  ["is as its station has it", {}],
  ["has the user's own name, position and zone", { name: "Slip", lat: 51, timeZone: "UTC" }],
  ["has a fixed offset", { timeZone: null, tzOffsetMin: 60 }],
  ["has a stale offset, which its zone overrides", { tzOffsetMin: -60 }],
  ["is calibrated", { z0: 5, isCalibrated: true }],
  ["was typed in", { stationId: null, isCalibrated: true }],
  ["has a station from a later release", { stationId: "unheard-of" }],
])("nothing is offered for a port that %s", (_, changes) => {
  expect(review(saved(changes))).toBeUndefined();
});

test.each([
  [{ z0: 1.68 }, "Heights will read 0.32 m higher."],
  [{ z0: 2.002 }, "Heights will read very slightly lower."],
  [{ datum: "LAT (estimated)" }, "The datum becomes chart datum."],
  [{ constituents: waveAt(96) }, "Highs and lows move by about 12 min."],
  [{ constituents: waveAt(90.1) }, "Highs and lows barely move."],
  [{ constituents: waveAt(250) }, "Highs and lows move by hours."],
])("a port saved with %j is told: %s", (changes, detail) => {
  expect(review(saved(changes))).toMatchObject({ detail, corrected: saved() });
});

test("a name, position and zone that any release gave are corrected", () => {
  const first = { name: "Solar Cov", lon: 1, timeZone: "Europe/Paris" };
  const catalogue = catalogueOf({ former: { cove: [first, { name: "Solarcove" }] } });

  expect(review(saved({ ...first, tzOffsetMin: 60 }), catalogue)).toMatchObject({
    corrected: saved(),
    detail:
      "Its name becomes Solar Cove. Its position moves 71 km. Its clock becomes Europe/London.",
  });
  expect(review(saved({ name: "Solarcove" }), catalogue).corrected).toEqual(saved());
});

test("a correction keeps whatever the user chose, and is offered only until it is taken", () => {
  const former = { name: "Solar Cov", lat: 49, timeZone: "Europe/Paris" };
  const catalogue = catalogueOf({ former: { cove: [former] } });
  const choices = fc.subarray([
    { name: "Our slip" },
    { lat: 49, lon: 0.5 },
    { timeZone: null, tzOffsetMin: 60 },
    { timeZone: "UTC", tzOffsetMin: 0 },
  ]);

  fc.assert(
    fc.property(choices, (chosen) => {
      const own = Object.assign({}, ...chosen);
      const { corrected } = review(saved({ ...former, z0: 1.5, ...own }), catalogue);

      expect(corrected).toEqual(saved(own));
      expect(review(corrected, catalogue)).toBeUndefined();
    }),
  );
});

test("a merged station gives way to the one that stayed", () => {
  const catalogue = catalogueOf({
    retired: { twin: { kind: "merged", stationId: "cove" } },
    former: { twin: [{ name: "Solarcove" }] },
  });

  expect(review(saved({ stationId: "twin", name: "Solarcove" }), catalogue)).toMatchObject({
    corrected: saved(),
    detail: expect.stringMatching(/listed twice.*Its name becomes Solar Cove/),
  });
});

test("a withdrawn station gives its reason, unless the port has been calibrated", () => {
  const catalogue = catalogueOf({ retired: { gone: { kind: "withdrawn", reason: "It sank." } } });

  expect(review(saved({ stationId: "gone" }), catalogue).detail).toBe("It sank.");
  expect(review(saved({ stationId: "gone", isCalibrated: true }), catalogue)).toBeUndefined();
});

describe("a station that was listed under another harbour's name", () => {
  const catalogue = catalogueOf({ former: { cove: [{ name: "Lunar Pier", namedFor: "pier" }] } });

  test.each([
    [{ name: "Lunar Pier" }],
    [{ name: "lunar beach" }],
    [{ name: "Lunar Pier", z0: 3, constituents: waveAt(100), isCalibrated: true }],
  ])("is owned up to for %j", (changes) => {
    expect(review(saved(changes), catalogue)).toMatchObject({
      title: "These are the tides at Solar Cove",
      corrected: saved({ ...pier, name: changes.name }),
    });
  });

  test.each([
    [{}],
    [{ name: "Our slip" }],
    [{ name: "Lunar Pier", constituents: waveAt(240), isCalibrated: true }],
  ])("is no matter for %j", (changes) => {
    expect(review(saved(changes), catalogue)).toBeUndefined();
  });
});

test("a bundled port keeps its released constants, and needs no catalogue to know it", () => {
  for (const seed of SEEDS) {
    const port = { ...asSeeded(seed), seedKey: seed.seedKey };
    const newer = { ...seed, z0: seed.z0 + 0.1 };
    const catalogue = catalogueOf({ stations: [newer] });

    expect(evidentSource(port).station.quality).toEqual(seed.quality);
    expect(review(port, catalogue)).toBeUndefined();
    expect(review({ ...port, ...fieldsOf(newer) }, catalogue)).toBeUndefined();
  }
});
