import { createTideFormat } from "@/core/tides/tideFormat";
import { HOUR_MS } from "@/core/time/span";
import { listWindows, wantedWindowsOn } from "@/features/level/wantedWindows";
import { solarCove } from "../../support/samples";

const date = "2027-01-18";
const format = createTideFormat(solarCove, "m", "24h");
const onMonday = (side, height, lastDate = "2027-01-19") =>
  wantedWindowsOn(solarCove, { side, height }, { date, lastDate }, format);

test.each([
  ["above", 2.5, "01:00 to 05:00, 13:00 to 17:00"],
  ["below", 2.5, "Until 01:00, 05:00 to 13:00, 17:00 to Tue 01:00"],
  ["above", 4, "At no time"],
  ["below", 4, "All day"],
  ["above", -1, "All day"],
])("the water is %s %d m: %s", (side, height, text) => {
  expect(listWindows(onMonday(side, height))).toBe(text);
});

test("a window's span stops at the day's ends", () => {
  const hourOf = (timeMs) => (timeMs - Date.parse(date)) / HOUR_MS;
  const hours = onMonday("below", 2.5).flatMap(({ fromMs, toMs }) => [fromMs, toMs].map(hourOf));

  expect(hours).toEqual([0, 1, 5, 13, 17, 24].map((hour) => expect.closeTo(hour)));
});

test("the last day shown gives away no time from the day after", () => {
  expect(onMonday("below", 2.5, date).at(-1)).toMatchObject({
    text: "17:00 to past midnight",
    toMs: Date.parse("2027-01-19"),
  });
});

test("a window that ends seconds after midnight is not listed", () => {
  expect(listWindows(onMonday("below", 2.001))).toBe("06:00 to 12:00, 18:00 to Tue 00:00");
});

test.each([
  [2.25, "01:29 (UTC+1) to 05:31"],
  [2.75, "01:37 (UTC) to 04:23"],
])("a crossing of %d m in the hour that comes twice says which it is", (height, text) => {
  const site = { ...solarCove, timeZone: "Europe/London" };
  const day = { date: "2027-10-31", lastDate: "2027-11-01" };
  const inLondon = createTideFormat(site, "m", "24h");

  expect(wantedWindowsOn(site, { side: "above", height }, day, inLondon)[0].text).toBe(text);
});
