import { readDivisions, type City } from "./sources";

// Elsewhere a second division is a single town, or isn't how people say where they are.
const COUNTRIES_WITH_COUNTIES = ["FR", "GB", "IE", "US"];

// "City and County of Swansea" or "Province of Sulu".
const OFFICIAL_PREFIX =
  /^(\w+ (and )?)?(Borough|City|County|District|Municipality|Province|State) of /;
// "Wellington Region" or "Bridgend county borough".
const OFFICIAL_SUFFIX =
  / (Autonomous )?(Council|county borough|Department|District|Division|Governorate|Parish|Province|Region|State)$/;

const divisions = readDivisions();

/** A city's region and county, as people say them. Either may be empty. */
export function districtOf({ country, admin1, admin2 }: City) {
  const hasCounties = COUNTRIES_WITH_COUNTIES.includes(country);
  return {
    countryCode: country,
    region: everydayName(`${country}.${admin1}`),
    // GeoNames numbers other countries' regions.
    regionCode: country === "US" ? admin1 : "",
    county: hasCounties ? everydayName(`${country}.${admin1}.${admin2}`) : "",
  };
}

function everydayName(code: string): string {
  return divisions.get(code)?.replace(OFFICIAL_PREFIX, "").replace(OFFICIAL_SUFFIX, "") ?? "";
}
