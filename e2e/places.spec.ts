import { expect, test } from "./support/test";

test("from Home to Dover's tide in summer time, in six taps and one search", async ({
  app,
  page,
}) => {
  const catalogueRequests = [];
  page.on(
    "request",
    (request) => /catalogue/.test(request.url()) && catalogueRequests.push(request),
  );
  await app.startAsPro({ at: "2027-07-15T11:00:00Z" });

  await app.tap("Ports");
  await app.tap("Add custom port");
  expect(catalogueRequests).toHaveLength(0);
  await app.tap("Find a station");
  await expect(app.field("Name, region or country")).toBeFocused();
  await page.keyboard.type("DÓVER");
  await expect(app.button("Dover, New Hampshire")).toBeVisible();
  await app.tap("Dover, England");
  await expect(app.button(/^The datum is estimated/)).toBeVisible();
  await app.tap("Save");
  await app.tap("Dover");

  await expect(app.text("Thu 15 Jul · 12:00 · UTC+1")).toBeVisible();
  await expect(app.text("above LAT (estimated)")).toBeVisible();
  await expect(app.button(/^Sample data/)).toBeVisible();
  await expect(app.text("Station data: TICON-4, CC BY 4.0")).toBeVisible();
  expect(catalogueRequests).toHaveLength(1);
});
