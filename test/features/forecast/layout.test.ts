import * as fc from "fast-check";
import { createDateFormat } from "@/core/time/dateFormat";
import { FIRST_DATE, shiftDate } from "@/core/time/plainDate";
import { bestDaylightLows } from "@/features/forecast/highlights";
import { widthOf } from "@/features/forecast/layout/figure";
import { layOutMonth } from "@/features/forecast/layout/monthLayout";
import { layOutWeek } from "@/features/forecast/layout/weekLayout";
import { collide } from "@/ui/chart/layout/geometry";
import { SIDE_PADDING } from "@/ui/chart/layout/label";
import { TYPE } from "@/ui/theme";
import { anyHarmonics } from "../../support/arbitraries";
import { solarCove } from "../../support/samples";
import { dates, daysOf, formatAt, rowsOf, seed } from "./days";

const sanFrancisco = seed("san-francisco");
const PHONE = { width: 366, height: 538, textScale: 1 };
// In a week with many remarks, the days stay on the screen by pushing the footnote off it.
const FOOTNOTE_HEIGHT = 23;

function weekOf(site, date, space, { format = formatAt(site), level = null } = {}) {
  const days = daysOf(site, "week", date);
  return layOutWeek(rowsOf(days, { format, level }), space, format, days[0].fromMs);
}

function monthOf(site, date, space, options = {}) {
  const days = daysOf(site, "month", date);
  const best = bestDaylightLows(days, 0, 3);
  return layOutMonth(days, space, { best, nowMs: 0, format: formatAt(site), dates, ...options });
}

/** Words that leave the figure or lie on other words. */
function misplaced({ captions, scale, width, height }) {
  const boxes = captions.map(({ words, left, top }) => {
    const { size, leading } = TYPE[words.variant];
    const ink = { top: top + ((leading - size) * scale) / 2, height: size * scale };
    return { ...words, ...ink, left, width: widthOf(words, scale) - 2 * SIDE_PADDING };
  });
  const isOutside = (box) =>
    box.left < 0 || box.top < 0 || box.left + box.width > width || box.top + box.height > height;
  return boxes.filter(
    (box) => isOutside(box) || boxes.some((other) => other !== box && collide(box, other)),
  );
}

test("no words overlap or are cut off, at any tide, level, width or text size", () => {
  const anyCase = fc.record({
    harmonics: anyHarmonics,
    lat: fc.integer({ min: -85, max: 85 }),
    date: fc.nat(36_524).map((days) => shiftDate(FIRST_DATE, days)),
    side: fc.constantFrom(null, "above", "below"),
    unit: fc.constantFrom("m", "ft"),
    hours: fc.constantFrom("12h", "24h"),
    space: fc.record({
      width: fc.integer({ min: 308, max: 660 }),
      height: fc.integer({ min: 100, max: 1100 }),
      textScale: fc.constantFrom(0.82, 1, 1.15, 1.35, 2),
    }),
  });

  fc.assert(
    fc.property(anyCase, ({ harmonics, lat, date, side, unit, hours, space }) => {
      const site = { ...sanFrancisco, ...harmonics, lat };
      const format = formatAt(site, unit, hours);
      const week = weekOf(site, date, space, { format, level: side && { side, height: site.z0 } });

      if (week) expect(misplaced(week)).toEqual([]);
      expect(misplaced(monthOf(site, date, space, { format }))).toEqual([]);
    }),
  );
});

test.each(["san-francisco", "boston", "seattle", "pensacola"])(
  "every week of a year at %s fits a phone, in feet on a 12-hour clock",
  (key) => {
    const format = formatAt(seed(key), "ft", "12h");

    for (let week = 0; week < 52; week++) {
      const { height } = weekOf(seed(key), shiftDate("2027-01-01", 7 * week), PHONE, { format });
      expect(height).toBeLessThanOrEqual(PHONE.height + FOOTNOTE_HEIGHT);
    }
  },
);

test("highs are written above lows", () => {
  const { captions } = weekOf(sanFrancisco, "2027-01-18", PHONE);
  const [low, high, nextLow] = ["00:39", "07:10", "14:24"].map((time) =>
    captions.find(({ words }) => words.text === time),
  );

  expect(high.top).toBeLessThan(low.top);
  expect(nextLow.top).toBe(low.top);
});

test("the week gives way to columns at large text, and where its labels can't fit", () => {
  const deep = { ...solarCove, z0: -90 };
  const format = formatAt(deep, "ft", "12h");

  expect(
    weekOf(sanFrancisco, "2027-01-18", { ...PHONE, width: 656, textScale: 1.5 }),
  ).toBeUndefined();
  expect(
    weekOf(deep, "2027-01-18", { ...PHONE, width: 308, textScale: 1.15 }, { format }),
  ).toBeUndefined();
});

test("a month starts in the column that the phone's first weekday gives it", () => {
  const sundayFirst = createDateFormat({ isMonthFirst: true, firstWeekday: 0 });
  const columnOfFirst = (options) => {
    const [{ box }] = monthOf(sanFrancisco, "2027-08-01", PHONE, options).days;
    return Math.round(box.left / box.width);
  };

  expect(columnOfFirst()).toBe(6);
  expect(columnOfFirst({ dates: sundayFirst })).toBe(0);
});
