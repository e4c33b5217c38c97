import * as fc from "fast-check";
import { createTideFormat } from "@/core/tides/tideFormat";
import { standAround, tidesOn, tidesOnEach } from "@/core/tides/tideSpan";
import { shiftDate } from "@/core/time/plainDate";
import { dateAt } from "@/core/time/portTime";
import { anyHarmonics, anyInstant } from "../../support/arbitraries";
import { solarCove } from "../../support/samples";

test("a day cut from a week is the same as that day alone, at any latitude", () => {
  const latitudes = fc.integer({ min: -90, max: 90 });
  const withoutCurve = (day) => ({ ...day, curve: null });
  fc.assert(
    fc.property(anyHarmonics, anyInstant, latitudes, (harmonics, timeMs, lat) => {
      const site = { ...solarCove, ...harmonics, lat, timeZone: "Europe/London" };
      const dates = Array.from({ length: 7 }, (_, day) => shiftDate(dateAt(site, timeMs), day));

      expect(tidesOnEach(site, dates).map(withoutCurve)).toEqual(
        dates.map((date) => withoutCurve(tidesOn(site, date))),
      );
    }),
  );
});

describe("the stand around a high", () => {
  const [S2] = solarCove.constituents;
  const standsOf = (constituents) => {
    const site = { ...solarCove, constituents };
    return tidesOn(site, "2027-01-18")
      .turns.filter(({ type }) => type === "high")
      .map((turn) => createTideFormat(site, "m", "24h").times(standAround(site, turn)));
  };

  test("is the time within 10 cm of it, which for a 1 m wave is 52 minutes each way", () => {
    expect(standsOf([S2])).toEqual(["02:05 to 03:55", "14:05 to 15:55"]);
  });

  test("holds both halves of a double high water", () => {
    const stands = standsOf([
      { name: "M2", amplitude: 1, phaseDeg: 0 },
      { name: "M4", amplitude: 0.35, phaseDeg: 180 },
    ]);

    expect(stands).toHaveLength(4);
    expect(new Set(stands).size).toBe(2);
  });

  test("ends after six hours where there is almost no tide", () => {
    expect(standsOf([{ ...S2, amplitude: 0.01 }])[1]).toBe("09:00 to 21:00");
  });
});
