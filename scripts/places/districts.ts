import { readDivisions, type City } from "./sources";

// Elsewhere a second division is a single town, or isn't how people say where they are.
const COUNTRIES_WITH_COUNTIES = ["FR", "GB", "IE", "US"];

// "City and County of Swansea" or "Province of Sulu".
const OFFICIAL_PREFIX =
  /^(\w+ (and )?)?(Borough|City|County|District|Municipality|Province|State) of /;
// "Wellington Region" or "Bridgend county borough".
const OFFICIAL_SUFFIX =
  / (Autonomous |Planning )?(Council|county borough|Department|District|Division|Governorate|Parish|Province|Region|State)$/;

// What is left of "Western Province", which alone says nothing.
const BARE_DIRECTION = /^(Central|(North|South|East|West)(ern)?)$/;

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
  const official = divisions.get(code) ?? "";
  const name = official.replace(OFFICIAL_PREFIX, "").replace(OFFICIAL_SUFFIX, "");
  return BARE_DIRECTION.test(name) ? official : name;
}
