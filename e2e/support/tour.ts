import type { Locator } from "@playwright/test";
import { App } from "./App";
import { accessFaults, layoutFaults, whiteOrBlue } from "./inspect";
import { expect, test } from "./test";

export const LONG_NAME = "Llanfairpwllgwyngyll Outer Harbour Moles";

const SMALL = { width: 320, height: 568 };
const PHONE = { width: 390, height: 844 };
const TABLET = { width: 820, height: 1180 };

const SETUPS = {
  "phone-light": { viewport: PHONE, palette: "Light", insets: { top: 47, bottom: 34 } },
  "small-dark-feet-12h": { viewport: SMALL, palette: "Dark", feet: true, locale: "en-US" },
  "tablet-red": { viewport: TABLET, palette: "Red night" },
  "small-doubled-text": { viewport: SMALL, palette: "Light", locale: "en-US", textScale: 2 },
};

type Options = {
  /** A fresh install, or Home on either tier. */
  start: "fresh" | "free" | "pro";
  /** A link to open first. */
  path?: string;
};

/** Waits for a landmark, then inspects the screen and names its picture. */
type See = (state: string, landmark: Locator) => Promise<void>;

/** Walks through some screens in every setup, checking each for clipping, overlap and access. */
export function tour(
  subject: string,
  { start, path }: Options,
  walk: (app: App, see: See) => Promise<void>,
) {
  for (const [name, setup] of Object.entries(SETUPS)) {
    const { viewport, palette, feet, insets, locale = "en-GB", textScale = 1 } = setup;

    test.describe(() => {
      test.use({ viewport, locale, colorScheme: palette === "Light" ? "light" : "dark" });

      test(`${subject}, whole and accessible: ${name}`, async ({ app, page }) => {
        test.setTimeout(400_000);
        const isRed = palette === "Red night" && start !== "fresh";
        if (insets) await app.setInsets(insets);

        const link = `/?textScale=${textScale}${start === "pro" ? "&store=owned" : ""}`;
        await (start === "fresh" ? app.launch({ link }) : app.start({ link }));
        if (start !== "fresh") {
          await app.tap("Settings");
          if (feet) await app.field("Height unit").selectOption("ft");
          if (isRed) await app.choose(palette);
          if (start === "pro") await expect(app.text("Unlocked")).toBeVisible();
          await app.tap("Back");
        }
        if (path) await page.goto(`${path}?textScale=${textScale}`);

        await walk(app, async (state, landmark) => {
          await expect(landmark.first()).toBeVisible();
          await page.evaluate(() => document.fonts.ready);
          await app.chartsSettled();

          const pictures = process.env.PICTURES;
          if (pictures) await page.screenshot({ path: `${pictures}/${name}/${state}.png` });
          expect.soft(await layoutFaults(page), state).toEqual([]);
          if (isRed) expect.soft(await whiteOrBlue(page), state).toEqual([]);
          if (textScale === 1) expect.soft(await accessFaults(page), state).toEqual([]);
        });
      });
    });
  }
}
