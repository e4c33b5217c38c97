import { distanceKm } from "@/core/geo";
import { isEstimated } from "@/features/ports/port";
import { tidesAgree } from "./audit/tideChecks";
import { isNoaaAbroad, type Candidate } from "./candidates";
import { isAccepted, isFromTicon } from "./gauges";
import { mainName, wordsOf } from "./naming/names";
import { nearby } from "./nearby";
import { isBundled } from "./seeds";

// Some networks give rough positions, so one harbour's records can lie this far apart.
const NAMESAKE_KM = 7;
const SAME_QUAY_KM = 1;

/**
 * Keeps the best station of each harbour, under all its names, and says which station stands for
 * each of the others. Two whose tides disagree both stay, for the audit to find.
 */
export function listEachHarbourOnce(candidates: readonly Candidate[]) {
  const stations: Candidate[] = [];
  const merged = new Map<string, string>();

  for (const candidate of [...candidates].sort(bestFirst)) {
    const { stationId, name, aliases } = candidate;
    const twin = nearby(candidate, stations, NAMESAKE_KM).find(
      (kept) => isSameHarbour(candidate, kept) && tidesAgree(candidate, kept),
    );

    if (twin) {
      merged.set(stationId, twin.stationId);
      twin.aliases.push(name, ...aliases);
    } else stations.push({ ...candidate, aliases: [...aliases] });
  }
  return { stations, merged };
}

function isSameHarbour(candidate: Candidate, kept: Candidate): boolean {
  const isSameQuay = distanceKm(candidate, kept) <= SAME_QUAY_KM;
  // An agency means each station that it lists, unless it lists one twice.
  if (!isFromTicon(candidate.gauge) && !isFromTicon(kept.gauge)) {
    return isSameQuay && isSame(candidate.name, kept.name);
  }

  return (
    isSameQuay ||
    isSame(candidate.name, kept.name) ||
    isSame(placeNamed(candidate), mainName(kept.name)) ||
    isSame(mainName(candidate.name), placeNamed(kept))
  );
}

/** "Raritan Bay at Keansburg" is at Keansburg. */
function placeNamed({ name }: Candidate): string {
  return name.split(" at ").at(-1)!;
}

/** "Moku O Loe" is "Mokuoloe", and "Whitby Harbour" is "Whitby". */
function isSame(first: string, second: string): boolean {
  const keyOf = (name: string) =>
    wordsOf(name)
      .join("")
      .replace(/(harbou?r|island|atoll|station)$/, "");
  return keyOf(first) === keyOf(second);
}

/** The chart's own datum counts for most, and then a gauge of the station's own. */
function bestFirst(first: Candidate, second: Candidate): number {
  const by = (measure: (candidate: Candidate) => number | boolean) =>
    Number(measure(second)) - Number(measure(first));
  return (
    by(({ gauge }) => isBundled(gauge)) ||
    by((candidate) => !isEstimated(candidate.datum) && !isNoaaAbroad(candidate)) ||
    by(({ gauge }) => gauge.type === "reference") ||
    by(({ gauge }) => !isFromTicon(gauge)) ||
    by(({ gauge }) => isAccepted(gauge)) ||
    by(({ gauge }) => gauge.quality!.score)
  );
}
