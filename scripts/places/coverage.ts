import { readFileSync } from "node:fs";
import { distanceKm, type Position } from "@/core/geo";
import { findPlaces } from "@/features/search/findPlaces";

const SENSIBLE_KM = 50;
const MATCHES_TRIED = 5;

/** Searches for well-known beaches and harbours, whose names and positions are model-labelled. */
export function reportCoverage() {
  const table = readFileSync(new URL("well-known-places.csv", import.meta.url), "utf8");
  const [, ...lines] = table.trim().split("\n");
  const trials = lines.map((line) => {
    const [query = "", lat, lon] = line.split(",");
    const [firstKm = Infinity, ...others] = distancesFor(query, {
      lat: Number(lat),
      lon: Number(lon),
    });
    return { query, firstKm, km: Math.min(firstKm, ...others) };
  });

  console.log(`Of ${trials.length} well-known places, those that lead to a station:`);
  console.table(
    [20, SENSIBLE_KM, 100].map((limitKm) => ({
      "Within, km": limitKm,
      "By the first match": trials.filter(({ firstKm }) => firstKm <= limitKm).length,
      [`By one of the first ${MATCHES_TRIED}`]: trials.filter(({ km }) => km <= limitKm).length,
    })),
  );
  for (const { query, km } of trials.filter((trial) => trial.km > SENSIBLE_KM)) {
    console.log(`${query}: ${km === Infinity ? "not found" : `${Math.round(km)} km`}`);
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
