import { openStation, WEYMOUTH } from "./support/stations";
import { expect, test } from "./support/test";

test("Which are next month's lowest daylight tides? Three taps", async ({ app }) => {
  await app.startAsPro();

  await app.tap("Forecast");
  await app.choose("Month");
  await app.tap("Next month");

  await expect(app.part("best-low")).toHaveText([
    /^Thu 18 Feb15:43−0.34 m/,
    /^Fri 19 Feb16:27−0.34 m/,
    /^Wed 17 Feb14:56−0.28 m/,
  ]);
});

test("What is the tide on a beach date in June? Five taps", async ({ app }) => {
  await app.startAsPro();

  await app.tap("Forecast");
  await app.tap("Pick a date");
  await app.tap("Jun 2027");
  await app.tap("Wednesday 9 June 2027");
  await app.tap(/^Wednesday 9 Jun\./);

  await expect(app.heading("Wednesday 9 Jun")).toBeVisible();
  await expect(app.text(/UTC−7/)).toBeVisible();
  await expect(app.part("turn")).toContainText(["Low09:54"]);
});

test("What was the tide during last Saturday's catch? Three taps", async ({ app }) => {
  await app.startAsPro({ at: "2027-01-25T18:00:00Z" });

  await app.tap("Forecast");
  await app.tap("Previous week");
  await app.tap(/^Saturday/);

  await expect(app.heading("Saturday 23 Jan")).toBeVisible();
  await expect(app.part("hour").nth(15)).toHaveText("15:00 0.75");
});

test("What is the tide at 3 pm on Saturday?", async ({ app, page }) => {
  await app.startAsPro();

  await app.tap("Forecast");
  await app.tap(/^Saturday/);
  await page.getByRole("slider").tap({ position: { x: (390 * 15) / 24, y: 120 } });

  await expect(app.part("reading")).toHaveText("15:00 · 0.75 m");
  await expect(app.part("hour").nth(15)).toHaveText("15:00 0.75");
});

test("Which day has the best low in daylight?", async ({ app }) => {
  await app.startAsPro();
  await app.tap("Ports");
  await app.tap("Seattle");

  await app.tap("Forecast");

  await expect(app.button(/Lowest daylight low/)).toHaveAccessibleName(/^Sunday/);
  await expect(app.button(/Largest range/)).toHaveAccessibleName(/^Friday/);
  await expect(app.button(/Smallest range/)).toHaveAccessibleName(/^Today/);
  await expect(app.button(/^Thursday/)).toHaveAccessibleName(/low 22:10, −0.91 m, in the dark/);
});

test("the table and the curve mark the same low, and the curve says why", async ({ app }) => {
  await app.startAsPro({ at: "2027-01-08T18:00:00Z" });
  await app.tap("Forecast");
  await expect(app.button(/Lowest daylight low, 10:09/)).toHaveAccessibleName(/^Thursday/);

  await app.choose("Curve");

  await expect(app.part("tide-chart").first()).toContainText("10:09");
  await expect(app.part("tide-chart").first()).not.toContainText("18:01");
  await expect(app.part("best-low")).toHaveText(/Thu 10:09.*Fri 18:01.*in the dark/s);
});

test("all seven days, and a month with its best lows, fit one phone screen", async ({ app }) => {
  await app.setInsets({ top: 47, bottom: 34 });
  await app.startAsPro();
  await app.tap("Forecast");

  for (const view of ["Table", "Month"]) {
    await app.choose(view);
    await expect(app.part("forecast-drawing")).toBeInViewport({ ratio: 1 });
    await expect(app.text(/Not for navigation/)).toBeInViewport({ ratio: 1 });
  }
});

