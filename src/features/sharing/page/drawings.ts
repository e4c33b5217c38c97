import { litPath, type MoonState } from "@/core/sky/moon";
import { instantAt } from "@/core/time/portTime";
import { polyline } from "@/ui/chart/layout/paths";
import { heightDomain, linearScale, traceCurve } from "@/ui/chart/layout/scales";
import type { SheetDay, TideSheet } from "../tideSheet";
import { markup } from "./markup";

// A curve is drawn this wide, and stretched to its cell.
const WIDTH = 1000;
const SEGMENTS = 96;

const SIZES = {
  week: { height: 78, top: 4, bottom: 62, hours: [3, 6, 9, 12, 15, 18, 21] },
  month: { height: 23, top: 2, bottom: 21, hours: [] },
};

export type Layout = keyof typeof SIZES;

/** A day's tide over its light. Every day of a sheet has one scale, so that springs and neaps show. */
export function drawCurve(day: SheetDay, { days, port, format }: TideSheet, layout: Layout) {
  const { height, top, bottom, hours } = SIZES[layout];
  const extremes = days.flatMap(({ lowest, highest }) => [lowest, highest]);
  const xAt = linearScale([day.fromMs, day.toMs], [0, WIDTH]);
  const yAt = linearScale(heightDomain(extremes), [bottom, top]);
  const crest = polyline(traceCurve(day, { xAt, yAt }, SEGMENTS));

  const shades = day.sun.periods
    .filter(({ light }) => light !== "day")
    .map(({ light, fromMs, toMs }) => {
      const [left, right] = [xAt(fromMs), xAt(toMs)];
      return markup`<rect class="${light}" x="${left}" width="${right - left}" height="100%"/>`;
    });
  const labels = hours.map((hour) => {
    const timeMs = instantAt(port, day.date, hour * 60);
    const percent = (100 * xAt(timeMs)) / WIDTH;
    return markup`<text x="${percent}%" y="${height - 3}">${format.hour(timeMs)}</text>`;
  });

  return markup`<svg width="100%" height="${height}" aria-hidden="true">
    <svg viewBox="0 0 ${WIDTH} ${height}" preserveAspectRatio="none">
      ${shades}
      <path class="sea" d="${crest}V${height}H0Z"/>
      <path class="crest" d="${crest}"/>
      ${port.level && markup`<path class="mark" d="M0 ${yAt(port.level.height)}H${WIDTH}"/>`}
    </svg>
    ${labels}
  </svg>`;
}

export function drawMoon(moon: MoonState) {
  return markup`<svg class="moon" width="12" height="12" viewBox="-6 -6 12 12" role="img"
    aria-label="${moon.phaseName}"><circle r="6"/><path d="${litPath(moon, 5.2)}"/></svg>`;
}
