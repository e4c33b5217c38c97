import { foldText } from "@/core/text/foldText";
import type { Area } from "@/features/stations/stationRow";
import corrections from "./corrections.json";
import { isFromTicon, kilometresBetween, toStation, type Gauge } from "./gauges";
import { fullName, shorten, siteOf, tellApart } from "./names";
import { countryOf, placeAliases, regionOf, withShoreZone } from "./places";
import { writeRow } from "./rows";

// Namesakes this close are one harbour, recorded by two networks.
const SAME_HARBOUR_KM = 7;

export function buildCatalogue(gauges: readonly Gauge[]) {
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
    const area = {
      ...place,
      timeZone,
      tzOffsetMin,
      datum,
      countryCode: gauge.country_code,
      codes: placeAliases(gauge),
    };
    const aliases = [fullName(gauge), siteOf(gauge) ?? ""].filter((alias) => !name.includes(alias));
    return writeRow({ ...station, ...area, aliases }, indexOf(area));
  });
  const trueNames = Object.entries(corrections.namesById);
  const misnamed = trueNames.map(([id]) => {
    const releasedName = gauges.find((gauge) => gauge.id === id)!.name;
    return [
      id,
      [{ name: releasedName, namedFor: trueNames.find(([, name]) => name === releasedName)![0] }],
    ];
  });
  return { areas, rows, merged: {}, withdrawn: {}, former: Object.fromEntries(misnamed) };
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
