import type { Light } from "@/core/sky/sun";
import type { TideSpan } from "@/core/tides/tideSpan";
import { MINUTE_MS } from "@/core/time/span";
import type { Tone } from "@/ui/theme";
import { linearScale } from "./scales";

/** A colour of the sky, at a share of the way across the chart. */
type SkyStop = { offset: number; tone: Tone };

const SKY_TONES: Record<Light, Tone> = {
  dark: "skyNight",
  dawn: "skyTwilight",
  day: "skyDay",
  dusk: "skyTwilight",
};

// Roughly the golden hour on one side of twilight, and the last of the glow on the other.
const BLEND_MS = 80 * MINUTE_MS;

/** The sky across a day: each light holds its colour, and blends into the next. */
export function skyOfDay({ sun, fromMs, toMs }: TideSpan): SkyStop[] {
  const offsetAt = linearScale([fromMs, toMs], [0, 1]);

  return sun.periods.flatMap((period) => {
    const blendMs = Math.min(BLEND_MS, (period.toMs - period.fromMs) / 2);
    const held = new Set([period.fromMs + blendMs, period.toMs - blendMs]);
    return [...held].map((timeMs) => ({ offset: offsetAt(timeMs), tone: SKY_TONES[period.light] }));
  });
}

/** For a week, whose seven nights would be a barcode. Android needs two stops in a gradient. */
export function plainSky(): SkyStop[] {
  return [0, 1].map((offset) => ({ offset, tone: SKY_TONES.day }));
}
