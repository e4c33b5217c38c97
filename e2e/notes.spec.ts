import { importSampleData } from "./support/backups";
import { expect, test } from "./support/test";

test("notes are added newest first, edited, dated and deleted", async ({ app, page }) => {
  await app.start({ link: "/notes" });
  await expect(app.heading("No notes yet")).toBeVisible();
  await app.addNote("Older");
  await app.addNote("Newer");

  await app.tap(/^Older/);
  await app.fill({ Note: "Older, edited" });
  await app.tap(/^Date/);
  await app.tap("Feb 2027");
  await app.tap("Sunday 14 February 2027");
  await app.tap("Save");
  await app.heading("Notes").waitFor();
  await page.reload();
  await expect(app.part("note")).toHaveText([/^Newer/, /^Older, edited.For Sun 14 Feb 2027$/]);

  await app.tap(/^Newer/);
  await app.tap("Delete note");
  await app.answer("Delete");
  await expect(app.part("note")).toHaveText([/^Older/]);
});

test("near the limit a note shows its count, and past it nothing is cut or saved", async ({
  app,
}) => {
  await app.start({ link: "/notes/new" });
  await app.fill({ Note: "🌊".repeat(2001) });
  await expect(app.text("2,001 of 2,000 characters")).toBeVisible();
  await app.tap("Save");

  await expect(app.text("Note must be 2,000 characters or fewer")).toBeVisible();
  await expect(app.field("Note")).toHaveValue("🌊".repeat(2001));
});

test("a double tap on Save adds one note", async ({ app }) => {
  await app.start({ link: "/notes" });
  await app.tap("Add a note");
  await app.fill({ Note: "Once" });
  await app.button("Save").dblclick();

  await expect(app.part("note")).toHaveCount(1);
});

test("a long list draws only what is near the screen, and scrolls to its end", async ({ app }) => {
  await app.start();
  await importSampleData(app, { customPorts: 0, notes: 240 });
  await app.tap("Notes");

  await expect(async () => {
    await app.part("note").last().scrollIntoViewIfNeeded();
    await expect(app.button(/^Note 238\./)).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });
  await expect.poll(() => app.part("note").count()).toBeLessThan(60);
});

test("a dated note shows its day's highs and lows, and opens that day", async ({ app, page }) => {
  await app.start({ link: "/notes?date=2027-01-18" });
  await app.addNote("Rock pools");

  await expect(app.part("note-tides")).toContainText(/Mon 18 Jan 2027 · UTC−8.*Low\s14:24/s);
  await app.part("note-tides").click();
  await expect(page).toHaveURL(/\/forecast\/2027-01-18/);
});

test("a note shows the tides of another date only with Pro", async ({ app }) => {
  await app.start({ link: "/notes?date=2027-01-16" });
  await app.addNote("Two bass");
  await expect(app.part("note-tides")).toHaveCount(0);

  await app.tap(/^Two bass/);
  await app.tap("That day's tides");
  await app.tap("Buy Pro");
  await expect(app.part("note-tides")).toContainText("Sat 16 Jan 2027");
});

test("a long note can be read to its end, in the list and in its form", async ({ app }) => {
  await app.start({ link: "/notes" });
  await app.tap("Add a note");
  await app.fill({ Note: `${"A line\n".repeat(40)}The end` });
  await app.tap("Save");
  await expect(app.part("note")).not.toContainText("The end");
  await app.tap("Read all");
  await expect(app.part("note")).toContainText("The end");

  await app.part("note").click();
  const hiddenHeight = (field: Element) => field.scrollHeight - field.clientHeight;
  await expect.poll(() => app.field("Note").evaluate(hiddenHeight)).toBe(0);
});

test.describe("on an American phone", () => {
  test.use({ locale: "en-US", viewport: { width: 320, height: 568 } });

  test("the month comes first, weeks start on Sunday, and the picker fits", async ({ app }) => {
    await app.setInsets({ top: 20, bottom: 0 });
    await app.start({ link: "/notes/new" });
    await app.tap(/^Date/);
    await expect(app.dialog()).toContainText("SuMoTuWeThFrSa");
    await expect(app.button("Sunday, January 31, 2027")).toBeInViewport({ ratio: 1 });

    await app.tap("Jun 2027");
    await app.tap("Saturday, June 12, 2027");
    await expect(app.button("Date (optional): Sat Jun 12, 2027")).toBeVisible();
    await app.tap("Remove the date");
    await expect(app.button("Date (optional): No date")).toBeVisible();
  });
});
