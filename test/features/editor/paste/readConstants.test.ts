import { readConstants } from "@/features/editor/paste/readConstants";

const read = (...lines) => readConstants(lines.join("\n"));
const valuesOf = ({ table, message }) =>
  message ?? table.rows.map(({ name, amplitude, phaseDeg }) => [name, amplitude, phaseDeg]);

const M2_AND_K1 = [
  ["M2", 0.62, 141.5],
  ["K1", 0.3, 12.8],
];
const NOTHING_STATED = { unit: null, phaseOffsetMin: null, z0: null };

const NOAA = [
  "Constituent #\tName\tAmplitude\tPhase\tSpeed\tDescription",
  "1\tM2\t0.62\t141.5\t28.984104\tThe moon's main tide",
  "2\tM6\t0.01\t80.0\t86.95232\tAn overtide of M2",
  "3\tK1\t0.3\t12.8\t15.041069\tOnce a day",
];
const XTIDE = [
  "# !units: feet",
  "Gull Harbour, North Island",
  "-03:30 :America/St_Johns",
  "2.1000 feet",
  "M2        0.6200  141.50",
  "x 0 0",
  "M2(KS)2   0.0100   80.00",
  "K1        0.3000   12.80",
];
const T_TIDE_EXPORT = [
  "Mean \t2.100000",
  "Latitude \t48.000000",
  "Constituent \t freq \t amp (m) \t amp error \t phase (deg PST) \t phase error ",
  "SSA  \t 0.000228\t 0.010000\t 0.020000\t 80.000000\t 60.000000",
  "M2   \t 0.080511\t 0.620000\t 0.002000\t 141.500000\t 0.100000",
  "K1   \t 0.041781\t 0.300000\t 0.005000\t 12.800000\t 0.400000",
];
const T_TIDE_PRINTED = [
  "tidal amplitude and phase with 95% CI estimates",
  "tide   freq       amp     amp_err    pha    pha_err     snr",
  " MSF  0.0028219    0.0100    0.020    80.00    60.00     0.25",
  "*M2   0.0805114    0.6200    0.002   141.50     0.10  9.6e+04",
  "*K1   0.0417807    0.3000    0.005    12.80     0.40  3.6e+03",
];
const ANY_TIDE = [
  "Port Name: GULL HARBOUR",
  "50 10.0 N 04 20.5 W",
  "z0=  2.100   OD= -1.900",
  "0.62000 141.50000   31 M2",
  "0.30000  12.80000   17 K1",
  "0.01000  80.00000    1 Sa",
];
const NOAA_JSON = [
  '{ "units": "feet", "HarmonicConstituents": [',
  '{ "name": "M2", "amplitude": 0.62, "phase_GMT": 141.5, "phase_local": 211.7 },',
  '{ "name": "RHO", "amplitude": 0.01, "phase_GMT": 80, "phase_local": 305.3 },',
  '{ "name": "K1", "amplitude": 0.3, "phase_GMT": 12.8, "phase_local": 222.4 } ] }',
];

test.each([
  ["NOAA's page", NOAA, {}],
  ["NOAA's page with spaces", NOAA.map((line) => line.replaceAll("\t", " ")), {}],
  ["NOAA's rows alone", NOAA.slice(1), {}],
  ["NOAA's JSON", NOAA_JSON, { unit: "ft", phaseOffsetMin: 0 }],
  ["XTide", XTIDE, { unit: "ft", phaseOffsetMin: -210, z0: 2.1 }],
  ["a t_tide export", T_TIDE_EXPORT, { unit: "m", phaseOffsetMin: -480, z0: 2.1 }],
  ["t_tide's printout", T_TIDE_PRINTED, {}],
  ["anyTide", ANY_TIDE, { z0: 2.1 }],
])("reads the layout of %s", (_, lines, stated) => {
  const result = read(...lines);

  expect(valuesOf(result)).toEqual(M2_AND_K1);
  expect(result.table).toMatchObject({ skipped: 1, stated: { ...NOTHING_STATED, ...stated } });
});

test.each([
  "m2;0,62;141,5\rk1;0,3;12,8",
  "\ufeffM₂\u00a00.62\u00a0141.5°\r\nK₁\u00a03E-01\u00a012.8°",
  'M2,"0,62","141,5"\nK1,"0,3","12,8"',
  "A basin of 900 m²\n,M2,0.62,141.5,,\n,K1,0.3,12.8,,",
  "Amplitude and phase of Gull Harbour\nM2 0.62 141.5\nK1 0.3 12.8",
  "# name phase amp\nM2 141.5 0.62\n# S2 was too weak\nK1 12.8 0.3",
  "Name Phase Amplitude\nM2\t141.5\t0.62\nK1\t12.8\t0.3",
  "M2 and K1 at Gull Harbour\nWave;g;H\nM2;141,5;0,62\nWave;g;H\nK1;12,8;0,3",
  "| Name | Amp | Phase |\n|--|--|--|\n| **M2** | 0.62 | 141.5 |\n| K1 | 0.3 | 12.8 |",
  "name,amplitude,phase_local,phase_GMT\nM2,0.62,211.7,141.5\nK1,0.3,222.4,12.8",
])("reads %j", (text) => {
  expect(valuesOf(read(text))).toEqual(M2_AND_K1);
});

test("rows carry their line, counting blank ones", () => {
  const { table } = read("Gull Harbour", "", "M2 0.62 141.5", "", "K1 0.3 12.8");

  expect(table.rows.map(({ line }) => line)).toEqual([3, 5]);
});

