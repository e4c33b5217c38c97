import * as fc from "fast-check";
import { readTownRow } from "@/features/search/townRow";
import { sizeOf, writeTownRows } from "../../scripts/places/rows";

const degrees = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
const anyName = fc.string({ unit: "grapheme" }).filter((name) => !/[|;]/.test(name));

test("a town is stored as ASCII, and read back to a hundredth of a degree", () => {
  fc.assert(
    fc.property(
      anyName,
      anyName,
      degrees(90),
      degrees(180),
      fc.nat(40e6),
      (name, region, lat, lon, people) => {
        const district = {
          countryCode: "GB",
          region,
          regionCode: "",
          county: "100%",
          zoneIndex: 400,
        };
        const size = sizeOf(people);
        const [row] = writeTownRows([{ ...district, name, lat, lon, size }]);

        expect(row).toMatch(/^[ -~]+$/);
        expect(readTownRow(row)).toEqual({
          ...district,
          towns: [{ name, size, lat: expect.closeTo(lat, 1.9), lon: expect.closeTo(lon, 1.9) }],
        });
      },
    ),
  );
});
