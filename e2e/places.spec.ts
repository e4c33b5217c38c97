import { expect, test } from "./support/test";

const SEARCH = "Find a beach, town or harbour";
const ZONE_SEARCH = "Town, country or time zone";

test("from Home to the tide near Lyme Regis, in four taps and one search", async ({
  app,
  page,
}) => {
  const scripts = [];
  page.on(
    "response",
    (response) => response.url().endsWith(".js") && scripts.push(response.text()),
  );
  const hasLoaded = async (name) =>
    (await Promise.all(scripts)).some((code) => code.includes(name));
  await app.startAsPro({ at: "2027-07-15T11:00:00Z" });

  await app.tap("Ports");
  await expect(app.part("port")).toHaveCount(8);
  expect([await hasLoaded("Marblehead"), await hasLoaded("Abashiri")]).toEqual([false, false]);

  await app.field(SEARCH).click();
  await page.keyboard.type("lyme regis");
  await expect(app.text("Dorset, England, United Kingdom")).toBeVisible();
  await app.tap("West Bay Harbour, 12 km east");
  await app.tap("Use this port");

  await expect(app.part("current-height")).toBeVisible();
  await expect(app.text("West Bay Harbour")).toBeVisible();
  await expect(app.text(/12:00.*UTC\+1/)).toBeVisible();
  expect([await hasLoaded("Marblehead"), await hasLoaded("Abashiri")]).toEqual([true, true]);

  await app.tap("Ports");
  await expect(app.part("port").first()).toHaveAccessibleName(/^West Bay Harbour.*active$/);
});

test("a namesake opens on a tap, a long list says that it is cut short, and each query starts at the top", async ({
  app,
  page,
}) => {
  await app.start({ link: "/ports" });
  await app.fill({ [SEARCH]: "cowes" });
  await expect(app.text(/^Isle of Wight/).first()).toBeVisible();
  await app.tap("Cowes, Victoria");
  await expect(app.button(/Stony Point/)).toBeVisible();

  await app.fill({ [SEARCH]: "japan" });
  await app.part("result").first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(app.text(/^Showing 50 of \d+/)).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0] });

  await app.fill({ [SEARCH]: "australia" });
  await expect(page.getByRole("heading", { level: 2 }).first()).toBeInViewport();
});

test("a far-off station leads on to Match my tide table, from Ports and from the editor", async ({
  app,
}) => {
  await app.startAsPro();
  await app.tap("Ports");
  await app.fill({ [SEARCH]: "newquay" });
  await app.tap(/^The nearest is 26 km away/);
  await expect(app.heading("Match my tide table")).toBeVisible();
  await app.tap("Back");
  await expect(app.field("Name")).toHaveValue("Port Isaac");

  await app.tap("Find a station");
  await app.fill({ [SEARCH]: "tenby" });
  await app.tap(/^The nearest is/);
  await expect(app.heading("Match my tide table")).toBeVisible();
  await app.tap("Back");
  await expect(app.field("Name")).toHaveValue("Milford Haven");
});

test("a free user's far-off station is named on Upgrade, and buying goes on to match it", async ({
  app,
}) => {
  await app.start();
  await app.tap("Ports");
  await app.fill({ [SEARCH]: "newquay" });
  await app.tap(/^The nearest is/);
  await expect(app.heading("Get the tides near Port Isaac")).toBeVisible();

  await app.tap("Buy Pro");
  await expect(app.heading("Match my tide table")).toBeVisible();
  await app.tap("Back");
  await expect(app.field("Name")).toHaveValue("Port Isaac");
  await app.tap("Save");
  await expect(app.part("port").first()).toHaveAccessibleName(/^Port Isaac/);
});

test("punctuation alone matches none of the user's ports", async ({ app }) => {
  await app.start({ link: "/ports" });
  await app.fill({ [SEARCH]: "?" });
  await expect(app.heading("Thousands of stations")).toBeVisible();
  await expect(app.part("port")).toHaveCount(0);
});

test("the editor's search keeps a typed name, and finds a zone by a town or an offset", async ({
  app,
  page,
}) => {
  await app.startAsPro();
  await app.tap("Ports");
  await app.tap("Add custom port");
  await app.fill({ Name: "The Cobb" });
  await app.tap("Find a station");
  await expect(app.field(SEARCH)).toBeFocused();
  await page.keyboard.type("50°43'N 2°56'W");
  await app.tap("West Bay Harbour");
  await app.answer("Keep my name");
  await expect(app.field("Name")).toHaveValue("The Cobb");
  await expect(app.field("Latitude")).toHaveValue(/^50\.7/);

  await app.tap(/^Time zone/);
  await app.fill({ [ZONE_SEARCH]: "cape town" });
  await app.tap(/^Cape Town.*UTC\+2 all year/);
  await expect(app.field("Offset (minutes)")).toHaveValue("120");

  await app.tap(/^Time zone/);
  await app.fill({ [ZONE_SEARCH]: "UTC" });
  await app.tap("Fixed offset");
  await expect(app.field("Offset (minutes)")).toHaveValue("0");
  await expect(app.button("Time zone: Fixed offset")).toBeVisible();
});

test("on a small phone, a port that is moved or added comes into sight at the top", async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.startAsPro();
  await app.tap("Ports");
  await app.tap("Options for Gold Coast");
  await app.answer("Move to top");
  await expect(app.part("port").first()).toHaveAccessibleName(/^Gold Coast/);
  await expect(app.button("Gold Coast")).toBeInViewport();

  await app.button("Tokyo").scrollIntoViewIfNeeded();
  await app.fillNewPort("Solar Cove");
  await app.tap("Save");
  await expect(app.button("Solar Cove")).toBeInViewport();
});
