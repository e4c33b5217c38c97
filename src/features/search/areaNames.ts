import generated from "./places.generated.json";
import type { Named } from "./rankedSearch";

const COUNTRY_NAMES: Record<string, string> = generated.countries;

// What else people call a country or a region.
const ALIASES = new Map([
  ["Côte d’Ivoire", ["Ivory Coast"]],
  ["Netherlands", ["Holland"]],
  ["New Zealand", ["NZ", "Aotearoa"]],
  ["Türkiye", ["Turkey"]],
  ["United Arab Emirates", ["UAE"]],
  ["United Kingdom", ["UK", "Great Britain"]],
  ["United States", ["USA"]],
  ["British Columbia", ["BC"]],
  ["New Brunswick", ["NB"]],
  ["Newfoundland and Labrador", ["NL"]],
  ["Nova Scotia", ["NS"]],
  ["Prince Edward Island", ["PEI"]],
  ["Quebec", ["QC"]],
  ["New South Wales", ["NSW"]],
  ["Northern Territory", ["NT"]],
  ["Queensland", ["QLD"]],
  ["Iles du Vent", ["Tahiti"]],
]);

// These start too many names to stand alone.
const CODES = new Map([
  ["South Australia", "SA"],
  ["Western Australia", "WA"],
]);

/** A country, or with a name, a part of one. */
export function nameArea(countryCode: string, part?: string): Named {
  const name = part ?? COUNTRY_NAMES[countryCode]!;
  const code = part ? CODES.get(part) : countryCode;
  return { name, aliases: ALIASES.get(name), code, countryCode, size: 0 };
}
