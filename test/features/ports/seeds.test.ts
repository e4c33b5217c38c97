import { portFieldsSchema } from "@/features/ports/portRules";
import { creditFor, CREDITS, SEEDS } from "@/features/ports/seeds";
import cases from "../../fixtures/engine-cases.json";

test("eight ports are bundled, each with its region, clock and datum", () => {
  expect(
    SEEDS.map((seed) => [seed.seedKey, seed.region, seed.timeZone, seed.tzOffsetMin, seed.datum]),
  ).toEqual([
    ["san-francisco", "California", "America/Los_Angeles", -480, "MLLW"],
    ["boston", "Massachusetts", "America/New_York", -300, "MLLW"],
    ["seattle", "Washington", "America/Los_Angeles", -480, "MLLW"],
    ["honolulu", "Hawaii", "Pacific/Honolulu", -600, "MLLW"],
    ["key-west", "Florida", "America/New_York", -300, "MLLW"],
    ["pensacola", "Florida", "America/Chicago", -360, "MLLW"],
    ["tokyo", "Japan", "Asia/Tokyo", 540, "NLLW (estimated)"],
    ["gold-coast", "Queensland", "Australia/Brisbane", 600, "LAT (estimated)"],
  ]);
});

test.each(SEEDS)("$name passes the editor's rules unchanged", (seed) => {
  expect(seed).toMatchObject(portFieldsSchema.parse(seed));
});

test.each(["noaa/9414290", "noaa/8443970", "noaa/1612340", "noaa/8729840"])(
  "%s has NOAA's published constants",
  (stationId) => {
    const { z0, constituents } = cases.find(({ station }) => station === stationId);

    expect(SEEDS.find((seed) => seed.stationId === stationId)).toMatchObject({ z0, constituents });
  },
);

test("a station is credited to its source", () => {
  expect(CREDITS.map(({ source }) => source)).toEqual(["NOAA", "TICON-4", "Kartverket"]);
  expect(creditFor("noaa/9414290")).toMatchObject({ source: "NOAA", licence: "Public domain" });
  expect(creditFor("kartverket/BGO")).toMatchObject({ source: "Kartverket", licence: "CC BY 4.0" });
  expect(creditFor("ticon/tokyo-ma15-jpn-jodc_jma").attribution).toContain("Hart-Davis");
});

test.each([null, "", "elsewhere/1", "constructor/1"])("%p has no credit", (stationId) => {
  expect(creditFor(stationId)).toBeUndefined();
});
