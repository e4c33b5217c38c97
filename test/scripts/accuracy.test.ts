import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { formatSpread, turnErrors } from "../../scripts/accuracy/errors";
import { readTurns } from "../../scripts/accuracy/tideFiles";
import { reportTides } from "../../scripts/accuracy/tides";
import { appModel } from "../../scripts/stations/tide/errors";

const HEADINGS = "time_utc,height_m,type";

const folder = mkdtempSync(join(tmpdir(), "ebbmark-accuracy-"));
afterAll(() => rmSync(folder, { recursive: true }));

function readText(text) {
  const path = join(folder, "table.csv");
  writeFileSync(path, text);
  return readTurns(path);
}

test("each official turn is compared with the nearest of its type, or counts as 3 hours out", () => {
  // S2 alone is high at 00:00 and 12:00, and low at 06:00 and 18:00.
  const port = { z0: 2, constituents: [{ name: "S2", amplitude: 1, phaseDeg: 0 }] };
  const official = readText(`${HEADINGS}
    2027-01-18T00:10:00Z,3.05,high
    2027-01-18T05:40:00Z,0.9,low
    2027-01-18T12:00:00Z,1,low`);

  expect(turnErrors(appModel(port), official)).toEqual({
    minutes: [10, 20, 180],
    centimetres: [expect.closeTo(5), expect.closeTo(10)],
    biasCentimetres: expect.closeTo(2.5),
  });
});

test("errors are summed up by their median and 95th percentile", () => {
  expect(formatSpread(Array.from({ length: 101 }, (_, index) => 100 - index))).toBe("50.0 / 95.0");
});

test("a file saved by a spreadsheet reads like a clean one", () => {
  expect(readText(`\ufeff${HEADINGS}\r\n2027-01-18T06:00:00Z,-0.4,low\r\n,,\r\n`)).toEqual([
    { type: "low", timeMs: Date.UTC(2027, 0, 18, 6), height: -0.4 },
  ]);
});

test.each([
  ["", "has no rows"],
  ["2027-01-18T06:00:00,1,low", "line 2: time_utc must be a UTC time"],
  ["2027-01-18T06:00:00Z,,low", "line 2: height_m must be a number"],
  ["2027-01-18T06:00:00Z,1,L", "line 2: type must be high or low"],
  ["2027-01-18T06:00:00Z,1,5,low", "line 2: 4 values under 3 headings"],
])("the row %p is refused: %s", (row, message) => {
  expect(() => readText(`${HEADINGS}\n${row}`)).toThrow(message);
});

test("a missing folder, file or port is named", () => {
  expect(() => reportTides(join(folder, "tides"))).toThrow("tides is missing");
  expect(() => readTurns(join(folder, "dover.hilo.csv"))).toThrow("dover.hilo.csv is missing");
  expect(() => reportTides(folder)).toThrow("has no san-francisco-*.hilo.csv");
});
