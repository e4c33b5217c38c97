import * as fc from "fast-check";
import { Refusal } from "@/core/failures";
import { KM_PER_DEGREE } from "@/core/geo";
import { CONSTITUENT_NAMES } from "@/core/tides/engine";
import { METHODS } from "@/features/stations/station";
import { readStation } from "@/features/stations/stationRow";
import { buildCatalogue } from "../../scripts/stations/catalogue";
import { writeLedger } from "../../scripts/stations/history";
import { onOneClock } from "../../scripts/stations/offsetClocks";
import { writeRows } from "../../scripts/stations/rows";

const idOf = (place, network = "bodc") => `ticon/${place.toLowerCase()}-1-gbr-${network}`;
const latitudeAt = (km) => 50 + km / KM_PER_DEGREE;

/** A gauge on an invented coast that runs north, where the tide is the same everywhere. */
const gauge = (name, km, fields = {}) => ({
  id: idOf(name),
  name,
  kind: "tide",
  type: "reference",
  latitude: latitudeAt(km),
  longitude: -4,
  timezone: "Europe/London",
  region: "England",
  country: "United Kingdom",
  country_code: "GB",
  license: { commercial_use: true },
  quality: { accepted: true, score: 90 },
  epoch: { start: "2006-01-01", end: "2025-01-01" },
  ...fields,
});

const inMaine = {
  timezone: "America/New_York",
  region: "ME",
  country: "United States",
  country_code: "US",
};

function tideOf({ id, tide: { range = 5, z0 = range / 2, phaseDeg = 150, refusal = "" } = {} }) {
  if (refusal) throw new Refusal(refusal);
  return {
    z0,
    constituents: [{ name: "M2", amplitude: range / 2, phaseDeg }],
    datum: id.startsWith("noaa/") ? "MLLW" : "LAT (estimated)",
    quality: { method: "published", error: { minutes: 5, metres: 0.1 }, monthlyRange: range },
  };
}

const COAST = [gauge("Ashmouth", 0), gauge("Birchport", 4), gauge("Cliffwick", 100)];
const TOWNS = [{ name: "Cliffwick", lat: latitudeAt(101), lon: -4, countryCode: "GB" }];
const NO_DECISIONS = { names: {}, corrections: {}, dropped: {}, accepted: {} };
const DUNSTAITHE = idOf("Dunstaithe");

const build = (added, decisions = {}, ledger = []) =>
  buildCatalogue({
    gauges: [...COAST, ...added],
    towns: TOWNS,
    decisions: { ...NO_DECISIONS, ...decisions },
    ledger,
    tideOf,
  });

const addedStations = ({ stations }) =>
  stations.filter(({ stationId }) => COAST.every(({ id }) => id !== stationId));
const addedNames = (built) => addedStations(built).map(({ name }) => name);
const release = ({ stations }, ledger = []) => JSON.parse(writeLedger(ledger, stations));

