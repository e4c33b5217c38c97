import generated from "@/features/stations/catalogue.generated.json";
import { explainDatum } from "@/features/stations/datumText";

test("every datum in the catalogue has plain words", () => {
  const datums = new Set(generated.areas.map(({ datum }) => datum));

  expect([...datums].filter((datum) => !explainDatum(datum).detail)).toEqual([]);
});

test("an estimated datum says so, and one from elsewhere is only named", () => {
  expect(explainDatum("LAT (estimated)")).toEqual({
    title: "Heights are above LAT",
    detail: expect.stringMatching(/^Lowest astronomical tide.*estimated/),
  });
  expect(explainDatum("NAP")).toEqual({ title: "Heights are above NAP" });
});
