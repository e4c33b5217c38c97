import * as fc from "fast-check";
import moment from "moment-timezone";
import { MINUTE_MS } from "@/core/time/span";
import { HISTORY_SPAN } from "@/core/time/zoneHistory";
import rules from "@/core/time/zoneRules.generated.json";

const JANUARY = Date.UTC(2027, 0, 18);
const JULY = Date.UTC(2027, 6, 18);

/** The app's zones on a phone that has, for each zone, the rules of `rulesFor(zone)`, or none. */
function onPhone(rulesFor) {
  jest.spyOn(Intl, "DateTimeFormat").mockImplementation((_locale, { timeZone }) => {
    const zone = rulesFor(timeZone);
    if (!zone) throw new RangeError("Invalid time zone");
    return { format: (timeMs) => moment.tz(timeMs, zone).format("M/D/YYYY, HH:mm") };
  });
  jest.resetModules();
  return jest.requireActual("@/core/time/zones");
}

const noZones = () => undefined;
const swapping = (swaps) => (zone) => swaps[zone] ?? zone;

const FROM_2025 = {
  "America/Vancouver": "America/Los_Angeles",
  "America/Edmonton": "America/Denver",
  "America/Inuvik": "America/Denver",
  "America/Winnipeg": "America/Chicago",
  "America/Havana": "America/New_York",
  "Africa/Casablanca": "Africa/Lagos",
};

afterEach(() => jest.restoreAllMocks());

test.each([
  ["America/Vancouver", -420],
  ["America/Edmonton", -360],
  ["America/Inuvik", -360],
  ["America/Winnipeg", -300],
  ["America/Havana", -240],
  ["Africa/Casablanca", 0],
])("on a phone that missed an update, %s keeps %d minutes all year", (zone, offsetMin) => {
  for (const missed of [FROM_2025, { [zone]: FROM_2025[zone] }]) {
    const { zoneOffsetAt, standardOffset } = onPhone(swapping(missed));

    expect([zoneOffsetAt(zone, JANUARY), zoneOffsetAt(zone, JULY)]).toEqual([offsetMin, offsetMin]);
    expect(standardOffset(zone, 2027)).toBe(offsetMin);
  }
});

test("a phone that is newer than the app decides, on a changed zone and on a new one", () => {
  const { zoneOffsetAt } = onPhone(
    swapping({ "America/Los_Angeles": "America/Phoenix", "Europe/Scilly": "Europe/Paris" }),
  );

  expect(zoneOffsetAt("America/Los_Angeles", JANUARY)).toBe(-420);
  expect(zoneOffsetAt("Europe/Scilly", JULY)).toBe(120);
});

test("a zone that the phone lacks keeps its summer time, and one that nobody knows has no offset", () => {
  const { zoneOffsetAt, standardOffset } = onPhone(noZones);

  expect([JANUARY, JULY].map((timeMs) => zoneOffsetAt("Europe/Kyiv", timeMs))).toEqual([120, 180]);
  expect(zoneOffsetAt("Mars/Olympus", JULY)).toBeNull();
  expect(standardOffset("Europe", 2027)).toBeNull();
});

test("every zone changes its clocks at IANA's instant, from 2000 to 2099", () => {
  const { zoneOffsetAt } = onPhone(noZones);
  const wrong = moment.tz.names().flatMap((name) => {
    const zone = moment.tz.zone(name);
    return zone.untils
      .filter((timeMs) => timeMs > HISTORY_SPAN.fromMs && timeMs < HISTORY_SPAN.toMs)
      .flatMap((timeMs) => [timeMs - 1, timeMs])
      .concat(HISTORY_SPAN.fromMs, HISTORY_SPAN.toMs - 1)
      .filter((timeMs) => zoneOffsetAt(name, timeMs) !== -zone.utcOffset(timeMs))
      .map((timeMs) => `${name} ${new Date(timeMs).toISOString()}`);
  });

  expect(rules.version).toBe(moment.tz.dataVersion);
  expect(wrong).toEqual([]);
});

test("on an up-to-date phone, instants give IANA's offset in any order", () => {
  const { zoneOffsetAt } = onPhone(swapping({}));
  const minutes = fc.integer({
    min: Date.UTC(1990, 0) / MINUTE_MS,
    max: Date.UTC(2110, 0) / MINUTE_MS,
  });

  fc.assert(
    fc.property(fc.constantFrom(...moment.tz.names()), fc.array(minutes), (name, instants) => {
      for (const timeMs of instants.map((minute) => minute * MINUTE_MS)) {
        expect(zoneOffsetAt(name, timeMs)).toBe(0 - moment.tz.zone(name).utcOffset(timeMs));
      }
    }),
  );
});