test("another port keeps the week, and one tap returns to today", async ({ app }) => {
  await app.startAsPro();
  await app.tap("Forecast");
  await expect(app.button("Go to today")).toBeHidden();
  await app.button("Next week").dblclick();
  const firstDay = app.part("forecast-day").first();
  await expect(firstDay).toHaveAccessibleName(/^Monday 1 Feb/);
  const atSanFrancisco = await firstDay.getAttribute("aria-label");

  await app.tap("Change port");
  await app.dialog().getByRole("radio", { name: "Tokyo" }).click();
  await expect(app.button("Change port")).toHaveText(/^Tokyo.*UTC\+9/);
  await expect(firstDay).toHaveAccessibleName(/^Monday 1 Feb/);
  await expect(firstDay).not.toHaveAccessibleName(atSanFrancisco);

  await app.tap("Go to today");
  await expect(firstDay).toHaveAccessibleName(/^Today 19 Jan/);
});

test("a month names its change of clocks, and that day tells its repeated hour apart", async ({
  app,
}) => {
  await app.startAsPro({ at: "2027-11-02T18:00:00Z" });
  await app.tap("Forecast");
  await app.choose("Month");
  await expect(app.part("month-day")).toHaveCount(30);
  await expect(app.button("Change port")).toContainText("UTC−7, then UTC−8");
  await expect(app.text(/Clocks go back to UTC−8 on Sun 7 Nov/)).toBeVisible();

  await app.tap(/^Sunday 7 November/);

  await expect(app.part("hour")).toHaveCount(25);
  await expect(app.part("hour").filter({ hasText: "UTC" })).toHaveText([
    /^01:00.*UTC−7$/s,
    /^01:00.*UTC−8$/s,
  ]);
});

test("a leap day is in its month, and has a link of its own", async ({ app, page }) => {
  await app.start({ at: "2028-02-10T18:00:00Z", link: "/forecast?store=owned" });
  await app.choose("Month");
  await expect(app.part("month-day")).toHaveCount(29);
  await expect(app.part("month-day").last()).toHaveAccessibleName(/^Tuesday 29 February 2028/);

  await page.goto("/forecast/2000-02-29?store=owned");
  await expect(app.button("Pick a date")).toContainText("Tue 29 Feb 2000");
  await app.tap("Next day");
  await expect(app.heading("Wednesday 1 Mar")).toBeVisible();

  await page.goto("/forecast/2100-01-01?store=owned");
  await expect(app.heading("Not in the forecast")).toBeVisible();
});

test("a month of polar night has no daylight low, and says so", async ({ app }) => {
  await app.startAsPro();
  await app.moveToNewPort("Ice Quay", { Latitude: "80" });
  await app.tap("Forecast");
  await expect(app.text(/^No daylight low on these days/)).toBeVisible();

  await app.choose("Month");

  await expect(app.button(/No daylight low/)).toHaveCount(31);
  await expect(app.heading("No daylight low")).toBeVisible();
  await expect(app.text(/while the sun is down/)).toBeVisible();
});

test("on a month's last evening, its daylight lows are said to have passed", async ({ app }) => {
  await app.start({ at: "2027-06-30T20:00-07:00", link: "/forecast?store=owned" });
  await app.choose("Month");

  await expect(app.text("This month's have all passed. Try next month.")).toBeVisible();
});

test("a month with no harmonic data says so, and is still there at the next port", async ({
  app,
}) => {
  const changeTo = async (name) => {
    await app.tap("Change port");
    await app.dialog().getByRole("radio", { name }).click();
  };
  await app.startAsPro();
  await app.moveToNewPort("Mill Pond", { "S2 amplitude (m)": "0" });
  await app.tap("Forecast");
  await changeTo("Boston");
  await app.choose("Month");
  await app.tap("Next month");

  await changeTo("Mill Pond");
  await expect(app.heading("No harmonic data")).toBeVisible();
  await expect(app.part("month-day")).toHaveCount(0);

  await changeTo("Boston");
  await expect(app.part("month-day")).toHaveCount(28);
});

