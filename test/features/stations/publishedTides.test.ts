import { differenceBetween, predictedPartner } from "@/core/tides/pairTurns";
import { findStation } from "@/features/stations/catalogue";
import { tideTable } from "../../support/tables";

// Single tides miss by more than a station's median, so each day has its own limits.
test.each([
  {
    place: "San Francisco, a bundled port,",
    source: "NOAA",
    stationId: "noaa/9414290",
    expected: { datum: "MLLW", quality: { method: "published" } },
    within: { minutes: 25, metres: 0.15 },
    tides: tideTable(
      "low 2014-01-15T04:30-08:00 0.82",
      "high 2014-01-15T10:27-08:00 1.86",
      "low 2014-01-15T17:15-08:00 -0.09",
    ),
  },
  {
    place: "Vancouver, on its gauge's zero,",
    source: "the Canadian Hydrographic Service",
    stationId: "ticon/vancouver_bc-7735-can-meds",
    expected: { datum: "chart datum", quality: { method: "published" } },
    within: { minutes: 25, metres: 0.25 },
    tides: tideTable(
      "high 2024-07-15T00:11-07:00 4.2",
      "low 2024-07-15T08:07-07:00 1.6",
      "high 2024-07-15T15:45-07:00 3.5",
    ),
  },
  {
    place: "Portsmouth, fitted for shallow water,",
    source: "the UK Hydrographic Office",
    stationId: "ticon/portsmouth-ptm-gbr-bodc",
    expected: { datum: "chart datum", quality: { method: "fitted" } },
    within: { minutes: 35, metres: 0.15 },
    tides: tideTable(
      "high 2026-08-05T03:09Z 4.29",
      "low 2026-08-05T08:33Z 1.11",
      "high 2026-08-05T15:51Z 4.34",
    ),
  },
  {
    place: "Gig Harbor, a subordinate station,",
    source: "NOAA",
    stationId: "noaa/9446369",
    expected: { datum: "MLLW", quality: { method: "subordinate" } },
    within: { minutes: 15, metres: 0.25 },
    tides: tideTable(
      "high 2014-01-01T05:37-08:00 3.99",
      "low 2014-01-01T11:01-08:00 2.13",
      "high 2014-01-01T15:59-08:00 3.81",
    ),
  },
])("$place follows the table of $source", ({ stationId, expected, within, tides }) => {
  const station = findStation(stationId);
  expect(station).toMatchObject(expected);

  for (const tide of tides) {
    const { minutes, metres } = differenceBetween(predictedPartner(station, tide), tide);
    expect(Math.abs(minutes)).toBeLessThan(within.minutes);
    expect(Math.abs(metres)).toBeLessThan(within.metres);
  }
});
