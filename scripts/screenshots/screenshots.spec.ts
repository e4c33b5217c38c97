import { test, type Page } from "@playwright/test";
import { App } from "../../e2e/support/App";

test.use({ deviceScaleFactor: 1.5 });

test("retake the README's pictures", async ({ page }) => {
  const app = new App(page);
  const take = async () => {
    // Past any toast, and past the chart's first layout.
    await page.clock.fastForward(5000);
    await page.waitForTimeout(400);
    return page.screenshot();
  };
  await app.setInsets({ top: 20, bottom: 12 });
  await app.startAsPro();

  const homes = [];
  for (const palette of ["Red night", "Dark", "Light"]) {
    await app.tap("Settings");
    await app.choose(palette);
    await app.tap("Back");
    homes.unshift(await take());
  }

  await app.tap("Forecast");
  const table = await take();
  await app.choose("Month");
  const month = await take();
  await app.choose("Table");
  await app.tap(/^Saturday/);
  await app.tap("Set a water level");
  await app.fill({ "Level in metres": "1.2" });
  for (const button of ["Save", "Back", /^Saturday/]) {
    await app.tap(button);
    await page.waitForTimeout(400);
  }
  const day = await take();
  for (const button of ["Back", "Back", "Ports"]) await app.tap(button);
  await page.getByRole("textbox").fill("lyme regis");
  await app.part("result").first().waitFor();
  const search = await take();

  await saveSideBySide(page, homes, "docs/images/home.png");
  await saveSideBySide(page, [table, month, day, search], "docs/images/planning.png");
});

async function saveSideBySide(page: Page, pictures: Buffer[], path: string) {
  const images = pictures.map(
    (png) => `<img src="data:image/png;base64,${png.toString("base64")}">`,
  );
  await page.setContent(`
    <style>
      main { display: inline-flex; gap: 20px; padding: 4px }
      img { width: 390px; border-radius: 20px; outline: 1.5px solid #7c909e }
    </style>
    <main>${images.join("")}</main>`);
  await page.locator("main").screenshot({ path, omitBackground: true });
}
