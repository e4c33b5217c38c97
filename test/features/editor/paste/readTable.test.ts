import { paste } from "./paste";

const M2_AND_K1 = [
  { name: "M2", amplitude: 0.62, phaseDeg: 141.5 },
  { name: "K1", amplitude: 0.3, phaseDeg: 12.8 },
];
const NOTHING_STATED = { unit: null, phaseZone: "", z0: "" };

const read = (...lines) => paste(lines.join("\n"), M2_AND_K1);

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
const HATYAN = [
  "* Station GULLHVN = Gull Harbour",
  "PERD  20090101  0000  20121231  2300     60",
  "COMP    1      .041069      .010   80.00  SA",
  "COMP   65    28.984104      .620  141.50  M2",
  "COMP   35    15.041069      .300   12.80  K1",
];
const JMA = [
  "鴎港,   33.10,  135.20,105.0",
  "M2  , 0.62,141.50,      MKS2, 0.05,347.32",
  "K1  , 0.30, 12.80",
];
const TIRA = [
  " NO    REL     REF        SPEED           H          G",
  "  1     M2      S2      28.9841042      0.6200    141.500",
  "  2    PI1      K1      14.9178647      0.0100     12.800",
  "  NO    NAME        SPEED           H          G",
  "   1    Z0        0.0000000      2.1000      0.000",
  "   7    K1       15.0410686      0.3000     12.800",
];

test.each([
  ["NOAA's page", false, NOAA, {}],
  ["NOAA's page with spaces", false, NOAA.map((line) => line.replaceAll("\t", " ")), {}],
  ["NOAA's JSON", false, NOAA_JSON, { unit: "ft", phaseZone: "0" }],
  ["XTide", false, XTIDE, { unit: "ft", phaseZone: "-210", z0: "2.1000" }],
  ["a t_tide export", false, T_TIDE_EXPORT, { unit: "m", phaseZone: "-480", z0: "2.100000" }],
  ["t_tide's printout", false, T_TIDE_PRINTED, {}],
  ["NOAA's rows alone", true, NOAA.slice(1), {}],
  ["NOAA's page from M2 on", true, [NOAA[1].slice(2), ...NOAA.slice(2)], {}],
  ["anyTide", true, ANY_TIDE, { z0: "2.100" }],
  ["hatyan", true, HATYAN, {}],
  ["JMA", false, JMA, {}],
  ["TIRA", true, TIRA, {}],
])("reads the layout of %s (asks for the columns: %s)", (_, isAsked, lines, stated) => {
  expect(read(...lines)).toMatchObject({
    constituents: M2_AND_K1,
    isAsked,
    skipped: 1,
    doubts: [],
    stated: { ...NOTHING_STATED, ...stated },
  });
});

test.each([
  "m2;0,62;141,5\rk1;0,3;12,8",
  "\ufeffM₂\u00a00.62\u00a0141.5°\r\nK₁\u00a03E-01\u00a012.8°",
  'M2,"0,62","141,5"\nK1,"0,3","12,8"',
  "M2 0.62 m 141.5 °\nK1 0.3 m 12.8º",
  "M2 ٠٫٦٢ ١٤١٫٥\nK1 ०.३ १२.८",
  "M2 0.62 141.5 K1 0.3 12.8",
  "Station,Name,Amp,Phase\nMA15,M2,0.62,141.5\nMA15,K1,0.3,12.8",
  "A basin of 900 m²\n,M2,0.62,141.5,,\n,K1,0.3,12.8,,",
  "# name phase amp\nM2 141.5 0.62\n# S2 was too weak\nK1 12.8 0.3",
  "Name Phase Amplitude\nM2\t141.5\t0.62\nK1\t12.8\t0.3",
  "Name,Amp,Error,Phase\nM2,0.62,0.01,141.5\nK1,0.3,,12.8",
  "M2 and K1 at Gull Harbour\nWave;g;H\nM2;141,5;0,62\nWave;g;H\nK1;12,8;0,3",
  "| Name | Amp | Phase |\n|--|--|--|\n| **M2** | 0.62 | 141.5 |\n| K1 | 0.3 | 12.8 |",
])("reads %j without asking", (text) => {
  expect(read(text)).toMatchObject({ constituents: M2_AND_K1, isAsked: false, doubts: [] });
});

test.each([
  "M2 141.5 0.62\nK1 12.8 0.3",
  "M2 0.62 0.01 141.5\nK1 0.3 0.02 12.8",
  "Onda;Frecuencia;Amplitud;Fase\nM2;0,0805;0,62;141,5\nK1;0,0418;0,3;12,8",
  "分潮\t遅角\t振幅\nM2\t141.5\t0.62\nK1\t12.8\t0.3",
  "  name  amplitude  phase\n0   M2       0.62  141.5\n1   K1       0.30   12.8\n\n[2 rows x 3 columns]",
  "Amplitude and phase of Gull Harbour\nM2 0.62 141.5\nK1 0.3 12.8",
  "name,amplitude,phase_local,phase_GMT\nM2,0.62,211.7,141.5\nK1,0.3,222.4,12.8",
  "Freq Amp Phase Notes\nM2 0.08 0.62 141.5\nK1 0.04 0.3 12.8",
  "M2 Principal lunar 0.62 141.5\nK1 Lunisolar 0.3 12.8",
  "1 M2 0.62 141.5 2 K1 0.3 12.8",
])("asks for the columns of %j, and then reads it", (text) => {
  expect(read(text)).toMatchObject({ constituents: M2_AND_K1, isAsked: true, doubts: [] });
});

