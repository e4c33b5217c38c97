import { statSync } from "node:fs";
import { hasTide } from "@/core/tides/engine";
import { standardOffset } from "@/core/time/zones";
import { isEstimated } from "@/features/ports/port";
import { portFieldsSchema } from "@/features/ports/portRules";
import { creditFor, SEEDS } from "@/features/ports/seeds";
import { searchZones } from "@/features/search/zoneSearch";
import {
  listStations,
  searchStations,
  STATION_COUNT,
  stationById,
} from "@/features/stations/catalogue";
import * as fc from "fast-check";

const stations = listStations().map(({ stationId }) => stationById(stationId));
const anyStation = fc.nat(stations.length - 1).map((index) => stations[index]);
const failing = (passes) => stations.filter((station) => !passes(station));
const found = (query) => searchStations(query).map(({ name, place }) => `${name}, ${place}`);

const DOVER_ENGLAND = "Dover, England, United Kingdom";
const DOVER_NEW_HAMPSHIRE = "Dover, New Hampshire, United States";

test("the catalogue holds thousands of stations in over 100 countries, in under 800 KB", () => {
  expect(STATION_COUNT).toBeGreaterThan(3400);
  expect(new Set(stations.map(({ country }) => country)).size).toBeGreaterThan(100);
  expect(statSync("src/features/stations/catalogue.generated.json").size).toBeLessThan(800_000);
});

describe("every station", () => {
  test("passes the editor's rules and has a tide", () => {
    expect(failing((station) => portFieldsSchema.safeParse(station).success)).toEqual([]);
    expect(failing(hasTide)).toEqual([]);
  });

  test("has a credit, and a datum that is called estimated only if it is TICON's", () => {
    const isFromTicon = (stationId) => creditFor(stationId).source === "TICON-4";

    expect(
      failing(({ stationId, datum }) => isEstimated(datum) === isFromTicon(stationId)),
    ).toEqual([]);
  });

  test("has a fixed offset, or a listed zone with its standard offset", () => {
    const zones = new Set(searchZones("").map(({ timeZone }) => timeZone));
    const isSound = ({ timeZone, tzOffsetMin }) =>
      timeZone === null || (zones.has(timeZone) && standardOffset(timeZone, 2026) === tzOffsetMin);

    expect(failing(isSound)).toEqual([]);
  });

  test("differs from every other in name or place", () => {
    const labels = stations.map(({ name, region, country }) => [name, region, country].join());

    expect(new Set(labels).size).toBe(STATION_COUNT);
  });

  test("has its region spelled out, or none", () => {
    expect(
      failing(({ region, country }) => !/^[A-Z\d]+$/.test(region) && region !== country),
    ).toEqual([]);
  });
});

test("gauges whose phases follow a local clock are left out", () => {
  expect(failing(({ stationId }) => !/-(sfwmd|cm)$/.test(stationId))).toEqual([]);
});

test.each(SEEDS)("$name is in the catalogue with the bundled port's values", (seed) => {
  const { seedKey, gaugeName, name, region, ...values } = seed;

  expect(stationById(seed.stationId)).toMatchObject(values);
});

test("a match leads to a station with every field of a port", () => {
  const [match] = searchStations("dover england");
  const { place, ...shared } = match;

  expect(match).toMatchObject({ lat: expect.closeTo(51.11), lon: expect.closeTo(1.32) });
  expect(stationById(match.stationId)).toMatchObject({
    ...shared,
    region: "England",
    country: "United Kingdom",
    timeZone: "Europe/London",
    tzOffsetMin: 0,
    datum: "LAT (estimated)",
    z0: expect.closeTo(3.7, 0),
    constituents: expect.arrayContaining([
      { name: "M2", amplitude: expect.closeTo(2.25, 1), phaseDeg: expect.closeTo(332, -0.5) },
    ]),
  });
});

test("an unknown id, or the start of a known one, is refused by name", () => {
  expect(() => stationById("noaa/941429")).toThrow("The catalogue has no station noaa/941429");
});

describe("search", () => {
  test("lists namesakes before longer names", () => {
    expect(found("dover")).toEqual([
      DOVER_ENGLAND,
      DOVER_NEW_HAMPSHIRE,
      "Port Dover, Ontario, Canada",
    ]);
  });

  test.each([
    ["dover england", DOVER_ENGLAND],
    ["  England,DOVER! ", DOVER_ENGLAND],
    ["dover uk", DOVER_ENGLAND],
    ["Dover, U.K.", DOVER_ENGLAND],
    ["dover nh", DOVER_NEW_HAMPSHIRE],
    ["dover new ham", DOVER_NEW_HAMPSHIRE],
    ["dover usa", DOVER_NEW_HAMPSHIRE],
    ["san fran", "San Francisco (Golden Gate), California, United States"],
    ["tromso", "Tromsø, Troms, Norway"],
    ["traena", "Træna, Nordland, Norway"],
    ["Büsum", "Büsum, Schleswig-Holstein, Germany"],
    ["grosse weserbrucke", "Große Weserbrücke, Bremen, Germany"],
    ["Málaga", "Malaga, Andalusia, Spain"],
    ["bar harbour", "Bar Harbor, Maine, United States"],
    ["Saint John’s", "St Johns, Newfoundland and Labrador, Canada"],
    ["cape cod canal sagamore", "Cape Cod Canal (Sagamore), Massachusetts, United States"],
    ["catalina avalon", "Avalon, California, United States"],
    ["papeete tahiti", "Papeete, Iles du Vent, French Polynesia"],
    ["luderitz", "Luderitz, Karas, Namibia"],
    ["westward quincy", "Columbia River at Port Westward, Oregon, United States"],
  ])("%p puts %s first", (query, expected) => {
    expect(found(query)[0]).toBe(expected);
  });

  test("a region's own stations come before those of a region that only shares a word", () => {
    const places = searchStations("wales").map(({ place }) => place);

    expect(places[0]).toBe("Wales, United Kingdom");
    expect(places.lastIndexOf(places[0])).toBeLessThan(
      places.indexOf("New South Wales, Australia"),
    );
  });

  test("a harbour that two networks recorded is listed once, with its official datum", () => {
    expect(searchStations("monterey")).toMatchObject([
      { stationId: "noaa/9413450", datum: "MLLW" },
    ]);
  });

  test("lists at most 50", () => {
    expect(searchStations("japan")).toHaveLength(50);
  });

  test.each(["", " ", ".*(", "東京", "dover japan", "constructor"])("%p finds nothing", (query) => {
    expect(searchStations(query)).toEqual([]);
  });

  test("finds any station by the words shown for it, in any order and case", () => {
    fc.assert(
      fc.property(anyStation, fc.gen(), ({ stationId, name, region, country }, generate) => {
        const words = `${name} ${region} ${country}`.toUpperCase().split(" ");
        const query = generate(fc.shuffledSubarray, words, { minLength: words.length }).join(" ");

        expect(searchStations(query).map((match) => match.stationId)).toContain(stationId);
      }),
    );
  });
});
