import { getPosition, getTimes } from "suncalc";
import { clipTo, DAY_MS, isWithin, MINUTE_MS, type Span } from "@/core/time/span";

type Place = { lat: number; lon: number };

/** Dawn and dusk are civil twilight: the sun is down, but by less than 6°. */
export type Light = "dawn" | "day" | "dusk" | "dark";

type SunEvent = { type: "sunrise" | "sunset"; timeMs: number };

export type Sunlight = {
  /** None on a polar day or night. */
  events: SunEvent[];
  /** The whole span, in order, cut wherever the light changes. */
  periods: (Span & { light: Light })[];
};

// suncalc times its events by the true altitude, but gives positions with refraction added.
const REFRACTION_DEG = 0.484;
const SUNRISE_DEG = -0.833 + REFRACTION_DEG;
const TWILIGHT_DEG = -6 + REFRACTION_DEG;

// The true sun runs up to this far ahead of the mean sun, or behind it.
const EQUATION_OF_TIME_MS = 17 * MINUTE_MS;

export function sunOver(place: Place, span: Span): Sunlight {
  const changes = solarNoonsOver(place, span)
    .flatMap((noon) => lightsAround(place, noon))
    .filter(({ light }, index, all) => light !== all[index - 1]?.light);

  const periods = changes.map((change, index) => ({
    ...change,
    toMs: changes[index + 1]?.fromMs ?? Infinity,
  }));
  const events = periods
    .filter(({ light }) => light === "day")
    .flatMap(({ fromMs, toMs }): SunEvent[] => [
      { type: "sunrise", timeMs: fromMs },
      { type: "sunset", timeMs: toMs },
    ]);
  return sunWithin({ events, periods }, span);
}

/** The part of a longer span's sunlight that falls in a shorter one. */
export function sunWithin({ events, periods }: Sunlight, span: Span): Sunlight {
  return {
    events: events.filter(({ timeMs }) => isWithin(span, timeMs)),
    periods: clipTo(span, periods),
  };
}

export function lightAt({ periods }: Sunlight, timeMs: number): Light {
  return periods.find((period) => isWithin(period, timeMs))!.light;
}

// Solar days, unlike civil ones, hold one morning and then one evening wherever the port's clock
// is set, beside the date line too.
function solarNoonsOver({ lon }: Place, { fromMs, toMs }: Span): Date[] {
  const noonMs = DAY_MS * (0.5 - lon / 360);
  const firstDay = Math.round((fromMs - EQUATION_OF_TIME_MS - noonMs) / DAY_MS);
  const lastDay = Math.round((toMs + EQUATION_OF_TIME_MS - noonMs) / DAY_MS);
  return Array.from(
    { length: lastDay - firstDay + 1 },
    (_, index) => new Date((firstDay + index) * DAY_MS + noonMs),
  );
}

/** The light from each of a solar day's moments on. Near the poles, only two of them come. */
function lightsAround({ lat, lon }: Place, noon: Date) {
  const { nadir, dawn, sunrise, solarNoon, sunset, dusk } = getTimes(noon, lat, lon);
  const byAltitude = (time: Date, twilight: Light): Light => {
    const { altitude } = getPosition(time, lat, lon);
    if (altitude > SUNRISE_DEG) return "day";
    return altitude > TWILIGHT_DEG ? twilight : "dark";
  };

  const moments: [Date | null, Light][] = [
    [nadir, byAltitude(nadir, "dawn")],
    [dawn, "dawn"],
    [sunrise, "day"],
    [solarNoon, byAltitude(solarNoon, "dusk")],
    [sunset, "dusk"],
    [dusk, "dark"],
  ];
  return moments.flatMap(([time, light]) => (time ? { light, fromMs: time.getTime() } : []));
}
