import { principalTurns, type TideEvent } from "@/core/tides/engine";
import type { TideFormat } from "@/core/tides/tideFormat";
import { formatDate, weekdayOf } from "@/core/time/plainDate";
import { instantAt } from "@/core/time/portTime";
import { listWindows } from "@/features/level/wantedWindows";
import type { SheetDay, TideSheet } from "../tideSheet";
import { drawCurve, drawMoon, type Layout } from "./drawings";
import { markup } from "./markup";

const WEEKEND = [6, 0];
const NOON_MINUTE = 12 * 60;

export const hasMoreTurns = ({ turns }: SheetDay) => principalTurns(turns).length < turns.length;

/** A week has room for a curve under each day. A month has one beside it, unless a level is there. */
export function dayRows(day: SheetDay, sheet: TideSheet, layout: Layout) {
  const { port, format } = sheet;
  const marks = [day.clockChange && "*", hasMoreTurns(day) && "†"];
  const curve = (columns: number) =>
    markup`<td class="curve" colspan="${columns}">${drawCurve(day, sheet, layout)}</td>`;

  return markup`<tbody class="${WEEKEND.includes(weekdayOf(day.date)) && "weekend"}">
    <tr>
      <th scope="row">${marks} ${formatDate(day.date, "shortWeekday")}
        <b>${formatDate(day.date, "dayOfMonth")}</b></th>
      <td>${drawMoon(day.moon)}</td>
      ${turnCells(day, "high", format)}${turnCells(day, "low", format)}${sunCell(day, format)}
      ${port.level ? levelCell(day) : layout === "month" && curve(1)}
    </tr>
    ${layout === "week" && markup`<tr>${curve(port.level ? 12 : 11)}</tr>`}
  </tbody>`;
}

/** Two pairs of a time and a height. A lone turn after noon takes the second, as in an almanac. */
function turnCells(day: SheetDay, type: TideEvent["type"], format: TideFormat) {
  const [first, second] = principalTurns(day.turns).filter((turn) => turn.type === type);
  const isLate = !second && first && first.timeMs >= instantAt(day.site, day.date, NOON_MINUTE);

  return (isLate ? [second, first] : [first, second]).map(
    (turn, index) => markup`
      <td class="time ${type} ${index === 0 && "group"}">${turn && timeOf(turn, format)}</td>
      <td>${turn && format.heightValue(turn.height)}</td>`,
  );
}

function sunCell({ sun }: SheetDay, format: TideFormat) {
  const events = sun.events.map(
    (event) =>
      markup`<span>${event.type === "sunrise" ? "↑" : "↓"}${timeOf(event, format)}</span> `,
  );
  const allDay = `${sun.periods[0]!.light === "day" ? "Up" : "Down"} all day`;
  return markup`<td class="sun group">${events.length > 0 ? events : allDay}</td>`;
}

const LEVEL_PIXELS = 9.5;
const LEVEL_LINE_CHARACTERS = 34;

/** Never more than two lines, in smaller type if need be, so that the page's height is known. */
function levelCell({ windows }: SheetDay) {
  const half = Math.ceil(windows.length / 2);
  const halves = windows.length > 1 ? [windows.slice(0, half), windows.slice(half)] : [windows];
  const lines = halves.map((each) => listWindows(each));
  const scale = Math.min(1, ...lines.map(({ length }) => LEVEL_LINE_CHARACTERS / length));
  const style = `font-size: ${LEVEL_PIXELS * scale}px`;
  return markup`<td class="level group" style="${style}">${lines.join(",\n")}</td>`;
}

function timeOf({ timeMs }: { timeMs: number }, format: TideFormat) {
  const { digits, period } = format.timeParts(timeMs);
  return markup`${digits}${period && markup`<small> ${period}</small>`}`;
}