describe("the audit", () => {
  const late = gauge("Dunstaithe", 2, { tide: { phaseDeg: 190 } });

  test("passes a sound coast, where the tide changes with distance", () => {
    const further = gauge("Dunstaithe", 25, { tide: { phaseDeg: 190, range: 7 } });

    expect(build([further]).problems).toEqual([]);
  });

  test.each([
    [{ name: "Elmhaven" }, 'id: its id names it "dunstaithe"'],
    [
      { id: idOf("Cliffwick", "cco"), name: "Cliffwick (Pier)" },
      "town: the town of Cliffwick is 99 km away",
    ],
    [{ tide: { phaseDeg: 190 } }, "time: 83 min after Ashmouth, 1.5 km away"],
    [{ tide: { phaseDeg: 110 } }, "time: 83 min before Ashmouth"],
    [{ tide: { range: 8 } }, "range: 8.0 m in a month, against 5.0 m at Ashmouth"],
    [{ tide: { z0: 3.2 } }, "datum: Z0 3.20 m, against 2.50 m at Ashmouth"],
    [{ longitude: -8, tide: { z0: 4 } }, "lowWater: its lowest tides stay about 1.5 m above LAT"],
    [{ longitude: -40, timezone: "Etc/GMT+3" }, "offshore:"],
    [{ name: "Dunstaithe Harbour Commissioners Outer Pier" }, "length:"],
  ])("finds %j", (fault, finding) => {
    expect(build([gauge("Dunstaithe", 1.5, fault)]).problems).toEqual([
      expect.stringContaining(finding),
    ]);
  });

  test("a finding is settled by accepting it or by dropping the gauge", () => {
    const accepting = build([late], { accepted: { [DUNSTAITHE]: { time: "Behind a sill." } } });
    const dropping = build([late], { dropped: { [DUNSTAITHE]: "Its clock was wrong." } });

    expect([accepting.problems, addedNames(accepting)]).toEqual([[], ["Dunstaithe"]]);
    expect([dropping.problems, addedNames(dropping)]).toEqual([[], []]);
  });

  test("accepting one finding doesn't hide another at the same station", () => {
    const lateAndHigh = { ...late, tide: { phaseDeg: 190, z0: 3.2 } };
    const accepted = { [DUNSTAITHE]: { time: "Behind a sill." } };

    expect(build([lateAndHigh], { accepted }).problems).toEqual([
      expect.stringContaining("datum:"),
    ]);
  });

  test.each([
    [{ accepted: { [idOf("Ashmouth")]: { time: "Behind a sill." } } }, "no longer found"],
    [{ names: { Ashmuth: "Ashmouth" } }, "no such gauge"],
    [{ dropped: { [DUNSTAITHE]: "Its clock was wrong." } }, "no such gauge"],
    [{ corrections: { [idOf("Ashmouth")]: { longitude: -4, why: "Wrong sign." } } }, "now agrees"],
  ])("fails on the stale decision %j", (decisions, problem) => {
    expect(build([], decisions).problems).toEqual([expect.stringContaining(problem)]);
  });

  test("fails on a new name that would reach a namesake in another country", () => {
    const abroad = gauge("Ashmouth", 500, { ...inMaine, id: "noaa/1" });

    expect(build([abroad], { names: { Ashmouth: "Ash Mouth" } }).problems).toEqual([
      "Ashmouth: renamed, but gauges in two countries have this name",
    ]);
  });
});

describe("each harbour is listed once", () => {
  test("NOAA's station stands for TICON's, and is found by its name", () => {
    const river = gauge("Elm Crk a Firtown", 500, inMaine);
    const noaa = gauge("Firtown", 502, { ...inMaine, id: "noaa/1", type: "subordinate" });
    const built = build([river, noaa]);

    expect(addedStations(built)).toMatchObject([
      { stationId: "noaa/1", region: "Maine", aliases: ["Elm Creek at Firtown"] },
    ]);
    expect(built.leftOut.get(river.id)).toEqual({ kind: "merged", stationId: "noaa/1" });
  });

  test("two records of one harbour that disagree are reported, not merged", () => {
    const twin = gauge("Cliffwick", 100.5, { id: idOf("Cliffwick", "cco"), tide: { z0: 3.4 } });

    expect(build([twin]).problems).toEqual(
      ["namesake:", "datum:", "datum:"].map((check) => expect.stringContaining(check)),
    );
  });

  test.each([
    ["a twin that may not be shipped", {}, ["Dunstaithe"]],
    ["that twin, but is old", { epoch: { end: "1985-01-01" } }, []],
    ["a fault of its own", { quality: { accepted: false, reason: "datum" } }, []],
  ])("a gauge that the database rejects for %s", (_, fields, listed) => {
    const barred = gauge("Dunstaithe", 50, {
      id: idOf("Dunstaithe", "cmems"),
      license: { commercial_use: false },
    });
    const quality = { accepted: false, reason: "duplicate", redundant: barred.id, score: 80 };

    expect(addedNames(build([barred, gauge("Dunstaithe", 50, { quality, ...fields })]))).toEqual(
      listed,
    );
  });
});

describe("names", () => {
  test.each([
    ["Elm R nr Firtown Maine", "Elm River near Firtown", []],
    ["Elm River at Hwy 9 Bridge at Firtown nr Oakport", "Elm River at Firtown", ["near Oakport"]],
    ["Elm River at I 95 nr Mcleod", "Elm River at I-95 near McLeod", []],
  ])("%p becomes %p", (published, name, aliases) => {
    expect(addedStations(build([gauge(published, 500, inMaine)]))).toMatchObject([
      { name, aliases },
    ]);
  });

  test("NOAA's notes become aliases where they name a place, and tell namesakes apart", () => {
    const noaa = (id, km, context) => gauge("Elm Creek Ent.", km, { ...inMaine, id, context });
    const built = build([
      noaa("noaa/1", 500, "West Side · Fir I. · Me."),
      noaa("noaa/2", 600, "Oak Bay"),
    ]);

    expect(addedStations(built)).toMatchObject([
      { name: "Elm Creek Entrance (Fir Island)", aliases: [] },
      { name: "Elm Creek Entrance (Oak Bay)", aliases: [] },
    ]);
  });
});

