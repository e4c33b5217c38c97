import { tableFormSchema } from "@/editor/match/tableForm";

const pacific = { tzOffsetMin: -480, timeZone: "America/Los_Angeles" };
const entry = { type: "high", date: "2027-07-15", time: "9:30 am", height: "5,0" };

test.each([
  ["local", "16:30"],
  ["standard", "17:30"],
  ["utc", "09:30"],
])("a summer table on the %s clock is read as %s UTC, in metres", (clock, time) => {
  const { entries } = tableFormSchema(pacific, "ft").parse({ clock, entries: [entry] });

  expect(entries).toEqual([
    { type: "high", timeMs: Date.parse(`2027-07-15T${time}Z`), height: 1.524 },
  ]);
});

test("a blank time and a blank height each get their own message", () => {
  const entries = [{ ...entry, time: "", height: "" }];
  const { error } = tableFormSchema(pacific, "m").safeParse({ clock: "utc", entries });

  expect(error.issues.map(({ path, message }) => [path.at(-1), message])).toEqual([
    ["time", "Enter a time, such as 14:24 or 2:24 pm"],
    ["height", "Height must be a number"],
  ]);
});
