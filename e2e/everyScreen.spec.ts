import { accessFaults, layoutFaults, whiteOrBlue } from "./support/inspect";
import { expect, test } from "./support/test";
import { tour } from "./support/tour";

const SMALL = { width: 320, height: 568 };
const PHONE = { width: 390, height: 844 };
const TABLET = { width: 820, height: 1180 };

const SETUPS = {
  "phone-light": { viewport: PHONE, palette: "Light", scans: true },
  "small-dark-feet-12h": {
    viewport: SMALL,
    palette: "Dark",
    feet: true,
    locale: "en-US",
    scans: true,
  },
  "tablet-red": { viewport: TABLET, palette: "Red night", scans: true },
  "small-doubled-text": { viewport: SMALL, palette: "Light", locale: "en-US", textScale: 2 },
};

for (const [name, setup] of Object.entries(SETUPS)) {
  const { viewport, palette, feet, locale = "en-GB", textScale = 1, scans } = setup;

  test.describe(() => {
    test.use({ viewport, locale });

    test(`every screen is whole and accessible: ${name}`, async ({ app, page }) => {
      test.setTimeout(600_000);
      const pictures = process.env.PICTURES;
      await app.launch({ link: `/?textScale=${textScale}` });

      await tour(app, async (state) => {
        if (state === "home") {
          await app.tap("Settings");
          if (feet) await app.field("Height unit").selectOption("ft");
          await app.choose(palette);
          await app.tap("Back");
        }
        await page.evaluate(() => document.fonts.ready);
        await app.chartsSettled();

        expect.soft(await layoutFaults(page), state).toEqual([]);
        if (palette === "Red night" && state !== "welcome") {
          expect.soft(await whiteOrBlue(page), state).toEqual([]);
        }
        if (pictures) await page.screenshot({ path: `${pictures}/${name}/${state}.png` });
        if (scans) expect.soft(await accessFaults(page), state).toEqual([]);
        if (state === "toast") await page.clock.fastForward(5000);
      });
    });
  });
}