test.each([
  ["", "H (cm);g (UTC+5:30)", { unit: "cm", phaseOffsetMin: 330 }],
  ["", "amp_ft;Phase (GMT−10)", { unit: "ft", phaseOffsetMin: -600 }],
  ["", "Amplitude;Greenwich phase", { phaseOffsetMin: 0 }],
  ["", "Amplitude;Phase (CST)", {}],
  ["", "Amplitude;Phase (UTC+9.5)", {}],
  ["Amplitudes are in metres", "Amplitude;Phase", { unit: "m" }],
  ["Units: feet", "Amplitude (m);Phase", {}],
  ["Z0;2,1;", "Amplitude;Phase", { z0: 2.1 }],
  ["Z0 = 2.1 m", "Amplitude (m);Phase", { unit: "m", z0: 2.1 }],
  ["Z0 = 2.1 m", "Amplitude (cm);Phase", { unit: "cm" }],
  ["Mean 2014-2018", "Amplitude;Phase", {}],
])("%j above %j states %j", (title, headings, stated) => {
  const { table } = read(title, `Name;${headings}`, "M2;0,62;141,5");

  expect(table.stated).toEqual({ ...NOTHING_STATED, ...stated });
});

test.each([
  ["phase first", "M2 141.5 0.62\nK1 12.8 0.3"],
  ["centimetres, which could be phases", "M2 62.1 141.5\nK1 30.4 12.8"],
  ["a speed", "M2 0.62 28.984\nK1 0.3 15.041"],
  ["a frequency", "M2 0.0805 141.5\nK1 0.0418 12.8"],
  ["an index", "M2 1 141.5\nK1 2 12.8"],
  ["an index last", "M2 0.62 1\nK1 0.3 4\nK2 0.1 35"],
  ["an error", "M2 0.62 0.01\nK1 0.3 0.02"],
  ["a third number", "M2 0.62 0.01 141.5\nK1 0.3 0.02 12.8"],
  ["decimal commas between commas", "M2,0,62,141,5\nK1,0,3,12,8"],
])("with no header, refuses %s", (_, text) => {
  expect(read(text).message).toMatch(/^Line 1: (it isn't clear which columns|speeds stand)/);
});

test.each([
  ["K1,,12.8", "the amplitude must be a number"],
  ["K1,-0.3,12.8", "0 or more"],
  ["K1,0.3,412.8", "the phase must be"],
  ["K1,0.3", "Is part of it missing?"],
  ["K1,0,3,12,8", "write decimals with a point"],
  ["K1 0.3 12.8", "isn't laid out like the rest"],
  ["K1 (lunar),0.3,12.8", "isn't laid out like the rest"],
  ["M2,0.7,150.1", "M2 is listed twice"],
  ["Name,Phase,Amplitude", "another table"],
  ...["", "01", "Kl", "K_1", "\u041a1"].map((name) => [`${name},0.3,12.8`, "missing or misspelt"]),
])("refuses a table that ends in %j", (lastLine, cause) => {
  const { message } = read("Name,Amplitude,Phase", "M2,0.62,141.5", "S2,0.2,170.3", lastLine);

  expect(message).toMatch(/^Line 4: /);
  expect(message).toContain(cause);
});

test.each([
  ["Name,Amp error,Phase\nM2,0.01,141.5", 'Line 1: no column is headed "amplitude"'],
  ["Name,Amp,Phase,Amp,Phase\nM2,0.6,141,0.7,150", "Line 1: two columns hold amplitudes"],
  ["Name,Amp (mm),Phase\nM2,620,141.5", "Line 1: amplitudes must be in m, cm or ft, not mm"],
  [XTIDE.join("\n").replaceAll("feet", "knots"), "not knots"],
  ["Name,Amp,Phase (rad)\nM2,0.62,2.47", "Line 1: phases must be in degrees"],
  ["Name Amp Phase\nM2 1 2.4\nS2 1 2.9\nK1 1 0.2\nO1 1 6.1", "too small to be in degrees"],
  ["Name,Amp,Phase,Notes\nM2,0,62,141,", "Line 2: there are 4 columns, but this row has 5"],
  ["Freq Amp Phase Notes\nM2 0.08 0.62 141.5", "Line 2: the columns don't line up"],
  ["Phase Amplitude\nM2 12.5 57.6\nS2 16.2 13.7", "Line 2: the columns don't line up"],
  ["M2\n0.62\n141.5", "Line 1: write a name and two plain numbers"],
  [NOAA_JSON.slice(0, -1).join("\n"), "this JSON is cut off"],
  ["M2,0.62,141.5\nS2,0.20,170.3\nK1,0.30,12", "Line 3: the last number looks cut off"],
  ["SA 0.1 200.5", "None of M2, S2"],
  ["", "None of M2, S2"],
])("refuses %j", (text, cause) => {
  expect(read(text).message).toContain(cause);
});

test("a spreadsheet that drops trailing zeros is not taken as cut off", () => {
  const { table } = read("M2\t0.576\t208.2", "S2\t0.137\t216.2", "K1\t0.37\t225");

  expect(table.rows.at(-1)).toMatchObject({ name: "K1", amplitude: 0.37, phaseDeg: 225 });
});

test("100 KB is read, and more is refused", () => {
  expect(read("M2 0.62 141.5".padEnd(100_000)).ok).toBe(true);
  expect(read("M2 0.62 141.5".padEnd(100_001)).message).toContain("over 100 KB");
});

test("more than 2,000 lines are refused", () => {
  expect(read("x 0 0\n".repeat(2000), "M2 0.62 141.5").message).toContain("over 2,000 lines");
});
