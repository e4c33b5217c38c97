import { TURN_NAMES } from "@/core/tides/tideFormat";
import { formatDate } from "@/core/time/plainDate";
import type { SheetDay, TideSheet } from "./tideSheet";

export function titleOf({ port, dates }: TideSheet): string {
  return `${port.name} tides, ${dates}`;
}

/** Short lines and no columns, since a message is narrow and its letters differ in width. */
export function sheetText(sheet: TideSheet): string {
  const paragraphs = [
    [`${sheet.port.name} tides`, sheet.dates, ...sheet.frame],
    ...sheet.days.map((day) => linesOf(day, sheet)),
    ["Predicted by Ebbmark. Not for navigation.", sheet.credit],
  ];
  return paragraphs.map((lines) => lines.filter(Boolean).join("\n")).join("\n\n");
}

function linesOf(day: SheetDay, { days, levelName, format }: TideSheet) {
  return [
    days.length > 1 && formatDate(day.date, "short"),
    day.clockChange && `Clocks change: ${day.clockChange}`,
    ...day.turns.map(
      ({ type, timeMs, height }) =>
        `${TURN_NAMES[type]} ${format.time(timeMs)}, ${format.height(height)}`,
    ),
    day.turns.length === 0 && "No high or low water",
    day.windows && `${levelName}: ${day.windows}`,
  ];
}