test.each([
  ["centimetres, which could be phases", "M2 62.1 141.5\nK1 30.4 12.8"],
  ["an error for a phase", "M2 0.62 0.01\nK1 0.3 0.02"],
  ["decimal commas between commas", "M2,0,62,141,5\nK1,0,3,12,8"],
  ["no amplitudes", "Name,Amp error,Phase\nM2,0.01,141.5"],
  ["more cells than headings", "Name,Amp,Phase,Notes\nM2,0,62,141,"],
  ["headings out of line", "Phase Amplitude\nM2 12.5 57.6\nS2 16.2 13.7"],
])("takes no columns for granted with %s", (_, text) => {
  expect(read(text).isAsked).toBe(true);
});

test.each([
  ["", "H (cm);g (UTC+5:30)", { unit: "cm", phaseZone: "330" }],
  ["", "amp_ft;Phase (GMT−10)", { unit: "ft", phaseZone: "-600" }],
  ["", "Amplitude;Greenwich phase", { phaseZone: "0" }],
  ["", "Amplitude;phaseGMT", { phaseZone: "0" }],
  ["", "Amplitude;Phase (CST)", {}],
  ["", "Amplitude;Phase (UTC+9.5)", {}],
  ["Amplitudes are in metres", "Amplitude;Phase", { unit: "m" }],
  ["Units: feet", "Amplitude (m);Phase", {}],
  ["Z0;2,1;", "Amplitude;Phase", { z0: "2,1" }],
  ["Z0 = 2.1 m", "Amplitude (m);Phase", { unit: "m", z0: "2.1" }],
  ["Z0 = 2.1 m", "Amplitude (cm);Phase", { unit: "cm" }],
  ["Mean 2014-2018", "Amplitude;Phase", {}],
])("%j above %j states %j", (title, headings, stated) => {
  expect(read(title, `Name;${headings}`, "M2;0,62;141,5").stated).toEqual({
    ...NOTHING_STATED,
    ...stated,
  });
});

test("a unit in the cells is the table's unit", () => {
  expect(read("M2\t1.57 ft\t168°").stated.unit).toBe("ft");
});

test.each([
  ["K1,,12.8,1", "the amplitude must be a number"],
  ["K1,-0.3,12.8", "0 or more"],
  ["K1,0.3,412.8", "the phase must be"],
  ["K1,0,3,12,8", "differ from those of line 2"],
  ["K1,30 cm,12.8", "differ from those of line 2"],
  ["K1,0.3", "like the other rows"],
  ["K1 0.3 12.8", "like the other rows"],
  ["K1 (lunar),0.3,12.8", "like the other rows"],
  ["T2,0.1,,K1,0.3,12.8", "like the other rows"],
  ["M2,0.7,150.1", "M2 is listed twice"],
  ...["", "01", "Kl", "K_1", "\u041a1"].map((name) => [`${name},0.3,12.8`, "missing or misspelt"]),
])("refuses a table that ends in %j", (lastLine, cause) => {
  const { message } = read("Name,Amplitude,Phase", "M2,0.62,141.5", "S2,0.2,170.3", "", lastLine);

  expect(message).toMatch(/^Line 5: /);
  expect(message).toContain(cause);
});

test.each([
  ["Name,Amp (mm),Phase\nM2,620,141.5", "not mm"],
  ["M2 6 mm 141.5", "not mm"],
  [XTIDE.join("\n").replaceAll("feet", "knots"), "not knots"],
  ["Name,Amp,Phase (rad)\nM2,0.62,2.47", "not rad"],
  ["Name,Amp,Phase\nM2,0.62,141.5\nName,Phase,Amp\nK1,12.8,0.3", "Line 4: its columns"],
  ["Name,H (m),g\nM2,0.62,141.5\nName,H (cm),g\nK1,30,12.8", "Line 4: its columns or units"],
  ["M2\n0.62\n141.5", "Line 1: "],
  [NOAA_JSON.slice(0, -1).join("\n"), "This JSON is cut off"],
  ["SA 0.1 200.5", "None of M2, S2"],
  ["", "None of M2, S2"],
])("refuses %j", (text, cause) => {
  expect(read(text).message).toContain(cause);
});

test.each([
  ["S2 1 30", "no M2"],
  ["M2 0.62 28.984\nK1 0.3 15.041", "speeds"],
  ["M2 0.0805 141.5\nK1 0.0418 12.8", "speeds"],
  ["Name Amp Phase\nM2 1 2.4\nS2 1 2.9\nK1 1 0.2\nO1 1 6.1", "too small to be in degrees"],
  ["M2,0.62,141.5\nS2,0.20,170.3\nK1,0.30,12", "cut off"],
])("reads %j, but questions it", (text, doubt) => {
  expect(read(text).doubts).toEqual([expect.stringContaining(doubt)]);
});

test("100 KB is read, and more is refused", () => {
  expect(read("M2 0.62 141.5".padEnd(100_000)).constituents).toHaveLength(1);
  expect(read("M2 0.62 141.5".padEnd(100_001)).message).toContain("over 100 KB");
});

test("more than 2,000 lines are refused", () => {
  expect(read("x 0 0\n".repeat(2000), "M2 0.62 141.5").message).toContain("over 2,000 lines");
});
