import * as fc from "fast-check";
import { formatDuration, formatOffset, formatTime, offsetIfRepeated } from "@/core/time/clockText";
import { dateAt, instantAt, offsetAt, portDay } from "@/core/time/portTime";
import { HOUR_MS } from "@/core/time/span";
import { standardOffset } from "@/core/time/zones";

const inZone = (timeZone) => ({ timeZone, tzOffsetMin: standardOffset(timeZone, 2027) });
const UTC = { tzOffsetMin: 0, timeZone: null };
const PACIFIC = inZone("America/Los_Angeles");

test.each([
  ["America/Los_Angeles", "2027-03-14", "2027-03-14T08:00Z", 23],
  ["America/Los_Angeles", "2027-11-07", "2027-11-07T07:00Z", 25],
  ["America/Havana", "2025-03-09", "2025-03-09T05:00Z", 23],
  ["America/Havana", "2025-11-02", "2025-11-02T04:00Z", 25],
  ["Australia/Lord_Howe", "2027-04-04", "2027-04-03T13:00Z", 24.5],
  ["Pacific/Kiritimati", "2027-01-18", "2027-01-17T10:00Z", 24],
])("in %s, %s starts at %s and lasts %d hours", (zone, date, start, hours) => {
  const { fromMs, toMs } = portDay(inZone(zone), date);

  expect([fromMs, (toMs - fromMs) / HOUR_MS]).toEqual([Date.parse(start), hours]);
});

test("in any zone, every instant lies in the day that it is dated", () => {
  const zones = fc.constantFrom(...Intl.supportedValuesOf("timeZone"));
  const instants = fc.integer({ min: Date.UTC(2024, 0), max: Date.UTC(2035, 0) });
  fc.assert(
    fc.property(zones.map(inZone), instants, (clock, timeMs) => {
      const day = portDay(clock, dateAt(clock, timeMs));

      expect(day.fromMs <= timeMs && timeMs < day.toMs).toBe(true);
      expect([dateAt(clock, day.fromMs), dateAt(clock, day.toMs - 1)]).toEqual([
        day.date,
        day.date,
      ]);
    }),
  );
});

test("a port with no zone, or one that nobody knows, keeps its offset all year", () => {
  const july = Date.UTC(2027, 6, 15);

  expect(offsetAt(PACIFIC, july)).toBe(-420);
  expect(offsetAt({ ...PACIFIC, timeZone: null }, july)).toBe(-480);
  expect(offsetAt({ ...PACIFIC, timeZone: "Mars/Olympus" }, july)).toBe(-480);
});

test("a time that comes twice is its first, and one that is skipped is on the old clock", () => {
  expect(instantAt(PACIFIC, "2027-11-07", 90)).toBe(Date.parse("2027-11-07T08:30Z"));
  expect(instantAt(PACIFIC, "2027-03-14", 150)).toBe(Date.parse("2027-03-14T10:30Z"));
});

test.each([
  ["14:23:30", "14:24", "2:24\u00a0pm"],
  ["23:59:36", "23:59", "11:59\u00a0pm"],
  ["00:00:20", "00:00", "12:00\u00a0am"],
  ["11:59:45", "12:00", "12:00\u00a0pm"],
])("%s reads %s or %s", (time, in24, in12) => {
  const timeMs = Date.parse(`2027-01-18T${time}Z`);

  expect([formatTime(UTC, timeMs, "24h"), formatTime(UTC, timeMs, "12h")]).toEqual([in24, in12]);
});

test.each([
  ["07:59:20", "00:59", undefined],
  ["07:59:40", "01:00", "UTC−7"],
  ["08:59:40", "01:00", "UTC−8"],
  ["09:59:40", "02:00", undefined],
])("as the clocks go back, %s UTC reads %s with the offset %s", (time, text, offset) => {
  const timeMs = Date.parse(`2027-11-07T${time}Z`);

  expect(formatTime(PACIFIC, timeMs, "24h")).toBe(text);
  expect(offsetIfRepeated(PACIFIC, timeMs)).toBe(offset);
});

test("offsets and durations read plainly", () => {
  expect([0, -480, 330, -210].map(formatOffset)).toEqual(["UTC", "UTC−8", "UTC+5:30", "UTC−3:30"]);
  expect([0.7, 3, 3.7].map((hours) => formatDuration(hours * HOUR_MS))).toEqual([
    "42 min",
    "3 h",
    "3 h 42 min",
  ]);
});
