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
  await app.tap("February 2027");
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
