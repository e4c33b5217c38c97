import moment from "moment-timezone";
import { HISTORY_SPAN, packHistory, type Spell } from "@/core/time/zoneHistory";
import { writeGenerated } from "../support/writeGenerated";

const zones = moment.tz.names().map((name) => moment.tz.zone(name)!);

// Moment counts minutes west of UTC. Subtracting from zero avoids −0.
const eastOfUtc = (minutesWest: number) => 0 - minutesWest;

/** A zone's spells over our span. Moment also starts a new one where only the name changes. */
function spellsOf({ untils, offsets }: moment.MomentZone): Spell[] {
  const ends = untils
    .map((toMs, index) => ({ toMs, offsetMin: eastOfUtc(offsets[index]!) }))
    .filter((_, index) => offsets[index] !== offsets[index + 1]);

  return ends
    .map(({ toMs, offsetMin }, index) => ({
      fromMs: Math.max(ends[index - 1]?.toMs ?? -Infinity, HISTORY_SPAN.fromMs),
      toMs: Math.min(toMs, HISTORY_SPAN.toMs),
      offsetMin,
    }))
    .filter(({ fromMs, toMs }) => fromMs < toMs);
}

/** Each history once, with every zone that has kept it. */
function buildHistories() {
  const byHistory = new Map<string, { zones: string; kinds: string; order: string }>();
  for (const zone of zones) {
    const packed = packHistory(spellsOf(zone));
    const key = JSON.stringify(packed);
    const others = byHistory.get(key)?.zones;
    byHistory.set(key, { zones: others ? `${others} ${zone.name}` : zone.name, ...packed });
  }
  return [...byHistory.values()];
}

/**
 * Dates around this release on which a zone's clock differs from a year before, newest first.
 * Only countries' own zones count, since a phone may refuse an alias.
 */
function findLatestChanges() {
  const releaseYear = parseInt(moment.tz.dataVersion);
  const ownZones = zones.filter((zone) => zone.countries().length > 0);

  return [releaseYear + 1, releaseYear, releaseYear - 1].flatMap((year) =>
    ownZones.flatMap((zone) => {
      const offsetOn = (date: string) => eastOfUtc(zone.utcOffset(Date.parse(date)));
      const day = ["01-15", "07-15"].find(
        (each) => offsetOn(`${year}-${each}`) !== offsetOn(`${year - 1}-${each}`),
      );
      const date = `${year}-${day}`;
      return day ? [{ zone: zone.name, date, offsetMin: offsetOn(date) }] : [];
    }),
  );
}

writeGenerated("build:zones", "src/core/time/zoneRules.generated.json", {
  version: moment.tz.dataVersion,
  latestChanges: findLatestChanges(),
  histories: buildHistories(),
});
console.log(`${zones.length} zones`);
