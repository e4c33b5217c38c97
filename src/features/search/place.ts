import type { Position } from "@/core/geo";
import type { Named } from "./rankedSearch";

export type StationPlace = Named & Position & { kind: "station"; stationId: string };

export type Town = Named & Position & { kind: "town"; zoneIndex: number };

/** A county, a region or a country. The catalogue files no station under a county. */
export type Area = Named & { kind: "area"; within?: Area; stations: StationPlace[]; towns: Town[] };

export type TypedPosition = Position & { kind: "position" };

export type Place = StationPlace | Town | Area;

/** The way from a town or a position to a station. */
export type Course = { km: number; bearingDeg: number };

/** A row of a search's answer. */
export type Found<Kind extends Place = Place> = {
  place: Kind;
  /** The other name that the query matched. */
  alias?: string;
  course?: Course;
};

/** The first rows of a list, and how many there are in all. */
export type Shortlist<Kind extends Place = Place> = { rows: Found<Kind>[]; total: number };

/** A town, an area or a position, with its stations. */
export type Opened = Shortlist<StationPlace> & { place: Place | TypedPosition };

export type Answer = {
  opened: Opened | undefined;
  others: Shortlist;
  /** Nothing matched as typed, and these are the closest. */
  isGuess: boolean;
};
