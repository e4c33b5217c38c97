import { convertConstants, OWN_MERIDIAN } from "@/features/editor/paste/convertConstants";

const convert = (rows, answers) =>
  convertConstants(rows, { unit: "cm", phaseZone: "0", lon: "", z0: "0", ...answers });
const m2 = (amplitude, phaseDeg) => ({ name: "M2", amplitude, phaseDeg });
const k1 = (amplitude, phaseDeg) => ({ name: "K1", amplitude, phaseDeg });

// NOAA's Honolulu (1612340). In metres and GMT it gives M2 0.171, 59.4 and K1 0.149, 226.8.
test("feet and local phases give NOAA's metres and Greenwich phases, to their rounding", () => {
  const answers = { unit: "ft", phaseZone: "-600", z0: "0,82" };

  expect(convert([k1(0.49, 76.3), m2(0.56, 129.5)], answers)).toEqual({
    z0: 0.25,
    constituents: [m2(0.171, 59.3), k1(0.149, 226.7)],
  });
});

// The Japan Meteorological Agency's Kushimoto.
test("phases at the station's own meridian lose its longitude once for each daily cycle", () => {
  const answers = { phaseZone: OWN_MERIDIAN, lon: "135.77" };

  expect(convert([m2(45.8, 173.47), k1(21.84, 186.6)], answers).constituents).toEqual([
    m2(0.458, 261.9),
    k1(0.218, 50.8),
  ]);
});

test.each([
  [360, 0],
  [359.96, 0],
  [-0.01, 0],
  [-151.6, 208.4],
])("a phase of %d becomes %d", (written, phaseDeg) => {
  expect(convert([m2(57.6, written)]).constituents).toEqual([m2(0.576, phaseDeg)]);
});

test.each([
  [{ unit: null }, "unit", "Choose the table's unit"],
  [{ unit: "m" }, "unit", "M2: Amplitude must be 20 m or less. Check the unit."],
  [{ phaseZone: "" }, "phaseZone", "Choose the time zone of the phases"],
  [{ phaseZone: OWN_MERIDIAN }, "lon", "Longitude must be a number"],
  [{ z0: "" }, "z0", "Z0 must be a number"],
])("the answer %j is refused", (answers, answer, message) => {
  expect(() => convert([m2(57.6, 208.2)], answers)).toThrow(
    expect.objectContaining({ answer, message }),
  );
});
