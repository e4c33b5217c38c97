import { SLIGHT_TURN, TURN_NAMES } from "@/core/tides/tideFormat";
import { offsetIfRepeated } from "@/core/time/clockText";
import { listWindows } from "@/features/level/wantedWindows";
import type { SheetDay, TideSheet } from "./tideSheet";

export function titleOf({ port, period }: TideSheet): string {
  return `${port.name} tides, ${period}`;
}

/** Short lines and no columns, since a message is narrow and its letters differ in width. */
export function sheetText(sheet: TideSheet): string {
  const paragraphs = [
    [`${sheet.port.name} tides`, sheet.period, ...sheet.frame],
    ...sheet.days.map((day) => linesOf(day, sheet)),
    ["Predicted by Ebbmark. Not for navigation.", sheet.credit],
  ];
  return paragraphs.map((lines) => lines.filter(Boolean).join("\n")).join("\n\n");
}

function linesOf(day: SheetDay, { days, port, format }: TideSheet) {
  const turns = day.turns.map(({ type, timeMs, height, isSlight }) => {
    const line = `${TURN_NAMES[type]} ${format.time(timeMs)}, ${format.height(height)}`;
    const remarks = [offsetIfRepeated(day.site, timeMs), isSlight && SLIGHT_TURN].filter(Boolean);
    return remarks.length > 0 ? `${line} (${remarks.join(", ")})` : line;
  });

  return [
    days.length > 1 && day.name,
    day.clockChange,
    turns.join("\n") || "No high or low water",
    port.level && `${format.level(port.level)}: ${listWindows(day.windows)}`,
  ];
}
