import * as fc from "fast-check";
import { CONSTITUENT_NAMES } from "@/core/tides/engine";
import { readHarmonics, readHeading, readPosition, writeRow } from "@/features/stations/stationRow";

const decimal = (min, max, scale) => fc.integer({ min, max }).map((whole) => whole / scale);

const anyWave = (name) =>
  fc.record({
    name: fc.constant(name),
    amplitude: decimal(1, 20_000, 1000),
    phaseDeg: decimal(0, 3599, 10),
  });

const anyFields = fc.record({
  stationId: fc.constant("kartverket/TOS"),
  name: fc.constant("Tromsø"),
  aliases: fc.constantFrom("", "north jetty"),
  areaIndex: fc.nat(2000),
  lat: decimal(-900_000, 900_000, 10_000),
  lon: decimal(-1_800_000, 1_800_000, 10_000),
  z0: decimal(-100_000, 100_000, 1000),
  constituents: fc
    .subarray([...CONSTITUENT_NAMES])
    .chain((names) => fc.tuple(...names.map(anyWave))),
});

test("a row gives back exactly what was written", () => {
  fc.assert(
    fc.property(anyFields, (fields) => {
      const row = writeRow(fields);

      expect({ ...readHeading(row), ...readPosition(row), ...readHarmonics(row) }).toEqual(fields);
    }),
  );
});
