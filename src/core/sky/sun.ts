import { getTimes } from "suncalc";
import { DAY_MS, isWithin, type Span } from "@/core/time/span";

type Place = { lat: number; lon: number };

type SunEvent = { type: "sunrise" | "sunset"; timeMs: number };

/** With no events, the sun is down throughout if there is a night, and up throughout if not. */
export type Sunlight = { events: SunEvent[]; nights: Span[] };

export function sunOver(place: Place, span: Span): Sunlight {
  const solarDays = solarDaysAround(place, span);
  const nearby = solarDays.flatMap((times) =>
    (["sunrise", "sunset"] as const).flatMap((type) => {
      const time = times[type];
      return time ? [{ type, timeMs: time.getTime() }] : [];
    }),
  );

  const latest = nearby.findLast(({ timeMs }) => timeMs < span.fromMs);
  const startsDark = latest
    ? latest.type === "sunset"
    : nearby[0]?.type === "sunrise" || solarDays.every(({ alwaysDown }) => alwaysDown);

  const events = nearby.filter(({ timeMs }) => isWithin(span, timeMs));
  const edges = [span.fromMs, ...events.map(({ timeMs }) => timeMs), span.toMs];
  const nights = edges
    .slice(1)
    .map((toMs, index) => ({ fromMs: edges[index]!, toMs }))
    .filter((_, index) => startsDark === (index % 2 === 0));

  return { events, nights };
}

// Solar days, unlike civil ones, hold one sunrise and then one sunset wherever the port's clock
// is set, beside the date line too.
function solarDaysAround({ lat, lon }: Place, { fromMs, toMs }: Span) {
  const noonMs = DAY_MS * (0.5 - lon / 360);
  const firstDay = Math.floor((fromMs - noonMs) / DAY_MS);
  const lastDay = Math.ceil((toMs - noonMs) / DAY_MS);
  return Array.from({ length: lastDay - firstDay + 1 }, (_, index) =>
    getTimes(new Date((firstDay + index) * DAY_MS + noonMs), lat, lon),
  );
}
