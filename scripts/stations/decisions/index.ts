import accepted from "./accepted.json";
import corrections from "./corrections.json";
import dropped from "./dropped.json";
import names from "./names.json";

/** What replaces the source's word for one gauge. */
type Correction = {
  why: string;
  name?: string;
  /** The gauge that the source's name belongs to. */
  namedFor?: string;
  latitude?: number;
  longitude?: number;
  timezone?: string;
  region?: string;
  /** The gauge to list in this one's place, where no rule can tell that they share a harbour. */
  sameAs?: string;
};

/** The judgements that no rule makes. They are model-labelled; docs/stations.md describes them. */
export type Decisions = {
  /** By the source's name: "Genova; Genoa" is a name and an alias. */
  names: Record<string, string>;
  corrections: Record<string, Correction>;
  /** A sentence for whoever saved the station. */
  dropped: Record<string, string>;
  /** By station and then by check, why a finding is no fault. */
  accepted: Record<string, Record<string, string>>;
};

export const DECISIONS: Decisions = { names, corrections, dropped, accepted };
