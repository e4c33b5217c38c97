import { PALETTES } from "@/ui/theme";
import { markup } from "./markup";

const ink = PALETTES.light;

// Everything fits 765 by 990 pixels, which is Letter as iOS lays it out, and the smallest sheet.
// The margin is the body's padding, because iOS and Android don't treat a page's margin alike.
export const pageStyle = markup`<style>
@page { margin: 0 }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none }
body { max-width: 720px; margin: 0 auto; padding: 40px 40px 0; color: ${ink.text};
  font: 11px/1.3 -apple-system, Roboto, Arial, sans-serif; font-variant-numeric: tabular-nums }
h1, h2, p { margin: 0 }

header { margin-bottom: 8px }
header div { display: flex; justify-content: space-between; align-items: flex-end }
h1, h2 { font-size: 20px; line-height: 1.15 }
h1 { overflow-wrap: anywhere }
h2 { margin-left: 16px; color: ${ink.water}; white-space: nowrap }
header p, footer, .sun { color: ${ink.quiet} }
footer { margin-top: 7px; font-size: 9.5px }
footer b { color: ${ink.text} }

table { width: 100%; border-collapse: collapse }
table, span { white-space: nowrap }
th, td { padding: 0 4px; text-align: right; font-weight: normal }
thead th { height: 20px; border-bottom: 2px solid ${ink.text}; font-weight: bold; text-align: center }
tbody { border-bottom: 1px solid ${ink.line}; break-inside: avoid }
tbody tr { height: 25px }
small { font-size: 80%; font-weight: normal }
.weekend { background: ${ink.page} }
.group { border-left: 1px solid ${ink.line} }
.high { color: ${ink.water} }
.low { color: ${ink.low} }
.time { padding-right: 0; font-weight: bold }
.time + td { width: 1px }
.sun { text-align: center }
.level { color: ${ink.level}; text-align: left; white-space: pre; line-height: 1.15 }

.with-level .sun { width: 50px; font-size: 9px; white-space: normal; line-height: 1.15 }
.with-level table { font-size: 10px }
.month .curve { width: 22% }
.week:not(.with-level) table { font-size: 12.5px }
.week tbody { border-color: ${ink.fieldLine} }
.week tbody tr { height: 30px }

svg { display: block }
.moon { fill: ${ink.moonDark} }
.moon path { fill: ${ink.card} }
td.curve { padding: 0 }
.dark { fill: ${ink.skyNight}; opacity: 0.45 }
.dawn, .dusk { fill: ${ink.skyTwilight}; opacity: 0.7 }
.sea { fill: ${ink.crest}; opacity: 0.35 }
.crest, .mark { fill: none; vector-effect: non-scaling-stroke }
.crest { stroke: ${ink.water}; stroke-width: 1.25 }
.mark { stroke: ${ink.level}; stroke-dasharray: 4 3 }
svg text { fill: ${ink.quiet}; font-size: 9px; text-anchor: middle }
</style>`;