test("a locked day can't be opened, and counts in no comparison", async ({ app, page }) => {
  await app.start({ link: "/forecast" });
  // Thursday's daylight low is lower still, but Thursday is locked.
  await expect(app.part("forecast-day").last()).toHaveAccessibleName(/Lowest daylight low, 15:15/);
  await expect(app.button(/Pick a date|(Previous|Next) week/)).toHaveCount(0);
  await expect(page.getByRole("radio")).toHaveCount(0);
  await expect(app.text(/(Largest|Smallest) range/)).toHaveCount(0);

  await app.tap(/^Today/);
  await expect(app.button("Previous day")).toBeDisabled();
  await app.tap("Next day");
  await expect(app.heading("Tomorrow 19 Jan")).toBeVisible();
  await app.tap("Next day");
  await expect(app.heading("Upgrade")).toBeVisible();

  for (const date of ["2027-01-17", "2027-01-20", "2027-06-09"]) {
    await page.goto(`/forecast/${date}`);
    await expect(app.heading("Part of Ebbmark Pro")).toBeVisible();
    await expect(app.part("tide-chart")).toHaveCount(0);
  }
});

test("a note added to a day shows on that day and on its row", async ({ app }) => {
  await app.start({ link: "/forecast" });
  await app.tap(/^Tomorrow/);
  await app.tap("Add a note for this day");
  await expect(app.button(/^Date/)).toContainText("Tue 19 Jan 2027");
  await app.fill({ Note: "Clams at the low" });
  await app.tap("Save");
  await expect(app.part("note")).toContainText("Clams at the low");

  await app.tap("Previous day");
  await expect(app.part("note")).toHaveCount(0);
  await app.tap("Back");
  await expect(app.button(/1 note$/)).toHaveAccessibleName(/^Tomorrow/);
  await expect(app.button(/^Tomorrow/).getByTestId("note-mark")).toBeVisible();
});

test("the week's curve reads out a day and time, and shows that day below", async ({
  app,
  page,
}) => {
  await app.startAsPro();
  await app.tap("Forecast");
  await app.choose("Curve");
  const saturday = await app.text("Sat 23").boundingBox();
  await page.touchscreen.tap(saturday.x + saturday.width / 2, saturday.y - 80);

  await expect(app.part("reading")).toHaveText("Sat 12:00 · 2.00 m");
  await expect(app.button("Saturday 23 Jan")).toBeVisible();
  await expect(app.part("tide-chart").last()).toContainText("18:14");
});

test("a day left open past midnight gives way to the new day", async ({ app, page }) => {
  await app.start({ at: "2027-01-19T07:58:00Z", link: "/forecast/2027-01-18" });
  await expect(app.heading("Today 18 Jan")).toBeVisible();
  await page.clock.fastForward("02:00");

  await expect(app.heading("Today 19 Jan")).toBeVisible();
});

test("where times are rough, each turn says how long the water stands near it", async ({ app }) => {
  const openToday = async () => {
    await app.tap("Forecast");
    await app.tap(/^Today/);
    await expect(app.part("hour")).toHaveCount(24);
  };
  await app.startAsPro();
  await openToday();
  await expect(app.text(/^Near (high|low)/)).toHaveCount(0);
  await app.tap("Back");
  await app.tap("Back");

  await openStation(app, WEYMOUTH);
  await app.tap("Use this port");
  await openToday();

  await expect(app.part("turn").first()).toContainText(
    /Near (high|low) \d\d:\d[05] to \d\d:\d[05]/,
  );
  await expect(app.part("turn").filter({ hasNotText: "Near" })).toHaveCount(0);
});

test("the table draws a bar for each window of the level, and gives its times", async ({ app }) => {
  await app.start({ link: "/level" });
  await app.fill({ "Level in metres": "0" });
  await app.choose("Below");
  await app.tap("Save");

  await app.tap("Forecast");

  await expect(app.text("13:07 to 15:48")).toBeVisible();
  await expect(app.button(/^Tomorrow/)).toHaveAccessibleName(/Below 0.00 m: 13:31 to 17:10/);
  await expect(app.page.getByTestId("level-bars")).toHaveAttribute("d", /^(M[^M]+){2}$/);
});
