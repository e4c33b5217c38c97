import { foldText } from "@/core/text/foldText";
import type { CatalogueStation } from "@/features/stations/station";
import places from "./decisions/places.json";
import type { Gauge } from "./gauges";

type Country = Pick<CatalogueStation, "country" | "countryCode">;

const REGION_NAMES = new Map(Object.entries(places.regions));

// The database files many gauges under the country that runs them: Tahiti under France, Lüderitz
// under South Africa. Their zones say where they are.
const COUNTRIES_BY_ZONE = new Map<string, Country>(Object.entries(places.countriesByZone));
const ANTARCTIC_LATITUDE = -60;

// "Los Lagos Region"
const ADMINISTRATIVE_WORD =
  / (Autonomous )?(Province|Department|Region|District|Parish|State|Division)$/;
// "Western", which says nothing without its "Division".
const BARE_DIRECTION =
  /^(North(ern)?|South|South-West|Eastern|Western|Central|(National )?Capital)$/;

export function placeOf(gauge: Gauge): Country & { region: string } {
  const { country, countryCode } = countryOf(gauge);
  return { region: regionOf(gauge, country), country, countryCode };
}

/** One of GeoNames' regions as people write it, or nothing where that would say nothing. */
export function spellRegion(region: string): string {
  const name = REGION_NAMES.get(region) ?? region.replace(ADMINISTRATIVE_WORD, "");
  return BARE_DIRECTION.test(name) ? "" : name;
}

function countryOf({ latitude, timezone, country, country_code: countryCode }: Gauge): Country {
  if (latitude < ANTARCTIC_LATITUDE) return { country: "Antarctica", countryCode: "AQ" };
  return COUNTRIES_BY_ZONE.get(timezone) ?? { country, countryCode };
}

function regionOf({ region = "" }: Gauge, country: string): string {
  if (places.wrongRegions.includes(`${region}, ${country}`)) return "";

  const name = spellRegion(region);
  return foldText(name) === foldText(country) ? "" : name;
}
