import { writeGenerated } from "../support/writeGenerated";
import { writeTownRows } from "./rows";
import { chooseTowns } from "./towns";
import { nameCountries, writeZoneRows } from "./zones";

const towns = chooseTowns();
console.log(`${towns.length} towns`);

writeGenerated("build:places", "src/features/search/places.generated.json", {
  credit: "Towns: GeoNames, CC BY 4.0. Their time zones: OpenStreetMap contributors, ODbL.",
  countries: nameCountries(),
  zones: writeZoneRows(),
  towns: writeTownRows(towns),
});

// Imported only now, so that it searches the file just written.
(await import("./coverage")).reportCoverage();
