import * as fc from "fast-check";
import { foldText } from "@/core/text/foldText";

test.each([
  ["Ny-Ålesund", "ny alesund"],
  ["BODØ, Træna & Straße", "bodo traena strasse"],
  ["Þórshöfn", "thorshofn"],
  ["İzmir Ayvalık", "izmir ayvalik"],
  ["Nukuʻalofa", "nukualofa"],
  [" St.John’s\u00a0— N.L. ", "st johns nl"],
  ["Ｄｏｖｅｒ", "dover"],
])("%p folds to %p", (text, folded) => {
  expect(foldText(text)).toBe(folded);
});

test("any text folds alike with its accents composed or apart, and folds no further", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme" }), (text) => {
      expect(foldText(text.normalize("NFD"))).toBe(foldText(text.normalize("NFC")));
      expect(foldText(foldText(text))).toBe(foldText(text));
    }),
  );
});