describe("a subordinate's time offsets", () => {
  const reference = gauge("Ashmouth", 0, { timezone: "America/Los_Angeles" });
  const inZone = (timezone) =>
    gauge("Birchport", 9, { timezone, offsets: { time: { high: 10, low: -5 } } });

  test.each([
    ["America/Los_Angeles", { high: 10, low: -5 }],
    ["America/Vancouver", { high: 10, low: -5 }],
    ["America/Mexico_City", { high: -110, low: -125 }],
  ])("lose the gap between its reference's clock and %s's", (timezone, time) => {
    expect(onOneClock(inZone(timezone), reference).offsets.time).toEqual(time);
  });

  test.each(["Pacific/Kiritimati", "Etc/GMT+8"])("are refused in %s", (timezone) => {
    expect(() => onOneClock(inZone(timezone), reference)).toThrow(Refusal);
  });
});

describe("a released station", () => {
  const released = gauge("Dunstaithe", 50);
  const ledger = release(build([released]));

  test("fails the build if it vanishes", () => {
    expect(build([], {}, ledger).problems).toEqual([
      `${DUNSTAITHE} (Dunstaithe): released, but now neither listed, merged nor dropped`,
    ]);
  });

  test.each([
    [
      [],
      { dropped: { [DUNSTAITHE]: "It was shut." } },
      { kind: "withdrawn", reason: "It was shut." },
    ],
    [
      [{ ...released, tide: { refusal: "It has no tide." } }],
      {},
      { kind: "withdrawn", reason: "It has no tide." },
    ],
    [
      [],
      { corrections: { [DUNSTAITHE]: { sameAs: idOf("Ashmouth") } } },
      { kind: "merged", stationId: idOf("Ashmouth") },
    ],
  ])("is accounted for when it goes, case %#", (added, decisions, retirement) => {
    const { retired, problems } = build(added, decisions, ledger);

    expect([problems, [...retired]]).toEqual([[], [[DUNSTAITHE, retirement]]]);
  });

  test("keeps what every earlier release called it", () => {
    const second = release(build([released], { names: { Dunstaithe: "Dun Staithe" } }), ledger);
    const corrections = { [DUNSTAITHE]: { name: "Dunstaithe Quay", longitude: -4.1 } };
    const position = { lat: expect.closeTo(latitudeAt(50)), lon: -4 };

    expect(build([released], { corrections }, second).former.get(DUNSTAITHE)).toEqual([
      { name: "Dun Staithe", ...position },
      { name: "Dunstaithe", ...position },
    ]);
  });
});

test("a row gives back exactly the station that was written", () => {
  const decimal = (min, max, scale) => fc.integer({ min, max }).map((whole) => whole / scale);
  const anyWave = (name) =>
    fc.record({
      name: fc.constant(name),
      amplitude: decimal(1, 20_000, 1000),
      phaseDeg: decimal(0, 3599, 10),
    });
  const anyFields = fc.record({
    aliases: fc.subarray(["Tromsø", "North Jetty"]),
    lat: decimal(-900_000, 900_000, 10_000),
    lon: decimal(-1_800_000, 1_800_000, 10_000),
    z0: decimal(-100_000, 100_000, 1000),
    constituents: fc
      .subarray([...CONSTITUENT_NAMES])
      .chain((names) => fc.tuple(...names.map(anyWave))),
    quality: fc.record({
      method: fc.constantFrom(...METHODS),
      error: fc.record({ minutes: decimal(0, 1800, 10), metres: decimal(0, 2000, 1000) }),
      monthlyRange: decimal(0, 20_000, 1000),
    }),
  });
  const [station] = build([]).stations;

  fc.assert(
    fc.property(anyFields, (fields) => {
      const { rows, areas } = writeRows([{ ...station, ...fields }]);

      expect(readStation(rows[0], areas)).toEqual({ ...station, ...fields });
    }),
  );
});
