import { countryAliases, joinWords } from "./places";

// Intl still lists these zones under names that IANA has replaced.
const CURRENT_NAMES = new Map([
  ["Africa/Asmera", "Africa/Asmara"],
  ["America/Buenos_Aires", "America/Argentina/Buenos_Aires"],
  ["America/Catamarca", "America/Argentina/Catamarca"],
  ["America/Coral_Harbour", "America/Atikokan"],
  ["America/Cordoba", "America/Argentina/Cordoba"],
  ["America/Godthab", "America/Nuuk"],
  ["America/Indianapolis", "America/Indiana/Indianapolis"],
  ["America/Jujuy", "America/Argentina/Jujuy"],
  ["America/Louisville", "America/Kentucky/Louisville"],
  ["America/Mendoza", "America/Argentina/Mendoza"],
  ["Asia/Calcutta", "Asia/Kolkata"],
  ["Asia/Katmandu", "Asia/Kathmandu"],
  ["Asia/Rangoon", "Asia/Yangon"],
  ["Asia/Saigon", "Asia/Ho_Chi_Minh"],
  ["Atlantic/Faeroe", "Atlantic/Faroe"],
  ["Europe/Kiev", "Europe/Kyiv"],
  ["Pacific/Enderbury", "Pacific/Kanton"],
  ["Pacific/Ponape", "Pacific/Pohnpei"],
  ["Pacific/Truk", "Pacific/Chuuk"],
]);

const LETTERS = [..."ABCDEFGHIJKLMNOPQRSTUVWXYZ"];

// A property in Node 20, and a method in later versions.
type LocaleWithZones = Intl.Locale & { timeZones?: string[] };

/** Every country's zones, from the time zone data in Node, by city. */
export function buildZones() {
  const countryNames = new Intl.DisplayNames("en", { type: "region" });

  return LETTERS.flatMap((first) => LETTERS.map((second) => first + second))
    .flatMap((countryCode) =>
      zonesOf(countryCode).map((listedName) => {
        const timeZone = CURRENT_NAMES.get(listedName) ?? listedName;
        const formerName = timeZone === listedName ? undefined : listedName;
        return {
          timeZone,
          city: timeZone.slice(timeZone.lastIndexOf("/") + 1).replaceAll("_", " "),
          place: countryNames.of(countryCode)!.replace("&", "and"),
          aliases: joinWords([countryAliases(countryCode), formerName]),
        };
      }),
    )
    .sort((first, second) => first.city.localeCompare(second.city, "en"));
}

function zonesOf(countryCode: string): string[] {
  const locale: LocaleWithZones = new Intl.Locale(`und-${countryCode}`);
  // A retired code, such as East Germany's, resolves to its successor.
  if (locale.region !== countryCode) return [];
  return locale.getTimeZones?.() ?? locale.timeZones ?? [];
}
