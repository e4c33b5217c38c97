import type { Page } from "@playwright/test";
import type { App } from "./support/App";
import { expect, test } from "./support/test";
import { LONG_NAME } from "./support/tour";

const PAPERS = {
  A4: { width: 794, height: 1123 },
  Letter: { width: 816, height: 1056 },
  "Letter on iOS": { width: 765, height: 990 },
};

/** The tab in which the dev entry shows what would be sent or printed. */
async function opened(app: App, button: string) {
  const tab = app.page.waitForEvent("popup");
  await app.tap(button);
  await expect((await tab).locator("body")).toContainText("Not for navigation");
  return tab;
}

async function expectOnePage(tab: Page) {
  for (const [paper, size] of Object.entries(PAPERS)) {
    await tab.setViewportSize(size);
    const pdf = await tab.pdf({ ...size, path: test.info().outputPath(`${paper}.pdf`) });
    // Each page is an object of "/Type /Page", under one of "/Type /Pages".
    expect(pdf.toString("latin1").match(/\/Type \/Page\b/g), paper).toHaveLength(1);

    const [header, table] = await Promise.all(
      ["header", "table"].map((part) => tab.locator(part).boundingBox()),
    );
    expect(table!.width, paper).toBeLessThanOrEqual(header!.width);
  }
}

test("the free tier shares a day, and shares or prints its two days and no more", async ({
  app,
}) => {
  await app.start({ link: "/forecast/2027-01-19" });
  await expect((await opened(app, "Share this day")).locator("body")).toContainText(
    "High 08:04, 1.98 m",
  );

  await app.page.goto("/forecast");
  await app.tap("Share or print");
  const text = await (await opened(app, "Share as text")).locator("body").innerText();
  expect(text.match(/^\w{3} \d+ Jan$/gm)).toEqual(["Mon 18 Jan", "Tue 19 Jan"]);

  await app.tap("Share or print");
  await expect((await opened(app, "Print a table")).getByRole("rowheader")).toHaveText([
    "Mon 18",
    "Tue 19",
  ]);
});

test("a leap February and the month that the clocks change each print on one page", async ({
  app,
}) => {
  await app.startAsPro({ at: "2028-02-10T18:00:00Z" });
  await app.tap("Forecast");
  await app.choose("Month");
  const february = await opened(app, "Print this month");
  await expect(february.getByRole("rowheader").last()).toHaveText("Tue 29");
  await expectOnePage(february);

  await app.tap("Next month");
  const march = await opened(app, "Print this month");
  await expect(march.locator("footer")).toContainText("Sun 12 Mar: Clocks go forward to UTC−7");
  await expectOnePage(march);
});

test.describe("in feet with a 12-hour clock", () => {
  test.use({ locale: "en-US" });

  test("a long name, a level, double tides and polar night still fit one page", async ({ app }) => {
    const name = LONG_NAME.replace("Outer", "<b>&O");
    await app.startAsPro({ at: "2027-10-25T12:00:00Z" });
    await app.tap("Settings");
    const backup = JSON.parse(await app.exportBackup());
    backup.settings.unit = "ft";
    Object.assign(backup.ports[0], {
      ...{ name, lat: 78.2, lon: 15.6, tzOffsetMin: 60, timeZone: "Europe/Oslo" },
      ...{ z0: 2, datum: "NLLW (estimated)", markHeight: 2 },
      constituents: [
        { name: "M2", amplitude: 1, phaseDeg: 0 },
        { name: "M4", amplitude: 2, phaseDeg: 40 },
      ],
    });
    await app.tap("Import backup");
    await app.chooseBackup(JSON.stringify(backup));
    await app.tap("Import");
    await expect(app.text("Backup imported")).toBeVisible();

    await app.page.goto("/forecast");
    await app.tap("Share or print");
    await expectOnePage(await opened(app, "Print a table"));

    await app.choose("Month");
    const month = await opened(app, "Print this month");
    await expect(month.locator("h1")).toHaveText(name);
    await expect(month.getByRole("row").last()).toContainText("Down all day");
    await expectOnePage(month);
  });
});
