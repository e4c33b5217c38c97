// The mark: a tide curve, with a gauge's marks making an E under high water and the moon over low
// water. It is drawn on a square of 100 units, and the sea runs on past its edges.

const NIGHT = "#0B2233";
const WATER = "#0A68A0";
const SURFACE = "#58BDF2";
const GAUGE = "#EAF3F8";
const MOON = "#F5AE6B";

const STROKE_WIDTH = 6;

/** Android shows the middle 72 dp of a 108 dp layer, so a layer has this margin on each side. */
export const ADAPTIVE_MARGIN = 25;

function tideCurve(): string {
  const [meanLevel, amplitude, highWaterX, period] = [51, 14, 27, 96];
  const points = [];
  for (let across = -30; across <= 130; across += 0.5) {
    const down = meanLevel - amplitude * Math.cos((2 * Math.PI * (across - highWaterX)) / period);
    points.push(`${across} ${down.toFixed(3)}`);
  }
  return `M${points.join("L")}`;
}

const line = (path: string, colour: string) =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${STROKE_WIDTH}" stroke-linecap="round"/>`;

const gauge = (colour: string) => line("M21 55h14 M21 65.5h8 M21 76h14", colour);

const moon = (colour: string) =>
  `<path d="M-4 -13A13.6 13.6 0 1 1 -4 13A13.8 13.8 0 0 0 -4 -13Z" transform="translate(70 36) rotate(35)"
    fill="${colour}" stroke="${colour}" stroke-linejoin="round"/>`;

export const sky = `<rect x="-30" y="-30" width="160" height="160" fill="${NIGHT}"/>`;

export const seaAndMoon =
  `<path d="${tideCurve()}V130H-30Z" fill="${WATER}"/>` +
  line(tideCurve(), SURFACE) +
  gauge(GAUGE) +
  moon(MOON);

/** Android's themed icons use only the opacity. */
export const silhouette = line(tideCurve(), "black") + gauge("black") + moon("black");

export const roundel = `<clipPath id="disc"><circle cx="50" cy="50" r="50"/></clipPath>
  <g clip-path="url(#disc)">${sky}${seaAndMoon}</g>`;

export function toSvg(drawing: string, margin: number): string {
  const side = 100 + 2 * margin;
  return `<svg viewBox="${-margin} ${-margin} ${side} ${side}" display="block">${drawing}</svg>`;
}
