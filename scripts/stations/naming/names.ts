import { foldText } from "@/core/text/foldText";
import { NAME_LIMIT } from "@/features/ports/portRules";
import { isFromTicon, isMarshGauge, type Gauge } from "../gauges";
import { dropLabel, spellOut } from "./spelling";

export type Naming = {
  name: string;
  aliases: string[];
  /** Notes of where the gauge stands, to tell it from a namesake: "North Jetty". */
  sites: string[];
};

const LINK = String.raw`(?:at|near|above|below|Off|(?:[NSEW]{1,2}|North|South|West|Upstream|Downstream) of) `;
// Splits "Ash River| at Mill Road| near Elton".
const BEFORE_CLAUSE = new RegExp(` (?=${LINK})`);
const LEADING_LINK = new RegExp(`^${LINK}`);
// "at Route 9", "at Mill Road"
const ROAD = /\d|\b(Road|Street|St|Avenue|Blvd|Dr|Ln|Lane|Cir)( Bridge)?$/;

// Notes that name no place: "West Side", "Ocean Pier", "2 mi above Entrance".
const NAMELESS =
  /\d|^(\b((north|south)?(east|west)?(ern)?|upper|outer|inside|outside|ocean|gulfside|side|end|shore|coast|guard|of|head|bay|entrance|fork|branch|fixed|swing|railroad|highway|bridge|city|county|state|municipal|ferry|slip|terminal|landing|pier|dock|jetty|station|icw)\b ?)+$/i;
// States, shorthand and scraps: "N.J.", "Fla. Bay", "NAB", "Jetty 'a'", "Bahia de", half of "St Croix".
const UNREADABLE =
  /(?<!St|No|\d)\.|\.[a-z]|\b(?!ICW|AFB|USS)[A-Z]{3}| '| d[eu]( Entrance)?$|^(St|Croix)$/;

/** @param repaired What replaces the source's name, with any aliases: "Genova; Genoa". */
export function nameGauge(gauge: Gauge, repaired = tidyName(gauge)): Naming {
  const [wholeName = "", ...otherNames] = repaired.split("; ");
  const { name, clauses } = shorten(wholeName);
  const notes = publishersNotes(gauge);
  const places = [...clauses, ...notes].filter((site) => !NAMELESS.test(site) && !ROAD.test(site));
  return { name, aliases: [...otherNames, ...places], sites: [...places, ...notes] };
}

/** The aliases that add a word to what is shown and to the aliases before them. */
export function usefulAliases(aliases: readonly string[], shown: string): string[] {
  const known = new Set(["at", "near", ...wordsOf(shown)]);
  return aliases.filter((alias) => {
    const knownBefore = known.size;
    for (const word of wordsOf(alias)) known.add(word);
    return known.size > knownBefore;
  });
}

/** "Destin (East Pass)" gives "Destin". */
export function mainName(name: string): string {
  return name.split(" (")[0]!;
}

export function wordsOf(text: string): string[] {
  return foldText(text).split(" ");
}

function tidyName(gauge: Gauge): string {
  if (!isFromTicon(gauge)) return spellOut(gauge.name);
  if (isMarshGauge(gauge)) return `Marsh gauge ${/\d+/.exec(gauge.id)} near ${gauge.name}`;

  const name = dropLabel(gauge.name, gauge.region_code);
  return gauge.country_code === "US" ? spellOut(name) : name;
}

/** Cuts "Ash River at Mill Road near Elton" down to the water and one clause, a place if it fits. */
function shorten(wholeName: string): { name: string; clauses: string[] } {
  if (wholeName.length <= NAME_LIMIT) return { name: wholeName, clauses: [] };

  const [water = "", ...clauses] = wholeName.split(BEFORE_CLAUSE);
  const name = [...clauses.filter((clause) => !ROAD.test(clause)), ...clauses]
    .map((clause) => `${water} ${clause}`)
    .find((candidate) => candidate.length <= NAME_LIMIT);
  return {
    name: name ?? water,
    clauses: clauses.map((clause) =>
      clause.replace(LEADING_LINK, (link) => (link === "at " ? "" : "near ")),
    ),
  };
}

/** NOAA's "Key West, South Side, White Street Pier" reaches the database as a name and two notes. */
function publishersNotes({ context, context_derived: isDerived }: Gauge): string[] {
  if (isDerived || !context) return [];
  return context
    .split(/ · | ?[()]/) // "Nags Head (Ocean) · N.C."
    .map(spellOut)
    .filter((note) => note !== "" && !UNREADABLE.test(note));
}
