import { convertConstants } from "@/features/editor/paste/convertConstants";

const convertM2 = (amplitude, phaseDeg, unit) =>
  convertConstants([{ name: "M2", amplitude, phaseDeg }], { unit, phaseOffsetMin: 0 });

// NOAA's Honolulu (1612340). In metres and GMT it gives M2 0.171, 59.4 and K1 0.149, 226.8.
test("feet and local phases give NOAA's metres and Greenwich phases, to their rounding", () => {
  const rows = [
    { name: "K1", amplitude: 0.49, phaseDeg: 76.3, line: 1 },
    { name: "M2", amplitude: 0.56, phaseDeg: 129.5, line: 2 },
  ];

  expect(convertConstants(rows, { unit: "ft", phaseOffsetMin: -600 }).constituents).toEqual([
    { name: "M2", amplitude: 0.171, phaseDeg: 59.3 },
    { name: "K1", amplitude: 0.149, phaseDeg: 226.7 },
  ]);
});

test.each([
  [360, 0],
  [359.96, 0],
  [-0.01, 0],
  [-151.6, 208.4],
])("a phase of %d becomes %d", (written, phaseDeg) => {
  expect(convertM2(57.6, written, "cm").constituents).toEqual([
    { name: "M2", amplitude: 0.576, phaseDeg },
  ]);
});

test("centimetres taken for metres are refused", () => {
  expect(convertM2(57.6, 208.2, "m")).toEqual({
    ok: false,
    message: "M2: Amplitude must be 20 m or less. Check the unit.",
  });
});
