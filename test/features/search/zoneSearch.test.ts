import { portRules } from "@/features/ports/portRules";
import { searchZones } from "@/features/search/zoneSearch";

jest.mock("@/features/stations/catalogue.generated.json", () => {
  throw new Error("The zone search must not load the catalogue");
});

test.each([
  ["india", "Asia/Kolkata"],
  ["kolkata", "Asia/Kolkata"],
  ["calcutta", "Asia/Kolkata"],
  ["uk", "Europe/London"],
  ["America/New_York", "America/New_York"],
  ["São Paulo", "America/Sao_Paulo"],
  ["kiev", "Europe/Kyiv"],
  ["morocco", "Africa/Casablanca"],
  ["los ang", "America/Los_Angeles"],
])("%p puts %s first", (query, timeZone) => {
  expect(searchZones(query)[0].timeZone).toBe(timeZone);
});

test("a zone is shown by its city and country", () => {
  expect(searchZones("buenos aires")).toEqual([
    { timeZone: "America/Argentina/Buenos_Aires", city: "Buenos Aires", place: "Argentina" },
  ]);
});

test("a blank query lists every zone once, by city, under a name that a port may hold", () => {
  const names = searchZones(" ").map(({ timeZone }) => timeZone);

  expect(names.length).toBeGreaterThan(400);
  expect(new Set(names).size).toBe(names.length);
  expect(names.slice(0, 3)).toEqual(["Africa/Abidjan", "Africa/Accra", "America/Adak"]);
  expect(names.filter((name) => !portRules.timeZone.safeParse(name).success)).toEqual([]);
});

test("an unknown place has no zone", () => {
  expect(searchZones("atlantis")).toEqual([]);
});
