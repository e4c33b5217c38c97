import moment from "moment-timezone";
import { foldText } from "@/core/text/foldText";
import { sizeOf } from "./rows";
import { readCensus, readZoneTable } from "./sources";

// A winter and a summer in the year of the zone data.
const SEASONS = [0, 6].map((month) => Date.UTC(parseInt(moment.tz.dataVersion), month, 15));

// "CEST" or "Pacific Time", but not "+03" or "GMT+03:00".
const IN_WORDS = /^\D+$/;

const cities = readCensus();

export const ZONES = readZoneTable()
  .map(({ name, countries }) => ({ timeZone: name, countryCode: countries[0]! }))
  .sort((first, second) => first.timeZone.localeCompare(second.timeZone, "en"));

/** "America/New_York|US|24|-300|Eastern Time|EST|EDT": country, size, standard offset, other names. */
export function writeZoneRows(): string[] {
  return ZONES.map(({ timeZone, countryCode }) => {
    const zone = moment.tz.zone(timeZone)!;
    const format = new Intl.DateTimeFormat("en", { timeZone, timeZoneName: "longGeneric" });
    const names = new Set([
      format.formatToParts(SEASONS[0]).at(-1)!.value,
      ...SEASONS.map((timeMs) => zone.abbr(timeMs)),
      // Intl keeps names that IANA has replaced, such as Asia/Calcutta.
      format.resolvedOptions().timeZone,
    ]);
    const aliases = [...names].filter((name) => IN_WORDS.test(name) && name !== timeZone);
    // Moment counts minutes west.
    const standardOffset = -Math.max(...SEASONS.map((timeMs) => zone.utcOffset(timeMs)));
    return [
      timeZone,
      countryCode,
      sizeOf(populationOf(timeZone, countryCode)),
      standardOffset,
      ...aliases,
    ].join("|");
  });
}

/** Of the city that a zone is named after, or 0. */
function populationOf(timeZone: string, countryCode: string): number {
  const city = foldText(timeZone.split("/").at(-1)!);
  const namesakes = cities.filter(
    ({ name, country }) => country === countryCode && foldText(name).startsWith(city),
  );
  return Math.max(0, ...namesakes.map(({ population }) => population));
}

/** "GB" to "United Kingdom", for every country that has a zone. */
export function nameCountries(): Record<string, string> {
  const names = new Intl.DisplayNames("en", { type: "region" });
  const codes = ZONES.map(({ countryCode }) => countryCode).sort();
  return Object.fromEntries(
    codes.map((code) => [code, names.of(code)!.replace("&", "and").replace(" SAR China", "")]),
  );
}
