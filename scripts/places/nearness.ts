import { around } from "geokdbush";
import KDBush from "kdbush";
import { mesh } from "topojson-client";
import type { Position } from "@/core/geo";
import { readLand } from "./sources";

/** Finds the items within some kilometres of a position, nearest first. */
export function indexPositions<Item extends Position>(items: readonly Item[]) {
  const index = new KDBush(items.length);
  for (const { lat, lon } of items) index.add(lon, lat);
  index.finish();

  const within = (km: number, { lat, lon }: Position, most = Infinity) =>
    around(index, lon, lat, most, km).map((id) => items[id]!);

  return { within, hasAnyWithin: (km: number, from: Position) => within(km, from, 1).length > 0 };
}

// About 2 km.
const COAST_STEP_DEG = 0.02;

/** Points all along the world's coast. */
export function traceCoast(): Position[] {
  return mesh(readLand()).coordinates.flatMap((line) =>
    line.slice(1).flatMap(([toLon = 0, toLat = 0], index) => {
      const [lon = 0, lat = 0] = line[index]!;
      const [east, north] = [toLon - lon, toLat - lat];
      const crossesDateLine = Math.abs(east) > 180;
      const steps = crossesDateLine ? 1 : Math.ceil(Math.hypot(east, north) / COAST_STEP_DEG);
      return Array.from({ length: steps }, (_, step) => ({
        lat: lat + (north * step) / steps,
        lon: lon + (east * step) / steps,
      }));
    }),
  );
}
