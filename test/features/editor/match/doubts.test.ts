import { toMetres } from "@/core/tides/heights";
import { HOUR_MS } from "@/core/time/span";
import { reviewTable } from "@/features/editor/match/doubts";
import { outcomeOf } from "@/features/editor/match/outcome";
import { findStation } from "@/features/stations/catalogue";
import { monterey, tideTable } from "../../../support/tables";

const sanFrancisco = findStation("noaa/9414290");
const seattle = findStation("noaa/9447130");
const tacoma = findStation("noaa/9446484");

// NOAA's predictions for Seattle (9447130). The middle two turns are nearly flat.
const neaps = tideTable(
  "high 2014-04-07T00:18-07:00 3.05",
  "low 2014-04-07T06:35-07:00 1.98",
  "high 2014-04-07T11:03-07:00 2.53",
  "low 2014-04-07T17:39-07:00 0.55",
);

const NOTHING_WRONG = { doubts: [], isAtOdds: false };
const later = (tide, hours) => ({ ...tide, timeMs: tide.timeMs + hours * HOUR_MS });
const higher = (tide, metres) => ({ ...tide, height: tide.height + metres });

test("a correct table is accepted, though its flat turns come far from the port's", () => {
  expect(reviewTable(tacoma, neaps)).toEqual(NOTHING_WRONG);
  expect(reviewTable(seattle, neaps)).toEqual(NOTHING_WRONG);
});

test("19.92 ft typed for 9.92 is doubted, beside the height that the other tides suggest", () => {
  const slip = { ...neaps[0], height: toMetres(19.92, "ft") };
  const { doubts } = reviewTable(tacoma, neaps.with(0, slip));

  expect(doubts).toMatchObject([{ tide: slip, about: "height" }]);
  expect(doubts[0].expected.height).toBeCloseTo(toMetres(9.92, "ft"), 0);
});

test("in the only high, that slip makes the range odd", () => {
  const tides = [neaps[1], higher(neaps[2], toMetres(10, "ft")), neaps[3]];

  expect(reviewTable(tacoma, tides).doubts).toEqual([]);
  expect(outcomeOf(tacoma, tides).oddity).toBe("range");
});

describe.each([0, 1, 2, 3])("a slip in tide %i is pointed at", (index) => {
  const tide = monterey[index];

  test.each([
    ["the wrong type", { ...tide, type: tide.type === "high" ? "low" : "high" }, "type"],
    ["five hours out", later(tide, 5), "type"],
    ["two hours out", later(tide, 2), "time"],
    ["a metre out", higher(tide, 1), "height"],
  ])("%s", (_, slip, about) => {
    expect(reviewTable(sanFrancisco, monterey.with(index, slip))).toMatchObject({
      doubts: [{ tide: slip, about }],
      isAtOdds: false,
    });
  });
});

test("two slips are both found", () => {
  const weekLater = tideTable("high 2014-01-22T10:30Z 1.40", "low 2014-01-22T16:55Z 0.61");
  const slips = [higher(monterey[0], 7), later(monterey[1], 2)];
  const { doubts } = reviewTable(sanFrancisco, [...slips, ...monterey.slice(2), ...weekLater]);

  expect(doubts.map(({ tide }) => tide)).toEqual(slips);
});

test("tomorrow's high under today's date is taken for a repeat", () => {
  const misdated = later(monterey[1], 0.8);

  expect(reviewTable(sanFrancisco, [misdated, ...monterey]).doubts).toEqual([
    { tide: misdated, about: "repeat", twin: monterey[1] },
  ]);
});

test("when two tides disagree, neither is blamed", () => {
  expect(reviewTable(sanFrancisco, [monterey[1], later(monterey[2], 3)])).toEqual({
    doubts: [],
    isAtOdds: true,
  });
});
