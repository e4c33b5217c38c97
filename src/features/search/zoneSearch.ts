import { createSearch } from "./placeSearch";
import generated from "./zones.generated.json";

export type ZoneMatch = { timeZone: string; city: string; place: string };

const { zones } = generated;

let search: ((query: string) => typeof zones | null) | undefined;

/** Zones by city, IANA name or country, best first. A blank query lists them all, by city. */
export function searchZones(query: string): ZoneMatch[] {
  // Indexed on first use, as this module loads at launch.
  search ??= createSearch(zones, ({ timeZone, city, place, aliases }) => ({
    name: city,
    place,
    aliases: [timeZone, aliases],
  }));
  return (search(query) ?? zones).map(({ timeZone, city, place }) => ({ timeZone, city, place }));
}
