import { formatTime } from "@/core/time/clockText";
import { parseTimeOfDay } from "@/core/time/parseTime";
import { MINUTE_MS } from "@/core/time/span";

test.each([
  [14, 24, ["14:24", "1424", "14.24", "14,24", "14h24", "14 h 24", "14 24", "1424 hrs"]],
  [14, 24, ["2:24 pm", "2:24PM", "2.24 p.m.", "224p", "2:24\u202fPM", " 14 : 24 ", "１４：２４"]],
  [14, 24, ["١٤:٢٤", "١٤٫٢٤", "१४.२४", "\u200f۱۴۲۴"]],
  [6, 24, ["0624", "624", "6:24", "06:24 AM"]],
  [0, 5, ["12:05 a.m.", "0005", "0:05"]],
  [12, 5, ["12:05 pm", "12:05"]],
  [14, 0, ["2 pm", "14h"]],
])("hour %i, minute %i is read from %j", (hour, minute, texts) => {
  expect(texts.map(parseTimeOfDay)).toEqual(texts.map(() => hour * 60 + minute));
});

test.each([
  ["unfinished", ["", " ", "6", "14", "14:", "14.5", ":24", "pm"]],
  ["off the clock", ["24:00", "2500", "14:60", "14:24 am", "0:30 pm", "-1:00"]],
  ["more than a time", ["14245", "14:24 1.2", "14:24x", "2:24 pm am"]],
])("a time that is %s gives null", (_, texts) => {
  expect(texts.map(parseTimeOfDay)).toEqual(texts.map(() => null));
});

test.each(["12h", "24h"])("every minute that the app prints in %s style is read back", (style) => {
  const clock = { tzOffsetMin: 0, timeZone: null };
  const minutes = Array.from({ length: 1440 }, (_, minute) => minute);
  const printed = minutes.map((minute) => formatTime(clock, minute * MINUTE_MS, style));

  expect(printed.map(parseTimeOfDay)).toEqual(minutes);
});
