import * as fc from "fast-check";
import { ASTRONOMY, CONSTITUENT_NAMES } from "@/core/tides/engine";
import { paste } from "./paste";

const RUNS = { numRuns: 300 };

const COLUMNS = {
  Name: ({ name }) => name,
  Amplitude: ({ amplitude }) => amplitude.toFixed(3),
  Phase: ({ phaseDeg }) => phaseDeg.toFixed(1),
  No: (_, index) => String(index + 1),
  Speed: ({ name }) => ASTRONOMY[name].speedDegPerHour.toFixed(5),
  Freq: ({ name }) => (ASTRONOMY[name].speedDegPerHour / 360).toFixed(6),
  Amp_err: ({ amplitude }) => (amplitude / 50).toFixed(4),
  "Phase error": ({ phaseDeg }) => (phaseDeg / 7).toFixed(2),
  Notes: (_, index) => ["from the gauge", "", "weak; inferred, not seen"][index % 3],
};
const [REQUIRED, EXTRA] = [Object.keys(COLUMNS).slice(0, 3), Object.keys(COLUMNS).slice(3)];

const anyRow = fc.record({
  name: fc.constantFrom(...CONSTITUENT_NAMES),
  amplitude: fc.nat(5000).map((thousandths) => thousandths / 1000),
  phaseDeg: fc.noBias(fc.nat(3599)).map((tenths) => tenths / 10),
});

const anyTable = fc.record({
  rows: fc.uniqueArray(anyRow, { minLength: 3, selector: ({ name }) => name }),
  columns: fc.subarray(EXTRA).chain((extra) => {
    const columns = [...REQUIRED, ...extra];
    const shuffled = fc.shuffledSubarray(columns, { minLength: columns.length });
    return fc.oneof(fc.constant(columns), shuffled);
  }),
  hasHeader: fc.boolean(),
  title: fc.constantFrom("", "Gull Harbour, 2014 to 2018", "Amplitude and phase"),
  separator: fc.constantFrom(",", ", ", ";", "\t", " | ", " ", "    "),
  decimalMark: fc.constantFrom(".", ","),
  quote: fc.constantFrom("", '"'),
  lineEnd: fc.constantFrom("\n", "\r\n", "\n\n"),
  letterCase: fc.constantFrom("toString", "toLowerCase", "toUpperCase"),
});

function write({ rows, columns, hasHeader, title, separator, ...style }) {
  const body = rows.map((row, index) =>
    columns.map((column) => COLUMNS[column](row, index).replace(".", style.decimalMark)),
  );
  const lines = (hasHeader ? [columns, ...body] : body).map((cells) =>
    cells.map((cell) => style.quote + cell + style.quote).join(separator),
  );
  return [title, ...lines, ""].join(style.lineEnd)[style.letterCase]();
}

function isUnambiguous({ hasHeader, columns, separator, decimalMark, quote }) {
  if (!hasHeader) return false;
  if (separator.trim() === "")
    return !columns.includes("Notes") && !columns.includes("Phase error");
  return quote !== "" || (!columns.includes("Notes") && !separator.includes(decimalMark));
}

test("an unambiguous table is read exactly", () => {
  fc.assert(
    fc.property(anyTable.filter(isUnambiguous), (table) => {
      expect(paste(write(table), [])).toMatchObject({ constituents: table.rows, isAsked: false });
    }),
    RUNS,
  );
});

test("any table is read exactly, asked about, or refused with a line", () => {
  fc.assert(
    fc.property(anyTable, (table) => {
      const { constituents, isAsked, message } = paste(write(table), table.rows);

      if (constituents) expect(constituents).toEqual(table.rows);
      else if (!isAsked) expect(message).toMatch(/^Line \d+: /);
    }),
    RUNS,
  );
});

test("a readable table cut off in its last row gives no wrong value unquestioned", () => {
  fc.assert(
    fc.property(anyTable, fc.integer({ min: 1, max: 12 }), (table, lost) => {
      fc.pre(paste(write(table), table.rows).constituents !== undefined);
      const { constituents, doubts } = paste(write(table).slice(0, -lost), table.rows);
      const rows = doubts?.length === 0 ? constituents : [];

      expect(rows).toEqual(table.rows.slice(0, rows.length));
    }),
    RUNS,
  );
});

test("garbage gives rows or a message, and never throws", () => {
  const anyPiece = fc.oneof(
    fc.constantFrom("M2", "k1", "Name", "amp", "phase", "z0=", "0.5", "141,5", "1e99", '{"a":'),
    fc.constantFrom(" ", " ", "\t", ",", ";", "\n", '"', "#", "(", "-"),
    fc.string({ unit: "binary", maxLength: 2 }),
  );

  fc.assert(
    fc.property(
      anyTable,
      fc.array(anyPiece, { size: "medium" }),
      fc.nat(200),
      (table, junk, at) => {
        const text = write(table);
        const result = paste(text.slice(0, at) + junk.join("") + text.slice(at * 2), table.rows);

        expect((result.rows ?? result.message).length).toBeGreaterThan(0);
      },
    ),
    RUNS,
  );
});
