import { bearingDeg, distanceKm, type Position } from "@/core/geo";
import type { Harmonics } from "@/core/tides/engine";
import { sameConstituents } from "@/core/tides/harmonics";
import type { HeightUnit } from "@/core/tides/heights";
import { formatOffset } from "@/core/time/clockText";
import { zoneOffsetAt } from "@/core/time/zones";
import type { Port, PortFields } from "@/features/ports/port";
import { formatPosition } from "@/features/ports/portText";
import { describeCourse, isCloseBy } from "@/features/search/placeText";
import { weaknessOf, type KnownStation, type Source, type Weakness } from "./source";
import { ROUGH_MINUTES } from "./station";

/** What "About these tides" is about: a saved port, or a station as it would be saved. */
export type Subject = PortFields & Pick<Port, "isCalibrated" | "datum" | "stationId">;

type Fact = { title: string; detail: string };

/** "Weymouth gauge". NOAA's subordinate stations have no gauge of their own. */
export function nameGauge({ name, quality }: KnownStation): string {
  return `${name} ${quality.method === "subordinate" ? "station" : "gauge"}`;
}

/** "England, United Kingdom". */
function nameArea({ region, country }: KnownStation): string {
  return region && region !== country ? `${region}, ${country}` : country;
}

export function locateGauge(station: KnownStation, port: Position, unit: HeightUnit): string {
  const course = { km: distanceKm(port, station), bearingDeg: bearingDeg(port, station) };
  const away = isCloseBy(course) ? [] : [`${describeCourse(course, unit)} of this port`];
  return [nameArea(station), formatPosition(station), ...away].join("\n");
}

const WEAKNESSES: Record<Weakness, Fact> = {
  roughTimes: {
    title: "Rough times",
    detail: `Highs and lows here are typically over ${ROUGH_MINUTES} minutes out. Plan by how long the water stands near a turn, and not by the minute.`,
  },
  noTide: {
    title: "Almost no tide",
    detail: "Wind, air pressure and rivers move the water here far more than the tide does.",
  },
};

/** What a user must know before going by a port's times. */
export function listWarnings(subject: Subject, source: Source, nowMs: number): Fact[] {
  const weakness = weaknessOf(source, subject.isCalibrated);
  const warnings = weakness ? [WEAKNESSES[weakness]] : [];

  const { timeZone, tzOffsetMin } = subject;
  if (timeZone !== null && zoneOffsetAt(timeZone, nowMs) === null) {
    warnings.push({
      title: "Unknown time zone",
      detail: `Neither Ebbmark nor this phone knows ${timeZone}. Times are in ${formatOffset(tzOffsetMin)} all year, with no summer time.`,
    });
  }
  return warnings;
}

/** How the constants came to be what they are. */
export function explainConstants(subject: Subject, station: KnownStation | undefined): Fact {
  if (subject.isCalibrated) return explainCalibration(subject, station);
  if (station && sameConstituents(subject, station)) return explainMethod(station);
  return {
    title: "Constants from another version",
    detail: "This version of Ebbmark doesn't list them, so it can't give their error.",
  };
}

function explainCalibration(port: Harmonics, station: KnownStation | undefined): Fact {
  if (!station) {
    return {
      title: "Your own constants",
      detail: "Ebbmark can't tell how good they are. Check them against a table that you trust.",
    };
  }
  return {
    title: "Calibrated by you",
    detail: sameConstituents(port, station)
      ? "You set the mean sea level (Z0). The times are still the station's."
      : "You changed the station's constants, so its measured error no longer applies.",
  };
}

function explainMethod({ quality, referenceName = "a nearby gauge" }: KnownStation): Fact {
  switch (quality.method) {
    case "published":
      return {
        title: "Published constants",
        detail: "The tide is the sum of up to ten waves, as measured at the gauge.",
      };
    case "fitted":
      return {
        title: "Fitted constants",
        detail:
          "Shallow water distorts the tide here, so Ebbmark fitted its ten waves to the gauge's own highs and lows.",
      };
    case "subordinate":
      return {
        title: "Fitted constants",
        detail: `NOAA works out this place's highs and lows from those at ${referenceName}. Ebbmark fitted its ten waves to them.`,
      };
  }
}
