import { LABEL_TONES } from "@/ui/chart/layout/label";
import { PALETTES, seaPalette } from "@/ui/theme";

/** WCAG's relative luminance of "#RRGGBB". */
function luminance(colour) {
  const [red, green, blue] = [1, 3, 5].map((at) => {
    const share = parseInt(colour.slice(at, at + 2), 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function faintPairs(palette, inks, grounds) {
  return inks.flatMap((ink) =>
    grounds.flatMap((ground) => {
      const ratio = (luminance(palette[ink]) + 0.05) / (luminance(palette[ground]) + 0.05);
      return Math.max(ratio, 1 / ratio) >= 4.5 ? [] : `${ink} on ${ground}`;
    }),
  );
}

// Every point of a chart is a blend of these. The layout's tests show that a label knows its ground.
const GROUNDS = { sky: ["page", "skyNight", "skyTwilight", "skyDay"], sea: ["seaTop", "seaDeep"] };

describe.each(Object.entries(PALETTES))("the %s palette", (_, palette) => {
  test.each(["sky", "sea"])("keeps 4.5:1 for a chart's labels anywhere on the %s", (ground) => {
    const { turn, height, crossing, level, time } = LABEL_TONES;
    const inks = [turn, height, crossing].map((tones) => tones[ground]);

    expect(faintPairs(palette, inks, GROUNDS[ground])).toEqual([]);
    expect(faintPairs(palette, [level[ground]], [crossing[ground]])).toEqual([]);
    expect(faintPairs(palette, [time.sea], ["seaDeep"])).toEqual([]);
  });

  test("keeps 4.5:1 for text on pages and cards, ashore and on deep water", () => {
    const inks = ["text", "quiet", "water", "low", "warning", "level"];

    for (const colours of [palette, seaPalette(palette)]) {
      expect(faintPairs(colours, inks, ["page", "card"])).toEqual([]);
    }
  });

  test("keeps 4.5:1 for the labels on the table's and the month's small curves", () => {
    expect(faintPairs(palette, ["text"], ["stripNight", "stripDay"])).toEqual([]);
    expect(faintPairs(palette, ["low"], ["stripWater", "warningFill"])).toEqual([]);
  });

  test("draws night darker than twilight and day", () => {
    const { skyNight, skyTwilight, skyDay, stripNight, stripDay } = palette;

    expect(luminance(skyNight)).toBeLessThan(Math.min(luminance(skyTwilight), luminance(skyDay)));
    expect(luminance(stripNight)).toBeLessThan(luminance(stripDay));
  });
});
