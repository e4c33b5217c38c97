import * as fc from "fast-check";
import { parseDecimal } from "@/core/text/numbers";
import { formatHeight } from "@/core/tides/heights";

test.each([
  ["1.5", 1.5],
  ["1,5", 1.5],
  [" − 0,25\u00a0", -0.25],
  ["–3", -3],
  ["+.5", 0.5],
  ["2.", 2],
  ["１．５", 1.5],
  ["١٫٥", 1.5],
  ["۱۲،۵", 12.5],
  ["१.५", 1.5],
  ["๙๐", 90],
  ["ー１。５", -1.5],
  ["\u200e-1·5", -1.5],
  ["𝟿", 9],
  ["-0", 0],
])("reads %j as %d", (text, value) => {
  expect(parseDecimal(text)).toBe(value);
});

test.each([
  "",
  " ",
  "-",
  ".",
  "1.2abc",
  "1 2",
  "1,2,3",
  "1,234.5",
  "0x10",
  "Infinity",
  "1e3",
  "2²",
  "١٬٢٣٤",
  "½",
])("refuses %j", (text) => expect(parseDecimal(text)).toBeNull());

test.each(["arab", "arabext", "beng", "deva", "khmr", "mymr", "tamldec", "thai", "tibt", "adlm"])(
  "reads a number as the %s script writes it",
  (numberingSystem) => {
    const style = { numberingSystem, useGrouping: false, maximumFractionDigits: 5 };
    expect(parseDecimal((-10234.56789).toLocaleString("ar", style))).toBe(-10234.56789);
  },
);

test("any stored number reads back from the text that a form shows for it", () => {
  fc.assert(
    fc.property(fc.double({ min: -1000, max: 1000, noNaN: true }), (value) => {
      expect(parseDecimal(String(value))).toBe(value + 0);
    }),
  );
});

test("heights convert before they round, and never read −0.00", () => {
  expect(formatHeight(1.004, "ft")).toBe("3.29 ft");
  expect(formatHeight(-0.004, "m")).toBe("0.00 m");
  expect(formatHeight(-0.004, "ft")).toBe("−0.01 ft");
});
