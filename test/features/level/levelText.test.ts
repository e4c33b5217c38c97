import { createTideFormat } from "@/core/tides/tideFormat";
import { describeLevelNow, describeLevelOn } from "@/features/level/levelText";
import { solarCove } from "../../support/samples";

const format = createTideFormat(solarCove, "m", "24h");
const onMonday = (level, lastDate = "2027-01-19") =>
  describeLevelOn(solarCove, level, { date: "2027-01-18", lastDate }, format);

test("a stretch that spans midnight names the day that it ends on", () => {
  expect(onMonday(2.5)).toEqual({
    above: ["01:00 to 05:00", "13:00 to 17:00"],
    below: ["Until 01:00", "05:00 to 13:00", "17:00 to Tue 01:00"],
  });
});

test("the last day shown gives away no time from the day after", () => {
  expect(onMonday(2.5, "2027-01-18").below.at(-1)).toBe("17:00 to past midnight");
});

test("a level never reached, or never left, says so", () => {
  expect(onMonday(4)).toEqual({ above: ["At no time"], below: ["All day"] });
  expect(onMonday(-1)).toEqual({ above: ["All day"], below: ["At no time"] });
});

test.each([
  [2.5, "02:00", "Above 2.50 m until 05:00"],
  [2.5, "05:00", "Below 2.50 m until 13:00"],
  [2.5, "18:00", "Below 2.50 m until Tue 01:00"],
  [0.5, "18:00", "Above 0.50 m for the next 3 days"],
])("Home's line for %d m at %s is: %s", (level, time, line) => {
  expect(describeLevelNow(solarCove, level, Date.parse(`2027-01-18T${time}Z`), format)).toBe(line);
});

test("a stretch that ends seconds after midnight is not listed", () => {
  expect(onMonday(2.001).below).toEqual(["06:00 to 12:00", "18:00 to Tue 00:00"]);
});
