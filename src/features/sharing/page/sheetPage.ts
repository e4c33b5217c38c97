import { offsetIfRepeated } from "@/core/time/clockText";
import { describePlace } from "@/features/ports/portText";
import { WEEK_DAYS } from "@/features/pro/limits";
import { titleOf } from "../sheetText";
import type { SheetDay, TideSheet } from "../tideSheet";
import { dayRows, hasMoreTurns } from "./dayRows";
import { markup } from "./markup";
import { pageStyle } from "./pageStyle";

/** A one-page tide table, as HTML that loads nothing. */
export function sheetPage(sheet: TideSheet): string {
  const { port, days, format } = sheet;
  const layout = days.length > WEEK_DAYS ? "month" : "week";
  const lastHeading = port.level
    ? markup`<th class="level">${format.level(port.level)}</th>`
    : layout === "month" && markup`<th>Midnight to midnight</th>`;

  return markup`<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><title>${titleOf(sheet)}</title>${pageStyle}</head>
<body class="${layout} ${port.level && "with-level"}">
  <header>
    <div><h1><bdi>${port.name}</bdi></h1><h2>${sheet.period}</h2></div>
    <div><p>Tide table · ${describePlace(port)}</p><p>${sheet.frame.join(" · ")}</p></div>
  </header>
  <table>
    <thead><tr>
      <th colspan="2">Day</th>
      <th colspan="4" class="high">High water</th>
      <th colspan="4" class="low">Low water</th>
      <th>Sun</th>${lastHeading}
    </tr></thead>
    ${days.map((day) => dayRows(day, sheet, layout))}
  </table>
  ${footer(sheet)}
</body>
</html>`.source;
}

/** "* Sun 7 Nov: Clocks go back to UTC−8. The 01:20 low is UTC−7." */
function clockNote(day: SheetDay, { format }: TideSheet) {
  const repeated = day.turns.map(({ type, timeMs }) => {
    const offset = offsetIfRepeated(day.site, timeMs);
    return offset && `The ${format.time(timeMs)} ${type} is ${offset}. `;
  });
  return markup`* ${day.name}: ${day.clockChange}. ${repeated}`;
}

function footer(sheet: TideSheet) {
  const { days, credit } = sheet;
  const clockChanges = days.map((day) => day.clockChange && clockNote(day, sheet));

  return markup`<footer>
    <p>↑ Sunrise. ↓ Sunset. ${clockChanges}${days.some(hasMoreTurns) && "† Has more turns than the four shown."}</p>
    <p><b>Not for navigation.</b> Predicted by Ebbmark, without weather, surge or river flow.
      Height is not depth. ${credit && `${credit}.`}</p>
  </footer>`;
}
