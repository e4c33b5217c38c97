import { standardOffset } from "@/core/time/zones";
import { portRules } from "@/features/ports/portRules";
import { createFinder } from "@/features/search/finder";
import { describeOffsets, parseOffset } from "@/features/search/offsetText";

const { findZones } = createFinder([]);
const zonesFor = (query, homeCountry = null) =>
  findZones(query, homeCountry).map(({ timeZone }) => timeZone);

test.each([
  ["india", "Asia/Kolkata"],
  ["calcutta", "Asia/Kolkata"],
  ["uk", "Europe/London"],
  ["America/New_York", "America/New_York"],
  ["São Paulo", "America/Sao_Paulo"],
  ["kiev", "Europe/Kyiv"],
  ["los ang", "America/Los_Angeles"],
  ["Boston", "America/New_York"],
  ["bostn", "America/New_York"],
  ["Hawaii", "Pacific/Honolulu"],
  ["Cape Town", "Africa/Johannesburg"],
  ["Tweed Heads West", "Australia/Sydney"],
  ["Coolangatta", "Australia/Brisbane"],
  ["Pensacola", "America/Chicago"],
  ["EST", "America/New_York"],
  ["Pacific", "America/Los_Angeles"],
  ["CET", "Europe/Berlin"],
  ["UTC", "Europe/London"],
  ["UTC+5:30", "Asia/Kolkata"],
])("%p puts %s first", (query, timeZone) => {
  expect(zonesFor(query)[0]).toBe(timeZone);
});

test("the user's own country comes first among equals", () => {
  expect(zonesFor("CET", "NO")[0]).toBe("Europe/Oslo");
  expect(zonesFor("GMT", "PT")[0]).toBe("Europe/Lisbon");
});

test("a region lists each of its zones once", () => {
  expect(zonesFor("florida usa").sort()).toEqual(["America/Chicago", "America/New_York"]);
});

test("a zone says what it was found by", () => {
  expect(findZones("pst", "US")[0]).toMatchObject({
    name: "Los Angeles",
    where: "United States",
    alias: "PST",
  });
  expect(findZones("cape town", null)[0]).toMatchObject({
    name: "Cape Town",
    where: "Western Cape, South Africa",
  });
});

test("a blank query lists every zone once, by city, and each is one that a port may have", () => {
  const names = zonesFor("");
  const isUsable = (name) =>
    portRules.timeZone.safeParse(name).success && standardOffset(name, 2027) !== null;

  expect(new Set(names).size).toBe(names.length);
  expect(names.length).toBeGreaterThan(400);
  expect(names.slice(0, 3)).toEqual(["Africa/Abidjan", "Africa/Accra", "America/Adak"]);
  expect(names.filter((name) => !isUsable(name))).toEqual([]);
});

test("an unknown place has no zone", () => {
  expect(zonesFor("qqqq")).toEqual([]);
});

test.each([
  ["utc", 0],
  ["GMT-0", 0],
  ["UTC − 8", -480],
  ["gmt+5:30", 330],
  ["+0545", 345],
  ["-330", -210],
  ["", undefined],
  ["UTC+15", undefined],
  ["utc+5:60", undefined],
])("%p is an offset of %s minutes", (text, minutes) => {
  expect(parseOffset(text)).toBe(minutes);
});

test.each([
  ["Asia/Tokyo", "UTC+9 all year"],
  ["America/New_York", "UTC−5, UTC−4 in summer"],
  ["Australia/Adelaide", "UTC+9:30, UTC+10:30 in summer"],
])("%s keeps %s", (timeZone, text) => {
  expect(describeOffsets(timeZone, 2027)).toBe(text);
});
