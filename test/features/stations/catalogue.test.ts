import { distanceKm } from "@/core/geo";
import { hasTide } from "@/core/tides/engine";
import { standardOffset } from "@/core/time/zones";
import { isEstimated } from "@/features/ports/port";
import { portFieldsSchema } from "@/features/ports/portRules";
import { creditFor, SEEDS } from "@/features/ports/seeds";
import { findRetirement, findStation, formerly, listStations } from "@/features/stations/catalogue";
import { hasAlmostNoTide, hasRoughTimes } from "@/features/stations/station";
import ledger from "../../../scripts/stations/ledger.generated.json";

const stations = listStations().map(({ stationId }) => findStation(stationId));
const failing = (passes) => stations.filter((station) => !passes(station)).map(({ name }) => name);

function named(name, ...regions) {
  const found = stations.filter(
    (each) => each.name === name && (regions.length === 0 || regions.includes(each.region)),
  );
  expect(found).toHaveLength(1);
  return found[0];
}

const m2Of = ({ constituents }) => constituents.find(({ name }) => name === "M2");

test("the catalogue holds thousands of stations in over 100 countries", () => {
  expect(listStations().length).toBeGreaterThan(5400);
  expect(new Set(stations.map(({ countryCode }) => countryCode)).size).toBeGreaterThan(100);
});

describe("every station", () => {
  test("passes the editor's rules and has a tide", () => {
    expect(failing((station) => portFieldsSchema.safeParse(station).success)).toEqual([]);
    expect(failing(hasTide)).toEqual([]);
  });

  test("has a credit, and an estimated datum only if it is TICON's", () => {
    expect(
      failing(
        ({ stationId, datum }) => creditFor(stationId).source === "TICON-4" || !isEstimated(datum),
      ),
    ).toEqual([]);
  });

  test("in the USA is on MLLW", () => {
    expect(
      failing(({ countryCode, datum }) => countryCode !== "US" || /^MLLW/.test(datum)),
    ).toEqual([]);
  });

  test("has a fixed offset, or a zone with its standard offset", () => {
    expect(
      failing(
        ({ timeZone, tzOffsetMin }) => !timeZone || standardOffset(timeZone, 2027) === tzOffsetMin,
      ),
    ).toEqual([]);
    expect(named("Vancouver", "British Columbia").tzOffsetMin).toBe(-420);
  });

  test("differs from every other in name or place", () => {
    const labels = stations.map(({ name, region, country }) => [name, region, country].join());

    expect(new Set(labels).size).toBe(listStations().length);
  });

  test("has its name and region spelled out, and its country's one name", () => {
    const countries = new Map(stations.map(({ countryCode, country }) => [countryCode, country]));

    expect(
      failing(({ name }) => !/\b(nr|Rv|Crk|Hwy|Ent|RR|Hbr|Sjov|Usgs)\b|\) \(/.test(name)),
    ).toEqual([]);
    expect(
      failing(({ region, country }) => !/^[A-Z\d]+$/.test(region) && region !== country),
    ).toEqual([]);
    expect(failing(({ countryCode, country }) => countries.get(countryCode) === country)).toEqual(
      [],
    );
  });

  test("names a reference station if it is a subordinate", () => {
    expect(
      failing(
        ({ quality, referenceName }) =>
          (quality.method === "subordinate") === Boolean(referenceName),
      ),
    ).toEqual([]);
    expect(named("Gig Harbor").referenceName).toBe("Seattle");
  });
});

test("gauges that keep a local clock, or are not free to ship, are left out", () => {
  expect(failing(({ stationId }) => !/-(sfwmd|cm|cmems)$/.test(stationId))).toEqual([]);
});

test.each(SEEDS)("$name is in the catalogue with the bundled port's values", (seed) => {
  const { seedKey, name, gaugeName, region, ...values } = seed;

  expect(findStation(seed.stationId)).toMatchObject({ ...values, name: gaugeName });
});

test.each(["noaa/941429", "", "constructor"])("%p is no station's id", (id) => {
  expect([findStation(id), findRetirement(id), formerly(id)]).toEqual([undefined, undefined, []]);
});

test.each([
  ["Brighton", "Teignmouth Pier", 50.81, -0.1, 2.1],
  ["Hastings Pier", "Brighton", 50.85, 0.57, 2.5],
  ["Teignmouth Pier", "Hastings Pier", 50.54, -3.49, 1.4],
  ["Port Isaac", "West Bay Harbour", 50.59, -4.83, 2.4],
  ["West Bay Harbour", "Scarborough", 50.71, -2.76, 1.2],
  ["Scarborough", "Severn Bridge", 54.28, -0.39, 1.7],
  ["Severn Bridge", "Port Isaac", 51.57, -2.7, 4.3],
  ["Castletownshend", "Castletownbere", 51.53, -9.17, 1.2],
])("%s, released as %s, has its own place and tide", (name, releasedName, lat, lon, m2) => {
  const station = named(name, "England", "Munster");

  expect(distanceKm(station, { lat, lon })).toBeLessThan(2);
  expect(Math.abs(m2Of(station).amplitude - m2)).toBeLessThan(0.12);
  expect(formerly(station.stationId)).toEqual([
    { name: releasedName, namedFor: named(releasedName, station.region).stationId },
  ]);
});

test.each([
  ...["IJmuiden (Buitenhaven)", "Rivière-du-Loup", "Port-au-Prince", "Port of Spain", "Kingstown"],
  ...["Hoek van Holland", "Delfzijl", "Howth", "Rosslare", "Sligo"],
  ...["Destin (East Pass)", "Kenai City Pier", "Moku O Loe", "Nakanoshima", "Sekiu", "Apia"],
])("%s is listed once", (name) => {
  const station = named(name);

  expect(stations.filter((other) => distanceKm(station, other) < 1)).toEqual([station]);
});

test("a subordinate in another zone than its reference keeps time with its neighbours", () => {
  const subordinate = named("Wales Island (Cannery)");
  const lagDeg = m2Of(subordinate).phaseDeg - m2Of(named("Port Simpson")).phaseDeg;

  expect(subordinate).toMatchObject({ timeZone: "America/Vancouver", referenceName: "Ketchikan" });
  // An hour is 29°.
  expect(Math.abs(lagDeg)).toBeLessThan(5);
});

test.each([
  ["Southampton", "England", true, false],
  ["Weymouth", "England", true, false],
  ["Dover", "England", false, false],
  ["Toronto", "Ontario", expect.anything(), true],
])("%s, %s says whether its times are rough and its tide slight", (name, region, ...flags) => {
  const { quality } = named(name, region);

  expect([hasRoughTimes(quality), hasAlmostNoTide(quality)]).toEqual(flags);
});

describe("ids that have been released", () => {
  test("each leads to a station, or to the reason that there is none", () => {
    const isLost = ([id]) => {
      const retirement = findRetirement(id);
      return !(retirement?.reason ?? findStation(retirement?.stationId ?? id));
    };

    expect(ledger.length).toBeGreaterThan(listStations().length);
    expect(ledger.filter(isLost)).toEqual([]);
  });

  test("one with a wrong datum leads to the same harbour's sound gauge", () => {
    expect(findRetirement("noaa/1778000")).toEqual({
      kind: "merged",
      stationId: named("Apia").stationId,
    });
    expect(formerly("noaa/1778000")).toMatchObject([{ name: "Apia (Observatory)" }]);
  });
});
