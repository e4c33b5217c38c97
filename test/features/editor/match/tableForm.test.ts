import { tableFormSchema } from "@/features/editor/match/tableForm";

const pacific = { tzOffsetMin: -480, timeZone: "America/Los_Angeles" };
const high = { type: "high", date: "2027-07-15", time: "9:30 am", height: "5,0" };
const low = { ...high, type: "low", time: "15:40", height: "1" };

test.each([
  ["local", "16:30"],
  ["standard", "17:30"],
  ["utc", "09:30"],
])("a summer table on the %s clock is read as %s UTC, in metres", (clock, time) => {
  const { tides } = tableFormSchema(pacific, "12h").parse({
    clock,
    unit: "ft",
    tides: [high, low],
  });

  expect(tides[0]).toEqual({
    type: "high",
    timeMs: Date.parse(`2027-07-15T${time}Z`),
    height: 1.524,
  });
});

test("a blank time and a blank height each get their own message", () => {
  const tides = [{ ...high, time: "", height: "" }, low];
  const { error } = tableFormSchema(pacific, "12h").safeParse({ clock: "utc", unit: "m", tides });

  expect(error.issues.map(({ path, message }) => [path.at(-1), message])).toEqual([
    ["time", "Enter a time, such as 14:24 or 2:24 pm"],
    ["height", "Height must be a number"],
  ]);
});

test.each([
  ["1:14", "12h", "Add am or pm"],
  ["12:05", "12h", "Add am or pm"],
  ["01:14", "12h", undefined],
  ["13:14", "12h", undefined],
  ["1114", "12h", undefined],
  ["1:14", "24h", undefined],
])("%s on a %s phone gets the message: %s", (time, hourStyle, message) => {
  const form = { clock: "utc", unit: "m", tides: [{ ...high, time }, low] };

  expect(tableFormSchema(pacific, hourStyle).safeParse(form).error?.issues[0].message).toBe(
    message,
  );
});

test("a table needs a high and a low", () => {
  const form = { clock: "utc", unit: "m", tides: [high, { ...low, type: "high" }] };

  expect(tableFormSchema(pacific, "24h").safeParse(form).error.issues[0].message).toBe(
    "Enter at least one high and one low",
  );
});
