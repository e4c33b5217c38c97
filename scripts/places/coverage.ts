import { readFileSync } from "node:fs";
import { distanceKm, type Position } from "@/core/geo";
import { createFinder } from "@/features/search/finder";
import { listStations } from "@/features/stations/catalogue";

const SENSIBLE_KM = 50;
const MATCHES_TRIED = 5;

const { findPlaces } = createFinder(listStations());

/** Searches for well-known beaches and harbours, whose names and positions are model-labelled. */
export function reportCoverage() {
  const table = readFileSync(new URL("well-known-places.csv", import.meta.url), "utf8");
  const [, ...lines] = table.trim().split("\n");
  const trials = lines.map((line) => {
    const [query = "", lat, lon] = line.split(",");
    const truth = { lat: Number(lat), lon: Number(lon) };
    const [firstKm = Infinity, ...others] = distancesFor(query, truth);
    const [leastKm = Infinity] = distancesFor(`${lat} ${lon}`, truth);
    return { query, firstKm, leastKm, km: Math.min(firstKm, ...others) };
  });

  console.log(`Of ${trials.length} well-known places, those that lead to a station:`);
  console.table(
    [20, SENSIBLE_KM, 100].map((limitKm) => ({
      "Within, km": limitKm,
      "By the first match": trials.filter(({ firstKm }) => firstKm <= limitKm).length,
      [`By one of the first ${MATCHES_TRIED}`]: trials.filter(({ km }) => km <= limitKm).length,
      "Have such a station": trials.filter(({ leastKm }) => leastKm <= limitKm).length,
    })),
  );
  for (const { query, km, leastKm } of trials.filter((trial) => trial.km > SENSIBLE_KM)) {
    const found = km === Infinity ? "nothing" : `a station ${Math.round(km)} km off`;
    console.log(`${query} finds ${found}. The nearest is ${Math.round(leastKm)} km off.`);
  }
}

/** For each of the first matches, how far its best station is from where the place really is. */
function distancesFor(query: string, truth: Position): number[] {
  const { opened, others } = findPlaces(query, null);
  const offers = others.rows.map(({ place }) =>
    place.kind === "station" ? [{ place }] : findPlaces(query, null, place).opened!.rows,
  );
  return [...(opened ? [opened.rows] : []), ...offers]
    .slice(0, MATCHES_TRIED)
    .map((rows) => Math.min(...rows.map(({ place }) => distanceKm(truth, place))));
}
