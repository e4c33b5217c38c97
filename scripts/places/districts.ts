import { spellRegion } from "../stations/places";
import { readDivisions, type City } from "./sources";

// Elsewhere a second division is a single town, or isn't how people say where they are.
const COUNTRIES_WITH_COUNTIES = ["FR", "GB", "IE", "US"];

// "City and County of Swansea".
const OFFICIAL_PREFIX = /^(\w+ (and )?)?(Borough|City|County|District) of /;
// "Bridgend county borough".
const OFFICIAL_SUFFIX = / (Council|county borough|Department|Planning Region)$/i;

const divisions = readDivisions();

/** A city's region, as the stations spell it, and its county. Either may be empty. */
export function districtOf({ country, admin1, admin2 }: City) {
  const county = divisions.get(`${country}.${admin1}.${admin2}`) ?? "";
  return {
    countryCode: country,
    region: spellRegion(divisions.get(`${country}.${admin1}`) ?? ""),
    // GeoNames numbers other countries' regions.
    regionCode: country === "US" ? admin1 : "",
    county: COUNTRIES_WITH_COUNTIES.includes(country)
      ? county.replace(OFFICIAL_PREFIX, "").replace(OFFICIAL_SUFFIX, "")
      : "",
  };
}
