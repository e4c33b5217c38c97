import { foldText } from "@/core/text/foldText";
import { writeRow, type Area } from "@/features/stations/stationRow";
import { isFromTicon, kilometresBetween, toStation, type Gauge } from "./gauges";
import { fullName, shorten, siteOf, tellApart } from "./names";
import { countryOf, joinWords, placeAliases, regionOf, withShoreZone } from "./places";

// Namesakes this close are one harbour, recorded by two networks.
const SAME_HARBOUR_KM = 7;

export function buildCatalogue(gauges: readonly Gauge[]): { areas: Area[]; rows: string[] } {
  const named = groupNamesakes(gauges.map((gauge) => withShoreZone(gauge, gauges)))
    .map(dropRepeats)
    .flatMap((group) =>
      group.map((gauge) => {
        const namesakes = group.filter((other) => other !== gauge);
        return { gauge, name: tellApart(shorten(fullName(gauge)), gauge, namesakes) };
      }),
    )
    .sort(
      (first, second) =>
        first.name.localeCompare(second.name, "en") ||
        countryOf(first.gauge).localeCompare(countryOf(second.gauge), "en"),
    );

  const areas: Area[] = [];
  const areaIndexes = new Map<string, number>();
  const indexOf = (area: Area) => {
    const key = JSON.stringify(area);
    if (!areaIndexes.has(key)) areaIndexes.set(key, areas.push(area) - 1);
    return areaIndexes.get(key)!;
  };

  const rows = named.map(({ gauge, name }) => {
    const place = { region: regionOf(gauge), country: countryOf(gauge) };
    const station = toStation(gauge, { name, ...place });
    const { timeZone, tzOffsetMin, datum } = station;
    const area = { ...place, timeZone, tzOffsetMin, datum, aliases: placeAliases(gauge) };
    const aliases = unshownWords(gauge, joinWords([name, place.region, place.country]));
    return writeRow({ ...station, aliases, areaIndex: indexOf(area) });
  });
  return { areas, rows };
}

function groupNamesakes(gauges: readonly Gauge[]): Gauge[][] {
  const groups = new Map<string, Gauge[]>();
  for (const gauge of gauges) {
    const key = [foldText(shorten(fullName(gauge))), regionOf(gauge), countryOf(gauge)].join();
    groups.set(key, [...(groups.get(key) ?? []), gauge]);
  }
  return [...groups.values()];
}

/** Keeps every agency's gauge, with its official datum, and TICON's best for other harbours. */
function dropRepeats(namesakes: readonly Gauge[]): Gauge[] {
  const kept = namesakes.filter((gauge) => !isFromTicon(gauge));
  const bestFirst = namesakes
    .filter(isFromTicon)
    .sort((first, second) => (second.quality?.score ?? 0) - (first.quality?.score ?? 0));

  for (const gauge of bestFirst) {
    if (kept.every((other) => kilometresBetween(gauge, other) > SAME_HARBOUR_KM)) kept.push(gauge);
  }
  return kept;
}

/** The words of a gauge's whole name and site that a search would otherwise miss. */
function unshownWords(gauge: Gauge, shown: string): string {
  const shownWords = foldText(shown).split(" ");
  const allWords = new Set(foldText(joinWords([fullName(gauge), siteOf(gauge)])).split(" "));
  return joinWords([...allWords].filter((word) => !shownWords.includes(word)));
}
