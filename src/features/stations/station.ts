import type { Station } from "@/features/ports/port";

/**
 * Where a station's constants come from: the gauge's own, a fit to the gauge's full analysis, or
 * a fit to NOAA's offsets from a reference station.
 */
export const METHODS = ["published", "fitted", "subordinate"] as const;

export type StationQuality = {
  method: (typeof METHODS)[number];
  /** How far a typical high or low is from that of the station's full analysis. */
  error: { minutes: number; metres: number };
  /** From the lowest water of a month to the highest, in metres. */
  monthlyRange: number;
};

export type CatalogueStation = Station & {
  /** ISO 3166, such as "GB". */
  countryCode: string;
  /** Other names that find the station, as people write them: "Santa Catalina Island". */
  aliases: string[];
  quality: StationQuality;
  /** The station that a subordinate's tide is worked out from. */
  referenceName?: string;
};

/** What a search needs. No two stations have the same name, region and country. */
export type ListedStation = Pick<
  CatalogueStation,
  "stationId" | "name" | "aliases" | "region" | "country" | "countryCode" | "lat" | "lon"
>;

/** What became of a station that an earlier release had. */
export type Retirement =
  | { kind: "merged"; /** The same harbour's station. */ stationId: string }
  | { kind: "withdrawn"; /** A sentence for the user. */ reason: string };

/** The name, position or zone that an earlier release gave a station, where they have changed. */
export type FormerFields = Partial<Pick<Station, "name" | "lat" | "lon" | "timeZone">> & {
  /** Where that name was another harbour's, that harbour's station. */
  namedFor?: string;
};

export const ROUGH_MINUTES = 20;
const LEAST_MONTHLY_RANGE_M = 0.1;

export function hasRoughTimes({ error }: StationQuality): boolean {
  return error.minutes > ROUGH_MINUTES;
}

export function hasAlmostNoTide({ monthlyRange }: StationQuality): boolean {
  return monthlyRange < LEAST_MONTHLY_RANGE_M;
}
