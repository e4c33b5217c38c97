import { NAME_LIMIT } from "@/features/ports/portRules";
import corrections from "./corrections.json";
import { isFromTicon, networkOf, type Gauge } from "./gauges";

// Mostly German names, which reach the database without their spaces and umlauts.
const SPELLINGS = new Map(Object.entries(corrections.names));

// The database gives these gauges one another's names.
const TRUE_NAMES = new Map(Object.entries(corrections.namesById));

const TRAILING_PLACE_OR_AGENCY =
  / (Ontario|Maine|North Carolina|Antarctica|Jersey|Fla|Ala|Miss|Wash|Wa|Nj|Sc|Ga|Pq|S Aus|USCGS|Nivel CBS|SSN)$/;
const ACRONYM = /\b(Usgs|Usace|Giww|Nwr|Csx|Mlk|Us|Nw|Sw)\b/g;

/** The US Geological Survey's shorthand. */
const SHORTHAND: [RegExp, string][] = [
  [/ (R|Rv|Riv)(?= |$)/g, " River"],
  [/ (Crk|Ck)\b/g, " Creek"],
  [/ nr /g, " near "],
  [/ a (?=[A-Z])/g, " at "],
  [/ (Ab|Abv|Above) /g, " above "],
  [/ (Bl|Blw|Below) /g, " below "],
];

const LINK = String.raw`(?:at|near|above|below|Off|(?:[NSEW]{1,2}|North|Upstream) of) `;
const BEFORE_CLAUSE = new RegExp(String.raw` (?=${LINK}|\()`);
const LEADING_LINK = new RegExp(`^${LINK}`);

/** A gauge's name as people would write it, at any length. */
export function fullName(gauge: Gauge): string {
  if (!isFromTicon(gauge)) return gauge.name;
  // These are named after the nearest town, which can be tens of kilometres away.
  if (networkOf(gauge) === "crms") return `Marsh gauge ${/\d+/.exec(gauge.id)} near ${gauge.name}`;

  const regionCode = gauge.region_code?.split("-")[1] ?? "";
  const name = (TRUE_NAMES.get(gauge.id) ?? SPELLINGS.get(gauge.name) ?? gauge.name)
    .replace(new RegExp(` ${regionCode}$`, "i"), "")
    .replace(TRAILING_PLACE_OR_AGENCY, "")
    .replace(ACRONYM, (acronym) => acronym.toUpperCase());
  if (gauge.country_code !== "US") return name;
  return SHORTHAND.reduce((text, [short, long]) => text.replace(short, long), name);
}

/** Drops whole clauses from a name such as "Ash River at Mill Road near Elton" until it fits. */
export function shorten(name: string, limit = NAME_LIMIT): string {
  const [water = "", ...clauses] = name.split(BEFORE_CLAUSE);
  const singleClauses = [water, ...clauses.filter((clause) => LEADING_LINK.test(clause))]
    .map((clause) => clause.replace(LEADING_LINK, ""))
    .sort((first, second) => second.length - first.length);

  const fitting = [name, ...clauses.map((clause) => `${water} ${clause}`), ...singleClauses].find(
    (candidate) => candidate.length <= limit,
  );
  if (!fitting) throw new Error(`"${name}" needs a shorter name in corrections.json`);
  return fitting;
}

/** The publisher's own note of where a gauge stands, such as "North Jetty". */
export function siteOf({ context, context_derived: isDerived }: Gauge): string | undefined {
  return isDerived ? undefined : context?.split(" · ")[0];
}

/** Adds what sets a gauge apart from its namesakes: its site, or else the way that it lies. */
export function tellApart(name: string, gauge: Gauge, namesakes: readonly Gauge[]): string {
  const [other] = namesakes;
  if (!other) return name;

  const site = siteOf(gauge);
  const withSite = `${name} (${site})`;
  if (site && withSite.length <= NAME_LIMIT) return withSite;

  const label = ` (${directionFrom(other, gauge)})`;
  return shorten(name, NAME_LIMIT - label.length) + label;
}

function directionFrom(origin: Gauge, gauge: Gauge): string {
  const northward = gauge.latitude - origin.latitude;
  const eastward = gauge.longitude - origin.longitude;
  if (Math.abs(northward) > Math.abs(eastward)) return northward > 0 ? "north" : "south";
  return eastward > 0 ? "east" : "west";
}
