import { foldText } from "@/core/text/foldText";
import corrections from "./corrections.json";
import { isNautical, kilometresBetween, type Gauge } from "./gauges";

const REGION_NAMES = new Map(Object.entries(corrections.regions));

// The database files many gauges under the country that runs them: Tahiti under France, Lüderitz
// under South Africa. Their zones say where they are.
const COUNTRIES_BY_ZONE = new Map(Object.entries(corrections.countriesByZone));
const ANTARCTIC_LATITUDE = -60;

// Regions from across a border, and ones that mean nothing to a reader.
const JUNK_REGIONS = new Set([
  "Groningen, Germany",
  "La Altagracia Province, Puerto Rico",
  "Narathiwat, Malaysia",
  "Alands skaergard, Åland Islands",
  "AS, Samoa",
  "Municipality of Monaco, Monaco",
  "Our Lady of Carmo, Macau",
]);
const ADMINISTRATIVE_WORD =
  / (Autonomous )?(Province|Department|Region|District|Parish|State|Division)$/;
const BARE_DIRECTION = /^(North|South|South-West|Eastern|Western|Central|(National )?Capital)$/;

const ALIASES = new Map([
  ["AE", "UAE"],
  ["CI", "Ivory Coast"],
  ["GB", "UK Great Britain"],
  ["NL", "Holland"],
  ["TR", "Turkey"],
  ["US", "USA"],
  ["New South Wales", "NSW"],
  ["Northern Territory", "NT"],
  ["Queensland", "QLD"],
  ["South Australia", "SA"],
  ["Western Australia", "WA"],
  ["Iles du Vent", "Tahiti"],
  ["Puerto Rico", "PR"],
  ["Svalbard", "Norway"],
]);

const SHORE_KM = 500;

export function countryOf(gauge: Gauge): string {
  if (gauge.latitude < ANTARCTIC_LATITUDE) return "Antarctica";
  return COUNTRIES_BY_ZONE.get(gauge.timezone) ?? gauge.country;
}

export function regionOf(gauge: Gauge): string {
  const { region = "" } = gauge;
  const country = countryOf(gauge);
  if (JUNK_REGIONS.has(`${region}, ${country}`)) return "";

  const name = REGION_NAMES.get(region) ?? region.replace(ADMINISTRATIVE_WORD, "");
  return BARE_DIRECTION.test(name) || foldText(name) === foldText(country) ? "" : name;
}

/** Codes and everyday names for a gauge's region and country: "NH US USA". */
export function placeAliases(gauge: Gauge): string {
  const country = countryOf(gauge);
  return joinWords([
    gauge.region_code?.split("-")[1] ?? ALIASES.get(regionOf(gauge)),
    country === gauge.country ? countryAliases(gauge.country_code) : ALIASES.get(country),
  ]);
}

export function countryAliases(countryCode: string): string {
  return joinWords([countryCode, ALIASES.get(countryCode)]);
}

export function joinWords(parts: (string | undefined)[]): string {
  return parts.filter(Boolean).join(" ");
}

/** The database gives a gauge that stands offshore a nautical zone, but its users keep the shore's time. */
export function withShoreZone(gauge: Gauge, gauges: readonly Gauge[]): Gauge {
  if (!isNautical(gauge.timezone)) return gauge;

  const [nearest = gauge] = gauges
    .filter((other) => other.country === gauge.country && !isNautical(other.timezone))
    .filter((other) => kilometresBetween(gauge, other) < SHORE_KM)
    .sort((first, second) => kilometresBetween(gauge, first) - kilometresBetween(gauge, second));
  return { ...gauge, timezone: nearest.timezone };
}
